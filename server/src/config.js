import { cleanEnv, host, makeValidator, str } from 'envalid';

const MIN_SECRET_LENGTH = 32;
const MAX_PORT = 65535;
const MAX_PROXY_COUNT = 10;

// These messages omit the value, which can contain a password.

function createUrlValidator(protocols) {
  return makeValidator(value => {
    if (!protocols.some(protocol => value.startsWith(`${protocol}://`))) {
      throw new Error(`must start with ${protocols.join(':// or ')}://`);
    }
    if (!URL.canParse(value)) {
      throw new Error('must be a URL, with its password percent-encoded');
    }
    return value;
  });
}

function createIntegerValidator(maximum) {
  return makeValidator(value => {
    if (!/^\d+$/.test(value) || Number(value) > maximum) {
      throw new Error(`must be an integer from 0 to ${maximum}`);
    }
    return Number(value);
  });
}

const secret = makeValidator(value => {
  if (value.length < MIN_SECRET_LENGTH) {
    throw new Error(`must have at least ${MIN_SECRET_LENGTH} characters`);
  }
  return value;
});

const mailbox = makeValidator(value => {
  if (!/\S@\S/.test(value)) {
    throw new Error('must contain an e-mail address');
  }
  return value;
});

const postgresUrl = createUrlValidator(['postgres', 'postgresql']);
const smtpUrl = createUrlValidator(['smtp', 'smtps']);
const port = createIntegerValidator(MAX_PORT);
const proxyCount = createIntegerValidator(MAX_PROXY_COUNT);

/**
 * @typedef {object} Config
 * @property {string} DATABASE_URL
 * @property {string} AUTH_SECRET
 * @property {string} SMTP_URL
 * @property {string} MAIL_FROM
 * @property {string} HOST
 * @property {number} PORT 0 selects any free port.
 * @property {number} TRUST_PROXY Number of reverse proxies before the server.
 * @property {string} LOG_LEVEL
 */

/**
 * Lists every missing or invalid variable and exits with code 1 if there is
 * one.
 *
 * @param {Record<string, string | undefined>} environment
 * @returns {Config}
 */
export function loadConfig(environment) {
  return cleanEnv(environment, {
    DATABASE_URL: postgresUrl({ desc: 'postgres://user:password@host/name' }),
    AUTH_SECRET: secret({ desc: 'generate with: openssl rand -base64 32' }),
    SMTP_URL: smtpUrl({ desc: 'smtps://user:password@host' }),
    MAIL_FROM: mailbox({ desc: 'Litremark <address>' }),
    HOST: host({ default: '0.0.0.0' }),
    PORT: port({ default: 3000 }),
    TRUST_PROXY: proxyCount({ default: 0 }),
    LOG_LEVEL: str({
      choices: ['info', 'warn', 'error', 'silent'],
      default: 'info',
    }),
  });
}
