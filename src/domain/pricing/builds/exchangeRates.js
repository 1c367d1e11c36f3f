import { getPairKey } from '../../exchangeRates/pairKey';
import { Decimal, isDecimalText } from '../../numbers';
import { LIMITS } from '../constants';

const INVERSE_SIGNIFICANT_DIGITS = 6;

export const isUsableRate = rate =>
  isDecimalText(rate) && Number(rate) > 0 && Number(rate) <= LIMITS.fxRate.max;

/** Returns the remembered `{ rate, source, date }` of a pair or of its inverse, whichever is newer, or null. */
export function findExchangeRate(exchangeRates, from, to) {
  const [direct, inverse] = [getPairKey(from, to), getPairKey(to, from)]
    .map(pairKey => exchangeRates?.[pairKey])
    .map(entry => (isUsableRate(entry?.rate) ? entry : null));
  if (!inverse || (direct && (direct.date ?? '') >= (inverse.date ?? ''))) {
    return direct;
  }
  const rate = new Decimal(1)
    .dividedBy(inverse.rate)
    .toSignificantDigits(INVERSE_SIGNIFICANT_DIGITS)
    .toFixed();
  return { ...inverse, rate };
}

/** Returns the units of the market's currency per unit of purchase currency, or null. */
export function getPurchaseRate({ buyCurrency, marketCurrency, fxRate }) {
  if (buyCurrency === marketCurrency) {
    return '1';
  }
  return isUsableRate(fxRate) ? fxRate : null;
}

/** Replaces the build's FX fields with the remembered rate of its pair, or clears them. */
export function applyRememberedRate(build, exchangeRates) {
  const remembered =
    build.buyCurrency === build.marketCurrency
      ? null
      : findExchangeRate(
          exchangeRates,
          build.buyCurrency,
          build.marketCurrency,
        );
  return {
    ...build,
    fxRate: remembered?.rate ?? null,
    fxSource: remembered?.source ?? null,
    fxDate: remembered?.date ?? null,
  };
}

/** Returns the build's currency pair with its rate, source and date. */
export function getConversion(build) {
  return {
    from: build.buyCurrency,
    to: build.marketCurrency,
    rate: build.fxRate,
    source: build.fxSource,
    date: build.fxDate,
  };
}
