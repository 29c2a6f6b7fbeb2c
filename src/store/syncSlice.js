import { ApiError } from '../api/ApiError';
import { createSyncQueue } from '../sync/createSyncQueue';
import { pullChanges } from '../sync/pullChanges';
import { pushChanges } from '../sync/pushChanges';
import { readUploadState } from './storedState';

const NO_PROGRESS = { syncedRowCount: null, syncProgress: null };

/** Whether a sync may start without the user asking for one. */
export function canSyncAutomatically({ account, isOnline, isForeground }) {
  return account !== null && isOnline && isForeground;
}

/**
 * Runs syncs and publishes their status. The sync engine decides when.
 *
 * @param {import('./createAppStore').SliceContext} context
 */
export function createSyncSlice({ set, get, services, database }) {
  const { api, clock, crashReporter } = services;
  const queue = createSyncQueue(runSync);
  let isSyncing = false;

  function getSyncStatus({ account, isOnline, syncFailureCount }) {
    if (!account) {
      return 'idle';
    }
    if (!isOnline) {
      return 'offline';
    }
    if (isSyncing) {
      return 'syncing';
    }
    return syncFailureCount > 0 ? 'paused' : 'idle';
  }

  function setWithSyncStatus(patch) {
    set({ ...patch, syncStatus: getSyncStatus({ ...get(), ...patch }) });
  }

  function finishSync(patch) {
    isSyncing = false;
    setWithSyncStatus({ ...NO_PROGRESS, ...patch });
  }

  async function exchangeRows(signal) {
    await pushChanges({
      api,
      database,
      signal,
      onAcknowledged: () => set(readUploadState(database)),
      onProgress: (syncedRowCount, syncProgress) =>
        set({ syncedRowCount, syncProgress }),
    });
    await pullChanges({
      api,
      database,
      signal,
      onRowsChanged: get().reloadFromDatabase,
      onProgress: syncedRowCount => set({ syncedRowCount, syncProgress: null }),
    });
  }

  function recordSuccess() {
    const lastSyncedAt = clock.getNow();
    database.commitWrites({ syncState: { lastSyncedAt } });
    finishSync({ lastSyncedAt, syncFailureCount: 0 });
  }

  function recordFailure(error) {
    const { isOnline, syncFailureCount, handleSessionError } = get();
    // Losing the network is no reason to wait longer once it is back.
    finishSync({ syncFailureCount: syncFailureCount + (isOnline ? 1 : 0) });
    if (!(error instanceof ApiError)) {
      crashReporter.reportError(error);
    }
    handleSessionError(error);
  }

  async function runSync(signal) {
    if (!get().account || !get().isOnline) {
      return;
    }
    isSyncing = true;
    setWithSyncStatus({});
    try {
      await exchangeRows(signal);
      if (!signal.aborted) {
        recordSuccess();
      }
    } catch (error) {
      if (!signal.aborted) {
        recordFailure(error);
      }
    }
  }

  function abortSync() {
    queue.abortSyncs();
    finishSync({});
  }

  return {
    ...NO_PROGRESS,
    isOnline: true,
    /** @type {'idle' | 'syncing' | 'offline' | 'paused'} */
    syncStatus: 'idle',
    syncFailureCount: 0,
    lastSyncedAt: database.readSyncState().lastSyncedAt,

    /** Skips any debounce or backoff. A failure shows in `syncStatus`. */
    syncNow: queue.enqueueSync,

    abortSync,

    /** Sets state that `syncStatus` derives from, such as `account`. */
    setWithSyncStatus,

    /**
     * Runs `task` while no sync and no other such task runs. A running sync is
     * aborted, and starts again afterwards.
     */
    runExclusively(task) {
      abortSync();
      return queue.enqueueTask(async () => {
        try {
          return await task();
        } finally {
          if (canSyncAutomatically(get())) {
            queue.enqueueSync();
          }
        }
      });
    },
  };
}
