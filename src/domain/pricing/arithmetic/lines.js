import {
  CENT,
  CENT_ROUNDING_OFFSET,
  fixedPointArithmetic as fixed,
  formatScaledInteger,
  ONE,
  ZERO,
} from './fixedPointArithmetic';

/*
 * A value of the linear arithmetic is a fixed-point constant or a line,
 * `slope * registers[register] + intercept`. A reader is a function of the
 * registers that gives something about one such value.
 */

export const createLine = (register, slope, intercept) => ({
  register,
  slope,
  intercept,
});

export const isConstant = value => typeof value === 'bigint';

export const toLine = (value, register) =>
  isConstant(value) ? createLine(register, ZERO, value) : value;

export function createValueReader(value) {
  const { register, slope, intercept } = toLine(value, 0);
  if (slope === ZERO) {
    return () => intercept;
  }
  if (slope === ONE) {
    return registers => registers[register] + intercept;
  }
  return registers => fixed.multiply(slope, registers[register]) + intercept;
}

/** Reads a non-negative value rounded to cents, as text, with a single division. */
export function createPriceReader(value) {
  const { register, slope, intercept } = toLine(value, 0);
  const offset = (intercept + CENT_ROUNDING_OFFSET) * ONE;
  const divisor = CENT * ONE;
  return registers =>
    formatScaledInteger((slope * registers[register] + offset) / divisor, 2);
}

/** Reads a non-negative value as text, rounded to 10 decimal places. */
export function createDecimalTextReader(value) {
  const read = createValueReader(value);
  const lastPlace = fixed.constant('0.0000000001');
  const halfOfLastPlace = fixed.constant('0.00000000005');
  return registers =>
    formatScaledInteger(
      (read(registers) + halfOfLastPlace) / lastPlace,
      10,
    ).replace(/\.?0+$/, '');
}

export function createIsNegativeReader(value) {
  const { register, slope, intercept } = toLine(value, 0);
  if (register === 0 && slope >= ZERO && intercept >= ZERO) {
    return () => false;
  }
  const read = createValueReader(value);
  return registers => read(registers) < ZERO;
}
