import { seedHistory } from '../../dev/scenarios/seedHistory';
import { createTestRuntime } from '../../test/createTestServices';
import { getLocalTime } from '../domain/drinks';
import { selectIsCelebrationDue, selectLastDayKey } from './historySlice';

const YESTERDAY_NOON = { dayKey: '2027-01-20', time: '12:00' };

let runtime;
const getState = () => runtime.getState();
const seedMetDays = dayCount =>
  seedHistory(runtime, Array(dayCount).fill([2000]));

beforeEach(() => {
  runtime = createTestRuntime();
});
afterEach(() => runtime.stopRuntime());

describe('logging', () => {
  test('a tap reads the clock at the tap, even before the day has rolled over', () => {
    runtime.services.clock.setNow('2027-01-22T00:00:01Z');

    getState().logDrink();

    expect(getState()).toMatchObject({
      todayKey: '2027-01-22',
      todayTotalMl: 250,
    });
  });

  test('a drink before the day window counts today', () => {
    runtime.services.clock.setNow('2027-01-21T06:00:00Z');

    getState().logDrink();

    expect(getState().todayTotalMl).toBe(250);
  });

  test('a drink on a past date takes the offset that applied on that date', () => {
    runtime.services.clock.setTimeZone('Europe/Berlin');

    const entry = getState().logDrink({
      localTime: { dayKey: '2026-07-01', time: '09:00' },
    });

    expect(entry.takenAt).toBe('2026-07-01T09:00:00+02:00');
  });

  test('a drink in the future is refused', () => {
    const logFutureDrink = () =>
      getState().logDrink({
        localTime: { dayKey: '2027-01-21', time: '14:43' },
      });

    expect(logFutureDrink).toThrow(
      expect.objectContaining({ code: 'timeInFuture' }),
    );
  });

  test.each([0, 2001, 2.5, NaN])('an amount of %d ml is refused', amountMl => {
    expect(() => getState().logDrink({ amountMl })).toThrow(
      expect.objectContaining({ code: 'amountOutOfRange' }),
    );
  });

  test('a unit switch does not rewrite an amount', () => {
    getState().logDrink({ amountMl: 333 });

    getState().updateSettings({ unit: 'oz' });

    expect(getState().readDayEntries('2027-01-21')[0].amountMl).toBe(333);
  });
});

test('the tombstone of a deleted drink holds neither its time nor its amount', () => {
  const { id } = getState().logDrink({ amountMl: 333 });

  getState().deleteDrink(id);

  expect(runtime.database.readRecord('drinkEntries', id).row).toMatchObject({
    deleted: true,
    dayKey: '1970-01-01',
    amountMl: 1,
  });
});

describe('editing', () => {
  test('an edit keeps the recorded offset after travel', () => {
    const entry = getState().logDrink({ localTime: YESTERDAY_NOON });
    runtime.services.clock.setTimeZone('America/Los_Angeles');

    const edited = getState().editDrink(entry, {
      amountMl: 300,
      localTime: { dayKey: '2027-01-19', time: '23:30' },
    });

    expect(edited).toMatchObject({
      takenAt: '2027-01-19T23:30:00+00:00',
      dayKey: '2027-01-19',
      source: 'edit',
    });
  });

  test('an unchanged edit writes nothing', () => {
    const entry = getState().logDrink();
    const recordBefore = runtime.database.readRecord('drinkEntries', entry.id);

    getState().editDrink(entry, {
      amountMl: 250,
      localTime: getLocalTime(entry.takenAt),
    });

    expect(runtime.database.readRecord('drinkEntries', entry.id)).toEqual(
      recordBefore,
    );
  });

  test('the future is judged by the instant, not by the wall clock', () => {
    runtime.services.clock.setTimeZone('Asia/Tokyo');
    const entry = getState().logDrink();
    runtime.services.clock.setTimeZone('UTC');

    const edited = getState().editDrink(entry, {
      amountMl: 250,
      localTime: { dayKey: '2027-01-21', time: '22:00' },
    });

    expect(edited.takenAt).toBe('2027-01-21T22:00:00+09:00');
  });

  test('an edit into the future is refused', () => {
    const entry = getState().logDrink();

    const moveToTomorrow = () =>
      getState().editDrink(entry, {
        amountMl: 250,
        localTime: { dayKey: '2027-01-22', time: '08:00' },
      });

    expect(moveToTomorrow).toThrow(
      expect.objectContaining({ code: 'timeInFuture' }),
    );
  });
});

describe('travel', () => {
  test('an entry keeps its day and time when the zone changes', () => {
    getState().logDrink({
      amountMl: 1000,
      localTime: { dayKey: '2027-01-21', time: '10:00' },
    });

    runtime.services.clock.setTimeZone('America/Los_Angeles');
    getState().refreshClock();

    expect(getState().readDayEntries('2027-01-21')).toMatchObject([
      { takenAt: '2027-01-21T10:00:00+00:00' },
    ]);
  });

  test('history reaches a day that is still tomorrow in the new zone', () => {
    runtime.services.clock.setTimeZone('Pacific/Auckland');
    getState().logDrink();

    runtime.services.clock.setTimeZone('America/Los_Angeles');
    getState().refreshClock();

    expect([getState().todayKey, selectLastDayKey(getState())]).toEqual([
      '2027-01-21',
      '2027-01-22',
    ]);
  });
});

describe('habit days', () => {
  test('completing yesterday restores the streak and leaves today unchanged', () => {
    seedHistory(runtime, [[2000], [2000], [1750]]);

    getState().logDrink({ localTime: YESTERDAY_NOON });

    expect(getState()).toMatchObject({
      todayTotalMl: 0,
      progress: { habitDayCount: 3, currentStreak: 3 },
    });
  });

  test('deleting the third of five met days leaves a longest streak of 2', () => {
    seedMetDays(5);

    getState().deleteDrink(getState().readDayEntries('2027-01-18')[0].id);

    expect(getState().progress.longestStreak).toBe(2);
  });

  test('adding the third of five met days again restores a longest streak of 5', () => {
    seedHistory(runtime, [[2000], [2000], [], [2000], [2000]]);

    getState().logDrink({
      amountMl: 2000,
      localTime: { dayKey: '2027-01-18', time: '12:00' },
    });

    expect(getState().progress.longestStreak).toBe(5);
  });

  test('a streak ends after a whole day is missed', () => {
    seedMetDays(5);

    runtime.services.clock.setNow('2027-01-22T00:00:00Z');
    getState().refreshClock();

    expect(getState().progress).toEqual({
      habitDayCount: 5,
      currentStreak: 0,
      longestStreak: 5,
    });
  });
});

describe('the celebration', () => {
  test('is due when a drink brings the count to 66', () => {
    seedMetDays(65);

    getState().logDrink({ amountMl: 2000 });

    expect(selectIsCelebrationDue(getState())).toBe(true);
  });

  test('is not due when restored history has passed 66', () => {
    seedMetDays(66);

    getState().logDrink({ amountMl: 2000 });

    expect(selectIsCelebrationDue(getState())).toBe(false);
  });

  test('is not due when restored history passes 66 after an Undo', () => {
    seedMetDays(65);
    getState().deleteDrink(getState().logDrink({ amountMl: 2000 }).id);

    seedMetDays(70);

    expect(selectIsCelebrationDue(getState())).toBe(false);
  });

  test('is not due a second time', () => {
    seedMetDays(65);
    getState().updatePreferences({ celebrationStatus: 'shown' });

    getState().logDrink({ amountMl: 2000 });

    expect(selectIsCelebrationDue(getState())).toBe(false);
  });
});
