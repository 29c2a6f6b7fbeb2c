import Papa from 'papaparse';
import { cleanCell } from './cleanCell';
import { COLUMN_NAMES, REQUIRED_FIELDS } from './columns';
import { ImportRefusal } from './ImportRefusal';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE = 50;
const MAX_HEADER_LENGTH = 4096;
const SEARCHED_LENGTH = 65_536;

/**
 * @typedef {object} Header
 * @property {number} line
 * @property {number} startIndex Its first character in the file's text.
 * @property {string} delimiter
 * @property {string} newline The CR of a CRLF is trimmed with the last cell.
 * @property {number} columnCount
 * @property {Object<string, number>} columnIndexes By field; -1 when absent.
 */

const normalizeName = name => name.toLowerCase().replace(/[^a-z0-9]/g, '');

/** Ignores case, spacing and punctuation: "Amount (ml)" names `amountMl`. */
export function isColumnName(cell, field) {
  return normalizeName(cell) === normalizeName(COLUMN_NAMES[field]);
}

function listMissingFields(cells) {
  return REQUIRED_FIELDS.filter(
    field => !cells.some(cell => isColumnName(cell, field)),
  );
}

function getColumnIndex(cells, field, line) {
  const isFieldName = cell => isColumnName(cell, field);
  if (cells.filter(isFieldName).length > 1) {
    throw new ImportRefusal('repeatedColumn', {
      line,
      column: COLUMN_NAMES[field],
    });
  }
  return cells.findIndex(isFieldName);
}

function getColumnIndexes(cells, line) {
  return Object.fromEntries(
    Object.keys(COLUMN_NAMES).map(field => [
      field,
      getColumnIndex(cells, field, line),
    ]),
  );
}

function parseFirstRow(text, delimiter, newline) {
  const { data } = Papa.parse(text.slice(0, MAX_HEADER_LENGTH), {
    delimiter,
    newline,
    preview: 1,
  });
  return (data[0] ?? []).map(cleanCell);
}

/**
 * Finds the first line that names the required columns, and with it the
 * delimiter. A title or a "sep=" line above it is ignored.
 *
 * @returns {Header}
 */
export function findHeader(text) {
  const head = text.slice(0, SEARCHED_LENGTH);
  // UTF-16 text and workbooks contain NUL when they are read as UTF-8.
  if (head.includes('\0')) {
    throw new ImportRefusal('notCsv');
  }

  const newline = head.includes('\n') ? '\n' : '\r';
  let refusal = new ImportRefusal(head.trim() ? 'noHeader' : 'emptyFile');
  let startIndex = 0;
  for (const [index, lineText] of head
    .split(newline, MAX_HEADER_LINE)
    .entries()) {
    const line = index + 1;
    for (const delimiter of DELIMITERS) {
      const cells = parseFirstRow(head.slice(startIndex), delimiter, newline);
      const missingFields = listMissingFields(cells);
      if (missingFields.length === 0) {
        return {
          line,
          startIndex,
          delimiter,
          newline,
          columnCount: cells.length,
          columnIndexes: getColumnIndexes(cells, line),
        };
      }
      if (missingFields.length < REQUIRED_FIELDS.length) {
        const column = COLUMN_NAMES[missingFields[0]];
        refusal = new ImportRefusal('missingColumn', { line, column });
      }
    }
    startIndex += lineText.length + newline.length;
  }
  throw refusal;
}
