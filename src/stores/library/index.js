import { createSettingsStore } from './createSettingsStore';
import { createStorageFaultsStore } from './createStorageFaultsStore';

export function createLibraryStores({ records }) {
  return {
    storageFaults: createStorageFaultsStore({ records }),
    settings: createSettingsStore({ records }),
  };
}

export function createSyncStores() {
  return {};
}
