import { Decimal, isDecimalText } from '../../numbers';
import { findSchedule, isInJurisdiction } from '../../rates';
import { findExchangeRate } from '../builds/exchangeRates';
import { getMarketCurrency, getStateType } from '../jurisdictions';
import { applySchedules, listDefaultSchedules } from './marketSchedules';

const CONVERTED_DECIMAL_PLACES = 4;

/** Converts a fixed amount, or clears it when `rate` is unknown. */
function convertStep(step, rate) {
  if (step.unit === 'percent' || !isDecimalText(step.value)) {
    return step;
  }
  const value = rate
    ? new Decimal(step.value)
        .times(rate)
        .toDecimalPlaces(CONVERTED_DECIMAL_PLACES)
        .toFixed()
    : null;
  return { ...step, value };
}

/** Replaces the old jurisdiction's rate steps, options and overrides with the new one's defaults. */
export function setJurisdiction(
  market,
  { country, state = null, rateSet, exchangeRates },
) {
  const location = { country, state };
  const currency = getMarketCurrency(country);
  const exchangeRate = findExchangeRate(
    exchangeRates,
    market.currency,
    currency,
  )?.rate;
  const isKept = record =>
    record !== undefined && isInJurisdiction(record, location);
  const isScheduleKept = rateId => isKept(findSchedule(rateSet, rateId));
  const moved = {
    ...market,
    ...location,
    currency,
    stateType: getStateType(country, state),
    steps: market.steps
      .filter(step => !step.rateId || isScheduleKept(step.rateId))
      .map(step =>
        currency === market.currency ? step : convertStep(step, exchangeRate),
      ),
    rateOptionIds: market.rateOptionIds.filter(id =>
      isKept(rateSet.options.find(option => option.id === id)),
    ),
    rateOverrides: market.rateOverrides.filter(override =>
      isScheduleKept(override.rateId),
    ),
  };
  const newSchedules = listDefaultSchedules(moved, rateSet).filter(
    schedule => !isInJurisdiction(schedule, market),
  );
  return applySchedules(moved, newSchedules, rateSet);
}
