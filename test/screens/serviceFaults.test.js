import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/createFakeServices';
import { UK_EXAMPLE } from '../helpers/examples';
import { readFooterPrices } from '../helpers/footer';
import {
  enterText,
  openTab,
  pressControl,
  renderApp,
  restartApp,
} from '../helpers/renderApp';

const ASYNC_METHODS = {
  billing: ['getStatus', 'purchasePro', 'restorePurchase'],
  camera: ['getStatus', 'requestPermission'],
  clipboard: ['copyText'],
  files: [
    'deleteFile',
    'pickFile',
    'pickPhoto',
    'readBytes',
    'writeTemporaryFile',
  ],
  links: ['openUrl', 'openSystemSettings'],
  pdf: ['createPdf'],
  printer: ['printPdf'],
  share: ['shareFile', 'shareText'],
  syncStore: ['pullSnapshots', 'pushSnapshot', 'requestAuthorization'],
  textReader: ['readLines'],
  widgets: ['updateWidget'],
};

function renderWithRejectingServices() {
  const services = createFakeServices();
  for (const [name, methods] of Object.entries(ASYNC_METHODS)) {
    for (const method of methods) {
      services[name][method] = () =>
        Promise.reject(new Error(`${name}.${method} is set to reject.`));
    }
  }
  return renderApp({ ...UK_EXAMPLE, isPro: true, services });
}

async function runSteps(steps) {
  for (const step of steps) {
    await (step.tab ? openTab(step.tab) : pressControl(step));
  }
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

describe('while every service rejects', () => {
  test('a typed cost is priced and persists across a restart', async () => {
    const services = await renderWithRejectingServices();
    enterText('Price', '72');
    await restartApp(services);
    expect(readFooterPrices()).toEqual(['£106.45', '£8.87', '£13.31']);
  });

  test.each([
    ['printing', ['Details', 'Print'], /PDF could not be created/],
    [
      'a workbook export',
      ['Share or print', /^Excel/],
      /file could not be saved/,
    ],
    ['scanning', ['Scan a pack'], /Scanning stopped/],
    [
      'a list import',
      [{ tab: 'Lists' }, 'Import a price list', /^Choose a file/],
      /list could not be read/,
    ],
    [
      'a library export',
      [{ tab: 'Settings' }, /^Export library/],
      /file could not be saved/,
    ],
  ])('%s reports its failure', async (_name, steps, expectedMessage) => {
    await renderWithRejectingServices();
    await runSteps(steps);
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});
