import { View } from 'react-native';
import { IconTile } from './Icon';
import { Text } from './Text';

/** A centred icon or `illustration` over a title and a message. */
export function EmptyState({
  icon,
  tone,
  illustration = icon && <IconTile name={icon} tone={tone} size={84} isRound />,
  title,
  message,
  children,
}) {
  return (
    <View className="items-center gap-2 px-2 py-3">
      {illustration && <View className="mb-3">{illustration}</View>}
      <Text variant="subtitle" isHeading className="text-center">
        {title}
      </Text>
      {message && (
        <Text color="textMuted" className="text-center">
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}
