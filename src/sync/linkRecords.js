import { DEFAULT_SETTINGS } from '../domain/settings';
import { runInChunks } from '../scheduling/runInChunks';
import { commitRows } from './commitRows';

/** @typedef {import('../api/schema').components['schemas']['Account']} Account */

const isTombstone = ({ row }) => row.deleted;

function createSignedInState({ userId, email }) {
  return {
    accountEmail: email,
    ownerUserId: userId,
    lastPulledAt: null,
    lastSyncedAt: null,
    hasSessionEnded: false,
  };
}

function readStoredRows(database, recordKeys) {
  return recordKeys.flatMap(({ table, id }) => {
    const record = database.readRecord(table, id);
    return record ? [{ table, id, ...record }] : [];
  });
}

function setSyncStatus(storedRows, syncStatus) {
  return storedRows.map(({ table, row }) => ({ table, row, syncStatus }));
}

/** Marks every record as pending, and resolves to the tombstones' keys. */
async function markRecordsPending(database) {
  const tombstoneKeys = [];
  await runInChunks(database.listRecordKeys(), recordKeys => {
    const storedRows = readStoredRows(database, recordKeys);
    const unmarkedRows = storedRows.filter(
      ({ syncStatus }) => syncStatus !== 'pending',
    );
    commitRows(database, setSyncStatus(unmarkedRows, 'pending'));
    tombstoneKeys.push(...storedRows.filter(isTombstone));
  });
  return tombstoneKeys;
}

/** A deletion made outside an account must not delete anything in it. */
function createTombstonePurges(database, tombstoneKeys) {
  const tombstones = readStoredRows(database, tombstoneKeys).filter(
    isTombstone,
  );
  return setSyncStatus(tombstones, 'purged');
}

/** Backdated Settings lose to the account's, and fill an account without any. */
function createBackdatedSettings(database) {
  const { id, updatedAt } = DEFAULT_SETTINGS;
  const record = database.readRecord('settings', id);
  if (!record) {
    return [];
  }
  const row = { ...record.row, updatedAt };
  return [{ table: 'settings', row, syncStatus: 'pending' }];
}

/**
 * Signs the database in to `account` with all its records due for upload. The
 * last transaction is the sign-in and the only one that changes a row, so an
 * interruption leaves the device signed out with its data intact.
 *
 * @param {import('../storage/openDatabase').Database} database
 * @param {Account} account
 */
export async function mergeRecordsIntoAccount(database, account) {
  const isNewOwner = database.readSyncState().ownerUserId !== account.userId;
  const tombstoneKeys = await markRecordsPending(database);
  const updates = isNewOwner
    ? [
        ...createTombstonePurges(database, tombstoneKeys),
        ...createBackdatedSettings(database),
      ]
    : [];
  commitRows(database, updates, createSignedInState(account));
}

/**
 * Removes every record and signs the database in to `account`, atomically.
 *
 * @param {import('../storage/openDatabase').Database} database
 * @param {Account} account
 */
export function replaceRecordsWithAccount(database, account) {
  database.eraseRecords(createSignedInState(account));
}
