import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertError, countStatuses } from './support/apiClient.js';
import { runInParallel, runInSequence } from './support/async.js';
import {
  createEmail,
  createWrongCode,
  HOUR,
  MINUTE,
  PASSWORD,
  SECOND,
} from './support/fixtures.js';
import { startTestContext } from './support/testContext.js';

const {
  api,
  database,
  createUserWithPassword,
  findMessages,
  receiveCode,
  signIn,
  startInstance,
} = await startTestContext();

function sendWrongCodes(email, count) {
  return runInSequence(count, () => api.verifyCode(email, '000000'));
}

function sendWrongPasswords(email, count) {
  return runInSequence(count, () => api.signInWithPassword(email, 'wrong'));
}

test('a second code within 60 s gets 429', async () => {
  const email = createEmail();
  await api.requestCode(email);
  await database.advanceTime(50 * SECOND);

  const response = await api.requestCode(email);

  assertError(response, 429, 'rate_limited');
});

test('Retry-After is the remaining wait in seconds', async () => {
  const email = createEmail();
  await api.requestCode(email);
  await database.advanceTime(20 * SECOND);

  const { headers } = await api.requestCode(email);

  const seconds = Number(headers.get('Retry-After'));
  assert.ok(seconds > 20 && seconds <= 40, `Retry-After is ${seconds}`);
});

test('a refused request does not extend the 60 s wait', async () => {
  const email = createEmail();
  await api.requestCode(email);
  await database.advanceTime(30 * SECOND);
  await api.requestCode(email);
  await database.advanceTime(30 * SECOND);

  const response = await api.requestCode(email);

  assert.equal(response.status, 204);
});

test('parallel code requests send one message', async () => {
  const email = createEmail();

  await runInParallel(10, () => api.requestCode(email));

  assert.equal(findMessages(email).length, 1);
});

test('another spelling of the address shares its limit', async () => {
  const email = createEmail();
  await api.requestCode(email);

  const response = await api.requestCode(` ${email.toUpperCase()}`);

  assertError(response, 429, 'rate_limited');
});

test('a limit holds across instances', async t => {
  const instance = await startInstance(t);
  const email = createEmail();
  await api.requestCode(email);

  const response = await instance.api.requestCode(email);

  assertError(response, 429, 'rate_limited');
});

for (const [waitMinutes, expectedStatus] of [
  [55, 429],
  [56, 204],
]) {
  test(`a sixth code ${waitMinutes + 4} minutes after the first gets ${expectedStatus}`, async () => {
    const email = createEmail();
    await runInSequence(5, () => receiveCode(email));
    await database.advanceTime(waitMinutes * MINUTE);

    const response = await api.requestCode(email);

    assert.equal(response.status, expectedStatus);
  });
}

for (const [wrongCount, waitHours, expectedStatus] of [
  [9, 0, 200],
  [10, 23, 429],
  [10, 24, 200],
]) {
  test(`the right code ${waitHours} hours after ${wrongCount} wrong ones gets ${expectedStatus}`, async () => {
    const email = createEmail();
    await sendWrongCodes(email, wrongCount);
    await database.advanceTime(waitHours * HOUR);

    const response = await api.verifyCode(email, await receiveCode(email));

    assert.equal(response.status, expectedStatus);
  });
}

test('a right code does not count as a wrong one', async () => {
  const email = createEmail();
  await sendWrongCodes(email, 9);
  await signIn(email);

  const response = await api.verifyCode(email, await receiveCode(email));

  assert.equal(response.status, 200);
});

test('of 50 parallel guesses at a code, 40 get 429', async () => {
  const email = createEmail();
  const wrongCode = createWrongCode(await receiveCode(email));

  const responses = await runInParallel(50, () =>
    api.verifyCode(email, wrongCode),
  );

  assert.deepEqual(countStatuses(responses), { 401: 10, 429: 40 });
});

test('setting a password shares the limit on wrong codes', async () => {
  const user = await signIn();
  await sendWrongCodes(user.email, 10);
  const code = await receiveCode(user.email);

  const response = await user.api.setPassword(code, PASSWORD);

  assertError(response, 429, 'rate_limited');
});

for (const [wrongCount, waitMinutes, expectedStatus] of [
  [9, 0, 200],
  [10, 59, 429],
  [10, 60, 200],
]) {
  test(`the right password ${waitMinutes} minutes after ${wrongCount} wrong ones gets ${expectedStatus}`, async () => {
    const { email } = await createUserWithPassword();
    await sendWrongPasswords(email, wrongCount);
    await database.advanceTime(waitMinutes * MINUTE);

    const response = await api.signInWithPassword(email, PASSWORD);

    assert.equal(response.status, expectedStatus);
  });
}

test('a right password does not count as a wrong one', async () => {
  const { email } = await createUserWithPassword();

  const responses = await runInSequence(11, () =>
    api.signInWithPassword(email, PASSWORD),
  );

  assert.deepEqual(countStatuses(responses), { 200: 11 });
});

test('an unknown address has the same limit on wrong passwords', async () => {
  const email = createEmail();

  const responses = await runInParallel(15, () =>
    api.signInWithPassword(email, 'wrong'),
  );

  assert.deepEqual(countStatuses(responses), { 401: 10, 429: 5 });
});

test('a password reset lifts the limit on wrong passwords', async () => {
  const user = await signIn();
  await sendWrongPasswords(user.email, 10);
  await user.api.setPassword(await receiveCode(user.email), PASSWORD);

  const response = await api.signInWithPassword(user.email, PASSWORD);

  assert.equal(response.status, 200);
});
