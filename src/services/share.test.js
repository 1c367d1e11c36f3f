import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { createShare } from './share';

jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { CacheDir: '/cache' },
    cp: jest.fn(),
    exists: jest.fn(),
    ls: jest.fn(),
    mkdir: jest.fn(),
    unlink: jest.fn(),
  },
}));

const NOW = 1_800_000_000_000;
const MINUTE_MS = 60_000;
const FILE = {
  uri: 'file:///cache/a/Ch%C3%A2teau.csv',
  name: 'Château.csv',
  mimeType: 'text/csv',
};

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  Share.open.mockResolvedValue({ success: true, message: 'OK' });
});
afterEach(() => jest.restoreAllMocks());

describe('on iOS', () => {
  test('shares the file itself', async () => {
    expect(await createShare().shareFile(FILE)).toEqual({ isCancelled: false });
    expect(Share.open).toHaveBeenCalledWith({
      url: FILE.uri,
      type: 'text/csv',
      failOnCancel: false,
    });
  });

  test('shares text as a message', async () => {
    await createShare().shareText('Prices');
    expect(Share.open.mock.calls[0][0].message).toBe('Prices');
  });

  test('reports a dismissed sheet as cancelled', async () => {
    Share.open.mockResolvedValue({ success: false, dismissedAction: true });
    expect(await createShare().shareFile(FILE)).toEqual({ isCancelled: true });
  });

  test('rejects when the activity fails', async () => {
    Share.open.mockRejectedValue(new Error('activityError'));
    await expect(createShare().shareFile(FILE)).rejects.toThrow(
      'activityError',
    );
  });
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('shares a copy that outlives the original', async () => {
    await createShare().shareFile(FILE);
    expect(BlobUtil.fs.cp).toHaveBeenCalledWith(
      '/cache/a/Château.csv',
      `/cache/shared/${NOW}/Château.csv`,
    );
    expect(Share.open.mock.calls[0][0].url).toBe(
      `file:///cache/shared/${NOW}/Ch%C3%A2teau.csv`,
    );
  });

  test('deletes only the copies older than an hour at launch', async () => {
    const expiredTimestamp = NOW - 61 * MINUTE_MS;
    BlobUtil.fs.exists.mockResolvedValue(true);
    BlobUtil.fs.ls.mockResolvedValue([
      String(expiredTimestamp),
      String(NOW - 59 * MINUTE_MS),
    ]);
    createShare();
    await new Promise(setImmediate);
    expect(BlobUtil.fs.unlink.mock.calls).toEqual([
      [`/cache/shared/${expiredTimestamp}`],
    ]);
  });
});
