import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

/** Shows and announces `message`, or renders nothing without one. */
export function InlineError({ message, isCentered = true }) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <View
      accessible
      accessibilityRole="alert"
      className={`flex-row items-center gap-2 px-1 ${isCentered ? 'justify-center' : ''}`}
    >
      <Icon name="error" size={14} color="danger" />
      <Text
        variant="caption"
        weight="medium"
        color="danger"
        maxScale={1.6}
        className="shrink"
      >
        {message}
      </Text>
    </View>
  );
}
