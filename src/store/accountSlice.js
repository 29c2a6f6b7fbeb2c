import { ApiError } from '../api/ApiError';
import { normalizeEmail } from '../domain/credentials';
import {
  mergeRecordsIntoAccount,
  replaceRecordsWithAccount,
} from '../sync/linkRecords';

function readAccountState(database) {
  const { accountEmail, hasSessionEnded } = database.readSyncState();
  return {
    account: accountEmail ? { email: accountEmail } : null,
    hasSessionEnded,
  };
}

/**
 * Signing in and out. The database alone says who is signed in: tokens are
 * saved before it says so and removed after it stops. A crash in between leaves
 * only unused tokens, which `discardUnusedTokens` removes.
 *
 * @param {import('./createAppStore').SliceContext} context
 */
export function createAccountSlice({ set, get, services, database }) {
  const { api, crashReporter } = services;
  // Held only in memory while `pendingSignIn` awaits the user's choice.
  let pendingSession = null;

  function publishAccountState() {
    get().setWithSyncStatus({
      ...readAccountState(database),
      lastSyncedAt: database.readSyncState().lastSyncedAt,
      syncFailureCount: 0,
    });
  }

  function setPendingSession(session) {
    pendingSession = session;
    set({ pendingSignIn: session && { email: session.account.email } });
  }

  /** A session that cannot be revoked now expires on the server. */
  function revokeInBackground(session) {
    if (session) {
      api.revokeSession(session).catch(error => {
        if (!(error instanceof ApiError)) {
          crashReporter.reportError(error);
        }
      });
    }
  }

  /** Resolves to the removed tokens; a failing keychain is only reported. */
  function removeTokens() {
    return api.removeSession().catch(error => {
      crashReporter.reportError(error);
      return null;
    });
  }

  function commitSignOut(syncState) {
    database.commitWrites({
      syncState: { accountEmail: null, lastSyncedAt: null, ...syncState },
    });
    publishAccountState();
  }

  async function endSession() {
    commitSignOut({});
    revokeInBackground(await removeTokens());
  }

  async function startSession(session, linkRecords) {
    await api.saveSession(session);
    try {
      await linkRecords(database, session.account);
    } finally {
      get().reloadFromDatabase();
      publishAccountState();
    }
  }

  function completeSignIn(session) {
    return get().runExclusively(async () => {
      if (get().account) {
        await endSession();
      }
      revokeInBackground(pendingSession);
      const { ownerUserId } = database.readSyncState();
      if (ownerUserId && ownerUserId !== session.account.userId) {
        setPendingSession(session);
        return 'choiceRequired';
      }
      setPendingSession(null);
      await startSession(session, mergeRecordsIntoAccount);
      return 'signedIn';
    });
  }

  /** Signs out with a notice if `error` says that the session has ended. */
  function handleSessionError(error) {
    if (error.kind !== 'sessionEnded' || !get().account) {
      return;
    }
    try {
      get().abortSync();
      commitSignOut({ hasSessionEnded: true });
      removeTokens();
    } catch (storageError) {
      // The next request fails in the same way and tries again.
      crashReporter.reportError(storageError);
    }
  }

  async function callWithSession(callApi) {
    const { account } = get();
    if (!account) {
      throw new ApiError('sessionEnded');
    }
    try {
      await callApi();
    } catch (error) {
      if (get().account === account) {
        handleSessionError(error);
      }
      throw error;
    }
  }

  return {
    ...readAccountState(database),
    /** @type {{email: string} | null} */
    pendingSignIn: null,

    handleSessionError,

    requestCode: email => api.requestCode(normalizeEmail(email)),

    /** @returns {Promise<'signedIn' | 'choiceRequired'>} */
    async signInWithCode(email, code) {
      return completeSignIn(
        await api.signInWithCode(normalizeEmail(email), code),
      );
    },

    /** @returns {Promise<'signedIn' | 'choiceRequired'>} */
    async signInWithPassword(email, password) {
      return completeSignIn(
        await api.signInWithPassword(normalizeEmail(email), password),
      );
    },

    /**
     * Decides what happens to another account's records. If it rejects,
     * `pendingSignIn` stays, so that the user can choose again.
     *
     * @param {'merge' | 'remove' | 'cancel'} choice
     */
    resolveSignIn(choice) {
      return get().runExclusively(async () => {
        if (!pendingSession) {
          return;
        }
        if (choice === 'merge') {
          await startSession(pendingSession, mergeRecordsIntoAccount);
        } else if (choice === 'remove') {
          await startSession(pendingSession, replaceRecordsWithAccount);
        } else {
          revokeInBackground(pendingSession);
        }
        setPendingSession(null);
      });
    },

    setPassword: (code, password) =>
      callWithSession(() => api.setPassword(code, password)),

    /** Keeps the records and their owner, and does not wait for the network. */
    signOut: () => get().runExclusively(endSession),

    /** Keeps the records, which then belong to no account. */
    deleteAccount() {
      return get().runExclusively(async () => {
        await callWithSession(api.deleteAccount);
        commitSignOut({ ownerUserId: null, lastPulledAt: null });
        await removeTokens();
      });
    },

    async dismissSessionNotice() {
      database.commitWrites({ syncState: { hasSessionEnded: false } });
      set({ hasSessionEnded: false });
    },

    discardUnusedTokens() {
      return get().runExclusively(async () => {
        if (!get().account) {
          revokeInBackground(await removeTokens());
        }
      });
    },
  };
}
