import assert from 'node:assert/strict';
import { after } from 'node:test';
import { startInbox } from '../../dev/inbox.js';
import { startLocalServer } from '../../dev/localServer.js';
import { createApiClient } from './apiClient.js';
import { createEmail, MINUTE, PASSWORD } from './fixtures.js';
import { createTestDatabase } from './testDatabase.js';

/** Starts a database, an inbox and a server for the tests of one file. */
export async function startTestContext() {
  const database = await createTestDatabase();
  const inbox = await startInbox();
  const environment = { DATABASE_URL: database.url, SMTP_URL: inbox.smtpUrl };

  async function startServer(options = {}) {
    const logLines = [];
    const { url, close } = await startLocalServer({
      ...options,
      environment: {
        ...environment,
        LOG_LEVEL: 'info',
        ...options.environment,
      },
      logDestination: { write: line => logLines.push(line) },
    });
    return { url, close, logLines, api: createApiClient(url) };
  }

  const server = await startServer();
  const { api } = server;
  after(async () => {
    await server.close();
    await inbox.close();
    await database.close();
  });

  /** Starts another server on the same database for the duration of a test. */
  async function startInstance(testContext, options) {
    const instance = await startServer(options);
    testContext.after(instance.close);
    return instance;
  }

  const findMessages = email =>
    inbox.messages.filter(message => message.to === email);

  /** Requests a code, after the resend wait if there was an earlier one. */
  async function receiveCode(email) {
    if (findMessages(email).length > 0) {
      await database.advanceTime(MINUTE);
    }
    assert.equal((await api.requestCode(email)).status, 204);
    return findMessages(email)[0].code;
  }

  /** @returns The session's fields, and in `api` a client with its token. */
  async function signIn(email = createEmail()) {
    const response = await api.verifyCode(email, await receiveCode(email));
    assert.equal(response.status, 200);
    const { accessToken, refreshToken, account } = response.body;
    return {
      ...account,
      accessToken,
      refreshToken,
      api: api.withToken(accessToken),
    };
  }

  async function createUserWithPassword(password = PASSWORD) {
    const user = await signIn();
    const code = await receiveCode(user.email);
    assert.equal((await user.api.setPassword(code, password)).status, 204);
    return user;
  }

  return {
    api,
    server,
    database,
    environment,
    startInstance,
    findMessages,
    receiveCode,
    signIn,
    createUserWithPassword,
  };
}
