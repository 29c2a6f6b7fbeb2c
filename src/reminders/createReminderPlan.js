import { DAYS_PER_WEEK, addDays } from '../domain/dates';
import { getActiveLabels, isOnTrack } from '../domain/labels';
import { resolveLocalTime } from '../domain/timestamps';
import { i18n } from '../localization/i18n';
import {
  formatDrinkActionTitle,
  formatQuoteBody,
  formatReminderTitle,
} from './reminderText';

/**
 * An occurrence this close to the present is due: a write could reach the
 * platform after its time, or replace a trigger that is about to fire.
 */
export const DUE_MARGIN_MS = 5000;

function findNextOccurrence(time, { todayKey, timeZone }, now) {
  let dayKey = todayKey;
  let instant = resolveLocalTime(dayKey, time, timeZone);
  let isDue = false;
  while (instant <= now + DUE_MARGIN_MS) {
    isDue = instant >= now - DUE_MARGIN_MS;
    dayKey = addDays(dayKey, 1);
    instant = resolveLocalTime(dayKey, time, timeZone);
  }
  return { dayKey, isDue };
}

function planReminder(label, labelIndex, state, now) {
  const { settings, preferences, todayKey, todayTotalMl } = state;
  const next = findNextOccurrence(label.time, state, now);
  const isOnTrackToday =
    next.dayKey === todayKey && isOnTrack(label, todayTotalMl);
  const dayKeys = Array.from(
    { length: isOnTrackToday ? DAYS_PER_WEEK : 2 },
    (_, dayIndex) => addDays(next.dayKey, dayIndex),
  );

  return {
    labelId: label.id,
    time: label.time,
    title: formatReminderTitle(label.time, preferences.clockFormat),
    occurrences: dayKeys.map(dayKey => ({
      dayKey,
      body: formatQuoteBody({ label, labelIndex, dayKey, unit: settings.unit }),
    })),
    onTrackBody: isOnTrackToday ? i18n.t('reminders.onTrackBody') : null,
    isDue: next.isDue,
  };
}

/**
 * Returns what should be scheduled, on any platform. Pure.
 *
 * @param {object} state The store's `labels`, `settings`, `preferences`,
 *   `timeZone`, `todayKey` and `todayTotalMl`, current at `now`.
 * @returns {import('./interfaces').ReminderPlan}
 */
export function createReminderPlan(state, now) {
  const { labels, settings, timeZone, todayKey } = state;
  const activeLabels = settings.remindersOn ? getActiveLabels(labels) : [];
  return {
    now,
    timeZone,
    todayKey,
    drinkAction: {
      title: formatDrinkActionTitle(settings),
      amountMl: settings.servingMl,
    },
    // A disabled label keeps its index, so that a toggle changes no other quote.
    reminders: activeLabels.flatMap((label, labelIndex) =>
      label.reminderOn ? [planReminder(label, labelIndex, state, now)] : [],
    ),
  };
}
