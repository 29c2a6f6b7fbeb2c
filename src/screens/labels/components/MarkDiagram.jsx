import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Bottle } from '../../../components/bottle/Bottle';
import {
  fitBottleHeight,
  getBottleGeometry,
} from '../../../components/bottle/geometry';
import { Text } from '../../../components/Text';
import { useAppState } from '../../../context/StoreContext';
import { usePalette } from '../../../context/ThemeContext';
import { getActiveLabels } from '../../../domain/labels';
import { getMarkHeight, spreadPositions } from '../../../domain/marks';
import { GOAL_ML } from '../../../domain/volumes';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMeasuredSize } from '../../../hooks/useLayout';
import {
  formatGoalPercentage,
  formatLength,
} from '../../../localization/formatters';

const MAX_BOTTLE_HEIGHT = 448;
const CAPTION = { width: 108, height: 38, leaderWidth: 22 };
const TIME = { width: 84, height: 24 };
const TICK_WIDTH = 10;

/** Returns each label's true level, and where its time and caption are drawn. */
function layOutMarks(labels, geometry, diagramHeight) {
  const top = (diagramHeight - geometry.height) / 2;
  const getY = remainingMl => top + geometry.getLevelY(remainingMl);
  const levels = labels.map(label => getY(label.targetRemainingMl));
  const timeYs = spreadPositions(levels, {
    minGap: TIME.height,
    min: getY(GOAL_ML),
    max: getY(0) - TIME.height / 2,
  });
  const captionYs = spreadPositions(levels, {
    minGap: CAPTION.height,
    min: CAPTION.height / 2,
    max: diagramHeight - CAPTION.height / 2,
  });
  return labels.map((label, index) => ({
    label,
    levelY: levels[index],
    timeY: timeYs[index],
    captionY: captionYs[index],
  }));
}

/** The line runs from the left edge through the time to the caption. */
function createMarkPath({ levelY, timeY, captionY }, width) {
  const timeLeft = (width - TIME.width) / 2;
  return [
    `M5 ${levelY}h${TICK_WIDTH}L${timeLeft} ${timeY}`,
    `M${timeLeft + TIME.width} ${timeY}L${width - 5 - TICK_WIDTH} ${levelY}H${width}`,
    `L${width + CAPTION.leaderWidth - 6} ${captionY}`,
  ].join('');
}

function MarkTexts({ mark: { label, timeY, captionY }, bottleWidth }) {
  const { t } = useTranslation();
  const { formatVolume, formatTime } = useFormatters();
  const { waterHeightMm, lengthUnit } = useAppState(state => state.preferences);
  const remainingMl = label.targetRemainingMl;
  const heights = [
    formatGoalPercentage(remainingMl),
    waterHeightMm &&
      formatLength(getMarkHeight(remainingMl, waterHeightMm), lengthUnit),
  ];
  return (
    <>
      <Text
        variant="heading"
        maxScale={1}
        className="absolute left-0 text-center"
        style={{ top: timeY - TIME.height / 2, width: bottleWidth }}
      >
        {formatTime(label.time)}
      </Text>
      <View
        accessible
        className="absolute"
        style={{
          top: captionY - CAPTION.height / 2,
          left: bottleWidth + CAPTION.leaderWidth,
        }}
      >
        <Text weight="bold" maxScale={1} numberOfLines={1}>
          {t('labels.volumeLeft', { volume: formatVolume(remainingMl) })}
        </Text>
        <Text variant="micro" color="textMuted" maxScale={1} numberOfLines={1}>
          {heights.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </>
  );
}

/** The empty bottle with every active label's mark, time and height. */
export function MarkDiagram() {
  const palette = usePalette();
  const labels = getActiveLabels(useAppState(state => state.labels));
  const [size, handleLayout] = useMeasuredSize();
  const sideWidth = CAPTION.leaderWidth + CAPTION.width;
  const geometry = getBottleGeometry(
    fitBottleHeight(size.width - sideWidth, MAX_BOTTLE_HEIGHT),
  );
  const height = Math.max(geometry.height, labels.length * CAPTION.height);
  const marks = layOutMarks(labels, geometry, height);

  return (
    <View onLayout={handleLayout} className="items-center" style={{ height }}>
      {size.width > 0 && (
        <View
          className="justify-center"
          style={{ width: geometry.width + sideWidth, height }}
        >
          <Bottle height={geometry.height} remainingMl={0} />
          <View className="absolute inset-0">
            <Svg width={geometry.width + CAPTION.leaderWidth} height={height}>
              <Path
                d={marks
                  .map(mark => createMarkPath(mark, geometry.width))
                  .join('')}
                fill="none"
                stroke={palette.accent}
                strokeWidth={1.5}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </Svg>
          </View>
          {marks.map(mark => (
            <MarkTexts
              key={mark.label.id}
              mark={mark}
              bottleWidth={geometry.width}
            />
          ))}
        </View>
      )}
    </View>
  );
}
