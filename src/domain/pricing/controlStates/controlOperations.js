import { PRICE_ENDING_RULES } from '../constants';
import {
  ceilToMultiple,
  decreaseByPercent,
  defineOperations,
  floorToMultiple,
  increaseByPercent,
  takePercent,
} from '../model/operationHelpers';

/** Rounds to cents with a tie going to the even cent: ceil((c - 0.5) / 2) + floor((c + 0.5) / 2). */
function roundHalfEven(math, amount) {
  const halfOfCents = math.multiply(amount, math.constant('50'));
  const quarter = math.constant('0.25');
  const cents = math.add(
    math.ceil(math.subtract(halfOfCents, quarter)),
    math.floor(math.add(halfOfCents, quarter)),
  );
  return math.divide(cents, math.constant('100'));
}

export const CONTROL_OPERATIONS = defineOperations({
  twoMarkups: (math, { subtotal, first, second }) =>
    increaseByPercent(math, subtotal, math.add(first, second)),
  roundToNickelAtThreshold: (math, { subtotal, threshold }) => {
    const nickel = math.constant('0.05');
    return floorToMultiple(
      math,
      math.add(subtotal, math.subtract(nickel, threshold)),
      nickel,
    );
  },
  addVolumeChargeHalfEven: (math, { subtotal, quantity, rate }) =>
    math.add(subtotal, roundHalfEven(math, math.multiply(quantity, rate))),
  roundUpToCent: (math, { subtotal }) =>
    ceilToMultiple(math, subtotal, math.constant('0.01')),
  roundUpToNickel: (math, { subtotal }) =>
    ceilToMultiple(math, subtotal, math.constant('0.05')),
  roundUpTo49Or99: (math, { subtotal }) => {
    const { interval, offset } = PRICE_ENDING_RULES['49-99'];
    const raised = ceilToMultiple(
      math,
      math.add(subtotal, math.constant(offset)),
      math.constant(interval),
    );
    return math.subtract(raised, math.constant(offset));
  },
  threeSpecificTaxes: (math, { subtotal, rate }) =>
    math.add(
      subtotal,
      math.multiply(
        math.constant('3'),
        math.roundToCents(takePercent(math, subtotal, rate)),
      ),
    ),
  discountOnBase: (math, { subtotal, base, rate }) =>
    math.subtract(subtotal, math.roundToCents(takePercent(math, base, rate))),
  roundedDiscount: (math, { subtotal, rate }) =>
    math.roundToCents(decreaseByPercent(math, subtotal, rate)),
  tieredMarkup: (
    math,
    { subtotal, threshold, lowerRate, upperCharge, upperRate },
  ) =>
    math.chooseIfLess(
      subtotal,
      threshold,
      increaseByPercent(math, subtotal, lowerRate),
      increaseByPercent(math, math.add(subtotal, upperCharge), upperRate),
    ),
  licenseeCaseMarkup: (math, { base, markup, tax, units }) =>
    math.roundToCents(
      math.divide(
        increaseByPercent(math, increaseByPercent(math, base, markup), tax),
        units,
      ),
    ),
  markupRoundedUp: (math, { base, rate }) =>
    ceilToMultiple(
      math,
      increaseByPercent(math, base, rate),
      math.constant('0.01'),
    ),
});
