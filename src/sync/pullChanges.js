import { shallow } from 'zustand/vanilla/shallow';
import { TABLES } from '../domain/records';
import { commitRows, getSyncedStatus } from './commitRows';

/**
 * On a tie the server keeps the row that it has, so the device must take it.
 * The device's own uploads come back unchanged and need no write.
 */
function shouldApplyRow(pulledRow, record) {
  if (!record) {
    return true;
  }
  const isStored =
    record.syncStatus === 'synced' && shallow(record.row, pulledRow);
  return pulledRow.updatedAt >= record.row.updatedAt && !isStored;
}

/** Stores the rows with their cursor, and returns whether any row changed. */
function applyPage(database, page) {
  const updates = TABLES.flatMap(table =>
    page[table]
      .filter(row => shouldApplyRow(row, database.readRecord(table, row.id)))
      .map(row => ({ table, row, syncStatus: getSyncedStatus(row) })),
  );
  commitRows(database, updates, { lastPulledAt: page.cursor });
  return updates.length > 0;
}

/**
 * Downloads pages until there are no more or `signal` aborts.
 *
 * @param {object} options
 * @param {import('../api/createApi').Api} options.api
 * @param {import('../storage/openDatabase').Database} options.database
 * @param {AbortSignal} options.signal Discards the response in flight.
 * @param {() => void} options.onRowsChanged
 * @param {(rowCount: number) => void} [options.onProgress] Called after each
 *   page but the last.
 */
export async function pullChanges({
  api,
  database,
  signal,
  onRowsChanged,
  onProgress,
}) {
  let receivedCount = 0;
  while (!signal.aborted) {
    const page = await api.pullRows(database.readSyncState().lastPulledAt);
    if (signal.aborted) {
      return;
    }
    if (applyPage(database, page)) {
      onRowsChanged();
    }
    if (!page.hasMore) {
      return;
    }
    receivedCount += TABLES.reduce((sum, table) => sum + page[table].length, 0);
    onProgress?.(receivedCount);
  }
}
