import { NEW_YORK_MARKET, UK_MARKET } from '../../../test/helpers/examples';
import { EXAMPLE_ROWS, addPriceList } from '../../../test/helpers/priceLists';

const LONG_ROW = {
  name: 'Domaine de la Côte Sauvage Grand Cru Vieilles Vignes 2019 OWC',
  units: 3,
  sizeMl: 1500,
  price: '254000',
  originCountry: 'FR',
};
const CSV_LINES = [
  'Tarif printemps',
  'Domaine;Cuvée;Millésime;Format;Degré;Prix HT',
  'Loire',
  'Les Aubépines;Sancerre Côte des Monts;2023;12x75cl;12,5;9,40 €',
  'Les Aubépines;Crémant Brut;;6x75cl;;6,80 €',
  'Les Aubépines;Sancerre Magnum;2022;6x75cl;13;21,00 €',
  'Bourgogne',
  'Clos Marie;Chablis Vieilles Vignes;2022;;13;12,10 €',
  'Clos Marie;Marc de Bourgogne;;6x70cl;42;sur demande',
];
const PRO = { isPro: true, markets: [UK_MARKET, NEW_YORK_MARKET] };
const FREE = { markets: [UK_MARKET] };

const withList = (terms, options = PRO) => ({
  ...options,
  seed: stores =>
    addPriceList(stores, { rows: [...EXAMPLE_ROWS, LONG_ROW], terms }),
});
const press = key => app => app.pressControl(app.t(key));
const pressRow = name => app => app.pressControl(name);
const runSteps =
  (...steps) =>
  async app => {
    for (const step of steps) {
      await step(app);
    }
  };

const openTab = app => app.openTab('Lists');
const openList = runSteps(openTab, pressRow(/^Spring offer/));
const openImport = runSteps(openTab, press('priceLists.importList'));
const importLines = lines =>
  runSteps(openImport, async app => {
    const fileChooser = app.page.waitForEvent('filechooser');
    await app.pressControl(
      new RegExp(`^${app.t('priceLists.import.sources.file.title')}`),
    );
    await (
      await fileChooser
    ).setFiles({
      name: 'Les Aubépines.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(lines.join('\n')),
    });
  });
const openPreview = runSteps(
  importLines(CSV_LINES),
  press('priceLists.import.preview'),
);

/** Opens the scanner on a browser whose camera permission is `state`; null removes the camera. */
const openScanner = state => async app => {
  await app.page.context().grantPermissions(['camera']);
  await app.page.evaluate(permissionState => {
    navigator.permissions.query = () =>
      Promise.resolve({ state: permissionState });
    if (!permissionState) {
      navigator.mediaDevices.enumerateDevices = () => Promise.resolve([]);
    }
  }, state);
  await app.pressControl(app.t('build.scanPack'));
};

export const SCENES = [
  { name: 'locked', options: FREE, prepare: openTab },
  { name: 'empty', options: PRO, prepare: openTab },
  { name: 'saved', options: withList(), prepare: openTab },
  { name: 'noMarket', options: { isPro: true }, prepare: openImport },
  { name: 'source', options: PRO, prepare: openImport },
  { name: 'refusal', options: PRO, prepare: importLines(['%PDF-1.7']) },
  { name: 'mapping', options: PRO, prepare: importLines(CSV_LINES) },
  {
    name: 'mappingSeparator',
    options: PRO,
    prepare: importLines(['Wine;Price', 'Pomerol;1,250', 'Margaux;950']),
  },
  { name: 'preview', options: PRO, prepare: openPreview },
  {
    name: 'previewSkipped',
    options: PRO,
    prepare: runSteps(openPreview, app =>
      app.pressControl(
        app.t('priceLists.import.filters.skipped', { number: 3 }),
        'checkbox',
      ),
    ),
  },
  {
    name: 'previewEmpty',
    options: PRO,
    prepare: runSteps(
      importLines(['Wine,Price', 'Total,90']),
      press('priceLists.import.preview'),
    ),
  },
  {
    name: 'rowEditor',
    options: PRO,
    prepare: runSteps(openPreview, pressRow(/Sancerre Magnum/)),
  },
  { name: 'priced', options: withList(), prepare: openList },
  {
    name: 'pricedWithoutRate',
    options: withList({ buyCurrency: 'EUR', fxRate: null }),
    prepare: openList,
  },
  {
    name: 'rowActions',
    options: withList(),
    prepare: runSteps(openList, pressRow(/Rioja Crianza/)),
  },
  {
    name: 'terms',
    options: withList({ buyCurrency: 'EUR', fxRate: '0.87', basis: 'EXW' }),
    prepare: runSteps(openList, press('priceLists.terms.title')),
  },
  { name: 'scanner', options: FREE, prepare: openScanner('granted') },
  { name: 'scannerPermission', options: FREE, prepare: openScanner('prompt') },
  { name: 'scannerDenied', options: FREE, prepare: openScanner('denied') },
  { name: 'scannerNoCamera', options: FREE, prepare: openScanner(null) },
];
