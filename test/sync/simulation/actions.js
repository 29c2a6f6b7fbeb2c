import {
  EMAIL,
  OTHER_EMAIL,
  addLabel,
  changeAmount,
  listDrinks,
} from '../syncHelpers';
import { waitForDelay } from './virtualTime';

export const EMAILS = [EMAIL, OTHER_EMAIL];
export const PASSWORD = 'two litres a day';

const HOUR_MS = 3_600_000;
const SYNC_PATHS = ['/sync/push', '/sync/pull', '/auth/refresh'];
const LABEL_TIMES = ['10:00', '12:00', '14:00'];

/**
 * @typedef {object} ActionContext
 * @property {object} simulation
 * @property {ReturnType<typeof import('../../createRandom').createRandom>} random
 * @property {object} device
 * @property {object} runtime
 * @property {object} state The store's state when the action starts.
 */

/** Picks from the latest drinks, so that changes often meet on the same one. */
const pickDrink = ({ random, runtime }) =>
  random.pickItem(listDrinks(runtime).slice(-3));

function editDrink(context) {
  const entry = pickDrink(context);
  if (entry) {
    changeAmount(context.runtime, entry, context.random.getInteger(1, 2000));
  }
}

/** An Undo may follow, before or after a sync has purged the tombstone. */
async function deleteDrink(context) {
  const { random, state } = context;
  const entry = pickDrink(context);
  if (!entry) {
    return;
  }
  state.deleteDrink(entry.id);
  if (random.isChosen(0.5)) {
    state.syncNow();
  }
  if (random.isChosen(0.4)) {
    await waitForDelay(random.getInteger(1000, 7000));
    state.restoreDrink(entry);
  }
}

/** Leaves a response in flight, which arrives during the next action or after it. */
async function startSlowSync({ simulation, device, random, state }) {
  device.delayedPath = random.pickItem(SYNC_PATHS);
  if (device.delayedPath === '/auth/refresh') {
    simulation.server.expireAccessTokens();
  }
  state.logDrink();
  state.syncNow();
  await waitForDelay(random.getInteger(500, 1500));
}

/** Wraps an action that blocks the screen, so that a device runs one at a time. */
function createModalAction(runAction) {
  return async context => {
    const { process } = context.device;
    if (process.isBusy) {
      return;
    }
    process.isBusy = true;
    try {
      await runAction(context);
    } finally {
      process.isBusy = false;
    }
  };
}

export async function signInAs({ device, random, state }, email) {
  device.signInChoice = null;
  if ((await state.signInWithPassword(email, PASSWORD)) === 'choiceRequired') {
    await waitForDelay(random.getInteger(0, 3000));
    if (device.process.runtime.getState().pendingSignIn) {
      device.signInChoice = random.pickItem([
        'merge',
        'merge',
        'remove',
        'cancel',
      ]);
      await state.resolveSignIn(device.signInChoice);
    }
  }
}

/** Two sign-ins in three use the first account, so that conflicts are common. */
const pickEmail = random => random.pickItem([EMAIL, ...EMAILS]);

/** @type {Record<string, [weight: number, run: (context: ActionContext) => unknown]>} */
const ACTIONS = {
  logDrink: [14, ({ state }) => state.logDrink()],
  editDrink: [8, editDrink],
  deleteDrink: [6, deleteDrink],
  changeDuringPush: [
    6,
    async context => {
      const { random, state } = context;
      editDrink(context);
      state.syncNow();
      await waitForDelay(random.getInteger(100, 400));
      await random.pickItem([editDrink, deleteDrink])(context);
    },
  ],
  toggleLabel: [
    4,
    ({ random, runtime, state }) => {
      const time = random.pickItem(LABEL_TIMES);
      const label = state.labels.find(other => other.time === time);
      return label ? state.deleteLabel(label.id) : addLabel(runtime, time);
    },
  ],
  changeSettings: [
    3,
    ({ random, state }) =>
      state.updateSettings({ servingMl: random.getInteger(50, 500) }),
  ],

  exportDrinks: [
    3,
    createModalAction(async ({ simulation, runtime, state }) => {
      await state.exportCsv();
      simulation.files.push(
        ...runtime.services.fileService.sharedFiles.splice(0),
      );
    }),
  ],
  importDrinks: [
    4,
    createModalAction(async ({ simulation, random, runtime, state }) => {
      const file = random.pickItem(simulation.files);
      if (!file) {
        return;
      }
      runtime.services.fileService.pickedFile = {
        byteCount: file.content.length,
        readText: async () => file.content,
      };
      const plan = await state.prepareImport();
      if (!plan.refusal) {
        await waitForDelay(random.getInteger(0, 3000));
        await state.applyImport(plan);
      }
    }),
  ],
  deleteAllData: [
    2,
    createModalAction(async ({ simulation, device, runtime, state }) => {
      await state.deleteAllData();
      if (!state.account) {
        device.oracle.recordLocalErase();
        simulation.checkCondition(
          runtime.database.getPendingCount() === 0,
          'A signed-out deletion left rows to upload',
        );
      }
    }),
  ],

  signIn: [
    10,
    createModalAction(async context => {
      if (!context.state.account) {
        await signInAs(context, pickEmail(context.random));
      }
    }),
  ],
  signOut: [2, createModalAction(({ state }) => state.signOut())],
  switchAccount: [
    3,
    createModalAction(async context => {
      await startSlowSync(context);
      await context.state.signOut();
      await signInAs(context, context.random.pickItem(EMAILS));
    }),
  ],
  syncNow: [14, ({ state }) => state.syncNow()],

  changeNetwork: [
    5,
    ({ device, random }) =>
      device.networkMonitor.setOnline(random.isChosen(0.7)),
  ],
  changeForeground: [
    3,
    ({ random, state }) => state.setForeground(random.isChosen(0.7)),
  ],
  changeClock: [
    3,
    ({ device, random }) => {
      device.clockSkewMs = random.getInteger(-3 * HOUR_MS, 3 * HOUR_MS);
    },
  ],
  changeKeychainLock: [
    2,
    ({ device, random }) => {
      device.isKeychainLocked = random.isChosen(0.3);
    },
  ],
  restartApp: [2, ({ device }) => device.launchApp()],
  scheduleCrash: [
    4,
    ({ device, random }) => {
      device.process.remainingWriteCount = random.getInteger(0, 30);
    },
  ],
  expireAccessTokens: [
    3,
    ({ simulation }) => simulation.server.expireAccessTokens(),
  ],
  revokeSessions: [
    1,
    ({ simulation, random }) =>
      random.isChosen(0.3) && simulation.server.revokeSessions(),
  ],
};

/** Each `{name, runAction}` occurs as often as its weight says. */
export const WEIGHTED_ACTIONS = Object.entries(ACTIONS).flatMap(
  ([name, [weight, runAction]]) => Array(weight).fill({ name, runAction }),
);
