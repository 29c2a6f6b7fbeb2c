import { addDays } from '../domain/dates';
import { MAX_LABEL_COUNT, QUOTE_STYLES } from '../domain/labels';
import { selectQuote } from './quoteRotation';

const DAY_KEYS = Array.from({ length: 22 }, (_, index) =>
  addDays('2027-01-21', index),
);
const LABEL_INDEXES = Array.from(
  { length: MAX_LABEL_COUNT },
  (_, index) => index,
);

describe.each(QUOTE_STYLES)('the %s style', style => {
  test('a label gets all 22 quotes of its style in 22 days', () => {
    const selected = DAY_KEYS.map(dayKey => selectQuote(style, dayKey, 0));

    expect(new Set(selected.filter(quote => quote.style === style)).size).toBe(
      22,
    );
  });

  test.each(LABEL_INDEXES)(
    "the quotes are distinct when the first %i of 12 labels already hold tomorrow's",
    passedCount => {
      const selected = LABEL_INDEXES.map(index =>
        selectQuote(style, DAY_KEYS[index < passedCount ? 1 : 0], index),
      );

      expect(new Set(selected).size).toBe(MAX_LABEL_COUNT);
    },
  );
});
