import fc from 'fast-check';
import { createSettableClock } from '../../dev/standIns/createSettableClock';
import { addDays, convertMinutesToTime } from '../../src/domain/dates';
import { createFaultyKeyValueStore } from '../createFaultyKeyValueStore';
import { createTestRuntime } from '../createTestServices';
import { recomputeProgress } from '../recomputeProgress';

const TIME_ZONES = [
  'UTC',
  'Europe/Berlin',
  'America/St_Johns',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];
// Close to a month's end and to a daylight-saving change.
const START_TIME = '2027-03-30T22:30:00Z';
const HOUR_MS = 3_600_000;

const stepArbitrary = fc.record({
  kind: fc.constantFrom(
    'add',
    'add',
    'add',
    'edit',
    'delete',
    'travel',
    'wait',
    'restart',
  ),
  entryIndex: fc.nat(),
  amountMl: fc.constantFrom(1, 250, 1000, 1999, 2000, 2000),
  daysAgo: fc.nat(5),
  minutes: fc.nat(1439),
  timeZone: fc.constantFrom(...TIME_ZONES),
  allowedWriteCount: fc.oneof(
    { arbitrary: fc.constant(Infinity), weight: 3 },
    fc.nat(8),
  ),
});

function readRawEntries(keyValueStore) {
  return keyValueStore
    .getAllKeys()
    .filter(key => key.startsWith('drinkEntries:'))
    .map(key => JSON.parse(keyValueStore.getString(key)).row)
    .filter(entry => !entry.deleted);
}

function sumByDay(entries) {
  const totals = {};
  for (const { dayKey, amountMl } of entries) {
    totals[dayKey] = (totals[dayKey] ?? 0) + amountMl;
  }
  return totals;
}

/** Applies one step, and records in `entriesById` what was acknowledged. */
function applyStep(step, { getState, services: { clock } }, entriesById) {
  const { kind, amountMl } = step;
  const entry = Array.from(entriesById.values())[
    step.entryIndex % entriesById.size
  ];
  const localTime = {
    dayKey: addDays(getState().todayKey, -step.daysAgo),
    time: convertMinutesToTime(step.minutes),
  };
  if (kind === 'add') {
    const addedEntry = getState().logDrink({ amountMl, localTime });
    entriesById.set(addedEntry.id, addedEntry);
  } else if (kind === 'edit' && entry) {
    entriesById.set(
      entry.id,
      getState().editDrink(entry, { amountMl, localTime }),
    );
  } else if (kind === 'delete' && entry) {
    getState().deleteDrink(entry.id);
    entriesById.delete(entry.id);
  } else if (kind === 'travel') {
    clock.setTimeZone(step.timeZone);
  } else if (kind === 'wait') {
    clock.setNow(clock.getNow() + step.daysAgo * 5 * HOUR_MS);
  }
}

function expectSummariesToMatch({ getState, database }, entries) {
  const totals = sumByDay(entries);
  const cachedTotals = database
    .listDrinkDays()
    .map(dayKey => [dayKey, database.getDayTotal(dayKey)]);
  expect(Object.fromEntries(cachedTotals)).toEqual(totals);
  expect(
    sumByDay(database.listDrinkDays().flatMap(database.readDayEntries)),
  ).toEqual(totals);
  expect(getState().progress).toEqual(
    recomputeProgress(totals, getState().todayKey),
  );
}

function runSteps(timeZone, steps) {
  const keyValueStore = createFaultyKeyValueStore();
  const clock = createSettableClock({ now: START_TIME, timeZone });
  const entriesById = new Map();
  let runtime = createTestRuntime({ keyValueStore, clock });

  for (const step of steps) {
    keyValueStore.failAfterWrites(step.allowedWriteCount);
    try {
      applyStep(step, runtime, entriesById);
    } catch (error) {
      expect(error.message).toMatch(/Injected write failure|is in the future/);
    }
    keyValueStore.stopFailing();
    if (step.kind === 'restart') {
      runtime.stopRuntime();
      runtime = createTestRuntime(runtime.services);
    }
    runtime.getState().refreshClock();
    expectSummariesToMatch(runtime, entriesById.values());
  }

  // Any write rolls an interrupted one back, so the raw rows can be compared.
  runtime.getState().updatePreferences({});
  runtime.stopRuntime();
  expectSummariesToMatch(runtime, readRawEntries(keyValueStore));
}

test.each(TIME_ZONES)(
  'cached summaries equal a recomputation from the entries, starting in %s',
  timeZone => {
    fc.assert(
      fc.property(
        fc.array(stepArbitrary, { minLength: 20, maxLength: 60 }),
        steps => runSteps(timeZone, steps),
      ),
      { seed: 2000 + TIME_ZONES.indexOf(timeZone), numRuns: 25 },
    );
  },
);
