import {
  openAppWithLabels,
  startPhone,
} from '../../test/reminders/mockPhone/createMockPhone';

// What must hold on both platforms. The clock starts at 2027-01-21 08:00 UTC.

afterEach(() => jest.restoreAllMocks());

describe('cancelAllReminders', () => {
  function deleteAllData(phone) {
    phone.getRuntime().database.eraseRecords();
    phone.getState().reloadFromDatabase();
    return phone.getState().cancelAllReminders();
  }

  /** Deletes all data when a reschedule has made the first of several writes. */
  async function deleteDuringReschedule() {
    const phone = await startPhone(['09:00', '12:00', '15:00']);
    await phone.advanceTo('2027-01-21T09:30:00Z');
    phone.system.writes.length = 0;
    phone.getState().logDrink({ amountMl: 2000 });
    while (phone.system.writes.length === 0) {
      await Promise.resolve();
    }
    await deleteAllData(phone);
    return phone;
  }

  test('leaves nothing pending or displayed when it interrupts a reschedule', async () => {
    const phone = await deleteDuringReschedule();

    expect(phone.listPendingIds()).toEqual([]);
    expect(phone.system.displayed.size).toBe(0);
  });

  test('runs after the last write of the reschedule that it interrupts', async () => {
    const phone = await deleteDuringReschedule();

    await phone.waitUntilIdle();

    expect(phone.system.writes.at(-1).method).toBe('cancelAllNotifications');
  });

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
