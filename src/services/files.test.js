import { keepLocalCopy, pick } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { createFiles } from './files';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: { csv: ['text/csv'], json: 'application/json' },
}));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { CacheDir: '/cache' },
    exists: jest.fn(),
    mkdir: jest.fn(),
    readFile: jest.fn(),
    stat: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const LOCAL_URI = 'file:///cache/1/Spring%20offer.csv';
const PICKED_FILE = { uri: 'content://1', name: 'Spring offer.csv', size: 12 };
const camera = {
  getStatus: jest.fn(),
  requestPermission: async () => 'denied',
};
const files = createFiles({ camera });
const pickPriceList = () => files.pickFile({ kind: 'priceList' });

afterEach(() => {
  jest.resetAllMocks();
  jest.restoreAllMocks();
});

describe('pickFile', () => {
  beforeEach(() => {
    pick.mockResolvedValue([PICKED_FILE]);
    keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: LOCAL_URI },
    ]);
  });

  test('returns a local copy', async () => {
    expect(await pickPriceList()).toEqual({ ...PICKED_FILE, uri: LOCAL_URI });
  });

  test('measures the copy when the provider gives no size', async () => {
    pick.mockResolvedValue([{ ...PICKED_FILE, size: null }]);
    BlobUtil.fs.stat.mockResolvedValue({ size: '34' });
    expect((await pickPriceList()).size).toBe(34);
  });

  test('returns null on cancellation', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await pickPriceList()).toBeNull();
  });

  test('rejects when the copy fails', async () => {
    keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'disk full' },
    ]);
    await expect(pickPriceList()).rejects.toThrow('disk full');
  });
});

test('readBytes decodes the URI into a path and the content from Base64', async () => {
  BlobUtil.fs.readFile.mockResolvedValue('AP8=');
  expect([...(await files.readBytes(LOCAL_URI))]).toEqual([0, 255]);
  expect(BlobUtil.fs.readFile).toHaveBeenCalledWith(
    '/cache/1/Spring offer.csv',
    'base64',
  );
});

test('writeTemporaryFile keeps the name inside the cache directory', async () => {
  const uri = await files.writeTemporaryFile({
    name: 'A/B #1.csv',
    bytes: Uint8Array.of(0, 255),
  });
  expect(uri).toMatch(/^file:\/\/\/cache\/[\w-]+\/A-B%20%231\.csv$/);
  expect(BlobUtil.fs.writeFile).toHaveBeenCalledWith(
    expect.stringMatching(/A-B #1\.csv$/),
    'AP8=',
    'base64',
  );
});

test('deleteFile ignores a missing file', async () => {
  BlobUtil.fs.exists.mockResolvedValue(false);
  await files.deleteFile(LOCAL_URI);
  expect(BlobUtil.fs.unlink).not.toHaveBeenCalled();
});

describe('pickPhoto', () => {
  beforeEach(() => camera.getStatus.mockResolvedValue('granted'));

  test('takes a photo without saving it to the photo library', async () => {
    launchCamera.mockResolvedValue({ assets: [{ uri: LOCAL_URI }] });
    expect(await files.pickPhoto({ source: 'camera' })).toEqual({
      uri: LOCAL_URI,
    });
    expect(launchCamera).toHaveBeenCalledWith(
      expect.objectContaining({ saveToPhotos: false }),
    );
  });

  test('returns null on cancellation', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });
    expect(await files.pickPhoto({ source: 'library' })).toBeNull();
  });

  test("rejects with the picker's error code", async () => {
    launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });
    await expect(files.pickPhoto({ source: 'camera' })).rejects.toMatchObject({
      code: 'camera_unavailable',
    });
  });

  test.each([
    ['denied', 'permission'],
    ['undetermined', 'permission'],
    ['unavailable', 'camera_unavailable'],
  ])(
    'rejects when the camera is %s and stays refused',
    async (status, code) => {
      camera.getStatus.mockResolvedValueOnce(status);
      await expect(files.pickPhoto({ source: 'camera' })).rejects.toMatchObject(
        { code },
      );
    },
  );
});
