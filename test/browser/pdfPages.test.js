import {
  createBuildPdf,
  createCustomerPdf,
  getPageSize,
} from '../../src/domain/exports';
import {
  createRowBuild,
  createTier,
  priceBuild,
} from '../../src/domain/pricing';
import { describeOutletPrices } from '../../src/features/build/describeOutletPrices';
import {
  createExampleSheet,
  createPricingInput,
  createTextContext,
  createWineRows,
  TIERED_MARKET,
} from '../helpers/documents';
import { NEW_YORK_EXAMPLE } from '../helpers/examples';
import { launchBrowser } from './support/launchBrowser';

const DEALS = [
  { minCases: 5, discountPerCase: '4' },
  { minCases: 25, discountPerCase: '9' },
];
const SIX_TIER_MARKET = {
  country: 'NZ',
  wholesaleMarginPercent: '25',
  gpTiers: [
    'Supermarket',
    'Independent',
    'Club',
    'Online',
    'Travel retail',
    'Chain',
  ].map((name, index) => createTier({ name, gpPercent: String(20 + index) })),
};

let browser;
beforeAll(async () => {
  browser = await launchBrowser();
});
afterAll(() => browser.close());

function createSheetPdf(market, productCount, text) {
  const input = createPricingInput({ markets: [market], build: {} });
  const builds = createWineRows(productCount).map((row, index) => ({
    ...createRowBuild(input.build, row),
    deals: index % 5 === 0 ? DEALS : [],
  }));
  return createCustomerPdf(createExampleSheet({ input, builds }, text), text);
}

function createReportPdf(country, text) {
  const build = { ...NEW_YORK_EXAMPLE.build, deals: DEALS };
  const input = createPricingInput({ markets: [TIERED_MARKET], build });
  const result = priceBuild(input);
  const outletPrices = describeOutletPrices(result, build, text);
  return createBuildPdf(
    { input, result, outletPrices, pageSize: getPageSize(country) },
    text,
  );
}

/** Prints `html`, and returns the paper count and the measurements of each laid-out page. */
async function printDocument({ html }) {
  const page = await browser.newPage();
  await page.setContent(html);
  const pdf = await page.pdf({ preferCSSPageSize: true });
  const pages = await page.$$eval('.page', elements =>
    elements.map(element => ({
      overflows:
        element.offsetHeight > parseFloat(getComputedStyle(element).minHeight),
      headCount: element.querySelectorAll('thead').length,
      rowGroupCount: element.querySelectorAll('tbody').length,
    })),
  );
  await page.close();
  return {
    pages,
    paperCount: pdf.toString('latin1').match(/\/Type \/Page\b/g).length,
  };
}

function expectUnsplitPages({ pages, paperCount }) {
  expect(pages.filter(({ overflows }) => overflows)).toEqual([]);
  expect(paperCount).toBe(pages.length);
}

describe.each(['en', 'es'])('in %s', language => {
  const text = createTextContext(language);

  test.each(['US', 'GB'])(
    'each page of a build fits the paper of %s',
    async country => {
      const printed = await printDocument(createReportPdf(country, text));
      expectUnsplitPages(printed);
    },
  );

  test('a sheet of one product has one page', async () => {
    const printed = await printDocument(
      await createSheetPdf(TIERED_MARKET, 1, text),
    );
    expect(printed.paperCount).toBe(1);
  });

  test.each([
    ['two tiers', TIERED_MARKET],
    ['six tiers', SIX_TIER_MARKET],
  ])(
    '300 products with %s print whole, under a header on each page',
    async (_, market) => {
      const printed = await printDocument(
        await createSheetPdf(market, 300, text),
      );
      const { pages } = printed;
      expectUnsplitPages(printed);
      expect(pages.every(({ headCount }) => headCount === 1)).toBe(true);
      expect(pages.reduce((sum, page) => sum + page.rowGroupCount, 0)).toBe(
        300,
      );
    },
  );
});
