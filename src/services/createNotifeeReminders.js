import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createAndroidPlatform } from './notifee/createAndroidPlatform';
import { createIosPlatform } from './notifee/createIosPlatform';
import {
  DRINK_ACTION_ID,
  getTriggerLabelId,
  isOnTrackTriggerId,
} from './notifee/triggers';

const NOTICE_ID = 'notice';

/** Returns the ReminderEvent for a notifee event, or null if it needs no work. */
function convertEvent({ type, detail: { notification, pressAction } }) {
  const notificationId = notification?.id;
  if (type === EventType.ACTION_PRESS && pressAction.id === DRINK_ACTION_ID) {
    const amountMl = notification.data?.amountMl;
    return { type: 'drinkPressed', notificationId, amountMl };
  }
  if (type === EventType.PRESS) {
    return { type: 'bodyPressed', notificationId };
  }
  if (type === EventType.DELIVERED && notificationId !== NOTICE_ID) {
    return { type: 'delivered', notificationId };
  }
  return null;
}

/** Yesterday's one-shot can still be in the tray, or fire after a reboot. */
async function dismissOutdatedOnTrack(displayed, todayKey) {
  const outdatedIds = displayed
    .filter(
      ({ id, notification }) =>
        isOnTrackTriggerId(id) && notification.data.dayKey !== todayKey,
    )
    .map(({ id }) => id);
  if (outdatedIds.length > 0) {
    await notifee.cancelDisplayedNotifications(outdatedIds);
  }
}

/** @returns {import('../reminders/interfaces').Reminders} */
export function createNotifeeReminders({ clock, keyValueStore }) {
  const platform =
    Platform.OS === 'android'
      ? createAndroidPlatform({ clock, keyValueStore })
      : createIosPlatform();

  // What this process has written. A new process writes every trigger again,
  // because Android still lists one whose alarm a force-stop has cleared.
  const signatureById = new Map();

  async function cancelTriggers(ids) {
    if (ids.length > 0) {
      ids.forEach(id => signatureById.delete(id));
      await platform.cancelTriggers(ids);
    }
  }

  async function schedule(plan, { canScheduleExactly }) {
    const [pending, displayed] = await Promise.all([
      notifee.getTriggerNotifications(),
      notifee.getDisplayedNotifications(),
    ]);
    const pendingIds = pending.map(({ notification }) => notification.id);
    const { triggers, retainedIds } = platform.planTriggers(plan, {
      pending,
      displayed,
    });

    // Obsolete ids go first, so that iOS's limit is never exceeded in between.
    const requiredIds = new Set([
      ...retainedIds,
      ...triggers.map(({ id }) => id),
    ]);
    await cancelTriggers(pendingIds.filter(id => !requiredIds.has(id)));

    const { drinkAction, timeZone } = plan;
    const options = { canScheduleExactly, drinkAction, timeZone };
    for (const trigger of triggers) {
      const { id } = trigger;
      const signature = JSON.stringify([trigger, options]);
      const isCurrent =
        signatureById.get(id) === signature && pendingIds.includes(id);
      if (!isCurrent && !retainedIds.includes(id)) {
        await platform.createTrigger(trigger, options);
        signatureById.set(id, signature);
      }
    }

    await dismissOutdatedOnTrack(displayed, plan.todayKey);
  }

  function setEventHandler(handleEvent) {
    async function handleNotifeeEvent(notifeeEvent) {
      const event = convertEvent(notifeeEvent);
      if (event?.type === 'delivered') {
        platform.recordDelivery?.(event.notificationId);
      }
      if (event) {
        await handleEvent(event);
      }
    }
    notifee.onBackgroundEvent(handleNotifeeEvent);
    notifee.onForegroundEvent(handleNotifeeEvent);
  }

  return {
    schedule,
    setEventHandler,

    async listScheduledLabelIds() {
      const ids = await notifee.getTriggerNotificationIds();
      return Array.from(new Set(ids.map(getTriggerLabelId)));
    },

    async cancel(labelId) {
      const ids = await notifee.getTriggerNotificationIds();
      await cancelTriggers(ids.filter(id => getTriggerLabelId(id) === labelId));
    },

    async cancelAll() {
      signatureById.clear();
      await platform.cancelAll();
    },

    showNotice: text =>
      platform.displayNotification({ id: NOTICE_ID, ...text }),
    getPermissionStatus: platform.getPermissionStatus,
    requestPermission: platform.requestPermission,
    openNotificationSettings: platform.openNotificationSettings,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  };
}
