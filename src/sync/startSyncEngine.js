import { canSyncAutomatically } from '../store/syncSlice';

const DEBOUNCE_MS = 5_000;
const BACKOFF_DELAYS_MS = [30_000, 120_000, 600_000];

function getBackoffDelay(failureCount) {
  const index = Math.min(failureCount, BACKOFF_DELAYS_MS.length) - 1;
  return BACKOFF_DELAYS_MS[index];
}

function haveRowsChanged(state, previousState) {
  return (
    state.drinkRevision !== previousState.drinkRevision ||
    state.labels !== previousState.labels ||
    state.settings !== previousState.settings
  );
}

/**
 * Decides when to sync: as soon as the app is signed in, online and in the
 * foreground; 5 s after the last write; and with backoff after a failure.
 */
export function startSyncEngine({ services, store }) {
  const { syncNow, abortSync, setWithSyncStatus, discardUnusedTokens } =
    store.getState();
  let timer = null;
  let hasBeenInForeground = false;

  function cancelTimer() {
    if (timer !== null) {
      clearTimeout(timer);
      timer = null;
    }
  }

  function scheduleSync(delayMs) {
    cancelTimer();
    timer = setTimeout(syncNow, delayMs);
  }

  function updateSchedule(state, previousState) {
    const hasStatusChanged = state.syncStatus !== previousState.syncStatus;
    if (!canSyncAutomatically(state)) {
      cancelTimer();
    } else if (!canSyncAutomatically(previousState)) {
      syncNow();
    } else if (state.syncStatus === 'syncing') {
      cancelTimer();
    } else if (state.syncStatus === 'paused') {
      if (hasStatusChanged) {
        scheduleSync(getBackoffDelay(state.syncFailureCount));
      }
    } else if (
      state.pendingCount > 0 &&
      (hasStatusChanged || haveRowsChanged(state, previousState))
    ) {
      scheduleSync(DEBOUNCE_MS);
    }
  }

  function handleStateChange(state, previousState) {
    updateSchedule(state, previousState);
    // Not at launch: the keychain can be locked during a notification action.
    if (state.isForeground && !hasBeenInForeground) {
      hasBeenInForeground = true;
      if (!state.account) {
        discardUnusedTokens();
      }
    }
  }

  const unsubscribeFromStore = store.subscribe(handleStateChange);
  const unsubscribeFromNetwork = services.networkMonitor.subscribe(isOnline =>
    setWithSyncStatus({ isOnline }),
  );

  return {
    stopEngine() {
      unsubscribeFromNetwork();
      unsubscribeFromStore();
      cancelTimer();
      abortSync();
    },
  };
}
