import { Decimal, roundToCents } from '../../numbers';
import { decimalArithmetic as math } from '../arithmetic/decimalArithmetic';
import { getDefaultServingMl } from '../builds/createBuild';
import { checkServingMl } from '../builds/validateBuild';
import { PRICE_ENDING_OPERATIONS } from '../model/operations';
import { formatShare, splitPrice } from './calculateSale';

/** Prices one serving as its share of the list price. Returns null when the bottle holds no serving. */
export function priceGlass(model, getValue, { build, market }) {
  const servingMl = build.servingMl ?? getDefaultServingMl(build, market);
  if (checkServingMl(build) || Number(servingMl) > build.sizeMl) {
    return null;
  }
  const servingCount = new Decimal(build.sizeMl).dividedBy(servingMl);
  const subtotal = getValue(model.list.price).dividedBy(servingCount);
  const price = market.priceEnding
    ? PRICE_ENDING_OPERATIONS[market.priceEnding].calculate(math, { subtotal })
    : math.roundToCents(subtotal);
  const cost = getValue(model.restaurant.bottleCost).dividedBy(servingCount);
  return {
    servingMl,
    servingCount: servingCount.toDecimalPlaces(1).toFixed(),
    price: price.toFixed(2),
    cost: roundToCents(cost),
    pourCostPercent: formatShare(
      cost,
      splitPrice(price, model.restaurant.stage, getValue).revenue,
    ),
  };
}
