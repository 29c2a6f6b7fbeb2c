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
  const { prefersStacking } = useWindowLayout();

  return (
    <View
      className={`rounded-card py-3 pl-4 pr-3 ${prefersStacking ? 'gap-1' : 'flex-row items-center gap-2'}`}
      style={{ backgroundColor: usePalette()[background] }}
    >
      <View
        className={`flex-row items-center gap-3 ${prefersStacking ? '' : 'flex-1'}`}
      >
        <Icon name={icon} size={20} color={foreground} />
        <View className="flex-1">
          <Text weight="bold" color={foreground} maxScale={1.6}>
            {title}
          </Text>
          {message && (
            <Text variant="caption" color={foreground} maxScale={1.6}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {actionLabel && (
        <View className={prefersStacking ? 'items-start pl-8' : ''}>
          <ChipButton text={actionLabel} tone="surface" onPress={onAction} />
        </View>
      )}
    </View>
  );
}
