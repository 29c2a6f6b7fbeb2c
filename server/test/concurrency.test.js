import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runInParallel, runInSequence, waitUntil } from './support/async.js';
import {
  createChanges,
  createDrinkEntries,
  createDrinkEntry,
  createSettings,
  createTimeLabel,
  LATER,
  UPDATED_AT,
} from './support/fixtures.js';
import { startServerProcess } from './support/processes.js';
import { startTestContext } from './support/testContext.js';

const { database, environment, signIn } = await startTestContext();

const WRITER_COUNT = 8;

const getIds = rows => rows.map(row => row.id);

/** Pulls until a page that was requested after `writing` ended is the last. */
async function pullDuring(writing, apis) {
  let isWriting = true;
  const finishedWriting = writing.finally(() => (isWriting = false));
  const ids = [];
  let cursor;
  let isLastPage = false;
  for (let pageIndex = 0; !isLastPage; pageIndex++) {
    const wasWriting = isWriting;
    const { body } = await apis[pageIndex % apis.length].pull(cursor);
    ids.push(...getIds(body.timeLabels), ...getIds(body.drinkEntries));
    cursor = body.cursor;
    isLastPage = !wasWriting && !body.hasMore;
  }
  await finishedWriting;
  return ids;
}

test('a paging reader gets each row of 8 concurrent writers on two instances once', async t => {
  const { accessToken } = await signIn();
  const instances = await runInParallel(2, () =>
    startServerProcess(t, environment),
  );
  const apis = instances.map(instance => instance.api.withToken(accessToken));
  const pushedIds = [];
  const writing = runInParallel(WRITER_COUNT, writerIndex =>
    runInSequence(40, async pushIndex => {
      const time = `1${writerIndex}:${10 + pushIndex}`;
      const timeLabels = [createTimeLabel({ time })];
      const drinkEntries = createDrinkEntries(pushIndex % 10 === 0 ? 300 : 2);
      pushedIds.push(...getIds(timeLabels), ...getIds(drinkEntries));
      await apis[writerIndex % 2].push({ timeLabels, drinkEntries });
    }),
  );

  const pulledIds = await pullDuring(writing, apis);

  assert.deepEqual(pulledIds.sort(), pushedIds.sort());
});

test('of concurrent versions of a row, the greatest updatedAt wins', async () => {
  const { api } = await signIn();
  const entry = createDrinkEntry();
  const versions = Array.from({ length: 30 }, (_, index) => ({
    ...entry,
    amountMl: 100 + index,
    updatedAt: new Date(Date.parse(UPDATED_AT) + index).toISOString(),
  }));

  await runInParallel(30, index =>
    api.push({ drinkEntries: [versions[(index * 7) % 30]] }),
  );

  assert.deepEqual((await api.pullAll()).drinkEntries, [versions.at(-1)]);
});

test('a pull shows nothing of an unfinished push or of one that follows it', async () => {
  const { api } = await signIn();
  const entry = createDrinkEntry();
  await api.push({ drinkEntries: [entry] });
  const { cursor } = (await api.pull()).body;

  const { rows, pushes } = await database.lockDrinkEntry(entry.id, async () => {
    const firstPush = api.push({
      settings: [createSettings()],
      drinkEntries: [createDrinkEntry(), { ...entry, updatedAt: LATER }],
    });
    await database.waitForBlockedQueries(1);
    const secondPush = api.push({ timeLabels: [createTimeLabel()] });
    await database.waitForBlockedQueries(2);
    return { rows: await api.pullAll(cursor), pushes: [firstPush, secondPush] };
  });
  await Promise.all(pushes);

  assert.deepEqual(rows, createChanges());
});

test("a push does not wait for another account's lock", async () => {
  const [user, otherUser] = [await signIn(), await signIn()];

  const response = await database.lockAccount(otherUser.userId, () =>
    user.api.push({ drinkEntries: [createDrinkEntry()] }),
  );

  assert.equal(response.status, 200);
});

/** Kills a server while 8 writers push, and reports what was stored. */
async function killServerDuringPushes(t) {
  const user = await signIn();
  const server = await startServerProcess(t, environment);
  const api = server.api.withToken(user.accessToken);
  const batches = [];
  async function pushUntilDisconnected() {
    let response;
    do {
      const drinkEntries = createDrinkEntries(25);
      response = await api.push({ drinkEntries }).catch(() => undefined);
      const isAcknowledged = response?.status === 200;
      batches.push({ ids: getIds(drinkEntries), isAcknowledged });
    } while (response);
  }

  const writing = runInParallel(WRITER_COUNT, pushUntilDisconnected);
  await waitUntil(() => batches.length >= 50);
  await server.stopProcess('SIGKILL');
  await writing;

  const storedIds = new Set(getIds((await user.api.pullAll()).drinkEntries));
  return batches.map(({ ids, isAcknowledged }) => ({
    isAcknowledged,
    storedCount: ids.filter(id => storedIds.has(id)).length,
  }));
}

test('killing the server during pushes loses no acknowledged row', async t => {
  const batches = await killServerDuringPushes(t);

  const storedCounts = batches
    .filter(batch => batch.isAcknowledged)
    .map(batch => batch.storedCount);
  assert.deepEqual(new Set(storedCounts), new Set([25]));
});

test('killing the server during pushes stores no push in part', async t => {
  const batches = await killServerDuringPushes(t);

  const partialBatches = batches.filter(
    ({ storedCount }) => storedCount !== 0 && storedCount !== 25,
  );
  assert.deepEqual(partialBatches, []);
});
