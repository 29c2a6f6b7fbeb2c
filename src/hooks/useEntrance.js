import { useEffect } from 'react';
import { useSharedValue, withSpring } from 'react-native-reanimated';

const SPRING = { duration: 500, dampingRatio: 0.75 };

/** Returns a shared value that springs from 0 to 1 after mounting. */
export function useEntrance() {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.value = withSpring(1, SPRING);
  }, [progress]);
  return progress;
}
