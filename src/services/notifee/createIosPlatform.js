import notifee, {
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import { Linking } from 'react-native';
import { DAYS_PER_WEEK, addDays } from '../../domain/dates';
import {
  getLocalTimestamp,
  getTimeOfDay,
  resolveLocalTime,
} from '../../domain/timestamps';
import { planIosTriggers } from './planIosTriggers';
import { DRINK_ACTION_ID } from './triggers';

const CATEGORY_ID = 'reminder';

const STATUS_BY_AUTHORIZATION = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

/**
 * A repeat keeps only the weekday and the time of its timestamp. On a day when
 * daylight saving skips `time`, the same weekday of the next week supplies them.
 */
function getTriggerTimestamp({ dayKey, time, repeatFrequency }, timeZone) {
  const instant = resolveLocalTime(dayKey, time, timeZone);
  const isSkipped = getTimeOfDay(getLocalTimestamp(instant, timeZone)) !== time;
  return isSkipped && repeatFrequency !== RepeatFrequency.NONE
    ? resolveLocalTime(addDays(dayKey, DAYS_PER_WEEK), time, timeZone)
    : instant;
}

/** @returns {import('./triggers').NotificationPlatform} */
export function createIosPlatform() {
  let registeredActionTitle = null;

  // The action's title belongs to the category, not to a notification.
  async function registerCategory(actionTitle) {
    if (actionTitle !== registeredActionTitle) {
      const actions = [{ id: DRINK_ACTION_ID, title: actionTitle }];
      await notifee.setNotificationCategories([{ id: CATEGORY_ID, actions }]);
      registeredActionTitle = actionTitle;
    }
  }

  return {
    planTriggers: planIosTriggers,

    async createTrigger(trigger, { drinkAction, timeZone }) {
      const { id, title, body, dayKey, repeatFrequency } = trigger;
      await registerCategory(drinkAction.title);
      await notifee.createTriggerNotification(
        {
          id,
          title,
          body,
          data: { dayKey },
          ios: { categoryId: CATEGORY_ID, sound: 'default' },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: getTriggerTimestamp(trigger, timeZone),
          repeatFrequency,
        },
      );
    },

    cancelTriggers: ids => notifee.cancelTriggerNotifications(ids),
    cancelAll: () => notifee.cancelAllNotifications(),

    async displayNotification(notification) {
      await notifee.displayNotification(notification);
    },

    async getPermissionStatus() {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      return {
        status: STATUS_BY_AUTHORIZATION[authorizationStatus],
        canScheduleExactly: true,
      };
    },

    async requestPermission() {
      await notifee.requestPermission({ badge: false });
    },

    // notifee.openNotificationSettings does nothing on iOS.
    openNotificationSettings: () => Linking.openSettings(),
  };
}
