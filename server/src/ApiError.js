/** An error that becomes the response `{code, message}`. */
export class ApiError extends Error {
  name = 'ApiError';

  /**
   * @param {number} status
   * @param {string} code A value of `ErrorCode` in openapi.yaml.
   * @param {string} message
   * @param {{cause?: Error, headers?: Record<string, string>}} [options]
   */
  constructor(status, code, message, { cause, headers = {} } = {}) {
    super(message, { cause });
    this.status = status;
    this.code = code;
    this.headers = headers;
  }
}
