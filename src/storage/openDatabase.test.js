import { createMemoryKeyValueStore } from '../../dev/standIns/createMemoryKeyValueStore';
import { createFaultyKeyValueStore } from '../../test/createFaultyKeyValueStore';
import { createTestServices } from '../../test/createTestServices';
import { addDays } from '../domain/dates';
import { createDrinkEntry } from '../domain/drinks';
import { openDatabase } from './openDatabase';

const DAY_KEY = '2027-01-21';

let services;
let keyValueStore;
let database;

function saveDrink(amountMl, dayKey = DAY_KEY) {
  const fields = {
    id: services.createId(),
    takenAt: `${dayKey}T09:00:00+00:00`,
    amountMl,
    source: 'button',
  };
  const row = createDrinkEntry(fields, services.clock.getNow());
  database.saveRows([{ table: 'drinkEntries', row }]);
  return row;
}

function readDay(openedDatabase) {
  return {
    amounts: openedDatabase
      .readDayEntries(DAY_KEY)
      .map(entry => entry.amountMl),
    totalMl: openedDatabase.getDayTotal(DAY_KEY),
    pendingCount: openedDatabase.getPendingCount(),
  };
}

beforeEach(() => {
  keyValueStore = createFaultyKeyValueStore();
  services = createTestServices({ keyValueStore });
  database = openDatabase(services);
});

test('a new store records its format version', () => {
  expect(keyValueStore.getString('formatVersion')).toBe('1');
});

test('a store of a newer format is refused', () => {
  const newerStore = createMemoryKeyValueStore([['formatVersion', '2']]);

  expect(() =>
    openDatabase({ ...services, keyValueStore: newerStore }),
  ).toThrow('format version 2 is newer');
});

test('launch reads no drink row', () => {
  for (let daysAgo = 0; daysAgo < 90; daysAgo += 1) {
    saveDrink(2000, addDays(DAY_KEY, -daysAgo));
  }
  keyValueStore.readKeys.length = 0;

  const progress = openDatabase(services).getHabitProgress(DAY_KEY);

  expect(progress.currentStreak).toBe(90);
  expect(
    keyValueStore.readKeys.filter(key => key.startsWith('drinkEntries')),
  ).toEqual([]);
});

// Saving a drink writes the journal and five keys, and then removes the journal.
describe.each([0, 1, 2, 3, 4, 5, 6])(
  'a save that fails after %d writes',
  writeCount => {
    beforeEach(() => {
      saveDrink(250);
      keyValueStore.failAfterWrites(writeCount);
      expect(() => saveDrink(500)).toThrow('Injected write failure');
    });

    test('leaves the open database unchanged', () => {
      expect(readDay(database)).toEqual({
        amounts: [250],
        totalMl: 250,
        pendingCount: 1,
      });
    });

    test('is absent after a restart', () => {
      expect(readDay(openDatabase(services))).toEqual({
        amounts: [250],
        totalMl: 250,
        pendingCount: 1,
      });
    });

    test('does not affect the next save', () => {
      keyValueStore.stopFailing();

      saveDrink(330);

      expect(readDay(openDatabase(services))).toEqual({
        amounts: [250, 330],
        totalMl: 580,
        pendingCount: 2,
      });
    });
  },
);

describe.each(['{"row":', '{"row":{"amountMl":"x"}}', 'null'])(
  'the unreadable row %s',
  text => {
    let rowKey;

    beforeEach(() => {
      saveDrink(250);
      rowKey = `drinkEntries:${saveDrink(500).id}`;
      keyValueStore.set(rowKey, text);
    });

    test('does not keep the other rows from opening', () => {
      expect(readDay(openDatabase(services))).toEqual({
        amounts: [250],
        totalMl: 250,
        pendingCount: 1,
      });
    });

    test('is reported once', () => {
      readDay(openDatabase(services));
      readDay(openDatabase(services));

      expect(services.crashReporter.reportedErrors).toMatchObject([
        { key: rowKey },
      ]);
    });

    test('is left in place', () => {
      readDay(openDatabase(services));

      expect(keyValueStore.getString(rowKey)).toBe(text);
    });
  },
);

test.each([
  'journal',
  'index:months',
  'index:month:2027-01',
  `index:day:${DAY_KEY}`,
  'index:pending',
])('an unreadable "%s" is rebuilt from the rows', key => {
  saveDrink(250);
  keyValueStore.set(key, '[broken');

  expect(readDay(openDatabase(services))).toEqual({
    amounts: [250],
    totalMl: 250,
    pendingCount: 1,
  });
});

test('a change is newer than the stored row, even when the clock went back', () => {
  const row = saveDrink(250);
  services.clock.setNow('2020-01-01T00:00:00Z');

  database.saveRows([{ table: 'drinkEntries', row }]);

  expect(database.readRecord('drinkEntries', row.id).row.updatedAt).toBe(
    '2027-01-21T14:42:00.001Z',
  );
});
