import {
  findSchedule,
  isDomesticOrigin,
  listSchedules,
  RETAIL_SCHEDULE_KINDS,
} from '../../rates';
import { createError } from '../checkNumber';
import { STEP_SCHEDULE_RULES } from '../stepScheduleRules';
import { planStateControl } from './planStateControl';
import { createMissingRateError, resolveRates } from './resolveRates';

/** Returns why a step schedule is not charged on the build, or null. */
export function getSkipReason(schedule, { build, market }, control) {
  const { stage } = STEP_SCHEDULE_RULES[schedule.kind];
  if (
    build.mode === 'stateside' &&
    (stage === 'customs' || stage === 'federalExcise')
  ) {
    return 'alreadyInPrice';
  }
  if (stage === 'customs') {
    return isDomesticOrigin(build.originCountry, market.country)
      ? 'domesticOrigin'
      : null;
  }
  if (market.costIncludesExcise) {
    return 'dutyPaid';
  }
  return stage === 'state' && control?.hasFormula ? 'stateSetsPrice' : null;
}

function planStep(step, index, { input, control, errors }) {
  if (!step.rateId) {
    return {
      step,
      schedule: null,
      rates: [],
      skippedBecause:
        step.isWholesaleMargin && control ? 'stateSetsPrice' : null,
    };
  }
  const schedule = findSchedule(input.rateSet, step.rateId);
  if (!schedule) {
    errors.push(createError(`market.steps.${index}.rateId`, 'unknownSchedule'));
    return null;
  }
  const rates = resolveRates(schedule, input);
  if (rates === null) {
    return null;
  }
  const skippedBecause = getSkipReason(schedule, input, control);
  if (!skippedBecause && rates.length === 0) {
    errors.push(createMissingRateError('missingRate', schedule, input.build));
  }
  return { step, schedule, rates: skippedBecause ? [] : rates, skippedBecause };
}

/** Returns `{ schedule, rate }` by kind for the schedules on the retail sale. */
function planRetailRates(input, errors) {
  const retail = {};
  listSchedules(input.rateSet, input.market).forEach(schedule => {
    const rates = RETAIL_SCHEDULE_KINDS.includes(schedule.kind)
      ? resolveRates(schedule, input)
      : null;
    if (rates?.length === 0) {
      errors.push(createMissingRateError('missingRate', schedule, input.build));
    } else if (rates) {
      retail[schedule.kind] = { schedule, rate: rates[0] };
    }
  });
  return retail;
}

/**
 * Selects every rate for a build, and decides which steps are skipped. A plan
 * does not depend on the build's price or on any other amount.
 */
export function createPlan(input) {
  const control = planStateControl(input);
  const errors = control ? control.errors.slice() : [];
  const context = { input, control, errors };
  const steps = input.market.steps
    .map((step, index) => planStep(step, index, context))
    .filter(Boolean);
  return { steps, control, retail: planRetailRates(input, errors), errors };
}
