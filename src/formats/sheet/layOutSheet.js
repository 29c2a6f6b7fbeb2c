import { getMarkHeight, spreadPositions } from '../../domain/marks';

// Lengths are millimetres, from the bottom left corner of the page.

/** As wide as A4 and as tall as Letter, so that it fits on both. */
export const PAGE = { width: 210, height: 279.4, margin: 12.7 };

export const STRIP_WIDTH = 58;

/** The area above a strip's top line: the "full" caption or the glue tab. */
export const CAP_HEIGHT = 9;

const STRIP_GAP = 4;
const COLUMN_GAP = 9;
const MAX_STRIP_HEIGHT = Math.round(PAGE.height - 2 * PAGE.margin - CAP_HEIGHT);

// Targets are multiples of 50 ml, so no mark lies on this seam.
const SEAM_ML = 1125;

const CAPTION_GAP = 7;
const CAPTION_INSETS = { bottom: 9, top: 4.5 };

/**
 * @typedef {object} StripMark
 * @property {import('../../domain/labels').ResolvedLabel} label
 * @property {number} y The true position of the mark.
 * @property {number} captionY Differs from `y` where captions would overlap.
 *
 * @typedef {object} Strip
 * @property {number} x
 * @property {number} bottom
 * @property {number} top
 * @property {number} baseY Where the bottle's base is, relative to this strip.
 * @property {boolean} hasBase
 * @property {boolean} hasFullLine
 * @property {StripMark[]} marks
 */

/** @returns {Strip} */
function layOutStrip(labels, waterHeightMm, { from, to }, stripIndex) {
  const top = PAGE.height - PAGE.margin - CAP_HEIGHT;
  const baseY = top - to;
  const bottom = baseY + from;
  const marks = labels
    .map(label => ({
      label,
      height: getMarkHeight(label.targetRemainingMl, waterHeightMm),
    }))
    .filter(({ height }) => height >= from && height <= to)
    .map(({ label, height }) => ({ label, y: baseY + height }))
    .reverse();
  const captionYs = spreadPositions(
    marks.map(mark => mark.y),
    {
      minGap: CAPTION_GAP,
      min: bottom + CAPTION_INSETS.bottom,
      max: top - CAPTION_INSETS.top,
    },
  );

  return {
    x: PAGE.margin + stripIndex * (STRIP_WIDTH + STRIP_GAP),
    bottom,
    top,
    baseY,
    hasBase: from === 0,
    hasFullLine: to === waterHeightMm,
    marks: marks.map((mark, index) => ({
      ...mark,
      captionY: captionYs[index],
    })),
  };
}

/**
 * Places one strip, or two with the lower one first, beside a text column.
 *
 * @param {import('../../domain/labels').ResolvedLabel[]} labels By time.
 * @returns {{strips: Strip[], column: {x: number, y: number, width: number}}}
 */
export function layOutSheet(labels, waterHeightMm) {
  const seamHeight = getMarkHeight(SEAM_ML, waterHeightMm);
  const ranges =
    waterHeightMm <= MAX_STRIP_HEIGHT
      ? [{ from: 0, to: waterHeightMm }]
      : [
          { from: 0, to: seamHeight },
          { from: seamHeight, to: waterHeightMm },
        ];
  const strips = ranges.map((range, index) =>
    layOutStrip(labels, waterHeightMm, range, index),
  );

  const x = strips.at(-1).x + STRIP_WIDTH + COLUMN_GAP;
  const y = PAGE.height - PAGE.margin;
  return { strips, column: { x, y, width: PAGE.width - PAGE.margin - x } };
}
