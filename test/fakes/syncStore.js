/**
 * Returns an in-memory SyncStore. Devices that share `files` share a cloud.
 * `calls` lists the methods called. `onCall(methodName)` runs before each of
 * them, and makes it reject by throwing.
 */
export function createFakeSyncStore({ files = new Map() } = {}) {
  const createMethod =
    (methodName, implementation) =>
    async (...parameters) => {
      syncStore.calls.push(methodName);
      await syncStore.onCall(methodName);
      return implementation(...parameters);
    };

  const syncStore = {
    provider: 'iCloud',
    files,
    calls: [],
    isAuthorized: true,
    onCall: () => {},

    requestAuthorization: createMethod(
      'requestAuthorization',
      () => syncStore.isAuthorized,
    ),
    pullSnapshots: createMethod('pullSnapshots', ({ knownNames }) =>
      [...files].map(([name, text]) => ({
        name,
        text: knownNames.includes(name) ? null : text,
      })),
    ),
    pushSnapshot: createMethod('pushSnapshot', ({ name, text }) => {
      files.set(name, text);
    }),
    deleteSnapshot: createMethod('deleteSnapshot', name => {
      files.delete(name);
    }),
  };
  return syncStore;
}
