import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { usePalette } from '../context/ThemeContext';

/**
 * Fills its parent with evenly spaced colours, from top to bottom.
 *
 * @param {{colors: string[], opacities?: number[]}} props `colors` holds
 *   palette keys.
 */
export function Gradient({ colors, opacities, isHorizontal = false }) {
  const palette = usePalette();
  const id = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient
            id={id}
            x2={isHorizontal ? 1 : 0}
            y2={isHorizontal ? 0 : 1}
          >
            {colors.map((color, index) => (
              <Stop
                key={index}
                offset={index / (colors.length - 1)}
                stopColor={palette[color]}
                stopOpacity={opacities?.[index] ?? 1}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

/** Fades out content that scrolls under the controls at the bottom of a screen. */
export function BackgroundFade() {
  return (
    <Gradient
      colors={['background', 'background', 'background']}
      opacities={[0, 1, 1]}
    />
  );
}
