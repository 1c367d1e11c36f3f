import { createStore } from 'zustand/vanilla';

import { createLibraryStorage, createRecordStorage } from '../../src/storage';
import { createSettingsStore } from '../../src/stores/createSettingsStore';
import { createStorageFaultsStore } from '../../src/stores/createStorageFaultsStore';
import { createLibraryStores } from '../../src/stores/library/createLibraryStores';
import { createFakeSyncStore } from '../fakes/syncStore';
import { createFakeFiles } from '../fakes/files';
import { createFaultyStorage } from './createFaultyStorage';

const START_TIME = Date.parse('2027-01-10T09:00:00.000Z');

const compareIds = (first, second) => (first.id < second.id ? -1 : 1);

/**
 * Starts the storage, settings, sync and library stores without a UI. Devices
 * that share `cloudFiles` sync with each other.
 */
export function createDevice({
  cloudFiles = new Map(),
  storage = createFaultyStorage(),
  getTime = () => START_TIME,
  isPro = true,
  syncOn = true,
} = {}) {
  const services = {
    storage,
    clock: { getNow: () => new Date(getTime()) },
    files: createFakeFiles(),
    syncStore: createFakeSyncStore({ files: cloudFiles }),
  };
  const records = createRecordStorage(services);
  const stores = {
    storageFaults: createStorageFaultsStore({ records }),
    settings: createSettingsStore({ records }),
    pro: createStore(() => ({ isPro })),
  };
  stores.settings.getState().updateSettings({ syncOn });
  Object.assign(stores, createLibraryStores({ services, records, stores }));
  const { collections } = createLibraryStorage({ records });

  return {
    ...services,
    ...collections,
    records,
    stores,

    /** Returns every collection, sorted by id. */
    readLibrary: () =>
      Object.fromEntries(
        Object.entries(collections).map(([name, collection]) => [
          name,
          collection.listRecords().sort(compareIds),
        ]),
      ),

    /** Resolves to the sync state after the run. */
    async synchronize() {
      await stores.sync.getState().synchronize();
      return stores.sync.getState();
    },

    previewImport: bytes =>
      stores.library
        .getState()
        .previewImport(services.files.addFile({ name: 'library.json', bytes })),

    /** Returns a device that has only what reached storage, and no faults. */
    restart: () =>
      createDevice({
        cloudFiles,
        storage: createFaultyStorage(new Map(storage.texts)),
        getTime,
        isPro,
        syncOn,
      }),
  };
}
