import { createFakeSyncStore } from './createFakeSyncStore';

export function createLibraryFakes() {
  return { syncStore: createFakeSyncStore() };
}
