import Papa from 'papaparse';
import { runInChunks, scaleProgress } from '../../scheduling/runInChunks';
import { COLUMN_NAMES } from './columns';

const NEWLINE = '\n';
const DAYS_PER_CHUNK = 60;

async function readSortedEntries(database, onProgress) {
  const timedEntries = [];
  const readDays = dayKeys => {
    for (const entry of dayKeys.flatMap(key => database.readDayEntries(key))) {
      timedEntries.push({ instant: Date.parse(entry.takenAt), entry });
    }
  };
  const dayKeys = database.listDrinkDays();
  await runInChunks(dayKeys, readDays, onProgress, DAYS_PER_CHUNK);

  // After travel, the order of the day keys is not the order of the instants.
  return timedEntries
    .sort((left, right) => left.instant - right.instant)
    .map(({ entry }) => entry);
}

/**
 * Returns every drink that is not deleted as CSV, oldest first.
 *
 * @param {import('../../storage/openDatabase').Database} database
 * @returns {Promise<{text: string, rowCount: number}>}
 */
export async function createDrinkCsv(database, onProgress) {
  const entries = await readSortedEntries(
    database,
    scaleProgress(onProgress, 0, 0.6),
  );

  const columns = Object.keys(COLUMN_NAMES);
  const parts = [Papa.unparse([Object.values(COLUMN_NAMES)])];
  await runInChunks(
    entries,
    chunk =>
      parts.push(
        Papa.unparse(chunk, { columns, header: false, newline: NEWLINE }),
      ),
    scaleProgress(onProgress, 0.6, 1),
  );
  return { text: parts.join(NEWLINE) + NEWLINE, rowCount: entries.length };
}
