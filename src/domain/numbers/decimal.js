import DecimalLibrary from 'decimal.js-light';

/**
 * The app's decimal type. 24 significant digits keep 10 exact decimal places
 * on any amount below 10^13, which `roundToCents` relies on.
 */
export const Decimal = DecimalLibrary.clone({
  precision: 24,
  rounding: DecimalLibrary.ROUND_HALF_UP,
  toExpNeg: -40,
  toExpPos: 40,
});

const DECIMAL_PATTERN = /^-?\d+(\.\d+)?$/;

/** Returns true for a plain decimal string such as '12' or '-0.5'. */
export function isDecimalText(value) {
  return typeof value === 'string' && DECIMAL_PATTERN.test(value);
}

/**
 * Rounds half up to a string with two decimals. Rounding to 10 places first
 * stops a repeating division from moving an exact half cent.
 */
export function roundToCents(amount) {
  return amount.toDecimalPlaces(10).toFixed(2);
}
