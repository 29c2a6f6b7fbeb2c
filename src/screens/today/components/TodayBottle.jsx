import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withSpring,
} from 'react-native-reanimated';
import { Bottle } from '../../../components/bottle/Bottle';
import {
  BottleMarks,
  MIN_CAPTION_GAP,
} from '../../../components/bottle/BottleMarks';
import {
  fitBottleHeight,
  getBottleGeometry,
} from '../../../components/bottle/geometry';
import { CheckMark } from '../../../components/CheckMark';
import { PopIn } from '../../../components/PopIn';
import { Text } from '../../../components/Text';
import { useAppState } from '../../../context/StoreContext';
import {
  findNextLabel,
  getActiveLabels,
  isOnTrack,
} from '../../../domain/labels';
import { getRemainingMl } from '../../../domain/volumes';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMeasuredSize, useWindowLayout } from '../../../hooks/useLayout';

const MIN_BOTTLE_HEIGHT = 150;
const MAX_BOTTLE_HEIGHT = 640;
// Free space at each side, for the remaining volume and the time captions.
const SIDE_WIDTH = 92;
const REMAINING_HEIGHT = 40;

function RemainingCaption({ geometry, remainingMl }) {
  const { t } = useTranslation();
  const { formatVolume } = useFormatters();
  const top = Math.min(
    geometry.getLevelY(remainingMl) - REMAINING_HEIGHT / 3,
    geometry.height - REMAINING_HEIGHT,
  );
  const style = useAnimatedStyle(() => ({
    transform: [
      { translateY: withSpring(top, { duration: 600, dampingRatio: 1 }) },
    ],
  }));
  return (
    <Animated.View
      style={[
        { position: 'absolute', left: -SIDE_WIDTH - 10, width: SIDE_WIDTH },
        style,
      ]}
    >
      <View className="items-end">
        <Text variant="heading" color="accent" maxScale={1.1}>
          {formatVolume(remainingMl)}
        </Text>
        <Text
          variant="caption"
          color="textMuted"
          maxScale={1.1}
          className="-mt-0.5"
        >
          {t('today.left')}
        </Text>
      </View>
    </Animated.View>
  );
}

function GoalBadge({ geometry }) {
  const size = geometry.width * 0.68;
  return (
    <View
      className="absolute inset-x-0 bottom-0 items-center justify-center"
      style={{ top: geometry.height * 0.2 }}
    >
      <PopIn>
        <View
          className="rounded-full bg-rewardHalo"
          style={{ width: size, height: size, padding: size * 0.14 }}
        >
          <View className="flex-1 items-center justify-center rounded-full bg-reward">
            <CheckMark size={size * 0.4} color="onReward" />
          </View>
        </View>
      </PopIn>
    </View>
  );
}

/** The bottle with its labels, in whatever height the screen has left. */
export function TodayBottle() {
  const { t } = useTranslation();
  const { formatVolume, formatTime } = useFormatters();
  const { isShort } = useWindowLayout();
  const [size, handleLayout] = useMeasuredSize();
  const isFocused = useIsFocused();
  const totalMl = useAppState(state => state.todayTotalMl);
  const timeOfDay = useAppState(state => state.timeOfDay);
  const labels = getActiveLabels(useAppState(state => state.labels));

  const remainingMl = getRemainingMl(totalMl);
  const nextLabel = remainingMl > 0 && findNextLabel(labels, timeOfDay);
  const marks = labels.map(label => ({
    caption: formatTime(label.time),
    remainingMl: label.targetRemainingMl,
    isReached: isOnTrack(label, totalMl),
    isNext: label === nextLabel,
  }));
  const minHeight = Math.max(MIN_BOTTLE_HEIGHT, marks.length * MIN_CAPTION_GAP);
  const height = Math.max(
    fitBottleHeight(
      size.width - 2 * SIDE_WIDTH,
      Math.min(size.height, MAX_BOTTLE_HEIGHT),
    ),
    minHeight,
  );
  const geometry = getBottleGeometry(height);

  return (
    <View
      accessible
      accessibilityRole="image"
      aria-label={t('today.bottleLabel', { volume: formatVolume(remainingMl) })}
      onLayout={handleLayout}
      className={`grow items-center justify-center ${isShort ? 'my-1.5' : 'mb-4 mt-3'}`}
      style={{ minHeight }}
    >
      {size.height > 0 && (
        <View className="absolute">
          <Bottle
            height={height}
            remainingMl={remainingMl}
            isAnimating={isFocused && remainingMl > 0}
          >
            <BottleMarks height={height} marks={marks} waterMl={remainingMl} />
            <RemainingCaption geometry={geometry} remainingMl={remainingMl} />
            {remainingMl === 0 && <GoalBadge geometry={geometry} />}
          </Bottle>
        </View>
      )}
    </View>
  );
}
