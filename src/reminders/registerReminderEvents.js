import { i18n } from '../localization/i18n';

// A double tap, or an event that reaches both the foreground and the background
// listener, repeats a press within this interval.
const DUPLICATE_PRESS_WINDOW_MS = 60_000;

/**
 * Handles notification events. Call it once, at module scope of the entry point:
 * an event can start the process with no component tree.
 *
 * @param {import('../services/interfaces').Services} services
 * @param {() => object} loadRuntime
 */
export function registerReminderEvents(services, loadRuntime) {
  const { clock, crashReporter, reminders } = services;
  const loggedAtByNotificationId = new Map();

  function isDuplicatePress(notificationId) {
    const loggedAt = loggedAtByNotificationId.get(notificationId) ?? -Infinity;
    return Math.abs(clock.getNow() - loggedAt) < DUPLICATE_PRESS_WINDOW_MS;
  }

  async function logDrinkOnce({ notificationId, amountMl }) {
    if (isDuplicatePress(notificationId)) {
      return;
    }
    try {
      loadRuntime().store.getState().logDrink({ amountMl });
      loggedAtByNotificationId.set(notificationId, clock.getNow());
    } catch (error) {
      // The press has removed the notification, which looks like a success.
      crashReporter.reportError(error);
      await reminders.showNotice({
        title: i18n.t('reminders.saveFailedTitle'),
        body: i18n.t('reminders.saveFailedBody'),
      });
    }
  }

  const handlersByType = {
    drinkPressed: logDrinkOnce,
    bodyPressed: () => loadRuntime().store.getState().recordReminderPress(),
    delivered: event => loggedAtByNotificationId.delete(event.notificationId),
  };

  reminders.setEventHandler(async event => {
    try {
      await handlersByType[event.type](event);
      const { scheduler } = loadRuntime();
      scheduler.requestReschedule();
      await scheduler.waitUntilIdle();
    } catch (error) {
      crashReporter.reportError(error);
    }
  });
}
