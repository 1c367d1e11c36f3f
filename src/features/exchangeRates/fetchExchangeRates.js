import {
  deriveCrossRate,
  getPairKey,
  listUnpublishedCurrencies,
} from '../../domain/exchangeRates';
import { setExchangeRate } from '../../domain/pricing';

const EXCHANGE_FIELDS = ['id', 'buyCurrency', 'marketCurrency', 'fxRate'];

/** Requests the ECB file, and notes whether the build's conversion changed meanwhile. */
async function fetchWhileWatchingBuild(stores) {
  let isStale = false;
  const unsubscribe = stores.build.subscribe((state, previousState) => {
    isStale ||= EXCHANGE_FIELDS.some(
      field => state.build[field] !== previousState.build[field],
    );
  });
  const { referenceRates } = await stores.exchangeRates
    .getState()
    .fetchReferenceRates();
  unsubscribe();
  return { referenceRates, isStale };
}

/**
 * Fetches the ECB rate of each `{ from, to }` in `pairs` with one request,
 * remembers it, and sets it on the current build if that is the build's pair.
 * The reply never replaces a rate or a currency chosen after the request began;
 * `isStale` is true when that happened on the build.
 */
export async function fetchExchangeRates(stores, pairs) {
  const { build, editBuild } = stores.build.getState();
  const { exchangeRates: initialRates, rememberExchangeRate } =
    stores.exchangeRates.getState();
  const { referenceRates, isStale } = await fetchWhileWatchingBuild(stores);
  if (!referenceRates) {
    return { ok: false, isStale };
  }

  const { exchangeRates } = stores.exchangeRates.getState();
  for (const { from, to } of pairs) {
    const pairKey = getPairKey(from, to);
    const isBuildPair =
      from === build.buyCurrency && to === build.marketCurrency;
    const isSuperseded = isBuildPair
      ? isStale
      : exchangeRates[pairKey] !== initialRates[pairKey];
    const rate = deriveCrossRate(referenceRates, from, to);
    if (from === to || rate === null || isSuperseded) {
      continue;
    }
    const exchangeRate = { rate, source: 'ecb', date: referenceRates.date };
    rememberExchangeRate({ from, to, ...exchangeRate });
    if (isBuildPair) {
      editBuild(currentBuild => setExchangeRate(currentBuild, exchangeRate));
    }
  }
  return {
    ok: true,
    isStale,
    unpublishedCurrencies: listUnpublishedCurrencies(
      referenceRates,
      pairs.flatMap(({ from, to }) => [from, to]),
    ),
  };
}
