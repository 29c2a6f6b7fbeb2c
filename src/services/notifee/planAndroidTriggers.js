import { AlarmType, RepeatFrequency } from '@notifee/react-native';
import { DAY_MS, MINUTE_MS, addDays } from '../../domain/dates';
import { resolveLocalTime } from '../../domain/timestamps';
import { DUE_MARGIN_MS } from '../../reminders/createReminderPlan';
import {
  createDailyTrigger,
  createOnTrackTrigger,
  getDailyTriggerId,
  getTriggerLabelId,
} from './triggers';

// How long after its time an alarm can still be waiting to fire.
const MAX_DELAY_MS_BY_ALARM_TYPE = {
  [AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE]: 15 * MINUTE_MS,
  [AlarmType.SET_AND_ALLOW_WHILE_IDLE]: 65 * MINUTE_MS,
};

// A repeat adds a fixed 24 hours, so daylight saving moves it by this much.
const MAX_DRIFT_MS = 60 * MINUTE_MS;

// notifee writes a repeat's row back after it posts DELIVERED, which would undo
// a write of ours within this interval.
const DELIVERY_WRITE_BACK_MS = 2000;

/** Returns the last instant up to `limit` at which the alarm is due, or null. */
function findLastAlarmTime({ timestamp, repeatFrequency }, limit) {
  if (timestamp > limit) {
    return null;
  }
  // notifee never advances the stored timestamp of a repeat.
  return repeatFrequency === RepeatFrequency.DAILY
    ? limit - ((limit - timestamp) % DAY_MS)
    : timestamp;
}

/**
 * Returns the instant up to which an alarm delivers an occurrence that the plan
 * no longer lists. After the label's time, that includes one that drifted late.
 */
function getDueLimit(reminder, { now, todayKey, timeZone }) {
  const marginEnd = now + DUE_MARGIN_MS;
  if (reminder.occurrences[0].dayKey === todayKey) {
    return marginEnd;
  }
  const todayEnd =
    resolveLocalTime(addDays(todayKey, 1), '00:00', timeZone) - 1;
  return Math.max(marginEnd, Math.min(now + MAX_DRIFT_MS, todayEnd));
}

function shouldRetain({ notification, trigger }, plan, getDeliveredAt) {
  const labelId = getTriggerLabelId(notification.id);
  const reminder = plan.reminders.find(planned => planned.labelId === labelId);
  if (!reminder) {
    return false;
  }
  const deliveredAt = getDeliveredAt(notification.id);
  if (Math.abs(plan.now - deliveredAt) < DELIVERY_WRITE_BACK_MS) {
    return true;
  }
  const alarmTime = findLastAlarmTime(trigger, getDueLimit(reminder, plan));
  const maxDelayMs = MAX_DELAY_MS_BY_ALARM_TYPE[trigger.alarmManager.type];
  return (
    alarmTime !== null &&
    alarmTime > plan.now - maxDelayMs &&
    alarmTime > deliveredAt
  );
}

/** True when a repeat that drifted early has delivered the next occurrence. */
function isDeliveredEarly(reminder, { timeZone, now }, getDeliveredAt) {
  const deliveredAt = getDeliveredAt(getDailyTriggerId(reminder.labelId));
  if (Math.abs(now - deliveredAt) > MAX_DRIFT_MS) {
    return false;
  }
  const { dayKey } = reminder.occurrences[0];
  const instant = resolveLocalTime(dayKey, reminder.time, timeZone);
  return instant - deliveredAt <= MAX_DRIFT_MS;
}

function createReminderTriggers(reminder, plan, getDeliveredAt) {
  const [nextOccurrence, followingOccurrence] = reminder.occurrences;
  if (isDeliveredEarly(reminder, plan, getDeliveredAt)) {
    return [createDailyTrigger(reminder, followingOccurrence)];
  }
  if (reminder.onTrackBody) {
    return [
      createOnTrackTrigger(reminder),
      createDailyTrigger(reminder, followingOccurrence),
    ];
  }
  return [createDailyTrigger(reminder, nextOccurrence)];
}

/**
 * An Android repeat honours its start date, so a label that is on track has a
 * one-shot for today and a daily trigger from tomorrow.
 *
 * @param {(id: string) => number} getDeliveredAt Returns the instant of the
 *   trigger's last delivery, or 0.
 */
export function planAndroidTriggers(plan, pending, getDeliveredAt) {
  return {
    triggers: plan.reminders.flatMap(reminder =>
      createReminderTriggers(reminder, plan, getDeliveredAt),
    ),
    retainedIds: pending
      .filter(entry => shouldRetain(entry, plan, getDeliveredAt))
      .map(({ notification }) => notification.id),
  };
}
