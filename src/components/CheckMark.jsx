import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../context/ThemeContext';

/** A tick that is heavier than the icon font's, and legible at 9 points. */
export function CheckMark({ size, color = 'accent' }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 16 16">
      <Path
        d="M2 8.5l4 4l8-9"
        fill="none"
        stroke={usePalette()[color]}
        strokeWidth={2.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
