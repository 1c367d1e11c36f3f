import { decimalArithmetic as math } from '../arithmetic/decimalArithmetic';
import { getStepChange } from '../model/createChain';
import { splitPrice } from './calculateSale';

const CASE_GROUPS = ['product', 'freight', 'tax', 'distributor'];
const ZERO = math.constant('0');

/** Sums the market steps of each group, per case. The product starts at the cost that enters them. */
function sumCaseGroups(model, getValue) {
  const totals = { product: ZERO, freight: ZERO, tax: ZERO, distributor: ZERO };
  model.steps.forEach(step => {
    const { group, stepId } = step.description;
    if (stepId) {
      totals[group] = totals[group].plus(getStepChange(step, getValue));
    } else if (group === 'product') {
      totals.product = getValue(step.output);
    }
  });
  return totals;
}

/** Returns each part's key with the unrounded running total at its end. */
function listRunningTotals(model, getValue, price, build) {
  const { wholesale } = model;
  const caseTotals = sumCaseGroups(model, getValue);
  const { beforeSalesTax, revenue } = splitPrice(
    price,
    wholesale.stage,
    getValue,
  );
  const retailerFee = beforeSalesTax.minus(revenue);
  let runningTotal = ZERO;
  const totals = CASE_GROUPS.map(key => {
    const amount = caseTotals[key].dividedBy(build.units);
    runningTotal = runningTotal.plus(
      key === 'tax' ? amount.plus(retailerFee) : amount,
    );
    return { key, total: runningTotal };
  });
  if (model.plan.control) {
    const isStateStore =
      build.outlet === 'retail' &&
      wholesale.stateShelf?.isMinimumPrice === false;
    totals.push({
      key: 'state',
      total: isStateStore ? price : getValue(wholesale.bottleCost),
    });
  }
  return [
    ...totals,
    { key: 'retailer', total: beforeSalesTax },
    { key: 'salesTax', total: price },
  ];
}

/** Splits one bottle's price. Rounding the running totals makes the parts add up exactly. */
export function createBreakdown(model, getValue, { price, build }) {
  let previousTotal = ZERO;
  const amounts = listRunningTotals(model, getValue, price, build).map(
    ({ key, total }) => {
      const roundedTotal = math.roundToCents(total);
      const amount = roundedTotal.minus(previousTotal).toFixed(2);
      previousTotal = roundedTotal;
      return { key, amount, width: Math.max(0, Number(amount)) };
    },
  );
  const totalWidth = amounts.reduce((sum, part) => sum + part.width, 0);
  return {
    total: price.toFixed(2),
    parts: amounts
      .filter(part => Number(part.amount) !== 0)
      .map(({ key, amount, width }) => ({
        key,
        amount,
        share: width / totalWidth,
      })),
  };
}
