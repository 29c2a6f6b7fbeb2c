import { compareEntries } from '../domain/drinks';
import { getNextUpdatedAt } from '../domain/records';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { createDayIndex } from './dayIndex';
import { createDayTotals } from './dayTotals';
import { createDocuments } from './documents';
import { checkFormatVersion } from './formatVersion';
import { UnreadableValueError, createJournaledStore } from './journaledStore';
import { createLabelIndex } from './labelIndex';
import { createPendingQueue } from './pendingQueue';
import { createRecordStore } from './recordStore';
import { createRejectedCounter } from './rejectedCounter';

/**
 * @typedef {import('./recordStore').StoredRecord} StoredRecord
 *
 * @typedef {object} RecordWrite
 * @property {import('../domain/records').Table} table
 * @property {string} id
 * @property {StoredRecord | null} record Null removes the record.
 *
 * @typedef {RecordWrite & {previousRecord?: StoredRecord | null}} RecordChange
 *
 * @typedef {ReturnType<typeof openDatabase>} Database
 */

const INDEX_KEY_PREFIX = 'index:';

/**
 * Opens the local database. Every write is all-or-nothing and throws when it
 * fails. Only `listRecordKeys` and `eraseRecords` depend on the history's size.
 *
 * @param {import('../services/interfaces').Services} services
 */
export function openDatabase({ keyValueStore, clock, crashReporter }) {
  checkFormatVersion(keyValueStore);

  const reportError = error => crashReporter.reportError(error);
  const store = createJournaledStore(keyValueStore);
  const records = createRecordStore(store);
  const documents = createDocuments(store, reportError);
  const dayTotals = createDayTotals(store);
  const dayIndex = createDayIndex(store, records, dayTotals);
  const labelIndex = createLabelIndex(store, records);
  const pendingQueue = createPendingQueue(store, records);
  const rejectedCounter = createRejectedCounter(store);

  function updateIndexes(changes) {
    dayIndex.applyChanges(changes);
    labelIndex.applyChanges(changes);
    pendingQueue.applyChanges(changes);
    rejectedCounter.applyChanges(changes);
  }

  function removeIndexes() {
    store
      .listKeys()
      .filter(key => key.startsWith(INDEX_KEY_PREFIX))
      .forEach(store.removeValue);
    dayTotals.clearMemory();
  }

  function rebuildIndexes(cause) {
    store.runTransaction(() => {
      removeIndexes();
      const changes = records.scanRecords(error => {
        if (error.key !== cause.key) {
          reportError(error);
        }
      });
      updateIndexes(changes);
    });
  }

  /** Wraps `operation`: on an unreadable value, it rebuilds and retries once. */
  function addRepair(operation) {
    return (...parameters) => {
      try {
        return operation(...parameters);
      } catch (error) {
        if (!(error instanceof UnreadableValueError)) {
          throw error;
        }
        reportError(error);
        rebuildIndexes(error);
        return operation(...parameters);
      }
    };
  }

  /**
   * Stores records exactly as given, and merges the two patches, atomically.
   *
   * @param {{writes?: RecordWrite[], syncState?: object, preferences?: object}} transaction
   */
  function commitWrites({ writes = [], syncState, preferences }) {
    store.runTransaction(() => {
      const changes = writes.map(({ table, id, record }) => {
        const previousRecord = records.readRecord(table, id);
        records.writeRecord(table, id, record);
        return { table, id, record, previousRecord };
      });
      updateIndexes(changes);
      documents.patchDocument('syncState', syncState);
      documents.patchDocument('preferences', preferences);
    });
  }

  /**
   * Stores the user's changes: gives each row a new `updatedAt` and marks it
   * for upload.
   *
   * @param {{table: string, row: object}[]} tableRows
   * @param {object} [preferences] A patch that is stored atomically with them.
   */
  function saveRows(tableRows, preferences) {
    const now = clock.getNow();
    const { purgedUpdatedAt } = documents.readDocument('syncState');
    const writes = tableRows.map(({ table, row }) => {
      const previousRow = records.readRecord(table, row.id)?.row;
      const updatedAt = getNextUpdatedAt(
        now,
        previousRow?.updatedAt ?? purgedUpdatedAt,
      );
      const record = { row: { ...row, updatedAt }, syncStatus: 'pending' };
      return { table, id: row.id, record };
    });
    commitWrites({ writes, preferences });
  }

  /** Removes every record without a tombstone, and merges the `syncState` patch. */
  function eraseRecords(syncState) {
    store.runTransaction(() => {
      removeIndexes();
      records
        .listRecordKeys()
        .forEach(({ table, id }) => records.writeRecord(table, id, null));
      documents.patchDocument('syncState', syncState);
    });
    keyValueStore.compact();
  }

  function readSettings() {
    const record = records.readRecord('settings', DEFAULT_SETTINGS.id);
    return record?.row ?? DEFAULT_SETTINGS;
  }

  addRepair(store.loadJournal)();

  return {
    commitWrites: addRepair(commitWrites),
    saveRows: addRepair(saveRows),
    eraseRecords,

    readRecord: addRepair(records.readRecord),
    listRecordKeys: records.listRecordKeys,
    readPendingRows: addRepair(pendingQueue.readRows),
    getPendingCount: addRepair(pendingQueue.getCount),
    getRejectedCount: addRepair(rejectedCounter.getCount),
    readSyncState: () => documents.readDocument('syncState'),
    readPreferences: () => documents.readDocument('preferences'),

    readSettings: addRepair(readSettings),
    readLabels: addRepair(labelIndex.readLabels),
    readDayEntries: addRepair(dayKey =>
      dayIndex.readEntries(dayKey).sort(compareEntries),
    ),
    getDayTotal: addRepair(dayTotals.getTotal),
    getDayRange: addRepair(dayTotals.getDayRange),
    listDrinkDays: addRepair(dayTotals.listDrinkDays),
    getHabitProgress: addRepair(dayTotals.getHabitProgress),
  };
}
