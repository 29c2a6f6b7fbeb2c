import { useTranslation } from 'react-i18next';
import { formatDayKey } from '../../../domain/dates';
import { useFormatters } from '../../../hooks/useFormatters';

/** Returns a function that gives the spoken name of a bar or a calendar day. */
export function useDayDescriber() {
  const { t } = useTranslation();
  const { formatVolume } = useFormatters();
  return ({ dayKey, totalMl, goalMet }) =>
    t(goalMet ? 'history.metDayLabel' : 'history.dayLabel', {
      date: formatDayKey(dayKey, t('common.dates.long')),
      volume: formatVolume(totalMl),
    });
}
