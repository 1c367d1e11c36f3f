import { roundToCents } from '../numbers';
import { decimalArithmetic } from './arithmetic/decimalArithmetic';
import { createError } from './checkNumber';
import { createEvaluator } from './model/cells';
import { prepareModel } from './model/prepareModel';
import { calculateSale, listTiers } from './result/calculateSale';
import { createBreakdown } from './result/createBreakdown';
import { listNotices } from './result/listNotices';
import { listSteps } from './result/listSteps';
import { priceCheckout } from './result/priceCheckout';
import { priceDeals } from './result/priceDeals';
import { priceGlass } from './result/priceGlass';

/** Returns `{ model, badges, getValue }` for a build that has a price, and otherwise `{ errors }`. */
export function evaluateBuild(input) {
  const { model, badges, errors } = prepareModel(input);
  if (errors) {
    return { errors };
  }
  const getValue = createEvaluator(decimalArithmetic, input.build);
  const failedGuard = model.guards.find(guard =>
    getValue(guard.cell).isNegative(),
  );
  return failedGuard
    ? { errors: [createError(failedGuard.field, 'negativeSubtotal')] }
    : { model, badges, getValue };
}

function getSalesTax({ vat, gst }) {
  const salesTax = vat ?? gst;
  return salesTax
    ? { kind: salesTax.schedule.kind, percent: salesTax.rate.amount }
    : null;
}

/** Prices `{ build, market, rateSet, date }`. docs/pricing-rules.md defines the calculation. */
export function priceBuild(input) {
  const { model, badges, getValue, errors } = evaluateBuild(input);
  if (errors) {
    return { ok: false, errors };
  }
  const { build, market } = input;
  const { plan } = model;
  const isRetail = build.outlet === 'retail';
  const tiers = listTiers(model, getValue);
  const list = {
    multiple: market.onPremMultiple,
    ...calculateSale(model.list, model.restaurant, getValue),
  };
  const sale = isRetail ? tiers[0] : list;
  const price = getValue((isRetail ? model.tiers[0] : model.list).price);
  return {
    ok: true,
    currency: market.currency,
    casePrice: getValue(model.casePrice).toFixed(2),
    bottlePrice: getValue(model.bottlePrice).toFixed(2),
    shelfPrice: tiers[0].price,
    listPrice: list.price,
    outletPrice: sale.price,
    netFob: roundToCents(getValue(model.netFob)),
    landedCost: roundToCents(getValue(model.wholesale.landedCost)),
    salesTax: getSalesTax(plan.retail),
    tiers,
    list,
    glass: priceGlass(model, getValue, input),
    deals: priceDeals(model, getValue, input),
    checkout: priceCheckout(plan.retail, price, input),
    steps: listSteps(model, getValue, input),
    badge: badges[0] ?? null,
    badges,
    notices: listNotices(plan, sale, input),
    breakdown: createBreakdown(model, getValue, { price, build }),
    controlState: plan.control?.hasFormula ? market.state : null,
  };
}
