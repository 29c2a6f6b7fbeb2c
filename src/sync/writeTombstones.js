import { createDrinkTombstone } from '../domain/drinks';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { runInChunks } from '../scheduling/runInChunks';

function createTombstones(database, recordKeys) {
  return recordKeys.flatMap(({ table, id }) => {
    const row = database.readRecord(table, id)?.row;
    if (!row) {
      return [];
    }
    const tombstone =
      table === 'drinkEntries'
        ? createDrinkTombstone(row.id)
        : { ...row, deleted: true };
    return [{ table, row: tombstone }];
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
