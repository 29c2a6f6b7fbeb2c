import {
  DAYS_PER_WEEK,
  addDays,
  addMonths,
  getMonthKey,
  listMonthDays,
  listWeekDays,
} from './dates';
import { isGoalMet } from './volumes';

/**
 * @typedef {'day' | 'week' | 'month'} PeriodKind
 * @typedef {{dayKey: string, totalMl: number, goalMet: boolean}} DaySummary
 */

/** Returns the day keys of the period that contains `dayKey`. */
export function listPeriodDays(kind, dayKey, firstWeekday) {
  if (kind === 'week') {
    return listWeekDays(dayKey, firstWeekday);
  }
  return kind === 'month' ? listMonthDays(getMonthKey(dayKey)) : [dayKey];
}

/** Returns a day of the adjacent period, no later than `lastDayKey`. */
export function shiftPeriod(kind, dayKey, direction, lastDayKey) {
  const shiftedKey =
    kind === 'month'
      ? addMonths(dayKey, direction)
      : addDays(dayKey, direction * (kind === 'week' ? DAYS_PER_WEEK : 1));
  return shiftedKey > lastDayKey ? lastDayKey : shiftedKey;
}

/** @returns {DaySummary} */
export function createDaySummary(dayKey, totalMl) {
  return { dayKey, totalMl, goalMet: isGoalMet(totalMl) };
}

/**
 * Days before the first drink and days in the future do not count, so they do
 * not lower the average.
 *
 * @param {DaySummary[]} days
 */
export function summarizePeriod(days, { firstDayKey, lastDayKey }) {
  const countedDays = days.filter(
    ({ dayKey }) => dayKey >= firstDayKey && dayKey <= lastDayKey,
  );
  const totalMl = countedDays.reduce((sum, day) => sum + day.totalMl, 0);
  return {
    totalMl,
    averageMl: Math.round(totalMl / Math.max(countedDays.length, 1)),
    dayCount: countedDays.length,
    metDayCount: countedDays.filter(day => day.goalMet).length,
  };
}
