import {
  PDFDocument,
  PrintScaling,
  StandardFonts,
  breakTextIntoLines,
  rgb,
} from 'pdf-lib';

const POINTS_PER_MM = 72 / 25.4;
const LINE_HEIGHT_RATIO = 1.35;
const ALIGNMENT_SHIFTS = { left: 0, center: 0.5, right: 1 };

/**
 * Lengths are millimetres, from the bottom left corner of the page. Font sizes
 * are points, and colours are "#RRGGBB".
 *
 * @typedef {{x: number, y: number}} Point
 * @typedef {Point & {width: number, height: number}} Box
 * @typedef {{color: string, thickness: number, dashes?: number[]}} LineStyle
 *
 * @typedef {object} TextStyle
 * @property {number} size
 * @property {string} color
 * @property {boolean} [isBold]
 * @property {'left' | 'center' | 'right'} [align]
 *
 * @typedef {Awaited<ReturnType<typeof createPdfCanvas>>} PdfCanvas
 */

const convertToPoints = lengthMm => lengthMm * POINTS_PER_MM;

const convertPoint = ({ x, y }) => ({
  x: convertToPoints(x),
  y: convertToPoints(y),
});

function convertColor(hexColor) {
  const channels = hexColor.match(/[0-9a-f]{2}/gi);
  return rgb(...channels.map(channel => parseInt(channel, 16) / 255));
}

/**
 * Starts a one-page PDF that asks to be printed without scaling. Its standard
 * fonts throw on a character outside Windows-1252.
 *
 * @param {{width: number, height: number, title: string}} options
 */
export async function createPdfCanvas({ width, height, title }) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(title, { showInWindowTitleBar: true });
  pdf.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);

  const page = pdf.addPage([width, height].map(convertToPoints));
  const regularFont = await pdf.embedFont(StandardFonts.Helvetica);
  const boldFont = await pdf.embedFont(StandardFonts.HelveticaBold);
  const getFont = ({ isBold }) => (isBold ? boldFont : regularFont);

  function measureText(text, style) {
    return getFont(style).widthOfTextAtSize(text, style.size) / POINTS_PER_MM;
  }

  /** `y` is the middle of the capital letters, not the baseline. */
  function drawText(text, { x, y }, style) {
    const { size, color, align = 'left' } = style;
    const font = getFont(style);
    const left = x - measureText(text, style) * ALIGNMENT_SHIFTS[align];
    page.drawText(text, {
      x: convertToPoints(left),
      y: convertToPoints(y) - font.heightAtSize(size, { descender: false }) / 2,
      font,
      size,
      color: convertColor(color),
    });
  }

  return {
    drawText,

    /** Wraps `text` to `box.width`. Returns the `y` of the next free line. */
    drawParagraph(text, box, style) {
      const lineHeight = (style.size * LINE_HEIGHT_RATIO) / POINTS_PER_MM;
      const lines = breakTextIntoLines(text, [' '], box.width, line =>
        measureText(line, style),
      );
      lines.forEach((line, index) =>
        drawText(line.trim(), { ...box, y: box.y - index * lineHeight }, style),
      );
      return box.y - lines.length * lineHeight;
    },

    /** @param {Point[]} points Joined in order by straight lines. */
    drawLines(points, { color, thickness, dashes = [] }) {
      points.slice(1).forEach((end, index) =>
        page.drawLine({
          start: convertPoint(points[index]),
          end: convertPoint(end),
          thickness: convertToPoints(thickness),
          dashArray: dashes.map(convertToPoints),
          color: convertColor(color),
        }),
      );
    },

    fillBox(box, color) {
      page.drawRectangle({
        ...convertPoint(box),
        width: convertToPoints(box.width),
        height: convertToPoints(box.height),
        color: convertColor(color),
      });
    },

    fillCircle(center, radius, color) {
      page.drawCircle({
        ...convertPoint(center),
        size: convertToPoints(radius),
        color: convertColor(color),
      });
    },

    saveAsBase64: () => pdf.saveAsBase64({ useObjectStreams: false }),
  };
}
