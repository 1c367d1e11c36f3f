import {
  deriveCrossRate,
  getPairKey,
  listUnpublishedCurrencies,
} from '../../domain/exchangeRates';
import { setExchangeRate } from '../../domain/pricing';

const CONVERSION_FIELDS = ['id', 'buyCurrency', 'marketCurrency', 'fxRate'];

/**
 * Fetches the ECB rate of each `{ from, to }` in `pairs` with one request,
 * remembers it, and sets it on the current build if that is the build's pair.
 * The reply never replaces a rate or a currency chosen after the request began.
 */
export async function fetchExchangeRates(stores, pairs) {
  const { build: initialBuild, editBuild } = stores.build.getState();
  const {
    exchangeRates: initialRates,
    fetchReferenceRates,
    saveExchangeRate,
  } = stores.exchangeRates.getState();
  const { referenceRates } = await fetchReferenceRates();
  if (!referenceRates) {
    return { ok: false };
  }

  const { build } = stores.build.getState();
  const { exchangeRates } = stores.exchangeRates.getState();
  const isBuildUnchanged = CONVERSION_FIELDS.every(
    field => build[field] === initialBuild[field],
  );
  for (const { from, to } of pairs) {
    const pairKey = getPairKey(from, to);
    const isSuperseded = exchangeRates[pairKey] !== initialRates[pairKey];
    const rate = deriveCrossRate(referenceRates, from, to);
    if (from === to || rate === null || isSuperseded) {
      continue;
    }
    const exchangeRate = { rate, source: 'ecb', date: referenceRates.date };
    saveExchangeRate({ from, to, ...exchangeRate });
    if (
      isBuildUnchanged &&
      pairKey === getPairKey(build.buyCurrency, build.marketCurrency)
    ) {
      editBuild(currentBuild => setExchangeRate(currentBuild, exchangeRate));
    }
  }
  return {
    ok: true,
    unpublishedCurrencies: listUnpublishedCurrencies(
      referenceRates,
      pairs.flatMap(({ from, to }) => [from, to]),
    ),
  };
}
