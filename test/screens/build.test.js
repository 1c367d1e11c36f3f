import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { NEW_YORK_EXAMPLE, UK_EXAMPLE } from '../helpers/examples';
import { NO_PRICES, readFooterPrices } from '../helpers/footer';
import {
  chooseOption,
  enterText,
  pressControl,
  renderApp,
  restartApp,
  selectOption,
} from '../helpers/renderApp';

const UK_PRICES = ['£94.45', '£7.87', '£11.81'];

describe('the price input', () => {
  test.each([
    ['£60', '£94.45'],
    ['60,00', '£94.45'],
    ['1.234,50', '£1,268.95'],
  ])('prices %s', async (typedText, casePrice) => {
    await renderApp(UK_EXAMPLE);
    enterText('Price', typedText);
    expect(readFooterPrices()[0]).toBe(casePrice);
  });

  test.each(['', '.', '6,0,', 'abc', '-5'])(
    'shows no price for %j',
    async typedText => {
      await renderApp(UK_EXAMPLE);
      enterText('Price', typedText);
      expect(readFooterPrices()).toEqual(NO_PRICES);
    },
  );

  test('names both readings of an ambiguous number', async () => {
    await renderApp(UK_EXAMPLE);
    enterText('Price', '1,250');
    expect(screen.getByRole('alert')).toHaveTextContent(/1250 or 1\.250/);
  });

  test('shows no price for an amount in another currency', async () => {
    await renderApp(UK_EXAMPLE);
    enterText('Price', '€60');
    expect(readFooterPrices()).toEqual(NO_PRICES);
  });

  test('accepts that amount once its currency is chosen', async () => {
    await renderApp(UK_EXAMPLE);
    enterText('Price', '€60');
    await chooseOption('Currency', 'EUR');
    enterText('EUR → GBP', '1');
    await selectOption('In-country');
    expect(readFooterPrices()).toEqual(UK_PRICES);
  });

  test('keeps invalid text through a restart', async () => {
    const services = await renderApp(UK_EXAMPLE);
    enterText('Price', '6,0,');
    await restartApp(services);
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('6,0,');
  });

  test('multiplies a price per bottle by the units', async () => {
    await renderApp(UK_EXAMPLE);
    await pressControl(/^Price is per case/);
    enterText('Price', '5');
    expect(readFooterPrices()).toEqual(UK_PRICES);
  });
});

describe('the pack input', () => {
  test('prices trade notation', async () => {
    await renderApp(UK_EXAMPLE);
    enterText('Pack', '6x150cl');
    expect(readFooterPrices()).toEqual(['£94.45', '£15.74', '£23.61']);
  });

  test('shows no price while the pack is half typed', async () => {
    await renderApp(UK_EXAMPLE);
    enterText('Pack', '6x');
    expect(readFooterPrices()).toEqual(NO_PRICES);
  });
});

test('removing a discount keeps the later one', async () => {
  await renderApp(NEW_YORK_EXAMPLE);
  await pressControl('Remove discount 1');
  expect(screen.getByLabelText('Discount 1')).toHaveDisplayValue('2');
});

test('an out-of-range strength is explained at its input', async () => {
  await renderApp(UK_EXAMPLE);
  enterText('ABV', '95');
  expect(screen.getByRole('alert')).toHaveTextContent(/0\.5.*80/);
});

test('a foreign currency gives no price until it has a rate', async () => {
  await renderApp(UK_EXAMPLE);
  await chooseOption('Currency', 'EUR');
  expect(readFooterPrices()).toEqual(NO_PRICES);
});

test('a foreign currency switches to direct import and says so', async () => {
  await renderApp(UK_EXAMPLE);
  await chooseOption('Currency', 'EUR');
  expect(screen.getByRole('radio', { name: 'Direct import' })).toBeChecked();
  expect(screen.getByText(/^Switched to direct import/)).toBeOnTheScreen();
});

test('a mode chosen by hand is preserved with a foreign currency', async () => {
  await renderApp(UK_EXAMPLE);
  await selectOption('Direct import');
  await selectOption('In-country');
  await chooseOption('Currency', 'EUR');
  expect(screen.getByRole('radio', { name: 'In-country' })).toBeChecked();
});

test('the wine list shows the bottle at the market multiple', async () => {
  await renderApp(UK_EXAMPLE);
  await selectOption('Wine list');
  expect(readFooterPrices()[2]).toBe('£28.33');
});

test('the wine list prices a glass of the entered size', async () => {
  await renderApp(UK_EXAMPLE);
  await selectOption('Wine list');
  enterText('Glass size', '250');
  expect(await screen.findByText('£9.44')).toBeOnTheScreen();
});

test('an FX buffer is a step of its own in Details', async () => {
  await renderApp(NEW_YORK_EXAMPLE);
  enterText('FX buffer', '3');
  await pressControl('Details');
  expect(screen.getByText('+$3.39')).toBeOnTheScreen();
});

test('undo brings back the build that New build cleared', async () => {
  await renderApp(UK_EXAMPLE);
  await pressControl('Start a new build');
  expect(readFooterPrices()).toEqual(NO_PRICES);
  await pressControl('Undo');
  expect(readFooterPrices()).toEqual(UK_PRICES);
});

test('a dated rate applies when the app returns on that date', async () => {
  AppState.addEventListener.mockClear();
  const { clock } = await renderApp(UK_EXAMPLE);

  clock.setNow(new Date('2027-02-01T08:00:00'));
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener('active'),
    ),
  );

  expect(readFooterPrices()).toEqual(['£96.01', '£8.00', '£12.00']);
});

test('a failed copy is reported', async () => {
  const copyText = () => Promise.reject(new Error('The clipboard is locked.'));
  await renderApp({ ...UK_EXAMPLE, services: { clipboard: { copyText } } });
  await pressControl(/^Copy case price/);
  expect(screen.getByText(/could not be copied/)).toBeOnTheScreen();
});

test('Details shows each step with its formula and output', async () => {
  await renderApp(NEW_YORK_EXAMPLE);
  await pressControl('Details');
  expect(
    screen.getByRole('button', { name: /Customs duty/ }),
  ).toHaveTextContent(/9 L × \$0\.063.*\$125\.63\+\$0\.57/);
});

test('typing withdraws the offer to undo New build', async () => {
  await renderApp(UK_EXAMPLE);
  await pressControl('Start a new build');
  enterText('Price', '72');
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('the footer warns when an import is priced without excise', async () => {
  await renderApp({
    markets: [{ country: 'UK', costStart: 'dutyPaid' }],
    build: { price: '60', mode: 'direct', originCountry: 'FR' },
  });
  expect(screen.getByText(/so no excise is added/)).toBeOnTheScreen();
});
