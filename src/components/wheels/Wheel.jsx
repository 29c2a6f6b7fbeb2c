import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../context/ServicesContext';
import { Text } from '../Text';

export const ROW_HEIGHT = 46;
const VISIBLE_ROW_COUNT = 5;

const CENTER_INDEX = 2;
// More rows than are visible, so that a fast fling shows no gap.
const RENDERED_OFFSETS = [-5, -4, -3, -2, -1, 0, 1, 2, 3, 4, 5];
const FLING_SECONDS = 0.18;
const SETTLE_TIMING = { duration: 380, easing: Easing.out(Easing.cubic) };
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * Picks an integer from `min` to `max` by drag, tap or screen reader. Rows are
 * numbered like values; a looping wheel continues past both ends.
 */
export function Wheel({
  label,
  value,
  min,
  max,
  isLooping = false,
  width,
  variant = 'title',
  formatValue,
  describeValue = formatValue,
  onChange,
}) {
  const { haptics } = useServices();
  const [centerRow, setCenterRow] = useState(value);
  const position = useSharedValue(value);
  const isFollowingDrag = useSharedValue(false);

  const valueCount = max - min + 1;
  const getRowValue = row =>
    isLooping
      ? min + ((((row - min) % valueCount) + valueCount) % valueCount)
      : row;
  const firstRow = isLooping ? -Infinity : min;
  const lastRow = isLooping ? Infinity : max;

  function clampRow(row) {
    'worklet';
    return Math.min(Math.max(row, firstRow), lastRow);
  }

  const centerValue = getRowValue(centerRow);
  useEffect(() => {
    if (centerValue !== value) {
      isFollowingDrag.value = false;
      position.value = value;
      setCenterRow(value);
    }
  }, [centerValue, isFollowingDrag, position, value]);

  function selectRow(row) {
    haptics.triggerFeedback('selection');
    setCenterRow(row);
    onChange(getRowValue(row));
  }

  function moveByRows(rowCount) {
    const row = clampRow(centerRow + rowCount);
    isFollowingDrag.value = false;
    position.value = withTiming(row, SETTLE_TIMING);
    selectRow(row);
  }

  useAnimatedReaction(
    () => Math.round(position.value),
    (row, previousRow) => {
      if (isFollowingDrag.value && row !== previousRow) {
        scheduleOnRN(selectRow, row);
      }
    },
  );

  const dragGesture = Gesture.Pan()
    .minDistance(4)
    .onStart(() => isFollowingDrag.set(true))
    .onChange(event =>
      position.set(clampRow(position.value - event.changeY / ROW_HEIGHT)),
    )
    .onEnd(event => {
      const flingRows = (event.velocityY * FLING_SECONDS) / ROW_HEIGHT;
      const row = clampRow(Math.round(position.value - flingRows));
      position.set(withTiming(row, SETTLE_TIMING));
    });
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onEnd(event =>
      moveByRows(Math.floor(event.y / ROW_HEIGHT) - CENTER_INDEX),
    );

  const visibleRows = RENDERED_OFFSETS.map(offset => centerRow + offset).filter(
    row => clampRow(row) === row,
  );
  // Offsets are relative to the first value, which keeps day numbers small.
  const [originRow] = useState(value);
  const rowsStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (originRow - position.value) * ROW_HEIGHT }],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={describeValue(value)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          moveByRows(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        className="overflow-hidden"
        style={{ width, height: ROW_HEIGHT * VISIBLE_ROW_COUNT }}
      >
        <Animated.View aria-hidden style={rowsStyle}>
          {visibleRows.map(row => (
            <View
              key={row}
              className="absolute inset-x-0 items-center justify-center"
              style={{
                height: ROW_HEIGHT,
                top: (row - originRow + CENTER_INDEX) * ROW_HEIGHT,
              }}
            >
              <Text
                variant={row === centerRow ? variant : 'heading'}
                weight={row === centerRow ? 'bold' : 'medium'}
                color={row === centerRow ? 'text' : 'textMuted'}
                maxScale={1.1}
                numberOfLines={1}
              >
                {formatValue(getRowValue(row))}
              </Text>
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
