import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  allocateTemporaryDatabase,
  createDatabaseIfMissing,
  createTemporaryDatabase,
  withClient,
} from '../dev/databases.js';
import { LOCAL_ENVIRONMENT } from '../dev/localServer.js';
import { startProcess } from './support/processes.js';

const START_COMMAND = [process.execPath, 'src/index.js'];
const MIGRATE_COMMAND = ['npm', 'run', 'migrate'];

test('starting without configuration exits and names each required variable', async t => {
  const { exitCode, output } = startProcess(t, START_COMMAND, {});

  assert.equal(await exitCode, 1);
  assert.deepEqual(output.stderr.match(/[A-Z]+_[A-Z]+/g), [
    'AUTH_SECRET',
    'DATABASE_URL',
    'MAIL_FROM',
    'SMTP_URL',
  ]);
});

test('starting with invalid values exits and names each variable, without its value', async t => {
  const { exitCode, output } = startProcess(t, START_COMMAND, {
    ...LOCAL_ENVIRONMENT,
    AUTH_SECRET: 'short-hunter2',
    DATABASE_URL: 'postgres://user:hunter2#@127.0.0.1/litremark',
    MAIL_FROM: 'Litremark',
    PORT: '65536',
    SMTP_URL: 'https://user:hunter2@127.0.0.1',
    TRUST_PROXY: 'true',
  });

  assert.equal(await exitCode, 1);
  assert.deepEqual(output.stderr.match(/[A-Z_]{4,}|hunter2/g), [
    'AUTH_SECRET',
    'DATABASE_URL',
    'MAIL_FROM',
    'PORT',
    'SMTP_URL',
    'TRUST_PROXY',
  ]);
});

test('SIGTERM to npm start shuts the server down', async t => {
  const { url, drop } = await createTemporaryDatabase();
  t.after(drop);
  const { output, stopProcess, waitForOutput } = startProcess(
    t,
    ['npm', 'start'],
    {
      ...LOCAL_ENVIRONMENT,
      DATABASE_URL: url,
      SMTP_URL: 'smtp://127.0.0.1',
      LOG_LEVEL: 'info',
    },
  );
  await waitForOutput(/server listening/);

  await stopProcess('SIGTERM');

  assert.match(output.stdout, /server stopped/);
});

test('npm run migrate creates the schema, and a second run keeps its rows', async t => {
  const { url, drop } = allocateTemporaryDatabase();
  await createDatabaseIfMissing(url);
  t.after(drop);
  const query = sql => withClient(url, client => client.query(sql));
  const runMigrations = () =>
    startProcess(t, MIGRATE_COMMAND, { DATABASE_URL: url }).exitCode;
  await runMigrations();
  await query(`INSERT INTO accounts (email) VALUES ('a@example.com')`);

  const exitCode = await runMigrations();

  assert.equal(exitCode, 0);
  assert.equal((await query('SELECT FROM accounts')).rowCount, 1);
});
