import { getDropIndex } from './getDropIndex';

const ROW_HEIGHTS = [50, 100, 50, 50];

test.each([
  ['stays within half of the next row', 0, 49, 0],
  ['passes the next row after half of its height', 0, 51, 1],
  ['passes several rows upward', 3, -110, 1],
  ['stops at the last row', 1, 900, 3],
  ['stops at the first row', 2, -900, 0],
])('a dragged row %s', (_name, fromIndex, distance, expectedIndex) => {
  expect(getDropIndex(ROW_HEIGHTS, fromIndex, distance)).toBe(expectedIndex);
});
