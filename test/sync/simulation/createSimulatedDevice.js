import { createMemoryKeyValueStore } from '../../../dev/standIns/createMemoryKeyValueStore';
import { createMemoryTokenStore } from '../../../dev/standIns/createMemoryTokenStore';
import { createSettableNetworkMonitor } from '../../../dev/standIns/createSettableNetworkMonitor';
import { ApiError } from '../../../src/api/ApiError';
import { createDevice, listDrinks } from '../syncHelpers';
import { waitForDelay } from './virtualTime';

const SLOW_RESPONSE_MS = 9000;

/** A fault that the simulation caused on purpose. */
export class InjectedError extends Error {}

/**
 * A phone whose storage, keychain and clock outlast the app's process. A
 * crashed process can neither write nor send.
 */
export function createSimulatedDevice(simulation) {
  const { random, server, interceptRequest, createId } = simulation;
  const storage = createMemoryKeyValueStore();
  const keychain = createMemoryTokenStore();
  const pagesByCursor = new Map();
  const device = {
    oracle: simulation.oracle.createDeviceOracle(),
    networkMonitor: createSettableNetworkMonitor(),
    clockSkewMs: 0,
    isKeychainLocked: false,
    /** The next request to this path gets a slow response. */
    delayedPath: null,
    /** What the user answered in the latest sign-in, if asked. */
    signInChoice: null,
    /** The current process: `{runtime, remainingWriteCount, hasCrashed, isBusy}`. */
    process: null,
    launchApp,
  };

  function countWrite(process) {
    process.hasCrashed ||= process.remainingWriteCount === 0;
    if (process.hasCrashed) {
      throw new InjectedError('The process has crashed');
    }
    process.remainingWriteCount -= 1;
  }

  function openStorage(process) {
    const guardWrite = write => (key, value) => {
      countWrite(process);
      write(key, value);
    };
    return {
      ...storage,
      set: guardWrite(storage.set),
      remove: guardWrite(storage.remove),
    };
  }

  function openKeychain(process) {
    const guardCall = operation => async tokens => {
      await waitForDelay(random.getInteger(1, 200));
      if (device.isKeychainLocked) {
        throw new InjectedError('The keychain is locked');
      }
      countWrite(process);
      return operation(tokens);
    };
    return {
      readTokens: guardCall(keychain.readTokens),
      writeTokens: guardCall(keychain.writeTokens),
      clearTokens: guardCall(keychain.clearTokens),
    };
  }

  function connectNetwork(process) {
    process.runtime.api.setInterceptor(async (request, deliverRequest) => {
      if (process.hasCrashed || !device.networkMonitor.isOnline()) {
        throw new ApiError('offline');
      }
      const isDelayed = request.path === device.delayedPath;
      device.delayedPath = isDelayed ? null : device.delayedPath;
      const response = await interceptRequest(request, deliverRequest);
      if (isDelayed) {
        await waitForDelay(SLOW_RESPONSE_MS);
      }
      if (response.body?.cursor) {
        pagesByCursor.set(response.body.cursor, response.body);
      }
      return response;
    });
  }

  /** Tells the oracle which drinks the user wrote and which were downloaded. */
  function observeDatabase({ runtime: { database } }) {
    const { saveRows, commitWrites } = database;
    database.saveRows = (tableRows, preferences) => {
      saveRows(tableRows, preferences);
      tableRows
        .filter(({ table }) => table === 'drinkEntries')
        .map(({ table, row }) => database.readRecord(table, row.id).row)
        .forEach(device.oracle.recordWrite);
    };
    database.commitWrites = transaction => {
      commitWrites(transaction);
      const page = pagesByCursor.get(transaction.syncState?.lastPulledAt);
      if (page) {
        device.oracle.recordPull(page.drinkEntries);
      }
    };
  }

  function observeSignIns({ runtime }) {
    runtime.store.subscribe(({ account }, previousState) => {
      if (account && !previousState.account) {
        const isMergeAllowed =
          device.signInChoice === 'merge' || !device.oracle.getOwnerEmail();
        device.oracle.recordSignIn(
          account.email,
          isMergeAllowed ? listDrinks(runtime) : [],
        );
      }
    });
  }

  function launchApp() {
    if (device.process) {
      device.process.hasCrashed = true;
      device.process.runtime.stopRuntime();
    }
    const process = {
      remainingWriteCount: Infinity,
      hasCrashed: false,
      isBusy: false,
    };
    process.runtime = createDevice({
      server,
      createId,
      keyValueStore: openStorage(process),
      tokenStore: openKeychain(process),
      networkMonitor: device.networkMonitor,
      clock: {
        getNow: () => Date.now() + device.clockSkewMs,
        getTimeZone: () => 'UTC',
      },
      crashReporter: { reportError: simulation.handleError },
    });
    connectNetwork(process);
    observeDatabase(process);
    observeSignIns(process);
    device.process = process;
    process.runtime.getState().setForeground(true);
  }

  launchApp();
  return device;
}
