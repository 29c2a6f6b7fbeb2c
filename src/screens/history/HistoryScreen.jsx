import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ChipButton } from '../../components/Chip';
import { TabHeader } from '../../components/Headers';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useActions, useAppState } from '../../context/StoreContext';
import { listPeriodDays, shiftPeriod } from '../../domain/periods';
import { selectLastDayKey } from '../../store/historySlice';
import { DayView } from './components/DayView';
import { MonthView } from './components/MonthView';
import { PeriodNavigator } from './components/PeriodNavigator';
import { ProgressCard } from './components/ProgressCard';
import { WeekView } from './components/WeekView';

const VIEWS = { day: DayView, week: WeekView, month: MonthView };

export function HistoryScreen() {
  const { t } = useTranslation();
  const { readDaySummaries } = useActions();
  const todayKey = useAppState(state => state.todayKey);
  const lastDayKey = useAppState(selectLastDayKey);
  const firstWeekday = useAppState(state => state.preferences.firstWeekday);
  // Renders again when a drink changes, but not while another tab is shown.
  const isFocused = useIsFocused();
  useAppState(state => isFocused && state.drinkRevision);

  const [kind, setKind] = useState('day');
  // Null follows today, also across midnight.
  const [selectedKey, setSelectedKey] = useState(null);
  const dayKey =
    selectedKey && selectedKey <= lastDayKey ? selectedKey : todayKey;
  const dayKeys = listPeriodDays(kind, dayKey, firstWeekday);
  const PeriodView = VIEWS[kind];

  const selectDay = key => setSelectedKey(key === todayKey ? null : key);

  function openDay(key) {
    selectDay(key);
    setKind('day');
  }

  return (
    <Screen hasTabBar>
      <TabHeader title={t('history.title')}>
        {!dayKeys.includes(todayKey) && (
          <ChipButton
            icon="today"
            text={t('history.backToToday')}
            onPress={() => setSelectedKey(null)}
          />
        )}
      </TabHeader>
      <SegmentedControl
        label={t('history.period')}
        options={Object.keys(VIEWS).map(value => ({
          value,
          label: t(`history.kinds.${value}`),
        }))}
        value={kind}
        onChange={setKind}
      />
      <Card className="gap-2 px-4 pb-4 pt-3">
        <PeriodNavigator
          kind={kind}
          dayKeys={dayKeys}
          hasNext={dayKeys.at(-1) < lastDayKey}
          onShift={direction =>
            selectDay(shiftPeriod(kind, dayKey, direction, lastDayKey))
          }
        />
        <PeriodView days={readDaySummaries(dayKeys)} onOpenDay={openDay} />
      </Card>
      <ProgressCard />
    </Screen>
  );
}
