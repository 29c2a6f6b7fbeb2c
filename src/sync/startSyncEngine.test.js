import {
  changeAmount,
  createDevice,
  createSyncedDevice,
  flushPromises,
  listServerDrinkIds,
  recordRequests,
  restartDevice,
  signIn,
  startDelayedSync,
} from '../../test/sync/syncHelpers';

let device;
let requests;

async function advanceTime(durationMs) {
  await flushPromises();
  jest.advanceTimersByTime(durationMs);
  await flushPromises();
}

const getStatus = () => device.getState().syncStatus;
const setOnline = isOnline =>
  device.services.networkMonitor.setOnline(isOnline);

/** Resolves to the whole seconds until the device's next request. */
async function measureSecondsToNextRequest() {
  const requestCount = requests.length;
  let seconds = 0;
  while (requests.length === requestCount && seconds < 3600) {
    await advanceTime(1000);
    seconds += 1;
  }
  return seconds;
}

async function failOneSync(failureKind = 'server') {
  device.api.setFailure(failureKind);
  await device.getState().syncNow();
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  device = await createSyncedDevice();
  device.getState().setForeground(true);
  await flushPromises();
  requests = recordRequests(device);
});

afterEach(() => {
  device.stopRuntime();
  jest.useRealTimers();
});

describe('gating', () => {
  test('a signed-out device sends nothing', async () => {
    device = createDevice();
    requests = recordRequests(device);

    device.getState().setForeground(true);
    device.getState().logDrink();
    await advanceTime(60_000);

    expect(requests).toEqual([]);
  });

  test('a sign-in starts one sync', async () => {
    device = createDevice();
    device.getState().setForeground(true);
    requests = recordRequests(device);

    await signIn(device);
    await advanceTime(60_000);

    expect(requests.map(({ path }) => path)).toEqual([
      '/auth/code/verify',
      '/sync/pull',
    ]);
  });

  test('a write in the background sends nothing', async () => {
    device.getState().setForeground(false);

    device.getState().logDrink();
    await advanceTime(60_000);

    expect(requests).toEqual([]);
  });

  test('a launch into the foreground syncs at once', async () => {
    const entry = device.getState().logDrink();
    device = restartDevice(device);

    device.getState().setForeground(true);
    await flushPromises();

    expect(listServerDrinkIds(device)).toEqual([entry.id]);
  });

  test('an offline device says so and sends nothing, even on syncNow', async () => {
    setOnline(false);

    device.getState().logDrink();
    await device.getState().syncNow();
    await advanceTime(60_000);

    expect(getStatus()).toBe('offline');
    expect(requests).toEqual([]);
  });

  test('reconnecting uploads the offline drinks at once', async () => {
    setOnline(false);
    device.getState().logDrink();
    device.getState().logDrink();

    setOnline(true);
    await flushPromises();

    expect(getStatus()).toBe('idle');
    expect(listServerDrinkIds(device)).toHaveLength(2);
  });

  test('an idle device does not poll', async () => {
    await advanceTime(3_600_000);

    expect(requests).toEqual([]);
  });
});

describe('debounce', () => {
  test.each([
    ['a drink', state => state.logDrink()],
    ['a label', state => state.addSuggestedLabels()],
    ['a setting', state => state.updateSettings({ unit: 'oz' })],
  ])('%s is sent 5 s after it is saved', async (_, saveChange) => {
    saveChange(device.getState());

    expect(await measureSecondsToNextRequest()).toBe(5);
  });

  test('a change to a row that is already pending restarts the wait', async () => {
    const entry = device.getState().logDrink();
    await advanceTime(4000);

    changeAmount(device, entry, 400);

    expect(await measureSecondsToNextRequest()).toBe(5);
  });

  test('a device preference starts no sync', async () => {
    device.getState().updatePreferences({ theme: 'dark' });
    await advanceTime(60_000);

    expect(requests).toEqual([]);
  });

  test('a write during a pull is sent afterwards', async () => {
    const releaseResponse = await startDelayedSync(device, '/sync/pull');
    const entry = device.getState().logDrink();
    await advanceTime(8000);

    releaseResponse();
    await advanceTime(5000);

    expect(listServerDrinkIds(device)).toEqual([entry.id]);
  });
});

describe('one sync at a time', () => {
  test('a sync pushes and then pulls', async () => {
    device.getState().logDrink();

    await device.getState().syncNow();

    expect(requests.map(({ path }) => path)).toEqual([
      '/sync/push',
      '/sync/pull',
    ]);
  });

  test('the status is "syncing" while a request is in flight', async () => {
    await startDelayedSync(device, '/sync/pull');

    expect(getStatus()).toBe('syncing');
  });

  test('requests during a sync wait for it and share one further sync', async () => {
    const releaseResponse = await startDelayedSync(device, '/sync/pull');
    requests = recordRequests(device);

    device.getState().syncNow();
    device.getState().syncNow();
    await flushPromises();
    const requestCountDuringSync = requests.length;
    releaseResponse();
    await flushPromises();

    expect([requestCountDuringSync, requests.length]).toEqual([0, 1]);
  });
});

describe('backoff', () => {
  test.each(['timeout', 'server', 'offline', 'rateLimited'])(
    'a failure of kind %s pauses the sync and keeps the session',
    async failureKind => {
      await failOneSync(failureKind);

      expect(getStatus()).toBe('paused');
      expect(device.getState().account).not.toBeNull();
      expect(device.services.crashReporter.reportedErrors).toEqual([]);
    },
  );

  test('retries follow after 30 s, 2 min, and then every 10 min', async () => {
    await failOneSync();

    const delays = [];
    while (delays.length < 4) {
      delays.push(await measureSecondsToNextRequest());
    }

    expect(delays).toEqual([30, 120, 600, 600]);
  });

  test('a write neither shortens nor restarts the wait', async () => {
    await failOneSync();
    await advanceTime(10_000);

    device.getState().logDrink();

    expect(await measureSecondsToNextRequest()).toBe(20);
  });

  test('syncNow skips the wait', async () => {
    await failOneSync();
    device.api.setFailure(null);

    await device.getState().syncNow();

    expect(getStatus()).toBe('idle');
  });

  test('a success resets the wait to 30 s', async () => {
    await failOneSync();
    await failOneSync();
    device.api.setFailure(null);
    await device.getState().syncNow();

    await failOneSync();

    expect(await measureSecondsToNextRequest()).toBe(30);
  });

  test('no retry runs in the background', async () => {
    await failOneSync();

    device.getState().setForeground(false);

    expect(jest.getTimerCount()).toBe(0);
  });
});

test('a sync that a failed account deletion aborted starts again', async () => {
  device.getState().logDrink();
  await startDelayedSync(device, '/sync/push');
  device.api.setInterceptor((request, deliverRequest) =>
    request.path === '/account' ? { status: 500 } : deliverRequest(),
  );

  await expect(device.getState().deleteAccount()).rejects.toThrow('server');
  await flushPromises();

  expect(device.getState().pendingCount).toBe(0);
});

test('a stopped engine leaves no timer', () => {
  device.getState().logDrink();

  device.stopRuntime();

  expect(jest.getTimerCount()).toBe(0);
});
