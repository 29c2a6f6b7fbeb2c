import assert from 'node:assert/strict';
import { test } from 'node:test';
import argon2 from 'argon2';
import { assertError } from './support/apiClient.js';
import { createEmail, createWrongCode, PASSWORD } from './support/fixtures.js';
import { startTestContext } from './support/testContext.js';

const { api, database, createUserWithPassword, receiveCode, signIn } =
  await startTestContext();

const NEW_PASSWORD = 'another long password';
const ARGON2_PARAMETERS = /^\$argon2id\$v=19\$m=19456,t=2,p=1\$/;

async function setPassword(user, password) {
  return user.api.setPassword(await receiveCode(user.email), password);
}

test('the right password signs in to the same account', async () => {
  const { email, userId } = await createUserWithPassword();

  const { body } = await api.signInWithPassword(email.toUpperCase(), PASSWORD);

  assert.equal(body.account.userId, userId);
});

test('a wrong password gets 401', async () => {
  const { email } = await createUserWithPassword();

  const response = await api.signInWithPassword(email, `${PASSWORD} `);

  assertError(response, 401, 'invalid_credentials');
});

for (const [description, getEmail] of [
  ['an unknown address', createEmail],
  ['an account without a password', async () => (await signIn()).email],
]) {
  test(`${description} gets the same 401 as a wrong password`, async () => {
    const { email } = await createUserWithPassword();
    const expected = await api.signInWithPassword(email, NEW_PASSWORD);

    const actual = await api.signInWithPassword(await getEmail(), PASSWORD);

    assert.deepEqual([actual.status, actual.body], [401, expected.body]);
  });

  test(`${description} is checked against a hash of the same cost`, async t => {
    const email = await getEmail();
    const verify = t.mock.method(argon2, 'verify');

    await api.signInWithPassword(email, PASSWORD);

    assert.match(verify.mock.calls[0].arguments[0], ARGON2_PARAMETERS);
  });
}

test('a password is stored as Argon2id with 19 MiB, t=2, p=1', async () => {
  const { userId } = await createUserWithPassword();

  const [account] = await database.query(
    'SELECT password_hash FROM accounts WHERE id = $1',
    [userId],
  );

  assert.match(account.password_hash, ARGON2_PARAMETERS);
});

test('composed and decomposed accents are the same password', async () => {
  const password = 'café crème brûlée';
  const { email } = await createUserWithPassword(password.normalize('NFC'));

  const response = await api.signInWithPassword(
    email,
    password.normalize('NFD'),
  );

  assert.equal(response.status, 200);
});

for (const [length, expectedStatus, expectedCode] of [
  [11, 400, 'invalid_password'],
  [12, 204],
  [128, 204],
  [129, 400, 'invalid_password'],
]) {
  test(`setting a password of ${length} characters gets ${expectedStatus}`, async () => {
    const user = await signIn();

    const { status, body } = await setPassword(user, '💧'.repeat(length));

    assert.deepEqual([status, body?.code], [expectedStatus, expectedCode]);
  });
}

test('a refused password leaves the code usable', async () => {
  const user = await signIn();
  const code = await receiveCode(user.email);
  await user.api.setPassword(code, 'too short');

  const response = await user.api.setPassword(code, PASSWORD);

  assert.equal(response.status, 204);
});

test('setting a password with a wrong code gets 403', async () => {
  const user = await signIn();
  const code = await receiveCode(user.email);

  const response = await user.api.setPassword(createWrongCode(code), PASSWORD);

  assertError(response, 403, 'invalid_code');
});

test('a wrong code leaves the password unchanged', async () => {
  const user = await createUserWithPassword();
  await user.api.setPassword('000000', NEW_PASSWORD);

  const response = await api.signInWithPassword(user.email, PASSWORD);

  assert.equal(response.status, 200);
});

test('the code that signed in cannot also set a password', async () => {
  const email = createEmail();
  const code = await receiveCode(email);
  const { body } = await api.verifyCode(email, code);

  const response = await api
    .withToken(body.accessToken)
    .setPassword(code, PASSWORD);

  assertError(response, 403, 'invalid_code');
});

test('a code for another address cannot set a password', async () => {
  const user = await signIn();
  const code = await receiveCode(createEmail());

  const response = await user.api.setPassword(code, PASSWORD);

  assertError(response, 403, 'invalid_code');
});

test('a reset invalidates the earlier password', async () => {
  const user = await createUserWithPassword();
  await setPassword(user, NEW_PASSWORD);

  const response = await api.signInWithPassword(user.email, PASSWORD);

  assertError(response, 401, 'invalid_credentials');
});

test("setting a password revokes only the account's other sessions", async () => {
  const user = await signIn();
  const otherDevice = await signIn(user.email);
  const otherUser = await signIn();

  await setPassword(user, PASSWORD);

  assert.equal((await api.refresh(otherDevice.refreshToken)).status, 401);
  assert.equal((await user.api.pull()).status, 200);
  assert.equal((await otherUser.api.pull()).status, 200);
});

test('a sign-in that races a reset gets no session with the old password', async () => {
  const { email, userId } = await createUserWithPassword();

  const { pendingSignIn } = await database.holdLock(
    'UPDATE accounts SET password_hash = $2 WHERE id = $1',
    [userId, await argon2.hash(NEW_PASSWORD)],
    async () => {
      const request = api.signInWithPassword(email, PASSWORD);
      await database.waitForBlockedQueries(1);
      return { pendingSignIn: request };
    },
  );

  assertError(await pendingSignIn, 401, 'invalid_credentials');
});
