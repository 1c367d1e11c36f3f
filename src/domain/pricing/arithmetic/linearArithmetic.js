import {
  fixedPointArithmetic as fixed,
  ONE,
  ZERO,
} from './fixedPointArithmetic';
import { createLine, createValueReader, isConstant, toLine } from './lines';

/** The value of the variable, which is held in register 0. */
export const VARIABLE = createLine(0, ONE, ZERO);

// Each fold takes at least one line, and returns the linear result or null.

function foldSum(operator, left, right) {
  const leftLine = toLine(left, right.register);
  const rightLine = toLine(right, left.register);
  if (leftLine.register !== rightLine.register) {
    return null;
  }
  return createLine(
    leftLine.register,
    operator(leftLine.slope, rightLine.slope),
    operator(leftLine.intercept, rightLine.intercept),
  );
}

function foldQuotient(operator, left, right) {
  return isConstant(right)
    ? createLine(
        left.register,
        operator(left.slope, right),
        operator(left.intercept, right),
      )
    : null;
}

function foldProduct(operator, left, right) {
  return (
    foldQuotient(operator, left, right) ?? foldQuotient(operator, right, left)
  );
}

/** max(constant, rising line) is that line from the point where they cross. */
function foldMax(operator, left, right, program) {
  if (
    !program.assumesLargeVariable ||
    !isConstant(left) ||
    right.register !== 0 ||
    right.slope <= ZERO
  ) {
    return null;
  }
  program.validFrom = fixed.max(
    program.validFrom,
    fixed.divide(left - right.intercept, right.slope),
  );
  return right;
}

/** Instruction n fills register n + 1 once the variable is known. */
function deferOperation(program, instruction) {
  program.instructions.push(instruction);
  return createLine(program.instructions.length, ONE, ZERO);
}

/**
 * Partial evaluation in one variable. Linear operations fold into a line, and
 * any other operation is appended to `program.instructions`.
 */
export function createLinearArithmetic(program) {
  const createUnary = operator => value => {
    if (isConstant(value)) {
      return operator(value);
    }
    const read = createValueReader(value);
    return deferOperation(program, registers => operator(read(registers)));
  };

  function deferBinary(operator, left, right) {
    const readLeft = createValueReader(left);
    const readRight = createValueReader(right);
    return deferOperation(program, registers =>
      operator(readLeft(registers), readRight(registers)),
    );
  }

  const createBinary = (operator, fold) => (left, right) =>
    typeof left === 'bigint' && typeof right === 'bigint'
      ? operator(left, right)
      : (fold(operator, left, right, program) ??
        deferBinary(operator, left, right));

  return {
    parse: fixed.parse,
    constant: fixed.constant,
    add: createBinary(fixed.add, foldSum),
    subtract: createBinary(fixed.subtract, foldSum),
    multiply: createBinary(fixed.multiply, foldProduct),
    divide: createBinary(fixed.divide, foldQuotient),
    max: createBinary(fixed.max, foldMax),
    floor: createUnary(fixed.floor),
    ceil: createUnary(fixed.ceil),
    roundToCents: createUnary(fixed.roundToCents),
    chooseIfLess(...operands) {
      const readers = operands.map(createValueReader);
      return deferOperation(program, registers =>
        fixed.chooseIfLess(...readers.map(read => read(registers))),
      );
    },
  };
}
