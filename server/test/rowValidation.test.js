import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createChanges,
  createDrinkEntry,
  createSettings,
  createTimeLabel,
  LATER,
} from './support/fixtures.js';
import { startTestContext } from './support/testContext.js';

const { database, signIn } = await startTestContext();
const { api } = await signIn();

const UUID = '3f2b8c1e-9a4d-4e7f-b6c5-0d1e2f3a4b5c';

const ROW_FACTORIES = {
  settings: createSettings,
  timeLabels: createTimeLabel,
  drinkEntries: createDrinkEntry,
};

const INVALID_FIELDS = {
  settings: [
    { id: 'other' },
    { unit: 'litre' },
    { dayStart: '8:00' },
    { dayEnd: '24:00' },
    { dayEnd: '08:59' },
    { servingMl: 49 },
    { servingMl: 2001 },
    { remindersOn: 1 },
    { dailyGoalMl: 2500 },
    { updatedAt: '2027-02-30T00:00:00.000Z' },
  ],
  timeLabels: [
    { id: 'label-15:00', time: '14:00' },
    { time: '14:60' },
    { quoteStyle: 'stern' },
    { notificationId: 'label-14:00:daily' },
    { targetRemainingMl: 1000 },
    { createdAt: '0000-01-01T00:00:00.000Z' },
  ],
  drinkEntries: [
    { id: `urn:uuid:${UUID}` },
    { id: UUID.toUpperCase() },
    { id: `${UUID}\n` },
    { id: '\u0000' },
    { id: "'); DELETE FROM accounts; --" },
    { amountMl: 0 },
    { amountMl: 2001 },
    { amountMl: 250.5 },
    { amountMl: '250' },
    { source: 'import' },
    { takenAt: '2027-02-30T10:00:00+01:00' },
    { takenAt: '0000-01-21T10:00:00+01:00' },
    { takenAt: '2027-01-21T10:00:00' },
    { takenAt: '2027-01-21T10:00:00Z' },
    { takenAt: '2027-01-21T10:00:00+24:00' },
    { takenAt: '2027-01-21T10:00:00+01:60' },
    { takenAt: '2027-13-01T10:00:00+01:00' },
    { takenAt: '2027-01-21T24:00:00+01:00' },
    { dayKey: '2027-01-22' },
    { takenAt: '2027-00-01T10:00:00+01:00', dayKey: '2027-00-01' },
    { takenAt: '2027-01-00T10:00:00+01:00', dayKey: '2027-01-00' },
    { takenAt: '2027-04-31T10:00:00+01:00', dayKey: '2027-04-31' },
    { dayKey: '2027-01-21T00:00:00Z' },
    { takenAt: '2027-02-29T10:00:00+01:00', dayKey: '2027-02-29' },
    { takenAt: '2100-02-29T10:00:00+01:00', dayKey: '2100-02-29' },
    { takenAt: '0000-01-01T10:00:00+01:00', dayKey: '0000-01-01' },
    { updatedAt: '2027-13-01T10:00:00.000Z' },
    { updatedAt: '2027-01-00T10:00:00.000Z' },
    { updatedAt: '2027-01-21T10:60:00.000Z' },
    { updatedAt: '2027-01-21T24:00:00.000Z' },
    { updatedAt: '2016-12-31T23:59:60.000Z' },
    { updatedAt: '2027-01-21T10:00:00.000001Z' },
    { updatedAt: '+010000-01-01T00:00:00.000Z' },
    { updatedAt: 'infinity' },
    { deleted: 'false' },
  ],
};

const BOUNDARY_FIELDS = {
  settings: [
    { servingMl: 50 },
    { servingMl: 2000 },
    { dayStart: '00:00', dayEnd: '23:59' },
    { updatedAt: '1970-01-01T00:00:00.000Z' },
  ],
  timeLabels: [{ time: '00:00' }, { time: '23:59' }],
  drinkEntries: [
    { id: '2ed6657d-e927-568b-95e1-2665a8aea6a2' },
    { amountMl: 1 },
    { amountMl: 2000 },
    { takenAt: '2027-01-21T23:59:59+00:00' },
    { takenAt: '2027-01-21T00:00:00+05:45' },
    { takenAt: '2027-01-21T00:00:00-12:00' },
    { takenAt: '2028-02-29T10:00:00+14:00', dayKey: '2028-02-29' },
    {
      createdAt: '0001-01-01T00:00:00.000Z',
      takenAt: '0001-01-01T10:00:00+00:00',
      dayKey: '0001-01-01',
    },
    {
      updatedAt: '9999-12-31T23:59:59.999Z',
      takenAt: '9999-12-31T10:00:00+00:00',
      dayKey: '9999-12-31',
    },
  ],
};

async function deleteStoredRows() {
  for (const table of ['settings', 'time_labels', 'drink_entries']) {
    await database.query(`DELETE FROM ${table}`);
  }
}

for (const [collection, createRow] of Object.entries(ROW_FACTORIES)) {
  for (const fields of INVALID_FIELDS[collection]) {
    test(`${collection}: ${JSON.stringify(fields)} is rejected`, async () => {
      const row = createRow(fields);

      const { body } = await api.push({ [collection]: [row] });

      assert.deepEqual(body.rejectedRows, [
        { id: row.id, code: 'invalid_row' },
      ]);
    });
  }

  for (const fields of BOUNDARY_FIELDS[collection]) {
    test(`${collection}: ${JSON.stringify(fields)} comes back unchanged`, async () => {
      await deleteStoredRows();
      const row = createRow(fields);

      await api.push({ [collection]: [row] });

      assert.deepEqual((await api.pullAll())[collection], [row]);
    });
  }

  test(`${collection}: any field that is missing or of a foreign type is rejected`, async () => {
    const fieldNames = Object.keys(createRow()).filter(name => name !== 'id');
    const values = [undefined, null, '', '\u0000', '\ud800', -1, 1e21, [], {}];
    const rows = fieldNames.flatMap(name =>
      values.map(value => ({ ...createRow(), [name]: value })),
    );

    const { body } = await api.push({ [collection]: rows });

    assert.equal(body.rejectedRows.length, rows.length);
  });
}

test('an invalid row does not fail its batch', async () => {
  const user = await signIn();
  const [first, last] = [createDrinkEntry(), createDrinkEntry()];

  await user.api.push({
    settings: [createSettings({ unit: 'litre' })],
    drinkEntries: [first, createDrinkEntry({ dayKey: '2027-02-30' }), last],
  });

  assert.deepEqual(
    await user.api.pullAll(),
    createChanges({ drinkEntries: [first, last] }),
  );
});

test('an invalid version leaves the stored row unchanged', async () => {
  const user = await signIn();
  const entry = createDrinkEntry();
  await user.api.push({ drinkEntries: [entry] });

  await user.api.push({
    drinkEntries: [{ ...entry, amountMl: 0, updatedAt: LATER }],
  });

  assert.deepEqual((await user.api.pullAll()).drinkEntries, [entry]);
});

test('13 labels outside the day window are all stored', async () => {
  const user = await signIn();
  const timeLabels = Array.from({ length: 13 }, (_, index) =>
    createTimeLabel({ time: `23:${10 + index}` }),
  );

  await user.api.push({ settings: [createSettings()], timeLabels });

  assert.deepEqual((await user.api.pullAll()).timeLabels, timeLabels);
});
