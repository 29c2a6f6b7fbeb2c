import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BLOCK_GAP, TAB_BAR_HEIGHT } from '../constants/layout';

const SHORT_WINDOW_HEIGHT = 700;
const NARROW_WINDOW_WIDTH = 350;
const LARGE_FONT_SCALE = 1.3;

export function useWindowLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const bottomInset = Math.max(insets.bottom, BLOCK_GAP);
  return {
    topInset: Math.max(insets.top, BLOCK_GAP),
    bottomInset,
    tabBarClearance: bottomInset + TAB_BAR_HEIGHT + BLOCK_GAP,
    isShort: height < SHORT_WINDOW_HEIGHT,
    isNarrow: width < NARROW_WINDOW_WIDTH,
    hasLargeText: fontScale > LARGE_FONT_SCALE,
    // True when a row's parts do not fit side by side.
    prefersStacking:
      width < NARROW_WINDOW_WIDTH || fontScale > LARGE_FONT_SCALE,
  };
}

/** Returns a view's size, zero until it is measured, and its `onLayout`. */
export function useMeasuredSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  function handleLayout({ nativeEvent: { layout } }) {
    // A hidden screen can report zero; keep its last size for its return.
    if (layout.width > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }
  return [size, handleLayout];
}
