import { createTier } from '../../src/domain/pricing';
import { readAllText, readCsv } from '../helpers/documents';
import { NEW_YORK_EXAMPLE } from '../helpers/examples';
import { addPriceList } from '../helpers/priceLists';
import { pressControl, renderApp } from '../helpers/renderApp';
import { createSupplier } from '../../src/stores/createSuppliersStore';

async function openCustomerSheet() {
  await pressControl('Share or print');
  await pressControl(/^Customer sheet/);
}

async function sendAs(formatName) {
  await pressControl('Send');
  await pressControl(new RegExp(`^${formatName}`));
}

test('the CSV of a customer sheet has no FOB or cost columns', async () => {
  const { share } = await renderApp({ ...NEW_YORK_EXAMPLE, isPro: true });
  await openCustomerSheet();
  await sendAs('CSV');

  expect(readCsv(share.sharedFiles[0].bytes).slice(0, 2)).toEqual([
    [
      'Product',
      'Bottles per case',
      'Bottle size (ml)',
      'ABV',
      'Case',
      'Bottle',
      'Shelf',
      'Currency',
    ],
    ['Sancerre 2025', '12', '750', '13', '200.23', '16.69', '24.90', 'USD'],
  ]);
});

describe('with distinctive costs in the build, history and a price list', () => {
  const supplier = createSupplier({ name: 'Zanzibar Cellars' });
  const TERMS = {
    basis: 'EXW',
    buyCurrency: 'CHF',
    fxRate: '1.08642',
    fxBufferPercent: '1.937',
    freightToPort: '3.71',
    discounts: ['6.283'],
    freightPerCase: '13.57',
    depletionPerCase: '2.46',
    originCountry: 'FR',
    mode: 'direct',
    supplierId: supplier.id,
  };
  const COST_VALUES = [
    ...['87.65', '76.54', '98.76'], // prices
    ...['1.08642', '1.937', '3.71', '6.283', '13.57', '2.46'], // terms
    ...['28.319', '31.415', '4.83'], // margin, GP and deal discount
    ...['Zanzibar', supplier.id, 'CHF'],
  ];
  const COST_WORDS =
    /\b(FOB|ex-cellars|cost|discount|freight|depletion|supplier|exchange|FX|GP)\b|margin(?![-:s])/i;
  let intermediateValues;

  function seed(stores) {
    const { updateBuild } = stores.build.getState();
    stores.suppliers.getState().saveSupplier(supplier);
    updateBuild({ ...TERMS, productName: 'Saved Chablis', price: '76.54' });
    stores.history.getState().saveCurrentBuild();
    updateBuild({
      productName: 'Current Sancerre',
      price: '87.65',
      deals: [{ minCases: 5, discountPerCase: '4.83' }],
    });
    const { netFob, landedCost } = stores.pricing.getState().result;
    intermediateValues = [netFob, landedCost];
    addPriceList(stores, {
      name: 'Zanzibar offer',
      terms: TERMS,
      rows: [{ name: 'Listed Rioja', price: '98.76' }],
    });
  }

  async function selectAll(sourceName) {
    await pressControl(sourceName);
    await pressControl(/^All products/, 'checkbox');
    await pressControl('Done');
  }

  test.each(['PDF', 'Excel', 'CSV', 'Text'])(
    'the whole %s export has none of them',
    async formatName => {
      const market = {
        name: 'Zanzibar deal at 28.319',
        country: 'US',
        state: 'NY',
        wholesaleMarginPercent: '28.319',
        gpTiers: [createTier({ gpPercent: '31.415' })],
      };
      const { share } = await renderApp({
        isPro: true,
        markets: [market],
        seed,
      });
      await openCustomerSheet();
      await selectAll('History');
      await selectAll(/Zanzibar offer/);
      await sendAs(formatName);

      const content = share.sharedTexts[0] ?? readAllText(share.sharedFiles[0]);
      const leakedValues = [...COST_VALUES, ...intermediateValues].filter(
        value => content.includes(value),
      );
      expect(content).toMatch(/Current Sancerre.*Saved Chablis.*Listed Rioja/s);
      expect(leakedValues).toEqual([]);
      expect(content).not.toMatch(COST_WORDS);
    },
  );
});
