import { createSupplier } from '../../../src/stores/createSuppliersStore';
import {
  NEW_YORK_EXAMPLE,
  NEW_YORK_MARKET,
  UK_EXAMPLE,
  UK_MARKET,
} from '../../../test/helpers/examples';

const LONG_NAME =
  'Domaine de la Côte Sauvage Grand Cru Vieilles Vignes 2019 OWC';
const PRO = { ...NEW_YORK_EXAMPLE, isPro: true };
const LARGE_VALUES = {
  isPro: true,
  markets: [
    {
      country: 'NZ',
      name: LONG_NAME,
      wholesaleMarginPercent: '30',
      gpPercent: '33.3',
    },
    UK_MARKET,
  ],
  build: { productName: LONG_NAME, price: '687654.32' },
};
const NORTH_CAROLINA = {
  markets: [{ country: 'US', state: 'NC' }],
  build: {
    category: 'spirits',
    productType: 'gin',
    abv: '40',
    price: '150.27',
  },
};
const DEALS = [
  { minCases: 5, discountPerCase: '12' },
  { minCases: 25, discountPerCase: '70' },
];

const withBuild = (options, fields) => ({
  ...options,
  build: { ...options.build, ...fields },
});

function seedExchangeRates({ exchangeRates }) {
  const { saveExchangeRate } = exchangeRates.getState();
  const date = '2027-01-08';
  saveExchangeRate({
    from: 'EUR',
    to: 'GBP',
    rate: '0.87',
    source: 'ecb',
    date,
  });
  saveExchangeRate({
    from: 'EUR',
    to: 'AUD',
    rate: '1.75',
    source: 'manual',
    date,
  });
}

const SIX_MARKETS = {
  ...PRO,
  markets: [
    NEW_YORK_MARKET,
    { ...NEW_YORK_MARKET, state: 'FL' },
    { country: 'UK', name: 'London' },
    { country: 'IE', name: 'Dublin' },
    { country: 'AU', name: 'Sydney' },
    { country: 'NZ', name: 'Auckland' },
  ].map(market => ({
    wholesaleMarginPercent: '30',
    gpPercent: '35',
    ...market,
  })),
  seed: seedExchangeRates,
};

function seedSuppliers({ suppliers, build }) {
  [
    {
      id: 'loire',
      name: 'Caves de Loire',
      basis: 'EXW',
      freightToPort: '3',
      discounts: ['5', '2'],
      tariffOrigin: 'FR',
    },
    { name: LONG_NAME, basis: 'EXW', freightToPort: '123456.78' },
    { name: 'Speyside Exports', currency: 'GBP', tariffOrigin: 'GB' },
  ].forEach(fields =>
    suppliers.getState().saveSupplier(createSupplier(fields)),
  );
  build.getState().updateBuild({ supplierId: 'loire' });
}

function seedHistory({ build, history }) {
  [
    { productName: 'Rioja Reserva 2020', price: '72' },
    { productName: LONG_NAME, price: '687654.32' },
    { productName: '', price: '48', outlet: 'list' },
    { productName: 'Sancerre 2025', price: '60', outlet: 'retail' },
  ].forEach(fields => {
    build.getState().updateBuild(fields);
    history.getState().saveCurrentBuild();
  });
}

const SUPPLIERS = { ...PRO, seed: seedSuppliers };
const HISTORY = { ...UK_EXAMPLE, isPro: true, seed: seedHistory };

const pressKey = (app, key) => app.pressControl(app.t(key));
const pressMatch = (app, pattern) =>
  app.page
    .getByRole('button', { name: new RegExp(pattern) })
    .last()
    .click();
const openTarget = app => pressKey(app, 'build.actions.target');
const openDeals = app => pressKey(app, 'build.actions.deals');
const openHistory = app => app.openTab('History');
const openSupplierSheet = app =>
  pressMatch(app, `^${app.t('suppliers.supplier')}: `);

const solveFor = (quantity, targetPrice) => async app => {
  await openTarget(app);
  await app.enterText(app.t('target.price.retail'), targetPrice);
  await app.selectOption(app.t(`target.quantities.${quantity}`));
};

async function openCompare(app) {
  await app.openTab('Markets');
  await pressMatch(app, `^${app.t('markets.compareTitle')}`);
}

async function openSuppliers(app) {
  await openSupplierSheet(app);
  await pressKey(app, 'suppliers.manage');
}

async function restoreEntry(app) {
  await openHistory(app);
  await pressMatch(app, '^Rioja Reserva 2020');
}

export const SCENES = [
  { name: 'targetFirstUse', options: NEW_YORK_EXAMPLE, prepare: openTarget },
  {
    name: 'targetFob',
    options: NEW_YORK_EXAMPLE,
    prepare: solveFor('fob', '19.99'),
  },
  {
    name: 'targetMargin',
    options: NEW_YORK_EXAMPLE,
    prepare: solveFor('margin', '22.99'),
  },
  {
    name: 'targetNotReachable',
    options: UK_EXAMPLE,
    prepare: solveFor('fob', '3.99'),
  },
  {
    name: 'targetLargeValues',
    options: LARGE_VALUES,
    prepare: solveFor('fob', '123456'),
  },
  {
    name: 'targetControlState',
    options: { ...NORTH_CAROLINA, isPro: true },
    prepare: solveFor('fob', '24.99'),
  },
  { name: 'targetLocked', options: NORTH_CAROLINA, prepare: openTarget },
  {
    name: 'targetNoPrice',
    options: withBuild(PRO, { fxRate: null }),
    prepare: openTarget,
  },
  { name: 'dealsEmpty', options: PRO, prepare: openDeals },
  {
    name: 'deals',
    options: withBuild(PRO, { deals: DEALS }),
    prepare: openDeals,
  },
  {
    name: 'dealsLargeValues',
    options: withBuild(LARGE_VALUES, {
      deals: [DEALS[0], { minCases: 0, discountPerCase: null }],
    }),
    prepare: openDeals,
  },
  { name: 'compare', options: SIX_MARKETS, prepare: openCompare },
  {
    name: 'compareOffline',
    options: SIX_MARKETS,
    async prepare(app) {
      await app.setStandIn('ecbHost', 'offline');
      await openCompare(app);
      await app.pressControl(`${app.t('compare.getRate')}: Auckland`);
      await app.page.getByRole('dialog').waitFor();
    },
  },
  { name: 'compareLargeValues', options: LARGE_VALUES, prepare: openCompare },
  {
    name: 'compareMissingRate',
    options: withBuild(PRO, { originCountry: 'LB' }),
    prepare: openCompare,
  },
  { name: 'supplierSheet', options: SUPPLIERS, prepare: openSupplierSheet },
  { name: 'supplierSheetEmpty', options: PRO, prepare: openSupplierSheet },
  { name: 'suppliers', options: SUPPLIERS, prepare: openSuppliers },
  {
    name: 'suppliersEmpty',
    options: PRO,
    async prepare(app) {
      await app.openTab('Lists');
      await pressMatch(app, `^${app.t('suppliers.title')}`);
    },
  },
  {
    name: 'supplierEditor',
    options: SUPPLIERS,
    async prepare(app) {
      await openSuppliers(app);
      await pressMatch(app, '^Caves de Loire');
    },
  },
  {
    name: 'supplierEditorInvalid',
    options: withBuild(PRO, { discounts: ['120'] }),
    async prepare(app) {
      await openSupplierSheet(app);
      await pressKey(app, 'suppliers.new');
      await pressKey(app, 'suppliers.saveAndApply');
    },
  },
  { name: 'history', options: HISTORY, prepare: openHistory },
  {
    name: 'historySideColumn',
    options: HISTORY,
    async prepare(app) {
      const paneOption = app.getControl(app.t('tabs.History'), 'radio');
      await ((await paneOption.isVisible())
        ? paneOption.click()
        : openHistory(app));
    },
  },
  { name: 'historyEmpty', options: PRO, prepare: openHistory },
  { name: 'historyLocked', options: UK_EXAMPLE, prepare: openHistory },
  {
    name: 'historyNoMatches',
    options: HISTORY,
    async prepare(app) {
      await openHistory(app);
      await app.enterText(app.t('history.search'), 'Barolo');
    },
  },
  {
    name: 'historyPriceChanged',
    options: {
      ...HISTORY,
      seed(stores) {
        seedHistory(stores);
        const { markets, saveMarket } = stores.markets.getState();
        saveMarket({ ...markets[0], priceEnding: '99' });
      },
    },
    prepare: restoreEntry,
  },
  {
    name: 'historyMarketDeleted',
    options: {
      ...HISTORY,
      markets: [UK_MARKET, NEW_YORK_MARKET],
      seed(stores) {
        seedHistory(stores);
        const { markets, deleteMarket } = stores.markets.getState();
        deleteMarket(markets[0].id);
      },
    },
    prepare: restoreEntry,
  },
];
