import { randomBytes } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../migrations', import.meta.url),
);
const CONNECTION_TIMEOUT_MS = 3000;
const UNKNOWN_DATABASE_SQLSTATE = '3D000';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ||
  'postgres://postgres:postgres@127.0.0.1:5432/litremark_dev';

function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Passes `callback` a connection that is closed afterwards. */
export async function withClient(databaseUrl, callback) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return await callback(client);
  } finally {
    await client.end();
  }
}

/** Runs `sql` in the maintenance database of the same cluster. */
export function queryCluster(databaseUrl, sql, values) {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  return withClient(maintenanceUrl, client => client.query(sql, values));
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await withClient(databaseUrl, client => client.query('SELECT 1'));
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE_SQLSTATE) {
      throw error;
    }
    const { database } = new pg.Client(databaseUrl);
    const name = pg.escapeIdentifier(database);
    await queryCluster(databaseUrl, `CREATE DATABASE ${name}`);
  }
}

export async function migrateDatabase(databaseUrl) {
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'pgmigrations',
    log: () => {},
  });
}

/**
 * Names a database in the cluster of DATABASE_URL, without creating it.
 *
 * @returns {{url: string, drop: () => Promise<unknown>}}
 */
export function allocateTemporaryDatabase() {
  const name = `litremark_temporary_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(DEV_DATABASE_URL, name);
  return {
    url,
    drop: () =>
      queryCluster(url, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}

/** Creates and migrates a database in the cluster of DATABASE_URL. */
export async function createTemporaryDatabase() {
  const database = allocateTemporaryDatabase();
  await createDatabaseIfMissing(database.url);
  try {
    await migrateDatabase(database.url);
  } catch (error) {
    await database.drop();
    throw error;
  }
  return database;
}
