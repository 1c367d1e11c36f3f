import { addBuildInput, createLabel } from './inputCells';
import { OPERATIONS } from './operations';

const FOB_OPERATIONS = {
  FOB: { case: OPERATIONS.fobPerCase, bottle: OPERATIONS.fobPerBottle },
  EXW: { case: OPERATIONS.exwPerCase, bottle: OPERATIONS.exwPerBottle },
};

export const listDiscounts = build =>
  build.discounts.filter(discount => discount !== null);

export const hasFxBuffer = build => Number(build.fxBufferPercent) > 0;

const describeCostStep = (id, currency) => ({
  id,
  label: createLabel(id),
  group: 'product',
  currency,
});

function addFobStep(chain, build, quantities) {
  const currency = build.buyCurrency;
  const terms = {
    price: addBuildInput(chain.cellList, 'price', {
      valueType: 'rate',
      currency,
      isPerProduct: true,
    }),
    units: quantities.units,
  };
  if (build.basis === 'EXW') {
    terms.freight = addBuildInput(chain.cellList, 'freightToPort', {
      currency,
    });
  }
  chain.addStep(
    describeCostStep('fob', currency),
    FOB_OPERATIONS[build.basis][build.priceUnit],
    terms,
  );
}

function addDiscountStep(chain, build) {
  const discounts = listDiscounts(build).map((discount, index) =>
    chain.cellList.addCell({
      id: `discount.${index}`,
      label: { ...createLabel('discount'), number: index + 1 },
      readText: pricedBuild => listDiscounts(pricedBuild)[index],
      valueType: 'percent',
    }),
  );
  if (discounts.length > 0) {
    chain.addStep(
      describeCostStep('discounts', build.buyCurrency),
      OPERATIONS.discounts,
      { discounts },
    );
  }
}

/** Adds the steps from the supplier's price into the market's currency, and returns the net FOB cell. */
export function addCostSteps(chain, { build, market, quantities }) {
  addFobStep(chain, build, quantities);
  addDiscountStep(chain, build);
  if (build.buyCurrency === market.currency) {
    return chain.subtotal;
  }
  const netFob = chain.addStep(
    {
      id: 'exchange',
      label: { ...createLabel('exchange'), currency: market.currency },
      group: 'product',
    },
    OPERATIONS.multiply,
    {
      factor: addBuildInput(chain.cellList, 'fxRate', {
        valueType: 'number',
      }),
    },
  );
  if (hasFxBuffer(build)) {
    chain.addStep(describeCostStep('fxBuffer'), OPERATIONS.markup, {
      rate: addBuildInput(chain.cellList, 'fxBufferPercent', {
        valueType: 'percent',
      }),
    });
  }
  return netFob;
}
