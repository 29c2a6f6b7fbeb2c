import { v5 as createNameBasedUuid, parse as parseUuid } from 'uuid';
import { runInChunks, scaleProgress } from '../../scheduling/runInChunks';

// Changing this, or the name in `deriveId`, would make a file that an earlier
// release imported add its drinks again.
const ID_NAMESPACE = parseUuid('b7c1f0de-5a38-4e6b-9d42-0c8f3a71e95d');

/** @typedef {import('./parseDrinkCsv').CsvDrink} CsvDrink */

/**
 * Equal for two drinks of the same amount in the same minute. Spreadsheets drop
 * the seconds and the offset of a time that they recognize.
 */
export function getMatchKey({ takenAt, amountMl }) {
  return `${takenAt.slice(0, 16)}|${amountMl}`;
}

/** Leaves out the offset, which depends on the device's zone for a local time. */
function deriveId(drink, occurrenceCounts, ownersById) {
  const name = `${drink.takenAt.slice(0, 19)}|${drink.amountMl}`;
  let id;
  // An export can already hold the id that an earlier import derived.
  do {
    const occurrence = (occurrenceCounts.get(name) ?? 0) + 1;
    occurrenceCounts.set(name, occurrence);
    id = createNameBasedUuid(`${name}|${occurrence}`, ID_NAMESPACE);
  } while (ownersById.has(id));
  return id;
}

/**
 * Gives each drink an id of its own. Of the rows that share an id, the one that
 * equals the stored entry keeps it, or else the first; the others are copies
 * that the user changed, and count as rows without an id.
 *
 * @param {CsvDrink[]} csvDrinks
 * @param {(id: string) => object | undefined} readEntry
 * @returns {Promise<{
 *   drinks: (CsvDrink & {isIdDerived?: boolean})[],
 *   skippedRows: import('./parseDrinkCsv').SkippedRow[],
 * }>}
 */
export async function assignDrinkIds(csvDrinks, readEntry, onProgress) {
  const uniqueDrinks = [];
  const skippedRows = [];
  const firstLines = new Map();
  const ownersById = new Map();

  function equalsStoredEntry(drink) {
    const entry = readEntry(drink.id);
    return Boolean(entry) && getMatchKey(entry) === getMatchKey(drink);
  }

  function claimId(drink) {
    const { id, takenAt, amountMl, line } = drink;
    const rowKey = `${id}|${takenAt}|${amountMl}`;
    if (firstLines.has(rowKey)) {
      const values = { firstLine: firstLines.get(rowKey) };
      skippedRows.push({ line, code: 'repeatedRow', values });
      return;
    }
    firstLines.set(rowKey, line);
    uniqueDrinks.push(drink);
    const owner = ownersById.get(id);
    if (!owner || (!equalsStoredEntry(owner) && equalsStoredEntry(drink))) {
      ownersById.set(id, drink);
    }
  }

  await runInChunks(
    csvDrinks,
    chunk =>
      chunk.forEach(drink =>
        drink.id ? claimId(drink) : uniqueDrinks.push(drink),
      ),
    scaleProgress(onProgress, 0, 0.3),
  );

  const drinks = [];
  const occurrenceCounts = new Map();
  const addOwnId = drink =>
    ownersById.get(drink.id) === drink
      ? drink
      : {
          ...drink,
          id: deriveId(drink, occurrenceCounts, ownersById),
          isIdDerived: true,
        };
  await runInChunks(
    uniqueDrinks,
    chunk => drinks.push(...chunk.map(addOwnId)),
    scaleProgress(onProgress, 0.3, 1),
  );
  return { drinks, skippedRows };
}
