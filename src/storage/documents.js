import { DEFAULT_PREFERENCES } from '../domain/settings';
import { UnreadableValueError } from './journaledStore';

/**
 * @typedef {object} SyncState
 * @property {string} purgedUpdatedAt The highest `updatedAt` among the purged
 *   tombstones. A row that is created again must be newer than that.
 * @property {string | null} accountEmail Set exactly while signed in. Tokens in
 *   the keychain count for nothing without it.
 * @property {string | null} ownerUserId The account that the records belong
 *   to. It outlasts a sign-out.
 * @property {string | null} lastPulledAt The server's cursor.
 * @property {number | null} lastSyncedAt By the device clock, for display only.
 * @property {boolean} hasSessionEnded The server ended the session, and the
 *   user has not dismissed the notice.
 */

const defaultsByName = {
  preferences: DEFAULT_PREFERENCES,
  syncState: {
    purgedUpdatedAt: '1970-01-01T00:00:00.000Z',
    accountEmail: null,
    ownerUserId: null,
    lastPulledAt: null,
    lastSyncedAt: null,
    hasSessionEnded: false,
  },
};

const isObject = value => value?.constructor === Object;

/** Stores the small device-only objects: `preferences` and `syncState`. */
export function createDocuments(store, reportError) {
  function readDocument(name) {
    try {
      return { ...defaultsByName[name], ...store.readValue(name, isObject) };
    } catch (error) {
      if (!(error instanceof UnreadableValueError)) {
        throw error;
      }
      reportError(error);
      return defaultsByName[name];
    }
  }

  return {
    readDocument,

    /** Merges `patch` into the document, within a transaction. */
    patchDocument(name, patch) {
      if (patch) {
        store.writeValue(name, { ...readDocument(name), ...patch });
      }
    },
  };
}
