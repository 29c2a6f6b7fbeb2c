import {
  AUTHORIZATION,
  EVENT_TYPE,
  REPEAT,
  createMockSystem,
} from './createMockSystem';
import { readWallClock } from './wallClock';

const MAX_PENDING_COUNT = 64;

// The parts of its timestamp that a trigger keeps. It keeps no time zone.
const MATCHED_PARTS_BY_REPEAT = {
  [REPEAT.none]: ['dayKey', 'time'],
  [REPEAT.daily]: ['time'],
  [REPEAT.weekly]: ['weekday', 'time'],
};

/** Models notifee's iOS module and the notification centre behind it. */
export function createIosMock(clock) {
  const system = createMockSystem(clock);
  const wallClockById = new Map();
  const isAuthorized = () =>
    system.authorizationStatus === AUTHORIZATION.authorized;
  const getSettings = async () => ({
    authorizationStatus: system.authorizationStatus,
    ios: {},
  });

  function createTriggerNotification(notification, trigger) {
    const { id } = notification;
    if (!isAuthorized()) {
      throw new Error('Notifications are not allowed for this application');
    }
    if (!system.pending.has(id) && system.pending.size >= MAX_PENDING_COUNT) {
      system.droppedIds.push(id);
      return;
    }
    system.pending.set(id, { notification, trigger });
    wallClockById.set(
      id,
      readWallClock(trigger.timestamp, clock.getTimeZone()),
    );
  }

  async function deliverTrigger({ notification, trigger }) {
    if (trigger.repeatFrequency === REPEAT.none) {
      system.pending.delete(notification.id);
    }
    if (isAuthorized()) {
      system.display(notification);
      if (system.isForeground) {
        await system.emitEvent(EVENT_TYPE.delivered, { notification });
      }
    }
  }

  return Object.assign(system, {
    /** The requests that exceeded the limit. */
    droppedIds: [],
    categories: [],

    nativeModule: {
      ...system.nativeReads,
      getNotificationSettings: getSettings,
      ...system.recordWrites({
        createTriggerNotification,
        displayNotification: system.display,
        cancelTriggerNotificationsWithIds: ids =>
          ids.forEach(id => system.pending.delete(id)),
        cancelDisplayedNotificationsWithIds: ids =>
          ids.forEach(id => system.displayed.delete(id)),
        cancelAllNotifications() {
          system.pending.clear();
          system.displayed.clear();
        },
        setNotificationCategories(categories) {
          system.categories = categories;
        },
        requestPermission() {
          if (system.authorizationStatus === AUTHORIZATION.notDetermined) {
            system.authorizationStatus = system.permissionAnswer;
          }
          return getSettings();
        },
      }),
    },

    resetPermission() {
      system.authorizationStatus = AUTHORIZATION.notDetermined;
    },

    listActions: ({ ios }) =>
      system.categories.find(({ id }) => id === ios.categoryId).actions,

    /** Call it once at the start of each minute. */
    async deliverDueTriggers() {
      const wallClock = readWallClock(clock.getNow(), clock.getTimeZone());
      const dueEntries = Array.from(system.pending.values()).filter(
        ({ notification, trigger }) =>
          MATCHED_PARTS_BY_REPEAT[trigger.repeatFrequency].every(
            part =>
              wallClockById.get(notification.id)[part] === wallClock[part],
          ),
      );
      for (const entry of dueEntries) {
        await deliverTrigger(entry);
      }
    },
  });
}
