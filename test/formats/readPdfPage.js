import { PDFDocument, decodePDFRawStream } from 'pdf-lib';

const MM_PER_POINT = 25.4 / 72;

const convertToMm = operand => Number(operand) * MM_PER_POINT;

/** Returns the operands of the last use of `operator` in `block`. */
function readOperands(block, operator) {
  const line = block.findLast(text => text.endsWith(` ${operator}`));
  return line?.split(' ').slice(0, -1);
}

function readLine(block) {
  const [x1, y1] = readOperands(block, 'm').map(convertToMm);
  const [x2, y2] = readOperands(block, 'l').map(convertToMm);
  const thickness = convertToMm(readOperands(block, 'w')[0]);
  const isDashed = readOperands(block, 'd')[0] !== '[]';
  return { x1, y1, x2, y2, thickness, isDashed };
}

function readText(block) {
  const [x, y] = readOperands(block, 'Tm').slice(4).map(convertToMm);
  const hexText = readOperands(block, 'Tj')[0].slice(1, -1);
  return { x, y, text: Buffer.from(hexText, 'hex').toString('latin1') };
}

/**
 * Reads the stroked lines and the texts of a PDF's first page from its drawing
 * operators, in millimetres. Each is drawn in a q/Q block of its own.
 */
export async function readPdfPage(base64) {
  const pdf = await PDFDocument.load(base64);
  const page = pdf.getPage(0);
  const content = page.node
    .Contents()
    .asArray()
    .map(reference => decodePDFRawStream(pdf.context.lookup(reference)))
    .map(stream => Buffer.from(stream.decode()).toString('latin1'))
    .join('\n');
  const blocks = content.split(/^Q$/m).map(block => block.split('\n'));

  return {
    pdf,
    width: convertToMm(page.getWidth()),
    height: convertToMm(page.getHeight()),
    lines: blocks.filter(block => block.includes('S')).map(readLine),
    texts: blocks.filter(block => block.includes('BT')).map(readText),
  };
}
