import { act, screen } from '@testing-library/react-native';
import { UK_EXAMPLE } from '../helpers/examples';
import { enterText, pressControl, renderApp } from '../helpers/renderApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openScanner({
  status = 'granted',
  afterRequest,
  lines = [],
  prepare,
} = {}) {
  const services = await renderApp(UK_EXAMPLE);
  services.camera.setStatus(status, { afterRequest });
  services.textReader.setLines(lines);
  prepare?.(services);
  await pressControl('Scan a pack');
  return services;
}

const scanFor = milliseconds =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));
const expectPack = text =>
  expect(screen.getByLabelText('Pack')).toHaveDisplayValue(text);

test('keeps reading until a pack comes into view', async () => {
  const { textReader } = await openScanner();
  await scanFor(1000);
  textReader.setLines(['6 x 70cl']);
  await scanFor(1000);
  expectPack('6 × 700 ml');
});

test('deletes every photo that it took', async () => {
  const { files } = await openScanner();
  await scanFor(2000);
  expect(files.listUris()).toEqual([]);
});

test('gives advice when nothing is found for a while', async () => {
  await openScanner({ lines: ['Estate bottled'] });
  await scanFor(3000);
  expect(screen.getByText(/No pack found yet/)).toBeOnTheScreen();
});

test("offers a bottle label's size and keeps the case count", async () => {
  await openScanner({ lines: ['37.5 cl'] });
  await pressControl('Use 375 ml');
  expectPack('12 × 375 ml');
});

test('undoes a scanned pack', async () => {
  await openScanner({ lines: ['6x1.75L'] });
  await pressControl('Undo');
  expectPack('12 × 750 ml');
});

test('explains the camera before asking for it, then scans', async () => {
  await openScanner({ status: 'undetermined', lines: ['3x1.5L'] });
  await pressControl('Continue');
  expectPack('3 × 1.5 L');
});

test('links to the system settings after a refusal', async () => {
  const { links } = await openScanner({
    status: 'undetermined',
    afterRequest: 'denied',
  });
  const openSystemSettings = jest.spyOn(links, 'openSystemSettings');
  await pressControl('Continue');
  await pressControl('Open settings');
  expect(openSystemSettings).toHaveBeenCalled();
});

test.each(['denied', 'unavailable'])(
  'takes a typed pack when the camera is %s',
  async status => {
    await openScanner({ status });
    await pressControl('Type the pack');
    enterText('Pack', '24x0,20L');
    await pressControl('Set pack');
    expectPack('24 × 200 ml');
  },
);

test('stops and says so when text recognition keeps failing', async () => {
  const { files } = await openScanner({
    prepare: ({ textReader }) =>
      jest
        .spyOn(textReader, 'readLines')
        .mockRejectedValue(new Error('failed')),
  });
  await scanFor(2000);
  expect(screen.getByText('Scanning stopped')).toBeOnTheScreen();
  expect(files.listUris()).toEqual([]);
});

describe('without a camera', () => {
  async function choosePhoto(text) {
    const { files, textReader } = await openScanner({ status: 'unavailable' });
    files.queuePickedPhoto();
    textReader.setLines([text]);
    await pressControl('Choose a photo');
  }

  test('reads the pack from a chosen photo', async () => {
    await choosePhoto('6x1.75L');
    expectPack('6 × 1.75 L');
  });

  test('says when the photo has no pack', async () => {
    await choosePhoto('Grand Cru');
    expect(screen.getByText(/^No pack was found/)).toBeOnTheScreen();
  });
});
