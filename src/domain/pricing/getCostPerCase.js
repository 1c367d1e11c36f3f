import { Decimal, roundToCents } from '../numbers';
import { decimalArithmetic } from './arithmetic/decimalArithmetic';
import { createBuildInMarket } from './builds/createBuild';
import { validateBuild, validateProduct } from './builds/validateBuild';
import { applySchedule } from './markets/marketSchedules';
import { validateMarket } from './markets/validateMarket';
import { createEvaluator } from './model/cells';
import { getStepChange } from './model/createChain';
import { createModel } from './model/createModel';
import { createPlan } from './plan/createPlan';
import { isControlSchedule } from './plan/planStateControl';
import { priceCheckout } from './result/priceCheckout';

// These set a bound or a rounding rule, and are no charge on a case.
const UNCOSTED_KINDS = [
  'minimumPrice',
  'floorPrice',
  'minimumRetailMarkup',
  'roundingThreshold',
  'licenseeMarkup',
  'markupThreshold',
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

/** A control constant can appear again in the licensee's price; its first step is its cost. */
function findScheduleSteps(model, schedule) {
  const steps = model.steps.filter(step =>
    step.description.rates?.some(rate => rate.scheduleId === schedule.id),
  );
  return isControlSchedule(schedule) ? steps.slice(0, 1) : steps;
}

/** In a step with several rates, one rate costs what the step would lose without it. */
function getRateCost(step, schedule, { getValue, build }) {
  if (step.description.rates.length === 1) {
    return getStepChange(step, getValue);
  }
  const rateCell = Object.values(step.output.terms).find(
    cell => cell.rate?.scheduleId === schedule.id,
  );
  const presetValues = [];
  presetValues[rateCell.index] = decimalArithmetic.constant('0');
  const cost = getValue(step.output).minus(
    createEvaluator(decimalArithmetic, build, presetValues)(step.output),
  );
  // The markup on a fixed charge is the cost of that markup, not of the charge.
  return rateCell.unit === 'perCase' && !cost.isZero()
    ? getValue(rateCell)
    : cost;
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
  const costs = findScheduleSteps(model, schedule).map(step =>
    getRateCost(step, schedule, { getValue, build }).times(
      step.scope === 'bottle' ? build.units : 1,
    ),
  );
  return costs.length === 0
    ? null
    : roundToCents(costs.reduce((total, cost) => total.plus(cost)));
}

/** Returns what the schedule adds to one case, or would add if it were not skipped. */
export function getCostPerCase(schedule, rates, skippedBecause, input) {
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
