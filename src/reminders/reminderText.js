import { formatTime, formatVolume } from '../localization/formatters';
import { i18n } from '../localization/i18n';
import { selectQuote } from './quoteRotation';

export function formatReminderTitle(time, clockFormat) {
  return i18n.t('reminders.title', { time: formatTime(time, clockFormat) });
}

/** Returns "<quote> — aim for 1000 ml left." for the label on `dayKey`. */
export function formatQuoteBody({ label, labelIndex, dayKey, unit }) {
  return i18n.t('reminders.quoteBody', {
    quote: selectQuote(label.quoteStyle, dayKey, labelIndex).text,
    target: formatVolume(label.targetRemainingMl, unit),
  });
}

export function formatDrinkActionTitle({ servingMl, unit }) {
  return i18n.t('reminders.drinkAction', {
    amount: formatVolume(servingMl, unit),
  });
}
