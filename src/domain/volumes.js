export const GOAL_ML = 2000;
export const MIN_ENTRY_ML = 1;
export const MIN_SERVING_ML = 50;
export const MAX_AMOUNT_ML = 2000;

/** The size printed on the bottle. 2000 ml converts to 67.6 oz. */
export const NOMINAL_BOTTLE_OZ = 64;

const ML_PER_OZ = 29.5735;
const MIN_DISPLAYED_OZ = 0.1;
const STEP_BY_UNIT = { ml: 10, oz: 0.5 };

// Three digits after the separator are refused: "1,000" may mean one thousand.
const DECIMAL_PATTERN = /^(\d+[.,]?\d{0,2}|[.,]\d{1,2})$/;

/** Returns whole millilitres, or ounces to one decimal. Only 0 ml reads as 0 oz. */
export function convertFromMl(amountMl, unit) {
  if (unit === 'ml' || amountMl === 0) {
    return Math.round(amountMl);
  }
  const roundedOz = Math.round((amountMl / ML_PER_OZ) * 10) / 10;
  return Math.max(roundedOz, MIN_DISPLAYED_OZ);
}

/** Returns the limits of an amount as they are displayed in `unit`. */
export function getAmountLimits(minMl, unit) {
  return {
    min: convertFromMl(minMl, unit),
    max: convertFromMl(MAX_AMOUNT_ML, unit),
  };
}

/** Parses a decimal point or a decimal comma. Returns null for other text. */
export function parseDecimal(text) {
  const trimmedText = text.trim();
  return DECIMAL_PATTERN.test(trimmedText)
    ? Number(trimmedText.replace(',', '.'))
    : null;
}

function convertToMl(value, unit) {
  if (value === convertFromMl(MAX_AMOUNT_ML, unit)) {
    return MAX_AMOUNT_ML;
  }
  return Math.round(unit === 'oz' ? value * ML_PER_OZ : value);
}

/** Returns millilitres, or null when `text` is not an amount within limits. */
export function parseAmount(text, unit, minMl) {
  const value = parseDecimal(text);
  const { min, max } = getAmountLimits(minMl, unit);
  if (value === null || value < min || value > max) {
    return null;
  }
  return convertToMl(value, unit);
}

/**
 * Returns the next round amount in `unit`, in millilitres and within limits.
 *
 * @param {1 | -1} direction
 */
export function stepAmount(amountMl, direction, unit, minMl) {
  const step = STEP_BY_UNIT[unit];
  const roundToStep = direction > 0 ? Math.floor : Math.ceil;
  const stepCount = roundToStep(convertFromMl(amountMl, unit) / step);
  const { min, max } = getAmountLimits(minMl, unit);
  const value = (stepCount + direction) * step;
  return convertToMl(Math.min(Math.max(value, min), max), unit);
}

export function isAmountWithinLimits(amountMl, minMl) {
  return (
    Number.isInteger(amountMl) && amountMl >= minMl && amountMl <= MAX_AMOUNT_ML
  );
}

export function isGoalMet(totalMl) {
  return totalMl >= GOAL_ML;
}

export function getRemainingMl(totalMl) {
  return Math.max(GOAL_ML - totalMl, 0);
}

export function getExcessMl(totalMl) {
  return Math.max(totalMl - GOAL_ML, 0);
}

/** Rounds down to one decimal, so that 100 means that the goal is met. */
export function getGoalPercentage(amountMl) {
  return Math.floor((amountMl * 1000) / GOAL_ML) / 10;
}

/** True while the total reads 64 oz or more but is less than 2 litres. */
export function isShortOfNominalBottle(totalMl, unit) {
  return (
    unit === 'oz' &&
    !isGoalMet(totalMl) &&
    convertFromMl(totalMl, unit) >= NOMINAL_BOTTLE_OZ
  );
}
