import { View } from 'react-native';
import { usePalette } from '../context/ThemeContext';
import { Icon, TONES } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A small tinted pill. */
export function Chip({ text, icon, iconColor, tone = 'accent' }) {
  const { background, foreground } = TONES[tone];
  return (
    <View
      className="min-h-9 max-w-full flex-row items-center gap-1.5 rounded-full px-3 py-1"
      style={{ backgroundColor: usePalette()[background] }}
    >
      {icon && (
        <Icon
          name={icon}
          size={14}
          color={iconColor ?? (tone === 'reward' ? 'reward' : foreground)}
        />
      )}
      <Text
        variant="caption"
        weight="bold"
        color={foreground}
        maxScale={1.5}
        className="shrink"
      >
        {text}
      </Text>
    </View>
  );
}

export function ChipButton({ text, label = text, onPress, ...chipProps }) {
  return (
    <Touchable label={label} onPress={onPress}>
      <Chip text={text} {...chipProps} />
    </Touchable>
  );
}
