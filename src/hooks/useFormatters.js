import { useTranslation } from 'react-i18next';
import { useAppState } from '../context/StoreContext';
import { addDays, formatDayKey, getYear } from '../domain/dates';
import { formatTime, formatVolume } from '../localization/formatters';

/** Returns formatters that follow the user's unit and clock format. */
export function useFormatters() {
  const { t } = useTranslation();
  const unit = useAppState(state => state.settings.unit);
  const clockFormat = useAppState(state => state.preferences.clockFormat);
  const todayKey = useAppState(state => state.todayKey);

  /** Returns "Today", "Yesterday" or a short date. */
  function formatDay(dayKey) {
    if (dayKey === todayKey) {
      return t('common.today');
    }
    if (dayKey === addDays(todayKey, -1)) {
      return t('common.yesterday');
    }
    const isThisYear = getYear(dayKey) === getYear(todayKey);
    return formatDayKey(
      dayKey,
      t(isThisYear ? 'common.dates.short' : 'common.dates.shortWithYear'),
    );
  }

  return {
    unit,
    formatDay,
    formatVolume: amountMl => formatVolume(amountMl, unit),
    formatTime: time => formatTime(time, clockFormat),
  };
}
