import { findDayWindowError } from './settings';

test.each([
  ['08:00', '09:00', null],
  ['00:00', '23:59', null],
  ['08:00', '08:59', 'windowTooShort'],
  ['08:00', '08:00', 'windowTooShort'],
  ['22:00', '06:00', 'windowReversed'],
])('the window %s to %s gives %s', (dayStart, dayEnd, expectedCode) => {
  expect(findDayWindowError({ dayStart, dayEnd })).toBe(expectedCode);
});
