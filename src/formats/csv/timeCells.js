import { padTwoDigits } from '../../domain/dates';

/**
 * @typedef {object} TimeCell
 * @property {string} dateText The rest of the cell, without the time.
 * @property {string | null} time "HH:mm:ss", or null when no clock shows it.
 * @property {string | null} offset "+01:00", or null for a local time.
 */

const MAX_OFFSET = '14:00';

const CLOCK = String.raw`(\d\d?)(?:[:.h](\d\d)(?:[:.](\d\d)(?:[.,]\d+)?)?)?`;
const DAY_PERIOD = String.raw`(?: ?([ap])\.? ?m\.?)?`;
const ZONE = String.raw` ?(z|utc|gmt)?(?: ?([+-])(\d\d?):?([0-5]\d)?)?`;
const SEPARATOR = '(?:t|,? at |,? (?:- )?|[,_])';

// A number without minutes or AM/PM is not a time: it may be a day or a year.
const CLOCK_AHEAD = String.raw`(?=\d\d?(?:[:.h]\d\d| ?[ap]\.? ?m))`;

const DATE_TIME_PATTERN = new RegExp(
  String.raw`^(.*?\d\.?)${SEPARATOR}${CLOCK_AHEAD}${CLOCK}${DAY_PERIOD}${ZONE}$`,
);
const COMPACT_PATTERN = /^(\d{8}t\d\d)(\d\d)(\d\d)/;
const TIME_FIRST_PATTERN = /^(\d\d?:[\d:]+(?: ?[ap]m)?),? (.+)$/;

/** Rewrites "20270121T144207" and "14:42 21/01/2027" for DATE_TIME_PATTERN. */
function normalizeCell(cell) {
  return cell
    .toLowerCase()
    .replace(/ {2,}/g, ' ')
    .replace(COMPACT_PATTERN, '$1:$2:$3')
    .replace(TIME_FIRST_PATTERN, '$2 $1');
}

function getTime([hour, minute = '00', second = '00', dayPeriod]) {
  const maxHour = dayPeriod ? 12 : 23;
  if (Number(hour) > maxHour || Number(minute) > 59 || Number(second) > 59) {
    return null;
  }
  const hourOfDay = dayPeriod
    ? (Number(hour) % 12) + (dayPeriod === 'p' ? 12 : 0)
    : hour;
  return `${padTwoDigits(hourOfDay)}:${minute}:${second}`;
}

function getOffset([utc, sign, offsetHours, offsetMinutes = '00']) {
  if (!sign) {
    return utc ? '+00:00' : null;
  }
  const size = `${padTwoDigits(offsetHours)}:${offsetMinutes}`;
  return size === '00:00' ? `+${size}` : `${sign}${size}`;
}

/** @returns {TimeCell | null} Null when `cell` is not a date with a time. */
export function parseTime(cell) {
  const match = DATE_TIME_PATTERN.exec(normalizeCell(cell));
  if (!match) {
    return null;
  }
  const offset = getOffset(match.slice(6));
  const isOffsetValid = !offset || offset.slice(1) <= MAX_OFFSET;
  return {
    dateText: match[1],
    time: isOffsetValid ? getTime(match.slice(2, 6)) : null,
    offset,
  };
}
