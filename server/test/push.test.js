import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertError } from './support/apiClient.js';
import {
  createChanges,
  createDrinkEntries,
  createDrinkEntry,
  createRowOfEachKind,
  createSettings,
  createTimeLabel,
  EARLIER,
  LATER,
  UPDATED_AT,
} from './support/fixtures.js';
import { startTestContext } from './support/testContext.js';

const { signIn } = await startTestContext();

// Each edit changes every field that can change, except updatedAt.
const COLLECTIONS = [
  {
    collection: 'settings',
    row: createSettings(),
    edit: {
      unit: 'oz',
      dayStart: '06:30',
      dayEnd: '22:15',
      servingMl: 330,
      remindersOn: false,
    },
  },
  {
    collection: 'timeLabels',
    row: createTimeLabel(),
    edit: {
      reminderOn: false,
      quoteStyle: 'playful',
      createdAt: UPDATED_AT,
      deleted: true,
    },
  },
  {
    collection: 'drinkEntries',
    row: createDrinkEntry(),
    edit: {
      takenAt: '2027-01-20T23:59:59-08:00',
      amountMl: 500,
      source: 'edit',
      dayKey: '2027-01-20',
      createdAt: UPDATED_AT,
      deleted: true,
    },
  },
];

for (const { collection, row, edit } of COLLECTIONS) {
  const newerRow = { ...row, ...edit, updatedAt: LATER };
  const pushRows = (user, ...rows) => user.api.push({ [collection]: rows });
  const pullRows = async (user, since) =>
    (await user.api.pullAll(since))[collection];

  describe(collection, () => {
    test('a row reaches another device unchanged', async () => {
      const user = await signIn();
      const otherDevice = await signIn(user.email);

      await pushRows(user, row);

      assert.deepEqual(await pullRows(otherDevice), [row]);
    });

    test('a greater updatedAt replaces the row, after the cursor', async () => {
      const user = await signIn();
      await pushRows(user, row);
      const { cursor } = (await user.api.pull()).body;

      await pushRows(user, newerRow);

      assert.deepEqual(await pullRows(user, cursor), [newerRow]);
    });

    for (const [description, updatedAt] of [
      ['an equal', UPDATED_AT],
      ['a smaller', EARLIER],
    ]) {
      test(`${description} updatedAt is acknowledged and ignored`, async () => {
        const user = await signIn();
        await pushRows(user, row);

        const { body } = await pushRows(user, { ...newerRow, updatedAt });

        assert.deepEqual(body, { rejectedRows: [] });
        assert.deepEqual(await pullRows(user), [row]);
      });
    }

    test('of an id repeated in one push, the latest version is stored', async () => {
      const user = await signIn();

      await pushRows(user, row, newerRow, row);

      assert.deepEqual(await pullRows(user), [newerRow]);
    });

    test('two users who send the same id each keep their own row', async () => {
      const [user, otherUser] = [await signIn(), await signIn()];

      await pushRows(user, row);
      await pushRows(otherUser, newerRow);

      assert.deepEqual(await pullRows(user), [row]);
      assert.deepEqual(await pullRows(otherUser), [newerRow]);
    });
  });
}

test('a retried push produces no new change', async () => {
  const { api } = await signIn();
  const changes = createRowOfEachKind();
  await api.push(changes);
  const { cursor } = (await api.pull()).body;

  await api.push(changes);

  assert.deepEqual(await api.pullAll(cursor), createChanges());
});

test('a late push of an older version does not undo a deletion', async () => {
  const { api } = await signIn();
  const entry = createDrinkEntry();
  const tombstone = { ...entry, deleted: true, updatedAt: LATER };
  await api.push({ drinkEntries: [tombstone] });

  await api.push({ drinkEntries: [entry] });

  assert.deepEqual((await api.pullAll()).drinkEntries, [tombstone]);
});

test("a row cannot name another user's account", async () => {
  const [user, otherUser] = [await signIn(), await signIn()];

  await user.api.push({
    drinkEntries: [
      createDrinkEntry({ userId: otherUser.userId }),
      createDrinkEntry({ user_id: otherUser.userId }),
    ],
  });

  assert.deepEqual(await otherUser.api.pullAll(), createChanges());
});

test('an empty push is acknowledged', async () => {
  const { api } = await signIn();

  const { body } = await api.push();

  assert.deepEqual(body, { rejectedRows: [] });
});

test('a push of 500 rows is stored', async () => {
  const { api } = await signIn();
  const changes = {
    ...createRowOfEachKind(),
    drinkEntries: createDrinkEntries(498),
  };

  await api.push(changes);

  assert.deepEqual(await api.pullAll(), changes);
});

test('a push of 501 rows in all gets 400 and stores nothing', async () => {
  const { api } = await signIn();

  const response = await api.push({
    ...createRowOfEachKind(),
    drinkEntries: createDrinkEntries(499),
  });

  assertError(response, 400, 'too_many_rows');
  assert.deepEqual(await api.pullAll(), createChanges());
});
