import { isDecimalText } from '../numbers';

export const createError = (field, code, params = {}) => ({
  field,
  code,
  params,
});

export const isEmpty = value => value === null || value === undefined;

/** Returns the error of a required field, or null. A count is a number, and any other value a decimal string. */
export function checkNumber(field, value, limits) {
  if (isEmpty(value)) {
    return createError(field, 'required');
  }
  if (limits.isInteger ? !Number.isFinite(value) : !isDecimalText(value)) {
    return createError(field, 'notANumber');
  }
  const number = Number(value);
  if (limits.isPositive && number <= 0) {
    return createError(field, 'notPositive');
  }
  if (number < limits.min || number > limits.max) {
    return createError(field, 'outOfRange', {
      min: limits.min,
      max: limits.max,
    });
  }
  return limits.isInteger && !Number.isInteger(number)
    ? createError(field, 'notAnInteger')
    : null;
}

export function checkOptionalNumber(field, value, limits) {
  return isEmpty(value) ? null : checkNumber(field, value, limits);
}
