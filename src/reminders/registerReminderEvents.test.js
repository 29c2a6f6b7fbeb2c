import { createFaultyKeyValueStore } from '../../test/createFaultyKeyValueStore';
import { createTestServices } from '../../test/createTestServices';
import { createReminderRuntime } from '../../test/reminders/createReminderRuntime';
import { registerReminderEvents } from './registerReminderEvents';

const ID = 'label-18:30';

test('registering does not open the storage', () => {
  const loadRuntime = jest.fn();

  registerReminderEvents(createTestServices(), loadRuntime);

  expect(loadRuntime).not.toHaveBeenCalled();
});

test('a double tap on the action logs one drink', async () => {
  const { getState, reminders } = await createReminderRuntime(['18:30']);

  await Promise.all([
    reminders.pressDrinkAction(ID),
    reminders.pressDrinkAction(ID),
  ]);

  expect(getState().todayTotalMl).toBe(250);
});

test('the actions of two notifications log two drinks', async () => {
  const { getState, reminders } = await createReminderRuntime([
    '09:00',
    '18:30',
  ]);

  await reminders.pressDrinkAction('label-09:00');
  await reminders.pressDrinkAction(ID);

  expect(getState().todayTotalMl).toBe(500);
});

test('the action of a new delivery logs again', async () => {
  const { getState, reminders } = await createReminderRuntime(['18:30']);
  await reminders.pressDrinkAction(ID);

  await reminders.fireReminder(ID);
  await reminders.pressDrinkAction(ID);

  expect(getState().todayTotalMl).toBe(500);
});

test('the action logs again hours later without a delivery event, as on iOS', async () => {
  const { clock, getState, reminders } = await createReminderRuntime(['18:30']);
  await reminders.pressDrinkAction(ID);

  clock.setNow('2027-01-21T18:31:00Z');
  await reminders.pressDrinkAction(ID);

  expect(getState().todayTotalMl).toBe(500);
});

test('a press whose save failed is not counted as a duplicate of the next', async () => {
  const keyValueStore = createFaultyKeyValueStore();
  const { getState, reminders } = await createReminderRuntime(['18:30'], {
    keyValueStore,
  });
  keyValueStore.failAfterWrites(0);
  await reminders.pressDrinkAction(ID);

  keyValueStore.stopFailing();
  await reminders.pressDrinkAction(ID);

  expect(getState().todayTotalMl).toBe(250);
});

test('the action shows a notice and reports the error when storage cannot open', async () => {
  const services = createTestServices();
  const error = new Error('Injected storage failure');
  registerReminderEvents(services, () => {
    throw error;
  });

  await services.reminders.pressDrinkAction(ID);

  expect(services.reminders.listDisplayed()).toMatchObject([
    { title: 'Your drink wasn’t saved' },
  ]);
  expect(services.crashReporter.reportedErrors).toContain(error);
});
