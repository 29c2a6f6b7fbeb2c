import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Bottle } from '../../../components/bottle/Bottle';
import {
  fitBottleHeight,
  getBottleGeometry,
} from '../../../components/bottle/geometry';
import { Divider } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useAppState } from '../../../context/StoreContext';
import { usePalette } from '../../../context/ThemeContext';
import { getActiveLabels } from '../../../domain/labels';
import { getMarkHeight, spreadPositions } from '../../../domain/marks';
import { GOAL_ML } from '../../../domain/volumes';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMeasuredSize, useWindowLayout } from '../../../hooks/useLayout';
import {
  formatGoalPercentage,
  formatLength,
} from '../../../localization/formatters';

const MAX_BOTTLE_HEIGHT = 448;
const CAPTION = { width: 126, height: 37, leaderWidth: 14 };
const TIME = { width: 84, height: 24 };
const TICK = { inset: 5, width: 10 };

/** Returns each label's true level, and where its time is drawn. */
function layOutMarks(labels, { getLevelY }) {
  const levels = labels.map(label => getLevelY(label.targetRemainingMl));
  const timeYs = spreadPositions(levels, {
    minGap: TIME.height,
    min: getLevelY(GOAL_ML),
    max: getLevelY(0) - TIME.height / 2,
  });
  return labels.map((label, index) => ({
    label,
    levelY: levels[index],
    timeY: timeYs[index],
  }));
}

function hasRoomForCaptions(marks) {
  return marks
    .slice(1)
    .every(
      (mark, index) => mark.levelY - marks[index].levelY >= CAPTION.height,
    );
}

/** The line starts at the true level on each side, and bends towards the time. */
function createMarkPath({ levelY, timeY }, bottleWidth, endX) {
  const timeLeft = (bottleWidth - TIME.width) / 2;
  const tickEnd = TICK.inset + TICK.width;
  return [
    `M${TICK.inset} ${levelY}H${tickEnd}L${timeLeft} ${timeY}`,
    `M${timeLeft + TIME.width} ${timeY}L${bottleWidth - tickEnd} ${levelY}H${endX}`,
  ].join('');
}

function MarkCaption({ label, maxScale, ...viewProps }) {
  const { t } = useTranslation();
  const { formatVolume } = useFormatters();
  const { waterHeightMm, lengthUnit } = useAppState(state => state.preferences);
  const remainingMl = label.targetRemainingMl;
  const heights = [
    formatGoalPercentage(remainingMl),
    waterHeightMm &&
      formatLength(getMarkHeight(remainingMl, waterHeightMm), lengthUnit),
  ];
  return (
    <View {...viewProps}>
      <Text weight="bold" maxScale={maxScale}>
        {t('labels.volumeLeft', { volume: formatVolume(remainingMl) })}
      </Text>
      <Text variant="micro" color="textMuted" maxScale={maxScale}>
        {heights.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

function MarkedBottle({ geometry, marks, hasCaptions }) {
  const palette = usePalette();
  const { formatTime } = useFormatters();
  const { width, height } = geometry;
  const endX = hasCaptions ? width + CAPTION.leaderWidth : width - TICK.inset;
  return (
    <View
      aria-hidden={!hasCaptions}
      className="self-center"
      style={{ width: width + (hasCaptions ? CAPTION.width : 0) }}
    >
      <Bottle height={height} remainingMl={0} />
      <View className="absolute inset-0">
        <Svg width={endX + 1} height={height}>
          <Path
            d={marks.map(mark => createMarkPath(mark, width, endX)).join('')}
            fill="none"
            stroke={palette.accent}
            strokeWidth={1.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      {marks.map(({ label, timeY }) => (
        <View
          key={label.id}
          accessible
          className="absolute inset-x-0 flex-row items-center gap-5"
          style={{ top: timeY - CAPTION.height / 2, height: CAPTION.height }}
        >
          <Text
            variant="heading"
            maxScale={1}
            className="text-center"
            style={{ width }}
          >
            {formatTime(label.time)}
          </Text>
          {hasCaptions && <MarkCaption label={label} maxScale={1} />}
        </View>
      ))}
    </View>
  );
}

function MarkRow({ label }) {
  const { formatTime } = useFormatters();
  return (
    <View accessible>
      <Divider />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 py-2">
        <Text variant="heading" maxScale={1.5}>
          {formatTime(label.time)}
        </Text>
        <MarkCaption label={label} maxScale={1.5} className="grow items-end" />
      </View>
    </View>
  );
}

/**
 * The empty bottle with every active label's mark. Volumes and heights stand
 * beside the marks where they fit, and otherwise in a list below.
 */
export function MarkDiagram() {
  const labels = getActiveLabels(useAppState(state => state.labels));
  const { hasLargeText } = useWindowLayout();
  const [{ width }, handleLayout] = useMeasuredSize();
  const fitGeometry = maxWidth =>
    getBottleGeometry(fitBottleHeight(maxWidth, MAX_BOTTLE_HEIGHT));
  const narrowGeometry = fitGeometry(width - CAPTION.width);
  const hasCaptions =
    !hasLargeText && hasRoomForCaptions(layOutMarks(labels, narrowGeometry));
  const geometry = hasCaptions ? narrowGeometry : fitGeometry(width);

  return (
    <View onLayout={handleLayout} className="gap-3">
      {width > 0 && (
        <MarkedBottle
          geometry={geometry}
          marks={layOutMarks(labels, geometry)}
          hasCaptions={hasCaptions}
        />
      )}
      {width > 0 && !hasCaptions && (
        <View className="-mb-2">
          {labels.map(label => (
            <MarkRow key={label.id} label={label} />
          ))}
        </View>
      )}
    </View>
  );
}
