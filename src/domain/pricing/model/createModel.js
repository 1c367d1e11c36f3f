import { listScheduleRates, listSchedules } from '../../rates';
import { addControlSteps } from '../controlStates/addControlSteps';
import { createPlan } from '../plan/createPlan';
import { addCostSteps } from './addCostSteps';
import { addMarketSteps } from './addMarketSteps';
import {
  addListSteps,
  addTierSteps,
  createRetailStage,
} from './addRetailSteps';
import { createCellList } from './cells';
import { createChain } from './createChain';
import { createLabel, createQuantities } from './inputCells';
import { OPERATIONS } from './operations';

function addRoundedPrice(chain, id, subtotal) {
  return chain.addFormula({
    id,
    label: createLabel(id),
    operation: OPERATIONS.round,
    terms: { subtotal },
  });
}

/** Adds the steps to the price that a store or restaurant pays, and returns their cells. */
function addWholesaleSteps(chain, plan, context) {
  const { lastMargin, guards } = addMarketSteps(chain, plan, context);
  const landedCost = lastMargin?.cost ?? chain.subtotal;
  const { caseCost, stateShelf, stateMinimum } = addControlSteps(
    chain,
    plan.control,
    context,
  );
  const stage = createRetailStage(chain, plan, context);
  return {
    chain,
    plan,
    stage,
    lastMargin,
    guards,
    landedCost,
    caseCost,
    bottleCost: chain.subtotal,
    stateShelf,
    stateMinimum,
  };
}

function addShelfPrices(
  { chain, stage, stateShelf, stateMinimum },
  market,
  { isListed },
) {
  if (stateShelf) {
    return [stateShelf];
  }
  const tierStage = stateMinimum ? { ...stage, minimum: stateMinimum } : stage;
  return market.gpTiers.map((tier, index) =>
    addTierSteps(chain, tier, tierStage, { isListed: isListed && index === 0 }),
  );
}

const CHECKOUT_KINDS = ['retailTax', 'retailVolumeTax'];

/** Returns true when stores and restaurants pay different taxes on the build's category. */
function dependsOnOutlet({ build, market, rateSet }) {
  return listSchedules(rateSet, market).some(
    schedule =>
      !CHECKOUT_KINDS.includes(schedule.kind) &&
      listScheduleRates(rateSet, schedule.id).some(
        rate =>
          rate.outlet && (rate.category ?? build.category) === build.category,
      ),
  );
}

/**
 * Creates the cells that price a build, less its first deal if `hasDeal`.
 * `plan.errors` is ignored: a step with no rate charges nothing.
 */
export function createModel(input, plan, { hasDeal = false } = {}) {
  const { build, market } = input;
  const cellList = createCellList(market.currency);
  const quantities = createQuantities(cellList, build);
  const chain = createChain(cellList, { steps: [] });
  const netFob = addCostSteps(chain, { build, market, quantities });
  const context = { build, market, quantities, netFob, hasDeal };
  const isRetail = build.outlet === 'retail';

  const otherChain =
    dependsOnOutlet(input) &&
    chain.createBranch('otherOutlet.', { isListed: false });
  const wholesale = addWholesaleSteps(chain, plan, context);
  const casePrice = addRoundedPrice(chain, 'casePrice', wholesale.caseCost);
  const bottlePrice = addRoundedPrice(
    chain,
    'bottlePrice',
    wholesale.bottleCost,
  );
  const otherWholesale = otherChain
    ? addWholesaleSteps(
        otherChain,
        createPlan({
          ...input,
          build: { ...build, outlet: isRetail ? 'list' : 'retail' },
        }),
        context,
      )
    : wholesale;
  const store = isRetail ? wholesale : otherWholesale;
  const restaurant = isRetail ? otherWholesale : wholesale;
  const tiers = addShelfPrices(store, market, { isListed: isRetail });
  const list = addListSteps(restaurant.chain, market, restaurant.stage, {
    isListed: !isRetail,
  });

  return {
    cellList,
    steps: chain.steps,
    plan,
    netFob,
    wholesale,
    guards: otherChain
      ? [...wholesale.guards, ...otherWholesale.guards]
      : wholesale.guards,
    store,
    restaurant,
    casePrice,
    bottlePrice,
    tiers,
    list,
  };
}
