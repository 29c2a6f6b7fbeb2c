import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useEntrance } from '../hooks/useEntrance';

/** Springs its children in from `initialScale` when it mounts. */
export function PopIn({ initialScale = 0.3, children }) {
  const progress = useEntrance();
  const style = useAnimatedStyle(() => ({
    opacity: Math.min(progress.value, 1),
    transform: [{ scale: initialScale + progress.value * (1 - initialScale) }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
