import { isInRange } from '../../../domain/priceList';
import { LIMITS } from '../../../domain/pricing';

function describeRange(field, { t, format }) {
  return t(`priceLists.ranges.${field}`, {
    min: format.formatNumber(LIMITS[field].min),
    max: format.formatNumber(LIMITS[field].max),
  });
}

/** Returns the message for a typed `value` of a row's field, or undefined when it is valid. */
export function describeValueError(field, value, text) {
  return isInRange(field, value) ? undefined : describeRange(field, text);
}

export const describePackError = ({ units, sizeMl }, text) =>
  describeValueError('units', units, text) ??
  describeValueError('sizeMl', sizeMl, text);

function describeRowError({ field, code, text: value, otherText }, text) {
  const message = text.t(
    [`priceLists.rowErrors.${field}.${code}`, `priceLists.rowErrors.${code}`],
    { value, otherValue: otherText },
  );
  return code === 'outOfRange'
    ? `${message} ${describeRange(field, text)}`
    : message;
}

/** Returns the reasons why an imported row is an error. */
export const describeRowErrors = (row, text) =>
  row.errors.map(error => describeRowError(error, text)).join(' ');
