import { isDecimalText } from '../../domain/numbers';

/** Returns the conversion of a comparison row, or null if it needs none. */
export function getCurrencyPair({ build, market }) {
  if (build.buyCurrency === market.currency) {
    return null;
  }
  return {
    from: build.buyCurrency,
    to: market.currency,
    rate: isDecimalText(build.fxRate) ? build.fxRate : null,
    source: build.fxSource,
    date: build.fxDate,
  };
}

/** Returns each distinct conversion of `rows`, in row order. */
export function listCurrencyPairs(rows) {
  const pairs = rows.map(getCurrencyPair).filter(Boolean);
  return [...new Map(pairs.map(pair => [pair.to, pair])).values()];
}
