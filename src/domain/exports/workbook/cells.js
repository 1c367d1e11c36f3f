// Cells in SheetJS's format. `z` holds a style key: see styles.js.
import { isNumberCell } from '../table';

const ALPHABET_LENGTH = 26;
const DIGIT_FORMATS = { money: '#,##0.00', rate: '0.00####' };

function getNumberFormat({ valueType, currency }, format) {
  if (valueType === 'percent') {
    // The value is 10 for 10%, as in the app.
    return 'General"%"';
  }
  if (valueType === 'number') {
    return 'General';
  }
  const symbol = currency ? `"${format.getCurrencySymbol(currency)}"` : '';
  return symbol + DIGIT_FORMATS[valueType];
}

/** Without `text`, the cell is blank and only carries its style. */
export function createTextCell(text, style = 'text') {
  const z = `${style}|General`;
  return text ? { t: 's', v: text, z } : { t: 'z', z };
}

/** `number` is `{ value, valueType, currency }`; with `formula`, its cached value. */
export function createValueCell(number, { style = 'number', formula }, format) {
  return {
    t: 'n',
    v: Number(number.value),
    f: formula,
    z: `${style}|${getNumberFormat(number, format)}`,
  };
}

export function convertTableCell(cell, format) {
  return isNumberCell(cell)
    ? createValueCell(cell, {}, format)
    : createTextCell(cell);
}

/** A header is aligned right where `isNumeric(columnIndex)` is true. */
export function createHeaderRow(labels, isNumeric = () => false) {
  return labels.map((label, index) =>
    createTextCell(label, isNumeric(index) ? 'numberHeader' : 'header'),
  );
}

export function createParagraphRows(paragraphs) {
  return paragraphs
    .filter(Boolean)
    .map(paragraph => [createTextCell(paragraph, 'paragraph')]);
}

/** Returns 'A' for column index 0 and 'AA' for 26. */
export function getColumnName(index) {
  const letter = String.fromCharCode(65 + (index % ALPHABET_LENGTH));
  return index < ALPHABET_LENGTH
    ? letter
    : getColumnName(Math.floor(index / ALPHABET_LENGTH) - 1) + letter;
}

/** `sheetName` must hold no apostrophe. */
export function qualifyAddress(sheetName, address) {
  return `'${sheetName}'!${address}`;
}
