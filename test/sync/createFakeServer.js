import { v4 as createUuid } from 'uuid';
import {
  CODE_LENGTH,
  RESEND_WAIT_SECONDS,
  isValidEmail,
  isValidPassword,
  normalizeEmail,
} from '../../src/domain/credentials';
import { createFakeRowStore } from './createFakeRowStore';

const CODE_LIFETIME_MS = 10 * 60_000;
const ACCESS_LIFETIME_MS = 15 * 60_000;
const MAX_CODE_ATTEMPTS = 5;
const MAX_PUSH_ROW_COUNT = 500;

const NO_CONTENT = { status: 204 };
const createSuccess = body => ({ status: 200, body });

export function createFailure(status, code, headers = {}) {
  return { status, headers, body: { code, message: code } };
}

/**
 * The server's HTTP contract in memory. Of its rate limits, only the wait
 * between two codes is modelled.
 *
 * @param {{clock: {getNow: () => number}, pageSize?: number}} options
 */
export function createFakeServer({ clock, pageSize }) {
  const accountsByEmail = new Map();
  const codesByEmail = new Map();
  const rejectedIds = new Set();
  let sessions = [];
  let sentCodeCount = 0;
  let lastCode = null;

  function issueAccessToken(session) {
    session.accessToken = createUuid();
    session.expiresAt = clock.getNow() + ACCESS_LIFETIME_MS;
    return session.accessToken;
  }

  function createSession(account) {
    const session = { account, refreshToken: createUuid() };
    sessions.push(session);
    const { userId, email, createdAt } = account;
    return createSuccess({
      accessToken: issueAccessToken(session),
      refreshToken: session.refreshToken,
      account: { userId, email, createdAt },
    });
  }

  function findSession(accessToken) {
    return sessions.find(session => session.accessToken === accessToken);
  }

  function removeSessions(isRemoved) {
    sessions = sessions.filter(session => !isRemoved(session));
  }

  function findOrCreateAccount(email) {
    if (!accountsByEmail.has(email)) {
      accountsByEmail.set(email, {
        userId: createUuid(),
        email,
        createdAt: new Date(clock.getNow()).toISOString(),
        rowStore: createFakeRowStore(),
      });
    }
    return accountsByEmail.get(email);
  }

  function issueCode(email) {
    sentCodeCount += 1;
    lastCode = String(482_915 + sentCodeCount * 7919).slice(-CODE_LENGTH);
    codesByEmail.set(email, {
      code: lastCode,
      sentAt: clock.getNow(),
      attemptCount: 0,
    });
    return lastCode;
  }

  function redeemCode(email, code) {
    const entry = codesByEmail.get(email);
    if (!entry) {
      return false;
    }
    const isValid =
      entry.code === code &&
      entry.attemptCount < MAX_CODE_ATTEMPTS &&
      clock.getNow() < entry.sentAt + CODE_LIFETIME_MS;
    entry.attemptCount = isValid ? MAX_CODE_ATTEMPTS : entry.attemptCount + 1;
    return isValid;
  }

  const signInRoutes = {
    'POST /auth/code/request'(email) {
      const sentAt = codesByEmail.get(email)?.sentAt ?? -Infinity;
      const waitSeconds =
        RESEND_WAIT_SECONDS - Math.floor((clock.getNow() - sentAt) / 1000);
      if (waitSeconds > 0) {
        const headers = { 'retry-after': String(waitSeconds) };
        return createFailure(429, 'rate_limited', headers);
      }
      issueCode(email);
      return NO_CONTENT;
    },
    'POST /auth/code/verify': (email, { code }) =>
      redeemCode(email, code)
        ? createSession(findOrCreateAccount(email))
        : createFailure(401, 'invalid_code'),
    'POST /auth/password'(email, { password }) {
      const account = accountsByEmail.get(email);
      return account?.password === password
        ? createSession(account)
        : createFailure(401, 'invalid_credentials');
    },
  };

  const authorizedRoutes = {
    'POST /auth/sign-out'(session) {
      removeSessions(other => other === session);
      return NO_CONTENT;
    },
    'PUT /account/password'(session, { body }) {
      const { account } = session;
      if (!isValidPassword(body.password)) {
        return createFailure(400, 'invalid_password');
      }
      if (!redeemCode(account.email, body.code)) {
        return createFailure(403, 'invalid_code');
      }
      account.password = body.password;
      removeSessions(other => other.account === account && other !== session);
      return NO_CONTENT;
    },
    'DELETE /account'({ account }) {
      accountsByEmail.delete(account.email);
      removeSessions(other => other.account === account);
      return NO_CONTENT;
    },
    'POST /sync/push': ({ account }, { body }) =>
      Object.values(body).flat().length > MAX_PUSH_ROW_COUNT
        ? createFailure(400, 'too_many_rows')
        : createSuccess(account.rowStore.pushRows(body, rejectedIds)),
    'GET /sync/pull': ({ account }, { query }) =>
      createSuccess(account.rowStore.pullRows(query.since, pageSize)),
  };

  function refreshSession({ refreshToken }) {
    const session = sessions.find(other => other.refreshToken === refreshToken);
    return session
      ? createSuccess({ accessToken: issueAccessToken(session) })
      : createFailure(401, 'invalid_refresh_token');
  }

  function handleRequest(request) {
    const { method, path, body, accessToken } = request;
    const route = `${method} ${path}`;
    if (route === 'POST /auth/refresh') {
      return refreshSession(body);
    }
    if (route in signInRoutes) {
      return isValidEmail(body.email)
        ? signInRoutes[route](normalizeEmail(body.email), body)
        : createFailure(400, 'invalid_email');
    }
    const session = findSession(accessToken);
    return session?.expiresAt > clock.getNow()
      ? authorizedRoutes[route](session, request)
      : createFailure(401, 'invalid_access_token');
  }

  return {
    handleRequest,

    /** Returns a new code for `email`, without the wait between two codes. */
    issueCode,
    getLastCode: () => lastCode,
    findSessionEmail: accessToken => findSession(accessToken).account.email,
    getSessionCount: () => sessions.length,

    /** Creates the account if necessary. */
    setPassword(email, password) {
      findOrCreateAccount(email).password = password;
    },
    /** Returns the account's rows in `table`, tombstones included. */
    listRows: (email, table) =>
      accountsByEmail.get(email)?.rowStore.listRows(table) ?? [],
    /** Add an id to this set to have its row rejected as invalid. */
    rejectedIds,

    expireAccessTokens() {
      sessions.forEach(session => {
        session.expiresAt = -Infinity;
      });
    },
    revokeSessions: () => removeSessions(() => true),
  };
}
