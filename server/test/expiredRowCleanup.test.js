import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { startLocalServer } from '../dev/localServer.js';
import { createDrinkEntry, DAY } from './support/fixtures.js';
import { startTestContext } from './support/testContext.js';

const { database, environment, signIn } = await startTestContext();

/** A server cleans up when it starts, and awaits that run when it closes. */
async function runCleanup() {
  const server = await startLocalServer({ environment });
  await server.close();
}

beforeEach(() => database.query('DELETE FROM rate_limits'));

for (const table of ['email_codes', 'sessions', 'rate_limits']) {
  const countRows = async () =>
    (await database.query(`SELECT FROM ${table}`)).length;

  test(`the cleanup deletes expired rows of ${table}`, async () => {
    await signIn();
    await database.advanceTime(91 * DAY);

    await runCleanup();

    assert.equal(await countRows(), 0);
  });

  test(`the cleanup keeps valid rows of ${table}`, async () => {
    await signIn();
    const expectedCount = await countRows();

    await runCleanup();

    assert.equal(await countRows(), expectedCount);
  });
}

test('the cleanup keeps a session whose access token has expired', async () => {
  const user = await signIn();
  await database.advanceTime(DAY);

  await runCleanup();

  assert.equal((await user.api.refresh(user.refreshToken)).status, 200);
});

test('the cleanup keeps tombstones', async () => {
  const user = await signIn();
  const longAgo = '2000-01-01T00:00:00.000Z';
  const tombstone = createDrinkEntry({ deleted: true, updatedAt: longAgo });
  await user.api.push({ drinkEntries: [tombstone] });

  await runCleanup();

  assert.deepEqual((await user.api.pullAll()).drinkEntries, [tombstone]);
});
