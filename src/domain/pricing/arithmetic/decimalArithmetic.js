import { Decimal } from '../../numbers';
import { memoizeParser } from './memoizeParser';

const parse = text => new Decimal(text);

// Rounding to 10 places first stops a repeating division from crossing a boundary.
const roundTo = (value, decimalPlaces, roundingMode) =>
  value.toDecimalPlaces(10).toDecimalPlaces(decimalPlaces, roundingMode);

/** The reference arithmetic: values are Decimals. */
export const decimalArithmetic = {
  parse,
  constant: memoizeParser(parse),
  add: (left, right) => left.plus(right),
  subtract: (left, right) => left.minus(right),
  multiply: (left, right) => left.times(right),
  divide: (left, right) => left.dividedBy(right),
  max: (left, right) => (left.lessThan(right) ? right : left),
  floor: value => roundTo(value, 0, Decimal.ROUND_FLOOR),
  ceil: value => roundTo(value, 0, Decimal.ROUND_CEIL),
  roundToCents: value => roundTo(value, 2, Decimal.ROUND_HALF_UP),
  chooseIfLess: (left, right, whenLess, otherwise) =>
    left.lessThan(right) ? whenLess : otherwise,
};
