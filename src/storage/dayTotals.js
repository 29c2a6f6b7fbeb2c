import {
  createDayKey,
  getDayOfMonth,
  getMonthKey,
  getMonthLength,
} from '../domain/dates';
import {
  calculateHabitProgress,
  summarizeMonth,
  tallyMonths,
} from '../domain/habit';
import { isGoalMet } from '../domain/volumes';
import { UnreadableValueError } from './journaledStore';

const MONTH_KEYS_KEY = 'index:months';
const NO_MONTHS = { keys: [], summaries: [], indexByKey: new Map() };
const getTotalsKey = monthKey => `index:month:${monthKey}`;

/**
 * Stores the daily totals, one key per month, and keeps their summaries in
 * memory. A write only marks what is stale; the next read outside the
 * transaction reloads it, so a failed commit leaves nothing wrong in memory.
 */
export function createDayTotals(store) {
  let loadedMonths = NO_MONTHS;
  let isMonthListStale = true;
  let cachedProgress = null;
  // Of all but the last month, which a tap on Drink leaves as they are.
  let earlierTally = null;
  const staleMonthKeys = new Set();

  const readMonthKeys = () =>
    store.readValue(MONTH_KEYS_KEY, Array.isArray) ?? [];
  const readTotals = monthKey =>
    store.readValue(getTotalsKey(monthKey), Array.isArray);

  function readSummary(monthKey) {
    const totals = readTotals(monthKey);
    if (!totals) {
      throw new UnreadableValueError(getTotalsKey(monthKey));
    }
    return summarizeMonth(monthKey, totals);
  }

  /** Reuses the loaded summaries, so that a long download stays linear. */
  function loadMonthList() {
    const { summaries, indexByKey } = loadedMonths;
    const keys = readMonthKeys();
    loadedMonths = {
      keys,
      summaries: keys.map(
        key => summaries[indexByKey.get(key)] ?? readSummary(key),
      ),
      indexByKey: new Map(keys.map((key, index) => [key, index])),
    };
    isMonthListStale = false;
    earlierTally = null;
  }

  function loadMonths() {
    if (isMonthListStale) {
      loadMonthList();
    }
    const { summaries, indexByKey } = loadedMonths;
    staleMonthKeys.forEach(monthKey => {
      if (indexByKey.has(monthKey)) {
        summaries[indexByKey.get(monthKey)] = readSummary(monthKey);
      }
    });
    staleMonthKeys.clear();
    return loadedMonths;
  }

  function clearMemory() {
    loadedMonths = NO_MONTHS;
    isMonthListStale = true;
    cachedProgress = null;
  }

  function writeMonthPresence(monthKey, isPresent) {
    const otherKeys = readMonthKeys().filter(key => key !== monthKey);
    store.writeValue(
      MONTH_KEYS_KEY,
      isPresent ? [...otherKeys, monthKey].sort() : otherKeys,
    );
    isMonthListStale = true;
  }

  function listMonthDrinkDays(monthIndex) {
    const { keys, summaries } = loadMonths();
    return summaries[monthIndex].totals.flatMap((totalMl, dayIndex) =>
      totalMl > 0 ? [createDayKey(keys[monthIndex], dayIndex + 1)] : [],
    );
  }

  return {
    clearMemory,

    writeTotal(dayKey, totalMl) {
      const monthKey = getMonthKey(dayKey);
      const dayIndex = getDayOfMonth(dayKey) - 1;
      const storedTotals = readTotals(monthKey);
      const previousMl = storedTotals?.[dayIndex] ?? 0;
      if (totalMl === previousMl) {
        return;
      }

      const totals = storedTotals ?? Array(getMonthLength(monthKey)).fill(0);
      totals[dayIndex] = totalMl;
      const hasDrinks = totals.some(Boolean);
      store.writeValue(getTotalsKey(monthKey), hasDrinks ? totals : undefined);
      if (!storedTotals || !hasDrinks) {
        writeMonthPresence(monthKey, hasDrinks);
      }

      if (loadedMonths.indexByKey.has(monthKey)) {
        staleMonthKeys.add(monthKey);
      }
      if (isGoalMet(totalMl) !== isGoalMet(previousMl)) {
        cachedProgress = null;
        if (monthKey !== loadedMonths.keys.at(-1)) {
          earlierTally = null;
        }
      }
    },

    getTotal(dayKey) {
      const { summaries, indexByKey } = loadMonths();
      const summary = summaries[indexByKey.get(getMonthKey(dayKey))];
      return summary?.totals[getDayOfMonth(dayKey) - 1] ?? 0;
    },

    /** Returns the same object until a day's `goalMet` or `todayKey` changes. */
    getHabitProgress(todayKey) {
      if (cachedProgress?.todayKey !== todayKey) {
        const { summaries } = loadMonths();
        earlierTally ??= tallyMonths(summaries.slice(0, -1));
        const progress = calculateHabitProgress(
          summaries,
          todayKey,
          earlierTally,
        );
        cachedProgress = { todayKey, progress };
      }
      return cachedProgress.progress;
    },

    /** Returns the first and last day with a drink, or null without drinks. */
    getDayRange() {
      const { keys, summaries } = loadMonths();
      if (keys.length === 0) {
        return null;
      }
      const firstIndex = summaries[0].totals.findIndex(Boolean);
      const lastIndex = summaries.at(-1).totals.findLastIndex(Boolean);
      return {
        firstDayKey: createDayKey(keys[0], firstIndex + 1),
        lastDayKey: createDayKey(keys.at(-1), lastIndex + 1),
      };
    },

    /** Returns every day with a drink, oldest first. */
    listDrinkDays() {
      return loadMonths().keys.flatMap((_, index) => listMonthDrinkDays(index));
    },
  };
}
