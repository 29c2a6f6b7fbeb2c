import { once } from 'node:events';
import { createAuthService } from './auth/authService.js';
import { startExpiredRowCleanup } from './auth/expiredRowCleanup.js';
import { createMailer } from './auth/mailer.js';
import { createRateLimiters, DEFAULT_RATE_LIMITS } from './auth/rateLimits.js';
import { createDatabase } from './database.js';
import { createApp } from './http/app.js';
import { closeHttpServer, createHttpServer } from './http/httpServer.js';

const DEFAULT_TIMEOUTS = {
  statementMs: 5000,
  smtpMs: 5000,
  requestMs: 30_000,
  shutdownMs: 10_000,
};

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

  const httpServer = createHttpServer(app, requestMs);
  await once(httpServer.listen(config.PORT, config.HOST), 'listening');
  const { port } = httpServer.address();
  const stopCleanup = startExpiredRowCleanup(database, logger);
  logger.info({ host: config.HOST, port }, 'server listening');

  async function close() {
    logger.info('server stopping');
    await closeHttpServer(httpServer, shutdownMs);
    await stopCleanup();
    await database.close();
    mailer.close();
    logger.info('server stopped');
  }

  return { port, close };
}
