import { getRowName, searchEntries, sortEntries } from '.';

const createEntry = (name, outletPrice) => ({
  row: { name, producer: '', vintage: '' },
  result: { ok: Boolean(outletPrice), outletPrice },
});
const ENTRIES = [
  createEntry('Rioja Reserva', '9.99'),
  createEntry('Barolo', null),
  createEntry('Échezeaux Réserve', '120.00'),
];
const listNames = entries => entries.map(({ row }) => row.name);

test.each([
  ['file', ['Rioja Reserva', 'Barolo', 'Échezeaux Réserve']],
  ['name', ['Barolo', 'Échezeaux Réserve', 'Rioja Reserva']],
  ['priceAscending', ['Rioja Reserva', 'Échezeaux Réserve', 'Barolo']],
  ['priceDescending', ['Échezeaux Réserve', 'Rioja Reserva', 'Barolo']],
])('sortEntries orders by %s', (sortOrder, names) => {
  expect(listNames(sortEntries(ENTRIES, sortOrder))).toEqual(names);
});

test('searchEntries matches every word in any order, without accents', () => {
  expect(listNames(searchEntries(ENTRIES, 'reserv ECH'))).toEqual([
    'Échezeaux Réserve',
  ]);
});

test.each([
  ['Brut', 'Belnero Brut 2019'],
  ['Belnero Brut 2019', 'Belnero Brut 2019'],
])(
  'getRowName adds the producer and the vintage to "%s" once',
  (name, expectedName) => {
    expect(getRowName({ name, producer: 'Belnero', vintage: '2019' })).toBe(
      expectedName,
    );
  },
);
