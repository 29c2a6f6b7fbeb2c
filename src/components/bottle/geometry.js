import { getMarkHeight } from '../../domain/marks';

// The bottle's drawing, in the units of its view box.
export const VIEW_BOX = { x: 16, width: 168, height: 428 };
const FULL_LEVEL_Y = 110;
const EMPTY_LEVEL_Y = 410;
const WATER_INSET = 10;

/** Returns the sizes, in points, of a bottle that is `height` points tall. */
export function getBottleGeometry(height) {
  const scale = height / VIEW_BOX.height;
  const waterHeight = (EMPTY_LEVEL_Y - FULL_LEVEL_Y) * scale;
  return {
    scale,
    height,
    width: VIEW_BOX.width * scale,
    waterHeight,
    waterInset: WATER_INSET * scale,
    /** Returns the distance from the top to the level of `remainingMl`. */
    getLevelY: remainingMl =>
      EMPTY_LEVEL_Y * scale - getMarkHeight(remainingMl, waterHeight),
  };
}

/** Returns the height of the largest bottle that fits the given space. */
export function fitBottleHeight(maxWidth, maxHeight) {
  return Math.max(
    Math.min(maxHeight, (maxWidth * VIEW_BOX.height) / VIEW_BOX.width),
    0,
  );
}
