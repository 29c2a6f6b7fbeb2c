import { convertMinutesToTime, convertTimeToMinutes } from './dates';
import { getWindowMinutes } from './settings';
import { GOAL_ML } from './volumes';

export const MAX_LABEL_COUNT = 12;
export const QUOTE_STYLES = ['gentle', 'coach', 'playful'];

const TARGET_STEP_ML = 50;
const SUGGESTED_PART_COUNT = 8;

/**
 * A label with the values that follow from the day window.
 *
 * @typedef {import('./records').TimeLabel & {
 *   targetRemainingMl: number,
 *   isOutsideWindow: boolean,
 * }} ResolvedLabel
 */

export function getLabelId(time) {
  return `label-${time}`;
}

/** Returns the row without `updatedAt`, which is assigned when it is saved. */
export function createLabel({ time, reminderOn, quoteStyle }, now) {
  return {
    id: getLabelId(time),
    time,
    reminderOn,
    quoteStyle,
    createdAt: new Date(now).toISOString(),
    deleted: false,
  };
}

export function isWithinWindow(time, { dayStart, dayEnd }) {
  return time >= dayStart && time <= dayEnd;
}

export function getTargetRemainingMl(time, dayWindow) {
  const minutesLeft =
    convertTimeToMinutes(dayWindow.dayEnd) - convertTimeToMinutes(time);
  const stepCount = Math.round(
    (minutesLeft * (GOAL_ML / TARGET_STEP_ML)) / getWindowMinutes(dayWindow),
  );
  return Math.min(Math.max(stepCount * TARGET_STEP_ML, 0), GOAL_ML);
}

/** @returns {ResolvedLabel[]} The labels that are not deleted, by time. */
export function resolveLabels(labelRows, dayWindow) {
  return labelRows
    .filter(label => !label.deleted)
    .map(label => ({
      ...label,
      targetRemainingMl: getTargetRemainingMl(label.time, dayWindow),
      isOutsideWindow: !isWithinWindow(label.time, dayWindow),
    }))
    .sort((left, right) => (left.time < right.time ? -1 : 1));
}

/**
 * Returns the labels that are drawn, printed and scheduled. A merge of two
 * devices can exceed the limit; the surplus is kept but inactive.
 *
 * @param {ResolvedLabel[]} labels
 */
export function getActiveLabels(labels) {
  return labels
    .filter(label => !label.isOutsideWindow)
    .slice(0, MAX_LABEL_COUNT);
}

export function getMlToTarget(label, totalMl) {
  return Math.max(GOAL_ML - label.targetRemainingMl - totalMl, 0);
}

export function isOnTrack(label, totalMl) {
  return totalMl > 0 && getMlToTarget(label, totalMl) === 0;
}

/** Returns the first label at or after `time`, if any. */
export function findNextLabel(activeLabels, time) {
  return activeLabels.find(label => label.time >= time);
}

/** Returns the times that divide the window into eight equal parts. */
export function suggestLabelTimes(dayWindow) {
  const startMinutes = convertTimeToMinutes(dayWindow.dayStart);
  const partMinutes = getWindowMinutes(dayWindow) / SUGGESTED_PART_COUNT;
  return Array.from({ length: SUGGESTED_PART_COUNT - 1 }, (_, index) =>
    convertMinutesToTime(startMinutes + Math.round((index + 1) * partMinutes)),
  );
}

/** Returns the middle of the longest interval that has no label. */
export function suggestFreeTime(activeLabels, { dayStart, dayEnd }) {
  const times = [dayStart, ...activeLabels.map(label => label.time), dayEnd];
  const boundaries = times.map(convertTimeToMinutes);
  const lengths = boundaries
    .slice(1)
    .map((end, index) => end - boundaries[index]);
  const longestIndex = lengths.indexOf(Math.max(...lengths));
  return convertMinutesToTime(
    boundaries[longestIndex] + Math.round(lengths[longestIndex] / 2),
  );
}

/**
 * @param {{time: string, editedId?: string}} draft
 * @returns {'labelOutsideWindow' | 'labelDuplicate' | 'labelLimit' | null}
 */
export function findLabelError({ time, editedId }, labels, dayWindow) {
  const otherLabels = labels.filter(label => label.id !== editedId);
  if (!isWithinWindow(time, dayWindow)) {
    return 'labelOutsideWindow';
  }
  if (otherLabels.some(label => label.time === time)) {
    return 'labelDuplicate';
  }
  const isNew = otherLabels.length === labels.length;
  return isNew && labels.length >= MAX_LABEL_COUNT ? 'labelLimit' : null;
}
