import { View } from 'react-native';
import { Text } from './Text';

/** @param {{figures: {value: string, caption: string}[]}} props */
export function Figures({ figures }) {
  return (
    <View className="flex-row flex-wrap justify-around gap-x-3 gap-y-2">
      {figures.map(({ value, caption }) => (
        <View key={caption} accessible className="items-center">
          <Text variant="large" weight="bold" maxScale={1.5}>
            {value}
          </Text>
          <Text variant="caption" color="textMuted" maxScale={1.5}>
            {caption}
          </Text>
        </View>
      ))}
    </View>
  );
}
