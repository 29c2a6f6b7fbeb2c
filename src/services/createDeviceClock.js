import { getTimeZone } from 'react-native-localize';

/**
 * Hermes keeps the launch time zone until the process ends, whereas
 * react-native-localize asks the operating system on every call.
 *
 * @returns {import('./interfaces').Clock}
 */
export function createDeviceClock() {
  return { getNow: () => Date.now(), getTimeZone };
}
