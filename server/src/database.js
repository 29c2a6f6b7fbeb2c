import pg from 'pg';
import { ApiError } from './ApiError.js';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 3000;
// Added to the statement timeout, for a connection that no longer answers.
const NETWORK_TIMEOUT_MS = 2000;

// SQLSTATE classes: connection exception, insufficient resources, and operator
// intervention (shutdown, statement timeout).
const UNAVAILABLE_SQLSTATE = /^(08|53|57)/;

/**
 * @typedef {object} Queryable
 * @property {(query: string | pg.QueryConfig, values?: unknown[]) => Promise<pg.QueryResult>} query
 */

/**
 * @typedef {Queryable & {
 *   runTransaction: <T>(callback: (transaction: Queryable) => Promise<T>) => Promise<T>,
 *   close: () => Promise<void>,
 * }} Database
 */

function throwDatabaseError(error) {
  const isSqlError = error instanceof pg.DatabaseError;
  if (isSqlError && !UNAVAILABLE_SQLSTATE.test(error.code)) {
    throw error;
  }
  throw new ApiError(
    503,
    'database_unavailable',
    'The database is unreachable or timed out',
    { cause: error },
  );
}

/** @returns {Queryable} */
function createQueryable(client) {
  return {
    query: (query, values) =>
      client.query(query, values).catch(throwDatabaseError),
  };
}

/**
 * The pool discards a broken connection and opens a new one on demand, so the
 * server recovers from a restart of PostgreSQL by itself.
 *
 * @returns {Database}
 */
export function createDatabase({ url, statementTimeoutMs, logger }) {
  const pool = new pg.Pool({
    connectionString: url,
    application_name: 'litremark',
    max: POOL_SIZE,
    keepAlive: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: statementTimeoutMs,
    idle_in_transaction_session_timeout: statementTimeoutMs,
    query_timeout: statementTimeoutMs + NETWORK_TIMEOUT_MS,
  });

  // An 'error' event without a listener ends the process. The pool emits it
  // for an idle connection, and the client for one that is checked out.
  const logConnectionError = error =>
    logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logConnectionError);

  async function runTransaction(callback) {
    const client = await pool.connect().catch(throwDatabaseError);
    const transaction = createQueryable(client);
    let isCommitted = false;
    client.on('error', logConnectionError);
    try {
      await transaction.query('BEGIN');
      const result = await callback(transaction);
      await transaction.query('COMMIT');
      isCommitted = true;
      return result;
    } finally {
      // Closing the connection rolls back, also when it no longer answers.
      const shouldClose = !isCommitted;
      client.release(shouldClose);
      client.off('error', logConnectionError);
    }
  }

  return { ...createQueryable(pool), runTransaction, close: () => pool.end() };
}
