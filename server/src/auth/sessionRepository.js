import { createToken, hashToken } from './secrets.js';

const ACCESS_LIFETIME = '15 minutes';
const REFRESH_IDLE_LIFETIME = '90 days';

/** @typedef {{sessionId: string, userId: string}} Session */

/** @returns {Promise<{accessToken: string, refreshToken: string}>} */
export async function createSession(database, userId) {
  const accessToken = createToken();
  const refreshToken = createToken();
  await database.query(
    `INSERT INTO sessions (user_id, access_token_hash, access_expires_at,
                           refresh_token_hash, refresh_expires_at)
     VALUES ($1, $2, now() + $3::interval, $4, now() + $5::interval)`,
    [
      userId,
      hashToken(accessToken),
      ACCESS_LIFETIME,
      hashToken(refreshToken),
      REFRESH_IDLE_LIFETIME,
    ],
  );
  return { accessToken, refreshToken };
}

/** @returns {Promise<Session | undefined>} */
export async function findSession(database, accessToken) {
  const { rows } = await database.query({
    name: 'find-session',
    text: `SELECT id AS "sessionId", user_id AS "userId" FROM sessions
           WHERE access_token_hash = $1 AND access_expires_at > now()`,
    values: [hashToken(accessToken)],
  });
  return rows[0];
}

/**
 * The refresh token is not rotated: if the response were lost, the client would
 * be left with a revoked token.
 *
 * @returns {Promise<string | undefined>} The new access token, unless the
 *   session has ended.
 */
export async function refreshSession(database, refreshToken) {
  const accessToken = createToken();
  const { rowCount } = await database.query(
    `UPDATE sessions
     SET access_token_hash = $2, access_expires_at = now() + $3::interval,
         refresh_expires_at = now() + $4::interval
     WHERE refresh_token_hash = $1 AND refresh_expires_at > now()`,
    [
      hashToken(refreshToken),
      hashToken(accessToken),
      ACCESS_LIFETIME,
      REFRESH_IDLE_LIFETIME,
    ],
  );
  return rowCount === 1 ? accessToken : undefined;
}

export async function deleteSession(database, sessionId) {
  await database.query('DELETE FROM sessions WHERE id = $1', [sessionId]);
}

/** @param {Session} session The session to keep. */
export async function deleteOtherSessions(database, { userId, sessionId }) {
  await database.query('DELETE FROM sessions WHERE user_id = $1 AND id <> $2', [
    userId,
    sessionId,
  ]);
}

export async function deleteExpiredSessions(database) {
  await database.query(
    'DELETE FROM sessions WHERE refresh_expires_at <= now()',
  );
}
