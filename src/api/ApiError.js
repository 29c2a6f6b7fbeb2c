/**
 * 'offline' also covers an unreachable server, and 'server' is any response
 * that no other kind describes.
 *
 * @typedef {'offline' | 'timeout' | 'rateLimited' | 'wrongCode' | 'wrongPassword'
 *   | 'invalidEmail' | 'mailFailed' | 'sessionEnded' | 'server'} ApiErrorKind
 */

/**
 * An expected failure of an API call. It holds nothing from the request or the
 * response body, so that it is safe in a log or a crash report.
 */
export class ApiError extends Error {
  /**
   * @param {ApiErrorKind} kind
   * @param {{retryAfterSeconds?: number}} [details] For 'rateLimited'.
   */
  constructor(kind, { retryAfterSeconds } = {}) {
    super(`The API call failed with kind "${kind}"`);
    this.name = 'ApiError';
    this.kind = kind;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
