import {
  fixedPointArithmetic as math,
  formatFixedPoint,
} from '../arithmetic/fixedPointArithmetic';
import { createValueReader } from '../arithmetic/lines';
import { checkNumber, createError } from '../checkNumber';
import { LIMITS } from '../constants';
import { createEvaluator } from '../model/cells';
import { compileCells, listGuardOutputs } from '../model/compileCells';
import { prepareModel } from '../model/prepareModel';
import { solveByAlgebra, solveByBisection } from './searchTarget';
import { TARGET_VARIABLES } from './targetVariables';

function findSaleCells(model, { build, tierId }) {
  if (build.outlet === 'list') {
    return model.list;
  }
  return model.tiers.find(cells => cells.tier?.id === tierId) ?? model.tiers[0];
}

function createProblem(model, sale, { variable, cell, build, currentValue }) {
  const outputs = [
    { cell: sale.price, createReader: createValueReader },
    { cell: sale.unrounded ?? sale.price, createReader: createValueReader },
  ].concat(listGuardOutputs(model));
  const evaluate = compileCells({ outputs, variableCell: cell, build });
  const { valueAtMinPrice, valueAtMaxPrice } = variable.getRange(
    model,
    build,
    currentValue,
  );
  return {
    valueAtMinPrice,
    valueAtMaxPrice,
    probes: variable.probes,
    toValue: variable.toValue,
    getUnroundedPrice: value => evaluate(value)[1],
    getPrice(value) {
      const results = evaluate(value);
      return results.includes(true) ? null : results[0];
    },
  };
}

function isLegalMinimum(model, build, price) {
  const { minimum } = model.wholesale.stage;
  const floorPrice = model.plan.control?.constants.floorPrice;
  const legalMinimum = minimum
    ? createEvaluator(math, build)(minimum.cell)
    : floorPrice && math.parse(floorPrice.rate.amount);
  return price === legalMinimum;
}

function createFailure(model, build, { lowestPrice, highestPrice }) {
  if (lowestPrice !== undefined) {
    const reason = isLegalMinimum(model, build, lowestPrice)
      ? 'belowMinimumPrice'
      : 'belowFixedCosts';
    return { ok: false, reason, lowestPrice: formatFixedPoint(lowestPrice) };
  }
  if (highestPrice === null) {
    return {
      ok: false,
      reason: 'invalidBuild',
      errors: [createError('depletionPerCase', 'negativeSubtotal')],
    };
  }
  return {
    ok: false,
    reason: 'aboveRange',
    highestPrice: formatFixedPoint(highestPrice),
  };
}

const formatValue = value => formatFixedPoint(value, 4).replace(/0{1,2}$/, '');

/** Returns a function that solves one build and variable for any valid target price. */
export function createSolver(input) {
  const { solveFor } = input;
  const variable = TARGET_VARIABLES[solveFor];
  const build = { ...input.build, ...variable.placeholderFields };
  const { model, errors } = prepareModel({ ...input, build });
  if (errors) {
    return () => ({ ok: false, solveFor, reason: 'invalidBuild', errors });
  }
  const cell = variable.findCell(model);
  if (!cell) {
    return () => ({ ok: false, solveFor, reason: 'noMarginStep' });
  }
  const currentValue = variable.getCurrentValue(input, cell);
  const problem = createProblem(model, findSaleCells(model, input), {
    variable,
    cell,
    build,
    currentValue,
  });
  const hasStateRounding = model.plan.control?.hasFormula;

  return targetText => {
    const targetPrice = math.parse(targetText);
    const value = hasStateRounding
      ? undefined
      : solveByAlgebra(problem, targetPrice);
    const solution =
      value === undefined
        ? solveByBisection(problem, targetPrice)
        : { value, price: targetPrice };
    if (solution.value === undefined) {
      return { solveFor, ...createFailure(model, build, solution) };
    }
    return {
      ok: true,
      solveFor,
      value: formatValue(solution.value),
      currentValue,
      price: formatFixedPoint(solution.price),
      isExact: solution.price === targetPrice,
      stepId: solveFor === 'margin' ? model.wholesale.lastMargin.stepId : null,
    };
  };
}

export const checkTargetPrice = targetPrice =>
  checkNumber('targetPrice', targetPrice, LIMITS.price);

/** Solves for the FOB, margin or depletion allowance that gives the build's outlet `targetPrice`. */
export function solveTarget(input) {
  const error = checkTargetPrice(input.targetPrice);
  if (error) {
    return {
      ok: false,
      solveFor: input.solveFor,
      reason: 'invalidTarget',
      errors: [error],
    };
  }
  return createSolver(input)(input.targetPrice);
}
