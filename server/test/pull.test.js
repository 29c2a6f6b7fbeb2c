import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createChanges,
  createDrinkEntries,
  createDrinkEntry,
  createRowOfEachKind,
  createSettings,
  createTimeLabel,
} from './support/fixtures.js';
import { startTestContext } from './support/testContext.js';

const { database, signIn, startInstance } = await startTestContext();

async function pushDrinkEntries(api, count) {
  const entries = createDrinkEntries(count);
  for (let start = 0; start < count; start += 500) {
    await api.push({ drinkEntries: entries.slice(start, start + 500) });
  }
  return entries;
}

test('an empty account has no rows and a null cursor', async () => {
  const { api } = await signIn();

  const { body } = await api.pull();

  assert.deepEqual(body, createChanges({ cursor: null, hasMore: false }));
});

test('a pull without changes repeats its cursor', async () => {
  const { api } = await signIn();
  await api.push(createRowOfEachKind());
  const { cursor } = (await api.pull()).body;

  const { body } = await api.pull(cursor);

  assert.deepEqual(body, createChanges({ cursor, hasMore: false }));
});

test('a percent-encoded cursor is accepted', async () => {
  const { api } = await signIn();
  const cursor = '2027-01-21T13:42:07.315Z';

  const { body } = await api.pull(encodeURIComponent(cursor));

  assert.equal(body.cursor, cursor);
});

test('a drink logged offline long ago arrives after the cursor', async () => {
  const { api } = await signIn();
  await api.push(createRowOfEachKind());
  const { cursor } = (await api.pull()).body;
  const entry = createDrinkEntry({ updatedAt: '2001-01-01T00:00:00.000Z' });

  await api.push({ drinkEntries: [entry] });

  assert.deepEqual((await api.pullAll(cursor)).drinkEntries, [entry]);
});

test('a row arrives after the cursor when the database clock has moved back', async () => {
  const { api, userId } = await signIn();
  await database.query(
    `UPDATE accounts SET last_changed_at = now() + interval '1 day' WHERE id = $1`,
    [userId],
  );
  await api.push(createRowOfEachKind());
  const { cursor } = (await api.pull()).body;
  const entry = createDrinkEntry();

  await api.push({ drinkEntries: [entry] });

  assert.deepEqual((await api.pullAll(cursor)).drinkEntries, [entry]);
});

test('each row of a push has its own millisecond, and the last is the cursor', async () => {
  const { api } = await signIn();
  const changes = createRowOfEachKind();
  await api.push(changes);
  const lastChangeMs = Date.parse((await api.pull()).body.cursor);
  const pullLastMilliseconds = count =>
    api.pullAll(new Date(lastChangeMs - count).toISOString());

  const pages = [await pullLastMilliseconds(1), await pullLastMilliseconds(2)];

  assert.deepEqual(pages, [
    { ...changes, settings: [], timeLabels: [] },
    { ...changes, settings: [] },
  ]);
});

for (const [rowCount, hasMore] of [
  [1000, false],
  [1001, true],
]) {
  test(`the first page of ${rowCount} rows has 1000 and hasMore ${hasMore}`, async () => {
    const { api } = await signIn();
    await pushDrinkEntries(api, rowCount);

    const { body } = await api.pull();

    assert.deepEqual([body.drinkEntries.length, body.hasMore], [1000, hasMore]);
  });
}

test('paging returns every row once, in the order of the pushes', async () => {
  const { api } = await signIn();
  const entries = await pushDrinkEntries(api, 2345);

  const { drinkEntries } = await api.pullAll();

  assert.deepEqual(drinkEntries, entries);
});

test('a page boundary within a push counts all collections', async () => {
  const { api } = await signIn();
  await pushDrinkEntries(api, 999);
  const timeLabels = [createTimeLabel()];
  await api.push({ settings: [createSettings()], timeLabels });
  const { cursor } = (await api.pull()).body;

  const secondPage = await api.pullAll(cursor);

  assert.deepEqual(secondPage, createChanges({ timeLabels }));
});

test("rows do not depend on the database session's time zone or date style", async t => {
  const user = await signIn();
  const url = new URL(database.url);
  url.searchParams.set(
    'options',
    '-c TimeZone=Asia/Kathmandu -c DateStyle=SQL,DMY',
  );
  const instance = await startInstance(t, {
    environment: { DATABASE_URL: url.href },
  });
  const api = instance.api.withToken(user.accessToken);
  const changes = createRowOfEachKind();

  await api.push(changes);

  assert.deepEqual(await api.pullAll(), changes);
});

test('after a restore that deletes all sessions, signing in again uploads the missing rows', async () => {
  const user = await signIn();
  const [backedUpEntry, laterEntry] = createDrinkEntries(2);
  await user.api.push({ drinkEntries: [backedUpEntry] });
  await database.query('DELETE FROM sessions');
  assert.equal((await user.api.refresh(user.refreshToken)).status, 401);

  const { api } = await signIn(user.email);
  await api.push({ drinkEntries: [backedUpEntry, laterEntry] });

  assert.deepEqual((await api.pullAll()).drinkEntries, [
    backedUpEntry,
    laterEntry,
  ]);
});
