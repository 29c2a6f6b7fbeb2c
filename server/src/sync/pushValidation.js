import { ApiError } from '../ApiError.js';
import { getSchemaValidator } from '../openapi.js';

const MAX_PUSH_ROW_COUNT = 500;
const MIN_WINDOW_MS = 60 * 60 * 1000;

const matchesSettingsSchema = getSchemaValidator('Settings');
const matchesDrinkEntrySchema = getSchemaValidator('DrinkEntry');
const matchesTimeLabelSchema = getSchemaValidator('TimeLabel');

const parseTimeOfDay = time => Date.parse(`1970-01-01T${time}Z`);

function isValidSettings(settings) {
  return (
    matchesSettingsSchema(settings) &&
    parseTimeOfDay(settings.dayEnd) - parseTimeOfDay(settings.dayStart) >=
      MIN_WINDOW_MS
  );
}

function isValidDrinkEntry(entry) {
  return (
    matchesDrinkEntrySchema(entry) && entry.takenAt.startsWith(entry.dayKey)
  );
}

function isValidTimeLabel(label) {
  return matchesTimeLabelSchema(label) && label.id === `label-${label.time}`;
}

/**
 * One INSERT cannot change a row twice, so a repeated id is resolved here by
 * last-write-wins. Valid timestamps have a fixed width and compare as strings.
 */
function keepLatestVersions(rows) {
  const latestById = new Map();
  for (const row of rows) {
    const latest = latestById.get(row.id);
    if (!latest || row.updatedAt > latest.updatedAt) {
      latestById.set(row.id, row);
    }
  }
  return [...latestById.values()];
}

/**
 * Separates the rows to store from the invalid ones. If an invalid row failed
 * its push, it would block the device's sync permanently.
 *
 * @param {import('./syncRepository.js').Changes} body A valid `PushRequest`.
 * @returns {{
 *   changes: import('./syncRepository.js').Changes,
 *   rejectedRows: {id: string, code: string}[],
 * }}
 */
export function validatePush({ settings, timeLabels, drinkEntries }) {
  const rowCount = settings.length + timeLabels.length + drinkEntries.length;
  if (rowCount > MAX_PUSH_ROW_COUNT) {
    throw new ApiError(
      400,
      'too_many_rows',
      `The push has ${rowCount} rows; the maximum is ${MAX_PUSH_ROW_COUNT}`,
    );
  }

  const rejectedRows = [];
  function selectRowsToStore(rows, isValid) {
    const validRows = [];
    for (const row of rows) {
      if (isValid(row)) {
        validRows.push(row);
      } else {
        rejectedRows.push({ id: row.id, code: 'invalid_row' });
      }
    }
    return keepLatestVersions(validRows);
  }

  const changes = {
    settings: selectRowsToStore(settings, isValidSettings),
    timeLabels: selectRowsToStore(timeLabels, isValidTimeLabel),
    drinkEntries: selectRowsToStore(drinkEntries, isValidDrinkEntry),
  };
  return { changes, rejectedRows };
}
