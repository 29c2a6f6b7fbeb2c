import {
  AUTHORIZATION,
  EVENT_TYPE,
  REPEAT,
  createMockSystem,
} from './createMockSystem';

const DAY_MS = 86_400_000;
const ALARM_TYPE = { inexactWhileIdle: 1, exactWhileIdle: 3 };
const CANCEL_SCOPE = { displayed: 1, trigger: 2 };

// A cancellation deletes its rows after this many further native calls.
const DELETE_DELAY_CALL_COUNT = 8;

/** Models notifee's Android module, its trigger database and AlarmManager. */
export function createAndroidMock(clock) {
  const system = createMockSystem(clock);
  const alarmTimeById = new Map();
  let delayedDeletes = [];

  const getSettings = async () => ({
    authorizationStatus: system.authorizationStatus,
    android: { alarm: system.canScheduleExactly ? 1 : 0 },
  });

  function setAlarm({ notification, trigger }, earliestInstant) {
    const { type } = trigger.alarmManager;
    if (!Object.values(ALARM_TYPE).includes(type)) {
      throw new Error(`Doze defers an alarm of type ${type}`);
    }
    const isExact = type === ALARM_TYPE.exactWhileIdle;
    if (isExact && !system.canScheduleExactly) {
      return;
    }
    let instant = trigger.timestamp;
    while (
      trigger.repeatFrequency === REPEAT.daily &&
      instant < earliestInstant
    ) {
      instant += DAY_MS;
    }
    const delayMs = isExact ? 0 : system.getInexactDelayMs();
    alarmTimeById.set(notification.id, instant + delayMs);
  }

  function cancelAlarms(ids) {
    ids.forEach(id => alarmTimeById.delete(id));
    delayedDeletes.push({ ids, callCount: 0 });
  }

  function runDelayedDeletes(elapsedCallCount) {
    for (const entry of delayedDeletes) {
      entry.callCount += elapsedCallCount;
      if (entry.callCount > DELETE_DELAY_CALL_COUNT) {
        entry.ids.forEach(id => system.pending.delete(id));
      }
    }
    delayedDeletes = delayedDeletes.filter(
      ({ callCount }) => callCount <= DELETE_DELAY_CALL_COUNT,
    );
  }

  async function displayNotification(notification) {
    if (
      system.authorizationStatus === AUTHORIZATION.authorized &&
      system.channels.has(notification.android.channelId) &&
      !system.isChannelBlocked
    ) {
      system.display(notification);
    }
  }

  async function deliverTrigger(entry) {
    const { notification, trigger } = entry;
    await displayNotification(notification);
    // The worst order: JavaScript finishes before the row is written back.
    await system.emitEvent(EVENT_TYPE.delivered, { notification });
    if (trigger.repeatFrequency === REPEAT.none) {
      system.pending.delete(notification.id);
    } else if (system.pending.has(notification.id)) {
      system.pending.set(notification.id, entry);
      setAlarm(entry, clock.getNow() + 1);
    }
  }

  const nativeMethods = {
    ...system.nativeReads,
    getNotificationSettings: getSettings,
    isChannelBlocked: async () => system.isChannelBlocked,
    ...system.recordWrites({
      displayNotification,
      createChannel: channel => system.channels.set(channel.id, channel),
      createTriggerNotification(notification, trigger) {
        system.pending.set(notification.id, { notification, trigger });
        setAlarm({ notification, trigger }, clock.getNow());
      },
      cancelAllNotificationsWithIds(ids, scope) {
        if (scope !== CANCEL_SCOPE.trigger) {
          ids.forEach(id => system.displayed.delete(id));
        }
        if (scope !== CANCEL_SCOPE.displayed) {
          cancelAlarms(ids);
        }
      },
      cancelAllNotifications() {
        system.displayed.clear();
        cancelAlarms(Array.from(system.pending.keys()));
      },
      requestPermission() {
        system.authorizationStatus = system.permissionAnswer;
        return getSettings();
      },
      openNotificationSettings() {},
      openAlarmPermissionSettings() {},
    }),
  };

  return Object.assign(system, {
    canScheduleExactly: true,
    isChannelBlocked: false,
    channels: new Map(),
    getInexactDelayMs: () => 40 * 60_000,

    nativeModule: {
      ANDROID_API_LEVEL: 36,
      ...Object.fromEntries(
        Object.entries(nativeMethods).map(([name, method]) => [
          name,
          (...parameters) => {
            runDelayedDeletes(1);
            return method(...parameters);
          },
        ]),
      ),
    },

    // Android never reports NOT_DETERMINED.
    resetPermission() {
      system.authorizationStatus = AUTHORIZATION.denied;
    },

    listActions: ({ android }) =>
      android.actions.map(({ title, pressAction }) => ({
        title,
        ...pressAction,
      })),

    /** A force-stop or a shutdown. The rows remain. */
    clearAlarms: () => alarmTimeById.clear(),

    /** A boot. A missed repeat is skipped, and an overdue one-shot fires. */
    restoreAlarms: () =>
      system.pending.forEach(entry => setAlarm(entry, clock.getNow())),

    async deliverDueTriggers() {
      runDelayedDeletes(Infinity);
      // An event's reschedule can replace a later alarm, so the map is read live.
      for (const [id, alarmTime] of alarmTimeById) {
        if (alarmTime <= clock.getNow()) {
          alarmTimeById.delete(id);
          if (system.pending.has(id)) {
            await deliverTrigger(system.pending.get(id));
          }
        }
      }
    },
  });
}
