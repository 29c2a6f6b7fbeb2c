import fc from 'fast-check';
import { recomputeProgress } from '../../test/recomputeProgress';
import { addDays, getMonthKey, listMonthDays } from './dates';
import { calculateHabitProgress, summarizeMonth, tallyMonths } from './habit';

const FIRST_DAY_KEY = '2027-11-20';

const runArbitrary = fc.record({
  totalMl: fc.constantFrom(0, 1999, 2000, 2600),
  dayCount: fc.oneof(
    fc.integer({ min: 1, max: 3 }),
    fc.integer({ min: 25, max: 70 }),
  ),
});

function summarizeMonths(totalsByDayKey) {
  const dayKeys = Object.keys(totalsByDayKey).filter(
    dayKey => totalsByDayKey[dayKey] > 0,
  );
  return Array.from(new Set(dayKeys.map(getMonthKey)), monthKey =>
    summarizeMonth(
      monthKey,
      listMonthDays(monthKey).map(dayKey => totalsByDayKey[dayKey] ?? 0),
    ),
  );
}

test('progress from month summaries equals a day-by-day count', () => {
  fc.assert(
    fc.property(
      fc.array(runArbitrary, { maxLength: 8 }),
      fc.nat(),
      (runs, dayIndex) => {
        const totals = runs.flatMap(({ totalMl, dayCount }) =>
          Array(dayCount).fill(totalMl),
        );
        const totalsByDayKey = Object.fromEntries(
          totals.map((totalMl, index) => [
            addDays(FIRST_DAY_KEY, index),
            totalMl,
          ]),
        );
        const todayKey = addDays(FIRST_DAY_KEY, dayIndex % (totals.length + 3));

        const months = summarizeMonths(totalsByDayKey);

        const progress = calculateHabitProgress(
          months,
          todayKey,
          tallyMonths(months.slice(0, -1)),
        );

        expect(progress).toEqual(recomputeProgress(totalsByDayKey, todayKey));
      },
    ),
    { seed: 66, numRuns: 500 },
  );
});
