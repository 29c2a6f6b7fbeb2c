import {
  EMAIL,
  OTHER_EMAIL,
  addLabel,
  advanceClock,
  createDevice,
  createSyncedDevice,
  flushPromises,
  listDrinkIds,
  listServerDrinkIds,
  restartDevice,
  signIn,
  startDelayedSync,
  syncDevices,
} from './syncHelpers';

let device;
let ownEntry;
let otherDevice;
let otherEntry;

beforeEach(async () => {
  device = await createSyncedDevice();
  ownEntry = device.getState().logDrink();
  otherDevice = await createSyncedDevice({
    server: device.server,
    email: OTHER_EMAIL,
  });
  otherEntry = otherDevice.getState().logDrink();
  await syncDevices(device, otherDevice);
});

async function startSwitch() {
  await device.getState().signOut();
  return signIn(device, OTHER_EMAIL);
}

async function switchAccount(choice) {
  await startSwitch();
  await device.getState().resolveSignIn(choice);
  await syncDevices(device);
}

describe('before the choice', () => {
  test('the device stays signed out and names the new account', async () => {
    expect(await startSwitch()).toBe('choiceRequired');
    expect(device.getState()).toMatchObject({
      account: null,
      pendingSignIn: { email: OTHER_EMAIL },
    });
  });

  test('a restart forgets the sign-in and has stored no token', async () => {
    await startSwitch();

    const restarted = restartDevice(device);

    expect(restarted.getState()).toMatchObject({
      account: null,
      pendingSignIn: null,
    });
    expect(await restarted.services.tokenStore.readTokens()).toBeNull();
  });
});

describe('merge', () => {
  test('gives the device and the new account both histories', async () => {
    await switchAccount('merge');

    const expectedIds = [ownEntry.id, otherEntry.id].sort();
    expect(listDrinkIds(device)).toEqual(expectedIds);
    expect(listServerDrinkIds(device, OTHER_EMAIL)).toEqual(expectedIds);
  });

  test("takes the new account's Settings, even if they are older", async () => {
    otherDevice.getState().updateSettings({ servingMl: 300 });
    await syncDevices(otherDevice);
    advanceClock(device, 60_000);
    device.getState().updateSettings({ servingMl: 400 });

    await switchAccount('merge');

    expect(device.getState().settings.servingMl).toBe(300);
  });

  test('does not carry a deletion into the new account', async () => {
    addLabel(otherDevice, '14:00');
    await syncDevices(otherDevice);
    addLabel(device, '14:00');
    device.getState().deleteLabel('label-14:00');

    await switchAccount('merge');

    expect(device.getState().labels).toMatchObject([{ time: '14:00' }]);
  });
});

test('a first sign-in does not carry a deletion into the account', async () => {
  addLabel(device, '14:00');
  await syncDevices(device);
  const newDevice = createDevice({ server: device.server });
  addLabel(newDevice, '14:00');
  newDevice.getState().deleteLabel('label-14:00');

  await signIn(newDevice);
  await syncDevices(newDevice);

  expect(newDevice.getState().labels).toMatchObject([{ time: '14:00' }]);
});

describe('remove', () => {
  test("leaves only the new account's history on the device", async () => {
    await switchAccount('remove');

    expect(listDrinkIds(device)).toEqual([otherEntry.id]);
  });

  test('changes neither backup', async () => {
    await switchAccount('remove');

    expect(listServerDrinkIds(device, EMAIL)).toEqual([ownEntry.id]);
    expect(listServerDrinkIds(device, OTHER_EMAIL)).toEqual([otherEntry.id]);
  });
});

describe('cancel', () => {
  test('keeps the records and stays signed out', async () => {
    await switchAccount('cancel');

    expect(listDrinkIds(device)).toEqual([ownEntry.id]);
    expect(device.getState()).toMatchObject({
      account: null,
      pendingSignIn: null,
    });
  });

  test('revokes the new session', async () => {
    await otherDevice.getState().signOut();

    await switchAccount('cancel');
    await flushPromises();

    expect(device.server.getSessionCount()).toBe(0);
  });

  test('lets the owner sign in again without a question', async () => {
    await switchAccount('cancel');

    expect(await signIn(device)).toBe('signedIn');
  });
});

describe('a response from the earlier session', () => {
  test('adds no pulled row to the device', async () => {
    device.getState().logDrink();
    const releaseResponse = await startDelayedSync(device, '/sync/pull');
    await switchAccount('remove');

    releaseResponse();
    await flushPromises();

    expect(listDrinkIds(device)).toEqual([otherEntry.id]);
  });

  test('acknowledges no row for the new account', async () => {
    const entry = device.getState().logDrink();
    const releaseResponse = await startDelayedSync(device, '/sync/push');
    await startSwitch();
    await device.getState().resolveSignIn('merge');

    releaseResponse();
    await flushPromises();
    await syncDevices(device);

    expect(listServerDrinkIds(device, OTHER_EMAIL)).toContain(entry.id);
  });

  test('does not put its refreshed token in the keychain', async () => {
    device.server.expireAccessTokens();
    const releaseResponse = await startDelayedSync(device, '/auth/refresh');
    await switchAccount('remove');
    const tokens = await device.services.tokenStore.readTokens();

    releaseResponse();
    await flushPromises();

    expect(await device.services.tokenStore.readTokens()).toEqual(tokens);
  });
});
