import { createEventEmitterMock } from '../../../test/fakes/createEventEmitterMock';
import NativeFileDrops from '../../specs/NativeFileDrops';
import { createFileDrops } from './fileDrops';

jest.mock('../../specs/NativeFileDrops', () => ({}));

const FILE = { uri: 'file:///cache/drop1.tmp', name: 'prices.csv', size: 512 };

beforeEach(() => {
  NativeFileDrops.setEnabled = jest.fn();
  NativeFileDrops.onDrop = createEventEmitterMock();
  NativeFileDrops.onDropError = createEventEmitterMock();
});

test('reports dropped files until the listener unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = createFileDrops().subscribeToDrops(listener);
  NativeFileDrops.onDrop.emit(FILE);
  unsubscribe();
  NativeFileDrops.onDrop.emit(FILE);
  expect(listener.mock.calls).toEqual([[FILE]]);
});

test('reports a file that could not be copied', () => {
  const onError = jest.fn();
  createFileDrops().subscribeToDrops(jest.fn(), onError);
  NativeFileDrops.onDropError.emit('Permission denied');
  expect(onError).toHaveBeenCalledWith(new Error('Permission denied'));
});

test('accepts drops only while a subscriber remains', () => {
  const fileDrops = createFileDrops();
  const unsubscribeFirst = fileDrops.subscribeToDrops(jest.fn());
  const unsubscribeSecond = fileDrops.subscribeToDrops(jest.fn());
  unsubscribeFirst();
  expect(NativeFileDrops.setEnabled).toHaveBeenLastCalledWith(true);
  unsubscribeSecond();
  expect(NativeFileDrops.setEnabled).toHaveBeenLastCalledWith(false);
});
