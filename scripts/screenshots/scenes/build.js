import {
  NEW_YORK_EXAMPLE,
  UK_EXAMPLE,
  UK_MARKET,
} from '../../../test/helpers/examples';

const LONG_NAME =
  'Domaine de la Côte Sauvage Grand Cru Vieilles Vignes 2019 OWC';
const SPIRITS = { category: 'spirits', productType: 'whisky', abv: '40' };

const withBuild = (example, fields) => ({
  ...example,
  build: { ...example.build, ...fields },
});
const createStateFields = state => ({
  markets: [{ country: 'US', state, gpPercent: '25' }],
  build: { ...SPIRITS, price: '150.27' },
});
const openDetails = app => app.pressControl(app.t('build.actions.details'));

export const SCENES = [
  { name: 'empty', options: { markets: [UK_MARKET] } },
  { name: 'priced', options: NEW_YORK_EXAMPLE },
  { name: 'wineList', options: withBuild(UK_EXAMPLE, { outlet: 'list' }) },
  {
    name: 'largeValues',
    options: {
      markets: [{ country: 'NZ', gpPercent: '33.3' }],
      build: { productName: LONG_NAME, price: '987654.32' },
    },
  },
  {
    name: 'invalid',
    options: withBuild(NEW_YORK_EXAMPLE, {
      price: { invalidText: '8,4,0' },
      fxRate: null,
      discounts: ['120'],
      abv: '95',
    }),
  },
  {
    name: 'missingRate',
    options: withBuild(NEW_YORK_EXAMPLE, { originCountry: 'LB' }),
  },
  {
    name: 'switchedToDirect',
    options: UK_EXAMPLE,
    prepare: app => app.chooseOption(app.t('product.currency'), 'EUR'),
  },
  {
    name: 'footerWarning',
    options: withBuild(NEW_YORK_EXAMPLE, { originCountry: 'CA' }),
  },
  {
    name: 'undo',
    options: UK_EXAMPLE,
    prepare: app => app.pressControl(app.t('build.startNewBuild')),
  },
  { name: 'controlStateLocked', options: createStateFields('NC') },
  { name: 'estimate', options: { ...createStateFields('IA'), isPro: true } },
  {
    name: 'originSheet',
    options: NEW_YORK_EXAMPLE,
    prepare: app =>
      app.pressControl(new RegExp(`^${app.t('product.origin')}: `)),
  },
  {
    name: 'copied',
    options: UK_EXAMPLE,
    prepare: app => app.pressControl(new RegExp(app.t('build.copy.retail'))),
  },
  {
    name: 'upgrade',
    options: UK_EXAMPLE,
    prepare: app => app.pressControl(app.t('build.actions.deals')),
  },
  {
    name: 'purchaseFailed',
    options: UK_EXAMPLE,
    async prepare(app) {
      await app.pressControl(app.t('build.actions.deals'));
      await app.setStandIn('billing', 'failure');
      await app.pressControl(new RegExp(app.t('pro.unlock')));
      await app.page.getByRole('alert').waitFor();
    },
  },
  { name: 'details', options: NEW_YORK_EXAMPLE, prepare: openDetails },
  {
    name: 'detailsControlState',
    options: { ...createStateFields('NC'), isPro: true },
    prepare: openDetails,
  },
  {
    name: 'detailsEmpty',
    options: { markets: [UK_MARKET] },
    prepare: openDetails,
  },
];
