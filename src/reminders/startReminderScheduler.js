import { readClockState } from '../store/clockSlice';
import { createReminderPlan } from './createReminderPlan';

// A change to any of these keys of the store's state requests a reschedule.
const WATCHED_KEYS = [
  'todayTotalMl',
  'labels',
  'settings',
  'preferences',
  'reminderPermission',
  'isForeground',
  'timeZone',
  'todayKey',
  'timeOfDay',
];

/**
 * Keeps the platform's triggers equal to the reminder plan. Runs are serialized,
 * and all requests that arrive before a run starts share that run. It uses no
 * timer, because Android suspends timers in the background.
 */
export function startReminderScheduler({ services, store }) {
  const { clock, crashReporter, reminders } = services;
  const { getState } = store;
  let lastRun = null;
  let isRunQueued = false;
  let isStopped = false;

  function createCurrentPlan() {
    const now = clock.getNow();
    // Nothing else advances the store's date in a background process.
    const { todayKey, timeZone } = readClockState(clock);
    if (todayKey !== getState().todayKey || timeZone !== getState().timeZone) {
      getState().refreshClock();
    }
    return createReminderPlan(getState(), now);
  }

  async function applyPlan() {
    await getState().refreshReminderPermission();
    const scheduledLabelIds = await reminders.listScheduledLabelIds();
    if (isStopped) {
      return;
    }

    const plan = createCurrentPlan();
    const obsoleteLabelIds = scheduledLabelIds.filter(
      id => !plan.reminders.some(({ labelId }) => labelId === id),
    );
    for (const labelId of obsoleteLabelIds) {
      await reminders.cancel(labelId);
    }

    // iOS can refuse a write without the permission. Existing triggers stay, so
    // that they resume if the user grants it without opening the app.
    const { reminderPermission } = getState();
    if (reminderPermission.status === 'granted') {
      await reminders.schedule(plan, reminderPermission);
    }
  }

  async function runReschedule() {
    isRunQueued = false;
    try {
      await applyPlan();
      getState().setSchedulingFailed(false);
    } catch (error) {
      crashReporter.reportError(error);
      getState().setSchedulingFailed(true);
    }
  }

  function requestReschedule() {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = getState().runReminderTask(runReschedule);
    }
  }

  const unsubscribe = store.subscribe((state, previousState) => {
    if (WATCHED_KEYS.some(key => state[key] !== previousState[key])) {
      requestReschedule();
    }
  });
  requestReschedule();

  return {
    requestReschedule,

    /** Resolves when no run is active or queued. A failed run does not reject. */
    async waitUntilIdle() {
      let awaitedRun;
      while (awaitedRun !== lastRun) {
        awaitedRun = lastRun;
        await awaitedRun;
      }
    },

    stopScheduler() {
      isStopped = true;
      unsubscribe();
    },
  };
}
