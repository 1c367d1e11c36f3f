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
  if (total.isZero()) {
    return null;
  }
  // A share is only displayed, so it is spared the slow decimal division.
  const basisPoints = Math.round((10_000 * part.toNumber()) / total.toNumber());
  return (basisPoints / 100).toFixed(2);
}

function isRaisedToMinimum({ minimum, beforeMinimum }, getValue) {
  return (
    minimum !== undefined &&
    getValue(minimum).greaterThan(math.roundToCents(getValue(beforeMinimum)))
  );
}

/** Returns the price of one tier or of the list, with the seller's profit after rounding. */
export function calculateSale(cells, seller, getValue) {
  const price = getValue(cells.price);
  const { revenue } = splitPrice(price, seller.stage, getValue);
  const profit = revenue.minus(getValue(seller.bottleCost));
  return {
    price: price.toFixed(2),
    profit: math.roundToCents(profit).toFixed(2),
    actualGpPercent: formatShare(profit, revenue),
    isMinimumPrice: cells.isMinimumPrice ?? isRaisedToMinimum(cells, getValue),
  };
}

export function listTiers(model, getValue) {
  return model.tiers.map(cells => {
    const { tier } = cells;
    const sale = calculateSale(cells, model.store, getValue);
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
