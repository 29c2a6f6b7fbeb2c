import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startInbox } from '../dev/inbox.js';
import { assertError } from './support/apiClient.js';
import { runInSequence } from './support/async.js';
import { createEmail, MINUTE } from './support/fixtures.js';
import { startTcpProxy } from './support/tcpProxy.js';
import { startTestContext } from './support/testContext.js';

const { api, database, environment, findMessages, receiveCode, startInstance } =
  await startTestContext();

async function startInstanceWithoutMail(t) {
  const proxy = await startTcpProxy(t, environment.SMTP_URL);
  proxy.destroySockets();
  return startInstance(t, { environment: { SMTP_URL: proxy.url } });
}

for (const part of ['subject', 'text', 'html']) {
  test(`the message's ${part} contains the code`, async () => {
    const email = createEmail();

    const code = await receiveCode(email);

    assert.ok(findMessages(email)[0].mail[part].includes(code));
  });
}

test('the message is from MAIL_FROM', async () => {
  const email = createEmail();

  await api.requestCode(email);

  assert.deepEqual(findMessages(email)[0].mail.from.value, [
    { name: 'Litremark', address: 'no-reply@litremark.example' },
  ]);
});

test('an unreachable mail server gives 503', async t => {
  const instance = await startInstanceWithoutMail(t);

  const response = await instance.api.requestCode(createEmail());

  assertError(response, 503, 'mail_unavailable');
});

test('a mail server that refuses the message gives 503', async t => {
  const inbox = await startInbox({
    onMessage: () => Promise.reject(new Error('Mailbox full')),
  });
  t.after(inbox.close);
  const instance = await startInstance(t, {
    environment: { SMTP_URL: inbox.smtpUrl },
  });

  const response = await instance.api.requestCode(createEmail());

  assertError(response, 503, 'mail_unavailable');
});

test('a mail server that does not answer gives 503', async t => {
  const proxy = await startTcpProxy(t, environment.SMTP_URL);
  proxy.dropTraffic();
  const instance = await startInstance(t, {
    environment: { SMTP_URL: proxy.url },
    timeouts: { smtpMs: 200 },
  });

  const response = await instance.api.requestCode(createEmail());

  assertError(response, 503, 'mail_unavailable');
});

for (const [failureCount, limit] of [
  [1, 'the 60 s wait'],
  [5, 'the hourly limit'],
]) {
  test(`a failed send does not count toward ${limit}`, async t => {
    const instance = await startInstanceWithoutMail(t);
    const email = createEmail();
    await runInSequence(failureCount, () => instance.api.requestCode(email));

    const response = await api.requestCode(email);

    assert.equal(response.status, 204);
  });
}

test('a failed send leaves the earlier code valid', async t => {
  const instance = await startInstanceWithoutMail(t);
  const email = createEmail();
  const code = await receiveCode(email);
  await database.advanceTime(MINUTE);
  await instance.api.requestCode(email);

  const response = await api.verifyCode(email, code);

  assert.equal(response.status, 200);
});
