import { DEFAULT_SETTINGS } from '../domain/settings';
import { runInChunks } from '../scheduling/runInChunks';

// The server keeps tombstones, so these must not say what was drunk or when.
const BLANK_DRINK_FIELDS = {
  takenAt: '1970-01-01T00:00:00+00:00',
  dayKey: '1970-01-01',
  amountMl: 1,
  source: 'custom',
  createdAt: '1970-01-01T00:00:00.000Z',
};

function createTombstones(database, recordKeys) {
  return recordKeys.flatMap(({ table, id }) => {
    const row = database.readRecord(table, id)?.row;
    if (!row) {
      return [];
    }
    const blankFields = table === 'drinkEntries' ? BLANK_DRINK_FIELDS : {};
    return [{ table, row: { ...row, ...blankFields, deleted: true } }];
  });
}

/**
 * Deletes every drink and label and resets the Settings, as changes that sync
 * to the other devices. A drink that is logged meanwhile is kept.
 *
 * @param {import('../storage/openDatabase').Database} database
 * @param {(fraction: number) => void} [onProgress]
 */
export async function writeTombstones(database, onProgress) {
  await runInChunks(
    database.listRecordKeys().filter(({ table }) => table !== 'settings'),
    recordKeys => database.saveRows(createTombstones(database, recordKeys)),
    onProgress,
  );
  database.saveRows([{ table: 'settings', row: DEFAULT_SETTINGS }]);
}
