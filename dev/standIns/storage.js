/** Key-value storage on localStorage. Each `profile` is a separate device. */
export function createStorageStandIn({ controls, profile }) {
  const prefix = `${profile}/`;
  const writeControl = controls.addControl({
    id: 'storage',
    label: 'Storage writes',
    options: ['succeed', 'fail'],
  });

  function assertWritable() {
    if (writeControl.getValue() === 'fail') {
      throw new Error('The storage control is set to fail.');
    }
  }

  const storage = {
    getString: key => localStorage.getItem(prefix + key) ?? undefined,
    setString(key, value) {
      assertWritable();
      localStorage.setItem(prefix + key, value);
    },
    removeKey(key) {
      assertWritable();
      localStorage.removeItem(prefix + key);
    },
    listKeys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };

  controls.addAction({
    id: 'reinstall',
    label: 'Erase this device and restart',
    run() {
      storage.listKeys().forEach(storage.removeKey);
      location.reload();
    },
  });
  return storage;
}
