import { QUOTE_STYLES } from '../domain/labels';
import quotes from '../localization/quotes.json';

test.each(QUOTE_STYLES)('the %s style has 22 active quotes', style => {
  const styleQuotes = quotes.filter(
    quote => quote.style === style && quote.active,
  );

  expect(styleQuotes).toHaveLength(22);
});

test.each(['id', 'text'])('each of the 66 quotes has its own %s', field => {
  expect(new Set(quotes.map(quote => quote[field])).size).toBe(66);
});

test.each([
  ['ends in punctuation', /[^a-z]$/],
  ['has a dash, which separates it from the target', /—/],
  ['has a character that Android parses as HTML', /[<>&]/],
  ['is longer than 60 characters', /.{61}/],
])('no quote %s', (_, pattern) => {
  expect(quotes.filter(({ text }) => pattern.test(text))).toEqual([]);
});
