import { randomUUID } from 'node:crypto';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const PASSWORD = 'correct horse battery';
export const EARLIER = '2027-01-21T13:42:07.314Z';
export const UPDATED_AT = '2027-01-21T13:42:07.315Z';
export const LATER = '2027-01-21T13:42:07.316Z';

export function createEmail() {
  return `user-${randomUUID()}@example.com`;
}

export function createWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

export function createChanges(changes) {
  return { settings: [], timeLabels: [], drinkEntries: [], ...changes };
}

export function createSettings(fields) {
  return {
    id: 'settings',
    unit: 'ml',
    dayStart: '08:00',
    dayEnd: '20:00',
    servingMl: 250,
    remindersOn: true,
    dailyGoalMl: 2000,
    updatedAt: UPDATED_AT,
    ...fields,
  };
}

export function createTimeLabel({ time = '14:00', ...fields } = {}) {
  return {
    id: `label-${time}`,
    time,
    reminderOn: true,
    quoteStyle: 'gentle',
    createdAt: EARLIER,
    updatedAt: UPDATED_AT,
    deleted: false,
    ...fields,
  };
}

export function createDrinkEntry(fields) {
  return {
    id: randomUUID(),
    takenAt: '2027-01-21T14:42:07+01:00',
    amountMl: 250,
    source: 'button',
    dayKey: '2027-01-21',
    createdAt: EARLIER,
    updatedAt: UPDATED_AT,
    deleted: false,
    ...fields,
  };
}

export function createDrinkEntries(count) {
  return Array.from({ length: count }, () => createDrinkEntry());
}

/** One row in each collection. */
export function createRowOfEachKind() {
  return {
    settings: [createSettings()],
    timeLabels: [createTimeLabel()],
    drinkEntries: [createDrinkEntry()],
  };
}
