// A table is `{ headers, rows }`. A cell is text, null, or a number cell.

/** `value` is a decimal string or an integer. A missing value gives an empty cell. */
export function createNumberCell(value, valueType = 'number', currency = null) {
  return value === null || value === undefined
    ? null
    : { value: String(value), valueType, currency };
}

export function createMoneyCell(value, currency) {
  return createNumberCell(value, 'money', currency);
}

export function isNumberCell(cell) {
  return cell !== null && typeof cell === 'object';
}
