import { createLibraryStorage, createSyncEngine } from '../../storage';
import { createLibraryFileStore } from './createLibraryFileStore';
import { createSyncStateStore } from './createSyncStateStore';

/** Call it last: it needs `stores.pro`, and it completes an interrupted import. */
export function createLibraryStores({ services, records, stores }) {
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
