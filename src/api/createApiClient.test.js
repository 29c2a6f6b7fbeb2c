import { createMemoryTokenStore } from '../../dev/standIns/createMemoryTokenStore';
import { createFakeApi } from '../../test/createFakeApi';
import {
  EMAIL,
  delayNextResponse,
  recordRequests,
} from '../../test/sync/syncHelpers';

let api;
let tokenStore;

const countRefreshes = requests =>
  requests.filter(({ path }) => path === '/auth/refresh').length;

function replaceResponse(path, response) {
  api.setInterceptor((request, deliverRequest) =>
    request.path === path ? response : deliverRequest(),
  );
}

beforeEach(async () => {
  tokenStore = createMemoryTokenStore();
  api = createFakeApi({ clock: { getNow: () => 0 }, tokenStore });
  await api.saveSession(
    await api.signInWithCode(EMAIL, api.server.issueCode(EMAIL)),
  );
  api.server.expireAccessTokens();
});

test('concurrent 401 responses share one refresh', async () => {
  const requests = recordRequests({ api });

  await Promise.all([
    api.pullRows(null),
    api.pullRows(null),
    api.pullRows(null),
  ]);

  expect(countRefreshes(requests)).toBe(1);
});

test("a 401 that arrives after another request's refresh needs none", async () => {
  const handledRequest = delayNextResponse({ api }, '/sync/pull');
  const delayedPull = api.pullRows(null);
  const releaseResponse = await handledRequest;
  await api.pullRows(null);
  const requests = recordRequests({ api });

  releaseResponse();
  await delayedPull;

  expect(countRefreshes(requests)).toBe(0);
});

test('the refreshed token serves later requests', async () => {
  await api.pullRows(null);
  const requests = recordRequests({ api });

  await api.pullRows(null);

  expect(requests).toHaveLength(1);
});

test('a second 401 after a successful refresh does not end the session', async () => {
  replaceResponse('/sync/pull', {
    status: 401,
    body: { code: 'invalid_access_token' },
  });

  await expect(api.pullRows(null)).rejects.toMatchObject({ kind: 'server' });
});

test.each([
  ['a 503', { status: 503, body: { code: 'database_unavailable' } }],
  ["a proxy's 401", { status: 401, body: '<html>' }],
  ["a proxy's 200", { status: 200, body: '<html>' }],
])('%s from the refresh does not end the session', async (_, response) => {
  replaceResponse('/auth/refresh', response);

  await expect(api.pullRows(null)).rejects.toMatchObject({ kind: 'server' });
});

test('a failed refresh is tried again by the next request', async () => {
  replaceResponse('/auth/refresh', { status: 500 });
  await expect(api.pullRows(null)).rejects.toThrow();
  api.setInterceptor(null);

  await expect(api.pullRows(null)).resolves.toMatchObject({ hasMore: false });
});

test('a refresh that outlives its session stores no token', async () => {
  const handledRefresh = delayNextResponse({ api }, '/auth/refresh');
  const delayedPull = api.pullRows(null);
  const releaseResponse = await handledRefresh;
  await api.removeSession();

  releaseResponse();
  await delayedPull;

  expect(await tokenStore.readTokens()).toBeNull();
});
