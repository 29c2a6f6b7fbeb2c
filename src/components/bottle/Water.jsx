import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../context/ThemeContext';
import { GOAL_ML } from '../../domain/volumes';
import { Gradient } from '../Gradient';

// Only view transforms are animated, so no SVG is redrawn during motion.

const LEVEL_SPRING = { duration: 700, dampingRatio: 0.7 };
const WAVE_TIMING = { duration: 7000, easing: Easing.linear };
const TILT_TIMING = { duration: 1400, easing: Easing.out(Easing.quad) };
const MAX_TILT_DEGREES = 5;

// Three wavelengths, so that a shift by one still covers the bottle when tilted.
const WAVE_PATH = 'M0 10q25-7 50 0t50 0t50 0t50 0t50 0t50 0V36H0z';
const WAVE_HEIGHT = 36;
const WAVE_MIDLINE = 10;

// x and rise are fractions of the water's width and of its current depth.
const BUBBLES = [
  { x: 0.28, rise: 0.14, size: 8 },
  { x: 0.64, rise: 0.1, size: 6 },
  { x: 0.42, rise: 0.38, size: 5 },
  { x: 0.53, rise: 0.6, size: 7 },
];

function Wave({ width, scale, phase, direction, opacity, motion }) {
  const { waveProgress } = motion;
  const style = useAnimatedStyle(() => {
    const shift = (1 + phase + direction * waveProgress.value) % 1;
    return { transform: [{ translateX: -width * (0.5 + shift) }] };
  });
  return (
    <Animated.View style={[styles.wave, { top: -WAVE_MIDLINE * scale }, style]}>
      <Svg
        width={width * 3}
        height={WAVE_HEIGHT * scale}
        viewBox={`0 0 300 ${WAVE_HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Path d={WAVE_PATH} fill={usePalette().waterTop} opacity={opacity} />
      </Svg>
    </Animated.View>
  );
}

function Bubble({ bubble, width, geometry, motion }) {
  const { level, tiltProgress } = motion;
  const { waterHeight, scale } = geometry;
  const { rise } = bubble;
  const style = useAnimatedStyle(() => {
    const fraction = (rise + tiltProgress.value) % 1;
    return {
      opacity: Math.min(level.value * 4, (1 - fraction) * 2, 0.45),
      transform: [{ translateY: -fraction * level.value * waterHeight }],
    };
  });
  const size = bubble.size * scale;
  return (
    <Animated.View style={[styles.bubble, { left: bubble.x * width }, style]}>
      <View
        className="rounded-full bg-bubble"
        style={{ width: size, height: size }}
      />
    </Animated.View>
  );
}

function useWaterMotion(remainingMl, isAnimating) {
  const level = useSharedValue(remainingMl / GOAL_ML);
  const waveProgress = useSharedValue(0);
  const tiltProgress = useSharedValue(0);
  const previousMlRef = useRef(remainingMl);

  useEffect(() => {
    if (remainingMl !== previousMlRef.current) {
      previousMlRef.current = remainingMl;
      level.value = withSpring(remainingMl / GOAL_ML, LEVEL_SPRING);
      tiltProgress.value = 0;
      tiltProgress.value = withTiming(1, TILT_TIMING);
    }
  }, [level, remainingMl, tiltProgress]);

  useEffect(() => {
    if (isAnimating) {
      waveProgress.value = 0;
      waveProgress.value = withRepeat(withTiming(1, WAVE_TIMING), -1);
    }
    return () => cancelAnimation(waveProgress);
  }, [waveProgress, isAnimating]);

  return { level, waveProgress, tiltProgress };
}

export function Water({ geometry, remainingMl, isAnimating }) {
  const { scale, waterHeight, waterInset } = geometry;
  // Whole points, so that the waves and the body end on the same pixel.
  const width = Math.round(geometry.width - 2 * waterInset);
  const topPadding = 2 * WAVE_MIDLINE * scale;
  const motion = useWaterMotion(remainingMl, isAnimating);
  const { level, tiltProgress } = motion;

  const surfaceStyle = useAnimatedStyle(() => {
    const tilt =
      Math.sin(tiltProgress.value * Math.PI * 4) * (1 - tiltProgress.value);
    return {
      opacity: Math.min(Math.max(level.value * 200, 0), 1),
      transform: [
        { translateY: topPadding + (1 - level.value) * waterHeight },
        { rotate: `${(tilt * MAX_TILT_DEGREES).toFixed(2)}deg` },
      ],
    };
  });
  // The body starts under the waves' troughs and is scaled about its centre.
  const bodyStyle = useAnimatedStyle(() => {
    const depth = Math.max(
      level.value - (WAVE_MIDLINE * scale) / waterHeight,
      0,
    );
    return {
      transform: [
        { translateY: ((1 - depth) * waterHeight) / 2 },
        { scaleY: depth },
      ],
    };
  });

  const waveProps = { width, scale, motion };
  return (
    <View
      className="absolute overflow-hidden"
      style={{
        left: Math.round(waterInset),
        top: geometry.getLevelY(GOAL_ML) - topPadding,
        width,
        height: waterHeight + topPadding,
        borderBottomLeftRadius: 29 * scale,
        borderBottomRightRadius: 29 * scale,
      }}
    >
      <Animated.View style={[styles.surface, surfaceStyle]}>
        <Wave {...waveProps} phase={0.1} direction={-1} opacity={0.45} />
        <Wave {...waveProps} phase={0.55} direction={1} opacity={1} />
      </Animated.View>
      <Animated.View style={[styles.body, { height: waterHeight }, bodyStyle]}>
        <Gradient colors={['waterTop', 'waterBottom']} />
      </Animated.View>
      {BUBBLES.map(bubble => (
        <Bubble
          key={bubble.x}
          bubble={bubble}
          width={width}
          geometry={geometry}
          motion={motion}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', top: 0, left: 0, right: 0, height: 1 },
  wave: { position: 'absolute', left: 0 },
  body: { position: 'absolute', bottom: 0, left: 0, right: 0 },
  bubble: { position: 'absolute', bottom: 0 },
});
