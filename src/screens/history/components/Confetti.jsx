import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { usePalette } from '../../../context/ThemeContext';

const COLORS = ['waterTop', 'reward', 'onCelebration'];
const FALL_TIMING = { duration: 2400, easing: Easing.out(Easing.cubic) };
const FALL_DISTANCE = 360;

// Steps by irrational fractions scatter the pieces evenly, the same each time.
const PIECES = Array.from({ length: 36 }, (_, index) => ({
  x: (index * 0.7549) % 1,
  y: (index * 0.5698) % 1,
  angle: index * 47,
  color: COLORS[index % COLORS.length],
  length: index % COLORS.length === 1 ? 7 : 14,
}));

function Piece({ piece: { x, y, angle, color, length }, progress }) {
  const style = useAnimatedStyle(() => {
    const remaining = 1 - progress.value;
    return {
      transform: [
        { translateY: -remaining * FALL_DISTANCE * (1 + y) },
        { rotate: `${Math.round(angle + remaining * 720)}deg` },
      ],
    };
  });
  const shape = {
    position: 'absolute',
    left: `${x * 100}%`,
    top: `${y * 100}%`,
    width: length,
    height: 7,
    borderRadius: 4,
    backgroundColor: usePalette()[color],
  };
  return <Animated.View style={[shape, style]} />;
}

/** Falls once, and comes to rest at the top of its parent. */
export function Confetti() {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.value = withTiming(1, FALL_TIMING);
  }, [progress]);
  return (
    <View aria-hidden className="absolute inset-x-3 top-0 h-[21%]">
      {PIECES.map(piece => (
        <Piece key={piece.angle} piece={piece} progress={progress} />
      ))}
    </View>
  );
}
