import { Decimal } from '../numbers';

export { getPairKey } from './pairKey';
export { parseReferenceRates } from './parseReferenceRates';

// The ECB quotes about 5 significant digits. A fixed number of decimal places
// would lose them on a weak currency: one yen is 0.00483333 pounds.
const CROSS_RATE_SIGNIFICANT_DIGITS = 6;
const MINIMUM_DECIMAL_PLACES = 4;

/** Returns those of `currencies` that `referenceRates` does not quote. */
export function listUnpublishedCurrencies(referenceRates, currencies) {
  return [...new Set(currencies)].filter(
    currency => !(currency in referenceRates.unitsPerEuro),
  );
}

/** Returns the units of `to` for one `from`, or null when either has no quote. */
export function deriveCrossRate({ unitsPerEuro }, from, to) {
  if (!unitsPerEuro[from] || !unitsPerEuro[to]) {
    return null;
  }
  const rate = new Decimal(unitsPerEuro[to])
    .dividedBy(unitsPerEuro[from])
    .toSignificantDigits(CROSS_RATE_SIGNIFICANT_DIGITS);
  return rate.toFixed(Math.max(MINIMUM_DECIMAL_PLACES, rate.decimalPlaces()));
}
