import { ApiError } from '../ApiError.js';
import { findSession } from './sessionRepository.js';

const BEARER_PATTERN = /^Bearer (\S+)$/i;

export function createInvalidAccessTokenError() {
  return new ApiError(
    401,
    'invalid_access_token',
    'The access token is missing, expired or revoked',
    { headers: { 'WWW-Authenticate': 'Bearer' } },
  );
}

/** Sets `response.locals.session`, the only source of a request's user id. */
export function requireSession(database) {
  return async (request, response, next) => {
    const token = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
    const session = token && (await findSession(database, token));
    if (!session) {
      throw createInvalidAccessTokenError();
    }
    response.locals.session = session;
    next();
  };
}
