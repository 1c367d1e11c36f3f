import { encodeLibraryFile } from '../../../src/domain/library/libraryFile';
import { NEW_YORK_EXAMPLE } from '../../../test/helpers/examples';
import {
  createHistoryRecord,
  createMarketRecord,
  createSupplierRecord,
} from '../../../test/library/records';

const PRO_OPTIONS = {
  ...NEW_YORK_EXAMPLE,
  markets: [{ ...NEW_YORK_EXAMPLE.markets[0], id: 'first' }],
  isPro: true,
};
const SYNC_STATUS_BY_OUTCOME = {
  available: 'synced',
  slow: 'syncing',
  signedOut: 'signedOut',
  storageFull: 'storageFull',
  offline: 'failed',
  newerSchema: 'failed',
};

const LIBRARY_BYTES = Buffer.from(
  encodeLibraryFile({
    exportedAt: '2027-01-08T16:20:00.000Z',
    library: {
      markets: [
        createMarketRecord('first', 'London on-trade'),
        createMarketRecord('second', 'Edinburgh'),
      ],
      suppliers: [
        createSupplierRecord(
          'first',
          'Cooperativa Vinícola del Valle Alto y Tierras de la Ribera Sur',
        ),
      ],
      priceLists: [],
      history: Array.from({ length: 12 }, (_, index) =>
        createHistoryRecord(`entry${index}`, `Rioja Reserva ${2010 + index}`),
      ),
      settings: [{ id: 'theme', value: 'claret' }],
    },
  }),
);

const encodeWith = fields =>
  Buffer.from(JSON.stringify({ ...JSON.parse(LIBRARY_BYTES), ...fields }));

const scrollToText = (app, key) =>
  app.page
    .getByText(app.t(key), { exact: true })
    .first()
    .evaluate(element => element.scrollIntoView({ block: 'center' }));

async function openSettingsRow(app, key) {
  await app.openTab('Settings');
  await app.pressControl(new RegExp(`^${app.t(key)}`));
}

async function chooseLibraryFile(app, buffer) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await openSettingsRow(app, 'library.import.title');
  await (
    await fileChooser
  ).setFiles({
    name: 'shelfward-library-2027-01-08.json',
    mimeType: 'application/json',
    buffer,
  });
  await app.getControl(app.t('library.import.title'), 'heading').waitFor();
}

const createScene = (name, prepare, options = NEW_YORK_EXAMPLE) => ({
  name,
  options,
  prepare,
});

const createImportScene = (name, buffer) =>
  createScene(name, app => chooseLibraryFile(app, buffer), PRO_OPTIONS);

const createSyncScene = ([outcome, status]) =>
  createScene(
    `sync-${outcome}`,
    async app => {
      await app.setStandIn('syncCloud', outcome);
      await app.openTab('Settings');
      await app.pressControl(app.t('sync.providers.iCloud.switch'), 'switch');
      await scrollToText(app, `sync.statuses.${status}`);
    },
    PRO_OPTIONS,
  );

export const SCENES = [
  createScene('settings', app => app.openTab('Settings')),
  createScene('settings-about', async app => {
    await app.openTab('Settings');
    await scrollToText(app, 'about.title');
  }),
  createScene('themes', app => openSettingsRow(app, 'settings.names.theme')),
  createScene('themes-locked', async app => {
    await openSettingsRow(app, 'settings.names.theme');
    await app.selectOption(app.t('themes.names.champagne'));
  }),
  createScene('privacy', app => openSettingsRow(app, 'about.privacy.title')),
  createScene('licences', app => openSettingsRow(app, 'about.licences.title')),
  createScene('licence-text', async app => {
    await openSettingsRow(app, 'about.licences.title');
    await app.pressControl(/^@babel\/code-frame/);
  }),
  ...Object.entries(SYNC_STATUS_BY_OUTCOME).map(createSyncScene),
  createImportScene('import-preview', LIBRARY_BYTES),
  createImportScene('import-newer', encodeWith({ version: 999 })),
  createImportScene('import-truncated', LIBRARY_BYTES.subarray(0, 500)),
  createImportScene(
    'import-empty',
    encodeWith({ markets: [], suppliers: [], history: [], settings: [] }),
  ),
  createScene(
    'import-failed',
    async app => {
      await chooseLibraryFile(app, LIBRARY_BYTES);
      await app.setStandIn('storage', 'fail');
      await app.pressControl(app.t('library.import.apply', { count: 16 }));
    },
    PRO_OPTIONS,
  ),
  createScene('storage-unsaved', async app => {
    await app.setStandIn('storage', 'fail');
    await app.selectOption(app.t('product.category.spirits'));
  }),
  createScene('storage-unreadable', async app => {
    await app.page.evaluate(() =>
      localStorage.setItem('default/collection/markets/record/damaged', '{'),
    );
    await app.page.reload();
    await app.openTab('Settings');
    await scrollToText(app, 'library.quarantine.title');
  }),
];
