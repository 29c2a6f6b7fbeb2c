import { readWallClock } from './wallClock';

// The values that notifee's native modules exchange with its JavaScript.
export const AUTHORIZATION = { notDetermined: -1, denied: 0, authorized: 1 };
export const EVENT_TYPE = {
  dismissed: 0,
  press: 1,
  actionPress: 2,
  delivered: 3,
};
export const REPEAT = { none: -1, daily: 1, weekly: 2 };

/** The state and native methods that the Android and iOS mocks share. */
export function createMockSystem(clock) {
  const system = {
    authorizationStatus: AUTHORIZATION.authorized,
    /** The user's answer to the permission dialog. */
    permissionAnswer: AUTHORIZATION.authorized,
    /** `{notification, trigger}` by id. */
    pending: new Map(),
    /** `{id, date, notification}` by id. */
    displayed: new Map(),
    /** Everything that the user has been shown, oldest first. */
    deliveries: [],
    /** Each native call that changes something. */
    writes: [],
    /** Receives each event for JavaScript. */
    emitEvent: async () => {},

    display(notification) {
      const { id, title, body } = notification;
      const now = clock.getNow();
      const { dayKey, time } = readWallClock(now, clock.getTimeZone());
      system.displayed.set(id, { id, date: String(now), notification });
      system.deliveries.push({ id, title, body, dayKey, time, instant: now });
    },

    /** Returns `methods` as native methods that are listed in `writes`. */
    recordWrites(methods) {
      return Object.fromEntries(
        Object.entries(methods).map(([method, operation]) => [
          method,
          async (...parameters) => {
            system.writes.push({ method, parameters });
            return operation(...parameters);
          },
        ]),
      );
    },

    nativeReads: {
      getTriggerNotificationIds: async () => Array.from(system.pending.keys()),
      getTriggerNotifications: async () => Array.from(system.pending.values()),
      getDisplayedNotifications: async () =>
        Array.from(system.displayed.values()),
    },
  };
  return system;
}
