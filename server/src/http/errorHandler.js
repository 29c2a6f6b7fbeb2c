import { ApiError } from '../ApiError.js';

const CODE_BY_FIELD = new Map([
  ['/body/email', 'invalid_email'],
  ['/body/password', 'invalid_password'],
  ['/query/since', 'invalid_cursor'],
]);

const CODE_BY_STATUS = new Map([
  [404, 'not_found'],
  [405, 'method_not_allowed'],
  [413, 'payload_too_large'],
  [415, 'unsupported_media_type'],
]);

/** Converts an error from the body parser, the validator or a defect. */
function toApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.type === 'entity.parse.failed') {
    // The parser's own message quotes the body.
    return new ApiError(
      400,
      'malformed_json',
      'The request body is not a JSON object',
    );
  }
  if (error.status >= 400 && error.status < 500) {
    const code =
      CODE_BY_STATUS.get(error.status) ??
      CODE_BY_FIELD.get(error.errors?.[0]?.path) ??
      'invalid_request';
    return new ApiError(error.status, code, error.message, {
      headers: error.headers,
    });
  }
  return new ApiError(500, 'internal_error', 'Internal server error', {
    cause: error,
  });
}

export function handleUnknownPath(request) {
  throw new ApiError(404, 'not_found', `Unknown path ${request.path}`);
}

// Express recognises an error handler by its four parameters.
export function handleError(error, request, response, _next) {
  const apiError = toApiError(error);
  const { status, headers, code, message } = apiError;
  if (status >= 500) {
    response.err = apiError;
  }
  response.status(status).set(headers).json({ code, message });
}
