import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { NEW_YORK_EXAMPLE } from '../../../test/helpers/examples';
import { seedStorage } from '../../../test/helpers/seedStorage';
import { setUpHosts } from '../../../test/helpers/setUpHosts';
import { createStores } from '../../stores/createStores';
import { fetchExchangeRates } from './fetchExchangeRates';

const EUR_TO_USD = { from: 'EUR', to: 'USD' };
const EUR_TO_GBP = { from: 'EUR', to: 'GBP' };

const hosts = setUpHosts();

function createSeededStores(ecbOutcome = 'valid') {
  const services = {
    ...createFakeServices(),
    endpoints: hosts.createEcbEndpoints(ecbOutcome),
  };
  seedStorage(services, NEW_YORK_EXAMPLE);
  return createStores(services);
}

const getRememberedRates = stores =>
  stores.exchangeRates.getState().exchangeRates;

test('one request supplies every pair', async () => {
  const stores = createSeededStores();

  await fetchExchangeRates(stores, [EUR_TO_USD, EUR_TO_GBP]);

  expect(hosts.getRequestPaths()).toHaveLength(1);
  expect(getRememberedRates(stores)).toEqual({
    'EUR/USD': { rate: '1.1700', source: 'ecb', date: '2027-01-08' },
    'EUR/GBP': { rate: '0.8700', source: 'ecb', date: '2027-01-08' },
  });
});

test.each([
  [EUR_TO_USD, 'ecb'],
  [EUR_TO_GBP, 'manual'],
])(
  'fetching %j leaves a EUR/USD build with the source %s',
  async (pair, source) => {
    const stores = createSeededStores();

    await fetchExchangeRates(stores, [pair]);

    expect(stores.build.getState().build.fxSource).toBe(source);
  },
);

test('a rate remembered during the request is kept', async () => {
  const stores = createSeededStores();
  const request = fetchExchangeRates(stores, [EUR_TO_GBP]);

  stores.exchangeRates
    .getState()
    .saveExchangeRate({ ...EUR_TO_GBP, rate: '0.9', source: 'manual' });
  await request;

  expect(getRememberedRates(stores)['EUR/GBP'].rate).toBe('0.9');
});

test('a rate set on the build during the request is kept', async () => {
  const stores = createSeededStores();
  const request = fetchExchangeRates(stores, [EUR_TO_USD]);

  stores.build.getState().updateBuild({ fxRate: '1.25' });
  await request;

  expect(stores.build.getState().build.fxRate).toBe('1.25');
});

test('an unpublished currency is reported', async () => {
  const outcome = await fetchExchangeRates(createSeededStores(), [
    { from: 'ARS', to: 'USD' },
  ]);

  expect(outcome).toEqual({ ok: true, unpublishedCurrencies: ['ARS'] });
});

test('a failed request resolves to a failure', async () => {
  const stores = createSeededStores('offline');

  expect(await fetchExchangeRates(stores, [EUR_TO_USD])).toEqual({ ok: false });
});
