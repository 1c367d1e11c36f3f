import { createMMKV } from 'react-native-mmkv';
import { createStorage } from './storage';

// Under Jest, createMMKV returns the library's own in-memory instance.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

test('reads back a stored string', () => {
  const storage = createStorage();
  storage.setString('key', 'Château');
  expect(storage.getString('key')).toBe('Château');
});

test('lists only the keys that were not removed', () => {
  const storage = createStorage();
  storage.setString('first', '1');
  storage.setString('second', '2');
  storage.removeKey('first');
  expect(storage.listKeys()).toEqual(['second']);
});

test('passes on the error of a failed write', () => {
  expect(() => createStorage().setString('', 'value')).toThrow('empty key');
});

test('asks MMKV to recover a damaged file instead of discarding it', () => {
  createStorage();
  expect(createMMKV.mock.lastCall[0].recoveryStrategy).toBe('recover-on-error');
});
