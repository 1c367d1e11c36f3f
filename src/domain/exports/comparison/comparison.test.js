import {
  createPricingInput,
  createTextContext,
  readCsv,
} from '../../../../test/helpers/documents';
import { NEW_YORK_MARKET } from '../../../../test/helpers/examples';
import {
  findLabelledCell,
  readSheetRows,
  readWorkbook,
  recalculateWorkbook,
} from '../../../../test/helpers/workbooks';
import { priceBuild } from '../../pricing';
import {
  createComparisonCsv,
  createComparisonText,
  createComparisonWorkbook,
} from '..';

const text = createTextContext();
const GIN = {
  productName: 'Dry Gin',
  category: 'spirits',
  productType: 'gin',
  abv: '40',
  buyCurrency: 'USD',
};
const MARKETS = [
  [{ ...NEW_YORK_MARKET, name: "Joe's [NY]: 1/2?" }, null],
  [{ country: 'US', state: 'IA', gpPercent: '25' }, null],
  [{ country: 'UK', gpPercent: '20' }, '0.75'],
  [{ country: 'NZ', gpPercent: '30' }, null],
];

function createComparison(price = '120') {
  const inputs = MARKETS.map(([market, fxRate]) =>
    createPricingInput({ markets: [market], build: { ...GIN, price, fxRate } }),
  );
  const { rateSet, date } = inputs[0];
  const rows = inputs.map(input => ({ ...input, result: priceBuild(input) }));
  return { rows, rateSet, date };
}

const comparison = createComparison();
const [, iowa, unitedKingdom] = comparison.rows.map(row => row.result);

test('the CSV has the currency and prices of each market', () => {
  const rows = readCsv(createComparisonCsv(comparison, text).bytes);
  expect(rows[3].slice(0, 5)).toEqual([
    'United Kingdom',
    'GBP',
    unitedKingdom.casePrice,
    unitedKingdom.bottlePrice,
    unitedKingdom.shelfPrice,
  ]);
});

test('the CSV has the badges of each market', () => {
  const rows = readCsv(createComparisonCsv(comparison, text).bytes);
  expect(rows[2][rows[0].indexOf('Badges')]).toContain('Estimate');
});

test('the text has the currency, badge and prices of each market', () => {
  const { message } = createComparisonText(comparison, text);
  expect(message).toMatch(/Iowa \(USD\) · Estimate/);
  expect(message).toContain(`Case $${iowa.casePrice}`);
  expect(message).toContain(`Shelf £${unitedKingdom.shelfPrice}`);
});

test('a market without a price stays, with the reason', () => {
  const { message } = createComparisonText(comparison, text);
  expect(message).toMatch(/New Zealand \(NZD\)\nNot priced\. .*rate/i);
});

test('each priced market has a sheet with a name that Excel accepts', async () => {
  const { bytes } = await createComparisonWorkbook(comparison, text);
  expect(readWorkbook(bytes).SheetNames).toEqual([
    'Markets',
    '1 Joe s NY 1 2',
    '2 Iowa',
    '3 United Kingdom',
  ]);
});

test('one FOB cell reprices every market of the workbook', async () => {
  const { bytes } = await createComparisonWorkbook(comparison, text);
  const workbook = readWorkbook(bytes);
  findLabelledCell(workbook.Sheets.Markets, /^FOB price/).v = 151.25;
  recalculateWorkbook(workbook);

  const prices = readSheetRows(workbook.Sheets.Markets)
    .slice(5, 8)
    .map(row => row.slice(2, 6));
  const expectedPrices = createComparison('151.25')
    .rows.slice(0, 3)
    .map(({ result }) =>
      [
        result.casePrice,
        result.bottlePrice,
        result.shelfPrice,
        result.listPrice,
      ].map(Number),
    );
  expect(prices).toEqual(expectedPrices);
});
