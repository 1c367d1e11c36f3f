export { createLibraryStorage } from './createLibraryStorage';
export { createRecordStorage } from './createRecordStorage';
export { mapInBatches } from './mapInBatches';
export { createSyncEngine } from './sync/createSyncEngine';
