import {
  createPricingInput,
  createTextContext,
  createWineRows,
  readAllText,
  readCsv,
  TIERED_MARKET,
} from '../../../../test/helpers/documents';
import { UK_EXAMPLE } from '../../../../test/helpers/examples';
import { createRow, EXAMPLE_ROWS } from '../../../../test/helpers/priceLists';
import {
  findLabelledCell,
  readSheetRows,
  readWorkbook,
  recalculateWorkbook,
} from '../../../../test/helpers/workbooks';
import { createRowBuild, priceBuild } from '../../pricing';
import { createPriceListCsv, createPriceListWorkbook } from '..';

const text = createTextContext();
const TERMS = {
  basis: 'EXW',
  buyCurrency: 'EUR',
  fxRate: '1.17',
  freightToPort: '3',
  discounts: ['5'],
  freightPerCase: '12',
  originCountry: 'FR',
  mode: 'direct',
};
const MIXED_ROWS = [
  ...EXAMPLE_ROWS.slice(0, 3),
  { price: '8.40', priceUnit: 'bottle' },
  { productType: 'fortified', abv: '20', originCountry: 'PT' },
  ...createWineRows(12),
];

function createPricedList(example, rowFields) {
  const { build: terms, ...input } = createPricingInput(example);
  const rows = rowFields.map((fields, index) =>
    createRow({ rowNumber: index + 2, ...fields }),
  );
  return {
    ...input,
    exchangeRates: {},
    list: { name: 'Spring offer', terms, rows },
  };
}

async function openWorkbook(pricedList) {
  return readWorkbook((await createPriceListWorkbook(pricedList, text)).bytes);
}

function readListPrices(workbook) {
  const [headers, ...rows] = readSheetRows(workbook.Sheets.Prices);
  return rows.map(row =>
    row.slice(headers.indexOf('Case price'), headers.indexOf('Note')),
  );
}

function calculateListPrices({ list, ...input }) {
  return list.rows.map(row => {
    const result = priceBuild({
      ...input,
      build: createRowBuild(list.terms, row),
    });
    const tierPrices = input.market.gpTiers.map(
      (_, index) => (result.tiers[index] ?? result.tiers[0]).price,
    );
    return [
      result.casePrice,
      result.bottlePrice,
      ...tierPrices,
      result.listPrice,
    ].map(Number);
  });
}

describe.each([
  ['New York', TIERED_MARKET],
  ['North Carolina', { ...TIERED_MARKET, state: 'NC', priceEnding: '99' }],
  ['Scotland', { ...TIERED_MARKET, country: 'UK', state: 'SCT' }],
  ['Australia', { ...TIERED_MARKET, country: 'AU', state: null }],
])('the workbook of a mixed list in %s', (_, market) => {
  const pricedList = createPricedList(
    { markets: [market], build: TERMS },
    MIXED_ROWS,
  );

  test('has the prices of the app as cached values', async () => {
    const workbook = await openWorkbook(pricedList);
    expect(readListPrices(workbook)).toEqual(calculateListPrices(pricedList));
  });

  test('recalculates to the prices of the app', async () => {
    const workbook = await openWorkbook(pricedList);
    recalculateWorkbook(workbook);
    expect(readListPrices(workbook)).toEqual(calculateListPrices(pricedList));
  });

  test('reprices every row when the exchange rate changes', async () => {
    const workbook = await openWorkbook(pricedList);
    findLabelledCell(workbook.Sheets.Inputs, 'Exchange rate').v = 1.31;
    recalculateWorkbook(workbook);
    const list = {
      ...pricedList.list,
      terms: { ...pricedList.list.terms, fxRate: '1.31' },
    };
    expect(readListPrices(workbook)).toEqual(
      calculateListPrices({ ...pricedList, list }),
    );
  });
});

test('the workbook keeps an unreadable row, with the reason', async () => {
  const workbook = await openWorkbook(
    createPricedList(UK_EXAMPLE, EXAMPLE_ROWS),
  );
  expect(readSheetRows(workbook.Sheets.Prices)[4].filter(Boolean)).toEqual([
    'Barolo Riserva',
    'Not priced. Row 5 could not be read.',
  ]);
});

test('the workbook opens when no row has a price', async () => {
  const example = { ...UK_EXAMPLE, build: { ...TERMS, fxRate: null } };
  const workbook = await openWorkbook(createPricedList(example, [{}]));
  expect(readSheetRows(workbook.Sheets.Prices)[1].at(-1)).toMatch(
    /^Not priced/,
  );
});

test('the workbook freezes the header and the names', async () => {
  const file = await createPriceListWorkbook(
    createPricedList(UK_EXAMPLE, [{}]),
    text,
  );
  expect(readAllText(file)).toMatch(
    /<pane xSplit="1" ySplit="1" [^>]*state="frozen"/,
  );
});

test('a long list reports increasing progress', async () => {
  const fractions = [];
  const pricedList = createPricedList(UK_EXAMPLE, createWineRows(500));
  await createPriceListWorkbook(pricedList, text, async fraction =>
    fractions.push(fraction),
  );
  expect(fractions.length).toBeGreaterThan(8);
  expect(fractions).toEqual(
    [...fractions].sort((first, second) => first - second),
  );
});

test('a rejected progress report stops the export', async () => {
  const pricedList = createPricedList(UK_EXAMPLE, createWineRows(500));
  const cancelExport = () => Promise.reject(new Error('cancelled'));
  await expect(
    createPriceListWorkbook(pricedList, text, cancelExport),
  ).rejects.toThrow('cancelled');
});

test('the CSV has the cost and the prices of each row', async () => {
  const { bytes } = await createPriceListCsv(
    createPricedList(UK_EXAMPLE, [{}]),
    text,
  );
  expect(readCsv(bytes)[1].slice(0, 10).join('|')).toBe(
    'Rioja Crianza|12|750|12.5|60|per case|GBP|94.45|7.87|11.81',
  );
});
