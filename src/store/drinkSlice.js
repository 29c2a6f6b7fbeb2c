import {
  createDrinkEntry,
  editDrinkEntry,
  getNewTakenAt,
} from '../domain/drinks';
import { HABIT_DAY_GOAL } from '../domain/habit';
import { getLocalTimestamp } from '../domain/timestamps';
import { readClockState } from './clockSlice';
import { readDrinkState } from './storedState';

/** @param {import('./createAppStore').SliceContext} context */
export function createDrinkSlice({ set, get, services, database }) {
  const { clock, createId, crashReporter } = services;

  // The drink is already stored, so a failure here must not fail the action.
  function recordMilestone(previousCount) {
    const { progress, preferences, updatePreferences } = get();
    const isReached =
      previousCount < HABIT_DAY_GOAL &&
      progress.habitDayCount >= HABIT_DAY_GOAL;
    if (isReached && preferences.celebrationStatus === 'unearned') {
      try {
        updatePreferences({ celebrationStatus: 'due' });
      } catch (error) {
        crashReporter.reportError(error);
      }
    }
  }

  function saveEntry(entry) {
    database.saveRows([{ table: 'drinkEntries', row: entry }]);
    const clockState = readClockState(clock);
    set({
      ...clockState,
      ...readDrinkState(database, clockState.todayKey),
      drinkRevision: get().drinkRevision + 1,
    });
    return entry;
  }

  function saveLoggedEntry(entry) {
    const previousCount = get().progress.habitDayCount;
    saveEntry(entry);
    recordMilestone(previousCount);
    return entry;
  }

  const readStoredEntry = id => database.readRecord('drinkEntries', id)?.row;

  return {
    // Changes whenever any drink does, so that history views read again.
    drinkRevision: 0,

    /**
     * Logs one serving now, unless the options say otherwise.
     *
     * @param {object} [options]
     * @param {import('../domain/drinks').LocalTime} [options.localTime]
     * @returns {import('../domain/records').DrinkEntry}
     */
    logDrink({
      id = createId(),
      amountMl = get().settings.servingMl,
      source = 'button',
      localTime,
    } = {}) {
      const now = clock.getNow();
      const takenAt = localTime
        ? getNewTakenAt(localTime, clock.getTimeZone())
        : getLocalTimestamp(now, clock.getTimeZone());
      return saveLoggedEntry(
        createDrinkEntry({ id, takenAt, amountMl, source }, now),
      );
    },

    editDrink(entry, changes) {
      const editedEntry = editDrinkEntry(entry, changes, clock.getNow());
      return editedEntry === entry ? entry : saveLoggedEntry(editedEntry);
    },

    deleteDrink(id) {
      const entry = readStoredEntry(id);
      if (entry && !entry.deleted) {
        saveEntry({ ...entry, deleted: true });
      }
    },

    /** Takes the whole entry, because a sync may have purged its tombstone. */
    restoreDrink(entry) {
      saveEntry({ ...entry, deleted: false });
    },
  };
}
