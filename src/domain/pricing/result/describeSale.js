import { roundToCents } from '../../numbers';
import { decimalArithmetic as math } from '../arithmetic/decimalArithmetic';
import {
  decreaseByPercent,
  increaseByPercent,
} from '../model/operationHelpers';

/** Splits a consumer price into `{ beforeSalesTax, revenue }`; revenue excludes the retailer's fee too. */
export function splitPrice(price, { salesTax, retailerFee }, getValue) {
  const beforeSalesTax = salesTax
    ? price.dividedBy(
        increaseByPercent(
          math,
          math.constant('1'),
          getValue(salesTax.terms.rate),
        ),
      )
    : price;
  const revenue = retailerFee
    ? decreaseByPercent(math, beforeSalesTax, getValue(retailerFee.terms.rate))
    : beforeSalesTax;
  return { beforeSalesTax, revenue };
}

/** Returns `part` as a percentage of `total` with two decimals, or null when `total` is zero. */
export function formatShare(part, total) {
  return total.isZero() ? null : roundToCents(part.times(100).dividedBy(total));
}

/** Returns the price of one tier or of the list, with the seller's profit after rounding. */
export function describeSale(cells, seller, getValue) {
  const price = getValue(cells.price);
  const { revenue } = splitPrice(price, seller.stage, getValue);
  const profit = revenue.minus(getValue(seller.bottleCost));
  return {
    price: price.toFixed(2),
    profit: roundToCents(profit),
    actualGpPercent: formatShare(profit, revenue),
    isMinimumPrice:
      cells.isMinimumPrice ??
      price.greaterThan(math.roundToCents(getValue(cells.beforeMinimum))),
  };
}

export function listTiers(model, getValue) {
  return model.tiers.map(cells => {
    const { tier } = cells;
    const sale = describeSale(cells, model.store, getValue);
    if (tier) {
      return {
        id: tier.id,
        name: tier.name,
        gpPercent: tier.gpPercent,
        isStatePrice: false,
        ...sale,
      };
    }
    const stateStoreFields = sale.isMinimumPrice
      ? {}
      : { profit: null, actualGpPercent: null };
    return {
      id: 'state',
      name: '',
      gpPercent: null,
      isStatePrice: true,
      ...sale,
      ...stateStoreFields,
    };
  });
}
