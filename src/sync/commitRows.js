/**
 * A row with the status to store it under.
 *
 * @typedef {object} RowUpdate
 * @property {import('../domain/records').Table} table
 * @property {import('../domain/records').Row} row
 * @property {'pending' | 'synced' | 'rejected' | 'purged'} syncStatus 'purged'
 *   removes the record.
 */

/** A tombstone that the server holds has no further use on the device. */
export function getSyncedStatus(row) {
  return row.deleted ? 'purged' : 'synced';
}

/**
 * Stores rows with their `updatedAt` unchanged, and the `syncState` patch, in
 * one transaction. It remembers the newest purged row, so that a row created
 * again under the same id wins over its tombstone on the server.
 *
 * @param {import('../storage/openDatabase').Database} database
 * @param {RowUpdate[]} updates
 * @param {Partial<import('../storage/documents').SyncState>} [syncState]
 */
export function commitRows(database, updates, syncState) {
  let { purgedUpdatedAt } = database.readSyncState();
  const writes = updates.map(({ table, row, syncStatus }) => {
    const isPurged = syncStatus === 'purged';
    if (isPurged && row.updatedAt > purgedUpdatedAt) {
      purgedUpdatedAt = row.updatedAt;
    }
    return { table, id: row.id, record: isPurged ? null : { row, syncStatus } };
  });
  database.commitWrites({
    writes,
    syncState: { ...syncState, purgedUpdatedAt },
  });
}
