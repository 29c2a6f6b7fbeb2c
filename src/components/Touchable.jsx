import { Pressable, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.8;
const TIMING = { duration: 110 };

/**
 * The base of every control: it has a role, a name, a 44-point target and
 * pressed feedback. `className` and `style` apply to the visible part, and
 * `layoutClassName` places the control in its parent.
 */
export function Touchable({
  label,
  role = 'button',
  layoutClassName = '',
  className,
  style,
  children,
  ...pressableProps
}) {
  const pressProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressProgress.value * (1 - PRESSED_OPACITY),
    transform: [{ scale: 1 - pressProgress.value * (1 - PRESSED_SCALE) }],
  }));

  return (
    <Pressable
      accessibilityRole={role}
      aria-label={label}
      className={`min-h-11 justify-center ${layoutClassName}`}
      onPressIn={() => pressProgress.set(withTiming(1, TIMING))}
      onPressOut={() => pressProgress.set(withTiming(0, TIMING))}
      {...pressableProps}
    >
      <Animated.View style={animatedStyle}>
        {/* Android loses a flattened view's radius when it gains a background. */}
        <View collapsable={false} className={className} style={style}>
          {children}
        </View>
      </Animated.View>
    </Pressable>
  );
}
