import { LIMITS } from '../../pricing';
import { getCategory } from '../cells/productTypes';

const NUMERIC_FIELDS = ['price', 'units', 'sizeMl', 'abv'];

export const isValidRow = row => row.status === 'ok';

export function isInRange(field, value) {
  const number = Number(value);
  return (
    number > 0 && number >= LIMITS[field].min && number <= LIMITS[field].max
  );
}

/** Appends to `errors` an error for each missing or out-of-range field that has none yet. */
export function appendRangeErrors(row, errors) {
  if (row.name === '') {
    errors.push({ field: 'name', code: 'missing' });
  }
  for (const field of NUMERIC_FIELDS) {
    const value = row[field];
    if (
      !isInRange(field, value) &&
      !errors.some(error => error.field === field)
    ) {
      errors.push(
        value === null
          ? { field, code: 'missing' }
          : { field, code: 'outOfRange', text: String(value) },
      );
    }
  }
}

/** Returns `row` with the user's values. They replace its parse errors and the defaults that they change. */
export function correctRow(row, fields) {
  const correctedRow = { ...row, ...fields };
  const errors = [];
  appendRangeErrors(correctedRow, errors);
  return {
    ...correctedRow,
    category: getCategory(correctedRow.productType),
    defaultedFields: row.defaultedFields.filter(
      field => correctedRow[field] === row[field],
    ),
    errors,
    status: errors.length === 0 ? 'ok' : 'error',
  };
}
