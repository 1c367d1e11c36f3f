import { isInJurisdiction, listSchedules } from '../rates';
import { getCostPerCase } from './getCostPerCase';
import {
  hasActiveRates,
  hasScheduleStep,
  isStepSchedule,
  listOptionSchedules,
  setRateOption,
} from './markets/marketSchedules';
import { getSkipReason } from './plan/createPlan';
import { isControlSchedule, planStateControl } from './plan/planStateControl';
import {
  listOverrideUnits,
  resolveRates,
  selectOfficialRates,
} from './plan/resolveRates';
import { listRateBadges, toAppliedRate } from './result/badges';

function getStatus(rates, skippedBecause) {
  if (rates === null) {
    return 'notApplicable';
  }
  if (skippedBecause) {
    return 'skipped';
  }
  return rates.length === 0 ? 'missing' : 'charged';
}

function createRow(schedule, option, input) {
  const control = planStateControl(input);
  const officialRates = selectOfficialRates(schedule, input) ?? [];
  const isUnused = option
    ? officialRates.length > 0 &&
      !officialRates.some(rate => rate.optionId === option.id)
    : isControlSchedule(schedule) && !control?.constants[schedule.kind];
  const resolvedRates = isUnused ? null : resolveRates(schedule, input);
  const rates = resolvedRates ?? [];
  const skippedBecause =
    resolvedRates && isStepSchedule(schedule)
      ? getSkipReason(schedule, input, control)
      : null;
  return {
    id: option ? `${schedule.id}.${option.id}` : schedule.id,
    schedule,
    option,
    rates: rates.map(rate => toAppliedRate(rate, input.date)),
    officialRates: isUnused
      ? []
      : officialRates
          .filter(rate => rate.amount !== null)
          .map(rate => toAppliedRate(rate, input.date)),
    badge: listRateBadges(rates, input.date)[0] ?? null,
    status: getStatus(resolvedRates, skippedBecause),
    skippedBecause,
    costPerCase: getCostPerCase(schedule, rates, skippedBecause, input),
    isAutomatic: !isStepSchedule(schedule),
    isOverridden: rates.some(rate => rate.sourceKind === 'user'),
    unit: rates[0]?.unit ?? schedule.unit,
    units: listOverrideUnits(schedule),
  };
}

function listOptionRows(option, input) {
  const { market, rateSet } = input;
  const enabledMarket = setRateOption(market, {
    optionId: option.id,
    isEnabled: true,
    rateSet,
  });
  return listOptionSchedules(market, option.id, rateSet).map(schedule => ({
    ...createRow(schedule, option, { ...input, market: enabledMarket }),
    isApplied:
      market.rateOptionIds.includes(option.id) &&
      hasScheduleStep(market, schedule.id),
  }));
}

/** Returns a row for each default schedule of the market's jurisdiction, then for each optional rate. */
export function listRateRows(input) {
  const { market, rateSet } = input;
  const defaultRows = listSchedules(rateSet, market)
    .filter(schedule => hasActiveRates(schedule, rateSet))
    .map(schedule => ({
      ...createRow(schedule, null, input),
      isApplied:
        !isStepSchedule(schedule) || hasScheduleStep(market, schedule.id),
    }));
  const options = rateSet.options.filter(option =>
    isInJurisdiction(option, market),
  );
  return [
    ...defaultRows,
    ...options.flatMap(option => listOptionRows(option, input)),
  ];
}
