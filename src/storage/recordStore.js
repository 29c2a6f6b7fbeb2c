import { TABLES } from '../domain/records';
import { UnreadableValueError } from './journaledStore';

/**
 * A row and its sync status, stored under one key.
 *
 * @typedef {object} StoredRecord
 * @property {import('../domain/records').Row} row
 * @property {'pending' | 'synced' | 'rejected'} syncStatus
 *
 * @typedef {{table: import('../domain/records').Table, id: string}} RecordKey
 */

const UNREADABLE_KEYS_KEY = 'index:unreadable';
const TIME_PATTERN = /^\d\d:\d\d$/;
const DAY_KEY_PATTERN = /^\d{4}-\d\d-\d\d$/;

const isValidRecordByTable = {
  settings: ({ row }) =>
    TIME_PATTERN.test(row.dayStart) &&
    TIME_PATTERN.test(row.dayEnd) &&
    Number.isInteger(row.servingMl),
  timeLabels: ({ row }) => TIME_PATTERN.test(row.time),
  drinkEntries: ({ row }) =>
    DAY_KEY_PATTERN.test(row.dayKey) &&
    row.takenAt.startsWith(row.dayKey) &&
    Number.isInteger(row.amountMl),
};

export function formatRecordKey(table, id) {
  return `${table}:${id}`;
}

/** @returns {RecordKey} */
export function parseRecordKey(key) {
  const separatorIndex = key.indexOf(':');
  return {
    table: key.slice(0, separatorIndex),
    id: key.slice(separatorIndex + 1),
  };
}

/** Stores one record per key. Every index derives from the records. */
export function createRecordStore(store) {
  function readStoredRecord(table, id) {
    const key = formatRecordKey(table, id);
    return store.readValue(key, isValidRecordByTable[table]) ?? null;
  }

  /**
   * Returns null for an absent record, and for one that `scanRecords` has
   * already found to be unreadable.
   *
   * @returns {StoredRecord | null}
   */
  function readRecord(table, id) {
    try {
      return readStoredRecord(table, id);
    } catch (error) {
      const knownKeys = store.readValue(UNREADABLE_KEYS_KEY, Array.isArray);
      if (knownKeys?.includes(error.key)) {
        return null;
      }
      throw error;
    }
  }

  /** @returns {RecordKey[]} */
  function listRecordKeys() {
    return store
      .listKeys()
      .filter(key => key.includes(':'))
      .map(parseRecordKey)
      .filter(({ table }) => TABLES.includes(table));
  }

  return {
    readRecord,
    listRecordKeys,

    /** Reads the row of an id that an index lists, which must exist. */
    readIndexedRow(table, id) {
      const record = readStoredRecord(table, id);
      if (!record) {
        throw new UnreadableValueError(formatRecordKey(table, id));
      }
      return record.row;
    },

    writeRecord(table, id, record) {
      if (record) {
        store.writeValue(formatRecordKey(table, id), record);
      } else {
        store.removeValue(formatRecordKey(table, id));
      }
    },

    /**
     * Reads every record, within a transaction. Unreadable ones are passed to
     * `reportError`, remembered and left in place.
     */
    scanRecords(reportError) {
      const entries = [];
      const unreadableKeys = [];
      for (const { table, id } of listRecordKeys()) {
        try {
          entries.push({ table, id, record: readStoredRecord(table, id) });
        } catch (error) {
          if (!(error instanceof UnreadableValueError)) {
            throw error;
          }
          reportError(error);
          unreadableKeys.push(error.key);
        }
      }
      store.writeValue(UNREADABLE_KEYS_KEY, unreadableKeys);
      return entries;
    },
  };
}
