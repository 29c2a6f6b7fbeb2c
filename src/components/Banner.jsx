import { View } from 'react-native';
import { usePalette } from '../context/ThemeContext';
import { useWindowLayout } from '../hooks/useLayout';
import { ChipButton } from './Chip';
import { Icon, TONES } from './Icon';
import { Text } from './Text';

/** A tinted notice, optionally with one action. */
export function Banner({
  icon,
  title,
  message,
  tone = 'reward',
  actionLabel,
  onAction,
}) {
  const { background, foreground } = TONES[tone];
  const { isNarrow, hasLargeText } = useWindowLayout();
  const isStacked = isNarrow || hasLargeText;
  return (
    <View
      className={`rounded-card py-3 pl-4 pr-3 ${isStacked ? 'gap-1' : 'flex-row items-center gap-2'}`}
      style={{ backgroundColor: usePalette()[background] }}
    >
      <View
        className={`flex-row items-center gap-3 ${isStacked ? '' : 'flex-1'}`}
      >
        <Icon name={icon} size={20} color={foreground} />
        <View className="flex-1">
          <Text weight="bold" color={foreground}>
            {title}
          </Text>
          {message && (
            <Text variant="caption" color={foreground}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {actionLabel && (
        <View className={isStacked ? 'items-start pl-8' : ''}>
          <ChipButton text={actionLabel} tone="surface" onPress={onAction} />
        </View>
      )}
    </View>
  );
}
