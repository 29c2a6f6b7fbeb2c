import { ApiError } from './ApiError';
import { createSessionTokens } from './createSessionTokens';
import { readResponse } from './readResponse';

/**
 * @typedef {import('./schema').components['schemas']} Schemas
 * @typedef {import('../services/interfaces').Tokens} Tokens
 */

/**
 * The API's operations and its token handling, over any transport.
 *
 * @param {object} options
 * @param {import('./readResponse').Transport} options.sendRequest
 * @param {import('../services/interfaces').TokenStore} options.tokenStore
 */
export function createApiClient({ sendRequest, tokenStore }) {
  const sessionTokens = createSessionTokens(tokenStore);
  const renewalsByRefreshToken = new Map();

  async function sendPublic(path, body) {
    return readResponse(await sendRequest({ method: 'POST', path, body }));
  }

  async function renewAccessToken({ accessToken: expiredToken, refreshToken }) {
    // A refresh revokes the previous access token, so a 401 that arrives after
    // another request's refresh must use that result.
    const storedTokens = await sessionTokens.readTokens();
    if (
      storedTokens?.refreshToken === refreshToken &&
      storedTokens.accessToken !== expiredToken
    ) {
      return storedTokens.accessToken;
    }
    const { accessToken } = await sendPublic('/auth/refresh', { refreshToken });
    await sessionTokens.updateAccessToken({ accessToken, refreshToken });
    return accessToken;
  }

  function shareRenewal(tokens) {
    const { refreshToken } = tokens;
    if (!renewalsByRefreshToken.has(refreshToken)) {
      renewalsByRefreshToken.set(
        refreshToken,
        renewAccessToken(tokens).finally(() =>
          renewalsByRefreshToken.delete(refreshToken),
        ),
      );
    }
    return renewalsByRefreshToken.get(refreshToken);
  }

  async function sendWithTokens(request, tokens) {
    const response = await sendRequest({
      ...request,
      accessToken: tokens.accessToken,
    });
    if (response.status !== 401) {
      return readResponse(response);
    }
    const accessToken = await shareRenewal(tokens);
    return readResponse(await sendRequest({ ...request, accessToken }));
  }

  async function sendAuthorized(request) {
    const tokens = await sessionTokens.readTokens();
    if (!tokens) {
      throw new ApiError('sessionEnded');
    }
    return sendWithTokens(request, tokens);
  }

  return {
    /** @returns {Promise<void>} */
    requestCode: email => sendPublic('/auth/code/request', { email }),

    /**
     * Creates a session, which later calls use only after `saveSession`.
     *
     * @returns {Promise<Schemas['Session']>}
     */
    signInWithCode: (email, code) =>
      sendPublic('/auth/code/verify', { email, code }),

    /** @returns {Promise<Schemas['Session']>} As `signInWithCode`. */
    signInWithPassword: (email, password) =>
      sendPublic('/auth/password', { email, password }),

    /** @param {Tokens} session */
    saveSession: ({ accessToken, refreshToken }) =>
      sessionTokens.writeTokens({ accessToken, refreshToken }),

    /**
     * Removes the saved session from the keychain, without a request.
     *
     * @type {() => Promise<Tokens | null>}
     */
    removeSession: sessionTokens.removeTokens,

    /** @param {Tokens} session Need not be the saved one. */
    revokeSession: session =>
      sendWithTokens({ method: 'POST', path: '/auth/sign-out' }, session),

    /** @returns {Promise<void>} */
    setPassword: (code, password) =>
      sendAuthorized({
        method: 'PUT',
        path: '/account/password',
        body: { code, password },
      }),

    /** @returns {Promise<void>} */
    deleteAccount: () => sendAuthorized({ method: 'DELETE', path: '/account' }),

    /**
     * @param {Schemas['PushRequest']} rowsByTable At most 500 rows in all.
     * @returns {Promise<Schemas['PushResponse']>}
     */
    pushRows: rowsByTable =>
      sendAuthorized({ method: 'POST', path: '/sync/push', body: rowsByTable }),

    /**
     * @param {string | null} cursor Null requests the first page.
     * @returns {Promise<Schemas['PullResponse']>}
     */
    pullRows: cursor =>
      sendAuthorized({
        method: 'GET',
        path: '/sync/pull',
        query: cursor ? { since: cursor } : {},
      }),
  };
}
