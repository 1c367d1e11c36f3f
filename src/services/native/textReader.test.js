import NativeTextReader from '../../specs/NativeTextReader';
import { createTextReader } from './textReader';

jest.mock('../../specs/NativeTextReader', () => ({ readLines: jest.fn() }));

const IMAGE = { uri: 'file:///cache/photo.jpg' };
const LINE = { text: '6x1.75L', x: 0.25, y: 0.5, width: 0.5, height: 0.125 };
const textReader = createTextReader();

test('returns the lines of the image with their positions', async () => {
  NativeTextReader.readLines.mockResolvedValue([LINE]);
  expect(await textReader.readLines(IMAGE)).toEqual([LINE]);
  expect(NativeTextReader.readLines).toHaveBeenLastCalledWith(IMAGE.uri);
});

test('clips a box that extends past the image', async () => {
  NativeTextReader.readLines.mockResolvedValue([
    { ...LINE, x: -0.25, height: 0.75 },
  ]);
  expect(await textReader.readLines(IMAGE)).toEqual([
    { ...LINE, x: 0, width: 0.25, height: 0.5 },
  ]);
});

test('rejects when the image cannot be decoded', async () => {
  NativeTextReader.readLines.mockRejectedValue(new Error('Cannot decode'));
  await expect(textReader.readLines(IMAGE)).rejects.toThrow('Cannot decode');
});
