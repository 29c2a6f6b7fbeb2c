import { getLocalTimestamp, resolveLocalTime } from './timestamps';

test.each([
  ['2027-01-21T14:42:07.900Z', 'UTC', '2027-01-21T14:42:07+00:00'],
  ['2027-01-21T00:30:00Z', 'Europe/London', '2027-01-21T00:30:00+00:00'],
  ['2027-07-21T23:30:00Z', 'Europe/London', '2027-07-22T00:30:00+01:00'],
  ['2027-01-21T02:00:00Z', 'America/St_Johns', '2027-01-20T22:30:00-03:30'],
  ['2027-01-21T20:00:00Z', 'Asia/Kathmandu', '2027-01-22T01:45:00+05:45'],
  ['2026-12-31T10:00:00Z', 'Pacific/Kiritimati', '2027-01-01T00:00:00+14:00'],
])('%s in %s is %s', (instant, timeZone, expectedTimestamp) => {
  expect(getLocalTimestamp(Date.parse(instant), timeZone)).toBe(
    expectedTimestamp,
  );
});

test.each([
  ['before a change', '2027-03-27', '09:00', '2027-03-27T08:00:00Z'],
  ['after a change', '2027-03-28', '09:00', '2027-03-28T07:00:00Z'],
  ['that is skipped', '2027-03-28', '02:30', '2027-03-28T01:30:00Z'],
  ['that is repeated', '2027-10-31', '02:30', '2027-10-31T00:30:00Z'],
])(
  'a Berlin time %s (%s %s) resolves to %s',
  (_, dayKey, time, expectedInstant) => {
    expect(resolveLocalTime(dayKey, time, 'Europe/Berlin')).toBe(
      Date.parse(expectedInstant),
    );
  },
);
