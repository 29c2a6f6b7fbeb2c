import { getDayNumber } from './dates';
import { isGoalMet } from './volumes';

export const HABIT_DAY_GOAL = 66;

/**
 * One month reduced to what streaks need, so that progress costs one step per
 * month instead of one per day.
 *
 * @typedef {object} MonthSummary
 * @property {number} firstDayNumber
 * @property {number[]} totals Millilitres for each day of the month.
 * @property {number} metDayCount
 * @property {number} leadingStreak Met days from the first day onwards.
 * @property {number} trailingStreak Met days up to the last day.
 * @property {number} longestStreak
 *
 * @typedef {object} HabitProgress
 * @property {number} habitDayCount
 * @property {number} currentStreak
 * @property {number} longestStreak
 */

/** @returns {MonthSummary} */
export function summarizeMonth(monthKey, totals) {
  let metDayCount = 0;
  let leadingStreak = 0;
  let streak = 0;
  let longestStreak = 0;
  for (let index = 0; index < totals.length; index += 1) {
    if (isGoalMet(totals[index])) {
      metDayCount += 1;
      streak += 1;
      leadingStreak = streak === index + 1 ? streak : leadingStreak;
      longestStreak = Math.max(longestStreak, streak);
    } else {
      streak = 0;
    }
  }
  return {
    firstDayNumber: getDayNumber(`${monthKey}-01`),
    totals,
    metDayCount,
    leadingStreak,
    trailingStreak: streak,
    longestStreak,
  };
}

/** Counts the consecutive met days that end on `dayNumber`. */
function countStreakEndingOn(dayNumber, months) {
  let streak = 0;
  for (let index = months.length - 1; index >= 0; index -= 1) {
    const { firstDayNumber, totals, leadingStreak } = months[index];
    let dayIndex = dayNumber - streak - firstDayNumber;
    if (dayIndex >= leadingStreak) {
      while (isGoalMet(totals[dayIndex] ?? 0)) {
        streak += 1;
        dayIndex -= 1;
      }
      return streak;
    }
    // The streak covers the start of this month, or the month is in the future.
    streak += Math.max(dayIndex + 1, 0);
  }
  return streak;
}

const EMPTY_TALLY = {
  habitDayCount: 0,
  longestStreak: 0,
  openStreak: 0,
  nextDayNumber: null,
};

/** Adds `months` to the running counts of the months before them. */
export function tallyMonths(months, earlierTally = EMPTY_TALLY) {
  let { habitDayCount, longestStreak, openStreak, nextDayNumber } =
    earlierTally;
  // No iterator and no function call: without a JIT they dominate this loop.
  for (let index = 0; index < months.length; index += 1) {
    const month = months[index];
    const joinedStreak =
      month.firstDayNumber === nextDayNumber
        ? openStreak + month.leadingStreak
        : month.leadingStreak;
    if (joinedStreak > longestStreak) {
      longestStreak = joinedStreak;
    }
    if (month.longestStreak > longestStreak) {
      longestStreak = month.longestStreak;
    }
    const dayCount = month.totals.length;
    habitDayCount += month.metDayCount;
    openStreak =
      month.metDayCount === dayCount ? joinedStreak : month.trailingStreak;
    nextDayNumber = month.firstDayNumber + dayCount;
  }
  return { habitDayCount, longestStreak, openStreak, nextDayNumber };
}

/**
 * @param {MonthSummary[]} months Oldest first; months without drinks are absent.
 * @param {object} earlierTally `tallyMonths` of all but the last month.
 * @returns {HabitProgress}
 */
export function calculateHabitProgress(months, todayKey, earlierTally) {
  const { habitDayCount, longestStreak } = tallyMonths(
    months.slice(-1),
    earlierTally,
  );
  const todayNumber = getDayNumber(todayKey);
  const currentStreak =
    countStreakEndingOn(todayNumber, months) ||
    countStreakEndingOn(todayNumber - 1, months);
  return { habitDayCount, currentStreak, longestStreak };
}

/** Returns the `celebrationStatus` after the user has changed a drink. */
export function getCelebrationStatus(status, previousCount, habitDayCount) {
  if (status === 'shown') {
    return status;
  }
  if (habitDayCount < HABIT_DAY_GOAL) {
    return 'unearned';
  }
  return previousCount < HABIT_DAY_GOAL ? 'due' : status;
}
