import { getColumnWidths } from './getColumnWidths';

const SMALL_PHONE_TABLE = {
  labels: ['Case', 'Bottle', 'Shelf'],
  rows: [{ title: 'Auckland', figures: ['NZ$362.38', 'NZ$30.20', 'NZ$51.10'] }],
  tableWidth: 306,
  fontScale: 1,
};

test('ordinary prices keep their columns on a small phone', () => {
  expect(getColumnWidths(SMALL_PHONE_TABLE)).toHaveLength(3);
});

test('six-figure prices get no columns on a small phone', () => {
  const figures = ['$982,414.20', '$81,867.85', '$141,151.46'];
  const rows = [{ title: 'Auckland', figures }];
  expect(getColumnWidths({ ...SMALL_PHONE_TABLE, rows })).toBeNull();
});

test('large text gets no columns on a small phone', () => {
  expect(getColumnWidths({ ...SMALL_PHONE_TABLE, fontScale: 2 })).toBeNull();
});
