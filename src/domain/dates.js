import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

// Calendar arithmetic on day keys ("YYYY-MM-DD") and times of day ("HH:mm").
// It runs in UTC, because Hermes's Date keeps the old zone after travel.

dayjs.extend(utc);

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;
export const DAYS_PER_WEEK = 7;

/** @param {string} template A dayjs format template. */
export function formatDayKey(dayKey, template) {
  return dayjs.utc(dayKey).format(template);
}

export function addDays(dayKey, dayCount) {
  const instant = Date.parse(dayKey) + dayCount * DAY_MS;
  return new Date(instant).toISOString().slice(0, 10);
}

export function addMonths(dayKey, monthCount) {
  return dayjs.utc(dayKey).add(monthCount, 'month').format('YYYY-MM-DD');
}

/** Returns the number of days since 1970-01-01. */
export function getDayNumber(dayKey) {
  return Date.parse(dayKey) / DAY_MS;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(dayKey) {
  return new Date(dayKey).getUTCDay();
}

export function getYear(dayKey) {
  return Number(dayKey.slice(0, 4));
}

/** Returns "YYYY-MM". */
export function getMonthKey(dayKey) {
  return dayKey.slice(0, 7);
}

export function getDayOfMonth(dayKey) {
  return Number(dayKey.slice(8));
}

export function getMonthLength(monthKey) {
  return dayjs.utc(`${monthKey}-01`).daysInMonth();
}

export function createDayKey(monthKey, dayOfMonth) {
  return `${monthKey}-${padTwoDigits(dayOfMonth)}`;
}

/** @param {number} firstWeekday 0 for Sunday, 1 for Monday, 6 for Saturday. */
export function listWeekDays(dayKey, firstWeekday) {
  const dayIndex =
    (getWeekday(dayKey) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    addDays(dayKey, index - dayIndex),
  );
}

export function listMonthDays(monthKey) {
  return Array.from({ length: getMonthLength(monthKey) }, (_, index) =>
    createDayKey(monthKey, index + 1),
  );
}

export function padTwoDigits(value) {
  return String(value).padStart(2, '0');
}

/** Converts "HH:mm" to minutes since midnight. */
export function convertTimeToMinutes(time) {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** Converts minutes since midnight to "HH:mm". */
export function convertMinutesToTime(minutes) {
  return `${padTwoDigits(Math.floor(minutes / 60))}:${padTwoDigits(minutes % 60)}`;
}
