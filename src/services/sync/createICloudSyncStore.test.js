import NativeCloudKit from 'react-native-cloud-storage/src/specs/NativeCloudStorageCloudKitIOS';

import { createICloudSyncStore } from './createICloudSyncStore';

// The library's JavaScript runs unchanged over a mock of its native module.
jest.mock('react-native-cloud-storage', () =>
  jest.requireActual('react-native-cloud-storage/src'),
);
jest.mock(
  'react-native-cloud-storage/src/specs/NativeCloudStorageCloudKitIOS',
  () => ({
    isCloudAvailable: jest.fn(),
    listFiles: jest.fn(),
    fileExists: jest.fn(),
    readFile: jest.fn(),
    triggerSync: jest.fn(),
    createFile: jest.fn(),
    deleteFile: jest.fn(),
  }),
);

const NAME = 'library.abc.phone.json';

const pullSnapshots = (knownNames = []) =>
  createICloudSyncStore().pullSnapshots({ knownNames });

beforeEach(() => {
  jest.resetAllMocks();
  NativeCloudKit.isCloudAvailable.mockResolvedValue(true);
  NativeCloudKit.listFiles.mockResolvedValue(['Documents', '.DS_Store', NAME]);
  NativeCloudKit.fileExists.mockResolvedValue(true);
  NativeCloudKit.readFile.mockResolvedValue('text');
});

test('pullSnapshots reads the snapshots and ignores other files', async () => {
  expect(await pullSnapshots()).toEqual([{ name: NAME, text: 'text' }]);
});

test('pullSnapshots does not read a known snapshot', async () => {
  expect(await pullSnapshots([NAME])).toEqual([{ name: NAME, text: null }]);
});

test('pullSnapshots requests the download of a placeholder', async () => {
  NativeCloudKit.listFiles.mockResolvedValue([`.${NAME}.icloud`]);
  NativeCloudKit.fileExists.mockResolvedValue(false);
  expect(await pullSnapshots()).toEqual([{ name: NAME, text: null }]);
  expect(NativeCloudKit.triggerSync).toHaveBeenCalledWith(NAME, 'app_data');
});

test('pushSnapshot writes outside the public Documents directory', async () => {
  await createICloudSyncStore().pushSnapshot({ name: NAME, text: 'text' });
  expect(NativeCloudKit.createFile).toHaveBeenCalledWith(
    NAME,
    'text',
    'app_data',
    true,
  );
});

test('deleteSnapshot deletes the file', async () => {
  await createICloudSyncStore().deleteSnapshot(NAME);
  expect(NativeCloudKit.deleteFile).toHaveBeenCalledWith(NAME, 'app_data');
});

test('a device without an iCloud account is signed out', async () => {
  NativeCloudKit.isCloudAvailable.mockResolvedValue(false);
  await expect(pullSnapshots()).rejects.toMatchObject({ reason: 'signedOut' });
});

test('a device without the container is signed out', async () => {
  NativeCloudKit.listFiles.mockRejectedValue({
    code: 'ERR_DIRECTORY_NOT_FOUND',
  });
  await expect(pullSnapshots()).rejects.toMatchObject({ reason: 'signedOut' });
});

test('a read failure rejects', async () => {
  NativeCloudKit.readFile.mockRejectedValue({ code: 'ERR_READ_ERROR' });
  await expect(pullSnapshots()).rejects.toMatchObject({
    code: 'ERR_READ_ERROR',
  });
});
