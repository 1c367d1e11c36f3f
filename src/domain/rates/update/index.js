export {
  isCheckDue,
  isCheckSuccessful,
  isRateHostConfigured,
} from './checkSchedule';
export { listChangedRateIds } from './listChangedRateIds';
export { readSignedRateSet } from './readSignedRateSet';
export { createSignedFile, MAX_SIGNED_FILE_BYTE_COUNT } from './signedFile';
export { compareVersions, createNextVersion } from './versions';
