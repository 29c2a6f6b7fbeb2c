import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useAppState } from '../../../context/StoreContext';
import { formatDayKey, getMonthKey, getYear } from '../../../domain/dates';
import { useFormatters } from '../../../hooks/useFormatters';

function formatWeek(t, firstKey, lastKey, todayKey) {
  const isOneMonth = getMonthKey(firstKey) === getMonthKey(lastKey);
  const isThisYear = getYear(lastKey) === getYear(todayKey);
  const sameYearFormat = isOneMonth ? 'dayAndMonth' : 'dayAndShortMonth';
  return t('common.range', {
    start: formatDayKey(
      firstKey,
      t(`common.dates.${isOneMonth ? 'day' : 'dayAndShortMonth'}`),
    ),
    end: formatDayKey(
      lastKey,
      t(`common.dates.${isThisYear ? sameYearFormat : 'shortWithYear'}`),
    ),
  });
}

export function PeriodNavigator({ kind, dayKeys, hasNext, onShift }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const todayKey = useAppState(state => state.todayKey);
  const formatTitle = {
    day: () => formatDay(dayKeys[0]),
    week: () => formatWeek(t, dayKeys[0], dayKeys.at(-1), todayKey),
    month: () => formatDayKey(dayKeys[0], t('common.dates.month')),
  }[kind];

  return (
    <View className="-mx-1 flex-row items-center gap-2">
      <IconButton
        icon="previous"
        tone="accent"
        label={t(`history.previous.${kind}`)}
        onPress={() => onShift(-1)}
      />
      <Text
        variant="large"
        weight="bold"
        maxScale={1.4}
        isHeading
        className="flex-1 text-center"
      >
        {formatTitle()}
      </Text>
      <IconButton
        icon="next"
        tone="accent"
        label={t(`history.next.${kind}`)}
        disabled={!hasNext}
        onPress={() => onShift(1)}
      />
    </View>
  );
}
