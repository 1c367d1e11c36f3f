/** A SyncStore failure that the user can correct. */
export class SyncStoreError extends Error {
  /** `reason` is 'signedOut' or 'storageFull'. */
  constructor(reason, cause) {
    super(`The sync store refused the request: ${reason}.`, { cause });
    this.name = 'SyncStoreError';
    this.reason = reason;
  }
}
