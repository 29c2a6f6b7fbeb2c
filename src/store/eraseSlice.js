import { ApiError } from '../api/ApiError';
import { pullChanges } from '../sync/pullChanges';
import { writeTombstones } from '../sync/writeTombstones';

/** @param {import('./createAppStore').SliceContext} context */
export function createEraseSlice({ get, services, database }) {
  const { api, crashReporter, fileService, keyValueStore } = services;

  /** Rows that the device has not received cannot get a tombstone. */
  async function pullIfPossible() {
    if (!get().isOnline) {
      return;
    }
    try {
      await pullChanges({
        api,
        database,
        signal: new AbortController().signal,
        onRowsChanged: get().reloadFromDatabase,
      });
    } catch (error) {
      if (!(error instanceof ApiError)) {
        crashReporter.reportError(error);
      }
      get().handleSessionError(error);
    }
  }

  /** If the session ends during the pull, the tombstones await a sign-in. */
  async function deleteOnEveryDevice(onProgress) {
    await pullIfPossible();
    await writeTombstones(database, onProgress);
    keyValueStore.compact();
  }

  /** Without tombstones, a later sign-in restores the backup. */
  function deleteOnThisDevice() {
    database.eraseRecords({ ownerUserId: null, lastPulledAt: null });
  }

  return {
    /**
     * Deletes the drinks and labels and resets the Settings. Device preferences
     * stay.
     *
     * @param {(fraction: number) => void} [onProgress] Receives 0 to 1.
     */
    async deleteAllData(onProgress) {
      await get().runExclusively(async () => {
        try {
          if (get().account) {
            await deleteOnEveryDevice(onProgress);
          } else {
            deleteOnThisDevice();
          }
        } finally {
          get().reloadFromDatabase();
        }
      });
      onProgress?.(1);
      await Promise.all([
        get().cancelAllReminders(),
        fileService.removeSharedFiles(),
      ]);
    },
  };
}
