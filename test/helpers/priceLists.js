import { createListTerms } from '../../src/domain/priceList';

/** Returns a valid row. At its cost of 60, it is the product of UK_EXAMPLE. */
export function createRow(fields) {
  return {
    name: 'Rioja Crianza',
    producer: '',
    vintage: '',
    units: 12,
    sizeMl: 750,
    price: '60',
    priceUnit: 'case',
    abv: '12.5',
    category: 'wine',
    productType: 'still',
    originCountry: null,
    defaultedFields: [],
    errors: [],
    status: 'ok',
    ...fields,
  };
}

export const ERROR_ROW = {
  name: 'Barolo Riserva',
  price: null,
  errors: [{ field: 'price', code: 'invalid', text: 'POA' }],
  status: 'error',
  sourceText: 'Barolo Riserva · 12x75cl · POA',
};

export const EXAMPLE_ROWS = [
  {},
  {
    name: 'Speyside Single Malt',
    units: 6,
    sizeMl: 700,
    price: '138',
    abv: '43',
    category: 'spirits',
    productType: 'whisky',
  },
  {
    name: 'Crémant Brut',
    units: 6,
    price: '48',
    productType: 'sparkling',
    defaultedFields: ['abv'],
  },
  ERROR_ROW,
];

/** Saves a list for the current market and returns its id. `rows` are arguments of createRow. */
export function addPriceList(
  stores,
  { name = 'Spring offer', rows = EXAMPLE_ROWS, terms } = {},
) {
  const { market } = stores.build.getState();
  return stores.priceLists.getState().addList({
    name,
    marketId: market.id,
    terms: { ...createListTerms(market), ...terms },
    rows: rows.map((fields, index) =>
      createRow({ rowNumber: index + 2, ...fields }),
    ),
  });
}
