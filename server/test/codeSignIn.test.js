import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { test } from 'node:test';
import { LOCAL_ENVIRONMENT } from '../dev/localServer.js';
import { createCode } from '../src/auth/secrets.js';
import { assertError, countStatuses } from './support/apiClient.js';
import { runInParallel, runInSequence } from './support/async.js';
import { createEmail, createWrongCode, MINUTE } from './support/fixtures.js';
import { startTestContext } from './support/testContext.js';

const { api, database, findMessages, receiveCode, signIn, startInstance } =
  await startTestContext();

test('the first verified code creates the account', async () => {
  const email = createEmail();
  const code = await receiveCode(email);

  const { body } = await api.verifyCode(email, code);

  assert.deepEqual(
    await database.query('SELECT id FROM accounts WHERE email = $1', [email]),
    [{ id: body.account.userId }],
  );
});

test('requesting a code creates no account', async () => {
  const email = createEmail();

  await api.requestCode(email);

  assert.deepEqual(await database.findTablesContaining(email), ['email_codes']);
});

test('a later sign-in returns the same account', async () => {
  const first = await signIn();

  const second = await signIn(first.email);

  assert.deepEqual(
    [second.userId, second.createdAt],
    [first.userId, first.createdAt],
  );
});

test('an address is trimmed and compared without case', async () => {
  const email = createEmail();
  await api.requestCode(` ${email.toUpperCase()}\n`);
  const [{ code }] = findMessages(email);

  const { body } = await api.verifyCode(`\tU${email.slice(1)} `, code);

  assert.equal(body.account.email, email);
});

for (const [description, email] of [
  ['an apostrophe and a plus sign', "o'brien+water@mail.example.com"],
  ['253 characters', `${'a'.repeat(63)}@${'b.'.repeat(91)}example`],
]) {
  test(`an address with ${description} can sign in`, async () => {
    const user = await signIn(email);

    assert.equal(user.email, email);
  });
}

test('known and unknown addresses get the same responses', async () => {
  const { email: knownEmail } = await signIn();
  await database.advanceTime(MINUTE);
  async function collectResponses(email) {
    const responses = [await api.requestCode(email)];
    const wrongCode = createWrongCode(findMessages(email)[0].code);
    responses.push(await api.requestCode(email));
    responses.push(await api.verifyCode(email, wrongCode));
    return responses.map(({ status, body }) => [status, body?.code]);
  }

  const knownResponses = await collectResponses(knownEmail);
  const unknownResponses = await collectResponses(createEmail());

  assert.deepEqual(knownResponses, unknownResponses);
});

test('a wrong code gets 401', async () => {
  const email = createEmail();
  const code = await receiveCode(email);

  const response = await api.verifyCode(email, createWrongCode(code));

  assertError(response, 401, 'invalid_code');
});

test('a code is not valid for another address', async () => {
  const code = await receiveCode(createEmail());

  const response = await api.verifyCode(createEmail(), code);

  assertError(response, 401, 'invalid_code');
});

for (const [ageMinutes, expectedStatus] of [
  [9.5, 200],
  [10, 401],
]) {
  test(`a code that is ${ageMinutes} minutes old gets ${expectedStatus}`, async () => {
    const email = createEmail();
    const code = await receiveCode(email);
    await database.advanceTime(ageMinutes * MINUTE);

    const response = await api.verifyCode(email, code);

    assert.equal(response.status, expectedStatus);
  });
}

test('a code sent 8 times in parallel signs in once', async () => {
  const email = createEmail();
  const code = await receiveCode(email);

  const responses = await runInParallel(8, () => api.verifyCode(email, code));

  assert.deepEqual(countStatuses(responses), { 200: 1, 401: 7 });
});

test('a new code invalidates the earlier one', async () => {
  const email = createEmail();
  const earlierCode = await receiveCode(email);
  await receiveCode(email);

  const response = await api.verifyCode(email, earlierCode);

  assertError(response, 401, 'invalid_code');
});

for (const [wrongCount, expectedStatus] of [
  [4, 200],
  [5, 401],
]) {
  test(`the right code after ${wrongCount} wrong attempts gets ${expectedStatus}`, async () => {
    const email = createEmail();
    const code = await receiveCode(email);
    await runInSequence(wrongCount, () =>
      api.verifyCode(email, createWrongCode(code)),
    );

    const response = await api.verifyCode(email, code);

    assert.equal(response.status, expectedStatus);
  });
}

test('a new code is valid after the earlier one ran out of attempts', async () => {
  const email = createEmail();
  const wrongCode = createWrongCode(await receiveCode(email));
  await runInSequence(5, () => api.verifyCode(email, wrongCode));

  const response = await api.verifyCode(email, await receiveCode(email));

  assert.equal(response.status, 200);
});

test('of 50 parallel guesses, five are compared with the code', async t => {
  const instance = await startInstance(t, {
    rateLimits: { wrongCodesPerAddress: { count: 50, windowSeconds: 60 } },
  });
  const email = createEmail();
  const wrongCode = createWrongCode(await receiveCode(email));

  await runInParallel(50, () => instance.api.verifyCode(email, wrongCode));

  assert.deepEqual(
    await database.query(
      'SELECT attempt_count FROM email_codes WHERE email = $1',
      [email],
    ),
    [{ attempt_count: 5 }],
  );
});

test('a code is stored as an HMAC under AUTH_SECRET', async () => {
  const email = createEmail();

  const code = await receiveCode(email);

  const expectedHmac = createHmac('sha256', LOCAL_ENVIRONMENT.AUTH_SECRET)
    .update(`${email}:${code}`)
    .digest();
  assert.deepEqual(
    await database.query('SELECT code_hmac FROM email_codes WHERE email = $1', [
      email,
    ]),
    [{ code_hmac: expectedHmac }],
  );
});

test('codes keep their leading zeros', () => {
  const codes = Array.from({ length: 1000 }, createCode);

  assert.deepEqual(new Set(codes.map(code => code.length)), new Set([6]));
  assert.ok(codes.some(code => code.startsWith('0')));
});
