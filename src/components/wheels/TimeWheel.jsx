import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppState } from '../../context/StoreContext';
import {
  convertMinutesToTime,
  convertTimeToMinutes,
  padTwoDigits,
} from '../../domain/dates';
import { getTwelveHourParts } from '../../localization/formatters';
import { Gradient } from '../Gradient';
import { Text } from '../Text';
import { ROW_HEIGHT, Wheel } from './Wheel';

const COLUMN_WIDTH = 52;
const FADE_COLORS = Array(5).fill('surface');
const FADE_OPACITIES = [0.85, 0.15, 0, 0.15, 0.85];

function splitTime(time) {
  const minutes = convertTimeToMinutes(time);
  return { hour: Math.floor(minutes / 60), minute: minutes % 60 };
}

/**
 * Picks an "HH:mm" from `minTime` to `maxTime`, on a surface-coloured
 * background. `children` are further wheels at its left.
 */
export function TimeWheel({
  time,
  minTime = '00:00',
  maxTime = '23:59',
  onChange,
  children,
}) {
  const { t } = useTranslation();
  const isTwelveHour = useAppState(
    state => state.preferences.clockFormat === '12h',
  );
  const { hour, minute } = splitTime(time);
  const earliest = splitTime(minTime);
  const latest = splitTime(maxTime);
  const minMinute = hour === earliest.hour ? earliest.minute : 0;
  const maxMinute = hour === latest.hour ? latest.minute : 59;

  function changeTime(nextHour, nextMinute) {
    const minutes = Math.max(
      nextHour * 60 + nextMinute,
      convertTimeToMinutes(minTime),
    );
    onChange(
      convertMinutesToTime(Math.min(minutes, convertTimeToMinutes(maxTime))),
    );
  }

  const formatHour = value =>
    isTwelveHour ? String(getTwelveHourParts(value).hour) : padTwoDigits(value);
  const describeHour = value =>
    isTwelveHour
      ? `${formatHour(value)} ${getTwelveHourParts(value).dayPeriod}`
      : formatHour(value);

  return (
    <View className="flex-row items-center justify-center px-2">
      <View
        className="absolute inset-x-0 rounded-2xl bg-accentTint"
        style={{ height: ROW_HEIGHT + 4 }}
      />
      {children}
      <Wheel
        label={t('common.hour')}
        value={hour}
        min={earliest.hour}
        max={latest.hour}
        width={COLUMN_WIDTH}
        formatValue={formatHour}
        describeValue={describeHour}
        onChange={value => changeTime(value, minute)}
      />
      <Text aria-hidden variant="title" maxScale={1.1}>
        :
      </Text>
      <Wheel
        label={t('common.minute')}
        value={minute}
        min={minMinute}
        max={maxMinute}
        isLooping={minMinute === 0 && maxMinute === 59}
        width={COLUMN_WIDTH}
        formatValue={padTwoDigits}
        onChange={value => changeTime(hour, value)}
      />
      {isTwelveHour && (
        <Text aria-hidden weight="bold" maxScale={1.1} className="w-7">
          {getTwelveHourParts(hour).dayPeriod}
        </Text>
      )}
      <Gradient colors={FADE_COLORS} opacities={FADE_OPACITIES} />
    </View>
  );
}
