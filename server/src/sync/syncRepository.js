import { readFileSync } from 'node:fs';

const PAGE_SIZE = 1000;

const PUSH_SQL = readFileSync(new URL('push.sql', import.meta.url), 'utf8');
const PULL_SQL = readFileSync(new URL('pull.sql', import.meta.url), 'utf8');

/**
 * Rows of the schemas Settings, TimeLabel and DrinkEntry in openapi.yaml.
 *
 * @typedef {object} Changes
 * @property {object[]} settings
 * @property {object[]} timeLabels
 * @property {object[]} drinkEntries
 */

/**
 * @param {Changes} changes Valid rows with distinct ids.
 * @returns {(Buffer | number)[]} Parameters $2 to $7 of push.sql.
 */
export function encodeChanges({ settings, timeLabels, drinkEntries }) {
  return [settings, timeLabels, drinkEntries].flatMap(rows => [
    Buffer.from(JSON.stringify(rows)),
    rows.length,
  ]);
}

/**
 * @param {import('../database.js').Queryable} database
 * @param {string} userId
 * @param {ReturnType<typeof encodeChanges>} encodedChanges
 * @returns {Promise<boolean>} False if the account has been deleted.
 */
export async function saveChanges(database, userId, encodedChanges) {
  const { rowCount } = await database.query({
    name: 'push',
    text: PUSH_SQL,
    values: [userId, ...encodedChanges],
  });
  return rowCount === 1;
}

/**
 * PostgreSQL serializes the page. Parsing 1,000 rows only to serialize them
 * again would block the event loop for every other request.
 *
 * @param {import('../database.js').Queryable} database
 * @param {string} userId
 * @param {string} [since] The cursor of the previous page.
 * @returns {Promise<string>} The JSON text of a `PullResponse`.
 */
export async function readPageJson(database, userId, since) {
  const { rows } = await database.query({
    name: 'pull',
    text: PULL_SQL,
    values: [userId, since, PAGE_SIZE],
  });
  return rows[0].page_json;
}
