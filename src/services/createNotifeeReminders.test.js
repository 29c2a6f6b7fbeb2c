import { startPhone } from '../../test/reminders/mockPhone/createMockPhone';
import {
  ON_TRACK_BODY,
  QUOTE_BODY_PATTERN,
} from '../../test/reminders/reminderFixtures';

// What must hold on both platforms. The clock starts at 2027-01-21 08:00 UTC.

const quoteBody = expect.stringMatching(QUOTE_BODY_PATTERN);

afterEach(() => jest.restoreAllMocks());

describe('the schedule', () => {
  test('acceptance check 5: a label two minutes ahead is delivered with a quote and its target', async () => {
    const phone = await startPhone(['14:00'], { now: '2027-01-21T13:58:00Z' });
    phone.endProcess();

    await phone.advanceTo('2027-01-21T14:00:00Z');

    expect(phone.system.deliveries).toMatchObject([
      {
        title: 'Your 14:00 label',
        body: expect.stringMatching(/^[^—]+ — aim for 1000 ml left\.$/),
      },
    ]);
  });

  test('a label fires once a day while the app stays closed', async () => {
    const phone = await startPhone(['09:00']);
    phone.endProcess();

    await phone.advanceTo('2027-01-23T23:00:00Z');

    expect(phone.listDeliveryTimes()).toEqual([
      '2027-01-21 09:00',
      '2027-01-22 09:00',
      '2027-01-23 09:00',
    ]);
  });

  test('10 concurrent reschedules of 3 labels leave exactly 3 triggers', async () => {
    const phone = await startPhone(['09:00', '12:00', '15:00']);
    const { scheduler } = phone.getRuntime();

    for (let index = 0; index < 10; index += 1) {
      scheduler.requestReschedule();
      await Promise.resolve();
    }
    await phone.waitUntilIdle();

    expect(phone.listPendingIds()).toEqual([
      'label-09:00:daily',
      'label-12:00:daily',
      'label-15:00:daily',
    ]);
  });

  test('a reschedule with no change makes no native write', async () => {
    const phone = await startPhone(['09:00', '18:30']);
    await phone.runAction(({ logDrink }) => logDrink());
    phone.system.writes.length = 0;

    await phone.leaveApp();

    expect(phone.system.writes).toEqual([]);
  });

  test('a change to one label overwrites its trigger and nothing else', async () => {
    const phone = await startPhone(['09:00', '12:00']);
    phone.system.writes.length = 0;

    await phone.runAction(({ saveLabel }) =>
      saveLabel({
        editedId: 'label-12:00',
        time: '12:00',
        reminderOn: true,
        quoteStyle: 'coach',
      }),
    );

    expect(phone.system.writes).toMatchObject([
      {
        method: 'createTriggerNotification',
        parameters: [{ id: 'label-12:00:daily' }, {}],
      },
    ]);
  });

  test('a trigger that the system has lost is created again', async () => {
    const phone = await startPhone(['09:00']);
    phone.system.pending.clear();

    await phone.leaveApp();

    expect(phone.listPendingIds()).toEqual(['label-09:00:daily']);
  });

  test('a reminder that is turned off and on again still fires', async () => {
    const phone = await startPhone(['09:00']);

    await phone.runAction(state =>
      state.setLabelReminder('label-09:00', false),
    );
    await phone.runAction(state => state.setLabelReminder('label-09:00', true));
    await phone.advanceTo('2027-01-21T10:00:00Z');

    expect(phone.listDeliveryTimes()).toEqual(['2027-01-21 09:00']);
  });

  test.each(['08:59:54', '08:59:56', '08:59:59'])(
    'a cold launch at %s leaves the 09:00 reminder to fire once',
    async time => {
      const phone = await startPhone(['09:00']);
      phone.endProcess();
      await phone.advanceTo(`2027-01-21T${time}Z`);

      await phone.openApp();
      await phone.advanceTo('2027-01-21T23:00:00Z');

      expect(phone.listDeliveryTimes()).toEqual(['2027-01-21 09:00']);
    },
  );

  test('a label saved a second before its time is scheduled without an error', async () => {
    const phone = await startPhone(['09:00'], { now: '2027-01-21T08:59:59Z' });

    expect(phone.listPendingIds()).toEqual(['label-09:00:daily']);
    expect(phone.reportedErrors).toEqual([]);
  });

  test.each([
    ['starts', '2027-03-27', '2027-03-28'],
    ['ends', '2027-10-30', '2027-10-31'],
  ])(
    'a 09:00 label fires at 09:00 local on the day that daylight saving %s',
    async (_, previousDayKey, dayKey) => {
      const phone = await startPhone(['09:00'], {
        now: `${previousDayKey}T12:00:00Z`,
        timeZone: 'Europe/London',
      });
      phone.endProcess();

      await phone.advanceTo(`${dayKey}T22:00:00Z`);

      expect(phone.listDeliveryTimes()).toEqual([`${dayKey} 09:00`]);
    },
  );

  test('reminders follow a new time zone once the app has been opened', async () => {
    const phone = await startPhone(['09:00', '18:30']);
    await phone.leaveApp();
    phone.clock.setTimeZone('America/Los_Angeles');

    await phone.openApp();
    await phone.advanceTo('2027-01-22T07:00:00Z');

    expect(phone.listDeliveryTimes()).toEqual([
      '2027-01-21 09:00',
      '2027-01-21 18:30',
    ]);
  });
});

describe('"On track"', () => {
  async function startOnTrackPhone(options) {
    const phone = await startPhone(['18:30'], options);
    const entry = await phone.runAction(({ logDrink }) =>
      logDrink({ amountMl: 1750 }),
    );
    return { phone, entry };
  }

  test('is shown today, and a quote on each of the next six days', async () => {
    const { phone } = await startOnTrackPhone();
    phone.endProcess();

    await phone.advanceTo('2027-01-27T23:00:00Z');

    expect(phone.listDeliveredBodies()).toEqual([
      ON_TRACK_BODY,
      ...Array(6).fill(quoteBody),
    ]);
  });

  test('gives way to a quote after Undo', async () => {
    const { phone, entry } = await startOnTrackPhone();

    await phone.runAction(({ deleteDrink }) => deleteDrink(entry.id));
    await phone.advanceTo('2027-01-21T23:00:00Z');

    expect(phone.listDeliveredBodies()).toEqual([quoteBody]);
  });

  test('is shown after Undo and another drink', async () => {
    const { phone, entry } = await startOnTrackPhone();

    await phone.runAction(({ deleteDrink }) => deleteDrink(entry.id));
    await phone.runAction(({ logDrink }) => logDrink({ amountMl: 1750 }));
    await phone.advanceTo('2027-01-21T23:00:00Z');

    expect(phone.listDeliveredBodies()).toEqual([ON_TRACK_BODY]);
  });

  test('stays pending when the app runs just after its time, before the system delivers it', async () => {
    const { phone } = await startOnTrackPhone();
    phone.clock.setNow('2027-01-21T18:30:00.020Z');

    await phone.runAction(({ refreshClock }) => refreshClock());

    expect(phone.listPendingIds()).toContain('label-18:30:today');
  });

  test('leaves only the daily trigger after its time', async () => {
    const { phone } = await startOnTrackPhone();
    await phone.advanceTo('2027-01-21T18:31:00Z');

    await phone.leaveApp();

    expect(phone.listPendingIds()).toEqual(['label-18:30:daily']);
  });

  test.each([
    ['stays in the tray on the same day', '2027-01-21T23:59:00Z', 1],
    ['is removed from the tray on the next day', '2027-01-22T00:01:00Z', 0],
  ])('%s', async (_, time, expectedCount) => {
    const { phone } = await startOnTrackPhone();
    phone.endProcess();
    await phone.advanceTo(time);

    await phone.openApp();

    expect(phone.system.displayed.size).toBe(expectedCount);
  });
});
