import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ICONS } from '../constants/icons';
import { usePalette } from '../context/ThemeContext';
import { HABIT_DAY_GOAL } from '../domain/habit';

const COLUMN_COUNT = 11;
const ROW_COUNT = HABIT_DAY_GOAL / COLUMN_COUNT;
// In the units of a FontAwesome icon, which is 512 high.
const CELL = { width: 780, height: 700 };

/** One drop per habit day; the last is a trophy. Colours are palette keys. */
export function DropGrid({
  filledCount,
  filledColor = 'waterBottom',
  emptyColor = 'border',
}) {
  const palette = usePalette();
  const width = COLUMN_COUNT * CELL.width;
  const height = ROW_COUNT * CELL.height;

  function renderCell(_, index) {
    const isLast = index === HABIT_DAY_GOAL - 1;
    const [iconWidth, iconHeight, , , path] =
      ICONS[isLast ? 'trophy' : 'drop'].icon;
    const x =
      (index % COLUMN_COUNT) * CELL.width + (CELL.width - iconWidth) / 2;
    const y =
      Math.floor(index / COLUMN_COUNT) * CELL.height +
      (CELL.height - iconHeight) / 2;
    const dropColor = index < filledCount ? filledColor : emptyColor;
    return (
      <Path
        key={index}
        d={path}
        transform={`translate(${x} ${y})`}
        fill={palette[isLast ? 'reward' : dropColor]}
      />
    );
  }

  return (
    <View
      aria-hidden
      className="w-full max-w-[400px] self-center"
      style={{ aspectRatio: width / height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {Array.from({ length: HABIT_DAY_GOAL }, renderCell)}
      </Svg>
    </View>
  );
}
