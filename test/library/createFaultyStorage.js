/**
 * Returns an in-memory `storage` service over `texts`. An operation throws
 * while `shouldFail(operation, key)` is true; `operation` is 'read', 'write'
 * or 'list'. `readKeys` and `writtenKeys` record the successful operations.
 */
export function createFaultyStorage(texts = new Map()) {
  function runOperation(operation, key, implementation) {
    if (storage.shouldFail(operation, key)) {
      throw new Error(`Injected ${operation} failure for key "${key}".`);
    }
    if (operation !== 'list') {
      (operation === 'read' ? storage.readKeys : storage.writtenKeys).push(key);
    }
    return implementation();
  }

  const storage = {
    texts,
    readKeys: [],
    writtenKeys: [],
    shouldFail: () => false,
    getString: key => runOperation('read', key, () => texts.get(key)),
    setString: (key, text) =>
      runOperation('write', key, () => texts.set(key, text)),
    removeKey: key => runOperation('write', key, () => texts.delete(key)),
    listKeys: () => runOperation('list', undefined, () => [...texts.keys()]),
  };
  return storage;
}

export const failEveryWrite = operation => operation === 'write';

/** Returns a `shouldFail` for the writes whose index satisfies `predicate`. */
export function failWritesWhere(predicate) {
  let writeIndex = -1;
  return operation => {
    if (operation !== 'write') {
      return false;
    }
    writeIndex += 1;
    return predicate(writeIndex);
  };
}
