import {
  NEW_YORK_EXAMPLE,
  NEW_YORK_MARKET,
  UK_EXAMPLE,
} from '../../../test/helpers/examples';

const LONG_NAME =
  'Northern Rivers independent bottle shops and hotel group 2027';

const MANY_MARKETS = {
  isPro: true,
  markets: [
    { ...NEW_YORK_MARKET, name: 'New York' },
    { ...NEW_YORK_MARKET, state: 'FL' },
    { ...NEW_YORK_MARKET, state: 'PA' },
    { country: 'UK', name: 'London', gpPercent: '35' },
    { country: 'AU', name: LONG_NAME, gpPercent: '35' },
    { country: 'NZ', name: 'Auckland' },
  ],
  build: NEW_YORK_EXAMPLE.build,
  seed(stores) {
    const { saveExchangeRate } = stores.exchangeRates.getState();
    const quote = { from: 'EUR', source: 'ecb', date: '2027-01-08' };
    saveExchangeRate({ ...quote, to: 'USD', rate: '1.17' });
    saveExchangeRate({ ...quote, to: 'GBP', rate: '0.87' });
    saveExchangeRate({ ...quote, to: 'AUD', rate: '1.75' });
  },
};
const LARGE_PRICES = {
  ...MANY_MARKETS,
  build: { ...MANY_MARKETS.build, price: '198765.43' },
};
const createStateFields = (state, fields) => ({
  isPro: true,
  markets: [{ country: 'US', state }],
  build: { category: 'spirits', productType: 'gin', abv: '40', price: '150' },
  ...fields,
});

const openMarkets = app => app.openTab('Markets');
const openSelector = app =>
  app.pressControl(
    new RegExp(app.t('build.changeMarket', { title: '.*', subtitle: '.*' })),
  );

async function openEditor(app) {
  await openSelector(app);
  await app.pressControl(app.t('markets.edit'));
}

async function addStep(app) {
  await openEditor(app);
  await app.pressControl(app.t('marketEditor.addStep'));
}

async function chooseUtah(app) {
  await app.chooseOption(app.t('markets.country'), app.t('countries.US'));
  await app.chooseOption(app.t('markets.state'), app.t('regions.UT'));
}

export const SCENES = [
  { name: 'welcome' },
  { name: 'welcomeUtah', prepare: chooseUtah },
  {
    name: 'welcomeErrors',
    async prepare(app) {
      await app.enterText(app.t('markets.retailerGp'), '120');
      await app.pressControl(app.t('welcome.start'));
    },
  },
  { name: 'empty', prepare: openMarkets },
  { name: 'listFree', options: UK_EXAMPLE, prepare: openMarkets },
  { name: 'list', options: MANY_MARKETS, prepare: openMarkets },
  { name: 'listLargePrices', options: LARGE_PRICES, prepare: openMarkets },
  {
    name: 'listHidden',
    options: MANY_MARKETS,
    async prepare(app) {
      await app.runStandInAction('refundPro');
      await openMarkets(app);
    },
  },
  { name: 'selectorFree', options: UK_EXAMPLE, prepare: openSelector },
  { name: 'selector', options: LARGE_PRICES, prepare: openSelector },
  {
    name: 'new',
    options: MANY_MARKETS,
    async prepare(app) {
      await openMarkets(app);
      await app.getControl(app.t('markets.new')).last().click();
      await app.chooseOption(app.t('markets.country'), app.t('countries.UK'));
    },
  },
  { name: 'editor', options: NEW_YORK_EXAMPLE, prepare: openEditor },
  {
    name: 'editorLargePrices',
    options: {
      isPro: true,
      markets: [{ country: 'NZ', name: LONG_NAME, priceEnding: '99' }],
      build: { price: '987654.32' },
    },
    async prepare(app) {
      await openEditor(app);
      await app.pressControl(app.t('marketEditor.addTier'));
      await app.enterText(app.t('marketEditor.tierGp', { number: 2 }), '35');
    },
  },
  {
    name: 'editorControlState',
    options: createStateFields('OR'),
    async prepare(app) {
      await openEditor(app);
      await app.pressControl(app.t('markets.control.editFormula'));
    },
  },
  {
    name: 'editorMissingRate',
    options: createStateFields('PA'),
    prepare: openEditor,
  },
  {
    name: 'editorRemoved',
    options: MANY_MARKETS,
    async prepare(app) {
      await openSelector(app);
      await app.page.getByRole('dialog').getByText('London').click();
      await openEditor(app);
      await app.runStandInAction('refundPro');
    },
  },
  { name: 'addStep', options: UK_EXAMPLE, prepare: addStep },
  {
    name: 'step',
    options: UK_EXAMPLE,
    async prepare(app) {
      await addStep(app);
      await app.pressControl(
        new RegExp(`^${app.t('pricing.stepKinds.markup')}`),
      );
      await app.enterText(app.t('marketEditor.amount'), '25');
    },
  },
  {
    name: 'saveFirst',
    options: UK_EXAMPLE,
    async prepare(app) {
      await openEditor(app);
      await app.enterText(app.t('markets.name'), 'London');
      await app.pressControl(new RegExp(app.t('marketEditor.ratesTitle')));
    },
  },
];
