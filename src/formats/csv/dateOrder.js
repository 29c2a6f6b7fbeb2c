import { ImportRefusal } from './ImportRefusal';

/** @typedef {import('./dateCells').DateReadings} DateReadings */

/** Returns the only order under which `isPossible` holds, if there is one. */
function findOnlyOrder(isPossible) {
  if (isPossible('dayFirst') === isPossible('monthFirst')) {
    return null;
  }
  return isPossible('dayFirst') ? 'dayFirst' : 'monthFirst';
}

function findProvenOrder(date, dayKeyDate) {
  return (
    findOnlyOrder(order => Boolean(date[order])) ??
    (dayKeyDate &&
      (findOnlyOrder(order => Boolean(dayKeyDate[order])) ??
        findOnlyOrder(order => date[order] === dayKeyDate[order])))
  );
}

/** True when "26/12/14" is a more recent past date with its year read first. */
function favoursYearFirst(
  { yearFirst, dayFirst, monthFirst },
  dayKeyDate,
  todayKey,
) {
  const yearLastKeys = [dayFirst, monthFirst].filter(Boolean);
  const isSettled =
    dayKeyDate &&
    dayKeyDate.yearFirst === undefined &&
    yearLastKeys.includes(dayKeyDate.dayFirst);
  return (
    !isSettled &&
    yearFirst !== null &&
    yearFirst <= todayKey &&
    yearLastKeys.every(dayKey => dayKey < yearFirst)
  );
}

/**
 * Decides whether a file writes the day or the month first. A row proves the
 * order when only one reading of a date exists, or only one makes its time and
 * its day key agree.
 */
export function createDateOrderDetector(todayKey) {
  const provingLines = { dayFirst: null, monthFirst: null };
  let ambiguousRow = null;
  let shortYearRow = null;
  let mayBeYearFirst = true;

  return {
    /**
     * @param {import('./readCsvRows').CsvRow} row
     * @param {DateReadings} date The date of the row's time.
     * @param {DateReadings | null} dayKeyDate
     */
    observeRow(row, date, dayKeyDate) {
      const order = findProvenOrder(date, dayKeyDate);
      if (order) {
        provingLines[order] ??= row.line;
      }
      if (date.yearFirst !== undefined) {
        shortYearRow ??= row;
        mayBeYearFirst &&= favoursYearFirst(date, dayKeyDate, todayKey);
      }
      if (date.dayFirst && date.monthFirst) {
        ambiguousRow ??= date.dayFirst === date.monthFirst ? null : row;
      }
    },

    /** Returns the day key of each row's DateReadings, or null without one. */
    createDayKeyReader() {
      if (shortYearRow && mayBeYearFirst) {
        throw new ImportRefusal('ambiguousYear', {
          line: shortYearRow.line,
          value: shortYearRow.takenAt,
        });
      }
      const { dayFirst, monthFirst } = provingLines;
      if (ambiguousRow && dayFirst && monthFirst) {
        throw new ImportRefusal('mixedDateOrder', {
          dayFirstLine: dayFirst,
          monthFirstLine: monthFirst,
        });
      }
      if (ambiguousRow && !dayFirst && !monthFirst) {
        throw new ImportRefusal('ambiguousDateOrder', {
          line: ambiguousRow.line,
          value: ambiguousRow.takenAt,
        });
      }
      return monthFirst
        ? date => date.monthFirst ?? date.dayFirst
        : date => date.dayFirst ?? date.monthFirst;
    },
  };
}
