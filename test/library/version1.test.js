// The fixtures are what version 1 wrote. Never regenerate them: a later schema
// must read them through its migrations.
import { createStores } from '../../src/stores/createStores';
import { createFakeServices } from '../fakes/createFakeServices';
import { createFakeSyncStore } from '../fakes/syncStore';
import { createFakeStorage } from '../fakes/storage';
import cloudFiles from '../fixtures/library/cloud-v1.json';
import libraryFile from '../fixtures/library/library-v1.json';
import storageEntries from '../fixtures/library/storage-v1.json';

function startStores(overrides) {
  const services = { ...createFakeServices(), ...overrides };
  const stores = createStores(services);
  stores.pro.getState().applyStatus({ state: 'owned' });
  return { services, stores };
}

async function exportSections(stores) {
  const { bytes } = await stores.library.getState().createLibraryFile();
  const { markets, suppliers, priceLists, history, settings } = JSON.parse(
    Buffer.from(bytes),
  );
  return { markets, suppliers, priceLists, history, settings };
}

const { markets, suppliers, priceLists, history, settings } = libraryFile;
const SYNCED_SECTIONS = { markets, suppliers, history, settings };
const ALL_SECTIONS = { ...SYNCED_SECTIONS, priceLists };

describe('version 1 storage', () => {
  const openStores = () =>
    createStores({
      ...createFakeServices(),
      storage: createFakeStorage(storageEntries),
    });

  test('opens with every record', async () => {
    expect(await exportSections(openStores())).toMatchObject(ALL_SECTIONS);
  });

  test('has no unreadable value', async () => {
    const stores = openStores();
    await stores.sync.getState().synchronize();
    expect(stores.storageFaults.getState().countQuarantinedRecords()).toBe(0);
  });

  test('keeps the current build, exchange rates, Pro and the sync switch', () => {
    const stores = openStores();
    expect(stores.build.getState().build).toMatchObject({
      productName: 'Sancerre 2025',
      price: '8.40',
      marketId: 'newYork',
    });
    expect(stores.exchangeRates.getState().exchangeRates).toMatchObject({
      'EUR/USD': { rate: '1.17' },
    });
    expect(stores.pro.getState().isPro).toBe(true);
    expect(stores.settings.getState().settings.syncOn).toBe(true);
  });
});

test('a version 1 library file imports whole', async () => {
  const { services, stores } = startStores();
  const { previewImport, applyImport } = stores.library.getState();
  const file = services.files.addFile({
    name: 'library-v1.json',
    bytes: Buffer.from(JSON.stringify(libraryFile)),
  });
  await applyImport(await previewImport(file));
  expect(await exportSections(stores)).toMatchObject(ALL_SECTIONS);
});

test('version 1 snapshots sync whole', async () => {
  const files = new Map(Object.entries(cloudFiles));
  const { stores } = startStores({ syncStore: createFakeSyncStore({ files }) });
  await stores.sync.getState().setSyncOn(true);
  expect(await exportSections(stores)).toMatchObject(SYNCED_SECTIONS);
});
