import Papa from 'papaparse';
import { cleanCell } from './cleanCell';
import { findHeader, isColumnName } from './findHeader';
import { ImportRefusal } from './ImportRefusal';

export const MAX_LINE_COUNT = 250_000;

// In characters. A row that spans a whole chunk is refused.
const CHUNK_LENGTH = 32_768;

// "1,000" or "0,5 l", and a longer number only with a unit: "16,9 oz".
const SPLIT_AMOUNT_PATTERN =
  /^ *(\d,\d+ ?[a-z]*|\d+,\d+ ?(fl\.? ?)?(oz|cl|l))\r?$/i;

/**
 * The trimmed cells of the known columns. An absent cell is empty.
 *
 * @typedef {object} CsvRow
 * @property {number} line The line of the file on which the row starts.
 * @property {string} id
 * @property {string} takenAt
 * @property {string} dayKey
 * @property {string} amountMl
 * @property {string} source
 * @property {boolean} hasExtraCells
 */

/** An unquoted "1,000" is two cells, and the second can fill a blank column. */
function hasSplitAmount(cells, { columnIndexes, delimiter }) {
  const index = columnIndexes.amountMl;
  return (
    delimiter === ',' &&
    SPLIT_AMOUNT_PATTERN.test(`${cells[index]},${cells[index + 1]}`)
  );
}

function createRow(cells, line, header) {
  const { columnIndexes, columnCount } = header;
  return {
    line,
    id: cleanCell(cells[columnIndexes.id]),
    takenAt: cleanCell(cells[columnIndexes.takenAt]),
    dayKey: cleanCell(cells[columnIndexes.dayKey]),
    amountMl: cleanCell(cells[columnIndexes.amountMl]),
    source: cleanCell(cells[columnIndexes.source]),
    hasExtraCells:
      cells.slice(columnCount).join('').trim() !== '' ||
      hasSplitAmount(cells, header),
  };
}

/** Files that were joined end to end repeat their header. */
function isHeaderRow({ takenAt, amountMl }) {
  return isColumnName(amountMl, 'amountMl') && isColumnName(takenAt, 'takenAt');
}

function checkLineCount(text, newline) {
  let lineStart = 0;
  for (let line = 1; line <= MAX_LINE_COUNT; line += 1) {
    lineStart = text.indexOf(newline, lineStart) + 1;
    if (lineStart === 0 || lineStart === text.length) {
      return;
    }
  }
  throw new ImportRefusal('tooManyLines', { maxLineCount: MAX_LINE_COUNT });
}

/** Calls `processChunk` with each result of Papa, and yields in between. */
function parseInChunks(text, { delimiter, newline }, processChunk) {
  return new Promise((resolve, reject) => {
    Papa.parse(text, {
      delimiter,
      newline,
      chunkSize: CHUNK_LENGTH,
      chunk(results, parser) {
        try {
          processChunk(results);
          parser.pause();
          setTimeout(parser.resume, 0);
        } catch (error) {
          reject(error);
          parser.abort();
        }
      },
      complete: resolve,
    });
  });
}

/**
 * Calls `processRow` for each row below the header that is not empty.
 *
 * @param {(row: CsvRow) => void} processRow
 * @throws {ImportRefusal}
 */
export async function readCsvRows(text, processRow, onProgress) {
  const header = findHeader(text);
  checkLineCount(text, header.newline);
  const body = text.slice(header.startIndex);
  let line = header.line;
  let rowCount = 0;

  await parseInChunks(body, header, ({ data, errors, meta }) => {
    // An unbalanced quote takes the following rows into one cell.
    if (data.length === 0) {
      throw new ImportRefusal('unbalancedQuote', { line });
    }
    data.forEach((cells, rowIndex) => {
      if (errors[0]?.row === rowIndex) {
        throw new ImportRefusal('unbalancedQuote', { line });
      }
      const content = cells.join('');
      const row = content.trim() && createRow(cells, line, header);
      if (row && !isHeaderRow(row)) {
        rowCount += 1;
        processRow(row);
      }
      line += content.split(header.newline).length;
    });
    onProgress?.(meta.cursor / body.length);
  });

  if (rowCount === 0) {
    throw new ImportRefusal('noRows');
  }
}
