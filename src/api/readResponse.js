import { RESEND_WAIT_SECONDS } from '../domain/credentials';
import { ApiError } from './ApiError';

/**
 * @typedef {object} ApiRequest
 * @property {'GET' | 'POST' | 'PUT' | 'DELETE'} method
 * @property {keyof import('./schema').paths} path
 * @property {object} [query]
 * @property {object} [body]
 * @property {string} [accessToken]
 *
 * @typedef {{status: number, headers?: object, body?: any}} ApiResponse
 *
 * Resolves with any status. Rejects with an `ApiError` when none arrives.
 * @typedef {(request: ApiRequest) => Promise<ApiResponse>} Transport
 */

const KIND_BY_ERROR_CODE = new Map([
  ['invalid_code', 'wrongCode'],
  ['invalid_credentials', 'wrongPassword'],
  ['invalid_password', 'wrongPassword'],
  ['invalid_email', 'invalidEmail'],
  ['invalid_refresh_token', 'sessionEnded'],
  ['mail_unavailable', 'mailFailed'],
]);

/**
 * Returns the body of a successful response, and throws an `ApiError` for any
 * other. A page from a proxy is neither a success nor the end of the session,
 * whatever its status.
 *
 * @param {ApiResponse} response
 */
export function readResponse({ status, headers, body }) {
  if (status === 204) {
    return undefined;
  }
  if (status === 200 && typeof body === 'object') {
    return body;
  }
  if (status === 429) {
    const retryAfterSeconds =
      Number(headers['retry-after']) || RESEND_WAIT_SECONDS;
    throw new ApiError('rateLimited', { retryAfterSeconds });
  }
  throw new ApiError(KIND_BY_ERROR_CODE.get(body?.code) ?? 'server');
}
