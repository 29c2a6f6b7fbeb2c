import { DEFAULT_SETTINGS } from '../domain/settings';
import { runInChunks } from '../scheduling/runInChunks';
import { commitRows } from './commitRows';

/** @typedef {import('../api/schema').components['schemas']['Account']} Account */

function createSignedInState({ userId, email }) {
  return {
    accountEmail: email,
    ownerUserId: userId,
    lastPulledAt: null,
    lastSyncedAt: null,
    hasSessionEnded: false,
  };
}

function markRecordsPending(database, recordKeys, isNewOwner) {
  const updates = recordKeys.flatMap(({ table, id }) => {
    const record = database.readRecord(table, id);
    if (!record) {
      return [];
    }
    // A deletion made outside this account must not delete anything in it.
    const syncStatus = isNewOwner && record.row.deleted ? 'purged' : 'pending';
    return syncStatus === record.syncStatus
      ? []
      : [{ table, row: record.row, syncStatus }];
  });
  commitRows(database, updates);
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
 * last transaction is the sign-in, so an interruption leaves it signed out.
 *
 * @param {import('../storage/openDatabase').Database} database
 * @param {Account} account
 */
export async function mergeRecordsIntoAccount(database, account) {
  const isNewOwner = database.readSyncState().ownerUserId !== account.userId;
  await runInChunks(database.listRecordKeys(), recordKeys =>
    markRecordsPending(database, recordKeys, isNewOwner),
  );
  commitRows(
    database,
    isNewOwner ? createBackdatedSettings(database) : [],
    createSignedInState(account),
  );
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
