import { padTwoDigits } from '../../domain/dates';

/**
 * A date as a day key under each order of day and month. A reading that is not
 * in the calendar is null. Both are equal where the order does not matter.
 * Only a numeric date with a two-digit year has `yearFirst`.
 *
 * @typedef {{dayFirst: string | null, monthFirst: string | null, yearFirst?: string | null}} DateReadings
 */

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

const YEAR_FIRST_PATTERN = /^(\d{4})[-/. ]+(\d\d?)[-/. ]+(\d\d?)\.?$/;
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST_PATTERN = /^(\d\d?)[-/. ]+(\d\d?)[-/. ]+(\d{4})\.?$/;
// Not with hyphens: "27-01-21" is as often year first as year last.
const SHORT_YEAR_PATTERN = /^(\d\d?)[/.](\d\d?)[/.](\d\d)$/;

const NAMED_MONTH_PATTERNS = [
  /^(?<day>\d\d?)[-/. ]*(?<month>[a-z]{3,})[-/., ]*(?<year>\d{4}|\d\d)$/,
  /^(?<month>[a-z]{3,})[-/. ]*(?<day>\d\d?)[-/., ]+(?<year>\d{4}|\d\d)$/,
  /^(?<year>\d{4})[-/. ]*(?<month>[a-z]{3,})[-/. ]*(?<day>\d\d?)$/,
];
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[., ]+/;
const ORDINAL_PATTERN = /(\d)(st|nd|rd|th)\b( of)?/;

function createValidDayKey(year, month, day) {
  const fullYear = year.length === 2 ? `20${year}` : year;
  const date = new Date(Date.UTC(Number(fullYear), month - 1, Number(day)));
  return date.getUTCMonth() === month - 1
    ? `${fullYear}-${padTwoDigits(month)}-${padTwoDigits(day)}`
    : null;
}

function createSingleReading(year, month, day) {
  const dayKey = createValidDayKey(year, month, day);
  return { dayFirst: dayKey, monthFirst: dayKey };
}

function parseNamedMonthDate(text) {
  const plainText = text.replace(ORDINAL_PATTERN, '$1');
  const match = NAMED_MONTH_PATTERNS.map(pattern =>
    pattern.exec(plainText),
  ).find(Boolean);
  if (!match) {
    return null;
  }
  const { year, month, day } = match.groups;
  const monthIndex = MONTH_NAMES.findIndex(name => name.startsWith(month));
  return monthIndex < 0 ? null : createSingleReading(year, monthIndex + 1, day);
}

/** @returns {DateReadings | null} Null when `cell` is not spelled as a date. */
export function parseDate(cell) {
  const text = cell.toLowerCase().replace(WEEKDAY_PATTERN, '');
  const yearFirst = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (yearFirst) {
    return createSingleReading(yearFirst[1], yearFirst[2], yearFirst[3]);
  }
  const yearLast =
    YEAR_LAST_PATTERN.exec(text) ?? SHORT_YEAR_PATTERN.exec(text);
  if (yearLast) {
    const [, first, second, year] = yearLast;
    return {
      dayFirst: createValidDayKey(year, second, first),
      monthFirst: createValidDayKey(year, first, second),
      yearFirst:
        year.length === 2
          ? createValidDayKey(padTwoDigits(first), second, year)
          : undefined,
    };
  }
  return parseNamedMonthDate(text);
}
