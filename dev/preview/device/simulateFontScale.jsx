import { createContext, useContext } from 'react';
import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

const DEFAULT_FONT_SIZE = 14;

// The multiplier of the enclosing Text, or null outside one.
const MultiplierContext = createContext(null);

function getMultiplier(props, fontScale, inheritedMultiplier) {
  if (props.allowFontScaling === false) {
    return 1;
  }
  if (props.maxFontSizeMultiplier >= 1) {
    return Math.min(fontScale, props.maxFontSizeMultiplier);
  }
  return inheritedMultiplier ?? fontScale;
}

function scaleComponent(Component, fontScale) {
  const renderUnscaled = Component.render;
  Component.render = function ScaledText(props, ref) {
    const inheritedMultiplier = useContext(MultiplierContext);
    const multiplier = getMultiplier(props, fontScale, inheritedMultiplier);
    const isNested = inheritedMultiplier !== null;
    const { fontSize = isNested ? undefined : DEFAULT_FONT_SIZE, lineHeight } =
      StyleSheet.flatten(props.style) ?? {};
    const style = [
      props.style,
      fontSize && { fontSize: fontSize * multiplier },
      lineHeight && { lineHeight: lineHeight * multiplier },
    ];
    return (
      <MultiplierContext value={multiplier}>
        {renderUnscaled({ ...props, style }, ref)}
      </MultiplierContext>
    );
  };
}

/**
 * Imitates the system's text size setting, which react-native-web lacks.
 * `adjustsFontSizeToFit` is not imitated.
 */
export function simulateFontScale(fontScale) {
  scaleComponent(Text, fontScale);
  scaleComponent(TextInput, fontScale);

  // react-native-web resets fontScale to 1 on each resize.
  function reportFontScale() {
    Dimensions.get('window').fontScale = fontScale;
  }
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
}
