import { addDays } from '../src/domain/dates';

/** The plain, day-by-day definition that the cached progress must agree with. */
export function recomputeProgress(totalsByDayKey, todayKey) {
  const isMet = dayKey => totalsByDayKey[dayKey] >= 2000;
  function countStreak(lastDayKey) {
    let streak = 0;
    while (isMet(addDays(lastDayKey, -streak))) {
      streak += 1;
    }
    return streak;
  }
  const metDayKeys = Object.keys(totalsByDayKey).filter(isMet);
  const streakEnds = metDayKeys.filter(dayKey => !isMet(addDays(dayKey, 1)));
  return {
    habitDayCount: metDayKeys.length,
    currentStreak: countStreak(todayKey) || countStreak(addDays(todayKey, -1)),
    longestStreak: Math.max(0, ...streakEnds.map(countStreak)),
  };
}
