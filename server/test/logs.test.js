import assert from 'node:assert/strict';
import { test } from 'node:test';
import { waitUntil } from './support/async.js';
import { createDrinkEntry, PASSWORD } from './support/fixtures.js';
import { startTestContext } from './support/testContext.js';

const { api, server, database, createUserWithPassword, findMessages, signIn } =
  await startTestContext();

function waitForLogEntry(predicate) {
  return waitUntil(() =>
    server.logLines.map(line => JSON.parse(line)).find(predicate),
  );
}

async function pushIntoFailingTable(t, entry) {
  const user = await signIn();
  await database.query(
    'ALTER TABLE drink_entries ADD CONSTRAINT failing CHECK (false) NOT VALID',
  );
  t.after(() =>
    database.query('ALTER TABLE drink_entries DROP CONSTRAINT failing'),
  );
  server.logLines.length = 0;
  await user.api.push({ drinkEntries: [entry] });
  return waitForLogEntry(logEntry => logEntry.res?.status === 500);
}

test('a request is logged as JSON with its method, path, status and duration', async () => {
  await api.pull('2027-01-21T13:42:07.315Z');

  const entry = await waitForLogEntry(({ res }) => res?.status === 401);

  assert.deepEqual(
    [entry.req, typeof entry.responseTime],
    [{ method: 'GET', path: '/sync/pull' }, 'number'],
  );
});

test('a 5xx is logged as an error with its cause', async t => {
  const { level, err } = await pushIntoFailingTable(t, createDrinkEntry());

  assert.equal(level, 50);
  assert.match(err.cause.message, /violates check constraint "failing"/);
});

test('the log of an SQL error holds no row values', async t => {
  const entry = createDrinkEntry();

  const logEntry = await pushIntoFailingTable(t, entry);

  assert.ok(!JSON.stringify(logEntry).includes(entry.id));
});

test('the log holds no code, token, password, address or request body', async () => {
  const user = await createUserWithPassword();
  const entry = createDrinkEntry();
  await user.api.push({ drinkEntries: [entry] });
  await user.api.sendRequest('GET', `/sync/pull?token=${user.accessToken}`);
  await api.signInWithPassword(user.email, PASSWORD);
  await api.refresh(user.refreshToken);
  await api.sendRequest('POST', '/auth/password', {
    rawBody: `{"a":${PASSWORD}`,
  });
  await api.getHealth();
  await waitForLogEntry(({ req }) => req?.path === '/health');

  const logText = server.logLines.join('');

  const secrets = [
    ...findMessages(user.email).map(({ code }) => `\\b${code}\\b`),
    user.accessToken,
    user.refreshToken,
    user.email,
    PASSWORD.slice(0, 7),
    entry.id,
  ];
  assert.doesNotMatch(logText, new RegExp(secrets.join('|')));
});
