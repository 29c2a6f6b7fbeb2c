import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import { openApiDocument } from '../src/openapi.js';
import { assertError } from './support/apiClient.js';
import { DAY, MINUTE } from './support/fixtures.js';
import { startTestContext } from './support/testContext.js';

const { api, database, signIn, startInstance } = await startTestContext();

for (const [path, operations] of Object.entries(openApiDocument.paths)) {
  for (const [method, { security }] of Object.entries(operations)) {
    const inheritsAccessToken = security === undefined;
    if (inheritsAccessToken) {
      test(`${method.toUpperCase()} ${path} without a token gets 401`, async () => {
        const response = await api.sendRequest(method.toUpperCase(), path);

        assertError(response, 401, 'invalid_access_token');
      });
    }
  }
}

for (const header of ['Bearer', 'Bearer unknown', 'Basic dXNlcjpwYXNz']) {
  test(`the header "Authorization: ${header}" gets 401`, async () => {
    const response = await api.withHeaders({ Authorization: header }).pull();

    assertError(response, 401, 'invalid_access_token');
  });
}

for (const kind of ['access', 'refresh']) {
  test(`the ${kind} token has 256 bits`, async () => {
    const user = await signIn();

    assert.equal(Buffer.from(user[`${kind}Token`], 'base64url').length, 32);
  });

  test(`the ${kind} token is stored as SHA-256`, async () => {
    const user = await signIn();

    const rows = await database.query(
      `SELECT ${kind}_token_hash AS hash FROM sessions WHERE user_id = $1`,
      [user.userId],
    );

    const hash = createHash('sha256').update(user[`${kind}Token`]).digest();
    assert.deepEqual(rows, [{ hash }]);
  });
}

test('a refresh token is not an access token', async () => {
  const { refreshToken } = await signIn();

  const response = await api.withToken(refreshToken).pull();

  assertError(response, 401, 'invalid_access_token');
});

test('an access token is not a refresh token', async () => {
  const { accessToken } = await signIn();

  const response = await api.refresh(accessToken);

  assertError(response, 401, 'invalid_refresh_token');
});

for (const [ageMinutes, expectedStatus] of [
  [14.5, 200],
  [15, 401],
]) {
  test(`an access token that is ${ageMinutes} minutes old gets ${expectedStatus}`, async () => {
    const user = await signIn();
    await database.advanceTime(ageMinutes * MINUTE);

    const response = await user.api.pull();

    assert.equal(response.status, expectedStatus);
  });
}

test('a refresh replaces an expired access token', async () => {
  const user = await signIn();
  await database.advanceTime(15 * MINUTE);

  const { body } = await api.refresh(user.refreshToken);

  assert.equal((await api.withToken(body.accessToken).pull()).status, 200);
  assert.equal((await user.api.pull()).status, 401);
});

test('a refresh can be repeated after a lost response', async () => {
  const user = await signIn();
  await api.refresh(user.refreshToken);

  const { body } = await api.refresh(user.refreshToken);

  assert.equal((await api.withToken(body.accessToken).pull()).status, 200);
});

for (const [idleDays, expectedStatus] of [
  [89.5, 200],
  [90.5, 401],
]) {
  test(`a refresh after ${idleDays} idle days gets ${expectedStatus}`, async () => {
    const user = await signIn();
    await database.advanceTime(idleDays * DAY);

    const response = await api.refresh(user.refreshToken);

    assert.equal(response.status, expectedStatus);
  });
}

test('a refresh extends the session', async () => {
  const user = await signIn();
  await database.advanceTime(89 * DAY);
  await api.refresh(user.refreshToken);
  await database.advanceTime(89 * DAY);

  const response = await api.refresh(user.refreshToken);

  assert.equal(response.status, 200);
});

test('sign-out revokes both tokens at once', async () => {
  const user = await signIn();

  await user.api.signOut();

  assert.equal((await user.api.pull()).status, 401);
  assert.equal((await api.refresh(user.refreshToken)).status, 401);
});

test('sign-out takes effect on an instance that has seen the token', async t => {
  const user = await signIn();
  const otherApi = (await startInstance(t)).api.withToken(user.accessToken);
  assert.equal((await otherApi.pull()).status, 200);

  await user.api.signOut();

  assert.equal((await otherApi.pull()).status, 401);
});

test("sign-out keeps the account's other sessions", async () => {
  const user = await signIn();
  const otherDevice = await signIn(user.email);

  await user.api.signOut();

  assert.equal((await otherDevice.api.pull()).status, 200);
});
