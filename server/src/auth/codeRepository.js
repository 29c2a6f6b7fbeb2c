export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

/** Replaces the address's earlier code, if any. */
export async function saveCode(database, email, codeHmac) {
  await database.query(
    `INSERT INTO email_codes (email, code_hmac, expires_at)
     VALUES ($1, $2, now() + make_interval(mins => $3))
     ON CONFLICT (email) DO UPDATE
     SET code_hmac = excluded.code_hmac, expires_at = excluded.expires_at,
         attempt_count = 0, used = false`,
    [email, codeHmac, CODE_LIFETIME_MINUTES],
  );
}

/**
 * Counts the attempt, compares the code and marks it used in one statement, so
 * concurrent requests can neither exceed the attempts nor use a code twice.
 *
 * @returns {Promise<boolean>} Whether the code was valid.
 */
export async function redeemCode(database, email, codeHmac) {
  const { rows } = await database.query(
    `UPDATE email_codes
     SET attempt_count = attempt_count + 1, used = (code_hmac = $2)
     WHERE email = $1 AND NOT used AND attempt_count < $3
       AND expires_at > now()
     RETURNING used`,
    [email, codeHmac, MAX_ATTEMPT_COUNT],
  );
  return rows[0]?.used ?? false;
}

export async function deleteExpiredCodes(database) {
  await database.query('DELETE FROM email_codes WHERE expires_at <= now()');
}
