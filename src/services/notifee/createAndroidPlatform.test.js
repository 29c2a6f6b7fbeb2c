import {
  createMockPhone,
  openAppWithLabels,
} from '../../../test/reminders/mockPhone/createMockPhone';
import { createFaultyKeyValueStore } from '../../../test/createFaultyKeyValueStore';
import { ON_TRACK_BODY } from '../../../test/reminders/reminderFixtures';

// This file tests Android in either Jest project.
jest.mock('react-native/Libraries/Utilities/Platform', () =>
  jest.requireActual('react-native/Libraries/Utilities/Platform.android'),
);

// The clock starts at 2027-01-21 08:00 UTC. An inexact alarm is 40 minutes late.

async function startClosedPhone(times, options = {}) {
  const phone = createMockPhone(options);
  phone.system.canScheduleExactly = options.canScheduleExactly ?? true;
  await openAppWithLabels(phone, times);
  phone.endProcess();
  return phone;
}

const listLabelBodies = (phone, time) =>
  phone.system.deliveries
    .filter(({ id }) => id.startsWith(`label-${time}`))
    .map(({ body }) => body);

afterEach(() => jest.restoreAllMocks());

describe('the notification', () => {
  test('has the small icon, a body action and expandable text', async () => {
    const phone = await startClosedPhone(['09:00']);

    const { notification } = phone.system.pending.get('label-09:00:daily');

    expect(notification.android).toMatchObject({
      smallIcon: 'ic_stat_litremark',
      pressAction: { id: 'default', launchActivity: 'default' },
      style: { text: notification.body },
    });
  });

  test('is posted to a channel that has a sound and shows a banner', async () => {
    const phone = await startClosedPhone(['09:00']);

    expect(phone.system.channels.get('reminders')).toMatchObject({
      sound: 'default',
      importance: 4,
    });
  });

  test('logs the amount on its action, even after the serving has changed', async () => {
    const phone = await startClosedPhone(['09:00']);
    await phone.advanceTo('2027-01-21T09:05:00Z');
    await phone.runAction(state => state.updateSettings({ servingMl: 500 }));

    await phone.pressDrinkAction('label-09:00:daily');

    expect(phone.getState().todayTotalMl).toBe(250);
  });
});

describe('without the exact-alarm permission', () => {
  const startInexactPhone = (times, options) =>
    startClosedPhone(times, { ...options, canScheduleExactly: false });

  test('a reminder still fires, late', async () => {
    const phone = await startInexactPhone(['09:00']);

    await phone.advanceTo('2027-01-21T23:00:00Z');

    expect(phone.listDeliveryTimes()).toEqual(['2027-01-21 09:40']);
  });

  test('granting it makes the next reminder exact', async () => {
    const phone = await startInexactPhone(['09:00']);
    await phone.openApp();
    await phone.leaveApp();

    phone.system.canScheduleExactly = true;
    await phone.openApp();
    await phone.advanceTo('2027-01-21T23:00:00Z');

    expect(phone.listDeliveryTimes()).toEqual(['2027-01-21 09:00']);
  });

  test.each([
    ['on its first day', '2027-01-21'],
    ['on a later day of the same repeat', '2027-01-24'],
  ])('opening the app keeps a due reminder %s', async (_, dayKey) => {
    const phone = await startInexactPhone(['09:00']);
    await phone.advanceTo(`${dayKey}T09:20:00Z`);
    phone.endProcess();

    await phone.openApp();
    await phone.advanceTo(`${dayKey}T23:00:00Z`);

    expect(phone.listDeliveryTimes().at(-1)).toBe(`${dayKey} 09:40`);
  });

  test('opening the app keeps a reminder that is due since before midnight', async () => {
    const phone = await startInexactPhone([]);
    await phone.openApp();
    await phone.runAction(state => state.updateSettings({ dayEnd: '23:59' }));
    await openAppWithLabels(phone, ['23:45']);
    await phone.advanceTo('2027-01-22T00:10:00Z');

    await phone.leaveApp();
    await phone.advanceTo('2027-01-22T01:00:00Z');

    expect(phone.listDeliveryTimes()).toEqual(['2027-01-22 00:25']);
  });

  test('turning a due reminder off cancels it', async () => {
    const phone = await startInexactPhone(['09:00']);
    await phone.advanceTo('2027-01-21T09:20:00Z');
    await phone.openApp();

    await phone.runAction(state =>
      state.setLabelReminder('label-09:00', false),
    );
    await phone.advanceTo('2027-01-21T23:00:00Z');

    expect(phone.system.deliveries).toEqual([]);
  });
});

describe('a delivery', () => {
  test('rotates the quotes while the app stays closed', async () => {
    const phone = await startClosedPhone(['09:00', '18:30']);

    await phone.advanceTo('2027-01-25T23:00:00Z');

    expect(new Set(phone.listDeliveredBodies()).size).toBe(10);
  });

  test('does not rewrite the delivered trigger', async () => {
    const phone = await startClosedPhone(['09:00']);
    phone.system.writes.length = 0;

    await phone.advanceTo('2027-01-21T09:00:00Z');

    expect(phone.system.writes).toEqual([]);
  });

  test('is remembered after a dismissal and a restart, so that the quote rotates', async () => {
    const phone = await startClosedPhone(['09:00']);
    await phone.advanceTo('2027-01-21T09:05:00Z');
    phone.system.displayed.clear();
    phone.endProcess();

    await phone.openApp();
    phone.endProcess();
    await phone.advanceTo('2027-01-22T09:05:00Z');

    expect(new Set(listLabelBodies(phone, '09:00')).size).toBe(2);
  });

  test('is recognized in the tray when its record could not be stored', async () => {
    const keyValueStore = createFaultyKeyValueStore();
    const phone = await startClosedPhone(['09:00'], { keyValueStore });
    keyValueStore.failAfterWrites(0);
    await phone.advanceTo('2027-01-21T09:05:00Z');

    await phone.openApp();
    await phone.advanceTo('2027-01-22T09:05:00Z');

    expect(new Set(listLabelBodies(phone, '09:00')).size).toBe(2);
  });

  test.each(['{"label', 'null'])(
    'is handled when the stored log is %s',
    async text => {
      const keyValueStore = createFaultyKeyValueStore();
      const phone = await startClosedPhone(['09:00'], { keyValueStore });
      keyValueStore.set('reminderDeliveries', text);

      await phone.advanceTo('2027-01-21T09:05:00Z');

      expect(phone.reportedErrors).toEqual([]);
    },
  );

  test('moves the later reminders to a new time zone while the app stays closed', async () => {
    const phone = await startClosedPhone(['09:00', '18:30']);
    phone.clock.setTimeZone('Europe/Athens');

    await phone.advanceTo('2027-01-22T12:00:00Z');

    expect(phone.listDeliveryTimes()).toEqual([
      '2027-01-21 11:00',
      '2027-01-21 18:30',
      '2027-01-22 09:00',
    ]);
  });
});

describe('a repeat that daylight saving has moved', () => {
  const startLondonPhone = now =>
    startClosedPhone(['09:00'], { now, timeZone: 'Europe/London' });

  test('is not swallowed when the app opens before its late delivery', async () => {
    const phone = await startLondonPhone('2027-03-27T08:00:00Z');
    await phone.advanceTo('2027-03-28T09:30:00+01:00');

    await phone.openApp();
    await phone.advanceTo('2027-03-28T23:00:00+01:00');

    expect(phone.listDeliveryTimes()).toEqual([
      '2027-03-27 09:00',
      '2027-03-28 10:00',
    ]);
  });

  test('is not repeated when the app opens after its early delivery', async () => {
    const phone = await startLondonPhone('2027-10-30T07:00:00Z');
    await phone.advanceTo('2027-10-31T08:10:00Z');

    await phone.openApp();
    await phone.advanceTo('2027-11-01T23:00:00Z');

    expect(phone.listDeliveryTimes()).toEqual([
      '2027-10-30 09:00',
      '2027-10-31 08:00',
      '2027-11-01 09:00',
    ]);
  });
});

describe('lost alarms', () => {
  test('a cold launch restores those that a force-stop has cleared', async () => {
    const phone = await startClosedPhone(['09:00']);
    phone.system.clearAlarms();

    await phone.openApp();
    await phone.advanceTo('2027-01-21T10:00:00Z');

    expect(phone.listDeliveryTimes()).toEqual(['2027-01-21 09:00']);
  });

  test('a boot on the next day leaves no overdue "On track" in the tray', async () => {
    const phone = await startClosedPhone(['18:30']);
    await phone.openApp();
    await phone.runAction(({ logDrink }) => logDrink({ amountMl: 2000 }));
    phone.endProcess();
    phone.system.clearAlarms();
    phone.clock.setNow('2027-01-22T07:00:00Z');

    phone.system.restoreAlarms();
    await phone.advanceTo('2027-01-22T07:01:00Z');

    expect(phone.listDeliveredBodies()).toEqual([ON_TRACK_BODY]);
    expect(phone.system.displayed.size).toBe(0);
  });
});

describe('the permission', () => {
  test('is denied while the channel is blocked', async () => {
    const phone = await startClosedPhone(['09:00']);
    phone.system.isChannelBlocked = true;

    await phone.openApp();

    expect(phone.getState().reminderPermission.status).toBe('denied');
  });

  test.each([
    ["the channel's settings when it is blocked", true, 'reminders'],
    ["the app's notification settings otherwise", false, null],
  ])('opens %s', async (_, isChannelBlocked, expectedChannelId) => {
    const phone = await openAppWithLabels(createMockPhone(), []);
    phone.system.isChannelBlocked = isChannelBlocked;

    await phone.getState().openNotificationSettings();

    expect(phone.system.writes).toEqual([
      { method: 'openNotificationSettings', parameters: [expectedChannelId] },
    ]);
  });

  test('opens the exact-alarm setting', async () => {
    const phone = await openAppWithLabels(createMockPhone(), []);

    await phone.getState().openExactAlarmSettings();

    expect(phone.system.writes).toMatchObject([
      { method: 'openAlarmPermissionSettings' },
    ]);
  });
});
