import {
  EMAIL,
  OTHER_EMAIL,
  addLabel,
  createSyncedDevice,
  flushPromises,
  listDrinkIds,
  listServerDrinkIds,
  recordRequests,
  seedDrinks,
  signIn,
  startDelayedSync,
  syncDevices,
} from '../../test/sync/syncHelpers';

const EMPTY_STATE = {
  todayTotalMl: 0,
  dayRange: null,
  labels: [],
  settings: { unit: 'ml', servingMl: 250 },
};

let device;
let entry;

const deleteAllData = onProgress => device.getState().deleteAllData(onProgress);

beforeEach(async () => {
  device = await createSyncedDevice();
  device.getState().completeOnboarding({ unit: 'oz', servingMl: 330 });
  entry = device.getState().logDrink();
  addLabel(device, '16:00');
  await syncDevices(device);
  await device.scheduler.waitUntilIdle();
});

describe.each([
  ['signed in', () => {}],
  ['signed out', () => device.getState().signOut()],
])('%s', (_, prepareSession) => {
  beforeEach(async () => {
    await prepareSession();
  });

  test('the drinks, labels and Settings are reset', async () => {
    await deleteAllData();

    expect(device.getState()).toMatchObject(EMPTY_STATE);
  });

  test('device preferences stay', async () => {
    device.getState().updatePreferences({ theme: 'dark' });

    await deleteAllData();

    expect(device.getState().preferences).toMatchObject({
      theme: 'dark',
      isOnboarded: true,
    });
  });

  test('no reminder stays scheduled', async () => {
    await deleteAllData();

    expect(await device.services.reminders.listScheduledLabelIds()).toEqual([]);
  });

  test('exported copies are removed', async () => {
    const { fileService } = device.services;
    await fileService.shareFile({ name: 'drinks.csv' });

    await deleteAllData();

    expect(fileService.sharedFiles).toEqual([]);
  });

  test('the progress ends at 1', async () => {
    const onProgress = jest.fn();

    await deleteAllData(onProgress);

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });
});

describe('signed out', () => {
  beforeEach(() => device.getState().signOut());

  test('no record and no tombstone stays', async () => {
    await deleteAllData();

    expect(device.database.listRecordKeys()).toEqual([]);
  });

  test('a later sign-in restores the backup', async () => {
    await deleteAllData();

    await signIn(device);
    await syncDevices(device);

    expect(listDrinkIds(device)).toEqual([entry.id]);
    expect(device.getState().settings.unit).toBe('oz');
  });

  test('another account then signs in without a question', async () => {
    await deleteAllData();

    expect(await signIn(device, OTHER_EMAIL)).toBe('signedIn');
  });
});

describe('signed in', () => {
  let secondDevice;

  beforeEach(async () => {
    secondDevice = await createSyncedDevice({ server: device.server });
  });

  async function logDrinkOnSecondDevice() {
    const remoteEntry = secondDevice.getState().logDrink();
    await syncDevices(secondDevice);
    return remoteEntry;
  }

  test('the other device is reset too', async () => {
    await deleteAllData();

    await syncDevices(device, secondDevice);

    expect(secondDevice.getState()).toMatchObject(EMPTY_STATE);
  });

  test('a drink that the device had not pulled yet is deleted too', async () => {
    await logDrinkOnSecondDevice();

    await deleteAllData();
    await syncDevices(device);

    expect(listServerDrinkIds(device)).toEqual([]);
  });

  test('in the foreground, the deletion is uploaded at once', async () => {
    device.getState().setForeground(true);

    await deleteAllData();
    await flushPromises();

    expect(listServerDrinkIds(device)).toEqual([]);
  });

  test("the server's tombstones hold no time or amount", async () => {
    await deleteAllData();
    await syncDevices(device);

    expect(device.server.listRows(EMAIL, 'drinkEntries')).toMatchObject([
      { takenAt: '1970-01-01T00:00:00+00:00', amountMl: 1, deleted: true },
    ]);
  });

  test('offline, no request is sent', async () => {
    device.services.networkMonitor.setOnline(false);
    const requests = recordRequests(device);

    await deleteAllData();

    expect(requests).toEqual([]);
    expect(device.getState()).toMatchObject(EMPTY_STATE);
  });

  test('after a timeout, only the drinks not yet received remain', async () => {
    const remoteEntry = await logDrinkOnSecondDevice();
    device.api.setFailure('timeout');

    await deleteAllData();
    device.api.setFailure(null);
    await syncDevices(device);

    expect(listServerDrinkIds(device)).toEqual([remoteEntry.id]);
  });

  test('a running sync is not awaited and brings nothing back', async () => {
    await logDrinkOnSecondDevice();
    const releaseResponse = await startDelayedSync(device, '/sync/pull');

    await deleteAllData();
    await syncDevices(device);
    releaseResponse();
    await flushPromises();

    expect(listDrinkIds(device)).toEqual([]);
  });

  test('if the session has ended, the deletion is uploaded after a sign-in', async () => {
    device.server.revokeSessions();

    await deleteAllData();
    await signIn(device);
    await syncDevices(device);

    expect(listServerDrinkIds(device)).toEqual([]);
  });

  test('a drink logged while a large history is being deleted is kept', async () => {
    seedDrinks(device, 800);
    const loggedIds = [];

    await deleteAllData(fraction => {
      if (fraction < 1) {
        loggedIds.push(device.getState().logDrink().id);
      }
    });

    expect(loggedIds).toHaveLength(1);
    expect(listDrinkIds(device)).toEqual(loggedIds);
  });
});
