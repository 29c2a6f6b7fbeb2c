import { addDays } from '../../src/domain/dates';
import { resolveLocalTime } from '../../src/domain/timestamps';
import { DUE_MARGIN_MS } from '../../src/reminders/createReminderPlan';

/**
 * @typedef {object} FakeNotification
 * @property {string} id The label's id, or "notice".
 * @property {string} title
 * @property {string} body
 * @property {string} [actionTitle] Absent from a notice.
 *
 * @typedef {FakeNotification & {time: string, dayKey: string, dueAt: number}} PendingReminder
 */

function createPendingReminder(reminder, { drinkAction, timeZone }) {
  const [next, following] = reminder.occurrences;
  return {
    id: reminder.labelId,
    title: reminder.title,
    body: reminder.onTrackBody ?? next.body,
    repeatBody: following.body,
    actionTitle: drinkAction.title,
    time: reminder.time,
    dayKey: next.dayKey,
    dueAt: resolveLocalTime(next.dayKey, reminder.time, timeZone),
  };
}

/**
 * Implements `Reminders` in memory, with one daily reminder per label. It has no
 * timer: the preview calls `fireDueReminders` as its clock advances.
 */
export function createFakeReminders({ clock }) {
  const calls = [];
  const pendingById = new Map();
  const displayedById = new Map();
  const changeListeners = new Set();
  let permission = { status: 'granted', canScheduleExactly: true };
  let permissionAnswer = 'granted';
  let handleEvent = async () => {};

  const notifyListeners = () => changeListeners.forEach(listener => listener());

  const listPending = () =>
    Array.from(pendingById.values()).sort((a, b) => a.dueAt - b.dueAt);

  /** Wraps a method of the interface: records the call and notifies listeners. */
  function createRecordedMethod(method, operation = () => {}) {
    return async (...parameters) => {
      calls.push({ method, parameters });
      operation(...parameters);
      notifyListeners();
    };
  }

  async function fireReminder(labelId) {
    if (permission.status !== 'granted') {
      return;
    }
    const { id, title, body, actionTitle } = pendingById.get(labelId);
    displayedById.delete(id);
    displayedById.set(id, { id, title, body, actionTitle });
    notifyListeners();
    await handleEvent({ type: 'delivered', notificationId: id });
  }

  function advancePastNow(reminder) {
    let { dayKey, dueAt } = reminder;
    while (dueAt <= clock.getNow()) {
      dayKey = addDays(dayKey, 1);
      dueAt = resolveLocalTime(dayKey, reminder.time, clock.getTimeZone());
    }
    return { ...reminder, dayKey, dueAt, body: reminder.repeatBody };
  }

  async function fireDueReminders() {
    const deliveries = listPending()
      .filter(reminder => reminder.dueAt <= clock.getNow())
      .map(reminder => {
        const delivery = fireReminder(reminder.id);
        pendingById.set(reminder.id, advancePastNow(reminder));
        notifyListeners();
        return delivery;
      });
    await Promise.all(deliveries);
  }

  function schedulePlan(plan) {
    // A phone would already have delivered these. Not awaited, because the event
    // handler waits for this reschedule.
    fireDueReminders();
    for (const reminder of plan.reminders) {
      const isAboutToFire =
        pendingById.get(reminder.labelId)?.dueAt <= plan.now + DUE_MARGIN_MS;
      if (!isAboutToFire) {
        pendingById.set(
          reminder.labelId,
          createPendingReminder(reminder, plan),
        );
      }
    }
  }

  function dismissNotification(id) {
    displayedById.delete(id);
    notifyListeners();
  }

  function pressNotification(type, notificationId) {
    dismissNotification(notificationId);
    return handleEvent({ type, notificationId });
  }

  return {
    schedule: createRecordedMethod('schedule', schedulePlan),
    listScheduledLabelIds: async () => Array.from(pendingById.keys()),
    cancel: createRecordedMethod('cancel', id => pendingById.delete(id)),
    cancelAll: createRecordedMethod('cancelAll', () => {
      pendingById.clear();
      displayedById.clear();
    }),
    showNotice: createRecordedMethod('showNotice', text =>
      displayedById.set('notice', { id: 'notice', ...text }),
    ),
    getPermissionStatus: async () => permission,
    requestPermission: createRecordedMethod('requestPermission', () => {
      if (permission.status === 'undetermined') {
        permission = { ...permission, status: permissionAnswer };
      }
    }),
    openNotificationSettings: createRecordedMethod('openNotificationSettings'),
    openExactAlarmSettings: createRecordedMethod('openExactAlarmSettings'),
    setEventHandler(handler) {
      handleEvent = handler;
    },

    // The controls for tests and the preview.

    /** @type {{method: string, parameters: unknown[]}[]} Reads are omitted. */
    calls,
    /** @type {() => PendingReminder[]} Soonest first. */
    listPending,
    /** @type {() => FakeNotification[]} Oldest first. */
    listDisplayed: () => Array.from(displayedById.values()),
    getPermission: () => permission,
    /** Merges `patch`. The app reads it at its next reschedule, as on foreground. */
    setPermission(patch) {
      permission = { ...permission, ...patch };
      notifyListeners();
    },
    /** @param {'granted' | 'denied'} status The answer to a first request. */
    setPermissionAnswer(status) {
      permissionAnswer = status;
    },
    /** Displays a pending reminder now and leaves it pending. */
    fireReminder,
    fireDueReminders,
    pressBody: id => pressNotification('bodyPressed', id),
    pressDrinkAction: id => pressNotification('drinkPressed', id),
    dismissNotification,
    /** Calls `listener` after each change. Returns the function that unsubscribes. */
    subscribe(listener) {
      changeListeners.add(listener);
      return () => changeListeners.delete(listener);
    },
  };
}
