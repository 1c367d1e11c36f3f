import { STEP_SCHEDULE_RULES } from '../stepScheduleRules';
import {
  addCharge,
  addRateCharge,
  captureCustomsValue,
  getPercentBase,
} from './charges';
import { describePlannedStep } from './describePlannedStep';
import {
  addBuildInput,
  addRateInput,
  createLabel,
  getValueType,
} from './inputCells';
import { OPERATIONS } from './operations';

function addRateStep(context, planned, rate) {
  const { chain } = context;
  const rule = STEP_SCHEDULE_RULES[planned.schedule.kind];
  const description = describePlannedStep(planned, rate);
  if (rule.stage === 'customs') {
    captureCustomsValue(context);
  }
  if (rule.isShareOfRevenue) {
    chain.addStep(description, OPERATIONS.margin, {
      rate: addRateInput(chain, planned.schedule, rate),
    });
    return;
  }
  const subtotal = chain.addAmount(
    description,
    addRateCharge(context, planned, rate),
    rule.isCredit,
  );
  if (rule.isCredit) {
    context.guards.push({ cell: subtotal, field: 'price' });
  }
}

function addBuildStep({ chain, guards }, planned) {
  const isCredit = planned.step.kind === 'depletion';
  const field = isCredit ? 'depletionPerCase' : 'freightPerCase';
  const subtotal = chain.addAmount(
    describePlannedStep(planned),
    addBuildInput(chain.cellList, field),
    isCredit,
  );
  if (isCredit) {
    guards.push({ cell: subtotal, field });
  }
}

function addUserStep(context, planned) {
  const { chain } = context;
  const { step } = planned;
  const description = describePlannedStep(planned);
  const rate = chain.cellList.addCell({
    id: `value.${step.id}`,
    label: description.label,
    text: step.value ?? '0',
    valueType: getValueType(step.unit),
    unit: step.unit,
  });
  if (step.kind === 'margin') {
    const cost = chain.subtotal;
    context.lastMargin = {
      stepId: step.id,
      rate,
      cost,
      price: chain.addStep(description, OPERATIONS.margin, { rate }),
    };
  } else if (step.kind === 'markup' && step.unit === 'percent') {
    chain.addStep(description, OPERATIONS.markup, { rate });
  } else {
    const getBase = () =>
      getPercentBase(
        context,
        step.kind === 'duty' ? 'customsValue' : 'subtotal',
      );
    chain.addAmount(
      description,
      addCharge(context, description, rate, { getBase }),
    );
  }
}

function addPlannedStep(context, planned) {
  if (planned.step.kind === 'freight') {
    captureCustomsValue(context);
  }
  if (planned.skippedBecause) {
    context.chain.skipStep(describePlannedStep(planned));
  } else if (planned.schedule) {
    planned.rates.forEach(rate => addRateStep(context, planned, rate));
  } else if (planned.step.source === 'build') {
    addBuildStep(context, planned);
  } else {
    addUserStep(context, planned);
  }
}

/** A deal follows the last margin step, or else precedes the taxes on the wholesale price. */
function findDealIndex(plannedSteps) {
  const marginIndex = plannedSteps
    .map(planned => planned.step.kind)
    .lastIndexOf('margin');
  if (marginIndex !== -1) {
    return marginIndex + 1;
  }
  const taxIndex = plannedSteps.findIndex(
    ({ schedule }) =>
      schedule && STEP_SCHEDULE_RULES[schedule.kind].followsMargin,
  );
  return taxIndex === -1 ? plannedSteps.length : taxIndex;
}

function addDealStep({ chain, guards }) {
  const label = createLabel('deal');
  const amount = chain.cellList.addCell({
    id: 'dealDiscount',
    label,
    readText: build => build.deals[0].discountPerCase,
  });
  const subtotal = chain.addAmount(
    { id: 'deal', label, group: 'distributor' },
    amount,
    true,
  );
  guards.push({ cell: subtotal, field: 'discountPerCase' });
}

/**
 * Adds the market's steps to the chain. Returns the cells of the last margin,
 * and the `guards`: the subtotals that a credit could take below zero.
 */
export function addMarketSteps(chain, plan, { quantities, netFob, hasDeal }) {
  const context = {
    chain,
    plan,
    quantities,
    netFob,
    customsValue: null,
    lastMargin: null,
    guards: [],
  };
  const addSteps = plannedSteps =>
    plannedSteps.forEach(planned => addPlannedStep(context, planned));
  if (hasDeal) {
    const dealIndex = findDealIndex(plan.steps);
    addSteps(plan.steps.slice(0, dealIndex));
    addDealStep(context);
    addSteps(plan.steps.slice(dealIndex));
  } else {
    addSteps(plan.steps);
  }
  return { lastMargin: context.lastMargin, guards: context.guards };
}
