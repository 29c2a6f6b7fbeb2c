import {
  EMAIL,
  createDevice,
  createSyncedDevice,
  delayNextResponse,
  flushPromises,
  listDrinkIds,
  listServerDrinkIds,
  recordRequests,
  restartDevice,
  signIn,
  startDelayedSync,
  syncDevices,
} from '../../test/sync/syncHelpers';

const PASSWORD = 'two litres a day';

describe('signing in', () => {
  let device;

  beforeEach(() => {
    device = createDevice();
  });

  test('the e-mailed code signs in, however the address is typed', async () => {
    const { requestCode, signInWithCode } = device.getState();
    await requestCode(' First@Example.com ');

    const result = await signInWithCode(
      'FIRST@example.com',
      device.api.getLastCode(),
    );

    expect(result).toBe('signedIn');
    expect(device.getState().account).toEqual({ email: EMAIL });
  });

  test('a password signs in', async () => {
    device.server.setPassword(EMAIL, PASSWORD);

    await device.getState().signInWithPassword(EMAIL, PASSWORD);

    expect(device.getState().account).toEqual({ email: EMAIL });
  });

  test('a wrong code leaves the device signed out', async () => {
    await expect(
      device.getState().signInWithCode(EMAIL, '000000'),
    ).rejects.toMatchObject({ kind: 'wrongCode' });

    expect(device.getState().account).toBeNull();
  });

  test('the sign-in resolves without waiting for the first sync', async () => {
    device.getState().setForeground(true);
    const handledPull = delayNextResponse(device, '/sync/pull');

    await signIn(device);
    await handledPull;

    expect(device.getState().syncStatus).toBe('syncing');
  });

  test('the account is known at launch, without waiting', async () => {
    await signIn(device);

    expect(restartDevice(device).getState().account).toEqual({ email: EMAIL });
  });

  test('no token is written to the database', async () => {
    await signIn(device);

    const { keyValueStore, tokenStore } = device.services;
    const { accessToken, refreshToken } = await tokenStore.readTokens();
    const storedText = keyValueStore
      .getAllKeys()
      .map(keyValueStore.getString)
      .join();
    expect(storedText).not.toMatch(
      new RegExp(`${accessToken}|${refreshToken}`),
    );
  });

  test('a second sign-in revokes the first session', async () => {
    await signIn(device);

    await signIn(device);
    await flushPromises();

    expect(device.server.getSessionCount()).toBe(1);
  });
});

describe('a signed-in device', () => {
  let device;
  let entry;

  beforeEach(async () => {
    device = await createSyncedDevice();
    entry = device.getState().logDrink();
    await syncDevices(device);
  });

  test('signing in again uploads every row and pulls from the start', async () => {
    await device.getState().signOut();
    await signIn(device);
    const requests = recordRequests(device);

    await syncDevices(device);

    expect(requests[0].body.drinkEntries).toMatchObject([{ id: entry.id }]);
    expect(requests[1].query).toEqual({});
  });

  test('a deletion made while signed out is synced after signing in again', async () => {
    await device.getState().signOut();
    device.getState().deleteDrink(entry.id);

    await signIn(device);
    await syncDevices(device);

    expect(listServerDrinkIds(device)).toEqual([]);
  });

  test('Settings changed while signed out win after signing in again', async () => {
    device.getState().updateSettings({ servingMl: 300 });
    await syncDevices(device);
    await device.getState().signOut();
    device.getState().updateSettings({ servingMl: 400 });

    await signIn(device);
    await syncDevices(device);

    expect(device.getState().settings.servingMl).toBe(400);
  });

  test('a password that is set with a code signs in', async () => {
    await device
      .getState()
      .setPassword(device.server.issueCode(EMAIL), PASSWORD);

    const { signInWithPassword } = createDevice({
      server: device.server,
    }).getState();
    expect(await signInWithPassword(EMAIL, PASSWORD)).toBe('signedIn');
  });

  test('a wrong code for a password does not sign out', async () => {
    await expect(
      device.getState().setPassword('000000', PASSWORD),
    ).rejects.toMatchObject({ kind: 'wrongCode' });

    expect(device.getState().account).not.toBeNull();
  });

  describe('signing out', () => {
    test('keeps the records and shows no notice', async () => {
      await device.getState().signOut();

      expect(listDrinkIds(device)).toEqual([entry.id]);
      expect(device.getState()).toMatchObject({
        account: null,
        lastSyncedAt: null,
        hasSessionEnded: false,
      });
    });

    test('removes the tokens', async () => {
      await device.getState().signOut();

      expect(await device.services.tokenStore.readTokens()).toBeNull();
    });

    test('revokes the session, even if its access token has expired', async () => {
      device.server.expireAccessTokens();

      await device.getState().signOut();
      await flushPromises();

      expect(device.server.getSessionCount()).toBe(0);
    });

    test('does not wait for a server that never answers', async () => {
      device.api.setInterceptor(() => new Promise(() => {}));

      await device.getState().signOut();

      expect(device.getState().account).toBeNull();
    });

    test('does not wait for a running sync', async () => {
      await startDelayedSync(device, '/sync/pull');

      await device.getState().signOut();

      expect(device.getState()).toMatchObject({
        account: null,
        syncStatus: 'idle',
      });
    });
  });

  describe('when the server ends the session', () => {
    beforeEach(() => device.server.revokeSessions());

    test('a sync signs out with a notice and keeps the unsent drinks', async () => {
      device.getState().logDrink();

      await syncDevices(device);

      expect(device.getState()).toMatchObject({
        account: null,
        hasSessionEnded: true,
        syncStatus: 'idle',
        todayTotalMl: 500,
      });
    });

    test('setting a password signs out with a notice', async () => {
      await expect(
        device.getState().setPassword('000000', PASSWORD),
      ).rejects.toMatchObject({ kind: 'sessionEnded' });

      expect(device.getState().hasSessionEnded).toBe(true);
    });

    test('the notice survives a restart', async () => {
      await syncDevices(device);

      expect(restartDevice(device).getState().hasSessionEnded).toBe(true);
    });

    test('a dismissed notice stays dismissed', async () => {
      await syncDevices(device);

      await device.getState().dismissSessionNotice();

      expect(restartDevice(device).getState().hasSessionEnded).toBe(false);
    });

    test('signing in clears the notice', async () => {
      await syncDevices(device);

      await signIn(device);

      expect(device.getState().hasSessionEnded).toBe(false);
    });

    test('a late refusal does not end the next session', async () => {
      const handledRefresh = delayNextResponse(device, '/auth/refresh');
      const lateCall = device.getState().setPassword('000000', PASSWORD);
      const releaseResponse = await handledRefresh;
      await device.getState().signOut();
      await signIn(device);

      releaseResponse();

      await expect(lateCall).rejects.toMatchObject({ kind: 'sessionEnded' });
      expect(device.getState().account).toEqual({ email: EMAIL });
    });
  });

  describe('deleting the account', () => {
    test('removes the backup and keeps the records on the device', async () => {
      await device.getState().deleteAccount();

      expect(listServerDrinkIds(device)).toEqual([]);
      expect(listDrinkIds(device)).toEqual([entry.id]);
    });

    test('signs out without a notice', async () => {
      await device.getState().deleteAccount();

      expect(device.getState()).toMatchObject({
        account: null,
        hasSessionEnded: false,
      });
    });

    test('lets a new account take the records without a question', async () => {
      await device.getState().deleteAccount();

      await signIn(device);
      await syncDevices(device);

      expect(listServerDrinkIds(device)).toEqual([entry.id]);
    });

    test('leaves the device signed in if the request fails', async () => {
      device.api.setFailure('offline');

      await expect(device.getState().deleteAccount()).rejects.toMatchObject({
        kind: 'offline',
      });

      expect(device.getState().account).not.toBeNull();
    });
  });
});
