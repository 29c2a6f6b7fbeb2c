import {
  getDayKey,
  getLocalTimestamp,
  getTimeOfDay,
} from '../domain/timestamps';
import { readDrinkState } from './storedState';

export function readClockState(clock) {
  const timeZone = clock.getTimeZone();
  const timestamp = getLocalTimestamp(clock.getNow(), timeZone);
  return {
    timeZone,
    todayKey: getDayKey(timestamp),
    timeOfDay: getTimeOfDay(timestamp),
  };
}

/** @param {import('./createAppStore').SliceContext} context */
export function createClockSlice({ set, services, database }) {
  function readCurrentState() {
    const clockState = readClockState(services.clock);
    return { ...clockState, ...readDrinkState(database, clockState.todayKey) };
  }

  return {
    ...readCurrentState(),
    // False while a notification action runs without the user interface.
    isForeground: false,

    refreshClock() {
      set(readCurrentState());
    },

    setForeground(isForeground) {
      set({ ...readCurrentState(), isForeground });
    },
  };
}
