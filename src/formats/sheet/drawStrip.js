import { palettes } from '../../constants/palette';
import { getMarkHeight } from '../../domain/marks';
import { GOAL_ML } from '../../domain/volumes';
import { formatTime, formatVolume } from '../../localization/formatters';
import { i18n } from '../../localization/i18n';
import { CAP_HEIGHT, STRIP_WIDTH } from './layOutSheet';

const colors = palettes.light;

// Millimetres from the strip's left edge.
const SCALE_WIDTH = 7;
const LEADER_END = 14;
const TIME_START = 15.5;
const RIGHT_PADDING = 2.5;

const GRADUATION_STEP_ML = 50;
const GRADUATION_LENGTH = 2;

const CUT_LINE = { color: colors.track, thickness: 0.2, dashes: [1.6, 1.2] };
const GRADUATION_LINE = { color: colors.accent, thickness: 0.15 };
const LEADER_LINE = { color: colors.accent, thickness: 0.25 };
const MARK_LINE = { color: colors.accent, thickness: 0.7 };

const TIME_TEXT = { size: 14, isBold: true, color: colors.text };
const VOLUME_TEXT = { size: 8.5, align: 'right', color: colors.textMuted };
const NOTE_TEXT = { size: 7, align: 'center', color: colors.textMuted };
const FULL_TEXT = {
  size: 10,
  isBold: true,
  align: 'center',
  color: colors.onAccent,
};

function drawScale(canvas, { x, bottom, top, baseY }, waterHeightMm) {
  const box = { x, y: bottom, width: SCALE_WIDTH, height: top - bottom };
  canvas.fillBox(box, colors.accentTint);
  for (let ml = GRADUATION_STEP_ML; ml < GOAL_ML; ml += GRADUATION_STEP_ML) {
    const y = baseY + getMarkHeight(ml, waterHeightMm);
    if (y > bottom && y < top) {
      const end = { x: x + GRADUATION_LENGTH, y };
      canvas.drawLines([{ x, y }, end], GRADUATION_LINE);
    }
  }
}

function drawCap(canvas, { x, top, hasFullLine }) {
  const box = { x, y: top, width: STRIP_WIDTH, height: CAP_HEIGHT };
  const center = { x: x + STRIP_WIDTH / 2, y: top + CAP_HEIGHT / 2 };
  if (hasFullLine) {
    canvas.fillBox(box, colors.accent);
    canvas.drawText(i18n.t('sheetPdf.strip.full'), center, FULL_TEXT);
  } else {
    canvas.fillBox(box, colors.border);
    canvas.drawText(i18n.t('sheetPdf.strip.tab'), center, NOTE_TEXT);
    const seam = [x, x + STRIP_WIDTH].map(edge => ({ x: edge, y: top }));
    canvas.drawLines(seam, { ...LEADER_LINE, color: colors.text });
  }
}

function drawOutline(canvas, { x, bottom, top, hasBase }) {
  const right = x + STRIP_WIDTH;
  const capTop = top + CAP_HEIGHT;
  canvas.drawLines(
    [
      { x, y: bottom },
      { x: right, y: bottom },
      { x: right, y: capTop },
      { x, y: capTop },
      { x, y: bottom },
    ],
    CUT_LINE,
  );
  canvas.drawText(
    i18n.t(hasBase ? 'sheetPdf.strip.base' : 'sheetPdf.strip.join'),
    { x: (x + SCALE_WIDTH + right) / 2, y: bottom + 2.6 },
    NOTE_TEXT,
  );
}

function drawMark(canvas, x, { label, y, captionY }, { unit, clockFormat }) {
  const markEnd = { x: x + SCALE_WIDTH, y };
  const leaderEnd = { x: x + LEADER_END, y: captionY };
  canvas.drawLines([{ x, y }, markEnd], MARK_LINE);
  canvas.drawLines([markEnd, leaderEnd], LEADER_LINE);
  canvas.fillCircle(leaderEnd, 0.6, colors.accent);

  canvas.drawText(
    formatTime(label.time, clockFormat),
    { x: x + TIME_START, y: captionY },
    TIME_TEXT,
  );
  canvas.drawText(
    i18n.t('sheetPdf.strip.volumeLeft', {
      volume: formatVolume(label.targetRemainingMl, unit),
    }),
    { x: x + STRIP_WIDTH - RIGHT_PADDING, y: captionY },
    VOLUME_TEXT,
  );
}

/**
 * @param {import('./createPdfCanvas').PdfCanvas} canvas
 * @param {import('./layOutSheet').Strip} strip
 * @param {import('./createLabelSheet').SheetOptions} options
 */
export function drawStrip(canvas, strip, options) {
  drawScale(canvas, strip, options.waterHeightMm);
  drawCap(canvas, strip);
  drawOutline(canvas, strip);
  strip.marks.forEach(mark => drawMark(canvas, strip.x, mark, options));
}
