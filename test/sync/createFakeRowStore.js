import { TABLES } from '../../src/domain/records';
import { findDayWindowError } from '../../src/domain/settings';

const PAGE_SIZE = 1000;
const FIRST_CURSOR_MS = Date.parse('2020-01-01T00:00:00.000Z');

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const TAKEN_AT_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d[+-]\d\d:\d\d$/;

const isInstant = text => new Date(text).toJSON() === text;
const isBoolean = value => typeof value === 'boolean';
const matchPattern = pattern => value => pattern.test(value);
const matchOneOf = values => value => values.includes(value);
const matchRange = (min, max) => value =>
  Number.isInteger(value) && value >= min && value <= max;

const FIELD_CHECKS_BY_TABLE = {
  settings: Object.entries({
    id: matchOneOf(['settings']),
    unit: matchOneOf(['ml', 'oz']),
    dayStart: matchPattern(TIME_PATTERN),
    dayEnd: (dayEnd, row) =>
      TIME_PATTERN.test(dayEnd) && findDayWindowError(row) === null,
    servingMl: matchRange(50, 2000),
    remindersOn: isBoolean,
    dailyGoalMl: matchOneOf([2000]),
    updatedAt: isInstant,
  }),
  timeLabels: Object.entries({
    id: (id, row) => id === `label-${row.time}`,
    time: matchPattern(TIME_PATTERN),
    reminderOn: isBoolean,
    quoteStyle: matchOneOf(['gentle', 'coach', 'playful']),
    createdAt: isInstant,
    updatedAt: isInstant,
    deleted: isBoolean,
  }),
  drinkEntries: Object.entries({
    id: matchPattern(UUID_PATTERN),
    takenAt: matchPattern(TAKEN_AT_PATTERN),
    amountMl: matchRange(1, 2000),
    source: matchOneOf(['button', 'custom', 'edit']),
    dayKey: (dayKey, row) =>
      isInstant(`${dayKey}T00:00:00.000Z`) && row.takenAt.startsWith(dayKey),
    createdAt: isInstant,
    updatedAt: isInstant,
    deleted: isBoolean,
  }),
};

function isValidRow(table, row) {
  const fieldChecks = FIELD_CHECKS_BY_TABLE[table];
  return (
    Object.keys(row).length === fieldChecks.length &&
    fieldChecks.every(([name, isValid]) => isValid(row[name], row))
  );
}

/** One account's rows on the fake server. A cursor encodes a log index. */
export function createFakeRowStore() {
  const changeLog = [];
  const latestChangeById = new Map();
  const isLatest = change => latestChangeById.get(change.row.id) === change;

  function saveRow(table, row) {
    const storedRow = latestChangeById.get(row.id)?.row;
    if (!storedRow || row.updatedAt > storedRow.updatedAt) {
      const change = { table, row };
      changeLog.push(change);
      latestChangeById.set(row.id, change);
    }
  }

  return {
    /** Returns the table's rows, tombstones included. */
    listRows: table =>
      Array.from(latestChangeById.values())
        .filter(change => change.table === table)
        .map(change => change.row),

    pushRows(rowsByTable, rejectedIds) {
      const rejectedRows = [];
      for (const table of TABLES) {
        for (const row of rowsByTable[table]) {
          if (isValidRow(table, row) && !rejectedIds.has(row.id)) {
            saveRow(table, row);
          } else {
            rejectedRows.push({ id: row.id, code: 'invalid_row' });
          }
        }
      }
      return { rejectedRows };
    },

    pullRows(since, pageSize = PAGE_SIZE) {
      const page = { settings: [], timeLabels: [], drinkEntries: [] };
      let index = since ? Date.parse(since) - FIRST_CURSOR_MS : 0;
      let rowCount = 0;
      while (index < changeLog.length && rowCount < pageSize) {
        const change = changeLog[index];
        index += 1;
        if (isLatest(change)) {
          page[change.table].push(change.row);
          rowCount += 1;
        }
      }
      const cursor = new Date(FIRST_CURSOR_MS + index).toISOString();
      return {
        ...page,
        cursor: rowCount > 0 ? cursor : (since ?? null),
        hasMore: index < changeLog.length,
      };
    },
  };
}
