import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/createFakeServices';
import { readFooterPrices } from '../helpers/footer';
import {
  chooseOption,
  enterText,
  pressControl,
  renderApp,
  selectOption,
} from '../helpers/renderApp';

function renderInRegion(deviceCountry, options) {
  const locale = {
    ...createFakeServices().locale,
    getCountry: () => deviceCountry,
  };
  return renderApp({ ...options, services: { locale } });
}

async function startAndEnterPrice(price) {
  await pressControl('Start pricing');
  enterText('Price', price);
}

test.each([
  ['GB', 'United Kingdom'],
  ['NZ', 'New Zealand'],
  ['FR', 'Choose'],
])('a device in %s starts with the country "%s"', async (region, expected) => {
  await renderInRegion(region);

  expect(screen.getByLabelText(`Country: ${expected}`)).toBeOnTheScreen();
});

test('a market is not created without a country', async () => {
  await renderInRegion('FR');

  await pressControl('Start pricing');

  expect(screen.getByText('Choose a country')).toBeOnTheScreen();
});

test('a US market is not created without a state', async () => {
  await renderInRegion('US');

  await pressControl('Start pricing');

  expect(screen.getByText('Choose a state')).toBeOnTheScreen();
});

test('a GP out of range is refused at its field', async () => {
  await renderInRegion('GB');

  enterText('Retailer GP', '96');
  await pressControl('Start pricing');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter 0 to 95');
});

test('a wholesale margin that is not a number is refused', async () => {
  await renderInRegion('GB');

  enterText('Wholesale margin', '2,5,');
  await pressControl('Start pricing');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number.');
});

test('a blank wholesale margin is zero', async () => {
  await renderInRegion('GB');
  enterText('Retailer GP', '20');

  await startAndEnterPrice('60');

  expect(readFooterPrices()).toEqual(['£94.45', '£7.87', '£11.81']);
});

test('a duty-paid market adds no duty', async () => {
  await renderInRegion('GB');
  await selectOption('Duty paid');

  await startAndEnterPrice('60');

  expect(readFooterPrices()[0]).toBe('£60.00');
});

test('a market that starts at origin prices by direct import', async () => {
  await renderInRegion('GB');
  await selectOption('At origin');

  await pressControl('Start pricing');

  expect(screen.getByRole('radio', { name: 'Direct import' })).toBeChecked();
});

test('a Scottish market applies the minimum unit price', async () => {
  await renderInRegion('GB');
  await chooseOption('Nation', 'Scotland');

  await startAndEnterPrice('1');

  // 9.375 units at 65p, rounded up.
  expect(readFooterPrices()[2]).toBe('£6.10');
});

test('a Utah market prices with the freight and handling entered', async () => {
  await renderInRegion('US', { isPro: true });
  await chooseOption('State', 'Utah');
  enterText('State freight and handling', '12');

  await startAndEnterPrice('108');

  // $10 a bottle, plus the 88.5% markup.
  expect(readFooterPrices()[2]).toBe('$18.85');
});

test('a control state says which goods need Pro', async () => {
  await renderInRegion('US');

  await chooseOption('State', 'North Carolina');

  expect(screen.getByText(/Pricing spirits there needs Pro/)).toBeOnTheScreen();
});

test('a user with an existing library can go to Settings', async () => {
  await renderApp();

  await pressControl(/Already use Shelfward/);

  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
});

test('in the US, a cost before excise is said to include federal tax', async () => {
  await renderInRegion('US');

  expect(screen.getByText(/Stateside, federal tax paid/)).toBeOnTheScreen();
});
