/**
 * The shapes of the stored and synced rows. `createdAt` and `updatedAt` are
 * ISO 8601 instants in UTC.
 *
 * @typedef {'ml' | 'oz'} Unit
 * @typedef {'gentle' | 'coach' | 'playful'} QuoteStyle
 *
 * @typedef {object} Settings
 * @property {'settings'} id
 * @property {Unit} unit
 * @property {string} dayStart "HH:mm"
 * @property {string} dayEnd "HH:mm"
 * @property {number} servingMl
 * @property {boolean} remindersOn
 * @property {number} dailyGoalMl
 * @property {string} updatedAt
 *
 * @typedef {object} TimeLabel
 * @property {string} id Derived from `time`, so that two devices cannot create
 *   a duplicate.
 * @property {string} time "HH:mm"
 * @property {boolean} reminderOn
 * @property {QuoteStyle} quoteStyle
 * @property {string} createdAt
 * @property {string} updatedAt
 * @property {boolean} deleted
 *
 * @typedef {object} DrinkEntry
 * @property {string} id A lower-case UUID.
 * @property {string} takenAt Local time with its offset, to the second:
 *   "2027-01-21T14:42:07+01:00".
 * @property {number} amountMl
 * @property {'button' | 'custom' | 'edit'} source
 * @property {string} dayKey The date of `takenAt`, "YYYY-MM-DD".
 * @property {string} createdAt
 * @property {string} updatedAt
 * @property {boolean} deleted
 *
 * @typedef {'settings' | 'timeLabels' | 'drinkEntries'} Table
 * @typedef {Settings | TimeLabel | DrinkEntry} Row
 */

/** @type {Table[]} */
export const TABLES = ['settings', 'timeLabels', 'drinkEntries'];

/**
 * Returns an `updatedAt` that wins over `previousUpdatedAt` under
 * last-write-wins, even when the device clock is behind.
 */
export function getNextUpdatedAt(now, previousUpdatedAt) {
  const earliest = Date.parse(previousUpdatedAt) + 1;
  return new Date(Math.max(now, earliest)).toISOString();
}
