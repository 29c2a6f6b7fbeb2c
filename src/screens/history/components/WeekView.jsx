import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Line, Rect } from 'react-native-svg';
import { CheckMark } from '../../../components/CheckMark';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useAppState } from '../../../context/StoreContext';
import { usePalette } from '../../../context/ThemeContext';
import { formatDayKey } from '../../../domain/dates';
import { GOAL_ML, convertFromMl } from '../../../domain/volumes';
import { useEntrance } from '../../../hooks/useEntrance';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMeasuredSize } from '../../../hooks/useLayout';
import { selectLastDayKey } from '../../../store/historySlice';
import { PeriodFigures } from './PeriodFigures';
import { useDayDescriber } from './useDayDescriber';

const CHART_HEIGHT = 156;
const TOTAL_ROW_HEIGHT = 22;
const SCALE_MARGIN = 1.06;
const BAR_GAP = 7;
const BAR_RADIUS = 12;
const MIN_BAR_HEIGHT = 5;

function Bar({ day, width, heightPerMl }) {
  const palette = usePalette();
  const progress = useEntrance();
  const style = useAnimatedStyle(() => ({
    transform: [
      { translateY: (1 - Math.min(progress.value, 1)) * CHART_HEIGHT },
    ],
  }));
  const height = Math.max(day.totalMl * heightPerMl, MIN_BAR_HEIGHT);
  return (
    <Animated.View style={style}>
      <Svg width={width} height={CHART_HEIGHT}>
        <Rect
          y={CHART_HEIGHT - height}
          width={width}
          height={height + BAR_RADIUS}
          rx={Math.min(BAR_RADIUS, height / 2)}
          fill={day.goalMet ? palette.accent : palette.partialBar}
        />
      </Svg>
      {day.goalMet && (
        <View className="absolute inset-x-0 bottom-2 items-center">
          <CheckMark size={14} color="onAccent" />
        </View>
      )}
    </Animated.View>
  );
}

function DayColumn({ day, barWidth, heightPerMl, onPress }) {
  const { t } = useTranslation();
  const { unit } = useFormatters();
  const describeDay = useDayDescriber();
  const isToday = useAppState(state => state.todayKey === day.dayKey);
  const isFuture = day.dayKey > useAppState(selectLastDayKey);
  return (
    <View className="flex-1">
      <View
        aria-hidden
        className="items-center"
        style={{ height: TOTAL_ROW_HEIGHT }}
      >
        <Text
          variant="micro"
          weight="bold"
          color={day.totalMl > 0 ? 'text' : 'textMuted'}
          maxScale={1}
        >
          {!isFuture && convertFromMl(day.totalMl, unit)}
        </Text>
      </View>
      <Touchable
        label={describeDay(day)}
        disabled={isFuture}
        onPress={onPress}
        className={`self-center overflow-hidden bg-surfaceMuted ${isFuture ? 'opacity-50' : ''}`}
        style={{
          width: barWidth,
          height: CHART_HEIGHT,
          borderRadius: BAR_RADIUS,
        }}
      >
        {day.totalMl > 0 && (
          <Bar day={day} width={barWidth} heightPerMl={heightPerMl} />
        )}
      </Touchable>
      <Text
        aria-hidden
        variant="micro"
        weight={isToday ? 'bold' : 'medium'}
        color={isToday ? 'accent' : 'textMuted'}
        className="pt-1.5 text-center"
      >
        {formatDayKey(day.dayKey, t('common.dates.weekday'))}
      </Text>
    </View>
  );
}

function DashedLine({ width }) {
  return (
    <Svg width={width} height={2}>
      <Line
        x2={width}
        y1={1}
        y2={1}
        stroke={usePalette().reward}
        strokeWidth={2}
        strokeDasharray="5 4"
      />
    </Svg>
  );
}

export function WeekView({ days, onOpenDay }) {
  const { t } = useTranslation();
  const { formatVolume } = useFormatters();
  const [{ width }, handleLayout] = useMeasuredSize();
  const heightPerMl =
    CHART_HEIGHT /
    (Math.max(GOAL_ML, ...days.map(day => day.totalMl)) * SCALE_MARGIN);
  const goalY = TOTAL_ROW_HEIGHT + CHART_HEIGHT - GOAL_ML * heightPerMl;

  return (
    <View className="gap-2.5">
      <View onLayout={handleLayout} className="flex-row">
        {days.map(day => (
          <DayColumn
            key={day.dayKey}
            day={day}
            barWidth={Math.max(width / days.length - BAR_GAP, 0)}
            heightPerMl={heightPerMl}
            onPress={() => onOpenDay(day.dayKey)}
          />
        ))}
        <View style={[styles.goalLine, { top: goalY - 1 }]}>
          <DashedLine width={width} />
        </View>
      </View>
      <View className="flex-row items-center justify-center gap-2">
        <DashedLine width={23} />
        <Text
          variant="caption"
          weight="semibold"
          color="rewardText"
          maxScale={1.5}
        >
          {t('history.goal', { volume: formatVolume(GOAL_ML) })}
        </Text>
      </View>
      <PeriodFigures days={days} />
    </View>
  );
}

const styles = StyleSheet.create({
  goalLine: { position: 'absolute', left: 0, pointerEvents: 'none' },
});
