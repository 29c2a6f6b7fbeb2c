import { createRandom } from '../../createRandom';
import {
  createMockPhone,
  openAppWithLabels,
} from '../mockPhone/createMockPhone';
import { readWallClock } from '../mockPhone/wallClock';
import { TWELVE_TIMES } from '../reminderFixtures';
import { createUser } from './createUser';

const MINUTE_MS = 60_000;
const DAY_COUNT = 66;
const SESSIONS_PER_MINUTE = 1 / 80;
const HOME_ZONE = 'Europe/London';
const LANDING_TIME = '15:07';

// The indexes of the days on which the user flies, and of those on which the
// app is not opened. Both start dates put London's clock change in days 35-37.
const DESTINATION_BY_DAY_INDEX = { 12: 'America/Los_Angeles', 28: HOME_ZONE };
const ABSENT_DAY_INDEXES = [
  5, 6, 35, 36, 37, 48, 49, 50, 51, 52, 53, 54, 55, 56,
];

/**
 * An occurrence that the user expects, with the state at the label's time.
 *
 * @typedef {object} Occurrence
 * @property {import('../../../src/domain/labels').ResolvedLabel} label
 * @property {string} dayKey
 * @property {number} instant
 * @property {number} totalMl
 * @property {number} lastSessionAt When the user last ran the app.
 * @property {number} earlierLabelCount The enabled labels between that and this.
 */

/** Runs 66 days, minute by minute, on the mock phone. */
export async function simulateDays({ seed, startDate, canScheduleExactly }) {
  const random = createRandom(seed);
  const start = Date.parse(`${startDate}T00:00:30Z`);
  const phone = createMockPhone({ now: start, timeZone: HOME_ZONE });
  const { clock, system } = phone;
  system.canScheduleExactly = canScheduleExactly;
  system.getInexactDelayMs = () => random.getInteger(0, 59) * MINUTE_MS;
  await openAppWithLabels(phone, TWELVE_TIMES);

  const user = createUser(phone, random);
  const occurrences = [];
  const flightDayKeys = [];
  let redundantWriteCount = 0;
  let lastSessionAt = start;
  let { labels } = phone.getState();

  function recordOccurrence({ dayKey, time }) {
    const label = labels.find(each => each.reminderOn && each.time === time);
    if (label) {
      occurrences.push({
        label,
        dayKey,
        instant: clock.getNow() - MINUTE_MS / 2,
        totalMl: user.totalMlByDayKey[dayKey] ?? 0,
        lastSessionAt,
        earlierLabelCount: occurrences.filter(
          ({ instant }) => instant > lastSessionAt,
        ).length,
      });
    }
  }

  async function finishSession() {
    const writeCount = system.writes.length;
    phone.getRuntime().scheduler.requestReschedule();
    await phone.waitUntilIdle();
    redundantWriteCount += system.writes.length - writeCount;
    lastSessionAt = clock.getNow();
    labels = phone.getState().labels;
    if (random.isChosen(0.4)) {
      phone.endProcess();
    }
  }

  const destinations = { ...DESTINATION_BY_DAY_INDEX };
  await phone.leaveApp();
  while (clock.getNow() < start + DAY_COUNT * 1440 * MINUTE_MS) {
    await phone.advanceTo(clock.getNow() + MINUTE_MS);
    const wallClock = readWallClock(clock.getNow(), clock.getTimeZone());
    const dayIndex = Math.round(
      (Date.parse(wallClock.dayKey) - start) / (1440 * MINUTE_MS),
    );
    recordOccurrence(wallClock);

    const isAwake = wallClock.time >= '07:00' && wallClock.time < '23:00';
    const isPresent = isAwake && !ABSENT_DAY_INDEXES.includes(dayIndex);
    if (destinations[dayIndex] && wallClock.time === LANDING_TIME) {
      clock.setTimeZone(destinations[dayIndex]);
      delete destinations[dayIndex];
      flightDayKeys.push(wallClock.dayKey);
      await user.runAppSession();
      await finishSession();
    } else if (isPresent && random.isChosen(SESSIONS_PER_MINUTE)) {
      await user.runSession();
      await finishSession();
    }
  }

  await phone.openApp();
  const storedTotals = phone
    .getState()
    .readDaySummaries(Object.keys(user.totalMlByDayKey));
  phone.endProcess();
  return {
    system,
    occurrences,
    flightDayKeys,
    redundantWriteCount,
    storedTotals,
    reportedErrors: phone.reportedErrors,
    totalMlByDayKey: user.totalMlByDayKey,
    labelRemovals: user.labelRemovals,
  };
}
