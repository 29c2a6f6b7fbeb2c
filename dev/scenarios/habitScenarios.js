import { convertMinutesToTime } from '../../src/domain/dates';
import { createTypicalDays, seedHistory } from './seedHistory';

const FULL_DAY = Array(8).fill(250);
const LARGE_DAY = [330, 250, 500, 250, 330, 250, 330];
const PARTIAL_DAY = [250, 330, 250, 330];

const createMetDays = dayCount =>
  Array.from({ length: dayCount }, (_, index) =>
    index % 3 === 1 ? LARGE_DAY : FULL_DAY,
  );

const DAY_23_HISTORY = [
  ...createMetDays(9),
  PARTIAL_DAY,
  ...createMetDays(4),
  [],
  [250, 250],
  ...createMetDays(4),
  PARTIAL_DAY,
  ...createMetDays(6),
];
const HALF_BOTTLE = [
  ['08:40', 250],
  ['11:20', 500],
  ['13:55', 250],
];

/**
 * Onboards a user who has the suggested labels.
 *
 * @param {{history?: number[][], today?: [string, number][], settings?: object}} [options]
 *   `today` holds pairs of a time and millilitres.
 */
export function prepareUser(runtime, options = {}) {
  const {
    history = DAY_23_HISTORY,
    today = HALF_BOTTLE,
    settings = {},
  } = options;
  const { completeOnboarding, addSuggestedLabels, logDrink, todayKey } =
    runtime.store.getState();
  completeOnboarding(settings);
  addSuggestedLabels();
  seedHistory(runtime, history);
  for (const [time, amountMl] of today) {
    logDrink({ amountMl, localTime: { dayKey: todayKey, time } });
  }
}

const createUserScenario = (description, options) => ({
  description,
  prepare: runtime => prepareUser(runtime, options),
});

export const habitScenarios = {
  'first-launch': {
    description: 'A new install',
    prepare({ services }) {
      services.reminders.setPermission({ status: 'undetermined' });
    },
  },
  empty: {
    description: 'Onboarded with the defaults',
    prepare: ({ store }) => store.getState().completeOnboarding({}),
  },
  'day-23': createUserScenario('23 habit days, half the bottle left'),
  'goal-met': createUserScenario('Today is 250 ml over the goal', {
    today: [...HALF_BOTTLE, ['14:10', 750], ['14:30', 500]],
  }),
  evening: {
    ...createUserScenario('After the last label'),
    now: '2027-01-21T19:20:00',
  },
  'ounces-12h': {
    description: 'Ounces, the 12-hour clock and weeks from Sunday',
    prepare(runtime) {
      prepareUser(runtime, { settings: { unit: 'oz' } });
      runtime.store.getState().updatePreferences({
        clockFormat: '12h',
        firstWeekday: 0,
        waterHeightMm: 241.3,
        lengthUnit: 'in',
      });
    },
  },
  '64-oz': createUserScenario('64 oz logged, just short of 2 litres', {
    today: [['14:00', 1896]],
    settings: { unit: 'oz' },
  }),
  'day-65': createUserScenario('One drink short of the 66th habit day', {
    history: createMetDays(65),
    today: [...HALF_BOTTLE, ['14:30', 750]],
  }),
  'day-66': createUserScenario('The milestone is reached', {
    history: createMetDays(66),
  }),
  '200-drinks': createUserScenario('200 drinks and 9000 ml today', {
    today: Array.from({ length: 200 }, (_, index) => [
      convertMinutesToTime(270 + index * 3),
      45,
    ]),
  }),
  'ten-years': {
    description: '30,000 drinks',
    prepare: runtime =>
      prepareUser(runtime, { history: createTypicalDays(3660) }),
  },
  crash: {
    description: 'The error screen',
    prepare(runtime) {
      prepareUser(runtime);
      runtime.store.setState({ progress: null });
    },
  },
};
