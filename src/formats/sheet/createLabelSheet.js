import { i18n } from '../../localization/i18n';
import { createPdfCanvas } from './createPdfCanvas';
import { drawInstructions } from './drawInstructions';
import { drawStrip } from './drawStrip';
import { PAGE, layOutSheet } from './layOutSheet';

/**
 * @typedef {object} SheetOptions
 * @property {number} waterHeightMm
 * @property {import('../../domain/records').Unit} unit
 * @property {'24h' | '12h'} clockFormat
 * @property {'cm' | 'in'} lengthUnit
 */

/**
 * Returns the true-size PDF of the bottle's labels, in base64.
 *
 * @param {import('../../domain/labels').ResolvedLabel[]} labels By time.
 * @param {SheetOptions} options
 */
export async function createLabelSheet(labels, options) {
  if (!(options.waterHeightMm > 0)) {
    throw new Error(`waterHeightMm ${options.waterHeightMm} is not positive`);
  }
  const layout = layOutSheet(labels, options.waterHeightMm);
  const canvas = await createPdfCanvas({
    width: PAGE.width,
    height: PAGE.height,
    title: i18n.t('sheetPdf.documentTitle'),
  });
  layout.strips.forEach(strip => drawStrip(canvas, strip, options));
  drawInstructions(canvas, layout, options);
  return canvas.saveAsBase64();
}
