import { Decimal, isDecimalText } from '../../numbers';

const INVERSE_SIGNIFICANT_DIGITS = 6;

export const isUsableRate = rate => isDecimalText(rate) && Number(rate) > 0;

/** Returns the remembered `{ rate, source, date }` of a pair or of its inverse, or null. */
export function findExchangeRate(exchangeRates, from, to) {
  const direct = exchangeRates?.[`${from}/${to}`];
  if (isUsableRate(direct?.rate)) {
    return direct;
  }
  const inverse = exchangeRates?.[`${to}/${from}`];
  if (!isUsableRate(inverse?.rate)) {
    return null;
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
