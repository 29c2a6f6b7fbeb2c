import { MIN_ENTRY_ML, parseAmount } from '../../domain/volumes';
import { memoize } from './memoize';

const AMOUNT_PATTERN = /^([+-]?[\d.,]*\d\.?(?:e[+-]?\d+)?)([a-z. ]*)$/;
const GROUP_SPACE_PATTERN = /[ '\u2019](?=\d{3}(?!\d))/g;
// One separator before three digits: "1,000" is one thousand or one.
const AMBIGUOUS_PATTERN = /^[1-9]\d?[.,]\d{3}$/;
// Nobody means 250 litres by "250,000".
const THREE_DECIMALS_PATTERN = /^\d{3}[.,]\d{3}$/;
// Both separators, of which the first groups thousands: "1.000,00".
const GROUP_SEPARATOR_PATTERN = /\.(?=\d{3},)|,(?=\d{3}\.)/;

// Below this, a fraction without a unit is more likely litres than millilitres.
const MIN_FRACTIONAL_ML = 10;

const UNIT_PATTERNS = [
  { pattern: /^(ml|millilit(re|er)s?)?$/, unit: 'ml', factor: 1 },
  { pattern: /^cl$/, unit: 'ml', factor: 10 },
  { pattern: /^(l|lit(re|er)s?)$/, unit: 'ml', factor: 1000 },
  { pattern: /^(fl)?oz$/, unit: 'oz', factor: 1 },
];

function splitAmount(cell) {
  const text = cell.toLowerCase().replace(GROUP_SPACE_PATTERN, '');
  const match = AMOUNT_PATTERN.exec(text);
  const unitText = match?.[2].replace(/[. ]/g, '');
  const unit =
    match && UNIT_PATTERNS.find(({ pattern }) => pattern.test(unitText));
  return unit && { ...unit, digits: match[1], hasUnit: unitText !== '' };
}

const isPlainMl = ({ unit, factor }) => unit === 'ml' && factor === 1;

/**
 * Decides what "1,000" means from a file's other amounts. A column that shows
 * three decimals shows them in every cell, so "250" proves that the separator
 * groups thousands, and "250,000" that it does not.
 *
 * @returns {'thousands' | 'decimals' | null}
 */
function findProvenSeparatorRole(amount) {
  if (!amount || !isPlainMl(amount) || AMBIGUOUS_PATTERN.test(amount.digits)) {
    return null;
  }
  return THREE_DECIMALS_PATTERN.test(amount.digits) ? 'decimals' : 'thousands';
}

const isSmallBareNumber = (amount, value) =>
  !amount.hasUnit && value > 0 && value < MIN_FRACTIONAL_ML;

/** A file that has "0,5" may mean litres by "1" and "2" as well. */
function suggestsLitres(amount) {
  if (!amount || AMBIGUOUS_PATTERN.test(amount.digits)) {
    return false;
  }
  const value = Number(amount.digits.replace(',', '.'));
  return isSmallBareNumber(amount, value) && !Number.isInteger(value);
}

function readAmount(amount, { provenRoles, mayBeLitres }) {
  if (!amount) {
    return { code: 'unreadableAmount' };
  }
  let digits = amount.digits.replace(GROUP_SEPARATOR_PATTERN, '');
  if (isPlainMl(amount) && AMBIGUOUS_PATTERN.test(digits)) {
    if (provenRoles.size !== 1) {
      return { code: 'ambiguousAmount' };
    }
    digits = provenRoles.has('thousands') ? digits.replace(/[.,]/, '') : digits;
  }

  const value = Number(digits.replace(',', '.')) * amount.factor;
  if (Number.isNaN(value)) {
    return { code: 'unreadableAmount' };
  }
  if (
    isSmallBareNumber(amount, value) &&
    (mayBeLitres || !Number.isInteger(value))
  ) {
    return { code: 'ambiguousAmount' };
  }
  const amountMl = parseAmount(value.toFixed(2), amount.unit, MIN_ENTRY_ML);
  return amountMl === null ? { code: 'amountOutOfRange' } : { amountMl };
}

/** Reads the amounts of one file. Observe every cell before reading any. */
export function createAmountReader() {
  const evidence = { provenRoles: new Set(), mayBeLitres: false };
  return {
    observeCell: memoize(cell => {
      const amount = splitAmount(cell);
      evidence.mayBeLitres ||= suggestsLitres(amount);
      const role = findProvenSeparatorRole(amount);
      if (role) {
        evidence.provenRoles.add(role);
      }
    }),

    /** @type {(cell: string) => {amountMl: number} | {code: string}} */
    readCell: memoize(cell => readAmount(splitAmount(cell), evidence)),
  };
}
