import { MAX_COLUMNS, MAX_TABLE_ROWS, PriceListError } from '../limits';

/**
 * @typedef {string | number} Cell Trimmed text, or a workbook's numeric cell.
 * @typedef {{rowNumber: number, cells: Cell[]}} TableRow
 * @typedef {{name: ?string, rows: TableRow[], delimiter?: string}} Sheet Holds no empty row.
 */

const isFilled = cell => cell !== '';

export const listFilledCells = cells => cells.filter(isFilled);

/** Returns the cell at `columnIndex`, or '' for a short row or a null index. */
export const getCell = (cells, columnIndex) => cells[columnIndex] ?? '';

/** Appends a row to `rows` unless it is empty, and enforces the table limits. */
export function appendRow(rows, rowNumber, rawCells) {
  const cells = rawCells
    .slice(0, MAX_COLUMNS)
    .map(cell => (typeof cell === 'string' ? cell.trim() : cell));
  if (!cells.some(isFilled)) {
    return;
  }
  if (rows.length === MAX_TABLE_ROWS) {
    throw new PriceListError('tooManyRows');
  }
  rows.push({ rowNumber, cells });
}

/** Creates a sheet from a grid whose first row is row 1. */
export function createSheet(grid, name = null) {
  const rows = [];
  grid.forEach((cells, index) => appendRow(rows, index + 1, cells));
  return { name, rows };
}

/** Returns the most frequent of `values`; a tie goes to the first to reach that count. */
export function findMode(values) {
  const counts = new Map();
  let mode = { value: null, count: 0 };
  for (const value of values) {
    const count = (counts.get(value) ?? 0) + 1;
    counts.set(value, count);
    if (count > mode.count) {
      mode = { value, count };
    }
  }
  return mode;
}

export function findMedian(numbers) {
  return [...numbers].sort((a, b) => a - b)[Math.floor(numbers.length / 2)];
}
