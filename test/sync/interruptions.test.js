import { createFaultyKeyValueStore } from '../createFaultyKeyValueStore';
import {
  OTHER_EMAIL,
  createDevice,
  createLockableTokenStore,
  createSyncedDevice,
  flushPromises,
  listDrinkIds,
  listServerDrinkIds,
  restartDevice,
  signIn,
  syncDevices,
} from './syncHelpers';

/**
 * Runs `runAction` on a new device once for each storage write that it makes,
 * with that write and all later ones failing, as in a crash.
 *
 * @param {(device: object) => Promise<unknown>} prepareDevice
 * @param {(device: object) => Promise<boolean>} runAction Resolves to whether
 *   it completed.
 * @returns {Promise<object[]>} The restarted devices of the interrupted runs.
 */
async function crashAtEachWrite(prepareDevice, runAction) {
  const restartedDevices = [];
  for (let writeCount = 0; ; writeCount += 1) {
    const keyValueStore = createFaultyKeyValueStore();
    const device = await createSyncedDevice({ keyValueStore });
    await prepareDevice(device);
    keyValueStore.failAfterWrites(writeCount);
    if (await runAction(device).catch(() => false)) {
      expect(restartedDevices.length).toBeGreaterThan(2);
      return restartedDevices;
    }
    keyValueStore.stopFailing();
    restartedDevices.push(restartDevice(device));
  }
}

async function runSync(device) {
  await syncDevices(device);
  return device.getState().syncStatus === 'idle';
}

describe('a crash at any write', () => {
  test('of an upload loses no drink', async () => {
    const devices = await crashAtEachWrite(
      async device => device.getState().logDrink(),
      runSync,
    );

    for (const device of devices) {
      await syncDevices(device);
      expect(listServerDrinkIds(device)).toHaveLength(1);
      expect(device.getState()).toMatchObject({
        todayTotalMl: 250,
        pendingCount: 0,
      });
    }
  });

  test('of a download skips no drink', async () => {
    const devices = await crashAtEachWrite(async ({ server }) => {
      const secondDevice = await createSyncedDevice({ server });
      secondDevice.getState().logDrink();
      await syncDevices(secondDevice);
    }, runSync);

    for (const device of devices) {
      await syncDevices(device);
      expect(device.getState().todayTotalMl).toBe(250);
    }
  });

  test.each(['merge', 'remove'])(
    "of the choice %s leaves the owner's unsent changes intact",
    async choice => {
      const devices = await crashAtEachWrite(
        async device => {
          const { logDrink, deleteDrink, signOut } = device.getState();
          const deletedEntry = logDrink();
          await syncDevices(device);
          await signOut();
          deleteDrink(deletedEntry.id);
          logDrink({ amountMl: 400 });
          await signIn(device, OTHER_EMAIL);
        },
        device =>
          device
            .getState()
            .resolveSignIn(choice)
            .then(() => true),
      );

      for (const device of devices) {
        expect(await signIn(device)).toBe('signedIn');
        await syncDevices(device);
        expect(device.getState().todayTotalMl).toBe(400);
      }
    },
  );

  test('of a sign-in leaves a session that the next launch revokes', async () => {
    const devices = await crashAtEachWrite(
      device => device.getState().signOut(),
      signIn,
    );

    for (const device of devices) {
      device.getState().setForeground(true);
      await flushPromises();
      expect(device.server.getSessionCount()).toBe(0);
      expect(await device.services.tokenStore.readTokens()).toBeNull();
    }
  });
});

describe('a locked keychain', () => {
  let tokenStore;
  let device;

  beforeEach(async () => {
    tokenStore = createLockableTokenStore();
    device = await createSyncedDevice({ tokenStore });
    tokenStore.isLocked = true;
  });

  test('pauses the sync and keeps the session', async () => {
    await syncDevices(device);

    expect(device.getState()).toMatchObject({
      syncStatus: 'paused',
      hasSessionEnded: false,
    });
  });

  test('lets the sync resume once it is unlocked', async () => {
    const entry = device.getState().logDrink();
    await syncDevices(device);

    tokenStore.isLocked = false;
    await syncDevices(device);

    expect(listServerDrinkIds(device)).toEqual([entry.id]);
  });

  test('does not prevent a sign-out, whose tokens the next launch removes', async () => {
    await device.getState().signOut();
    tokenStore.isLocked = false;

    restartDevice(device).getState().setForeground(true);
    await flushPromises();

    expect(await tokenStore.readTokens()).toBeNull();
  });

  test('fails a choice without removing anything, so that it can be repeated', async () => {
    const entry = device.getState().logDrink();
    await device.getState().signOut();
    await signIn(device, OTHER_EMAIL);

    await expect(device.getState().resolveSignIn('remove')).rejects.toThrow(
      'locked',
    );

    expect(listDrinkIds(device)).toEqual([entry.id]);
    expect(device.getState().pendingSignIn).toEqual({ email: OTHER_EMAIL });
  });
});

test('a database restored without its keychain signs out with a notice', async () => {
  const { services, server } = await createSyncedDevice();
  const restored = createDevice({
    server,
    keyValueStore: services.keyValueStore,
  });

  await syncDevices(restored);

  expect(restored.getState()).toMatchObject({
    account: null,
    hasSessionEnded: true,
  });
});
