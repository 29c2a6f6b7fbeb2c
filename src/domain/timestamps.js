import {
  DAY_MS,
  MINUTE_MS,
  convertMinutesToTime,
  convertTimeToMinutes,
} from './dates';

// An instant is milliseconds since the epoch. A timestamp is a local time with
// its offset: "2027-01-21T14:42:07+01:00". Offsets come from Intl and an
// explicit zone name, because Hermes's Date keeps the old zone after travel.

const formatterByTimeZone = new Map();

function getFormatter(timeZone) {
  if (!formatterByTimeZone.has(timeZone)) {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    formatterByTimeZone.set(timeZone, formatter);
  }
  return formatterByTimeZone.get(timeZone);
}

/** Returns the minutes by which `timeZone` is ahead of UTC at `instant`. */
export function getZoneOffset(instant, timeZone) {
  const [month, day, year, hour, minute] = getFormatter(timeZone)
    .format(instant)
    .match(/\d+/g)
    .map(Number);
  // With hour12: false, en-US prints the first hour of a day as 24.
  const wallClock = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClock / MINUTE_MS - Math.floor(instant / MINUTE_MS);
}

export function formatTimestamp(instant, offsetMinutes) {
  const wallClock = new Date(instant + offsetMinutes * MINUTE_MS);
  const sign = offsetMinutes < 0 ? '-' : '+';
  const offset = convertMinutesToTime(Math.abs(offsetMinutes));
  return `${wallClock.toISOString().slice(0, 19)}${sign}${offset}`;
}

export function getLocalTimestamp(instant, timeZone) {
  return formatTimestamp(instant, getZoneOffset(instant, timeZone));
}

export function getDayKey(timestamp) {
  return timestamp.slice(0, 10);
}

/** Returns "HH:mm". */
export function getTimeOfDay(timestamp) {
  return timestamp.slice(11, 16);
}

/** Returns `timestamp` at another date and time, in the same offset. */
export function replaceDateAndTime(timestamp, dayKey, time) {
  return `${dayKey}T${time}:00${timestamp.slice(19)}`;
}

/**
 * Returns the instant at which clocks in `timeZone` show `time` on `dayKey`.
 * At a daylight-saving change, a repeated time resolves to its first
 * occurrence and a skipped time moves forward by the length of the gap.
 */
export function resolveLocalTime(dayKey, time, timeZone) {
  const wallClock = Date.parse(dayKey) + convertTimeToMinutes(time) * MINUTE_MS;
  const earlierOffset = getZoneOffset(wallClock - DAY_MS, timeZone);
  const laterOffset = getZoneOffset(wallClock + DAY_MS, timeZone);
  const appliesAtWallClock = offset =>
    getZoneOffset(wallClock - offset * MINUTE_MS, timeZone) === offset;

  const isAfterChange =
    earlierOffset !== laterOffset &&
    !appliesAtWallClock(earlierOffset) &&
    appliesAtWallClock(laterOffset);
  return wallClock - (isAfterChange ? laterOffset : earlierOffset) * MINUTE_MS;
}
