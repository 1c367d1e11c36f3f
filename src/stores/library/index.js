import { createLibraryStorage, createSyncEngine } from '../../storage';
import { createLibraryFileStore } from './createLibraryFileStore';
import { createSettingsStore } from './createSettingsStore';
import { createStorageFaultsStore } from './createStorageFaultsStore';
import { createSyncStateStore } from './createSyncStateStore';

export function createLibraryStores({ records }) {
  return {
    storageFaults: createStorageFaultsStore({ records }),
    settings: createSettingsStore({ records }),
  };
}

/** Call it last: it needs `stores.pro`, and it completes an interrupted import. */
export function createSyncStores({ services, records, stores }) {
  const libraryStorage = createLibraryStorage({ records });
  libraryStorage.replayJournal();
  const syncEngine = createSyncEngine({
    records,
    libraryStorage,
    syncStore: services.syncStore,
  });
  return {
    sync: createSyncStateStore({ services, records, stores, syncEngine }),
    library: createLibraryFileStore({ services, libraryStorage }),
  };
}
