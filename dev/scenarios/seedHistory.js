import { addDays, convertMinutesToTime } from '../../src/domain/dates';
import { createDrinkEntry, getNewTakenAt } from '../../src/domain/drinks';

const FIRST_DRINK_MINUTES = 8 * 60 + 10;
const DRINKING_MINUTES = 12 * 60;

/**
 * Stores past drinks without the side effects of logging them.
 *
 * @param {number[][]} amountsByDay Each day's amounts in millilitres, oldest
 *   day first; the last day is yesterday.
 */
export function seedHistory({ services, store, database }, amountsByDay) {
  const { todayKey, timeZone, reloadFromDatabase } = store.getState();
  const entries = amountsByDay.flatMap((amounts, dayIndex) => {
    const dayKey = addDays(todayKey, dayIndex - amountsByDay.length);
    return amounts.map((amountMl, index) => {
      const minutes =
        FIRST_DRINK_MINUTES +
        Math.floor((index * DRINKING_MINUTES) / amounts.length) +
        ((dayIndex * 7) % 25);
      const time = convertMinutesToTime(minutes);
      const takenAt = getNewTakenAt({ dayKey, time }, timeZone);
      return createDrinkEntry(
        { id: services.createId(), takenAt, amountMl, source: 'button' },
        Date.parse(takenAt),
      );
    });
  });
  database.saveRows(entries.map(row => ({ table: 'drinkEntries', row })));
  reloadFromDatabase();
}

/**
 * Returns days with 30,000 drinks in ten years: most meet the goal, and the
 * missed ones follow no short cycle.
 */
export function createTypicalDays(dayCount) {
  return Array.from({ length: dayCount }, (_, index) => {
    const daysAgo = dayCount - index;
    if (daysAgo % 11 === 0 || daysAgo % 17 === 0) {
      return [250, 330, 250, 250, 150, 250];
    }
    return daysAgo % 5 < 3
      ? [250, 250, 150, 250, 330, 250, 150, 250, 250]
      : Array(8).fill(250);
  });
}
