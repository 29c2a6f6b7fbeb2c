import { addDays } from '../domain/dates';
import { getActiveLabels } from '../domain/labels';
import { formatQuoteBody, formatReminderTitle } from './reminderText';

/**
 * Returns the text of the next quoted reminder of a label that is being edited.
 *
 * @param {{time: string, targetRemainingMl: number, quoteStyle: string}} label
 * @returns {import('./interfaces').NotificationText}
 */
export function createReminderPreview(label, state) {
  const { labels, settings, preferences, todayKey, timeOfDay } = state;
  const earlierLabels = getActiveLabels(labels).filter(
    ({ time }) => time < label.time,
  );
  return {
    title: formatReminderTitle(label.time, preferences.clockFormat),
    body: formatQuoteBody({
      label,
      labelIndex: earlierLabels.length,
      dayKey: label.time > timeOfDay ? todayKey : addDays(todayKey, 1),
      unit: settings.unit,
    }),
  };
}
