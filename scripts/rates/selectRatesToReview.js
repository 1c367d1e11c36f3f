import { addDays } from '../../src/domain/dates';

const EXPIRY_WINDOW_DAY_COUNT = 14;
const MAX_CHECK_AGE_DAY_COUNT = 365;

// A rate's id lists its schedule and conditions, and ends with its start date.
const getScope = rate => rate.id.split(';effectiveFrom=')[0];

function hasSuccessor(rate, rates) {
  return rates.some(
    candidate =>
      candidate.effectiveFrom === addDays(rate.effectiveTo, 1) &&
      getScope(candidate) === getScope(rate),
  );
}

/**
 * Returns the rates that expire within 14 days of `date` or have expired with
 * no successor, and the rates in use that were checked over a year before it.
 */
export function selectRatesToReview({ rates }, date) {
  const lastExpiryDate = addDays(date, EXPIRY_WINDOW_DAY_COUNT);
  const oldestCheckDate = addDays(date, -MAX_CHECK_AGE_DAY_COUNT);
  const ratesInUse = rates.filter(
    rate => !(rate.effectiveTo < date && hasSuccessor(rate, rates)),
  );
  return {
    expiringRates: ratesInUse
      .filter(rate => rate.effectiveTo && rate.effectiveTo <= lastExpiryDate)
      .map(rate => ({ ...rate, hasSuccessor: hasSuccessor(rate, rates) })),
    staleRates: ratesInUse.filter(rate => rate.checkedOn < oldestCheckDate),
  };
}
