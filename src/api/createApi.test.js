import { once } from 'events';
import { createServer } from 'http';
import { inspect } from 'util';
import { createMemoryTokenStore } from '../../dev/standIns/createMemoryTokenStore';
import { createApi } from './createApi';

const EMAIL = 'first@example.com';

let httpServer;

/** Returns a client of a loopback server that answers with `handleRequest`. */
async function connectToServer(handleRequest) {
  httpServer = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const tokenStore = createMemoryTokenStore();
  await tokenStore.writeTokens({
    accessToken: 'secret-access',
    refreshToken: 'secret-refresh',
  });
  const baseUrl = `http://127.0.0.1:${httpServer.address().port}`;
  return createApi({ baseUrl, tokenStore });
}

const dropConnection = request => request.socket.destroy();

afterEach(() => {
  jest.useRealTimers();
  httpServer.close().closeAllConnections();
});

test('a dropped connection is "offline"', async () => {
  const api = await connectToServer(dropConnection);

  await expect(api.requestCode(EMAIL)).rejects.toMatchObject({
    kind: 'offline',
  });
});

test('a server that does not answer within 10 s is "timeout"', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  const api = await connectToServer(() => jest.advanceTimersByTime(10_000));

  await expect(api.requestCode(EMAIL)).rejects.toMatchObject({
    kind: 'timeout',
  });
});

test('an answer just within 10 s is accepted', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  const api = await connectToServer((request, response) => {
    jest.advanceTimersByTime(9_999);
    response.writeHead(204).end();
  });

  await expect(api.requestCode(EMAIL)).resolves.toBeUndefined();
});

test.each([
  [503, '{"code":"mail_unavailable"}', 'mailFailed'],
  [502, '<html>Bad gateway</html>', 'server'],
  [200, '<html>Sign in to the Wi-Fi</html>', 'server'],
])('status %d with the body %s is "%s"', async (status, body, kind) => {
  const api = await connectToServer((request, response) =>
    response.writeHead(status).end(body),
  );

  await expect(api.requestCode(EMAIL)).rejects.toMatchObject({ kind });
});

test('an error holds no token, code or password', async () => {
  const api = await connectToServer(dropConnection);

  const error = await api
    .setPassword('secret-code', 'secret-password')
    .catch(rejection => rejection);

  expect(error.name).toBe('ApiError');
  expect(inspect(error, { depth: null, showHidden: true })).not.toContain(
    'secret',
  );
});
