export { createRecordStorage } from './createRecordStorage';
