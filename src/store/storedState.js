import { resolveLabels } from '../domain/labels';

// The parts of the store's state that are read from the database.

export function readUploadState(database) {
  return {
    pendingCount: database.getPendingCount(),
    rejectedRowCount: database.getRejectedCount(),
  };
}

export function readPlanState(database) {
  const settings = database.readSettings();
  return {
    settings,
    labels: resolveLabels(database.readLabels(), settings),
    preferences: database.readPreferences(),
    ...readUploadState(database),
  };
}

export function readDrinkState(database, todayKey) {
  return {
    todayTotalMl: database.getDayTotal(todayKey),
    progress: database.getHabitProgress(todayKey),
    dayRange: database.getDayRange(),
    ...readUploadState(database),
  };
}
