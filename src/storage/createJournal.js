const JOURNAL_KEY = 'journal';

/** Returns the write-ahead slot for a change that spans many records. */
export function createJournal(guardedStorage) {
  return {
    readText: () => guardedStorage.readText(JOURNAL_KEY),
    clearText: () => guardedStorage.writeText(JOURNAL_KEY, undefined),
    quarantineText: () => guardedStorage.quarantineKey(JOURNAL_KEY),

    /** A failed write returns false and is not kept for a retry. */
    writeText(text) {
      try {
        guardedStorage.writeTextOrThrow(JOURNAL_KEY, text);
        return true;
      } catch {
        return false;
      }
    },
  };
}
