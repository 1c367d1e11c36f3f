import {
  NEW_YORK_EXAMPLE,
  NEW_YORK_MARKET,
  UK_EXAMPLE,
} from '../../../test/helpers/examples';

const OREGON_SPIRITS = {
  markets: [{ country: 'US', state: 'OR', gpPercent: '30' }],
  build: { price: '120', category: 'spirits', productType: 'gin', abv: '40' },
};

const openRates = ({ pressControl, t }) =>
  pressControl(t('build.actions.rates'));

async function openNewYorkExcise(driver) {
  await openRates(driver);
  await driver.pressControl(/N\.Y\. Tax Law 424/);
}

async function overrideNewYorkExcise(driver) {
  await openNewYorkExcise(driver);
  await driver.pressControl(driver.t('rates.enterOwnRate'));
  await driver.enterText(driver.t('rates.ownRate'), '1');
}

const createCheckScene = (outcome, result) => ({
  name: `settings-${outcome}`,
  options: NEW_YORK_EXAMPLE,
  async prepare({ page, t, openTab, pressControl, setStandIn }) {
    await openTab('Settings');
    await setStandIn('rateHost', outcome);
    await pressControl(t('rateSet.checkNow'));
    await page.getByText(t(`rateSet.results.${result}`)).waitFor();
  },
});

const createDailyRateScene = (outcome, expectedKey) => ({
  name: `exchange-rate-${outcome}`,
  options: {
    ...NEW_YORK_EXAMPLE,
    build: { ...NEW_YORK_EXAMPLE.build, buyCurrency: 'GBP', fxRate: null },
  },
  async prepare({ page, t, pressControl, setStandIn }) {
    await setStandIn('ecbHost', outcome);
    await pressControl(t('exchangeRates.dailyLabel'));
    await page.getByText(t(expectedKey)).first().waitFor();
  },
});

export const SCENES = [
  { name: 'new-york', options: NEW_YORK_EXAMPLE, prepare: openRates },
  {
    name: 'incomplete-build',
    options: { markets: [NEW_YORK_MARKET], build: { mode: 'direct' } },
    prepare: openRates,
  },
  { name: 'uk', options: UK_EXAMPLE, prepare: openRates },
  {
    name: 'control-state',
    options: { ...OREGON_SPIRITS, isPro: true },
    prepare: openRates,
  },
  {
    name: 'countries',
    options: UK_EXAMPLE,
    async prepare(driver) {
      await openRates(driver);
      await driver.pressControl(
        new RegExp(`^${driver.t('markets.country')}: `),
      );
    },
  },
  {
    name: 'states',
    options: NEW_YORK_EXAMPLE,
    async prepare(driver) {
      await openRates(driver);
      await driver.pressControl(new RegExp(`^${driver.t('markets.state')}: `));
    },
  },
  {
    name: 'no-state',
    options: UK_EXAMPLE,
    async prepare(driver) {
      const { t } = driver;
      await openRates(driver);
      await driver.chooseOption(t('markets.country'), t('countries.US'));
    },
  },
  {
    name: 'locked-preview',
    options: { ...OREGON_SPIRITS, markets: [NEW_YORK_MARKET] },
    async prepare(driver) {
      const { t } = driver;
      await openRates(driver);
      await driver.chooseOption(t('markets.state'), t('regions.NC'));
    },
  },
  { name: 'details', options: NEW_YORK_EXAMPLE, prepare: openNewYorkExcise },
  {
    name: 'details-unverified',
    options: NEW_YORK_EXAMPLE,
    async prepare(driver) {
      await openRates(driver);
      await driver.pressControl(/0[.,]3464/);
    },
  },
  {
    name: 'override-form',
    options: NEW_YORK_EXAMPLE,
    prepare: overrideNewYorkExcise,
  },
  {
    name: 'overridden',
    options: NEW_YORK_EXAMPLE,
    async prepare(driver) {
      await overrideNewYorkExcise(driver);
      await driver.pressControl(driver.t('rates.saveOwnRate'));
      await driver.pressControl(new RegExp(driver.t('rates.ownRate')));
    },
  },
  {
    name: 'missing',
    options: {
      markets: [NEW_YORK_MARKET],
      build: { price: '100', mode: 'direct', originCountry: 'LB' },
    },
    prepare: ({ pressControl, t }) => pressControl(t('build.enterRate')),
  },
  createCheckScene('newer', 'updated'),
  createCheckScene('badSignature', 'badSignature'),
  {
    name: 'update-notice',
    options: UK_EXAMPLE,
    async prepare(driver) {
      await createCheckScene('newer', 'updated').prepare(driver);
      await driver.openTab('Build');
      await driver.page
        .getByText(driver.t('rates.change.title'))
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'stand-in-panel',
    options: UK_EXAMPLE,
    async prepare({ page, pressControl, selectOption }) {
      await page.goto(page.url().replace('panel=hidden', ''));
      await pressControl('Open stand-ins');
      await selectOption('Newer version');
    },
  },
  createDailyRateScene('valid', 'exchangeRates.sources.ecb'),
  createDailyRateScene('offline', 'exchangeRates.offline'),
];
