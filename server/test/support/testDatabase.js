import pg from 'pg';
import { createTemporaryDatabase, withClient } from '../../dev/databases.js';
import { waitUntil } from './async.js';

/** A migrated database, with direct access for arranging and asserting. */
export async function createTestDatabase() {
  const { url, drop } = await createTemporaryDatabase();
  const client = new pg.Client(url);
  await client.connect();

  const query = async (sql, values) => (await client.query(sql, values)).rows;

  /** Simulates the passage of time by moving every expiry back. */
  async function advanceTime(durationMs) {
    await query(
      `WITH codes AS (
         UPDATE email_codes SET expires_at = expires_at - $1::interval
       ), counters AS (
         UPDATE rate_limits SET expire = expire - $2
       )
       UPDATE sessions
       SET access_expires_at = access_expires_at - $1::interval,
           refresh_expires_at = refresh_expires_at - $1::interval`,
      [`${durationMs} ms`, durationMs],
    );
  }

  /**
   * Runs `sql` in a transaction that commits, and so releases its locks, after
   * `callback`. To hand a blocked request out of `callback`, wrap its promise
   * in an object.
   */
  function holdLock(sql, values, callback) {
    return withClient(url, async lockClient => {
      await lockClient.query('BEGIN');
      await lockClient.query(sql, values);
      const result = await callback();
      await lockClient.query('COMMIT');
      return result;
    });
  }

  function lockAccount(userId, callback) {
    const sql = 'SELECT FROM accounts WHERE id = $1 FOR UPDATE';
    return holdLock(sql, [userId], callback);
  }

  function lockDrinkEntry(id, callback) {
    const sql = 'SELECT FROM drink_entries WHERE id = $1 FOR UPDATE';
    return holdLock(sql, [id], callback);
  }

  function waitForBlockedQueries(count) {
    return waitUntil(async () => {
      const rows = await query(
        `SELECT FROM pg_stat_activity
         WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      );
      return rows.length === count;
    });
  }

  async function terminateServerConnections() {
    await query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = 'litremark'`,
    );
  }

  /** @returns {Promise<string[]>} Tables in which a row contains `text`. */
  async function findTablesContaining(text) {
    const tables = await query(
      `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
    );
    const tableNames = [];
    for (const { tablename } of tables) {
      const rows = await query(
        `SELECT FROM ${tablename} AS record WHERE strpos(record::text, $1) > 0`,
        [text],
      );
      if (rows.length > 0) {
        tableNames.push(tablename);
      }
    }
    return tableNames;
  }

  return {
    url,
    query,
    advanceTime,
    holdLock,
    lockAccount,
    lockDrinkEntry,
    waitForBlockedQueries,
    terminateServerConnections,
    findTablesContaining,
    async close() {
      await client.end();
      await drop();
    },
  };
}
