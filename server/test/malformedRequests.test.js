import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { assertError } from './support/apiClient.js';
import {
  createChanges,
  createDrinkEntry,
  createEmail,
} from './support/fixtures.js';
import { startTestContext } from './support/testContext.js';

const { signIn } = await startTestContext();
const { api } = await signIn();

const validPush = createChanges({ drinkEntries: [createDrinkEntry()] });
const validJson = JSON.stringify(validPush);
const oversizedJson = validJson + ' '.repeat(256 * 1024);

const withFields = fields => ({ body: { ...validPush, ...fields } });
const withHeader = (name, value, rawBody = validJson) => ({
  rawBody,
  headers: { [name]: value },
});

const MALFORMED_PUSHES = {
  '400 malformed_json': {
    'truncated JSON': { rawBody: validJson.slice(0, -1) },
    'the body null': { rawBody: 'null' },
  },
  '400 invalid_request': {
    'an empty body': { rawBody: '' },
    'an array as its body': { body: [validPush] },
    'a missing collection': withFields({ settings: undefined }),
    'an object as a collection': withFields({ settings: {} }),
    'null as a row': withFields({ timeLabels: [null] }),
    'a row without an id': withFields({ timeLabels: [{}] }),
    'a numeric id': withFields({ timeLabels: [{ id: 1 }] }),
    'a userId': withFields({ userId: 'other' }),
    'deeply nested arrays': { rawBody: '['.repeat(1e5) + ']'.repeat(1e5) },
    'corrupt gzip data': withHeader('Content-Encoding', 'gzip'),
  },
  '413 payload_too_large': {
    'a body over 256 KiB': { rawBody: oversizedJson },
    'a gzip body that inflates past 256 KiB': withHeader(
      'Content-Encoding',
      'gzip',
      gzipSync(oversizedJson),
    ),
  },
  '415 unsupported_media_type': {
    'the type text/plain': withHeader('Content-Type', 'text/plain'),
    'an unparsable type': withHeader('Content-Type', ';;='),
    'an unknown charset': withHeader(
      'Content-Type',
      'application/json; charset=ebcdic',
    ),
    'an unknown encoding': withHeader('Content-Encoding', 'compress'),
  },
};

for (const [expected, requests] of Object.entries(MALFORMED_PUSHES)) {
  for (const [description, request] of Object.entries(requests)) {
    test(`a push with ${description} gets ${expected} and stores nothing`, async () => {
      const { status, body } = await api.sendRequest(
        'POST',
        '/sync/push',
        request,
      );

      assert.equal(`${status} ${body.code}`, expected);
      assert.deepEqual(await api.pullAll(), createChanges());
    });
  }
}

for (const query of [
  'since=',
  'since=null',
  'since[a]=1',
  'since=infinity',
  'since=1800000000000',
  'since=2027-01-21',
  'since=2027-02-30T00:00:00.000Z',
  'since=0000-01-01T00:00:00.000Z',
  'since=2027-01-21T00:00:00.000Z%00',
  'since=%E0%A4%A',
  'since=2027-01-21T00:00:00.000Z&since=2027-01-22T00:00:00.000Z',
]) {
  test(`a pull with ${query} gets 400 invalid_cursor`, async () => {
    const response = await api.sendRequest('GET', `/sync/pull?${query}`);

    assertError(response, 400, 'invalid_cursor');
  });
}

test('a pull with an unknown parameter gets 400', async () => {
  const response = await api.sendRequest('GET', '/sync/pull?userId=other');

  assertError(response, 400, 'invalid_request');
});

for (const email of [
  undefined,
  42,
  ['a@example.com'],
  '',
  'example.com',
  'a@example',
  'a..b@example.com',
  'a b@example.com',
  'a@example.com, b@example.com',
  'Name <a@example.com>',
  'a@example.com\r\nBcc: b@example.com',
  'a\u0000@example.com',
  `${'a'.repeat(243)}@example.com`,
]) {
  test(`the email ${JSON.stringify(email)?.slice(0, 40)} gets 400 invalid_email`, async () => {
    const response = await api.requestCode(email);

    assertError(response, 400, 'invalid_email');
  });
}

for (const code of [123456, '12345', '1234567', '12345a']) {
  test(`the code ${JSON.stringify(code)} gets 400`, async () => {
    const response = await api.verifyCode(createEmail(), code);

    assertError(response, 400, 'invalid_request');
  });
}

test('an object as the password gets 400', async () => {
  const response = await api.signInWithPassword(createEmail(), { length: 12 });

  assertError(response, 400, 'invalid_password');
});

test('a numeric refresh token gets 400', async () => {
  const response = await api.refresh(42);

  assertError(response, 400, 'invalid_request');
});

for (const path of [
  '/auth/code/request',
  '/auth/code/verify',
  '/auth/password',
  '/auth/refresh',
  '/sync/push',
]) {
  test(`POST ${path} without a body gets 415`, async () => {
    const response = await api.sendRequest('POST', path);

    assertError(response, 415, 'unsupported_media_type');
  });
}

for (const path of ['/', '/sync/other', '/%E0%A4%A']) {
  test(`the unknown path ${path} gets 404`, async () => {
    const response = await api.sendRequest('GET', path);

    assertError(response, 404, 'not_found');
  });
}

// A variant that reached a handler without validation would get 500.
for (const path of ['/SYNC/Push', '/sync/push/', '/sync//push']) {
  test(`a malformed push to ${path} gets a 4xx`, async () => {
    const { status } = await api.sendRequest('POST', path, { body: {} });

    assert.ok([400, 404].includes(status), `The status is ${status}`);
  });
}

test('an unsupported method gets 405 with the allowed ones', async () => {
  const response = await api.sendRequest('GET', '/sync/push');

  assertError(response, 405, 'method_not_allowed');
  assert.match(response.headers.get('Allow'), /^post$/i);
});

test('sign-out accepts the form content type that axios gives an empty POST', async () => {
  const user = await signIn();

  const response = await user.api.sendRequest('POST', '/auth/sign-out', {
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
  });

  assert.equal(response.status, 204);
});
