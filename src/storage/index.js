export { createLibraryStorage } from './createLibraryStorage';
export { createRecordStorage } from './createRecordStorage';
export { createSyncEngine } from './sync/createSyncEngine';
