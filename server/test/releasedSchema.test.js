import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import {
  allocateTemporaryDatabase,
  createDatabaseIfMissing,
  migrateDatabase,
  withClient,
} from '../dev/databases.js';
import { startInbox } from '../dev/inbox.js';
import { startLocalServer } from '../dev/localServer.js';
import { createApiClient } from './support/apiClient.js';

const readFixture = name =>
  readFileSync(new URL(`fixtures/${name}`, import.meta.url), 'utf8');

test('a database of the first release migrates and serves all its rows', async testContext => {
  const database = allocateTemporaryDatabase();
  await createDatabaseIfMissing(database.url);
  testContext.after(database.drop);
  await withClient(database.url, client =>
    client.query(readFixture('schema-1.sql')),
  );

  await migrateDatabase(database.url);

  const inbox = await startInbox();
  testContext.after(inbox.close);
  const server = await startLocalServer({
    environment: { DATABASE_URL: database.url, SMTP_URL: inbox.smtpUrl },
  });
  testContext.after(server.close);
  const api = createApiClient(server.url);
  const { body } = await api.signInWithPassword(
    'fixture@example.com',
    'correct horse battery',
  );
  assert.deepEqual(
    await api.withToken(body.accessToken).pullAll(),
    JSON.parse(readFixture('schema-1-rows.json')),
  );
});
