import { getDayNumber } from '../domain/dates';
import { QUOTE_STYLES } from '../domain/labels';
import quotes from '../localization/quotes.json';

/**
 * @typedef {object} Quote
 * @property {string} id
 * @property {string} text Without final punctuation; the target follows it.
 * @property {import('../domain/records').QuoteStyle} style
 * @property {boolean} active
 */

// Greater than the label limit, so that a label does not take the quote that a
// later label had yesterday. Prime, so that each label gets every quote in turn.
const DAILY_INDEX_STEP = 13;

const activeQuotesByStyle = Object.fromEntries(
  QUOTE_STYLES.map(style => [
    style,
    quotes.filter(quote => quote.active && quote.style === style),
  ]),
);

/**
 * @param {number} labelIndex The label's index among the active labels.
 * @returns {Quote}
 */
export function selectQuote(quoteStyle, dayKey, labelIndex) {
  const styleQuotes = activeQuotesByStyle[quoteStyle];
  const rotationIndex = getDayNumber(dayKey) * DAILY_INDEX_STEP + labelIndex;
  return styleQuotes[rotationIndex % styleQuotes.length];
}
