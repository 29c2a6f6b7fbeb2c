import axios from 'axios';
import { ApiError } from './ApiError';
import { createApiClient } from './createApiClient';

const REQUEST_TIMEOUT_MS = 10_000;

/** @typedef {ReturnType<typeof createApiClient>} Api */

/**
 * Creates the client of the server at `baseUrl`. A call rejects with an
 * `ApiError`, or with the token store's own error when the keychain fails.
 *
 * @param {object} options
 * @param {string} options.baseUrl
 * @param {import('../services/interfaces').TokenStore} options.tokenStore
 * @returns {Api}
 */
export function createApi({ baseUrl, tokenStore }) {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: () => true,
  });

  /** @type {import('./readResponse').Transport} */
  async function sendRequest({ method, path, query, body, accessToken }) {
    try {
      const { status, headers, data } = await http.request({
        method,
        url: path,
        params: query,
        data: body,
        headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
      });
      return { status, headers, body: data };
    } catch (error) {
      // The axios error holds the token and the body, so it is not passed on.
      throw new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'offline');
    }
  }

  return createApiClient({ sendRequest, tokenStore });
}
