import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
// By its own path, because the index adds 0.4 MB of agenda and timeline code.
import Calendar from 'react-native-calendars/src/calendar';
import { CheckMark } from '../../../components/CheckMark';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useAppState } from '../../../context/StoreContext';
import {
  formatDayKey,
  getDayOfMonth,
  listWeekDays,
} from '../../../domain/dates';
import { getGoalPercentage } from '../../../domain/volumes';
import { selectLastDayKey } from '../../../store/historySlice';
import { PeriodFigures } from './PeriodFigures';
import { useDayDescriber } from './useDayDescriber';

const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};
const CALENDAR_STYLE = {
  paddingLeft: 0,
  paddingRight: 0,
  marginHorizontal: -2,
};
// A partial day is never drawn so empty or so full that it reads as another kind.
const PARTIAL_FILL_RANGE = { min: 12, max: 82 };

function WeekdayHeader({ firstDay }) {
  const { t } = useTranslation();
  const todayKey = useAppState(state => state.todayKey);
  return (
    <View aria-hidden className="flex-row pb-1">
      {listWeekDays(todayKey, firstDay).map(dayKey => (
        <Text
          key={dayKey}
          variant="micro"
          color="textMuted"
          className="flex-1 text-center"
        >
          {formatDayKey(dayKey, t('common.dates.weekday'))}
        </Text>
      ))}
    </View>
  );
}

/** The calendar passes the day's summary as `marking`. */
function CalendarDay({ marking: day, date, onPress }) {
  const describeDay = useDayDescriber();
  const isToday = useAppState(state => state.todayKey === day.dayKey);
  const isFuture = day.dayKey > useAppState(selectLastDayKey);
  const { min, max } = PARTIAL_FILL_RANGE;
  const fillPercentage = Math.min(
    Math.max(getGoalPercentage(day.totalMl), min),
    max,
  );
  const pastBackground = day.goalMet ? 'bg-accent' : 'bg-surfaceMuted';
  const pastColor = day.goalMet ? 'onAccent' : 'text';

  return (
    <Touchable
      label={describeDay(day)}
      disabled={isFuture}
      onPress={() => onPress(date)}
      layoutClassName="w-full"
      className={`rounded-[14px] border-2 p-px ${isToday ? 'border-text' : 'border-transparent'}`}
    >
      <View
        className={`h-10 items-center justify-center overflow-hidden rounded-[11px] ${isFuture ? '' : pastBackground}`}
      >
        {day.totalMl > 0 && !day.goalMet && (
          <View
            className="absolute inset-x-0 bottom-0 bg-partialDay"
            style={{ height: `${fillPercentage}%` }}
          />
        )}
        <Text
          variant="caption"
          weight={isFuture ? 'regular' : 'bold'}
          color={isFuture ? 'textMuted' : pastColor}
          maxScale={1.3}
        >
          {getDayOfMonth(day.dayKey)}
        </Text>
        {day.goalMet && <CheckMark size={9} color="onAccent" />}
      </View>
    </Touchable>
  );
}

export function MonthView({ days, onOpenDay }) {
  const firstWeekday = useAppState(state => state.preferences.firstWeekday);
  return (
    <View className="gap-3">
      <Calendar
        key={days[0].dayKey}
        initialDate={days[0].dayKey}
        firstDay={firstWeekday}
        hideExtraDays
        disableMonthChange
        markedDates={Object.fromEntries(days.map(day => [day.dayKey, day]))}
        customHeader={WeekdayHeader}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
        style={CALENDAR_STYLE}
        onDayPress={({ dateString }) => onOpenDay(dateString)}
      />
      <PeriodFigures days={days} />
    </View>
  );
}
