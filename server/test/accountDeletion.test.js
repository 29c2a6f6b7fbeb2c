import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertError } from './support/apiClient.js';
import {
  createChanges,
  createDrinkEntry,
  createRowOfEachKind,
  LATER,
} from './support/fixtures.js';
import { startTestContext } from './support/testContext.js';

const { api, database, receiveCode, signIn } = await startTestContext();

test("deletion leaves neither the account's id nor its address in any table", async () => {
  const user = await signIn();
  await user.api.push(createRowOfEachKind());
  await receiveCode(user.email);

  await user.api.deleteAccount();

  assert.deepEqual(await database.findTablesContaining(user.userId), []);
  assert.deepEqual(await database.findTablesContaining(user.email), []);
});

test('deletion revokes the tokens of every device at once', async () => {
  const user = await signIn();
  const otherDevice = await signIn(user.email);

  await user.api.deleteAccount();

  assert.equal((await otherDevice.api.pull()).status, 401);
  assert.equal((await api.refresh(otherDevice.refreshToken)).status, 401);
});

test("deletion keeps another user's rows with the same ids", async () => {
  const [user, otherUser] = [await signIn(), await signIn()];
  const changes = createRowOfEachKind();
  await user.api.push(changes);
  await otherUser.api.push(changes);

  await user.api.deleteAccount();

  assert.deepEqual(await otherUser.api.pullAll(), changes);
});

test('signing in after deletion creates an empty account with a new id', async () => {
  const user = await signIn();
  await user.api.push(createRowOfEachKind());
  await user.api.deleteAccount();

  const newUser = await signIn(user.email);

  assert.notEqual(newUser.userId, user.userId);
  assert.deepEqual(await newUser.api.pullAll(), createChanges());
});

test('a push that waits behind a deletion gets 401 and stores nothing', async () => {
  const user = await signIn();

  const requests = await database.lockAccount(user.userId, async () => {
    const deletion = user.api.deleteAccount();
    await database.waitForBlockedQueries(1);
    const push = user.api.push(createRowOfEachKind());
    await database.waitForBlockedQueries(2);
    return { deletion, push };
  });

  assert.equal((await requests.deletion).status, 204);
  assertError(await requests.push, 401, 'invalid_access_token');
  assert.deepEqual(await database.findTablesContaining(user.userId), []);
});

test("a deletion that waits behind a push removes that push's rows", async () => {
  const user = await signIn();
  const entry = createDrinkEntry();
  await user.api.push({ drinkEntries: [entry] });

  const requests = await database.lockDrinkEntry(entry.id, async () => {
    const push = user.api.push({
      drinkEntries: [createDrinkEntry(), { ...entry, updatedAt: LATER }],
    });
    await database.waitForBlockedQueries(1);
    const deletion = user.api.deleteAccount();
    await database.waitForBlockedQueries(2);
    return { deletion, push };
  });

  assert.equal((await requests.push).status, 200);
  assert.equal((await requests.deletion).status, 204);
  assert.deepEqual(await database.findTablesContaining(user.userId), []);
});
