import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { DropGrid } from '../../../components/DropGrid';
import { Text } from '../../../components/Text';
import { useAppState } from '../../../context/StoreContext';
import { HABIT_DAY_GOAL } from '../../../domain/habit';

export function ProgressCard() {
  const { t } = useTranslation();
  const { habitDayCount, currentStreak, longestStreak } = useAppState(
    state => state.progress,
  );
  const count = Math.min(habitDayCount, HABIT_DAY_GOAL);
  const hasMilestone = count === HABIT_DAY_GOAL;

  return (
    <Card className="gap-3 p-4">
      <View accessible className="flex-row flex-wrap items-baseline gap-x-1.5">
        <Text variant="title" weight="extrabold">
          {t('history.progress.count', { count })}
        </Text>
        <Text color="textMuted">{t('history.progress.habitDays')}</Text>
      </View>
      {hasMilestone && (
        <Banner
          icon="trophy"
          title={t('history.progress.milestone')}
          message={t('history.progress.runningTotal', { count: habitDayCount })}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Chip
          icon="streak"
          tone="reward"
          text={t('history.progress.currentStreak', { count: currentStreak })}
        />
        <Chip
          icon="medal"
          text={t('history.progress.longestStreak', { count: longestStreak })}
        />
      </View>
      <DropGrid filledCount={count} />
      {!hasMilestone && (
        <Text variant="caption" color="textMuted">
          {t('history.progress.explanation')}
        </Text>
      )}
    </Card>
  );
}
