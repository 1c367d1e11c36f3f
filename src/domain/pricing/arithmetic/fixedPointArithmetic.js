import { memoizeParser } from './memoizeParser';

const DECIMAL_PLACES = 24;

// SCALES[n] scales an integer that has n decimal places.
const SCALES = Array.from({ length: DECIMAL_PLACES + 1 }, (_, places) =>
  BigInt(`1${'0'.repeat(DECIMAL_PLACES - places)}`),
);

function parse(text) {
  const pointIndex = text.indexOf('.');
  if (pointIndex === -1) {
    return BigInt(text) * SCALES[0];
  }
  const fraction = text.slice(pointIndex + 1, pointIndex + 1 + DECIMAL_PLACES);
  return BigInt(text.slice(0, pointIndex) + fraction) * SCALES[fraction.length];
}

export const ZERO = parse('0');
export const ONE = parse('1');
export const CENT = parse('0.01');
// Adding half of the tenth decimal place equals rounding to 10 places first.
const TOLERANCE = parse('0.00000000005');
export const CENT_ROUNDING_OFFSET = parse('0.005') + TOLERANCE;

/** Returns the greatest multiple of `interval` that does not exceed `value`. */
export function floorToMultiple(value, interval) {
  const remainder = value % interval;
  return remainder < ZERO ? value - remainder - interval : value - remainder;
}

const floor = value => floorToMultiple(value + TOLERANCE, ONE);

/**
 * Decimal arithmetic for loops: values are BigInts scaled by 10^24. It rounds
 * non-negative amounts as `decimalArithmetic` does, at a fraction of the cost.
 */
export const fixedPointArithmetic = {
  parse,
  constant: memoizeParser(parse),
  add: (left, right) => left + right,
  subtract: (left, right) => left - right,
  multiply: (left, right) => (left * right) / ONE,
  divide: (left, right) => (left * ONE) / right,
  max: (left, right) => (left < right ? right : left),
  floor,
  ceil: value => -floor(-value),
  roundToCents: value => floorToMultiple(value + CENT_ROUNDING_OFFSET, CENT),
  chooseIfLess: (left, right, whenLess, otherwise) =>
    left < right ? whenLess : otherwise,
};

/** Formats a non-negative count of units of the last decimal place. */
export function formatScaledInteger(count, decimalPlaces) {
  const digits = count.toString().padStart(decimalPlaces + 1, '0');
  return digits.slice(0, -decimalPlaces) + '.' + digits.slice(-decimalPlaces);
}

const UNITS_BY_DECIMAL_PLACES = { 2: CENT, 4: parse('0.0001') };

/** Truncates a non-negative value to a decimal string with 2 or 4 places. */
export function formatFixedPoint(value, decimalPlaces = 2) {
  return formatScaledInteger(
    value / UNITS_BY_DECIMAL_PLACES[decimalPlaces],
    decimalPlaces,
  );
}
