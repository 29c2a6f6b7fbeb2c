import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertError } from './support/apiClient.js';
import { waitUntil } from './support/async.js';
import {
  createDrinkEntry,
  createEmail,
  createRowOfEachKind,
  LATER,
} from './support/fixtures.js';
import { startServerProcess } from './support/processes.js';
import { startTcpProxy } from './support/tcpProxy.js';
import { startTestContext } from './support/testContext.js';

const { api, database, environment, receiveCode, signIn, startInstance } =
  await startTestContext();

/** A server process, so that an unhandled error would end it. */
async function startServerBehindProxy(t) {
  const proxy = await startTcpProxy(t, database.url);
  const server = await startServerProcess(t, {
    ...environment,
    DATABASE_URL: proxy.url,
  });
  return { proxy, server };
}

function waitUntilHealthy(client) {
  return waitUntil(async () => (await client.getHealth()).status === 200);
}

test('the health check gets 200 when the database answers', async () => {
  const { status, body } = await api.getHealth();

  assert.deepEqual([status, body], [200, { status: 'ok' }]);
});

test('while the database is down, every call gets 503 and none 401', async t => {
  const user = await signIn();
  const { proxy, server } = await startServerBehindProxy(t);
  const client = server.api.withToken(user.accessToken);
  proxy.destroySockets();

  const responses = [
    await client.getHealth(),
    await client.pull(),
    await client.refresh(user.refreshToken),
    await client.requestCode(createEmail()),
    await client.verifyCode(createEmail(), '000000'),
  ];

  for (const response of responses) {
    assertError(response, 503, 'database_unavailable');
  }
});

test('sync works again after the database comes back', async t => {
  const user = await signIn();
  const { proxy, server } = await startServerBehindProxy(t);
  const client = server.api.withToken(user.accessToken);
  const changes = createRowOfEachKind();
  await client.push(changes);
  proxy.destroySockets();
  await client.getHealth();

  proxy.restore();
  await waitUntilHealthy(client);

  assert.deepEqual(await client.pullAll(), changes);
});

test('a server started while the database is down becomes healthy later', async t => {
  const proxy = await startTcpProxy(t, database.url);
  proxy.destroySockets();
  const server = await startServerProcess(t, {
    ...environment,
    DATABASE_URL: proxy.url,
  });

  proxy.restore();

  assert.equal((await server.api.getHealth()).status, 200);
});

for (const [description, interrupt] of [
  ['terminated by PostgreSQL', () => database.terminateServerConnections()],
  ['lost on the network', proxy => proxy.destroySockets()],
]) {
  test(`a connection ${description} within a transaction gives 503 and the server continues`, async t => {
    const { email, userId } = await signIn();
    const { proxy, server } = await startServerBehindProxy(t);
    const code = await receiveCode(email);

    const response = await database.lockAccount(userId, async () => {
      const request = server.api.verifyCode(email, code);
      await database.waitForBlockedQueries(1);
      await interrupt(proxy);
      return request;
    });

    assertError(response, 503, 'database_unavailable');
    proxy.restore();
    await waitUntilHealthy(server.api);
  });
}

test('a push that exceeds the statement timeout gets 503 and stores nothing', async t => {
  const user = await signIn();
  const instance = await startInstance(t, { timeouts: { statementMs: 500 } });
  const entry = createDrinkEntry();
  await user.api.push({ drinkEntries: [entry] });
  const expectedRows = await user.api.pullAll();

  const response = await database.lockDrinkEntry(entry.id, () =>
    instance.api.withToken(user.accessToken).push({
      ...createRowOfEachKind(),
      drinkEntries: [createDrinkEntry(), { ...entry, updatedAt: LATER }],
    }),
  );

  assertError(response, 503, 'database_unavailable');
  assert.deepEqual(await user.api.pullAll(), expectedRows);
});

test('a connection that stops answering gives 503', async t => {
  const proxy = await startTcpProxy(t, database.url);
  const instance = await startInstance(t, {
    environment: { DATABASE_URL: proxy.url },
    timeouts: { statementMs: 500 },
  });
  await waitUntilHealthy(instance.api);
  proxy.dropTraffic();

  const response = await instance.api.getHealth();

  assertError(response, 503, 'database_unavailable');
});

test('an unexpected SQL error gets 500 without its details', async t => {
  const user = await signIn();
  await database.query('ALTER TABLE settings RENAME TO renamed');
  t.after(() => database.query('ALTER TABLE renamed RENAME TO settings'));

  const { status, body } = await user.api.pull();

  assert.deepEqual(
    [status, body],
    [500, { code: 'internal_error', message: 'Internal server error' }],
  );
});
