import { useTranslation } from 'react-i18next';
import { useAppState } from '../../context/StoreContext';
import { getLocalTime } from '../../domain/drinks';
import { getLocalTimestamp } from '../../domain/timestamps';
import { useFormatters } from '../../hooks/useFormatters';

export function useSyncStatusText() {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatters();
  const syncStatus = useAppState(state => state.syncStatus);
  const syncedRowCount = useAppState(state => state.syncedRowCount);
  const lastSyncedAt = useAppState(state => state.lastSyncedAt);
  const timeZone = useAppState(state => state.timeZone);
  const todayKey = useAppState(state => state.todayKey);

  if (syncStatus === 'syncing' && syncedRowCount) {
    return t('account.status.syncingRows', { count: syncedRowCount });
  }
  if (syncStatus !== 'idle' || lastSyncedAt === null) {
    return t(`account.status.${syncStatus}`);
  }
  const { dayKey, time } = getLocalTime(
    getLocalTimestamp(lastSyncedAt, timeZone),
  );
  return t(
    dayKey === todayKey
      ? 'account.status.syncedToday'
      : 'account.status.syncedEarlier',
    {
      day: formatDay(dayKey),
      time: formatTime(time),
    },
  );
}
