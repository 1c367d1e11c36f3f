import { screen } from '@testing-library/react-native';
import { createHostEndpoints } from '../../dev/hosts/endpoints';
import { startHosts } from '../../dev/hosts/startHosts';
import {
  NEW_YORK_EXAMPLE,
  NEW_YORK_MARKET,
  UK_MARKET,
} from '../helpers/examples';
import { readFooterPrices } from '../helpers/footer';
import {
  chooseOption,
  enterText,
  openTab,
  pressControl,
  renderApp,
  restartApp,
} from '../helpers/renderApp';

const LONDON = { ...UK_MARKET, name: 'London' };

// At 0.87 GBP to the euro, with the $12 freight converted to £8.92.
const LONDON_PRICES = /£128\.82£10\.74£16\.10/;

const getRow = name => screen.getByRole('button', { name });

async function openCompare() {
  await openTab('Markets');
  await pressControl('Compare markets');
}

async function renderCompare({ build, ...options } = {}) {
  const services = await renderApp({
    isPro: true,
    markets: [NEW_YORK_MARKET, LONDON],
    build: { ...NEW_YORK_EXAMPLE.build, ...build },
    ...options,
  });
  await openCompare();
  return services;
}

async function enterRate(pairLabel, rate) {
  await pressControl(pairLabel);
  enterText(pairLabel, rate);
  await pressControl('Use this rate');
}

test('a row shows the case, bottle and shelf prices of its market', async () => {
  await renderCompare();
  expect(getRow('New York')).toHaveTextContent(/\$200\.23\$16\.69\$24\.90/);
});

test('a market with no exchange rate says so and shows no price', async () => {
  await renderCompare();
  expect(getRow('London')).toHaveTextContent(
    'LondonGBP · no exchange rate yet',
  );
});

test('a rate entered by hand prices its market', async () => {
  await renderCompare();
  await enterRate('EUR → GBP', '0.87');
  expect(getRow('London')).toHaveTextContent(LONDON_PRICES);
});

test('a rate of zero is refused', async () => {
  await renderCompare();
  await enterRate('EUR → GBP', '0');
  expect(screen.getByText('Enter more than zero')).toBeOnTheScreen();
});

test('a rate and its date are remembered after a restart', async () => {
  const services = await renderCompare();
  await enterRate('EUR → GBP', '0.87');
  await restartApp(services);
  await openCompare();
  expect(getRow('EUR → GBP')).toHaveTextContent(/Manual · 15 Jan 20270\.8700/);
});

test('a rate for the current market’s currency reprices that market', async () => {
  await renderCompare({ build: { fxRate: null } });
  await enterRate('EUR → USD', '1.17');
  expect(getRow('New York')).toHaveTextContent(/\$24\.90/);
});

test('Get rate asks for the rate by hand when offline', async () => {
  await renderCompare();
  await pressControl('Get rate: London');
  expect(await screen.findByText('Offline, enter a rate')).toBeOnTheScreen();
  expect(screen.getByLabelText('EUR → GBP')).toBeOnTheScreen();
});

describe('with the ECB reachable', () => {
  let hosts;
  beforeAll(async () => {
    hosts = await startHosts({ port: 0 });
  });
  afterAll(() => hosts.stop());

  test('Get rate prices the market', async () => {
    const endpoints = createHostEndpoints(hosts.url, {
      ecbOutcome: 'valid',
      rateSetOutcome: 'notConfigured',
    });
    await renderCompare({ services: { endpoints } });
    await pressControl('Get rate: London');
    await screen.findByText('Exchange rate updated', {}, { timeout: 20_000 });
    expect(getRow('London')).toHaveTextContent(LONDON_PRICES);
  });
});

test('a missing tariff is entered from its row', async () => {
  await renderCompare({ build: { originCountry: 'LB' } });
  await pressControl('Enter rate: New York');
  enterText('Your rate', '10');
  await pressControl('Save rate');
  expect(getRow('New York')).toHaveTextContent(/\$\d+\.\d\d/);
});

test('an estimated market carries its badge', async () => {
  await renderCompare({
    markets: [NEW_YORK_MARKET, { country: 'US', state: 'IA' }],
    build: { category: 'spirits', productType: 'gin', abv: '40' },
  });
  expect(getRow('Iowa')).toHaveTextContent(/Estimate/);
});

test('tapping a row prices the build in that market', async () => {
  await renderCompare();
  await enterRate('EUR → GBP', '0.87');
  await pressControl('London');
  expect(readFooterPrices()[2]).toBe('£16.10');
});

test('a build with no cost asks for one', async () => {
  await renderCompare({ build: { price: null } });
  expect(screen.getByText('No price yet')).toBeOnTheScreen();
});

test('a stateside cost pays import duty in another country', async () => {
  await renderCompare({ build: { mode: 'stateside', originCountry: null } });
  await enterRate('EUR → GBP', '0.87');
  expect(getRow('London')).not.toHaveTextContent(/£/);

  await chooseOption('Origin', 'United States');
  // The UK charges £0.90 of customs duty on this case of US wine.
  expect(getRow('London')).toHaveTextContent(/£129\.72/);
});
