import { View } from 'react-native';
import { IconTile } from './Icon';
import { Text } from './Text';

/** How a reminder looks in the notification centre. */
export function NotificationPreview({ title, body, maxScale }) {
  return (
    <View accessible className="flex-row gap-3">
      <IconTile name="bottle" tone="solid" size={36} />
      <View className="flex-1">
        <Text variant="caption" weight="bold" maxScale={maxScale}>
          {title}
        </Text>
        <Text variant="caption" maxScale={maxScale}>
          {body}
        </Text>
      </View>
    </View>
  );
}
