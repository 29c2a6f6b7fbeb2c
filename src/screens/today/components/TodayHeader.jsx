import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ChipButton } from '../../../components/Chip';
import { TabHeader } from '../../../components/Headers';
import { useAppState } from '../../../context/StoreContext';
import { formatDayKey } from '../../../domain/dates';
import { HABIT_DAY_GOAL } from '../../../domain/habit';
import { useWindowLayout } from '../../../hooks/useLayout';

export function TodayHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isNarrow } = useWindowLayout();
  const todayKey = useAppState(state => state.todayKey);
  const { habitDayCount, currentStreak } = useAppState(state => state.progress);
  const count = Math.min(habitDayCount, HABIT_DAY_GOAL);
  const showHistory = () => navigation.navigate('History');
  return (
    <TabHeader
      title={t('today.title')}
      subtitle={formatDayKey(
        todayKey,
        t(isNarrow ? 'common.dates.short' : 'common.dates.long'),
      )}
    >
      <ChipButton
        icon="streak"
        tone="reward"
        text={String(currentStreak)}
        label={t('today.streakLabel', { count: currentStreak })}
        onPress={showHistory}
      />
      <ChipButton
        icon="drop"
        iconColor="waterBottom"
        tone="surface"
        text={t('history.progress.count', { count })}
        label={t('history.progress.countLabel', { count })}
        onPress={showHistory}
      />
    </TabHeader>
  );
}
