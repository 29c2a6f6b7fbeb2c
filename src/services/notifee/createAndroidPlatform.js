import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { palettes } from '../../constants/palette';
import { resolveLocalTime } from '../../domain/timestamps';
import { i18n } from '../../localization/i18n';
import { createDeliveryLog } from './createDeliveryLog';
import { planAndroidTriggers } from './planAndroidTriggers';
import { DRINK_ACTION_ID } from './triggers';

const CHANNEL_ID = 'reminders';
const SMALL_ICON_NAME = 'ic_stat_litremark';
const PERMISSION_REQUESTED_KEY = 'reminderPermissionRequested';
const MAX_POLL_COUNT = 1000;

function createAndroidOptions(body) {
  return {
    channelId: CHANNEL_ID,
    smallIcon: SMALL_ICON_NAME,
    color: palettes.light.accent,
    category: AndroidCategory.REMINDER,
    // Android 7 has no channels and reads these two from the notification.
    importance: AndroidImportance.HIGH,
    sound: 'default',
    showTimestamp: true,
    // Without this action, pressing the body does not open the app.
    pressAction: { id: 'default' },
    style: { type: AndroidStyle.BIGTEXT, text: body },
  };
}

/**
 * A cancellation resolves before its rows are deleted, and that delete would
 * erase a trigger created in the meantime. Each poll is a native round trip;
 * there is no delay, because Android suspends timers in the background.
 */
async function waitUntilDeleted(isCancelledId) {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    const ids = await notifee.getTriggerNotificationIds();
    if (!ids.some(isCancelledId)) {
      return;
    }
  }
  throw new Error(
    `Cancelled triggers are still listed after ${MAX_POLL_COUNT} polls`,
  );
}

/** @returns {import('./triggers').NotificationPlatform} */
export function createAndroidPlatform({ clock, keyValueStore }) {
  const deliveryLog = createDeliveryLog({ clock, keyValueStore });
  let isChannelCreated = false;

  async function ensureChannel() {
    if (!isChannelCreated) {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: i18n.t('reminders.channelName'),
        description: i18n.t('reminders.channelDescription'),
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      isChannelCreated = true;
    }
  }

  async function getNotificationStatus(authorizationStatus) {
    if (authorizationStatus === AuthorizationStatus.AUTHORIZED) {
      return (await notifee.isChannelBlocked(CHANNEL_ID))
        ? 'denied'
        : 'granted';
    }
    // Android reports DENIED before the first request too.
    return keyValueStore.getString(PERMISSION_REQUESTED_KEY)
      ? 'denied'
      : 'undetermined';
  }

  return {
    planTriggers(plan, { pending, displayed }) {
      const deliveries = deliveryLog.readDeliveries();
      // The tray also shows a delivery whose event was lost or is still queued.
      const getDeliveredAt = triggerId =>
        Math.max(
          deliveries[triggerId] ?? 0,
          Number(displayed.find(({ id }) => id === triggerId)?.date ?? 0),
        );
      return planAndroidTriggers(plan, pending, getDeliveredAt);
    },

    async createTrigger(trigger, options) {
      const { id, title, body, dayKey, time, repeatFrequency } = trigger;
      const { canScheduleExactly, drinkAction, timeZone } = options;
      await ensureChannel();
      await notifee.createTriggerNotification(
        {
          id,
          title,
          body,
          data: { dayKey, amountMl: drinkAction.amountMl },
          android: {
            ...createAndroidOptions(body),
            actions: [
              {
                title: drinkAction.title,
                pressAction: { id: DRINK_ACTION_ID },
              },
            ],
          },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: resolveLocalTime(dayKey, time, timeZone),
          repeatFrequency,
          // An exact alarm without the permission is dropped without an error.
          alarmManager: {
            type: canScheduleExactly
              ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
              : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
          },
        },
      );
    },

    async cancelTriggers(ids) {
      await notifee.cancelTriggerNotifications(ids);
      await waitUntilDeleted(id => ids.includes(id));
    },

    async cancelAll() {
      await notifee.cancelAllNotifications();
      await waitUntilDeleted(() => true);
      deliveryLog.clearDeliveries();
    },

    recordDelivery: deliveryLog.recordDelivery,

    async displayNotification(notification) {
      await ensureChannel();
      await notifee.displayNotification({
        ...notification,
        android: createAndroidOptions(notification.body),
      });
    },

    async getPermissionStatus() {
      const { authorizationStatus, android } =
        await notifee.getNotificationSettings();
      return {
        status: await getNotificationStatus(authorizationStatus),
        canScheduleExactly:
          android.alarm !== AndroidNotificationSetting.DISABLED,
      };
    },

    async requestPermission() {
      await notifee.requestPermission();
      keyValueStore.set(PERMISSION_REQUESTED_KEY, 'true');
    },

    async openNotificationSettings() {
      const isBlocked = await notifee.isChannelBlocked(CHANNEL_ID);
      await notifee.openNotificationSettings(
        isBlocked ? CHANNEL_ID : undefined,
      );
    },
  };
}
