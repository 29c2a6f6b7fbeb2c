import { View } from 'react-native';
import Svg, { Ellipse, Path, Rect } from 'react-native-svg';
import { usePalette } from '../../context/ThemeContext';
import { VIEW_BOX, getBottleGeometry } from './geometry';
import { Water } from './Water';

const OUTLINE =
  'M76 34h48v12c0 22 56 30 56 82v252c0 24-14 36-38 36H58c-24 0-38-12-38-36V128c0-52 56-60 56-82z';
const CAP_RIDGES = 'M83 9v14M94.3 9v14M105.7 9v14M117 9v14';
const HIGHLIGHT = 'M41 140v146M41 306v16';

/**
 * The bottle, filled to `remainingMl`. `children` are drawn over it and may
 * extend past its sides.
 */
export function Bottle({ height, remainingMl, isAnimating = false, children }) {
  const palette = usePalette();
  const geometry = getBottleGeometry(height);
  const svgProps = {
    width: geometry.width,
    height,
    viewBox: `${VIEW_BOX.x} 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`,
  };
  return (
    <View style={{ width: geometry.width, height }}>
      <Svg {...svgProps}>
        <Ellipse cx={100} cy={420} rx={76} ry={7} fill={palette.shadow} />
        <Path
          d={OUTLINE}
          fill={palette.bottleFill}
          stroke={palette.bottleStroke}
          strokeWidth={3}
        />
        <Rect
          x={66}
          y={31}
          width={68}
          height={7}
          rx={3.5}
          fill={palette.bottleStroke}
        />
        <Rect
          x={69}
          y={1}
          width={62}
          height={29}
          rx={8}
          fill={palette.accent}
        />
        <Path
          d={CAP_RIDGES}
          stroke={palette.onAccent}
          strokeOpacity={0.35}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      </Svg>
      <Water
        geometry={geometry}
        remainingMl={remainingMl}
        isAnimating={isAnimating}
      />
      <View className="absolute inset-0">
        <Svg {...svgProps}>
          <Path
            d={HIGHLIGHT}
            stroke={palette.bottleHighlight}
            strokeWidth={7}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}
