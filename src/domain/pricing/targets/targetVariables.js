import { isDecimalText } from '../../numbers';
import { fixedPointArithmetic as math } from '../arithmetic/fixedPointArithmetic';
import { LIMITS } from '../constants';
import { updateStep } from '../markets/marketSteps';
import { createEvaluator } from '../model/cells';

const ZERO = math.constant('0');
const ONE = math.constant('1');
const HUNDRED = math.constant('100');

const identity = value => value;

/*
 * What each solver varies. `valueAtMinPrice` and `valueAtMaxPrice` are the ends of its range.
 * The unrounded price is linear in a coordinate, and `toValue` maps that
 * coordinate to the variable; `probes` are two coordinates to measure at.
 */
export const TARGET_VARIABLES = {
  fob: {
    placeholderFields: { price: '1' },
    findCell: model => model.cellList.findCell('price'),
    getRange: () => ({
      valueAtMinPrice: math.constant('0.0001'),
      valueAtMaxPrice: math.constant(String(LIMITS.price.max)),
    }),
    // High enough that a tariff which includes the duty exceeds that duty.
    probes: [math.constant('1000000'), math.constant('2000000')],
    toValue: identity,
    getCurrentValue: ({ build }) => build.price,
  },
  margin: {
    placeholderFields: {},
    findCell: model => model.wholesale.lastMargin?.rate,
    getRange: () => ({
      valueAtMinPrice: ZERO,
      valueAtMaxPrice: math.constant(String(LIMITS.marginPercent.max)),
    }),
    // The coordinate is the multiplier, 1 / (1 - margin).
    probes: [ONE, math.constant('2')],
    toValue: multiplier =>
      multiplier > ZERO ? HUNDRED - math.divide(HUNDRED, multiplier) : -ONE,
    getCurrentValue: (input, cell) => cell.text,
  },
  depletion: {
    placeholderFields: { depletionPerCase: '0' },
    findCell: model => model.cellList.findCell('depletionPerCase'),
    // Never proposes more than the net FOB, unless the build already has more.
    getRange: (model, build, currentValue) => ({
      valueAtMinPrice: math.max(
        createEvaluator(math, build)(model.netFob),
        isDecimalText(currentValue) ? math.parse(currentValue) : ZERO,
      ),
      valueAtMaxPrice: ZERO,
    }),
    probes: [ZERO, ONE],
    toValue: identity,
    getCurrentValue: ({ build }) => build.depletionPerCase ?? '0',
  },
};

/** Returns the build and market with a solved value in place. */
export function applySolution({ build, market }, { solveFor, value, stepId }) {
  if (solveFor === 'margin') {
    return { build, market: updateStep(market, stepId, { value }) };
  }
  return {
    build: {
      ...build,
      [solveFor === 'fob' ? 'price' : 'depletionPerCase']: value,
    },
    market,
  };
}
