import {
  createMockPhone,
  openAppWithLabels,
} from '../../test/reminders/mockPhone/createMockPhone';

// What must hold on both platforms. The clock starts at 2027-01-21 08:00 UTC.

const startPhone = (times, options) =>
  openAppWithLabels(createMockPhone(options), times);

afterEach(() => jest.restoreAllMocks());

describe('cancelAllReminders', () => {
  function deleteAllData(phone) {
    phone.getRuntime().database.eraseRecords();
    phone.getState().reloadFromDatabase();
    return phone.getState().cancelAllReminders();
  }

  test.each([0, 1, 5, 10, 20, 40, 80])(
    'leaves nothing pending or displayed when called %i microtasks into a reschedule',
    async microtaskCount => {
      const phone = await startPhone(['09:00', '12:00', '15:00']);
      await phone.advanceTo('2027-01-21T09:30:00Z');
      phone.getState().logDrink({ amountMl: 2000 });
      for (let index = 0; index < microtaskCount; index += 1) {
        await Promise.resolve();
      }

      await deleteAllData(phone);

      expect(phone.listPendingIds()).toEqual([]);
      expect(phone.system.displayed.size).toBe(0);
    },
  );

  test('does not erase a label that is saved directly afterwards', async () => {
    const phone = await startPhone(['09:00']);

    await phone.getState().cancelAllReminders();
    await openAppWithLabels(phone, ['10:00']);
    await phone.advanceTo('2027-01-21T11:00:00Z');

    expect(phone.listDeliveryTimes()).toEqual([
      '2027-01-21 09:00',
      '2027-01-21 10:00',
    ]);
  });
});
