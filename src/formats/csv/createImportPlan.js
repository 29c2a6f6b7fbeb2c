import { createDrinkEntry, sumAmounts } from '../../domain/drinks';
import { getDayKey } from '../../domain/timestamps';
import { MAX_AMOUNT_ML, MIN_ENTRY_ML } from '../../domain/volumes';
import { i18n } from '../../localization/i18n';
import { runInChunks, scaleProgress } from '../../scheduling/runInChunks';
import { assignDrinkIds, getMatchKey } from './drinkIds';
import { ImportRefusal } from './ImportRefusal';
import { memoize } from './memoize';
import { parseDrinkCsv } from './parseDrinkCsv';

export const MAX_FILE_BYTES = 20_000_000;
const MAX_LISTED_ROW_COUNT = 100;

/**
 * @typedef {object} ImportPlan
 * @property {object[]} entries The DrinkEntry rows to add, in the file's order.
 * @property {number} restoredCount How many of `entries` replace a deleted one.
 * @property {number} duplicateCount Rows whose drink is already stored.
 * @property {number} totalMl Of `entries`, as are the day count and range.
 * @property {number} dayCount
 * @property {string | null} firstDayKey
 * @property {string | null} lastDayKey
 * @property {number} skippedCount
 * @property {{line: number, message: string}[]} skippedRows The first 100.
 */

/**
 * Returns a function that tells whether a row without an id of its own is a
 * stored drink, as in an export whose id column was removed. Each stored drink
 * stands for one row only.
 */
function createStoredDrinkMatcher(database, fileIds) {
  const getUnmatchedCounts = memoize(dayKey => {
    const counts = new Map();
    database
      .readDayEntries(dayKey)
      .filter(entry => !fileIds.has(entry.id))
      .map(getMatchKey)
      .forEach(key => counts.set(key, (counts.get(key) ?? 0) + 1));
    return counts;
  });

  return function matchStoredDrink(drink) {
    const counts = getUnmatchedCounts(getDayKey(drink.takenAt));
    const key = getMatchKey(drink);
    const count = counts.get(key) ?? 0;
    if (count > 0) {
      counts.set(key, count - 1);
    }
    return count > 0;
  };
}

async function selectNewEntries(drinks, database, now, onProgress) {
  const fileIds = new Set(drinks.map(drink => drink.id));
  const matchStoredDrink = createStoredDrinkMatcher(database, fileIds);
  const entries = [];
  let restoredCount = 0;

  function selectDrink(drink) {
    const storedEntry = readEntry(database, drink.id);
    const isStored =
      (storedEntry && !storedEntry.deleted) ||
      (drink.isIdDerived && matchStoredDrink(drink));
    if (!isStored) {
      entries.push(createDrinkEntry(drink, now));
      restoredCount += storedEntry ? 1 : 0;
    }
  }
  await runInChunks(drinks, chunk => chunk.forEach(selectDrink), onProgress);
  return {
    entries,
    restoredCount,
    duplicateCount: drinks.length - entries.length,
  };
}

function readEntry(database, id) {
  return database.readRecord('drinkEntries', id)?.row;
}

function summarizeEntries(entries) {
  const dayKeys = Array.from(
    new Set(entries.map(entry => entry.dayKey)),
  ).sort();
  return {
    totalMl: sumAmounts(entries),
    dayCount: dayKeys.length,
    firstDayKey: dayKeys[0] ?? null,
    lastDayKey: dayKeys.at(-1) ?? null,
  };
}

/** @param {import('./parseDrinkCsv').SkippedRow[][]} rowLists Each by line. */
function summarizeSkippedRows(rowLists) {
  const limits = { minMl: MIN_ENTRY_ML, maxMl: MAX_AMOUNT_ML };
  return {
    skippedCount: rowLists.reduce((count, rows) => count + rows.length, 0),
    skippedRows: rowLists
      .flatMap(rows => rows.slice(0, MAX_LISTED_ROW_COUNT))
      .sort((left, right) => left.line - right.line)
      .slice(0, MAX_LISTED_ROW_COUNT)
      .map(({ line, code, values }) => ({
        line,
        message: i18n.t(`importProblems.row.${code}`, { ...limits, ...values }),
      })),
  };
}

async function planFile(file, { database, clock }, onProgress) {
  if (file.byteCount > MAX_FILE_BYTES) {
    throw new ImportRefusal('tooLarge', { maxMegabytes: MAX_FILE_BYTES / 1e6 });
  }
  const now = clock.getNow();
  const parsed = await parseDrinkCsv(
    await file.readText(),
    { now, timeZone: clock.getTimeZone() },
    scaleProgress(onProgress, 0, 0.6),
  );
  const identified = await assignDrinkIds(
    parsed.drinks,
    id => readEntry(database, id),
    scaleProgress(onProgress, 0.6, 0.8),
  );
  const selection = await selectNewEntries(
    identified.drinks,
    database,
    now,
    scaleProgress(onProgress, 0.8, 1),
  );
  return {
    ...selection,
    ...summarizeEntries(selection.entries),
    ...summarizeSkippedRows([parsed.skippedRows, identified.skippedRows]),
  };
}

/**
 * Works out what importing `file` would change, and writes nothing.
 *
 * @param {import('../../services/interfaces').PickedFile} file
 * @returns {Promise<ImportPlan | {refusal: string}>}
 */
export async function createImportPlan(file, { database, clock }, onProgress) {
  try {
    onProgress?.(0);
    const plan = await planFile(file, { database, clock }, onProgress);
    onProgress?.(1);
    return plan;
  } catch (error) {
    if (!(error instanceof ImportRefusal)) {
      throw error;
    }
    return {
      refusal: i18n.t(`importProblems.file.${error.code}`, error.values),
    };
  }
}
