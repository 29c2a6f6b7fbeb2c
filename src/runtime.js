import { startReminderScheduler } from './reminders/startReminderScheduler';
import { openDatabase } from './storage/openDatabase';
import { createAppStore } from './store/createAppStore';
import { startSyncEngine } from './sync/startSyncEngine';

function startRuntime(services) {
  const database = openDatabase(services);
  const store = createAppStore(services, database);
  const scheduler = startReminderScheduler({ services, store });
  const syncEngine = startSyncEngine({ services, store, database });

  return {
    store,
    database,
    scheduler,
    syncEngine,
    stopRuntime() {
      scheduler.stopScheduler();
      syncEngine.stopEngine();
    },
  };
}

/**
 * Returns a function that starts everything but the user interface on its first
 * call. The app and the notification handlers share the result. If storage
 * cannot be opened, the call throws and can be repeated.
 *
 * @param {import('./services/interfaces').Services} services
 */
export function createRuntimeLoader(services) {
  let runtime = null;
  return function loadRuntime() {
    runtime ??= startRuntime(services);
    return runtime;
  };
}
