import { createFaultyKeyValueStore } from '../../test/createFaultyKeyValueStore';
import { startPhone } from '../../test/reminders/mockPhone/createMockPhone';
import { EVENT_TYPE } from '../../test/reminders/mockPhone/createMockSystem';

// What must hold on both platforms. The clock starts at 2027-01-21 08:00 UTC.

afterEach(() => jest.restoreAllMocks());

describe('presses', () => {
  const DAILY_ID = 'label-09:00:daily';

  async function deliverToClosedApp(options) {
    const phone = await startPhone(['09:00', '09:30'], options);
    phone.endProcess();
    await phone.advanceTo('2027-01-22T09:05:00Z');
    phone.endProcess();
    return phone;
  }

  test("the action logs one entry on today's dayKey when the app was last opened yesterday", async () => {
    const phone = await deliverToClosedApp();

    await phone.pressDrinkAction(DAILY_ID);

    expect(phone.getState().readDayEntries('2027-01-22')).toMatchObject([
      { amountMl: 250, source: 'button', takenAt: '2027-01-22T09:05:00+00:00' },
    ]);
  });

  test('the action has rescheduled by the time that its handler resolves', async () => {
    const phone = await deliverToClosedApp();

    await phone.pressDrinkAction(DAILY_ID);

    expect(phone.listPendingIds()).toEqual(
      expect.arrayContaining([DAILY_ID, 'label-09:30:today']),
    );
  });

  test('an action that reaches both listeners logs one entry', async () => {
    const phone = await deliverToClosedApp();
    const { notification } = phone.system.displayed.get(DAILY_ID);
    const detail = { notification, pressAction: { id: 'drink' } };

    const backgroundEvent = phone.system.emitEvent(
      EVENT_TYPE.actionPress,
      detail,
    );
    phone.system.isForeground = true;
    await phone.system.emitEvent(EVENT_TYPE.actionPress, detail);
    await backgroundEvent;

    expect(phone.getState().todayTotalMl).toBe(250);
  });

  test('an action that cannot be saved shows a notice', async () => {
    const keyValueStore = createFaultyKeyValueStore();
    const phone = await deliverToClosedApp({ keyValueStore });
    keyValueStore.failAfterWrites(0);

    await phone.pressDrinkAction(DAILY_ID);

    expect(phone.system.deliveries.at(-1).title).toBe(
      'Your drink wasn’t saved',
    );
  });

  test("the action's title follows the serving and the unit", async () => {
    const phone = await startPhone(['09:00']);

    await phone.runAction(({ updateSettings }) =>
      updateSettings({ servingMl: 500, unit: 'oz' }),
    );

    const { notification } = phone.system.pending.get(DAILY_ID);
    expect(phone.system.listActions(notification)).toEqual([
      { id: 'drink', title: 'Drink 16.9 oz' },
    ]);
  });

  test('the body requests Today and logs nothing', async () => {
    const phone = await deliverToClosedApp();

    await phone.pressBody(DAILY_ID);

    expect(phone.getState()).toMatchObject({
      reminderPressCount: 1,
      todayTotalMl: 0,
    });
  });

  test('a dismissal causes no work', async () => {
    const phone = await deliverToClosedApp();
    const { notification } = phone.system.displayed.get(DAILY_ID);
    phone.system.writes.length = 0;

    await phone.system.emitEvent(EVENT_TYPE.dismissed, { notification });

    expect(phone.system.writes).toEqual([]);
  });
});
