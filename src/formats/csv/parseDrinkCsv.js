import { isInFuture } from '../../domain/drinks';
import { getDayKey, getLocalTimestamp } from '../../domain/timestamps';
import { runInChunks, scaleProgress } from '../../scheduling/runInChunks';
import { createAmountReader } from './amountCells';
import { parseDate } from './dateCells';
import { createDateOrderDetector } from './dateOrder';
import { createLocalTimeResolver } from './localTimes';
import { memoize } from './memoize';
import { readCsvRows } from './readCsvRows';
import { parseTime } from './timeCells';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
// A spreadsheet's day count. Its origin differs between programs.
const SERIAL_DATE_PATTERN = /^\d{5}([.,]\d+)?$/;
const SOURCES = ['button', 'custom', 'edit'];

// A spreadsheet gives a time without a date the year 1899 or 1900.
const EARLIEST_DAY_KEY = '1970-01-01';

/**
 * @typedef {object} CsvDrink
 * @property {number} line
 * @property {string | null} id Null when the row has no UUID.
 * @property {string} takenAt
 * @property {number} amountMl
 * @property {'button' | 'custom' | 'edit'} source
 *
 * @typedef {import('./ImportRefusal').ImportProblem & {line: number}} SkippedRow
 */

/** @returns {SkippedRow} */
const createSkippedRow = ({ line }, code, value) => ({
  line,
  code,
  values: { value },
});

function findUnreadableTimeCode(cell) {
  if (cell === '') {
    return 'missingTime';
  }
  if (SERIAL_DATE_PATTERN.test(cell)) {
    return 'serialTime';
  }
  return parseDate(cell) ? 'dateWithoutTime' : 'unreadableTime';
}

/** @returns {CsvDrink | SkippedRow} */
function readDrink({ row, timeCell, date }, context) {
  const { readDayKey, readAmount, resolveTakenAt, now } = context;
  const skipTime = code => createSkippedRow(row, code, row.takenAt);
  if (row.hasExtraCells) {
    return createSkippedRow(row, 'extraCells');
  }
  if (!date) {
    return skipTime(findUnreadableTimeCode(row.takenAt));
  }

  const { time, offset } = timeCell;
  const dayKey = readDayKey(date);
  if (!dayKey || !time) {
    return skipTime('impossibleTime');
  }
  if (dayKey < EARLIEST_DAY_KEY) {
    return skipTime('timeTooEarly');
  }
  const takenAt = offset
    ? `${dayKey}T${time}${offset}`
    : resolveTakenAt(dayKey, time);
  if (isInFuture(takenAt, now)) {
    return skipTime('timeInFuture');
  }

  if (row.amountMl === '') {
    return createSkippedRow(row, 'missingAmount');
  }
  const { amountMl, code } = readAmount(row.amountMl);
  if (code) {
    return createSkippedRow(row, code, row.amountMl);
  }

  const id = row.id.toLowerCase().replace(/^\{|\}$/g, '');
  const source = row.source.toLowerCase();
  return {
    line: row.line,
    id: UUID_PATTERN.test(id) ? id : null,
    takenAt,
    amountMl,
    source: SOURCES.includes(source) ? source : 'custom',
  };
}

/**
 * Reads the drinks of a CSV file in two passes, because the meaning of a date
 * or an amount can depend on a later row.
 *
 * @param {{now: number, timeZone: string}} clockState
 * @returns {Promise<{drinks: CsvDrink[], skippedRows: SkippedRow[]}>}
 * @throws {import('./ImportRefusal').ImportRefusal}
 */
export async function parseDrinkCsv(text, { now, timeZone }, onProgress) {
  const dateOrder = createDateOrderDetector(
    getDayKey(getLocalTimestamp(now, timeZone)),
  );
  const amounts = createAmountReader();
  const parseDateOnce = memoize(parseDate);
  const parsedRows = [];

  function observeRow(row) {
    const timeCell = parseTime(row.takenAt);
    const date = timeCell && parseDateOnce(timeCell.dateText);
    if (date) {
      dateOrder.observeRow(row, date, parseDateOnce(row.dayKey));
    }
    amounts.observeCell(row.amountMl);
    parsedRows.push({ row, timeCell, date });
  }
  await readCsvRows(text, observeRow, scaleProgress(onProgress, 0, 0.7));

  const context = {
    readDayKey: dateOrder.createDayKeyReader(),
    readAmount: amounts.readCell,
    resolveTakenAt: createLocalTimeResolver(timeZone),
    now,
  };
  const drinks = [];
  const skippedRows = [];
  function readRows(chunk) {
    for (const parsedRow of chunk) {
      const result = readDrink(parsedRow, context);
      (result.code ? skippedRows : drinks).push(result);
    }
  }
  await runInChunks(parsedRows, readRows, scaleProgress(onProgress, 0.7, 1));
  return { drinks, skippedRows };
}
