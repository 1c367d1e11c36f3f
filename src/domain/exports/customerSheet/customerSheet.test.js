import {
  createExampleSheet,
  createPricingInput,
  createTextContext,
  readCsv,
  TIERED_MARKET,
} from '../../../../test/helpers/documents';
import {
  NEW_YORK_EXAMPLE,
  UK_EXAMPLE,
} from '../../../../test/helpers/examples';
import {
  listFormulaCells,
  readWorkbook,
} from '../../../../test/helpers/workbooks';
import { createTier, priceBuild } from '../../pricing';
import {
  createCustomerCsv,
  createCustomerPdf,
  createCustomerText,
  createCustomerWorkbook,
} from '..';

const text = createTextContext();
const GIN = {
  category: 'spirits',
  productType: 'gin',
  abv: '40',
  price: '120',
};

function createSheet({
  market = TIERED_MARKET,
  build = NEW_YORK_EXAMPLE.build,
  ...options
} = {}) {
  const input = createPricingInput({ markets: [market], build });
  return createExampleSheet({ input, ...options }, text);
}

test('a product has only the allow-listed fields', () => {
  expect(createSheet().products).toEqual([
    {
      name: 'Sancerre 2025',
      units: 12,
      sizeMl: 750,
      abv: '13',
      prices: ['200.23', '16.69', '24.90', '22.25'],
      deals: [],
      isEstimate: false,
    },
  ]);
});

test('has a column for the chosen tiers only', () => {
  const sheet = createSheet({ tierIds: [TIERED_MARKET.gpTiers[1].id] });
  expect(sheet.priceLabels).toEqual(['Case', 'Bottle', 'Shelf (Chain)']);
  expect(sheet.products[0].prices[2]).toBe('22.25');
});

test('numbers unnamed tiers instead of showing their GP', () => {
  const gpTiers = ['33', '25'].map(gpPercent => createTier({ gpPercent }));
  const sheet = createSheet({ market: { ...TIERED_MARKET, gpTiers } });
  expect(sheet.priceLabels.slice(2)).toEqual(['Shelf 1', 'Shelf 2']);
});

test('shows the state price in every tier', () => {
  const sheet = createSheet({
    market: { ...TIERED_MARKET, state: 'NC' },
    build: GIN,
  });
  const [, , firstPrice, secondPrice] = sheet.products[0].prices;
  expect(secondPrice).toBe(firstPrice);
});

test('says which prices include VAT', () => {
  const sheet = createSheet({
    market: UK_EXAMPLE.markets[0],
    build: UK_EXAMPLE.build,
  });
  expect(sheet.footnotes.join(' ')).toContain('include 20% VAT');
});

test('gives a deal a row with its own prices', () => {
  const build = {
    ...NEW_YORK_EXAMPLE.build,
    deals: [{ minCases: 5, discountPerCase: '8' }],
  };
  const [deal] = priceBuild(
    createPricingInput({ markets: [TIERED_MARKET], build }),
  ).deals;
  const rows = readCsv(createCustomerCsv(createSheet({ build }), text).bytes);
  expect(rows[2].slice(4, 8)).toEqual([
    '5',
    '192.23',
    deal.bottlePrice,
    deal.shelfPrice,
  ]);
});

test('the workbook has one sheet and no formula', async () => {
  const workbook = readWorkbook(
    (await createCustomerWorkbook(createSheet(), text)).bytes,
  );
  expect(workbook.SheetNames).toEqual(['Price sheet']);
  expect(listFormulaCells(workbook)).toEqual([]);
});

describe.each([
  ['CSV', async sheet => readCsv(createCustomerCsv(sheet, text).bytes).join()],
  ['text', async sheet => createCustomerText(sheet, text).message],
  ['PDF', async sheet => (await createCustomerPdf(sheet, text)).html],
  [
    'workbook',
    async sheet =>
      JSON.stringify(
        readWorkbook((await createCustomerWorkbook(sheet, text)).bytes).Sheets,
      ),
  ],
])('the %s', (_, renderSheet) => {
  test('has the business, customer, end date and note', async () => {
    expect(await renderSheet(createSheet())).toMatch(
      /Harbor Wine Imports.*Corner Bottle Shop.*31 Mar 2027.*Free delivery/s,
    );
  });

  test('keeps a product that has no price', async () => {
    const sheet = createSheet({
      build: { ...NEW_YORK_EXAMPLE.build, fxRate: null },
    });
    expect(await renderSheet(sheet)).toMatch(
      /Sancerre 2025.*Price on request/s,
    );
  });

  test('marks an estimate', async () => {
    const sheet = createSheet({
      market: { ...TIERED_MARKET, state: 'IA' },
      build: GIN,
    });
    expect(await renderSheet(sheet)).toMatch(/Untitled product.*Estimate/s);
  });
});

test('the PDF escapes markup in every field', async () => {
  const name = '<b>';
  const sheet = createSheet({
    market: {
      ...TIERED_MARKET,
      gpTiers: [createTier({ name, gpPercent: '30' })],
    },
    build: { ...NEW_YORK_EXAMPLE.build, productName: name },
    businessName: name,
    customer: name,
    note: name,
  });
  const { html } = await createCustomerPdf(sheet, text);
  expect(html).not.toContain('<b>');
  expect(html).toContain('&lt;b&gt;');
});

test.each([
  ['Letter in the US', TIERED_MARKET, { width: 612, height: 792 }],
  ['A4 elsewhere', UK_EXAMPLE.markets[0], { width: 595, height: 842 }],
])('the PDF uses %s', async (_, market, expectedSize) => {
  const { pageSize } = await createCustomerPdf(createSheet({ market }), text);
  expect(pageSize).toEqual(expectedSize);
});
