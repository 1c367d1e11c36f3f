import {
  decodeLibraryFile,
  encodeLibraryFile,
} from '../../../src/domain/library/libraryFile';
import { planImport } from '../../../src/domain/library/planImport';
import {
  createLibraryStorage,
  createRecordStorage,
  createSyncEngine,
  mapInBatches,
} from '../../../src/storage';
import { createFakeSyncStore } from '../../../test/fakes/syncStore';
import { createFakeStorage } from '../../../test/fakes/storage';
import { createInput, ensure } from './inputs';

const TIMESTAMP = '2027-01-10T09:00:00.000Z';

/** Returns the storage of a device that holds one market in `country`. */
async function createDevice(country, syncStore = createFakeSyncStore()) {
  const records = createRecordStorage({ storage: createFakeStorage() });
  const libraryStorage = createLibraryStorage({ records });
  const record = { ...createInput({ country }).market, name: 'Dún Laoghaire' };
  await libraryStorage.saveAtomically([{ collectionName: 'markets', record }]);
  return {
    ...libraryStorage,
    ...createSyncEngine({ records, libraryStorage, syncStore }),
  };
}

async function readMergedLibrary(device) {
  const library = await device.readLibrary();
  return ensure(library.markets.length === 2, library);
}

export async function syncLibraries() {
  const syncStore = createFakeSyncStore();
  const source = await createDevice('IE', syncStore);
  const destination = await createDevice('UK', syncStore);
  await source.synchronize();
  await destination.synchronize();
  return readMergedLibrary(destination);
}

export async function importLibraryFile() {
  const source = await createDevice('IE');
  const destination = await createDevice('UK');
  const bytes = encodeLibraryFile({
    library: await source.readLibrary(),
    exportedAt: TIMESTAMP,
  });
  const { library } = await decodeLibraryFile(bytes, { mapInBatches });
  const { changes } = planImport({
    currentLibrary: await destination.readLibrary(),
    importedLibrary: library,
  });
  await destination.saveAtomically(changes);
  return readMergedLibrary(destination);
}
