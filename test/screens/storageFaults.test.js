import { screen } from '@testing-library/react-native';
import { UK_EXAMPLE } from '../helpers/examples';
import { readFooterPrices } from '../helpers/footer';
import {
  enterText,
  openTab,
  pressControl,
  renderApp,
  restartApp,
} from '../helpers/renderApp';
import {
  createFaultyStorage,
  failEveryWrite,
} from '../library/createFaultyStorage';

const UNSAVED_TITLE = 'Your latest changes are not saved';
const UNREADABLE_TITLE = '1 saved item could not be read';
const DAMAGED_TEXT = '{"version":1,"value":{"na';

async function editWhileWritesFail() {
  const storage = createFaultyStorage();
  const services = await renderApp({ ...UK_EXAMPLE, services: { storage } });
  storage.shouldFail = failEveryWrite;
  enterText('Product name', 'Rioja');
  return services;
}

async function startWithDamagedMarket() {
  const services = await renderApp(UK_EXAMPLE);
  services.storage.setString('collection/markets/record/damaged', DAMAGED_TEXT);
  await restartApp(services);
  return services;
}

test('a failed write is reported', async () => {
  await editWhileWritesFail();
  expect(screen.getByText(UNSAVED_TITLE)).toBeOnTheScreen();
});

test('a successful retry clears the report and saves the edit', async () => {
  const services = await editWhileWritesFail();
  services.storage.shouldFail = () => false;
  await pressControl('Try again');
  expect(screen.queryByText(UNSAVED_TITLE)).toBeNull();
  await restartApp(services);
  expect(screen.getByLabelText('Product name')).toHaveDisplayValue('Rioja');
});

test('a corrupt record is reported and the others still price', async () => {
  await startWithDamagedMarket();
  expect(screen.getByText(UNREADABLE_TITLE)).toBeOnTheScreen();
  expect(readFooterPrices()).toEqual(['£94.45', '£7.87', '£11.81']);
});

test('the report of a corrupt record can be dismissed', async () => {
  await startWithDamagedMarket();
  await pressControl('Dismiss');
  expect(screen.queryByText(UNREADABLE_TITLE)).toBeNull();
});

test('a corrupt record can be exported as it was found', async () => {
  const { share } = await startWithDamagedMarket();
  await openTab('Settings');
  await pressControl(/^Export unreadable data/);
  expect(JSON.parse(Buffer.from(share.sharedFiles[0].bytes))).toMatchObject([
    { text: DAMAGED_TEXT },
  ]);
});

test('the app starts when every storage operation fails', async () => {
  const storage = createFaultyStorage();
  storage.shouldFail = () => true;
  await renderApp({ services: { storage } });
  expect(screen.getByText(/could not be read|are not saved/)).toBeOnTheScreen();
});
