import { convertFromMm } from '../domain/marks';
import { convertFromMl, getGoalPercentage } from '../domain/volumes';
import { i18n } from './i18n';

/** Returns "1000 ml" or "33.8 oz". */
export function formatVolume(amountMl, unit) {
  return i18n.t('units.volume', { value: convertFromMl(amountMl, unit), unit });
}

/** Returns "12.5 %" for 250 ml. */
export function formatGoalPercentage(amountMl) {
  return i18n.t('units.percentage', { value: getGoalPercentage(amountMl) });
}

/** Returns "21.0 cm" or "8.3 in". */
export function formatLength(lengthMm, lengthUnit) {
  const value = convertFromMm(lengthMm, lengthUnit).toFixed(1);
  return i18n.t('units.length', { value, unit: lengthUnit });
}

export function getTwelveHourParts(hour) {
  return {
    hour: hour % 12 || 12,
    dayPeriod: i18n.t(hour < 12 ? 'units.am' : 'units.pm'),
  };
}

/** Formats "HH:mm" as "14:00" or "2:00 PM". */
export function formatTime(time, clockFormat) {
  if (clockFormat === '24h') {
    return time;
  }
  const { hour, dayPeriod } = getTwelveHourParts(Number(time.slice(0, 2)));
  return `${hour}:${time.slice(3)} ${dayPeriod}`;
}
