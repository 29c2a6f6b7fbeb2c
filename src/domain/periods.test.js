import {
  createDaySummary,
  listPeriodDays,
  shiftPeriod,
  summarizePeriod,
} from './periods';

test.each([
  [1, '2027-01-18'],
  [0, '2027-01-24'],
  [6, '2027-01-23'],
])(
  'with first weekday %d, the week of Sunday 24 January starts on %s',
  (firstWeekday, expectedKey) => {
    expect(listPeriodDays('week', '2027-01-24', firstWeekday)[0]).toBe(
      expectedKey,
    );
  },
);

test('February of a leap year has 29 days', () => {
  expect(listPeriodDays('month', '2028-02-10', 1)).toHaveLength(29);
});

test.each([
  ['month', '2026-03-31', -1, '2026-02-28'],
  ['week', '2027-01-02', -1, '2026-12-26'],
  ['month', '2026-12-30', 1, '2027-01-21'],
])(
  'the %s of %s shifted by %d contains %s',
  (kind, dayKey, direction, expectedKey) => {
    expect(shiftPeriod(kind, dayKey, direction, '2027-01-21')).toBe(
      expectedKey,
    );
  },
);

test('the average leaves out days before the first drink and in the future', () => {
  const days = [0, 2000, 0, 1000, 0].map((totalMl, index) =>
    createDaySummary(`2027-01-0${index + 1}`, totalMl),
  );

  const summary = summarizePeriod(days, {
    firstDayKey: '2027-01-02',
    lastDayKey: '2027-01-04',
  });

  expect(summary).toEqual({
    totalMl: 3000,
    averageMl: 1000,
    dayCount: 3,
    metDayCount: 1,
  });
});
