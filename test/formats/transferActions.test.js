import { addDays } from '../../src/domain/dates';
import { createFaultyKeyValueStore } from '../createFaultyKeyValueStore';
import {
  createCsv,
  createTransferRuntime,
  createUuid,
} from './transferHelpers';

let runtime;

beforeEach(() => {
  runtime = createTransferRuntime();
});

afterEach(() => runtime.stopRuntime());

/** Returns a file with one row of 2000 ml on each of the last days. */
const createMetDaysCsv = dayCount =>
  createCsv(
    ...Array.from(
      { length: dayCount },
      (_, index) => `${addDays('2027-01-21', -index)} 08:00,2000`,
    ),
  );

function expectRisingToOne(onProgress) {
  const fractions = onProgress.mock.calls.flat();
  expect(fractions.length).toBeGreaterThan(2);
  expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
  expect(fractions[0]).toBeGreaterThanOrEqual(0);
  expect(fractions.at(-1)).toBe(1);
}

describe('exportCsv', () => {
  test('shares a CSV file named after today', async () => {
    runtime.getState().logDrink({ id: createUuid(1) });

    const rowCount = await runtime.getState().exportCsv();

    expect(rowCount).toBe(1);
    expect(runtime.services.fileService.sharedFiles).toEqual([
      {
        name: 'litremark-drinks-2027-01-21.csv',
        mimeType: 'text/csv',
        encoding: 'utf8',
        content:
          'id,taken_at,day_key,amount_ml,source\n' +
          `${createUuid(1)},2027-01-21T15:42:00+01:00,2027-01-21,250,button\n`,
      },
    ]);
  });

  test('shares nothing when every drink is deleted', async () => {
    runtime.getState().deleteDrink(runtime.getState().logDrink().id);

    const rowCount = await runtime.getState().exportCsv();

    expect(rowCount).toBe(0);
    expect(runtime.services.fileService.sharedFiles).toEqual([]);
  });

  test('orders by instant when travel reverses the day keys', async () => {
    const times = ['2027-01-06T01:00:00+13:00', '2027-01-05T20:00:00-10:00'];
    await runtime.importText(createCsv(`${times[1]},250`, `${times[0]},250`));

    const text = await runtime.exportText();

    expect(text.match(/[\d-]+T[^,]+/g)).toEqual(times);
  });

  test('reports rising progress', async () => {
    await runtime.importText(createMetDaysCsv(200));
    const onProgress = jest.fn();

    await runtime.getState().exportCsv(onProgress);

    expectRisingToOne(onProgress);
  });
});

describe('prepareImport', () => {
  test('resolves to null without progress after a cancel', async () => {
    const onProgress = jest.fn();

    expect(await runtime.getState().prepareImport(onProgress)).toBeNull();
    expect(onProgress).not.toHaveBeenCalled();
  });

  test('summarizes the drinks that it would add', async () => {
    const plan = await runtime.planImport(
      createCsv(
        '2027-01-09 08:00,250',
        '2027-01-05 08:00,330',
        '2027-01-09 09:00,100',
      ),
    );

    expect(plan).toMatchObject({
      totalMl: 680,
      dayCount: 2,
      firstDayKey: '2027-01-05',
      lastDayKey: '2027-01-09',
    });
  });

  test('writes no record', async () => {
    await runtime.planImport(createMetDaysCsv(3));

    expect(runtime.database.listRecordKeys()).toEqual([]);
  });

  test('reports rising progress', async () => {
    const onProgress = jest.fn();

    await runtime.planImport(createMetDaysCsv(2000), onProgress);

    expectRisingToOne(onProgress);
  });

  test('rejects when the file cannot be read', async () => {
    runtime.services.fileService.pickedFile = {
      byteCount: 1,
      readText: () => Promise.reject(new Error('EIO')),
    };

    await expect(runtime.getState().prepareImport()).rejects.toThrow('EIO');
  });
});

describe('applyImport', () => {
  test('updates Today and queues the drinks for upload', async () => {
    const addedCount = await runtime.importText(createMetDaysCsv(3));

    expect(addedCount).toBe(3);
    expect(runtime.getState()).toMatchObject({
      todayTotalMl: 2000,
      pendingCount: 3,
    });
  });

  test('passes 66 days without the celebration', async () => {
    await runtime.importText(createMetDaysCsv(70));

    expect(runtime.getState()).toMatchObject({
      progress: { habitDayCount: 70 },
      preferences: { celebrationStatus: 'unearned' },
    });
  });

  test('keeps an entry that was stored after the preview', async () => {
    const plan = await runtime.planImport(createMetDaysCsv(1));
    runtime.getState().logDrink({ id: plan.entries[0].id, amountMl: 100 });

    const addedCount = await runtime.getState().applyImport(plan);

    expect(addedCount).toBe(0);
    expect(runtime.getState().todayTotalMl).toBe(100);
  });

  describe('after a write fails part-way', () => {
    let plan;

    beforeEach(async () => {
      const keyValueStore = createFaultyKeyValueStore();
      runtime.stopRuntime();
      runtime = createTransferRuntime({ keyValueStore });
      plan = await runtime.planImport(createMetDaysCsv(600));
      await expect(
        runtime
          .getState()
          .applyImport(plan, () => keyValueStore.failAfterWrites(3)),
      ).rejects.toThrow('Injected write failure');
      keyValueStore.stopFailing();
    });

    test('the state shows the chunks that were stored', () => {
      expect(runtime.getState().progress.habitDayCount).toBe(500);
    });

    test('a second attempt adds the rest', async () => {
      expect(await runtime.getState().applyImport(plan)).toBe(100);
    });
  });
});
