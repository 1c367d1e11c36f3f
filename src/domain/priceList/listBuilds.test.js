import { createMarket } from '../pricing';
import { bundledRateSet as rateSet } from '../rates';
import { createListBuild, createListTerms, getListTerms } from '.';

const ukMarket = createMarket({ country: 'UK', rateSet });
const irishMarket = createMarket({ country: 'IE', rateSet });
const ROW = { name: 'Rioja', price: '60', originCountry: null, status: 'ok' };

function getBuilds(rows, { market = ukMarket, terms } = {}) {
  const list = { rows, terms: { ...createListTerms(ukMarket), ...terms } };
  const exchangeRates = {
    'GBP/EUR': { rate: '1.15', source: 'manual', date: '2027-01-15' },
  };
  const listTerms = getListTerms({ list, market, exchangeRates });
  return rows.map(row => createListBuild(listTerms, row));
}

test("keeps the supplier's currency when the list moves to another market", () => {
  expect(getBuilds([ROW], { market: irishMarket })).toMatchObject([
    { price: '60', buyCurrency: 'GBP', fxRate: '1.15', marketCurrency: 'EUR' },
  ]);
});

test("gives the terms' origin only to rows without one", () => {
  const builds = getBuilds([ROW, { ...ROW, originCountry: 'IT' }], {
    terms: { originCountry: 'ES' },
  });
  expect(builds.map(build => build.originCountry)).toEqual(['ES', 'IT']);
});

test('terms without an FX rate take the remembered one', () => {
  expect(getBuilds([ROW], { terms: { buyCurrency: 'EUR' } })).toMatchObject([
    { fxRate: '0.869565' },
  ]);
});
