import { formatGoalPercentage, formatTime, formatVolume } from './formatters';
import { i18n } from './i18n';

test.each([
  [1750, 'ml', '1750 ml'],
  [500, 'oz', '16.9 oz'],
  [0, 'oz', '0 oz'],
])('%d ml in %s reads "%s"', (amountMl, unit, expectedText) => {
  expect(formatVolume(amountMl, unit)).toBe(expectedText);
});

test.each([
  [250, '12.5 %'],
  [1000, '50 %'],
  [1999, '99.9 %'],
])('%d ml reads "%s"', (amountMl, expectedText) => {
  expect(formatGoalPercentage(amountMl)).toBe(expectedText);
});

test.each([
  ['00:05', '12:05 AM'],
  ['09:30', '9:30 AM'],
  ['12:00', '12:00 PM'],
  ['23:59', '11:59 PM'],
])('%s on the 12-hour clock reads "%s"', (time, expectedText) => {
  expect(formatTime(time, '12h')).toBe(expectedText);
});

test('plurals work without Intl.PluralRules, which Hermes lacks', () => {
  const replacement = jest.replaceProperty(global, 'Intl', {});
  const instance = i18n.createInstance(i18n.options);
  instance.init();

  const texts = [1, 2].map(count => instance.t('today.streakLabel', { count }));

  replacement.restore();
  expect(texts).toEqual(['Streak: 1 day', 'Streak: 2 days']);
});
