import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../ApiError.js';
import { computeHmac } from './secrets.js';

const HOUR_SECONDS = 60 * 60;
const DAY_SECONDS = 24 * HOUR_SECONDS;

/** Each window starts at its first request. */
export const DEFAULT_RATE_LIMITS = {
  resendsPerAddress: { count: 1, windowSeconds: 60 },
  codesPerAddress: { count: 5, windowSeconds: HOUR_SECONDS },
  wrongCodesPerAddress: { count: 10, windowSeconds: DAY_SECONDS },
  wrongPasswordsPerAddress: { count: 10, windowSeconds: HOUR_SECONDS },
  codeRequestsPerIp: { count: 50, windowSeconds: HOUR_SECONDS },
  signInAttemptsPerIp: { count: 100, windowSeconds: HOUR_SECONDS },
};

/**
 * The subject is an e-mail address or an IP address.
 *
 * @typedef {object} RateLimiter
 * @property {(subject: string) => Promise<void>} consume Counts one request and
 *   throws a 429 ApiError if that exceeds the limit.
 * @property {(subject: string) => Promise<unknown>} refund Undoes one `consume`.
 * @property {(subject: string) => Promise<unknown>} reset Ends the window.
 */

function throwLimiterError(rejection) {
  if (!(rejection instanceof RateLimiterRes)) {
    throw rejection;
  }
  const seconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
  throw new ApiError(
    429,
    'rate_limited',
    `Too many requests; retry after ${seconds} s`,
    { headers: { 'Retry-After': String(seconds) } },
  );
}

/** @returns {RateLimiter} */
function createRateLimiter({ database, secret, name, count, windowSeconds }) {
  const limiter = new RateLimiterPostgres({
    storeClient: database,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: count,
    duration: windowSeconds,
  });
  // A counter outlives a deleted account, so its key must not be the address.
  const getKey = subject => computeHmac(secret, subject).toString('base64url');

  return {
    async consume(subject) {
      await limiter.consume(getKey(subject)).catch(throwLimiterError);
    },
    refund: subject => limiter.reward(getKey(subject)),
    reset: subject => limiter.delete(getKey(subject)),
  };
}

/** @returns {Record<keyof typeof DEFAULT_RATE_LIMITS, RateLimiter>} */
export function createRateLimiters({ database, secret, limits }) {
  return Object.fromEntries(
    Object.entries(limits).map(([name, limit]) => [
      name,
      createRateLimiter({ database, secret, name, ...limit }),
    ]),
  );
}

export async function deleteExpiredCounters(database) {
  await database.query('DELETE FROM rate_limits WHERE expire <= $1', [
    Date.now(),
  ]);
}
