import {
  NEW_YORK_EXAMPLE,
  NEW_YORK_MARKET,
  UK_EXAMPLE,
} from '../../../test/helpers/examples';
import { addPriceList, ERROR_ROW } from '../../../test/helpers/priceLists';
import { createWineRows, TIERED_MARKET } from '../../../test/helpers/documents';

const LIST_NAME = 'Spring offer';
const DEALS = [{ minCases: 5, discountPerCase: '8' }];

const withList = (rowCount, options) => ({
  isPro: true,
  markets: [TIERED_MARKET, { country: 'UK', gpPercent: '35' }],
  build: { ...NEW_YORK_EXAMPLE.build, deals: DEALS },
  seed(stores) {
    stores.history.getState().saveCurrentBuild();
    addPriceList(stores, { rows: [...createWineRows(rowCount), ERROR_ROW] });
  },
  ...options,
});

const pressKey = (app, key) => app.pressControl(app.t(key));
const chooseAction = (app, kind) =>
  app.pressControl(new RegExp(`^${app.t(`documents.actions.${kind}.title`)}`));
const openExports = app => pressKey(app, 'build.share');

async function chooseExport(app, kind) {
  await openExports(app);
  await chooseAction(app, kind);
}

const openSheet = app => chooseExport(app, 'customerSheet');

async function selectList(app) {
  await openSheet(app);
  await app.pressControl(new RegExp(LIST_NAME));
  await app.page.getByRole('dialog').getByRole('checkbox').first().click();
}

async function fillSheet(app) {
  await selectList(app);
  await pressKey(app, 'common.done');
  await app.enterText(
    app.t('documents.sheet.businessName'),
    'Harbor Wine Imports',
  );
  await app.enterText(app.t('documents.sheet.customer'), 'Corner Bottle Shop');
}

async function chooseUnpricedMarket(app) {
  await fillSheet(app);
  await app.chooseOption(app.t('documents.market'), app.t('countries.UK'));
}

async function openListExports(app) {
  await app.openTab('Lists');
  await app.pressControl(new RegExp(`^${LIST_NAME}`));
  await pressKey(app, 'priceLists.export');
}

async function openComparisonExports(app) {
  await app.openTab('Markets');
  await app.pressControl(new RegExp(`^${app.t('markets.compareTitle')}`));
  await pressKey(app, 'compare.export');
}

const createScene = (name, options, ...steps) => ({
  name,
  options,
  async prepare(app) {
    for (const runStep of steps) {
      await runStep(app);
    }
  },
});

export const SCENES = [
  createScene('buildExports', NEW_YORK_EXAMPLE, openExports),
  createScene('buildPdf', NEW_YORK_EXAMPLE, app => chooseExport(app, 'pdf')),
  createScene(
    'pdfFailed',
    UK_EXAMPLE,
    app => app.setStandIn('pdf', 'failure'),
    app => chooseExport(app, 'pdf'),
  ),
  createScene(
    'sheetEmpty',
    { isPro: true, markets: [NEW_YORK_MARKET] },
    openSheet,
  ),
  createScene('sheet', withList(40), fillSheet),
  createScene('sheetPicker', withList(3000), selectList),
  createScene('sheetDate', withList(3), openSheet, app =>
    app.pressControl(new RegExp(`^${app.t('documents.customer.validUntil')}`)),
  ),
  createScene('sheetUnpriced', withList(4), chooseUnpricedMarket),
  createScene('sheetUnpricedReasons', withList(4), chooseUnpricedMarket, app =>
    pressKey(app, 'documents.sheet.review'),
  ),
  createScene('sheetFormats', withList(3), openSheet, app =>
    pressKey(app, 'documents.sheet.send'),
  ),
  createScene('sheetPdf', withList(40), fillSheet, app =>
    pressKey(app, 'documents.preview.title'),
  ),
  createScene('comparisonExports', withList(1), openComparisonExports),
  createScene('listExports', withList(3), openListExports),
  createScene(
    'listProgress',
    withList(10_000),
    openListExports,
    app => chooseAction(app, 'workbook'),
    app => app.page.getByRole('progressbar').waitFor(),
  ),
];
