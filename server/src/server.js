import { once } from 'node:events';
import { createServer } from 'node:http';
import { createAuthService } from './auth/authService.js';
import { startExpiredRowCleanup } from './auth/expiredRowCleanup.js';
import { createMailer } from './auth/mailer.js';
import { createRateLimiters, DEFAULT_RATE_LIMITS } from './auth/rateLimits.js';
import { createDatabase } from './database.js';
import { createApp } from './http/app.js';

const DEFAULT_TIMEOUTS = {
  statementMs: 5000,
  smtpMs: 5000,
  requestMs: 30_000,
  shutdownMs: 10_000,
};
// Longer than a load balancer's usual 60 s, so that the balancer closes first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const TIMEOUT_CHECK_INTERVAL_MS = 1000;
const IDLE_CHECK_INTERVAL_MS = 20;

/** Lets running requests finish, for at most `timeoutMs`. */
async function drainConnections(httpServer, timeoutMs) {
  // close() alone ends only the connections that are idle when it is called.
  const idleCheck = setInterval(
    () => httpServer.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  const deadline = setTimeout(
    () => httpServer.closeAllConnections(),
    timeoutMs,
  );
  await once(httpServer.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(deadline);
}

/**
 * @param {object} options
 * @param {import('./config.js').Config} options.config
 * @param {import('pino').Logger} options.logger
 * @param {Partial<typeof DEFAULT_RATE_LIMITS>} [options.rateLimits]
 * @param {Partial<typeof DEFAULT_TIMEOUTS>} [options.timeouts]
 * @returns {Promise<{port: number, close: () => Promise<void>}>}
 */
export async function startServer({ config, logger, rateLimits, timeouts }) {
  const { statementMs, smtpMs, requestMs, shutdownMs } = {
    ...DEFAULT_TIMEOUTS,
    ...timeouts,
  };
  const secret = config.AUTH_SECRET;

  const database = createDatabase({
    url: config.DATABASE_URL,
    statementTimeoutMs: statementMs,
    logger,
  });
  const mailer = createMailer({
    url: config.SMTP_URL,
    from: config.MAIL_FROM,
    timeoutMs: smtpMs,
  });
  const limiters = createRateLimiters({
    database,
    secret,
    limits: { ...DEFAULT_RATE_LIMITS, ...rateLimits },
  });
  const authService = createAuthService({ database, mailer, limiters, secret });
  const app = createApp({
    database,
    authService,
    limiters,
    logger,
    proxyCount: config.TRUST_PROXY,
  });

  const httpServer = createServer(
    {
      requestTimeout: requestMs,
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
      connectionsCheckingInterval: TIMEOUT_CHECK_INTERVAL_MS,
    },
    app,
  );
  await once(httpServer.listen(config.PORT, config.HOST), 'listening');
  const { port } = httpServer.address();
  const stopCleanup = startExpiredRowCleanup(database, logger);
  logger.info({ host: config.HOST, port }, 'server listening');

  async function close() {
    logger.info('server stopping');
    await drainConnections(httpServer, shutdownMs);
    await stopCleanup();
    await database.close();
    mailer.close();
    logger.info('server stopped');
  }

  return { port, close };
}
