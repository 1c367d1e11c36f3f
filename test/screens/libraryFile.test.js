import { act, screen } from '@testing-library/react-native';
import { createStores } from '../../src/stores/createStores';
import { NEW_YORK_MARKET, UK_MARKET } from '../helpers/examples';
import { addPriceList } from '../helpers/priceLists';
import { openTab, pressControl, renderApp } from '../helpers/renderApp';
import { createHistoryRecord, createSupplierRecord } from '../library/records';

const FULL_LIBRARY = {
  isPro: true,
  markets: [UK_MARKET, NEW_YORK_MARKET],
  seed(stores) {
    addPriceList(stores);
    stores.suppliers.getState().saveSupplier(createSupplierRecord('a'));
    stores.history.getState().saveEntry(createHistoryRecord('rioja'));
    stores.settings.getState().updateSettings({ theme: 'plum' });
  },
};

async function exportLibrary({ share }) {
  await openTab('Settings');
  await pressControl(/^Export library/);
  return share.sharedFiles.at(-1);
}

/** Exports FULL_LIBRARY and then starts a fresh install. */
async function exportAndWipe() {
  const oldServices = await renderApp(FULL_LIBRARY);
  const file = await exportLibrary(oldServices);
  screen.unmount();
  return { file, oldServices, services: await renderApp({ isPro: true }) };
}

async function chooseFile({ files }, file) {
  files.queuePickedFile(file);
  await openTab('Settings');
  await pressControl(/^Import library/);
}

function readStoredLibrary(services) {
  const stores = createStores(services);
  const { listEntryIds, readEntry } = stores.history.getState();
  return {
    markets: stores.markets.getState().markets,
    suppliers: stores.suppliers.getState().suppliers,
    priceLists: stores.priceLists.getState().lists,
    history: listEntryIds().map(readEntry),
    settings: stores.settings.getState().settings,
  };
}

test('export, wipe and import restores everything', async () => {
  const { file, oldServices, services } = await exportAndWipe();
  await chooseFile(services, file);
  await pressControl('Import 6 items');
  expect(readStoredLibrary(services)).toEqual(readStoredLibrary(oldServices));
});

test('importing the same file again offers nothing', async () => {
  const { file, services } = await exportAndWipe();
  await chooseFile(services, file);
  await pressControl('Import 6 items');
  await chooseFile(services, file);
  expect(screen.getByText('Nothing to import')).toBeOnTheScreen();
});

test('a dropped library file opens its preview', async () => {
  const { file, services } = await exportAndWipe();
  await act(async () =>
    services.fileDrops.dropFile(services.files.addFile(file)),
  );
  expect(screen.getByText('Spring offer')).toBeOnTheScreen();
});

test('a file of a newer schema warns that its markets are skipped', async () => {
  const { file, services } = await exportAndWipe();
  const newerFile = { ...JSON.parse(Buffer.from(file.bytes)), version: 999 };
  const bytes = Buffer.from(JSON.stringify(newerFile));
  await chooseFile(services, { ...file, bytes });
  expect(screen.getByText(/^Its markets are skipped/)).toBeOnTheScreen();
});

test('export is free and includes the markets that Pro would show', async () => {
  const services = await renderApp(FULL_LIBRARY);
  await act(async () => services.billing.pushState('notOwned'));
  const { bytes } = await exportLibrary(services);
  expect(JSON.parse(Buffer.from(bytes)).markets).toHaveLength(2);
});

test('without Pro, import opens the upgrade sheet', async () => {
  await renderApp({ markets: [UK_MARKET] });
  await openTab('Settings');
  await pressControl(/^Import library/);
  expect(screen.getByText('Library import')).toBeOnTheScreen();
});

test.each([
  ['This file is incomplete', Buffer.from('{"format":"shelfward-library","v')],
  ['Not a Shelfward library', Buffer.from('name,price\nRioja,60')],
  ['This file is too large', new Uint8Array(100_000_001)],
])('a refused file changes nothing and says "%s"', async (title, bytes) => {
  const services = await renderApp(FULL_LIBRARY);
  const entriesBefore = services.storage.getEntries();
  await chooseFile(services, { name: 'library.json', bytes });
  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(services.storage.getEntries()).toEqual(entriesBefore);
});

test('an import that cannot be saved says so', async () => {
  const { file, services } = await exportAndWipe();
  await chooseFile(services, file);
  services.storage.setString = () => {
    throw new Error('No space left on device');
  };
  await pressControl('Import 6 items');
  expect(screen.getByText(/^Nothing was imported/)).toBeOnTheScreen();
});

test('a failure of the file picker is reported', async () => {
  const { files } = await renderApp({ isPro: true });
  files.pickFile = () => Promise.reject(new Error('The picker failed.'));
  await openTab('Settings');
  await pressControl(/^Import library/);
  expect(screen.getByText(/^That file could not be opened/)).toBeOnTheScreen();
});
