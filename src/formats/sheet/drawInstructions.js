import { palettes } from '../../constants/palette';
import { formatLength } from '../../localization/formatters';
import { i18n } from '../../localization/i18n';

const colors = palettes.light;

// Lengths are millimetres.
const CALIBRATION_LENGTH = 50;
const CALIBRATION_STEP = 10;
const STEP_RADIUS = 2.6;
const STEP_INDENT = 8;
const STEP_GAP = 4;

const BRAND_TEXT = { size: 11, isBold: true, color: colors.accent };
const TITLE_TEXT = { size: 20, isBold: true, color: colors.text };
const HEADING_TEXT = { size: 11, isBold: true, color: colors.text };
const BODY_TEXT = { size: 10, color: colors.textMuted };
const NUMBER_TEXT = {
  size: 9,
  isBold: true,
  align: 'center',
  color: colors.onAccent,
};
const CALIBRATION_LINE = { color: colors.text, thickness: 0.3 };

// Each of these functions starts at `box.y` and returns the next free `y`.

function drawTitle(canvas, box, { waterHeightMm, lengthUnit }) {
  const { x, y } = box;
  canvas.drawText(i18n.t('sheetPdf.brand'), { x, y: y - 2 }, BRAND_TEXT);
  canvas.drawText(i18n.t('sheetPdf.title'), { x, y: y - 10 }, TITLE_TEXT);
  const height = formatLength(waterHeightMm, lengthUnit);
  return canvas.drawParagraph(
    i18n.t('sheetPdf.subtitle', { height }),
    { ...box, y: y - 18 },
    BODY_TEXT,
  );
}

function drawStep(canvas, { x, y, width }, stepName, stepNumber) {
  const center = { x: x + STEP_RADIUS, y };
  canvas.fillCircle(center, STEP_RADIUS, colors.accent);
  canvas.drawText(String(stepNumber), center, NUMBER_TEXT);

  const textBox = { x: x + STEP_INDENT, y, width: width - STEP_INDENT };
  const key = `sheetPdf.steps.${stepName}`;
  canvas.drawText(i18n.t(`${key}.heading`), textBox, HEADING_TEXT);
  return canvas.drawParagraph(
    i18n.t(`${key}.body`),
    { ...textBox, y: y - 5.5 },
    BODY_TEXT,
  );
}

function drawCalibrationLine(canvas, { x, y }) {
  const end = { x: x + CALIBRATION_LENGTH, y };
  canvas.drawLines([{ x, y }, end], CALIBRATION_LINE);
  for (let mm = 0; mm <= CALIBRATION_LENGTH; mm += CALIBRATION_STEP) {
    const tickLength = mm % CALIBRATION_LENGTH === 0 ? 3 : 1.5;
    const tick = [y, y + tickLength].map(tickY => ({ x: x + mm, y: tickY }));
    canvas.drawLines(tick, CALIBRATION_LINE);
  }
  canvas.drawText(
    i18n.t('sheetPdf.calibration'),
    { x: x + CALIBRATION_LENGTH / 2, y: y - 3.5 },
    { ...BODY_TEXT, size: 9, align: 'center', color: colors.text },
  );
  return y - 9;
}

/**
 * @param {import('./createPdfCanvas').PdfCanvas} canvas
 * @param {ReturnType<import('./layOutSheet').layOutSheet>} layout
 * @param {import('./createLabelSheet').SheetOptions} options
 */
export function drawInstructions(canvas, { column, strips }, options) {
  let y = drawTitle(canvas, column, options) - 2 * STEP_GAP;
  y = drawStep(canvas, { ...column, y }, 'print', 1) - STEP_GAP;
  y = drawCalibrationLine(canvas, { ...column, y });

  const cutStep = strips.length > 1 ? 'cutAndJoin' : 'cut';
  [cutStep, 'stick', 'drink'].forEach((stepName, index) => {
    y = drawStep(canvas, { ...column, y: y - STEP_GAP }, stepName, index + 2);
  });
}
