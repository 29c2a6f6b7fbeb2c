import { QUOTE_STYLES, findLabelError } from '../../../src/domain/labels';
import { readWallClock } from '../mockPhone/wallClock';
import { TWELVE_TIMES } from '../reminderFixtures';

/** Plays one user's random sessions, and records what that user has done. */
export function createUser(phone, random) {
  const totalMlByDayKey = {};
  const labelRemovals = [];

  const getToday = () =>
    readWallClock(phone.clock.getNow(), phone.clock.getTimeZone()).dayKey;

  function addToTotal(amountMl) {
    totalMlByDayKey[getToday()] = (totalMlByDayKey[getToday()] ?? 0) + amountMl;
  }

  function logDrink(state) {
    const amountMl = random.pickItem([150, 250, 250, 500, 1000]);
    addToTotal(amountMl);
    return state.logDrink({ amountMl });
  }

  async function logAndUndo(state) {
    const entry = logDrink(state);
    await phone.waitUntilIdle();
    state.deleteDrink(entry.id);
    addToTotal(-entry.amountMl);
  }

  function editLabels(state) {
    // The first and the last label stay, so that Android always has a delivery
    // from which to repair the others.
    const label = random.pickItem(state.labels.slice(1, -1));
    const time = random
      .pickItem(TWELVE_TIMES.slice(1, -1))
      .replace(':30', ':00');
    const quoteStyle = random.pickItem(QUOTE_STYLES);
    const edit = random.pickItem([
      'toggle',
      'restyle',
      'move',
      'add',
      'delete',
    ]);
    const draft = {
      restyle: { ...label, editedId: label.id, quoteStyle },
      move: { editedId: label.id, time, reminderOn: true, quoteStyle },
      add: { time, reminderOn: true, quoteStyle },
    }[edit];

    if (edit === 'toggle') {
      state.setLabelReminder(label.id, !label.reminderOn);
    } else if (edit === 'delete' && state.labels.length > 6) {
      state.deleteLabel(label.id);
    } else if (draft && !findLabelError(draft, state.labels, state.settings)) {
      state.saveLabel(draft);
    }
    if (['toggle', 'move', 'delete'].includes(edit)) {
      labelRemovals.push({
        labelId: label.id,
        edit,
        dayKey: getToday(),
        instant: phone.clock.getNow(),
      });
    }
  }

  async function runAppSession() {
    await phone.openApp();
    const skipAction = () => {};
    await phone.runAction(
      random.pickItem([
        logDrink,
        logDrink,
        logDrink,
        logAndUndo,
        editLabels,
        skipAction,
      ]),
    );
    await phone.leaveApp();
  }

  return {
    totalMlByDayKey,
    labelRemovals,
    runAppSession,

    async runSession() {
      const notificationId = Array.from(phone.system.displayed.keys()).at(-1);
      if (notificationId && random.isChosen(0.25)) {
        await phone.pressDrinkAction(notificationId);
        addToTotal(250);
      } else {
        await runAppSession();
      }
      if (random.isChosen(0.5)) {
        phone.system.displayed.clear();
      }
    },
  };
}
