import {
  getDayKey,
  getLocalTimestamp,
  getTimeOfDay,
  replaceDateAndTime,
  resolveLocalTime,
} from './timestamps';
import { ValidationError } from './ValidationError';
import { MIN_ENTRY_ML, isAmountWithinLimits } from './volumes';

/** @typedef {{dayKey: string, time: string}} LocalTime */

function validateAmount(amountMl) {
  if (!isAmountWithinLimits(amountMl, MIN_ENTRY_ML)) {
    throw new ValidationError(
      'amountOutOfRange',
      `amountMl ${amountMl} is out of range`,
    );
  }
}

export function isInFuture(takenAt, now) {
  return Date.parse(takenAt) > now;
}

function validateTakenAt(takenAt, now) {
  if (isInFuture(takenAt, now)) {
    throw new ValidationError(
      'timeInFuture',
      `takenAt ${takenAt} is in the future`,
    );
  }
}

/** @returns {LocalTime} */
export function getLocalTime(timestamp) {
  return { dayKey: getDayKey(timestamp), time: getTimeOfDay(timestamp) };
}

/** Returns the `takenAt` of a new entry, in the offset that applied then. */
export function getNewTakenAt({ dayKey, time }, timeZone) {
  return getLocalTimestamp(resolveLocalTime(dayKey, time, timeZone), timeZone);
}

/** Returns the `takenAt` of an edited entry, in its recorded offset. */
function getEditedTakenAt(entry, { dayKey, time }) {
  const isUnchanged =
    dayKey === entry.dayKey && time === getTimeOfDay(entry.takenAt);
  return isUnchanged
    ? entry.takenAt
    : replaceDateAndTime(entry.takenAt, dayKey, time);
}

/** Returns the row without `updatedAt`, which is assigned when it is saved. */
export function createDrinkEntry({ id, takenAt, amountMl, source }, now) {
  validateAmount(amountMl);
  validateTakenAt(takenAt, now);
  return {
    id,
    takenAt,
    amountMl,
    source,
    dayKey: getDayKey(takenAt),
    createdAt: new Date(now).toISOString(),
    deleted: false,
  };
}

/** Returns `entry` itself when the edit changes nothing. */
export function editDrinkEntry(entry, { amountMl, localTime }, now) {
  const takenAt = getEditedTakenAt(entry, localTime);
  if (takenAt === entry.takenAt && amountMl === entry.amountMl) {
    return entry;
  }
  validateAmount(amountMl);
  if (takenAt !== entry.takenAt) {
    validateTakenAt(takenAt, now);
  }
  return {
    ...entry,
    amountMl,
    takenAt,
    dayKey: getDayKey(takenAt),
    source: 'edit',
    deleted: false,
  };
}

/** The server keeps tombstones, so one must not say what was drunk or when. */
export function createDrinkTombstone(id) {
  return {
    id,
    takenAt: '1970-01-01T00:00:00+00:00',
    amountMl: MIN_ENTRY_ML,
    source: 'custom',
    dayKey: '1970-01-01',
    createdAt: '1970-01-01T00:00:00.000Z',
    deleted: true,
  };
}

export function sumAmounts(entries) {
  return entries.reduce((totalMl, entry) => totalMl + entry.amountMl, 0);
}

/** Orders entries oldest first, by instant. */
export function compareEntries(left, right) {
  return (
    Date.parse(left.takenAt) - Date.parse(right.takenAt) ||
    Date.parse(left.createdAt) - Date.parse(right.createdAt)
  );
}
