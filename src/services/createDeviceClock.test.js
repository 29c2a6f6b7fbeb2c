import { getTimeZone } from 'react-native-localize';
import { createDeviceClock } from './createDeviceClock';

jest.mock('react-native-localize', () => ({ getTimeZone: jest.fn() }));

afterEach(() => {
  jest.useRealTimers();
});

test('getNow returns the system time of the call', () => {
  const clock = createDeviceClock();

  jest.useFakeTimers({ now: 1_800_000_000_000 });

  expect(clock.getNow()).toBe(1_800_000_000_000);
});

test('getTimeZone follows a change of the device time zone', () => {
  getTimeZone.mockReturnValue('Europe/London');
  const clock = createDeviceClock();
  clock.getTimeZone();

  getTimeZone.mockReturnValue('America/Los_Angeles');

  expect(clock.getTimeZone()).toBe('America/Los_Angeles');
});
