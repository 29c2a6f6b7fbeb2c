import {
  createDailyTrigger,
  createOnTrackTrigger,
  createWeeklyTrigger,
  getTriggerLabelId,
} from './triggers';

// iOS drops further requests without an error.
const MAX_PENDING_COUNT = 64;

/**
 * An iOS repeat ignores its start date, so it cannot skip today. A label that is
 * on track therefore has a one-shot for today and a weekly trigger for each of
 * the other six days, earliest labels first, as far as the limit allows.
 */
export function planIosTriggers(plan, { pending }) {
  const retainedIds = pending
    .map(({ notification }) => notification.id)
    .filter(id =>
      plan.reminders.some(
        ({ labelId, isDue }) => isDue && labelId === getTriggerLabelId(id),
      ),
    );
  const retainedLabelIds = retainedIds.map(getTriggerLabelId);
  const reminders = plan.reminders.filter(
    ({ labelId }) => !retainedLabelIds.includes(labelId),
  );

  const triggers = [];
  let spareCount = MAX_PENDING_COUNT - retainedIds.length - reminders.length;
  for (const reminder of reminders) {
    const [nextOccurrence, ...laterOccurrences] = reminder.occurrences;
    if (reminder.onTrackBody && laterOccurrences.length <= spareCount) {
      spareCount -= laterOccurrences.length;
      triggers.push(
        createOnTrackTrigger(reminder),
        ...laterOccurrences.map(later => createWeeklyTrigger(reminder, later)),
      );
    } else {
      triggers.push(createDailyTrigger(reminder, nextOccurrence));
    }
  }
  return { triggers, retainedIds };
}
