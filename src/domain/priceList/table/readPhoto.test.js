import { readPhotoSheet } from './readPhoto';

const COLUMN_STARTS = [0.05, 0.5, 0.8];
const TABLE = [
  ['Wine', 'Pack', 'Price'],
  ['Chablis Vieilles Vignes', '12x75cl', '96.00'],
  ['Rioja', '', '54.50'],
  ['Barolo', '6x75cl', '150.00'],
];

/** Returns the lines of `grid` in column order, on a page tilted by `slope`. */
function createLines(grid, slope = 0) {
  return COLUMN_STARTS.flatMap((x, columnIndex) =>
    grid.map((cells, rowIndex) => {
      const text = cells[columnIndex] ?? '';
      const width = text.length * 0.015;
      const y = 0.2 + rowIndex * 0.03 + slope * (x + width / 2);
      return { text, x, y, width, height: 0.02 };
    }),
  ).filter(line => line.text);
}

const readGrid = lines => readPhotoSheet(lines).rows.map(row => row.cells);

test('rebuilds rows and keeps an empty cell in its column', () => {
  expect(readGrid(createLines(TABLE))).toEqual(TABLE);
});

test('rebuilds the rows of a tilted page', () => {
  expect(readGrid(createLines(TABLE, 0.03))).toEqual(TABLE);
});

test('splits the price from lines that were recognized whole', () => {
  expect(
    readGrid(createLines([['Chablis 12x75cl 96.00'], ['Rioja 2019 54.50']])),
  ).toEqual([
    ['Chablis 12x75cl', '96.00'],
    ['Rioja 2019', '54.50'],
  ]);
});

test('returns no rows for a photo without text', () => {
  expect(readGrid([])).toEqual([]);
});
