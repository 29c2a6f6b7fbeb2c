export const ON_TRACK_BODY = 'On track — keep going';
export const QUOTE_BODY_PATTERN = /^[^—]+ — aim for [\d.]+ (ml|oz) left\.$/;

/** Hourly from 08:30 to 19:30. */
export const TWELVE_TIMES = Array.from(
  { length: 12 },
  (_, index) => `${String(8 + index).padStart(2, '0')}:30`,
);

/** Returns the quote of a notification's body. */
export function extractQuote(body) {
  return body.split(' — ')[0];
}
