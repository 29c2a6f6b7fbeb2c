import { ApiError } from '../../../src/api/ApiError';
import { sumAmounts } from '../../../src/domain/drinks';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import { createFakeServer } from '../../createFakeApi';
import { TEST_NOW } from '../../createTestServices';
import { listDrinks } from '../syncHelpers';
import { EMAILS, PASSWORD, WEIGHTED_ACTIONS, signInAs } from './actions';
import { createOracle } from './createOracle';
import { createRandom } from '../../createRandom';
import { InjectedError, createSimulatedDevice } from './createSimulatedDevice';
import { createUnreliableNetwork } from './createUnreliableNetwork';
import { advanceTime } from './virtualTime';

const DEVICE_COUNT = 3;
const STEP_COUNT = 150;
// Small, so that a few drinks already need several pages.
const PAGE_SIZE = 5;
// Longer than the longest backoff.
const RECOVERY_MS = 15 * 60_000;

function createSimulation(seed) {
  const random = createRandom(seed);
  const oracle = createOracle();
  const faults = { isEnabled: true };
  const server = createFakeServer({
    clock: { getNow: () => Date.now() },
    pageSize: PAGE_SIZE,
  });
  EMAILS.forEach(email => server.setPassword(email, PASSWORD));
  let idCount = 0;

  return {
    random,
    oracle,
    faults,
    server,
    files: [],
    interceptRequest: createUnreliableNetwork({
      random,
      server,
      oracle,
      faults,
    }),
    createId() {
      idCount += 1;
      return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
    },
    handleError(error) {
      if (!(error instanceof InjectedError || error instanceof ApiError)) {
        oracle.violations.push(`Unexpected error: ${error.stack}`);
      }
    },
    checkCondition(isMet, message) {
      if (!isMet) {
        oracle.violations.push(message);
      }
    },
  };
}

/** Does not wait for the action, so that later steps overlap it. */
function startAction(simulation, device, runAction) {
  const { runtime } = device.process;
  const context = {
    simulation,
    random: simulation.random,
    device,
    runtime,
    state: runtime.getState(),
  };
  Promise.resolve(context).then(runAction).catch(simulation.handleError);
}

async function runStep(simulation, devices) {
  const { random } = simulation;
  const device = random.pickItem(devices);
  if (device.process.hasCrashed) {
    device.launchApp();
  }
  startAction(simulation, device, random.pickItem(WEIGHTED_ACTIONS).runAction);
  await advanceTime(
    random.getInteger(0, random.pickItem([100, 400, 2000, 8000, 40_000])),
  );
}

/** Ends all faults. From here on, only the sync engine starts syncs. */
async function recoverDevices(simulation, devices) {
  simulation.faults.isEnabled = false;
  for (const device of devices) {
    device.isKeychainLocked = false;
    device.process.remainingWriteCount = Infinity;
    if (device.process.hasCrashed) {
      device.launchApp();
    }
    device.networkMonitor.setOnline(true);
    device.process.runtime.getState().setForeground(true);
  }
  await advanceTime(RECOVERY_MS);
}

/** A device receives other devices' changes when it returns to the foreground. */
async function reopenApps(devices) {
  for (const { process } of devices) {
    process.runtime.getState().setForeground(false);
    process.runtime.getState().setForeground(true);
  }
  await advanceTime(RECOVERY_MS);
}

async function signInRemainingDevices(simulation, devices) {
  for (const device of devices) {
    if (!device.process.runtime.getState().account) {
      const email = device.oracle.getOwnerEmail() ?? EMAILS[0];
      startAction(simulation, device, context => signInAs(context, email));
    }
  }
  await advanceTime(RECOVERY_MS);
}

function serializeRows(rows) {
  return JSON.stringify(
    rows
      .filter(row => !row.deleted)
      .map(row => JSON.stringify(row, Object.keys(row).sort()))
      .sort(),
  );
}

function checkConvergence({ server, checkCondition }, device) {
  const { runtime } = device.process;
  const {
    account,
    syncStatus,
    pendingCount,
    rejectedRowCount,
    settings,
    todayKey,
    todayTotalMl,
  } = runtime.getState();
  const listServerRows = table => server.listRows(account?.email, table);
  const todayRows = listServerRows('drinkEntries').filter(
    row => row.dayKey === todayKey && !row.deleted,
  );
  const isEqual = (rows, serverRows) =>
    serializeRows(rows) === serializeRows(serverRows);

  checkCondition(
    account && syncStatus === 'idle' && pendingCount + rejectedRowCount === 0,
    'A device did not finish syncing',
  );
  checkCondition(
    isEqual(listDrinks(runtime), listServerRows('drinkEntries')),
    'The drinks did not converge',
  );
  checkCondition(
    isEqual(runtime.database.readLabels(), listServerRows('timeLabels')),
    'The labels did not converge',
  );
  checkCondition(
    isEqual([settings], [listServerRows('settings')[0] ?? DEFAULT_SETTINGS]),
    'The Settings did not converge',
  );
  checkCondition(
    todayTotalMl === sumAmounts(todayRows),
    "Today's total did not converge",
  );
}

/**
 * Drives three devices through random actions and faults, and lets them recover.
 * It needs Jest's fake timers.
 *
 * @returns {Promise<string[]>} The violated guarantees; the same for a seed.
 */
export async function runSimulation(seed) {
  jest.setSystemTime(Date.parse(TEST_NOW));
  const simulation = createSimulation(seed);
  const devices = Array.from({ length: DEVICE_COUNT }, () =>
    createSimulatedDevice(simulation),
  );

  for (let step = 0; step < STEP_COUNT; step += 1) {
    await runStep(simulation, devices);
  }
  await recoverDevices(simulation, devices);
  for (const device of devices) {
    const { account, pendingCount } = device.process.runtime.getState();
    simulation.checkCondition(
      !account || pendingCount === 0,
      'The engine left rows unsent',
    );
  }
  // The first reopening lets a device notice that its session was revoked.
  await reopenApps(devices);
  await signInRemainingDevices(simulation, devices);
  await reopenApps(devices);

  for (const device of devices) {
    checkConvergence(simulation, device);
    device.oracle.requireOwnVersions();
    device.process.runtime.stopRuntime();
  }
  simulation.oracle.checkRequirements(email =>
    simulation.server.listRows(email, 'drinkEntries'),
  );
  jest.clearAllTimers();
  return simulation.oracle.violations;
}
