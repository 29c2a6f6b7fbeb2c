import { RepeatFrequency } from '@notifee/react-native';
import { getWeekday } from '../../domain/dates';

/**
 * A trigger without its platform's options.
 *
 * @typedef {object} Trigger
 * @property {string} id "<labelId>:daily", ":today" or ":weekday-N". Creating a
 *   trigger with an existing id replaces it.
 * @property {string} title
 * @property {string} body
 * @property {string} dayKey The date of the first occurrence.
 * @property {string} time "HH:mm"
 * @property {RepeatFrequency} repeatFrequency
 */

/**
 * What differs between Android and iOS.
 *
 * @typedef {object} NotificationPlatform
 * @property {(plan: object, native: {pending: object[], displayed: object[]}) => {triggers: Trigger[], retainedIds: string[]}} planTriggers
 *   Returns the triggers that should exist, and the ids of the pending ones
 *   that must be neither replaced nor cancelled now.
 * @property {(trigger: Trigger, options: TriggerOptions) => Promise<void>} createTrigger
 * @property {(ids: string[]) => Promise<void>} cancelTriggers
 * @property {() => Promise<void>} cancelAll
 * @property {(id: string) => void} [recordDelivery]
 * @property {(notification: object) => Promise<void>} displayNotification
 * @property {() => Promise<object>} getPermissionStatus
 * @property {() => Promise<void>} requestPermission
 * @property {() => Promise<void>} openNotificationSettings
 *
 * @typedef {object} TriggerOptions
 * @property {string} timeZone
 * @property {{title: string, amountMl: number}} drinkAction
 * @property {boolean} canScheduleExactly
 */

export const DRINK_ACTION_ID = 'drink';

const ON_TRACK_SUFFIX = ':today';

export function getTriggerLabelId(triggerId) {
  return triggerId.slice(0, triggerId.lastIndexOf(':'));
}

export function getDailyTriggerId(labelId) {
  return `${labelId}:daily`;
}

export function isOnTrackTriggerId(triggerId) {
  return triggerId.endsWith(ON_TRACK_SUFFIX);
}

/** @returns {Trigger} */
export function createDailyTrigger({ labelId, title, time }, occurrence) {
  return {
    id: getDailyTriggerId(labelId),
    title,
    time,
    ...occurrence,
    repeatFrequency: RepeatFrequency.DAILY,
  };
}

/** @returns {Trigger} */
export function createWeeklyTrigger({ labelId, title, time }, occurrence) {
  return {
    id: `${labelId}:weekday-${getWeekday(occurrence.dayKey)}`,
    title,
    time,
    ...occurrence,
    repeatFrequency: RepeatFrequency.WEEKLY,
  };
}

/** @returns {Trigger} */
export function createOnTrackTrigger(reminder) {
  return {
    id: `${reminder.labelId}${ON_TRACK_SUFFIX}`,
    title: reminder.title,
    time: reminder.time,
    dayKey: reminder.occurrences[0].dayKey,
    body: reminder.onTrackBody,
    repeatFrequency: RepeatFrequency.NONE,
  };
}
