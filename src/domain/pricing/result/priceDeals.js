import { roundToCents } from '../../numbers';
import {
  fixedPointArithmetic,
  formatFixedPoint,
} from '../arithmetic/fixedPointArithmetic';
import { validateDeal } from '../builds/validateBuild';
import { createError } from '../checkNumber';
import { createEvaluator } from '../model/cells';
import { createModel } from '../model/createModel';
import { formatShare } from './calculateSale';

const dealModelsByModel = new WeakMap();

function getDealModel(model, input) {
  if (!dealModelsByModel.has(model)) {
    dealModelsByModel.set(
      model,
      createModel(input, model.plan, { hasDeal: true }),
    );
  }
  return dealModelsByModel.get(model);
}

function calculateRemainingMargin({ lastMargin }, getValue, deal) {
  if (!lastMargin) {
    return { marginPerCase: null, marginPercent: null, isBelowCost: false };
  }
  const price = getValue(lastMargin.price).minus(deal.discountPerCase);
  const margin = price.minus(getValue(lastMargin.cost));
  return {
    marginPerCase: roundToCents(margin),
    marginPercent: formatShare(margin, price),
    isBelowCost: margin.isNegative(),
  };
}

function priceDeal(deal, index, { input, model, getValue }) {
  const errors = validateDeal(deal, index);
  if (errors.length > 0) {
    return { ok: false, errors };
  }
  const dealModel = getDealModel(model, input);
  const getDealValue = createEvaluator(fixedPointArithmetic, {
    ...input.build,
    deals: [deal],
  });
  if (dealModel.guards.some(guard => getDealValue(guard.cell) < 0)) {
    return {
      ok: false,
      errors: [
        createError(`deals.${index}.discountPerCase`, 'negativeSubtotal'),
      ],
    };
  }
  const getPrice = cell => formatFixedPoint(getDealValue(cell));
  const tiers = dealModel.tiers.map(cells => ({
    id: cells.tier?.id ?? 'state',
    price: getPrice(cells.price),
  }));
  const listPrice = getPrice(dealModel.list.price);
  return {
    ok: true,
    minCases: deal.minCases,
    discountPerCase: deal.discountPerCase,
    casePrice: getPrice(dealModel.casePrice),
    bottlePrice: getPrice(dealModel.bottlePrice),
    shelfPrice: tiers[0].price,
    listPrice,
    outletPrice: input.build.outlet === 'retail' ? tiers[0].price : listPrice,
    tiers,
    ...calculateRemainingMargin(model.wholesale, getValue, deal),
  };
}

/** An order gets the deepest deal that it qualifies for, so a shallower one at the same or a higher quantity never applies. */
function isSupersededBy(deal, other) {
  return (
    deal.ok &&
    other.ok &&
    other.minCases <= deal.minCases &&
    Number(other.discountPerCase) > Number(deal.discountPerCase)
  );
}

export function priceDeals(model, getValue, input) {
  const deals = input.build.deals.map((deal, index) =>
    priceDeal(deal, index, { input, model, getValue }),
  );
  return deals.map(deal => ({
    ...deal,
    isSuperseded: deals.some(other => isSupersededBy(deal, other)),
  }));
}

/** Returns the priced deals that an order can get. */
export function listOfferedDeals(deals) {
  return deals.filter(deal => deal.ok && !deal.isSuperseded);
}
