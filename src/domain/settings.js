import { convertTimeToMinutes } from './dates';
import { ValidationError } from './ValidationError';
import { GOAL_ML, MIN_SERVING_ML, isAmountWithinLimits } from './volumes';

const MIN_WINDOW_MINUTES = 60;

/** @type {import('./records').Settings} */
export const DEFAULT_SETTINGS = {
  id: 'settings',
  unit: 'ml',
  dayStart: '08:00',
  dayEnd: '20:00',
  servingMl: 250,
  remindersOn: true,
  dailyGoalMl: GOAL_ML,
  updatedAt: '1970-01-01T00:00:00.000Z',
};

/**
 * Choices that stay on the device and are not synced.
 *
 * @typedef {object} Preferences
 * @property {'system' | 'light' | 'dark'} theme
 * @property {'24h' | '12h'} clockFormat
 * @property {0 | 1 | 6} firstWeekday 0 is Sunday.
 * @property {number | null} waterHeightMm The water height of the full bottle.
 * @property {'cm' | 'in'} lengthUnit
 * @property {boolean} isOnboarded
 * @property {'unearned' | 'due' | 'shown'} celebrationStatus
 */

/** @type {Preferences} */
export const DEFAULT_PREFERENCES = {
  theme: 'system',
  clockFormat: '24h',
  firstWeekday: 1,
  waterHeightMm: null,
  lengthUnit: 'cm',
  isOnboarded: false,
  celebrationStatus: 'unearned',
};

export function getWindowMinutes({ dayStart, dayEnd }) {
  return convertTimeToMinutes(dayEnd) - convertTimeToMinutes(dayStart);
}

/** @returns {'windowReversed' | 'windowTooShort' | null} */
export function findDayWindowError(dayWindow) {
  const windowMinutes = getWindowMinutes(dayWindow);
  if (windowMinutes < 0) {
    return 'windowReversed';
  }
  return windowMinutes < MIN_WINDOW_MINUTES ? 'windowTooShort' : null;
}

export function validateSettings(settings) {
  const windowError = findDayWindowError(settings);
  if (windowError) {
    throw new ValidationError(
      windowError,
      `dayEnd ${settings.dayEnd} must be at least ${MIN_WINDOW_MINUTES} minutes after dayStart ${settings.dayStart}`,
    );
  }
  if (!isAmountWithinLimits(settings.servingMl, MIN_SERVING_ML)) {
    throw new ValidationError(
      'amountOutOfRange',
      `servingMl ${settings.servingMl} is out of range`,
    );
  }
}
