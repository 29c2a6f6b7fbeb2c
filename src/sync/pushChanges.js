import { TABLES } from '../domain/records';
import { commitRows, getSyncedStatus } from './commitRows';

const BATCH_SIZE = 500;

function groupRowsByTable(batch) {
  const rowsByTable = Object.fromEntries(TABLES.map(table => [table, []]));
  batch.forEach(({ table, row }) => rowsByTable[table].push(row));
  return rowsByTable;
}

/** A row that changed while its request was in flight stays pending. */
function acknowledgeBatch(database, batch, rejectedRows) {
  const rejectedIds = new Set(rejectedRows.map(({ id }) => id));
  const updates = batch
    .filter(
      ({ table, row }) =>
        database.readRecord(table, row.id)?.row.updatedAt === row.updatedAt,
    )
    .map(({ table, row }) => ({
      table,
      row,
      syncStatus: rejectedIds.has(row.id) ? 'rejected' : getSyncedStatus(row),
    }));
  commitRows(database, updates);
}

/**
 * Uploads batches until no row is pending or `signal` aborts.
 *
 * @param {object} options
 * @param {import('../api/createApi').Api} options.api
 * @param {import('../storage/openDatabase').Database} options.database
 * @param {AbortSignal} options.signal Discards the response in flight.
 * @param {() => void} options.onAcknowledged Called after each batch.
 * @param {(rowCount: number, fraction: number) => void} options.onProgress
 *   Called before each batch of an upload that needs several.
 */
export async function pushChanges({
  api,
  database,
  signal,
  onAcknowledged,
  onProgress,
}) {
  let sentCount = 0;
  let batch = database.readPendingRows(BATCH_SIZE);
  while (batch.length > 0) {
    const totalCount = sentCount + database.getPendingCount();
    if (totalCount > BATCH_SIZE) {
      onProgress(sentCount, sentCount / totalCount);
    }
    const { rejectedRows } = await api.pushRows(groupRowsByTable(batch));
    if (signal.aborted) {
      return;
    }
    acknowledgeBatch(database, batch, rejectedRows);
    onAcknowledged();
    sentCount += batch.length;
    batch = database.readPendingRows(BATCH_SIZE);
  }
}
