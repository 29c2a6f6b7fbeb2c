import {
  findAccount,
  findPasswordHash,
  lockAccountWithPassword,
  updatePasswordHash,
  upsertAccount,
} from '../account/accountRepository.js';
import { ApiError } from '../ApiError.js';
import { redeemCode, saveCode } from './codeRepository.js';
import { hashPassword, verifyPassword } from './passwords.js';
import { createInvalidAccessTokenError } from './requireSession.js';
import { computeHmac, createCode } from './secrets.js';
import { createSession, deleteOtherSessions } from './sessionRepository.js';

function createInvalidCodeError(status) {
  return new ApiError(
    status,
    'invalid_code',
    'The code is wrong, expired, used or out of attempts',
  );
}

function createInvalidCredentialsError() {
  return new ApiError(
    401,
    'invalid_credentials',
    'The email and password do not match an account',
  );
}

/**
 * Every `email` parameter is trimmed and in lower case.
 *
 * A limit on wrong attempts is consumed before the check and refunded after a
 * success. Counting only afterwards would let concurrent guesses exceed it.
 */
export function createAuthService({ database, mailer, limiters, secret }) {
  const computeCodeHmac = (email, code) =>
    computeHmac(secret, `${email}:${code}`);

  async function sendNewCode(email) {
    await limiters.codesPerAddress.consume(email);
    const code = createCode();
    try {
      // In this order, a failed send leaves the earlier code valid.
      await mailer.sendCode(email, code);
      await saveCode(database, email, computeCodeHmac(email, code));
    } catch (error) {
      await limiters.codesPerAddress.refund(email);
      throw error;
    }
  }

  async function requestCode(email) {
    await limiters.resendsPerAddress.consume(email);
    try {
      await sendNewCode(email);
    } catch (error) {
      await limiters.resendsPerAddress.reset(email);
      throw error;
    }
  }

  async function attemptCode(email, code) {
    await limiters.wrongCodesPerAddress.consume(email);
    const codeHmac = computeCodeHmac(email, code);
    const isValid = await redeemCode(database, email, codeHmac);
    if (isValid) {
      await limiters.wrongCodesPerAddress.refund(email);
    }
    return isValid;
  }

  async function signInWithCode(email, code) {
    if (!(await attemptCode(email, code))) {
      throw createInvalidCodeError(401);
    }
    return database.runTransaction(async transaction => {
      const account = await upsertAccount(transaction, email);
      const tokens = await createSession(transaction, account.userId);
      return { ...tokens, account };
    });
  }

  async function signInWithPassword(email, password) {
    await limiters.wrongPasswordsPerAddress.consume(email);
    const passwordHash = await findPasswordHash(database, email);
    if (!(await verifyPassword(password, passwordHash))) {
      throw createInvalidCredentialsError();
    }
    await limiters.wrongPasswordsPerAddress.refund(email);

    return database.runTransaction(async transaction => {
      // The password may have been reset while it was being verified.
      const account = await lockAccountWithPassword(
        transaction,
        email,
        passwordHash,
      );
      if (!account) {
        throw createInvalidCredentialsError();
      }
      const tokens = await createSession(transaction, account.userId);
      return { ...tokens, account };
    });
  }

  /** @param {import('./sessionRepository.js').Session} session */
  async function setPassword(session, code, password) {
    const account = await findAccount(database, session.userId);
    if (!account) {
      throw createInvalidAccessTokenError();
    }
    // Not 401, which tells the client to refresh its access token.
    if (!(await attemptCode(account.email, code))) {
      throw createInvalidCodeError(403);
    }
    const passwordHash = await hashPassword(password);
    await database.runTransaction(async transaction => {
      await updatePasswordHash(transaction, session.userId, passwordHash);
      await deleteOtherSessions(transaction, session);
    });
    await limiters.wrongPasswordsPerAddress.reset(account.email);
  }

  return { requestCode, signInWithCode, signInWithPassword, setPassword };
}
