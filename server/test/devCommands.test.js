import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  allocateTemporaryDatabase,
  DEV_DATABASE_URL,
  queryCluster,
} from '../dev/databases.js';
import { createApiClient } from './support/apiClient.js';
import { startProcess } from './support/processes.js';
import { startTcpProxy } from './support/tcpProxy.js';

const DEV_COMMAND = [process.execPath, 'dev/startDevServer.js'];
const TEMPORARY_COMMAND = [process.execPath, 'dev/startTemporaryServer.js'];

/** Starts the dev server on a database that does not exist yet. */
async function startDevServer(t) {
  const database = allocateTemporaryDatabase();
  const server = startProcess(t, DEV_COMMAND, {
    DATABASE_URL: database.url,
    PORT: '0',
    INBOX_PORT: '0',
  });
  t.after(database.drop);
  const [, apiUrl, email, password] = await server.waitForOutput(
    /API: +(\S+)[^]*Test login: (\S+) \/ (\S+)\n/,
  );
  return { ...server, apiUrl, api: createApiClient(apiUrl), email, password };
}

async function startTemporaryServer(t, databaseUrl = DEV_DATABASE_URL) {
  const server = startProcess(t, TEMPORARY_COMMAND, {
    DATABASE_URL: databaseUrl,
  });
  const [line] = await server.waitForOutput(/^.*\n/);
  const { apiUrl, inboxUrl } = JSON.parse(line);
  return { ...server, inboxUrl, api: createApiClient(apiUrl) };
}

test('the dev server creates its database and accepts the printed login', async t => {
  const { api, email, password } = await startDevServer(t);

  const response = await api.signInWithPassword(email, password);

  assert.equal(response.status, 200);
});

test('the dev server prints a code that signs in', async t => {
  const { api, waitForOutput } = await startDevServer(t);

  await api.requestCode('a@example.com');

  const [, code] = await waitForOutput(/Code for a@example\.com: (\d{6})/);
  assert.equal((await api.verifyCode('a@example.com', code)).status, 200);
});

test('the dev server listens on loopback by default', async t => {
  const { apiUrl } = await startDevServer(t);

  assert.equal(new URL(apiUrl).hostname, '127.0.0.1');
});

test('without PostgreSQL, the dev server prints one line and exits with 0', async t => {
  const proxy = await startTcpProxy(t, DEV_DATABASE_URL);
  proxy.destroySockets();

  const { exitCode, output } = startProcess(t, DEV_COMMAND, {
    DATABASE_URL: proxy.url,
  });

  assert.equal(await exitCode, 0);
  assert.match(output.stdout + output.stderr, /^.*set DATABASE_URL=.*\n$/);
});

test("the temporary server's inbox lists messages newest first", async t => {
  const { api, inboxUrl } = await startTemporaryServer(t);
  await api.requestCode('first@example.com');
  await api.requestCode('second@example.com');

  const messages = await (await fetch(`${inboxUrl}/messages`)).json();

  assert.deepEqual(
    messages.map(message => [message.to, Object.keys(message)]),
    [
      ['second@example.com', ['to', 'subject', 'code', 'receivedAt']],
      ['first@example.com', ['to', 'subject', 'code', 'receivedAt']],
    ],
  );
});

test('the temporary server drops its database at SIGTERM', async t => {
  // The application name tells this server's database from those of other tests.
  const applicationName = `temporary-${process.pid}`;
  const serverUrl = new URL(DEV_DATABASE_URL);
  serverUrl.searchParams.set('application_name', applicationName);
  const server = await startTemporaryServer(t, serverUrl.href);
  await server.api.getHealth();
  const { rows } = await queryCluster(
    DEV_DATABASE_URL,
    `SELECT datname FROM pg_stat_activity WHERE application_name = $1`,
    [applicationName],
  );

  const exitCode = await server.stopProcess('SIGTERM');

  const { rowCount } = await queryCluster(
    DEV_DATABASE_URL,
    'SELECT FROM pg_database WHERE datname = $1',
    [rows[0].datname],
  );
  assert.deepEqual([exitCode, rowCount], [0, 0]);
});
