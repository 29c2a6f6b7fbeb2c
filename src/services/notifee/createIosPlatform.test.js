import { Linking } from 'react-native';
import {
  createMockPhone,
  openAppWithLabels,
} from '../../../test/reminders/mockPhone/createMockPhone';
import {
  ON_TRACK_BODY,
  TWELVE_TIMES,
} from '../../../test/reminders/reminderFixtures';

// This file tests iOS in either Jest project.
jest.mock('react-native/Libraries/Utilities/Platform', () =>
  jest.requireActual('react-native/Libraries/Utilities/Platform.ios'),
);

// The clock starts on Thursday 2027-01-21 at 08:00 UTC.

async function startOnTrackPhone(times) {
  const phone = await openAppWithLabels(createMockPhone(), times);
  await phone.runAction(({ logDrink }) => logDrink({ amountMl: 2000 }));
  return phone;
}

const listOnTrackTimes = phone =>
  phone.system.deliveries
    .filter(({ body }) => body === ON_TRACK_BODY)
    .map(({ time }) => time);

afterEach(() => jest.restoreAllMocks());

test('a label that is on track has a one-shot and a weekly trigger for each other weekday', async () => {
  const phone = await startOnTrackPhone(['18:30']);

  expect(phone.listPendingIds()).toEqual([
    'label-18:30:today',
    ...[0, 1, 2, 3, 5, 6].map(weekday => `label-18:30:weekday-${weekday}`),
  ]);
});

describe('with 12 labels on track', () => {
  test('the next eight say so, and all twelve fire', async () => {
    const phone = await startOnTrackPhone(TWELVE_TIMES);
    phone.endProcess();

    await phone.advanceTo('2027-01-21T23:00:00Z');

    expect(listOnTrackTimes(phone)).toEqual(TWELVE_TIMES.slice(0, 8));
    expect(phone.system.deliveries).toHaveLength(12);
  });

  test('the other four say so after a later reschedule', async () => {
    const phone = await startOnTrackPhone(TWELVE_TIMES);
    phone.endProcess();
    await phone.advanceTo('2027-01-21T12:00:00Z');

    await phone.openApp();
    phone.endProcess();
    await phone.advanceTo('2027-01-21T23:00:00Z');

    expect(listOnTrackTimes(phone)).toEqual(TWELVE_TIMES);
  });

  test('no request is dropped while a due label is left as it is', async () => {
    const phone = await startOnTrackPhone(TWELVE_TIMES);
    phone.clock.setNow('2027-01-21T08:29:58Z');

    await phone.leaveApp();

    expect(phone.system.droppedIds).toEqual([]);
  });

  test('no request is dropped when the last label moves to the front', async () => {
    const phone = await startOnTrackPhone(TWELVE_TIMES);

    await phone.runAction(({ saveLabel }) =>
      saveLabel({
        editedId: 'label-19:30',
        time: '08:15',
        reminderOn: true,
        quoteStyle: 'gentle',
      }),
    );

    expect(phone.system.droppedIds).toEqual([]);
  });
});

test('if the app never runs after "On track", only that weekday is missed', async () => {
  const phone = await startOnTrackPhone(['18:30']);
  phone.endProcess();

  await phone.advanceTo('2027-01-29T23:00:00Z');

  const days = phone.system.deliveries.map(({ dayKey }) => dayKey.slice(8));
  expect(days).toEqual(['21', '22', '23', '24', '25', '26', '27', '29']);
});

test('reminders follow a new time zone while the app stays closed', async () => {
  const phone = await openAppWithLabels(createMockPhone(), ['18:30']);
  phone.endProcess();

  phone.clock.setTimeZone('Europe/Athens');
  await phone.advanceTo('2027-01-21T21:00:00Z');

  expect(phone.listDeliveryTimes()).toEqual(['2027-01-21 18:30']);
});

test('a repeat keeps its time when daylight saving skips its next occurrence', async () => {
  const phone = createMockPhone({
    now: '2027-03-27T12:00:00Z',
    timeZone: 'Europe/London',
  });
  await phone.openApp();
  await phone.runAction(state => state.updateSettings({ dayStart: '01:00' }));
  await openAppWithLabels(phone, ['01:30']);
  phone.endProcess();

  await phone.advanceTo('2027-03-29T12:00:00Z');

  expect(phone.listDeliveryTimes().at(-1)).toBe('2027-03-29 01:30');
});

test('a reminder has a sound', async () => {
  const phone = await openAppWithLabels(createMockPhone(), ['09:00']);

  const { notification } = phone.system.pending.get('label-09:00:daily');

  expect(notification.ios.sound).toBe('default');
});

test("the settings open through Linking, because notifee's method does nothing", async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const phone = await openAppWithLabels(createMockPhone(), []);

  await phone.getState().openNotificationSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
