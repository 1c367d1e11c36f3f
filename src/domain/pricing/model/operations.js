import { PRICE_ENDING_RULES } from '../constants';
import {
  ceilToMultiple,
  decreaseByPercent,
  defineOperations,
  floorToMultiple,
  grossUpByPercent,
  increaseByPercent,
  sumValues,
  takePercent,
  toLitres,
} from './operationHelpers';

/*
 * Each operation is written once, against the `math` interface. The arithmetic
 * that is passed in decides whether it yields a price, a linear form or a
 * spreadsheet formula, so those cannot disagree.
 */
export const OPERATIONS = defineOperations({
  fobPerCase: (math, { price }) => price,
  fobPerBottle: (math, { price, units }) => math.multiply(units, price),
  exwPerCase: (math, { price, freight }) => math.add(price, freight),
  exwPerBottle: (math, { price, units, freight }) =>
    math.add(math.multiply(units, price), freight),
  discounts: (math, { subtotal, discounts }) =>
    discounts.reduce(
      (amount, discount) => decreaseByPercent(math, amount, discount),
      subtotal,
    ),
  multiply: (math, { subtotal, factor }) => math.multiply(subtotal, factor),
  add: (math, { subtotal, amount }) => math.add(subtotal, amount),
  subtract: (math, { subtotal, amount }) => math.subtract(subtotal, amount),
  markup: (math, { subtotal, rate }) => increaseByPercent(math, subtotal, rate),
  margin: (math, { subtotal, rate }) => grossUpByPercent(math, subtotal, rate),
  perUnit: (math, { subtotal, units }) => math.divide(subtotal, units),
  round: (math, { subtotal }) => math.roundToCents(subtotal),
  atLeast: (math, { subtotal, minimum }) =>
    math.max(math.roundToCents(subtotal), minimum),

  quantityCharge: (math, { quantity, rate }) => math.multiply(quantity, rate),
  percentCharge: (math, { base, rate }) => takePercent(math, base, rate),
  percentLessDuty: (math, { base, rate, duty }) =>
    math.max(
      math.constant('0'),
      math.subtract(takePercent(math, base, rate), duty),
    ),
  sum: (math, { amounts }) => sumValues(math, amounts),

  litres: (math, { units, sizeMl }) =>
    toLitres(math, math.multiply(units, sizeMl)),
  bottleLitres: (math, { sizeMl }) => toLitres(math, sizeMl),
  hectolitres: (math, { litres }) => math.divide(litres, math.constant('100')),
  wineGallons: (math, { litres }) =>
    math.multiply(litres, math.constant('0.26417')),
  spiritGallons: (math, { litres }) =>
    math.multiply(litres, math.constant('0.264172')),
  proofVolume: (math, { volume, abv }) =>
    math.divide(math.multiply(volume, abv), math.constant('50')),
  alcoholVolume: (math, { volume, abv }) => takePercent(math, volume, abv),
  truncateAbv: (math, { abv }) =>
    floorToMultiple(math, abv, math.constant('0.1')),

  minimumPriceHalfUp: (math, { quantity, rate }) =>
    math.roundToCents(math.multiply(quantity, rate)),
  minimumPriceUp: (math, { quantity, rate }) =>
    ceilToMultiple(math, math.multiply(quantity, rate), math.constant('0.01')),
});

function createEndingCalculation({ interval, offset }) {
  return (math, { subtotal }) => {
    const offsetValue = math.constant(offset);
    const raised = ceilToMultiple(
      math,
      math.add(math.roundToCents(subtotal), offsetValue),
      math.constant(interval),
    );
    return math.subtract(raised, offsetValue);
  };
}

export const PRICE_ENDING_OPERATIONS = Object.fromEntries(
  Object.entries(PRICE_ENDING_RULES).map(([ending, rule]) => [
    ending,
    { key: `priceEnding_${ending}`, calculate: createEndingCalculation(rule) },
  ]),
);
