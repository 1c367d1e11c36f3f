import {
  fixedPointArithmetic as math,
  floorToMultiple,
} from '../arithmetic/fixedPointArithmetic';

/*
 * A problem is `{ valueAtMinPrice, valueAtMaxPrice, probes, toValue, getPrice, getUnroundedPrice }`
 * in fixed-point values. `getPrice` returns null where a subtotal is negative,
 * which happens only at the minimum-price end of the range.
 */

const CENT = math.constant('0.01');
const RESOLUTION = math.constant('0.0001');
const TWO = BigInt(2);

const isIncreasing = problem =>
  problem.valueAtMaxPrice > problem.valueAtMinPrice;

function isInRange({ valueAtMinPrice, valueAtMaxPrice }, value) {
  return (
    (value >= valueAtMinPrice && value <= valueAtMaxPrice) ||
    (value >= valueAtMaxPrice && value <= valueAtMinPrice)
  );
}

/** Returns the multiples of `interval` on each side of `value`, the lower-priced first. */
function listNeighbors(problem, value, interval) {
  const below = floorToMultiple(value, interval);
  const above = below === value ? value : below + interval;
  return isIncreasing(problem) ? [below, above] : [above, below];
}

/** Returns the roundest value near `value` that gives `price`, or undefined. */
function findRoundValue(problem, value, price) {
  return listNeighbors(problem, value, CENT)
    .concat(listNeighbors(problem, value, RESOLUTION))
    .find(
      candidate =>
        isInRange(problem, candidate) && problem.getPrice(candidate) === price,
    );
}

/** Inverts the unrounded price. Returns undefined unless pricing forward confirms the answer. */
export function solveByAlgebra(problem, targetPrice) {
  const { probes, toValue, getUnroundedPrice } = problem;
  const firstPrice = getUnroundedPrice(toValue(probes[0]));
  const rise = getUnroundedPrice(toValue(probes[1])) - firstPrice;
  if (rise === BigInt(0)) {
    return undefined;
  }
  const value = toValue(
    probes[0] + ((targetPrice - firstPrice) * (probes[1] - probes[0])) / rise,
  );
  // Removes the truncation error of the division, so that an exact answer stays exact.
  const errorBound = math.constant('0.00000001');
  return findRoundValue(
    problem,
    floorToMultiple(value + errorBound / TWO, errorBound),
    targetPrice,
  );
}

/**
 * Finds the value with the highest price that does not exceed `targetPrice`. Returns
 * `{ value, price }`, `{ lowestPrice }` or `{ highestPrice }`.
 */
export function solveByBisection(problem, targetPrice) {
  const { getPrice, valueAtMaxPrice } = problem;
  const isWithinTarget = value =>
    (getPrice(value) ?? targetPrice) <= targetPrice;
  let feasibleValue = floorToMultiple(problem.valueAtMinPrice, RESOLUTION);
  let infeasibleValue = valueAtMaxPrice;
  if (!isWithinTarget(feasibleValue)) {
    return { lowestPrice: getPrice(feasibleValue) };
  }
  if (isWithinTarget(valueAtMaxPrice)) {
    const highestPrice = getPrice(valueAtMaxPrice);
    return highestPrice === targetPrice
      ? { value: valueAtMaxPrice, price: targetPrice }
      : { highestPrice };
  }
  while (
    infeasibleValue - feasibleValue > RESOLUTION ||
    feasibleValue - infeasibleValue > RESOLUTION
  ) {
    const middle = floorToMultiple(
      (feasibleValue + infeasibleValue) / TWO,
      RESOLUTION,
    );
    if (isWithinTarget(middle)) {
      feasibleValue = middle;
    } else {
      infeasibleValue = middle;
    }
  }
  const price = getPrice(feasibleValue);
  return price === null
    ? { lowestPrice: getPrice(infeasibleValue) }
    : { value: findRoundValue(problem, feasibleValue, price), price };
}
