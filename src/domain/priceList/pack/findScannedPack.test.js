import { findScannedPack } from './findScannedPack';

/** The first text is at the center, and each later one further below it. */
const scan = (...texts) =>
  findScannedPack(
    texts.map((text, index) => ({
      text,
      x: 0.3,
      y: 0.48 + index * 0.1,
      width: 0.4,
      height: 0.04,
    })),
  );

test('prefers the notation nearest to the center', () => {
  expect(scan('6x1.75L', '12x750ml')).toEqual({ units: 6, sizeMl: 1750 });
});

test('joins a count and a size from separate lines', () => {
  expect(scan('6 bottles', '40% vol', '70cl')).toEqual({
    units: 6,
    sizeMl: 700,
  });
});

test('repairs letters that were recognized in place of digits', () => {
  expect(scan('12x75OmI')).toEqual({ units: 12, sizeMl: 750 });
});

test("returns a bottle label's size without a count", () => {
  expect(scan('Vintage 2019', '75cl')).toEqual({ units: null, sizeMl: 750 });
});

test.each([
  ['Estate bottled 2019'],
  ['120x50ml'],
  ['75cl', '150cl'],
  ['6 bottles'],
])('finds no pack in %p', (...texts) => {
  expect(scan(...texts)).toBeNull();
});
