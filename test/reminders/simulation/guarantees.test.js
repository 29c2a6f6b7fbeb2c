import { Platform } from 'react-native';
import quotes from '../../../src/localization/quotes.json';
import { ON_TRACK_BODY, extractQuote } from '../reminderFixtures';
import { simulateDays } from './simulateDays';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const IOS_ON_TRACK_LIMIT = 8;

const isIos = Platform.OS === 'ios';

// iOS ignores `canScheduleExactly`.
const SCENARIOS = [
  { seed: 20270220, startDate: '2027-02-20', canScheduleExactly: true },
  { seed: 31415926, startDate: '2027-09-25', canScheduleExactly: false },
];

const isOnTrack = ({ label, totalMl }) =>
  totalMl > 0 && totalMl >= 2000 - label.targetRemainingMl;

const getLabelId = delivery => delivery.id.replace(/:[^:]+$/, '');

describe.each(SCENARIOS)(
  '66 days from $startDate, seed $seed, exact alarms $canScheduleExactly',
  scenario => {
    const maxDelayMs = isIos || scenario.canScheduleExactly ? 0 : HOUR_MS;
    let result;
    // A flight skips or repeats hours, so its day is checked separately.
    let occurrences;
    let deliveredOccurrences;

    const isDeliveryOf = (occurrence, delivery) =>
      getLabelId(delivery) === occurrence.label.id &&
      delivery.instant >= occurrence.instant &&
      delivery.instant <= occurrence.instant + maxDelayMs;

    const isOrdinaryDay = ({ dayKey }) =>
      !result.flightDayKeys.includes(dayKey);

    const findPrevious = (occurrence, dayCount) =>
      deliveredOccurrences.find(
        ({ label, dayKey }) =>
          label.id === occurrence.label.id &&
          Date.parse(occurrence.dayKey) - Date.parse(dayKey) ===
            dayCount * DAY_MS,
      );

    /** iOS cannot change a quote while the app does not run. */
    const canHaveNewQuote = ({ instant, lastSessionAt }) =>
      !isIos || lastSessionAt > instant - DAY_MS;

    /** On iOS, "On track" a week ago left a gap that no session has closed. */
    function isIosWeekdayGap(occurrence) {
      const weekBefore = findPrevious(occurrence, 7);
      return (
        isIos &&
        weekBefore?.body === ON_TRACK_BODY &&
        occurrence.lastSessionAt < weekBefore.instant
      );
    }

    const isRemovedWhileLate = ({ label, instant }) =>
      result.labelRemovals.some(
        removal =>
          removal.labelId === label.id &&
          removal.instant > instant &&
          removal.instant < instant + maxDelayMs,
      );

    const listQuoted = () =>
      deliveredOccurrences.filter(({ body }) => body !== ON_TRACK_BODY);

    beforeAll(async () => {
      result = await simulateDays(scenario);
      jest.restoreAllMocks();
      occurrences = result.occurrences.filter(isOrdinaryDay).map(occurrence => {
        const deliveries = result.system.deliveries.filter(delivery =>
          isDeliveryOf(occurrence, delivery),
        );
        const deliveryCount = deliveries.length;
        return { ...occurrence, deliveryCount, body: deliveries[0]?.body };
      });
      deliveredOccurrences = occurrences.filter(({ body }) => body);
    });

    test('the run covers both kinds of body, label edits and two flights', () => {
      expect(listQuoted().length).toBeGreaterThan(200);
      expect(occurrences.filter(isOnTrack).length).toBeGreaterThan(50);
      expect(result.labelRemovals.length).toBeGreaterThan(20);
      expect(result.flightDayKeys).toHaveLength(2);
    });

    test('each enabled label fires exactly once a day, whenever the app is opened', () => {
      const violations = occurrences.filter(
        occurrence =>
          occurrence.deliveryCount !== 1 &&
          !isIosWeekdayGap(occurrence) &&
          !isRemovedWhileLate(occurrence),
      );

      expect(violations).toEqual([]);
    });

    test('nothing fires at another time, or for a removed or disabled label', () => {
      const violations = result.system.deliveries
        .filter(isOrdinaryDay)
        .filter(
          delivery => !occurrences.some(each => isDeliveryOf(each, delivery)),
        );

      expect(violations).toEqual([]);
    });

    test('on the day of a flight, the labels after the landing fire in the new zone', () => {
      const [westboundDayKey] = result.flightDayKeys;
      const lastOccurrence = result.occurrences.findLast(
        ({ dayKey }) => dayKey === westboundDayKey,
      );

      expect(
        result.system.deliveries.filter(each =>
          isDeliveryOf(lastOccurrence, each),
        ),
      ).toHaveLength(1);
    });

    test('"On track" appears whenever it is true', () => {
      const violations = deliveredOccurrences.filter(
        occurrence =>
          isOnTrack(occurrence) &&
          occurrence.body !== ON_TRACK_BODY &&
          !(isIos && occurrence.earlierLabelCount >= IOS_ON_TRACK_LIMIT),
      );

      expect(violations).toEqual([]);
    });

    test('"On track" never appears when it is false', () => {
      const violations = deliveredOccurrences.filter(
        occurrence =>
          occurrence.body === ON_TRACK_BODY && !isOnTrack(occurrence),
      );

      expect(violations).toEqual([]);
    });

    test("every other body has a quote in the label's style and its target", () => {
      const violations = listQuoted().filter(
        ({ body, label }) =>
          !quotes.some(
            ({ style, text }) =>
              style === label.quoteStyle &&
              body === `${text} — aim for ${label.targetRemainingMl} ml left.`,
          ),
      );

      expect(violations).toEqual([]);
    });

    test("a label's quote differs from the previous day's", () => {
      const violations = listQuoted()
        .filter(canHaveNewQuote)
        .filter(
          occurrence => findPrevious(occurrence, 1)?.body === occurrence.body,
        );

      expect(violations).toEqual([]);
    });

    test('two labels do not share a quote on a day when none is moved or deleted', () => {
      const editedDayKeys = result.labelRemovals
        .filter(({ edit }) => edit !== 'toggle')
        .map(({ dayKey }) => dayKey);

      const dayQuotes = listQuoted()
        .filter(canHaveNewQuote)
        .filter(({ dayKey }) => !editedDayKeys.includes(dayKey))
        .map(({ dayKey, body }) => `${dayKey} ${extractQuote(body)}`);

      expect(dayQuotes).toEqual(Array.from(new Set(dayQuotes)));
    });

    test('each action has logged exactly one drink', () => {
      const storedTotals = Object.fromEntries(
        result.storedTotals.map(({ dayKey, totalMl }) => [dayKey, totalMl]),
      );

      expect(storedTotals).toEqual(result.totalMlByDayKey);
    });

    test('a second reschedule after a session writes nothing', () => {
      expect(result.redundantWriteCount).toBe(0);
    });

    test('no reschedule fails, and no request is dropped', () => {
      expect(result.reportedErrors).toEqual([]);
      expect(result.system.droppedIds ?? []).toEqual([]);
    });
  },
);
