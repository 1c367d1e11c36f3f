import { isDecimalText } from '../../numbers';
import {
  listScheduleRates,
  RATE_UNITS,
  selectRates,
  truncateAbv,
} from '../../rates';
import { createError } from '../checkNumber';
import { DEFAULT_ABV } from '../constants';
import { STEP_SCHEDULE_RULES } from '../stepScheduleRules';
import { isOverrideInScope } from './overrideScope';

function getBandAbv(schedule, build) {
  const abv = isDecimalText(build.abv)
    ? build.abv
    : DEFAULT_ABV[build.category];
  return schedule.truncatesAbv ? truncateAbv(abv) : Number(abv);
}

/** Returns the result of `selectRates` for a build, which may be incomplete. */
export function selectOfficialRates(
  schedule,
  { build, market, rateSet, date },
) {
  return selectRates(listScheduleRates(rateSet, schedule.id), {
    category: build.category,
    productType: build.productType,
    abv: getBandAbv(schedule, build),
    sizeMl: build.sizeMl,
    originCountry: build.originCountry,
    outlet: build.outlet,
    optionIds: market.rateOptionIds,
    date,
  });
}

export function createUserRate(schedule, { amount, unit }, market) {
  return {
    id: `${schedule.id};user`,
    scheduleId: schedule.id,
    country: schedule.country,
    state: schedule.state,
    kind: schedule.kind,
    currency: market.currency,
    amount,
    unit,
    source: null,
    sourceUrl: null,
    sourceKind: 'user',
    sourceAsOf: null,
    checkedOn: null,
    verified: false,
    estimate: false,
  };
}

function findOverride(schedule, isGap, { build, market }) {
  const overrides = market.rateOverrides.filter(
    override =>
      override.rateId === schedule.id && isOverrideInScope(override, build),
  );
  return (
    (isGap && overrides.find(override => override.fillsGap)) ||
    overrides.find(override => !override.fillsGap)
  );
}

/**
 * Returns the rates that a schedule charges, with the user's amount in place of
 * the official ones: null when the schedule does not concern the build, and an
 * empty array when its amount is unknown.
 */
export function resolveRates(schedule, input) {
  const officialRates = selectOfficialRates(schedule, input);
  if (officialRates === null) {
    return null;
  }
  const override = findOverride(schedule, officialRates.length === 0, input);
  if (!override) {
    return officialRates.filter(rate => rate.amount !== null);
  }
  return [
    {
      ...createUserRate(schedule, override, input.market),
      isInclusiveOfDuty: officialRates.some(rate => rate.isInclusiveOfDuty),
      importProhibitedFrom: officialRates.find(
        rate => rate.importProhibitedFrom,
      )?.importProhibitedFrom,
    },
  ];
}

/** Returns the units in which the user may enter an amount for a schedule. */
export function listOverrideUnits(schedule) {
  const rule = STEP_SCHEDULE_RULES[schedule.kind];
  if (!rule || rule.isPercentOnly) {
    return [schedule.unit];
  }
  const usUnits = ['perGallon', 'perProofGallon', 'perProofLitre'];
  const excludedUnits = [
    ...(schedule.country === 'US' ? ['perHectolitre', 'perLAA'] : usUnits),
    ...(rule.stage === 'customs' ? [] : ['percent']),
  ];
  return RATE_UNITS.filter(unit => !excludedUnits.includes(unit));
}

export function createMissingRateError(code, schedule, build) {
  return createError('rate', code, {
    rateId: schedule.id,
    kind: schedule.kind,
    country: schedule.country,
    state: schedule.state,
    locality: schedule.locality,
    category: build.category,
    originCountry: build.originCountry,
    unit: schedule.unit,
    units: listOverrideUnits(schedule),
  });
}
