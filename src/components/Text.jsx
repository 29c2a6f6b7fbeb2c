import { Text as NativeText } from 'react-native';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../constants/typography';
import { usePalette } from '../context/ThemeContext';

/**
 * @param {object} props
 * @param {keyof TEXT_VARIANTS} [props.variant]
 * @param {keyof FONT_FAMILIES} [props.weight]
 * @param {string} [props.color] A palette key.
 * @param {number} [props.maxScale] A lower cap for text in a fixed space.
 */
export function Text({
  variant = 'body',
  weight = TEXT_VARIANTS[variant].weight,
  color = 'text',
  maxScale = TEXT_VARIANTS[variant].maxScale,
  isHeading = false,
  style,
  ...textProps
}) {
  const { size, lineHeight } = TEXT_VARIANTS[variant];
  const baseStyle = {
    fontFamily: FONT_FAMILIES[weight],
    fontSize: size,
    lineHeight,
    color: usePalette()[color],
  };
  return (
    <NativeText
      accessibilityRole={isHeading ? 'header' : undefined}
      maxFontSizeMultiplier={maxScale}
      style={[baseStyle, style]}
      {...textProps}
    />
  );
}

/** Changes the weight or colour of part of a `Text`. */
export function Span({ weight, color, children }) {
  const palette = usePalette();
  const style = [
    weight && { fontFamily: FONT_FAMILIES[weight] },
    color && { color: palette[color] },
  ];
  return <NativeText style={style}>{children}</NativeText>;
}
