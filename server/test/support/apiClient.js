import assert from 'node:assert/strict';
import { getSchemaValidator, openApiDocument } from '../../src/openapi.js';
import { createChanges } from './fixtures.js';

const getReferenceName = ({ $ref }) => $ref.split('/').at(-1);

function findDocumentedResponse(method, path, status) {
  const { paths, components } = openApiDocument;
  const responses = paths[path]?.[method.toLowerCase()]?.responses;
  const response = responses?.[status];
  if (response) {
    return response.$ref
      ? components.responses[getReferenceName(response)]
      : response;
  }
  assert.ok(
    status >= 400 && ![401, 403, 429].includes(status),
    `openapi.yaml has no status ${status} for ${method} ${path}`,
  );
  return components.responses.Failure;
}

function assertMatchesContract(method, path, { status, body }) {
  const { content } = findDocumentedResponse(method, path, status);
  if (!content) {
    assert.equal(body, undefined);
    return;
  }
  const schemaName = getReferenceName(content['application/json'].schema);
  const validate = getSchemaValidator(schemaName);
  assert.ok(
    validate(body),
    `${method} ${path} violates ${schemaName}: ${JSON.stringify(validate.errors)}`,
  );
}

export function assertError(response, status, code) {
  assert.deepEqual([response.status, response.body?.code], [status, code]);
}

/** @returns {Record<number, number>} The number of responses by status. */
export function countStatuses(responses) {
  const counts = {};
  for (const { status } of responses) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

/** An HTTP client that checks every response against openapi.yaml. */
export function createApiClient(baseUrl, defaultHeaders = {}) {
  async function sendRequest(method, path, { body, rawBody, headers } = {}) {
    const url = new URL(path, baseUrl);
    const payload = rawBody ?? JSON.stringify(body);
    const httpResponse = await fetch(url, {
      method,
      body: payload,
      headers: {
        ...(payload !== undefined && { 'Content-Type': 'application/json' }),
        ...defaultHeaders,
        ...headers,
      },
    });
    const text = await httpResponse.text();
    const response = {
      status: httpResponse.status,
      headers: httpResponse.headers,
      body: text ? JSON.parse(text) : undefined,
    };
    assertMatchesContract(method, url.pathname, response);
    return response;
  }

  const post = (path, body) => sendRequest('POST', path, { body });
  const pull = since =>
    sendRequest('GET', since ? `/sync/pull?since=${since}` : '/sync/pull');

  /** Follows `cursor` to the last page and concatenates the rows. */
  async function pullAll(since) {
    const result = { settings: [], timeLabels: [], drinkEntries: [] };
    let page = { cursor: since, hasMore: true };
    while (page.hasMore) {
      const response = await pull(page.cursor);
      assert.equal(response.status, 200);
      page = response.body;
      for (const [collection, rows] of Object.entries(result)) {
        rows.push(...page[collection]);
      }
    }
    return result;
  }

  const withHeaders = headers =>
    createApiClient(baseUrl, { ...defaultHeaders, ...headers });

  return {
    sendRequest,
    pull,
    pullAll,
    withHeaders,
    withToken: token => withHeaders({ Authorization: `Bearer ${token}` }),
    requestCode: email => post('/auth/code/request', { email }),
    verifyCode: (email, code) => post('/auth/code/verify', { email, code }),
    signInWithPassword: (email, password) =>
      post('/auth/password', { email, password }),
    refresh: refreshToken => post('/auth/refresh', { refreshToken }),
    signOut: () => post('/auth/sign-out'),
    setPassword: (code, password) =>
      sendRequest('PUT', '/account/password', { body: { code, password } }),
    deleteAccount: () => sendRequest('DELETE', '/account'),
    push: changes => post('/sync/push', createChanges(changes)),
    getHealth: () => sendRequest('GET', '/health'),
  };
}
