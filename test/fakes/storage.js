/** Key-value storage in memory. `entries` is its initial content. */
export function createFakeStorage(entries = {}) {
  const values = new Map(Object.entries(entries));
  return {
    getString: key => values.get(key),
    setString: (key, value) => values.set(key, value),
    removeKey: key => values.delete(key),
    listKeys: () => [...values.keys()],
    getEntries: () => Object.fromEntries(values),
  };
}
