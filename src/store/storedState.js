import { resolveLabels } from '../domain/labels';

// The parts of the store's state that are read from the database.

export function readPlanState(database) {
  const settings = database.readSettings();
  return {
    settings,
    labels: resolveLabels(database.readLabels(), settings),
    preferences: database.readPreferences(),
    pendingCount: database.getPendingCount(),
  };
}

export function readDrinkState(database, todayKey) {
  return {
    todayTotalMl: database.getDayTotal(todayKey),
    progress: database.getHabitProgress(todayKey),
    dayRange: database.getDayRange(),
    pendingCount: database.getPendingCount(),
  };
}
