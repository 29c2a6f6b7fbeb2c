import {
  EMAIL,
  addLabel,
  createDevice,
  createSyncedDevice,
  listDrinkIds,
  listServerDrinkIds,
  recordRequests,
  restartDevice,
  seedDrinks,
  signIn,
  syncDevices,
} from './syncHelpers';

function recordProgress({ store }) {
  const progress = [];
  store.subscribe(({ syncedRowCount, syncProgress }, previousState) => {
    if (syncedRowCount !== previousState.syncedRowCount) {
      progress.push([syncedRowCount, syncProgress]);
    }
  });
  return progress;
}

async function createDeviceAwaitingUpload(drinkCount) {
  const device = createDevice();
  seedDrinks(device, drinkCount);
  await signIn(device);
  return device;
}

test('20 entries made signed out reach a second device after a sign-in', async () => {
  const device = createDevice();
  const entries = Array.from({ length: 20 }, () =>
    device.getState().logDrink(),
  );

  await signIn(device);
  await syncDevices(device);
  const secondDevice = await createSyncedDevice({ server: device.server });

  expect(listDrinkIds(secondDevice)).toEqual(
    entries.map(({ id }) => id).sort(),
  );
});

test("a reinstall gets the full history and the account's Settings", async () => {
  const device = await createDeviceAwaitingUpload(80);
  device.getState().updateSettings({ unit: 'oz', servingMl: 330 });
  await syncDevices(device);
  const reinstalled = createDevice({
    server: device.server,
    now: '2027-02-01',
  });
  reinstalled.getState().completeOnboarding({ servingMl: 500 });

  await signIn(reinstalled);
  await syncDevices(reinstalled);

  expect(reinstalled.getState().progress.habitDayCount).toBe(10);
  expect(reinstalled.getState().settings).toMatchObject({
    unit: 'oz',
    servingMl: 330,
  });
});

test("an account without Settings takes the first device's", async () => {
  const device = createDevice();
  device.getState().completeOnboarding({ servingMl: 500 });

  await signIn(device);
  await syncDevices(device);

  expect(device.server.listRows(EMAIL, 'settings')).toMatchObject([
    { servingMl: 500 },
  ]);
});

test("a second device's first Settings do not replace the first device's", async () => {
  const device = createDevice();
  device.getState().completeOnboarding({ servingMl: 500 });
  await signIn(device);
  await syncDevices(device);
  const secondDevice = createDevice({ server: device.server });
  secondDevice.getState().completeOnboarding({ servingMl: 100 });

  await signIn(secondDevice);
  await syncDevices(secondDevice);

  expect(secondDevice.getState().settings.servingMl).toBe(500);
});

test("a pulled drink updates today's total and the history", async () => {
  const device = await createSyncedDevice();
  const secondDevice = await createSyncedDevice({ server: device.server });
  const { drinkRevision } = secondDevice.getState();
  device.getState().logDrink();

  await syncDevices(device, secondDevice);

  expect(secondDevice.getState().todayTotalMl).toBe(250);
  expect(secondDevice.getState().drinkRevision).toBeGreaterThan(drinkRevision);
});

test('a pulled label gets its reminder', async () => {
  const device = await createSyncedDevice();
  const secondDevice = await createSyncedDevice({ server: device.server });
  addLabel(device, '16:00');

  await syncDevices(device, secondDevice);
  await secondDevice.scheduler.waitUntilIdle();

  expect(await secondDevice.services.reminders.listScheduledLabelIds()).toEqual(
    ['label-16:00'],
  );
});

test('the time of the last sync is by the device clock and survives a restart', async () => {
  const device = await createSyncedDevice({ now: 1_800_000_000_000 });

  expect(restartDevice(device).getState().lastSyncedAt).toBe(1_800_000_000_000);
});

test('a large upload is sent in batches of 500 rows', async () => {
  const device = await createDeviceAwaitingUpload(1200);
  const requests = recordRequests(device);

  await syncDevices(device);

  const pushes = requests.filter(({ path }) => path === '/sync/push');
  expect(pushes.map(({ body }) => body.drinkEntries.length)).toEqual([
    500, 500, 200,
  ]);
});

test('a large upload reports its row count and fraction', async () => {
  const device = await createDeviceAwaitingUpload(1000);
  const progress = recordProgress(device);

  await syncDevices(device);

  expect(progress).toEqual([
    [0, 0],
    [500, 0.5],
    [null, null],
  ]);
});

test('a large download reports its row count without a fraction', async () => {
  const device = await createDeviceAwaitingUpload(2400);
  await syncDevices(device);
  const secondDevice = createDevice({ server: device.server });
  await signIn(secondDevice);
  const progress = recordProgress(secondDevice);

  await syncDevices(secondDevice);

  expect(progress).toEqual([
    [1000, null],
    [2000, null],
    [null, null],
  ]);
});

test('a small sync reports no progress', async () => {
  const device = await createDeviceAwaitingUpload(8);
  const progress = recordProgress(device);

  await syncDevices(device);

  expect(progress).toEqual([]);
});

test('an interrupted upload continues with the rows that were not acknowledged', async () => {
  const device = await createDeviceAwaitingUpload(800);
  device.api.setInterceptor((request, deliverRequest) => {
    const response = deliverRequest();
    device.api.setFailure('timeout');
    return response;
  });
  await syncDevices(device);
  const restarted = restartDevice(device);
  const requests = recordRequests(restarted);

  await syncDevices(restarted);

  expect(requests[0].body.drinkEntries).toHaveLength(300);
  expect(listServerDrinkIds(restarted)).toHaveLength(800);
});
