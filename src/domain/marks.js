import { parseDecimal, GOAL_ML } from './volumes';

// Where labels sit on a bottle, whether drawn, printed or real.

const MM_PER_LENGTH_UNIT = { cm: 10, in: 25.4 };

export const WATER_HEIGHT_LIMITS = {
  cm: { min: 10, max: 40 },
  in: { min: 4, max: 16 },
};

/** Returns the height of a mark above the base, in the unit of `fullHeight`. */
export function getMarkHeight(targetRemainingMl, fullHeight) {
  return (targetRemainingMl / GOAL_ML) * fullHeight;
}

export function convertFromMm(lengthMm, lengthUnit) {
  return lengthMm / MM_PER_LENGTH_UNIT[lengthUnit];
}

/** Returns millimetres, or null when `text` is not a height within limits. */
export function parseWaterHeight(text, lengthUnit) {
  const value = parseDecimal(text);
  const { min, max } = WATER_HEIGHT_LIMITS[lengthUnit];
  if (value === null || value < min || value > max) {
    return null;
  }
  return value * MM_PER_LENGTH_UNIT[lengthUnit];
}

/**
 * Moves captions apart so that none overlaps: each group of close positions is
 * spread around its centre. The gap shrinks if the range cannot hold them all.
 *
 * @param {number[]} positions In ascending order.
 * @param {{minGap: number, min: number, max: number}} bounds
 * @returns {number[]}
 */
export function spreadPositions(positions, { minGap, min, max }) {
  const gap = Math.min(minGap, (max - min) / Math.max(positions.length - 1, 1));
  const getStart = ({ sum, count }) => {
    const span = (count - 1) * gap;
    return Math.min(Math.max(sum / count - span / 2, min), max - span);
  };
  const overlapsGroup = (earlier, later) =>
    getStart(earlier) + earlier.count * gap > getStart(later);

  const groups = [];
  for (const position of positions) {
    const group = { sum: position, count: 1 };
    while (groups.length > 0 && overlapsGroup(groups.at(-1), group)) {
      const earlier = groups.pop();
      group.sum += earlier.sum;
      group.count += earlier.count;
    }
    groups.push(group);
  }
  return groups.flatMap(group =>
    Array.from(
      { length: group.count },
      (_, index) => getStart(group) + index * gap,
    ),
  );
}
