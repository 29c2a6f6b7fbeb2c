import { useTranslation } from 'react-i18next';
import { addDays, getDayNumber } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { TimeWheel } from './TimeWheel';
import { Wheel } from './Wheel';

const convertToDayKey = dayNumber => addDays('1970-01-01', dayNumber);

/** Picks a `LocalTime` on or before `lastDayKey`. */
export function DateTimeWheel({ localTime, lastDayKey, onChange }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  return (
    <TimeWheel
      time={localTime.time}
      onChange={time => onChange({ ...localTime, time })}
    >
      <Wheel
        label={t('common.date')}
        value={getDayNumber(localTime.dayKey)}
        min={0}
        max={getDayNumber(lastDayKey)}
        width={128}
        variant="heading"
        formatValue={dayNumber => formatDay(convertToDayKey(dayNumber))}
        onChange={dayNumber =>
          onChange({ ...localTime, dayKey: convertToDayKey(dayNumber) })
        }
      />
    </TimeWheel>
  );
}
