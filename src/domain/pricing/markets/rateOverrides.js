import { findSchedule } from '../../rates';
import { getOverrideScope, isOverrideInScope } from '../plan/overrideScope';
import { selectOfficialRates } from '../plan/resolveRates';

/** Removes the user's amount for a schedule from the goods of `build`. */
export function resetRateOverride(market, { rateId, build }) {
  return {
    ...market,
    rateOverrides: market.rateOverrides.filter(
      override =>
        override.rateId !== rateId || !isOverrideInScope(override, build),
    ),
  };
}

/**
 * Stores the user's amount for a schedule. An amount entered where no row
 * covers the build fills that gap only, and leaves covered goods unchanged.
 */
export function setRateOverride(
  market,
  { rateId, amount, unit, build, rateSet, date },
) {
  const schedule = findSchedule(rateSet, rateId);
  const officialRates = selectOfficialRates(schedule, {
    build,
    market,
    rateSet,
    date,
  });
  const override = {
    rateId,
    ...getOverrideScope(schedule, build),
    amount,
    unit: unit ?? officialRates?.[0]?.unit ?? schedule.unit,
    fillsGap: officialRates?.length === 0,
  };
  const isReplaced = other =>
    ['rateId', 'category', 'originCountry', 'fillsGap'].every(
      field => other[field] === override[field],
    );
  return {
    ...market,
    rateOverrides: [
      ...market.rateOverrides.filter(other => !isReplaced(other)),
      override,
    ],
  };
}
