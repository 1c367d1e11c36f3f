const QUARANTINE_PREFIX = 'quarantine/';

/**
 * Wraps the key-value `storage` service so that no failure throws or loses
 * data. A value that could not be written stays in memory until a retry
 * succeeds, and an unreadable value is copied before anything replaces it.
 */
export function createGuardedStorage(storage) {
  // Maps a key to its text, or to undefined for a pending removal.
  const unsavedTexts = new Map();
  const keysAwaitingCopy = new Set();
  const unreadableKeys = new Set();
  const faultListeners = new Set();

  function notifyFaultListeners() {
    faultListeners.forEach(listener => listener());
  }

  function reportUnreadableKey(key) {
    if (!unreadableKeys.has(key)) {
      unreadableKeys.add(key);
      // Deferred because records are also read while React renders.
      Promise.resolve().then(notifyFaultListeners);
    }
  }

  /** Returns false if the quarantine already holds an identical copy. */
  function copyToQuarantine(key) {
    const text = storage.getString(key);
    for (let copyIndex = 0; text !== undefined; copyIndex += 1) {
      const copyKey = `${QUARANTINE_PREFIX}${key}/${copyIndex}`;
      const copyText = storage.getString(copyKey);
      if (copyText === text) {
        return false;
      }
      if (copyText === undefined) {
        storage.setString(copyKey, text);
        return true;
      }
    }
    return false;
  }

  /** Leaves the original in place, where a later release may read it. */
  function quarantineKey(key) {
    try {
      if (copyToQuarantine(key)) {
        reportUnreadableKey(key);
      }
    } catch {
      keysAwaitingCopy.add(key);
      reportUnreadableKey(key);
    }
  }

  function readText(key) {
    if (unsavedTexts.has(key)) {
      return unsavedTexts.get(key);
    }
    try {
      return storage.getString(key);
    } catch {
      keysAwaitingCopy.add(key);
      reportUnreadableKey(key);
      return undefined;
    }
  }

  /** Writes or throws, without keeping `text` for a retry. */
  function writeTextOrThrow(key, text) {
    if (keysAwaitingCopy.has(key)) {
      copyToQuarantine(key);
      keysAwaitingCopy.delete(key);
    }
    if (text === undefined) {
      storage.removeKey(key);
    } else {
      storage.setString(key, text);
    }
  }

  /** An undefined `text` removes the key. Returns whether the write succeeded. */
  function writeText(key, text) {
    const previousCount = unsavedTexts.size;
    try {
      writeTextOrThrow(key, text);
      unsavedTexts.delete(key);
    } catch {
      unsavedTexts.set(key, text);
    }
    if (unsavedTexts.size !== previousCount) {
      notifyFaultListeners();
    }
    return !unsavedTexts.has(key);
  }

  function listStoredKeys(prefix) {
    try {
      return storage.listKeys().filter(key => key.startsWith(prefix));
    } catch {
      reportUnreadableKey(prefix);
      return [];
    }
  }

  function listKeys(prefix) {
    const keys = new Set(listStoredKeys(prefix));
    unsavedTexts.forEach((text, key) => {
      if (text === undefined) {
        keys.delete(key);
      } else if (key.startsWith(prefix)) {
        keys.add(key);
      }
    });
    return [...keys];
  }

  return {
    readText,
    writeText,
    writeTextOrThrow,
    listKeys,
    quarantineKey,
    getFaults: () => ({
      unsavedCount: unsavedTexts.size,
      unreadableCount: unreadableKeys.size,
    }),
    subscribeToFaults(listener) {
      faultListeners.add(listener);
      return () => faultListeners.delete(listener);
    },
    retryWrites() {
      [...unsavedTexts].forEach(([key, text]) => writeText(key, text));
      return unsavedTexts.size === 0;
    },
    listQuarantinedRecords: () =>
      listKeys(QUARANTINE_PREFIX).map(key => ({ key, text: readText(key) })),
  };
}
