import { createLabel } from '../../src/domain/labels';
import { prepareUser } from './habitScenarios';

const CROWDED_TIMES = ['08:00', '14:02', '14:05', '19:58', '20:00'];

/** Stores labels past the form's checks, as a sync can. */
function seedLabels({ services, store, database }, times) {
  const now = services.clock.getNow();
  database.saveRows(
    times.map(time => ({
      table: 'timeLabels',
      row: createLabel({ time, reminderOn: true, quoteStyle: 'coach' }, now),
    })),
  );
  store.getState().reloadFromDatabase();
}

const createLabelScenario = (description, changeUser) => ({
  description,
  prepare(runtime) {
    prepareUser(runtime);
    changeUser(runtime);
  },
});

export const labelScenarios = {
  'notifications-denied': {
    description: 'No labels, and notifications are blocked',
    prepare({ services, store }) {
      services.reminders.setPermission({ status: 'denied' });
      store.getState().completeOnboarding({});
    },
  },
  'notifications-skipped': createLabelScenario(
    'The permission was never requested',
    ({ services }) =>
      services.reminders.setPermission({ status: 'undetermined' }),
  ),
  'inexact-alarms': createLabelScenario(
    'Android without the exact-alarm permission',
    ({ services }) =>
      services.reminders.setPermission({ canScheduleExactly: false }),
  ),
  'reminders-off': createLabelScenario(
    'The master switch is off',
    ({ store }) => store.getState().updateSettings({ remindersOn: false }),
  ),
  'labels-outside': createLabelScenario(
    'Two labels outside the day window',
    ({ store }) =>
      store.getState().updateSettings({ dayStart: '10:00', dayEnd: '18:00' }),
  ),
  '12-labels': createLabelScenario('12 labels, some minutes apart', runtime =>
    seedLabels(runtime, CROWDED_TIMES),
  ),
  '13-labels': createLabelScenario('A merge passed the label limit', runtime =>
    seedLabels(runtime, [...CROWDED_TIMES, '10:15']),
  ),
};
