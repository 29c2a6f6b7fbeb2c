import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useServices } from '../context/ServicesContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

/** A switch. `warning` is a word under it that says why it has no effect. */
export function Toggle({ label, isOn, warning, onChange }) {
  const { haptics } = useServices();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) },
    ],
  }));

  function handlePress() {
    haptics.triggerFeedback('selection');
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      label={warning ? `${label}, ${warning}` : label}
      aria-checked={isOn}
      onPress={handlePress}
      className="items-center"
    >
      <View
        className={`h-[30px] w-[50px] flex-row rounded-full p-[3px] ${isOn && !warning ? 'bg-accent' : 'bg-track'}`}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-6 w-6 rounded-full bg-thumb" />
        </Animated.View>
      </View>
      {warning && (
        <Text variant="micro" weight="bold" color="rewardText">
          {warning}
        </Text>
      )}
    </Touchable>
  );
}
