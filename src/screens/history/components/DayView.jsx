import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DrinkSheet } from '../../../components/amounts/DrinkSheet';
import { Button } from '../../../components/Button';
import { ChipButton } from '../../../components/Chip';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useActions, useAppState } from '../../../context/StoreContext';
import { GOAL_ML } from '../../../domain/volumes';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatGoalPercentage } from '../../../localization/formatters';
import { NoDrinksNotice } from './NoDrinksNotice';
import { TimelineRow } from './TimelineRow';

const INITIAL_ROW_COUNT = 20;
const PAST_DRINK_TIME = '12:00';

export function DayView({ days: [{ dayKey, totalMl }] }) {
  const { t } = useTranslation();
  const { formatVolume } = useFormatters();
  const { readDayEntries } = useActions();
  const todayKey = useAppState(state => state.todayKey);
  const [expandedDayKey, setExpandedDayKey] = useState(null);
  const [sheetProps, setSheetProps] = useState(null);

  const entries = readDayEntries(dayKey).reverse();
  const visibleEntries =
    dayKey === expandedDayKey ? entries : entries.slice(0, INITIAL_ROW_COUNT);
  const initialTime =
    dayKey < todayKey ? { dayKey, time: PAST_DRINK_TIME } : null;

  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 pb-1.5">
        <View
          accessible
          className="flex-row flex-wrap items-baseline gap-x-1.5"
        >
          <Text variant="title" weight="extrabold">
            {formatVolume(totalMl)}
          </Text>
          <Text color="textMuted" maxScale={1.4}>
            {`· ${formatGoalPercentage(totalMl)}`}
          </Text>
        </View>
        {dayKey <= todayKey && (
          <ChipButton
            icon="add"
            text={t('history.addDrink')}
            onPress={() => setSheetProps({ initialTime })}
          />
        )}
      </View>
      <ProgressBar
        label={t('history.goalProgress')}
        fraction={totalMl / GOAL_ML}
      />
      <View className="pt-2">
        {entries.length === 0 && (
          <NoDrinksNotice hint={t('history.emptyDayHint')} />
        )}
        {visibleEntries.map((entry, index) => (
          <TimelineRow
            key={entry.id}
            entry={entry}
            isFirst={index === 0}
            isLast={index === entries.length - 1}
            onEdit={() => setSheetProps({ entry })}
          />
        ))}
      </View>
      {visibleEntries.length < entries.length && (
        <Button
          variant="plain"
          label={t('history.showAll', { count: entries.length })}
          onPress={() => setExpandedDayKey(dayKey)}
        />
      )}
      {sheetProps && (
        <DrinkSheet {...sheetProps} onClose={() => setSheetProps(null)} />
      )}
    </View>
  );
}
