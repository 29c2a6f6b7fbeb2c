import { View } from 'react-native';
import { IconTile } from './Icon';
import { Text } from './Text';

/** An explanation with an icon, for a `ListCard`. */
export function InfoRow({ icon, tone, title, message }) {
  return (
    <View accessible className="flex-row gap-3 py-3">
      <IconTile name={icon} tone={tone} size={40} />
      <View className="flex-1">
        <Text weight="bold">{title}</Text>
        <Text variant="caption" color="textMuted">
          {message}
        </Text>
      </View>
    </View>
  );
}
