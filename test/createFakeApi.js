import { ApiError } from '../src/api/ApiError';
import { createApiClient } from '../src/api/createApiClient';
import { createFailure, createFakeServer } from './sync/createFakeServer';

export { createFakeServer };

const RESPONSES_BY_FAILURE_KIND = {
  server: createFailure(500, 'internal_error'),
  mailFailed: createFailure(503, 'mail_unavailable'),
  rateLimited: createFailure(429, 'rate_limited', { 'retry-after': '60' }),
};

const copyAsJson = value => JSON.parse(JSON.stringify(value));

/**
 * The real API client, connected to a server in memory. Devices that are given
 * the same `server` sync with each other.
 */
export function createFakeApi({
  clock,
  tokenStore,
  server = createFakeServer({ clock }),
}) {
  let failureKind = null;
  let interceptRequest = null;

  function deliverRequest(request) {
    if (failureKind === 'offline' || failureKind === 'timeout') {
      throw new ApiError(failureKind);
    }
    return failureKind
      ? RESPONSES_BY_FAILURE_KIND[failureKind]
      : copyAsJson(server.handleRequest(copyAsJson(request)));
  }

  async function sendRequest(request) {
    return interceptRequest
      ? interceptRequest(request, () => deliverRequest(request))
      : deliverRequest(request);
  }

  return {
    ...createApiClient({ sendRequest, tokenStore }),
    server,

    /** Returns the code in the latest e-mail to any address. */
    getLastCode: server.getLastCode,

    /**
     * Fails every request, before it reaches the server, until called with null.
     *
     * @param {'offline' | 'timeout' | 'server' | 'mailFailed' | 'rateLimited' | null} kind
     */
    setFailure(kind) {
      failureKind = kind;
    },

    /**
     * Lets a test observe, delay or lose requests and responses.
     *
     * @param {((request: object, deliverRequest: () => object) => unknown) | null} interceptor
     *   Returns the response, or a promise of it.
     */
    setInterceptor(interceptor) {
      interceptRequest = interceptor;
    },
  };
}
