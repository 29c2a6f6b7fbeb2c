import { createStore } from 'zustand/vanilla';
import { createAccountSlice } from './accountSlice';
import { createClockSlice } from './clockSlice';
import { createDrinkSlice } from './drinkSlice';
import { createEraseSlice } from './eraseSlice';
import { createHistorySlice } from './historySlice';
import { createPlanSlice } from './planSlice';
import { createReminderSlice } from './reminderSlice';
import { readDrinkState, readPlanState } from './storedState';
import { createSyncSlice } from './syncSlice';
import { createTransferSlice } from './transferSlice';

/**
 * @typedef {object} SliceContext
 * @property {(patch: object) => void} set
 * @property {() => object} get
 * @property {import('../services/interfaces').Services} services
 * @property {import('../storage/openDatabase').Database} database
 */

/**
 * Creates the store outside React, because a notification action runs with no
 * component tree. An action writes to the database first and throws when that
 * fails, so the state never shows what is not stored.
 */
export function createAppStore(services, database) {
  return createStore((set, get) => {
    const context = { set, get, services, database };
    return {
      ...createClockSlice(context),
      ...createDrinkSlice(context),
      ...createPlanSlice(context),
      ...createHistorySlice(context),
      ...createReminderSlice(context),
      ...createTransferSlice(context),
      ...createAccountSlice(context),
      ...createSyncSlice(context),
      ...createEraseSlice(context),

      /** Reads the state again after a bulk change: an import, pull or erase. */
      reloadFromDatabase() {
        set({
          ...readPlanState(database),
          ...readDrinkState(database, get().todayKey),
          drinkRevision: get().drinkRevision + 1,
        });
      },
    };
  });
}
