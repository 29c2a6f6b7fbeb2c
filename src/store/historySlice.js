import { HABIT_DAY_GOAL } from '../domain/habit';
import { createDaySummary } from '../domain/periods';

/** History can reach the later of today and the last drink, as after travel. */
export function selectLastDayKey({ dayRange, todayKey }) {
  return dayRange?.lastDayKey > todayKey ? dayRange.lastDayKey : todayKey;
}

export function selectIsCelebrationDue({ preferences, progress }) {
  return (
    preferences.celebrationStatus === 'due' &&
    progress.habitDayCount >= HABIT_DAY_GOAL
  );
}

/**
 * Queries of past drinks. Their results change with `drinkRevision`.
 *
 * @param {import('./createAppStore').SliceContext} context
 */
export function createHistorySlice({ database }) {
  return {
    /** Returns the day's drinks, oldest first. */
    readDayEntries: database.readDayEntries,

    readDaySummaries(dayKeys) {
      return dayKeys.map(dayKey =>
        createDaySummary(dayKey, database.getDayTotal(dayKey)),
      );
    },

    readLifetimeTotalMl() {
      return database
        .listDrinkDays()
        .reduce((sum, dayKey) => sum + database.getDayTotal(dayKey), 0);
    },
  };
}
