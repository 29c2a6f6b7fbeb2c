import { createMemoryKeyValueStore } from '../../dev/standIns/createMemoryKeyValueStore';
import { createTestRuntime } from '../createTestServices';
// Every key that the first release wrote for one user. Never edit it.
import formatOne from './fixtures/format-1.json';

describe('a store of format 1', () => {
  let runtime;

  beforeEach(() => {
    runtime = createTestRuntime({
      keyValueStore: createMemoryKeyValueStore(Object.entries(formatOne)),
    });
  });
  afterEach(() => runtime.stopRuntime());

  test('opens with its settings, labels, preferences and account', () => {
    expect(runtime.getState()).toMatchObject({
      settings: {
        unit: 'oz',
        dayStart: '07:00',
        dayEnd: '20:00',
        servingMl: 330,
      },
      labels: [{ time: '14:00', reminderOn: true, quoteStyle: 'coach' }],
      preferences: {
        theme: 'dark',
        clockFormat: '12h',
        waterHeightMm: 240,
        isOnboarded: true,
      },
      account: { email: 'user@example.com' },
    });
  });

  test('opens with every drink in its offset', () => {
    const { database } = runtime;

    expect(
      database.listDrinkDays().flatMap(database.readDayEntries),
    ).toMatchObject([
      { takenAt: '2026-10-01T09:00:00+02:00', amountMl: 2000 },
      { takenAt: '2027-01-20T09:00:00+01:00', amountMl: 2000 },
      { takenAt: '2027-01-21T15:42:00+01:00', amountMl: 330 },
    ]);
  });

  test('opens with its habit days', () => {
    expect(runtime.getState().progress).toEqual({
      habitDayCount: 2,
      currentStreak: 1,
      longestStreak: 1,
    });
  });

  test('still has its changes to upload', () => {
    expect(runtime.database.readPendingRows(10)).toMatchObject([
      { row: { amountMl: 330, deleted: false } },
      { row: { amountMl: 100, deleted: true } },
    ]);
  });
});
