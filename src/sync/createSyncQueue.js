import { createTaskQueue } from '../scheduling/createTaskQueue';

function waitForAbort(signal) {
  return new Promise(resolve => signal.addEventListener('abort', resolve));
}

/**
 * Runs syncs and account changes one at a time. An account change does not wait
 * for a sync's request: it aborts the sync, which then writes nothing more.
 *
 * @param {(signal: AbortSignal) => Promise<void>} runSync Must not reject.
 */
export function createSyncQueue(runSync) {
  const enqueueTask = createTaskQueue();
  const controllers = new Set();
  // The sync that has not started yet, which further requests share.
  let waitingSync = null;

  async function startSync(controller) {
    const { signal } = controller;
    if (!signal.aborted) {
      waitingSync = null;
      await Promise.race([waitForAbort(signal), runSync(signal)]);
      controllers.delete(controller);
    }
  }

  return {
    enqueueTask,

    /** Resolves when a sync that starts after this call has ended. */
    enqueueSync() {
      if (!waitingSync) {
        const controller = new AbortController();
        controllers.add(controller);
        waitingSync = enqueueTask(() => startSync(controller));
      }
      return waitingSync;
    },

    abortSyncs() {
      controllers.forEach(controller => controller.abort());
      controllers.clear();
      waitingSync = null;
    },
  };
}
