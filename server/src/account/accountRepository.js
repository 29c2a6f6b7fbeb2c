/** @typedef {{userId: string, email: string, createdAt: string}} Account */

const ACCOUNT_COLUMNS =
  'id AS "userId", email, to_iso_string(created_at) AS "createdAt"';

/**
 * Finds or creates the account, and locks it until the transaction ends.
 *
 * @returns {Promise<Account>}
 */
export async function upsertAccount(database, email) {
  // DO NOTHING would neither return nor lock an existing row.
  const { rows } = await database.query(
    `INSERT INTO accounts (email) VALUES ($1)
     ON CONFLICT (email) DO UPDATE SET email = excluded.email
     RETURNING ${ACCOUNT_COLUMNS}`,
    [email],
  );
  return rows[0];
}

/** @returns {Promise<Account | undefined>} */
export async function findAccount(database, userId) {
  const { rows } = await database.query(
    `SELECT ${ACCOUNT_COLUMNS} FROM accounts WHERE id = $1`,
    [userId],
  );
  return rows[0];
}

/** @returns {Promise<string | null>} */
export async function findPasswordHash(database, email) {
  const { rows } = await database.query(
    'SELECT password_hash FROM accounts WHERE email = $1',
    [email],
  );
  return rows[0]?.password_hash ?? null;
}

/**
 * Blocks a password change or a deletion until the transaction ends.
 *
 * @returns {Promise<Account | undefined>} The account, if it still has
 *   `passwordHash`.
 */
export async function lockAccountWithPassword(database, email, passwordHash) {
  const { rows } = await database.query(
    `SELECT ${ACCOUNT_COLUMNS} FROM accounts
     WHERE email = $1 AND password_hash = $2 FOR SHARE`,
    [email, passwordHash],
  );
  return rows[0];
}

export async function updatePasswordHash(database, userId, passwordHash) {
  await database.query('UPDATE accounts SET password_hash = $2 WHERE id = $1', [
    userId,
    passwordHash,
  ]);
}

/** Foreign keys cascade to the sessions and the synced rows. */
export async function deleteAccount(database, userId) {
  await database.query(
    `WITH account AS (DELETE FROM accounts WHERE id = $1 RETURNING email)
     DELETE FROM email_codes WHERE email IN (SELECT email FROM account)`,
    [userId],
  );
}
