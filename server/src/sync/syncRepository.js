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
 * @param {import('../database.js').Queryable} database
 * @param {string} userId
 * @param {Changes} changes Valid rows with distinct ids.
 * @returns {Promise<boolean>} False if the account has been deleted.
 */
export async function saveChanges(database, userId, changes) {
  const { settings, timeLabels, drinkEntries } = changes;
  const { rowCount } = await database.query({
    name: 'push',
    text: PUSH_SQL,
    values: [
      userId,
      JSON.stringify(settings),
      settings.length,
      JSON.stringify(timeLabels),
      timeLabels.length,
      JSON.stringify(drinkEntries),
      drinkEntries.length,
    ],
  });
  return rowCount === 1;
}

/**
 * @param {import('../database.js').Queryable} database
 * @param {string} userId
 * @param {string} [since] The cursor of the previous page.
 * @returns {Promise<Changes & {cursor: string | null, hasMore: boolean}>}
 */
export async function readChanges(database, userId, since) {
  // The one extra row shows whether another page follows.
  const { rows } = await database.query({
    name: 'pull',
    text: PULL_SQL,
    values: [userId, since ?? '-infinity', PAGE_SIZE + 1],
  });

  const page = {
    settings: [],
    timeLabels: [],
    drinkEntries: [],
    cursor: since ?? null,
    hasMore: rows.length > PAGE_SIZE,
  };
  for (const { collection, fields, cursor } of rows.slice(0, PAGE_SIZE)) {
    page[collection].push(fields);
    page.cursor = cursor;
  }
  return page;
}
