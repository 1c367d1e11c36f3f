import { selectRates } from '.';

const QUERY = {
  category: 'wine',
  productType: 'still',
  abv: 14,
  sizeMl: 750,
  originCountry: 'FR',
  outlet: 'retail',
  optionIds: [],
  date: '2027-01-15',
};

const selectIndexes = (rows, fields) =>
  selectRates(rows, { ...QUERY, ...fields })?.map(row => rows.indexOf(row)) ??
  null;

test('an origin row overrides a product type row', () => {
  expect(
    selectIndexes([{ productTypes: ['still'] }, { origins: ['FR'] }]),
  ).toEqual([1]);
});

test('a product type row overrides the general row', () => {
  expect(selectIndexes([{}, { productTypes: ['still'] }])).toEqual([1]);
});

test('the origin EU stands for its members', () => {
  expect(selectIndexes([{}, { origins: ['EU'] }])).toEqual([1]);
});

test('a row for a member overrides the row for the EU', () => {
  expect(selectIndexes([{ origins: ['FR'] }, { origins: ['EU'] }])).toEqual([
    0,
  ]);
});

test('fortified wine uses the still rows', () => {
  expect(
    selectIndexes(
      [{ productTypes: ['sparkling'] }, { productTypes: ['still'] }],
      { productType: 'fortified' },
    ),
  ).toEqual([1]);
});

test('fortified wine prefers its own row', () => {
  expect(
    selectIndexes(
      [{ productTypes: ['still'] }, { productTypes: ['fortified'] }],
      { productType: 'fortified' },
    ),
  ).toEqual([1]);
});

test.each([
  [[{ abvUpTo: 14 }, { abvAbove: 14 }], 0],
  [[{ abvBelow: 14 }, { abvFrom: 14 }], 1],
  [[{ sizeAboveMl: 750 }, { sizeUpToMl: 750 }], 1],
])('a value on the bound of %j selects row %i', (rows, expectedIndex) => {
  expect(selectIndexes(rows)).toEqual([expectedIndex]);
});

test('a future row is not selected', () => {
  expect(
    selectIndexes([
      { effectiveTo: '2027-01-15' },
      { effectiveFrom: '2027-01-16' },
    ]),
  ).toEqual([0]);
});

test('the latest expired row stays in use', () => {
  const rows = [
    { effectiveTo: '2025-12-31' },
    { effectiveFrom: '2026-01-01', effectiveTo: '2026-12-31' },
  ];
  expect(selectIndexes(rows)).toEqual([1]);
});

test('an optional row is ignored until its option is on', () => {
  expect(selectIndexes([{}, { optionId: 'relief' }])).toEqual([0]);
});

test('an optional row replaces the default row', () => {
  expect(
    selectIndexes([{}, { optionId: 'relief' }], { optionIds: ['relief'] }),
  ).toEqual([1]);
});

test('components add together', () => {
  expect(selectIndexes([{}, { component: 'second' }])).toEqual([0, 1]);
});

test('a row for the other outlet is no gap', () => {
  expect(selectIndexes([{ outlet: 'list' }])).toBeNull();
});

test('an unlisted origin is a gap', () => {
  expect(selectIndexes([{ origins: ['JP'] }])).toEqual([]);
});
