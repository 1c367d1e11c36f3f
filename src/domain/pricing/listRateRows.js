import { Decimal, roundToCents } from '../numbers';
import { isInJurisdiction, listSchedules } from '../rates';
import { decimalArithmetic } from './arithmetic/decimalArithmetic';
import { createBuildInMarket } from './builds/createBuild';
import { validateBuild, validateProduct } from './builds/validateBuild';
import {
  applySchedule,
  hasActiveRates,
  hasScheduleStep,
  isStepSchedule,
  listOptionSchedules,
  setRateOption,
} from './markets/marketSchedules';
import { validateMarket } from './markets/validateMarket';
import { createEvaluator } from './model/cells';
import { getStepChange } from './model/createChain';
import { createModel } from './model/createModel';
import { createPlan, getSkipReason } from './plan/createPlan';
import { isControlSchedule, planStateControl } from './plan/planStateControl';
import {
  listOverrideUnits,
  resolveRates,
  selectOfficialRates,
} from './plan/resolveRates';
import { listRateBadges, toAppliedRate } from './result/badges';
import { priceCheckout } from './result/priceCheckout';

// These set a bound or a rounding rule, and are no charge on a case.
const UNCOSTED_KINDS = [
  'minimumPrice',
  'floorPrice',
  'minimumRetailMarkup',
  'roundingThreshold',
  'licenseeMarkup',
];

/** Returns a build whose volume taxes can be costed although its price is incomplete, or null. */
function createCostableBuild({ build, market }, rates) {
  const fieldErrors = validateBuild(build, market).filter(
    error => error.field !== 'originCountry',
  );
  if (fieldErrors.length === 0) {
    return build;
  }
  if (
    validateProduct(build).length > 0 ||
    rates.some(rate => rate.unit === 'percent')
  ) {
    return null;
  }
  const {
    category,
    productType,
    units,
    sizeMl,
    abv,
    originCountry,
    outlet,
    mode,
  } = build;
  return createBuildInMarket(market, {
    category,
    productType,
    units,
    sizeMl,
    abv,
    originCountry,
    outlet,
    mode,
    price: '1',
  });
}

function sumCaseCost(schedule, input) {
  const { build } = input;
  const model = createModel(input, createPlan(input));
  const getValue = createEvaluator(decimalArithmetic, build);
  const price = getValue(
    (build.outlet === 'retail' ? model.tiers[0] : model.list).price,
  );
  const checkoutTax = priceCheckout(
    model.plan.retail,
    price,
    input,
  )?.taxes.find(tax => tax.rateId === schedule.id);
  if (checkoutTax) {
    return roundToCents(new Decimal(checkoutTax.amount).times(build.units));
  }
  const costs = model.steps
    .filter(
      ({ description: { rates } }) =>
        rates?.length === 1 && rates[0].scheduleId === schedule.id,
    )
    .map(step =>
      getStepChange(step, getValue).times(
        step.scope === 'bottle' ? build.units : 1,
      ),
    );
  return costs.length === 0
    ? null
    : roundToCents(costs.reduce((total, cost) => total.plus(cost)));
}

/** Returns what the schedule adds to one case, or would add if it were not skipped. */
function getCostPerCase(schedule, rates, skippedBecause, input) {
  const build = createCostableBuild(input, rates);
  if (
    !build ||
    rates.length === 0 ||
    UNCOSTED_KINDS.includes(schedule.kind) ||
    validateMarket(input.market).length > 0
  ) {
    return null;
  }
  const market = applySchedule(input.market, {
    rateId: schedule.id,
    rateSet: input.rateSet,
  });
  return skippedBecause
    ? sumCaseCost(schedule, {
        ...input,
        build: { ...build, mode: 'direct' },
        market: { ...market, costIncludesExcise: false },
      })
    : sumCaseCost(schedule, { ...input, build, market });
}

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
