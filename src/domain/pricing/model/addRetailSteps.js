import { addRateInput, createLabel, createScheduleLabel } from './inputCells';
import { OPERATIONS, PRICE_ENDING_OPERATIONS } from './operations';

export const describeRateStep = ({ schedule, rate }) => ({
  id: schedule.id,
  label: createScheduleLabel(schedule),
  rateId: schedule.id,
  rates: [rate],
});

function addMinimumPrice(chain, { schedule, rate }, quantities) {
  return chain.addFormula({
    id: 'minimumPrice',
    label: createScheduleLabel(schedule),
    operation: schedule.roundsUp
      ? OPERATIONS.minimumPriceUp
      : OPERATIONS.minimumPriceHalfUp,
    terms: {
      quantity: quantities.getBottleAlcohol(),
      rate: addRateInput(chain, schedule, rate),
    },
  });
}

/** Returns the rates on the retail sale, each with its step's operation and terms. */
export function createRetailStage(chain, { retail }, { market, quantities }) {
  const createRateStep = (planned, operation) =>
    planned && {
      description: describeRateStep(planned),
      operation,
      terms: { rate: addRateInput(chain, planned.schedule, planned.rate) },
    };
  return {
    retailerFee: createRateStep(retail.retailerFee, OPERATIONS.margin),
    salesTax: createRateStep(retail.vat ?? retail.gst, OPERATIONS.markup),
    priceEnding: market.priceEnding,
    minimum: retail.minimumPrice && {
      description: describeRateStep(retail.minimumPrice),
      cell: addMinimumPrice(chain, retail.minimumPrice, quantities),
    },
  };
}

/** Takes a price before tax to the cells `{ unrounded, beforeMinimum, minimum, price }`. */
function addConsumerSteps(chain, stage, priceLabel) {
  [stage.retailerFee, stage.salesTax].forEach(
    step => step && chain.addStep(step.description, step.operation, step.terms),
  );
  const unrounded = chain.subtotal;
  if (stage.priceEnding) {
    chain.addStep(
      { id: 'priceEnding', label: createLabel('priceEnding') },
      PRICE_ENDING_OPERATIONS[stage.priceEnding],
    );
  }
  const beforeMinimum = chain.subtotal;
  if (stage.minimum) {
    chain.addStep(stage.minimum.description, OPERATIONS.atLeast, {
      minimum: stage.minimum.cell,
    });
  }
  const price = chain.addFormula({
    id: 'price',
    label: priceLabel,
    operation: OPERATIONS.round,
    terms: { subtotal: chain.subtotal },
  });
  return { unrounded, beforeMinimum, minimum: stage.minimum?.cell, price };
}

export function addTierSteps(bottleChain, tier, stage, { isListed }) {
  const chain = bottleChain.createBranch(`tier.${tier.id}.`, { isListed });
  const rate = chain.cellList.addCell({
    id: `gp.${tier.id}`,
    label: { ...createLabel('gpPercent'), tier },
    text: tier.gpPercent,
    valueType: 'percent',
  });
  chain.addStep(
    { id: 'retailGp', label: createLabel('retailGp') },
    OPERATIONS.margin,
    { rate },
  );
  return {
    tier,
    ...addConsumerSteps(chain, stage, { ...createLabel('tierPrice'), tier }),
  };
}

export function addListSteps(bottleChain, market, stage, { isListed }) {
  const chain = bottleChain.createBranch('list.', { isListed });
  const label = createLabel('onPremMultiple');
  const factor = chain.cellList.addCell({
    id: 'onPremMultiple',
    label,
    text: market.onPremMultiple,
    valueType: 'number',
  });
  chain.addStep({ id: 'multiple', label }, OPERATIONS.multiply, { factor });
  return addConsumerSteps(chain, stage, createLabel('listPrice'));
}
