import { DAY_MS } from '../../domain/dates';
import { getNewTakenAt } from '../../domain/drinks';
import { formatTimestamp, getZoneOffset } from '../../domain/timestamps';
import { memoize } from './memoize';

/**
 * Returns a function that gives a day key and a "HH:mm:ss" the offset that
 * applied in `timeZone` then. Intl is slow, so it is asked once per day unless
 * the offset changes near that day.
 */
export function createLocalTimeResolver(timeZone) {
  const getConstantOffset = memoize(dayKey => {
    const midnight = Date.parse(dayKey);
    const offset = getZoneOffset(midnight - DAY_MS, timeZone);
    const isConstant =
      offset === getZoneOffset(midnight + 2 * DAY_MS, timeZone);
    return isConstant ? formatTimestamp(midnight, offset).slice(19) : null;
  });

  return function resolveTakenAt(dayKey, time) {
    const offset = getConstantOffset(dayKey);
    if (offset) {
      return `${dayKey}T${time}${offset}`;
    }
    const takenAt = getNewTakenAt({ dayKey, time: time.slice(0, 5) }, timeZone);
    return `${takenAt.slice(0, 16)}${time.slice(5)}${takenAt.slice(19)}`;
  };
}
