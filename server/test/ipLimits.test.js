import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { assertError, countStatuses } from './support/apiClient.js';
import { runInParallel } from './support/async.js';
import { createEmail, PASSWORD } from './support/fixtures.js';
import { startServerProcess } from './support/processes.js';
import { startTestContext } from './support/testContext.js';

const { database, environment, startInstance } = await startTestContext();

const SINGLE_REQUEST = { count: 1, windowSeconds: 60 };
const rateLimits = {
  codeRequestsPerIp: SINGLE_REQUEST,
  signInAttemptsPerIp: SINGLE_REQUEST,
};

function attemptSignInFrom(api, forwardedFor) {
  return api
    .withHeaders({ 'X-Forwarded-For': forwardedFor })
    .verifyCode(createEmail(), '000000');
}

beforeEach(() => database.query('DELETE FROM rate_limits'));

test('in production, one IP address can request 50 codes', async t => {
  const { api } = await startServerProcess(t, environment);

  const responses = await runInParallel(51, () =>
    api.requestCode(createEmail()),
  );

  assert.deepEqual(countStatuses(responses), { 204: 50, 429: 1 });
});

test('in production, one IP address can attempt 100 sign-ins', async t => {
  const { api } = await startServerProcess(t, environment);

  const responses = await runInParallel(101, () =>
    api.verifyCode(createEmail(), '000000'),
  );

  assert.deepEqual(countStatuses(responses), { 401: 100, 429: 1 });
});

test('code and password sign-ins share the limit per IP address', async t => {
  const { api } = await startInstance(t, { rateLimits });
  await api.verifyCode(createEmail(), '000000');

  const response = await api.signInWithPassword(createEmail(), PASSWORD);

  assertError(response, 429, 'rate_limited');
});

test('without TRUST_PROXY, X-Forwarded-For is ignored', async t => {
  const { api } = await startInstance(t, { rateLimits });
  await attemptSignInFrom(api, '192.0.2.1');

  const response = await attemptSignInFrom(api, '192.0.2.2');

  assertError(response, 429, 'rate_limited');
});

for (const [firstHeader, secondHeader, expectedStatus] of [
  ['192.0.2.1', '192.0.2.2', 401],
  ['192.0.2.1', '192.0.2.1', 429],
  ['192.0.2.1', '192.0.2.99, 192.0.2.1', 429],
  ['192.0.2.1', '::ffff:192.0.2.1', 429],
  ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', 429],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', 401],
  ['not-an-address', 'nor-this', 429],
]) {
  test(`behind one proxy, "${secondHeader}" after "${firstHeader}" gets ${expectedStatus}`, async t => {
    const { api } = await startInstance(t, {
      rateLimits,
      environment: { TRUST_PROXY: '1' },
    });
    await attemptSignInFrom(api, firstHeader);

    const response = await attemptSignInFrom(api, secondHeader);

    assert.equal(response.status, expectedStatus);
  });
}
