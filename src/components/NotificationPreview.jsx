import { View } from 'react-native';
import { IconTile } from './Icon';
import { Text } from './Text';

/** How a reminder looks in the notification centre. */
export function NotificationPreview({ title, body }) {
  return (
    <View accessible className="flex-row gap-3">
      <IconTile name="bottle" tone="solid" size={36} />
      <View className="flex-1">
        <Text variant="caption" weight="bold">
          {title}
        </Text>
        <Text variant="caption">{body}</Text>
      </View>
    </View>
  );
}
