import {
  ON_TRACK_BODY,
  TWELVE_TIMES,
} from '../../test/reminders/reminderFixtures';
import { createLabel, resolveLabels } from '../domain/labels';
import { DEFAULT_PREFERENCES, DEFAULT_SETTINGS } from '../domain/settings';
import { getDayKey, getLocalTimestamp } from '../domain/timestamps';
import { createReminderPlan } from './createReminderPlan';

function createPlan({
  times = ['14:00'],
  disabledTime,
  now = '2027-01-21T10:00:00Z',
  timeZone = 'UTC',
  todayTotalMl = 0,
  clockFormat = '24h',
  ...settingsPatch
} = {}) {
  const instant = Date.parse(now);
  const settings = { ...DEFAULT_SETTINGS, ...settingsPatch };
  const labelRows = times.map(time =>
    createLabel(
      { time, reminderOn: time !== disabledTime, quoteStyle: 'coach' },
      instant,
    ),
  );
  const state = {
    labels: resolveLabels(labelRows, settings),
    settings,
    preferences: { ...DEFAULT_PREFERENCES, clockFormat },
    timeZone,
    todayKey: getDayKey(getLocalTimestamp(instant, timeZone)),
    todayTotalMl,
  };
  return createReminderPlan(state, instant);
}

const planFirstReminder = options => createPlan(options).reminders[0];
const listTimes = plan => plan.reminders.map(({ time }) => time);

describe('the planned labels', () => {
  test('omit a label whose reminder is off', () => {
    const plan = createPlan({
      times: ['09:00', '14:00'],
      disabledTime: '09:00',
    });

    expect(listTimes(plan)).toEqual(['14:00']);
  });

  test('omit a label outside the day window', () => {
    expect(listTimes(createPlan({ times: ['07:00', '14:00'] }))).toEqual([
      '14:00',
    ]);
  });

  test('omit a thirteenth label, which a merge of two devices can add', () => {
    const plan = createPlan({ times: [...TWELVE_TIMES, '20:00'] });

    expect(listTimes(plan)).toEqual(TWELVE_TIMES);
  });

  test('are none while the master switch is off', () => {
    expect(createPlan({ remindersOn: false }).reminders).toEqual([]);
  });

  test('keep their quotes when an earlier one is turned off', () => {
    const times = ['09:00', '14:00'];

    const reminder = planFirstReminder({ times, disabledTime: '09:00' });

    expect(reminder).toEqual(createPlan({ times }).reminders[1]);
  });
});

describe('the next occurrence', () => {
  test.each([
    ['13:59:54', '2027-01-21', false],
    ['13:59:55', '2027-01-22', true],
    ['14:00:00', '2027-01-22', true],
    ['14:00:05', '2027-01-22', true],
    ['14:00:06', '2027-01-22', false],
  ])(
    'of a 14:00 label at %s is on %s, with isDue %s',
    (time, dayKey, isDue) => {
      const reminder = planFirstReminder({ now: `2027-01-21T${time}Z` });

      expect([reminder.occurrences[0].dayKey, reminder.isDue]).toEqual([
        dayKey,
        isDue,
      ]);
    },
  );

  test('of a midnight label that is due is the midnight after it', () => {
    const reminder = planFirstReminder({
      times: ['00:00'],
      dayStart: '00:00',
      now: '2027-01-21T23:59:58Z',
    });

    expect(reminder.occurrences[0].dayKey).toBe('2027-01-23');
  });

  test('is on the local date, not the UTC date', () => {
    const reminder = planFirstReminder({
      times: ['18:30'],
      now: '2027-01-22T01:00:00Z',
      timeZone: 'America/Los_Angeles',
    });

    expect(reminder.occurrences[0].dayKey).toBe('2027-01-21');
  });

  test('is tomorrow during the second pass of an hour that daylight saving repeats', () => {
    const reminder = planFirstReminder({
      times: ['01:30'],
      dayStart: '01:00',
      now: '2027-10-31T01:10:00Z',
      timeZone: 'Europe/London',
    });

    expect(reminder.occurrences[0].dayKey).toBe('2027-11-01');
  });
});

describe('"On track"', () => {
  test.each([
    ['14:00', 999, null],
    ['14:00', 1000, ON_TRACK_BODY],
    ['08:00', 0, null],
    ['08:00', 1, ON_TRACK_BODY],
    ['20:00', 1999, null],
    ['20:00', 2250, ON_TRACK_BODY],
  ])('for a %s label at %i ml is %s', (time, todayTotalMl, expectedBody) => {
    const reminder = planFirstReminder({
      times: [time],
      todayTotalMl,
      now: '2027-01-21T06:00:00Z',
    });

    expect(reminder.onTrackBody).toBe(expectedBody);
  });

  test("is not planned for tomorrow from today's total", () => {
    const reminder = planFirstReminder({
      times: ['09:00'],
      todayTotalMl: 2000,
    });

    expect(reminder.onTrackBody).toBeNull();
  });

  test('comes with a different quote for each of seven days', () => {
    const { occurrences } = planFirstReminder({ todayTotalMl: 2000 });

    expect(new Set(occurrences.map(({ body }) => body)).size).toBe(7);
  });
});

describe('the text', () => {
  test.each([
    ['24h', 'Your 14:00 label'],
    ['12h', 'Your 2:00 PM label'],
  ])('in the %s format has the title "%s"', (clockFormat, title) => {
    expect(planFirstReminder({ clockFormat }).title).toBe(title);
  });

  test.each([
    ['ml', ' — aim for 1000 ml left.'],
    ['oz', ' — aim for 33.8 oz left.'],
  ])('in %s has "%s" after the quote', (unit, ending) => {
    const [{ body }] = planFirstReminder({ unit }).occurrences;

    expect(body.slice(body.indexOf(' — '))).toBe(ending);
  });

  test.each([
    ['ml', 'Drink 250 ml'],
    ['oz', 'Drink 8.5 oz'],
  ])('in %s has the action "%s"', (unit, title) => {
    expect(createPlan({ unit }).drinkAction).toEqual({ title, amountMl: 250 });
  });
});
