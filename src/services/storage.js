import { createMMKV } from 'react-native-mmkv';

/** Synchronous key-value storage. MMKV throws when a write fails. */
export function createStorage() {
  // By default MMKV discards the whole file when its checksum fails.
  const mmkv = createMMKV({
    id: 'shelfward',
    recoveryStrategy: 'recover-on-error',
  });
  return {
    getString: key => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    removeKey: key => mmkv.remove(key),
    listKeys: () => mmkv.getAllKeys(),
  };
}
