/** Returns the reader and writer of one value that stays on this device. */
export function createDocument({ versionedStorage, name, schema }) {
  const key = `document/${name}`;
  let hasBeenRead = false;

  function readValue() {
    hasBeenRead = true;
    return versionedStorage.readEnvelope(key, { name, schema })?.value;
  }

  function writeValue(value) {
    if (!hasBeenRead) {
      // Quarantines an unreadable value before it is replaced.
      readValue();
    }
    return versionedStorage.writeEnvelope(key, { value });
  }

  return { readValue, writeValue };
}
