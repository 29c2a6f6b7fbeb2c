import assert from 'node:assert/strict';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { startLocalServer } from '../dev/localServer.js';
import { createApiClient } from './support/apiClient.js';
import { createDrinkEntries, createRowOfEachKind } from './support/fixtures.js';
import { startServerProcess } from './support/processes.js';
import { startTestContext } from './support/testContext.js';

const { api, database, environment, signIn, startInstance } =
  await startTestContext();

test('a large pull is compressed for a client that accepts gzip', async () => {
  const user = await signIn();
  await user.api.push({ drinkEntries: createDrinkEntries(50) });

  const { headers } = await user.api
    .withHeaders({ 'Accept-Encoding': 'gzip' })
    .pull();

  assert.equal(headers.get('Content-Encoding'), 'gzip');
});

for (const [name, expectedValue] of [
  ['Cache-Control', /^no-store$/],
  ['Strict-Transport-Security', /^max-age=/],
  ['X-Content-Type-Options', /^nosniff$/],
]) {
  test(`a response has the header ${name}`, async () => {
    const { headers } = await api.getHealth();

    assert.match(headers.get(name), expectedValue);
  });
}

test('a request whose body stalls gets 408', async t => {
  const instance = await startInstance(t, { timeouts: { requestMs: 200 } });
  const socket = connect(new URL(instance.url).port, '127.0.0.1');

  socket.write(
    'POST /auth/refresh HTTP/1.1\r\nHost: localhost\r\n' +
      'Content-Type: application/json\r\nContent-Length: 100\r\n\r\n{',
  );

  assert.match(await text(socket), /^HTTP\/1\.1 408 /);
});

for (const signal of ['SIGTERM', 'SIGINT']) {
  test(`at ${signal}, a running push finishes and the process exits with 0`, async t => {
    const user = await signIn();
    const server = await startServerProcess(t, environment);

    const { push } = await database.lockAccount(user.userId, async () => {
      const request = server.api
        .withToken(user.accessToken)
        .push(createRowOfEachKind());
      await database.waitForBlockedQueries(1);
      server.stopProcess(signal);
      await server.waitForOutput(/server stopping/);
      return { push: request };
    });

    assert.equal((await push).status, 200);
    assert.equal(await server.exitCode, 0);
  });
}

test('a request that outlasts the shutdown timeout is disconnected', async () => {
  const user = await signIn();
  const server = await startLocalServer({
    environment,
    timeouts: { shutdownMs: 50 },
  });
  const client = createApiClient(server.url).withToken(user.accessToken);

  const { closing } = await database.lockAccount(user.userId, async () => {
    const push = client.push(createRowOfEachKind());
    await database.waitForBlockedQueries(1);
    const serverClosing = server.close();

    await assert.rejects(push, { message: 'fetch failed' });
    return { closing: serverClosing };
  });
  await closing;
});
