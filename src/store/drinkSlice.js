import {
  createDrinkEntry,
  createDrinkTombstone,
  editDrinkEntry,
  getNewTakenAt,
} from '../domain/drinks';
import { getCelebrationStatus } from '../domain/habit';
import { getLocalTimestamp } from '../domain/timestamps';
import { readClockState } from './clockSlice';
import { readDrinkState } from './storedState';

/** @param {import('./createAppStore').SliceContext} context */
export function createDrinkSlice({ set, get, services, database }) {
  const { clock, createId, crashReporter } = services;

  // The drink is already stored, so a failure here must not fail the action.
  function updateCelebration(previousCount) {
    const { progress, preferences, updatePreferences } = get();
    const celebrationStatus = getCelebrationStatus(
      preferences.celebrationStatus,
      previousCount,
      progress.habitDayCount,
    );
    if (celebrationStatus !== preferences.celebrationStatus) {
      try {
        updatePreferences({ celebrationStatus });
      } catch (error) {
        crashReporter.reportError(error);
      }
    }
  }

  function saveEntry(entry, { canEarnCelebration = true } = {}) {
    const previousCount = get().progress.habitDayCount;
    database.saveRows([{ table: 'drinkEntries', row: entry }]);
    const clockState = readClockState(clock);
    set({
      ...clockState,
      ...readDrinkState(database, clockState.todayKey),
      drinkRevision: get().drinkRevision + 1,
    });
    if (canEarnCelebration) {
      updateCelebration(previousCount);
    }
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
      return saveEntry(
        createDrinkEntry({ id, takenAt, amountMl, source }, now),
      );
    },

    editDrink(entry, changes) {
      const editedEntry = editDrinkEntry(entry, changes, clock.getNow());
      return editedEntry === entry ? entry : saveEntry(editedEntry);
    },

    deleteDrink(id) {
      const entry = readStoredEntry(id);
      if (entry && !entry.deleted) {
        saveEntry(createDrinkTombstone(id));
      }
    },

    /** Takes the whole entry, because its tombstone is blank or purged. */
    restoreDrink(entry) {
      saveEntry({ ...entry, deleted: false }, { canEarnCelebration: false });
    },
  };
}
