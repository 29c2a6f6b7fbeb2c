import { loadConfig } from '../src/config.js';
import { createLogger } from '../src/logger.js';
import { startServer } from '../src/server.js';

/** The secret and the test login are public, hence the loopback address. */
export const LOCAL_ENVIRONMENT = {
  AUTH_SECRET: 'litremark-secret-for-local-development-only',
  MAIL_FROM: 'Litremark <no-reply@litremark.example>',
  HOST: '127.0.0.1',
  PORT: '0',
  LOG_LEVEL: 'warn',
};

// Locally, every user has the same IP address.
const LOCAL_IP_LIMIT = { count: 1_000_000, windowSeconds: 60 };

/**
 * Starts the production server with local defaults. It logs to stderr.
 *
 * @param {object} options
 * @param {Record<string, string>} options.environment DATABASE_URL, SMTP_URL
 *   and any default to override.
 * @param {import('pino').DestinationStream} [options.logDestination]
 * @param {object} [options.rateLimits] See `startServer`.
 * @param {object} [options.timeouts] See `startServer`.
 * @returns {Promise<{url: string, close: () => Promise<void>}>}
 */
export async function startLocalServer({
  environment,
  logDestination = process.stderr,
  rateLimits,
  timeouts,
}) {
  const config = loadConfig({ ...LOCAL_ENVIRONMENT, ...environment });
  const { port, close } = await startServer({
    config,
    logger: createLogger(config.LOG_LEVEL, logDestination),
    rateLimits: {
      codeRequestsPerIp: LOCAL_IP_LIMIT,
      signInAttemptsPerIp: LOCAL_IP_LIMIT,
      ...rateLimits,
    },
    timeouts,
  });
  const host = config.HOST.includes(':') ? `[${config.HOST}]` : config.HOST;
  return { url: `http://${host}:${port}`, close };
}
