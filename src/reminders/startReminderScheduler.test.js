import {
  createReminderRuntime,
  saveLabels,
} from '../../test/reminders/createReminderRuntime';
import { createTestRuntime } from '../../test/createTestServices';
import {
  ON_TRACK_BODY,
  QUOTE_BODY_PATTERN,
} from '../../test/reminders/reminderFixtures';

// The clock starts at 2027-01-21 14:42 UTC.

const listTimes = reminders =>
  reminders
    .listPending()
    .map(({ time }) => time)
    .sort();
const getFirstPending = reminders => reminders.listPending()[0];

describe('a reschedule follows', () => {
  test('a launch', async () => {
    const { services, stopRuntime } = await createReminderRuntime(['18:30']);
    stopRuntime();
    await services.reminders.cancelAll();

    await createTestRuntime(services).scheduler.waitUntilIdle();

    expect(listTimes(services.reminders)).toEqual(['18:30']);
  });

  test.each([
    [
      'a drink',
      state => state.logDrink({ amountMl: 1750 }),
      { body: ON_TRACK_BODY },
    ],
    [
      'a change of the day window',
      state => state.updateSettings({ dayStart: '17:00' }),
      { body: expect.stringContaining('aim for 1000 ml left') },
    ],
    [
      'a change of the clock format',
      state => state.updatePreferences({ clockFormat: '12h' }),
      { title: 'Your 6:30 PM label' },
    ],
  ])('%s', async (_, runAction, expectedReminder) => {
    const { getState, reminders, scheduler } = await createReminderRuntime([
      '18:30',
    ]);

    runAction(getState());
    await scheduler.waitUntilIdle();

    expect(getFirstPending(reminders)).toMatchObject(expectedReminder);
  });

  test.each([
    ['deleting the label', state => state.deleteLabel('label-18:30')],
    [
      'turning its reminder off',
      state => state.setLabelReminder('label-18:30', false),
    ],
    [
      'turning the master switch off',
      state => state.updateSettings({ remindersOn: false }),
    ],
    [
      'ending the window before it',
      state => state.updateSettings({ dayEnd: '18:00' }),
    ],
  ])('%s, and cancels the reminder', async (_, runAction) => {
    const { getState, reminders, scheduler } = await createReminderRuntime([
      '18:30',
    ]);

    runAction(getState());
    await scheduler.waitUntilIdle();

    expect(reminders.listPending()).toEqual([]);
  });

  test('a pull', async () => {
    const { database, getState, reminders, scheduler } =
      await createReminderRuntime(['18:30']);
    const { row } = database.readRecord('timeLabels', 'label-18:30');
    database.saveRows([
      { table: 'timeLabels', row: { ...row, deleted: true } },
    ]);

    getState().reloadFromDatabase();
    await scheduler.waitUntilIdle();

    expect(reminders.listPending()).toEqual([]);
  });

  test('a change of the time zone to -08:00', async () => {
    const { clock, getState, reminders, scheduler } =
      await createReminderRuntime(['18:30']);
    clock.setTimeZone('America/Los_Angeles');

    getState().refreshClock();
    await scheduler.waitUntilIdle();

    expect(getFirstPending(reminders).dueAt).toBe(
      Date.parse('2027-01-21T18:30:00-08:00'),
    );
  });

  test('a return to the foreground, and reads the permission again', async () => {
    const { getState, reminders, scheduler } = await createReminderRuntime([]);
    reminders.setPermission({ status: 'denied' });

    getState().setForeground(true);
    await scheduler.waitUntilIdle();

    expect(getState().reminderPermission.status).toBe('denied');
  });
});

test('a drink at 06:00, before the window, counts today and leaves every reminder scheduled', async () => {
  const times = ['08:00', '14:00', '20:00'];
  const { clock, getState, reminders, scheduler } =
    await createReminderRuntime(times);
  clock.setNow('2027-01-22T06:00:00Z');

  getState().logDrink();
  await scheduler.waitUntilIdle();

  expect(getState().todayTotalMl).toBe(250);
  expect(listTimes(reminders)).toEqual(times);
});

test("a background run on a new day does not use yesterday's total", async () => {
  const { clock, getState, reminders, scheduler } = await createReminderRuntime(
    ['18:30'],
  );
  getState().logDrink({ amountMl: 2000 });
  await scheduler.waitUntilIdle();
  clock.setNow('2027-01-22T09:00:00Z');

  scheduler.requestReschedule();
  await scheduler.waitUntilIdle();

  expect(getFirstPending(reminders).body).toMatch(QUOTE_BODY_PATTERN);
});

test('ten changes in one tick share one run, which starts after the tap has returned', async () => {
  const { getState, reminders, scheduler } = await createReminderRuntime([
    '18:30',
  ]);
  reminders.calls.length = 0;

  for (let index = 0; index < 10; index += 1) {
    getState().logDrink();
  }
  const synchronousCallCount = reminders.calls.length;
  await scheduler.waitUntilIdle();

  expect([synchronousCallCount, reminders.calls.length]).toEqual([0, 1]);
});

test('a change during a run is applied by another run, after that one', async () => {
  const runtime = await createReminderRuntime([]);
  const { reminders, scheduler } = runtime;
  const { schedule } = reminders;
  jest.spyOn(reminders, 'schedule').mockImplementationOnce(async plan => {
    runtime.getState().deleteLabel('label-09:00');
    await new Promise(resolve => setImmediate(resolve));
    await schedule(plan);
  });

  saveLabels(runtime, ['09:00', '18:30']);
  await scheduler.waitUntilIdle();

  expect(listTimes(reminders)).toEqual(['18:30']);
});

test('a run with no change does not notify the subscribers of the store', async () => {
  const { store, scheduler } = await createReminderRuntime(['18:30']);
  const listener = jest.fn();
  store.subscribe(listener);

  scheduler.requestReschedule();
  await scheduler.waitUntilIdle();

  expect(listener).not.toHaveBeenCalled();
});

test('a run that is queued when the scheduler stops schedules nothing', async () => {
  const runtime = await createReminderRuntime([]);

  saveLabels(runtime, ['18:30']);
  runtime.stopRuntime();
  await runtime.scheduler.waitUntilIdle();

  expect(runtime.reminders.listPending()).toEqual([]);
});

describe('a failed run', () => {
  const error = new Error('Injected schedule failure');

  async function createFailedRuntime() {
    const runtime = await createReminderRuntime([]);
    jest.spyOn(runtime.reminders, 'schedule').mockRejectedValueOnce(error);
    saveLabels(runtime, ['18:30']);
    await runtime.scheduler.waitUntilIdle();
    return runtime;
  }

  test('is shown in the state and reported', async () => {
    const { getState, services } = await createFailedRuntime();

    expect(getState().hasSchedulingFailed).toBe(true);
    expect(services.crashReporter.reportedErrors).toEqual([error]);
  });

  test('is repeated at the next change', async () => {
    const { getState, reminders, scheduler } = await createFailedRuntime();

    getState().setForeground(true);
    await scheduler.waitUntilIdle();

    expect(listTimes(reminders)).toEqual(['18:30']);
    expect(getState().hasSchedulingFailed).toBe(false);
  });
});

test('a failed cancelAllReminders rejects and does not block later runs', async () => {
  const runtime = await createReminderRuntime([]);
  const error = new Error('Injected cancelAll failure');
  jest.spyOn(runtime.reminders, 'cancelAll').mockRejectedValueOnce(error);

  await expect(runtime.getState().cancelAllReminders()).rejects.toBe(error);
  saveLabels(runtime, ['18:30']);
  await runtime.scheduler.waitUntilIdle();

  expect(listTimes(runtime.reminders)).toEqual(['18:30']);
});
