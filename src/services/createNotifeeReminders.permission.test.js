import {
  createMockPhone,
  openAppWithLabels,
  startPhone,
} from '../../test/reminders/mockPhone/createMockPhone';
import { AUTHORIZATION } from '../../test/reminders/mockPhone/createMockSystem';

// What must hold on both platforms. The clock starts at 2027-01-21 08:00 UTC.

afterEach(() => jest.restoreAllMocks());

describe('the permission', () => {
  async function startFreshInstall() {
    const phone = createMockPhone();
    phone.system.resetPermission();
    return openAppWithLabels(phone, ['09:00']);
  }

  test('is undetermined before the first request, and scheduling does not fail', async () => {
    const phone = await startFreshInstall();

    expect(phone.getState()).toMatchObject({
      reminderPermission: { status: 'undetermined', canScheduleExactly: true },
      hasSchedulingFailed: false,
    });
  });

  test('schedules the saved labels once it is granted', async () => {
    const phone = await startFreshInstall();

    await phone.runAction(state => state.requestReminderPermission());

    expect(phone.listPendingIds()).toEqual(['label-09:00:daily']);
  });

  test('is still denied after a refusal and a restart', async () => {
    const phone = await startFreshInstall();
    phone.system.permissionAnswer = AUTHORIZATION.denied;

    await phone.runAction(state => state.requestReminderPermission());
    phone.endProcess();
    await phone.openApp();

    expect(phone.getState().reminderPermission.status).toBe('denied');
  });

  test('resumes the reminders when it is restored while the app is closed', async () => {
    const phone = await startPhone(['09:00']);
    phone.system.authorizationStatus = AUTHORIZATION.denied;
    await phone.leaveApp();
    phone.endProcess();

    phone.system.authorizationStatus = AUTHORIZATION.authorized;
    await phone.advanceTo('2027-01-21T10:00:00Z');

    expect(phone.listDeliveryTimes()).toEqual(['2027-01-21 09:00']);
  });
});
