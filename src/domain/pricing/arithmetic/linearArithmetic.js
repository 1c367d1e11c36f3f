import { fixedPointArithmetic as fixed } from './fixedPointArithmetic';

const ZERO = fixed.constant('0');
const ONE = fixed.constant('1');

const createLine = (register, slope, intercept) => ({
  register,
  slope,
  intercept,
});
const isConstant = value => typeof value === 'bigint';

/** The value of the variable, which is held in register 0. */
export const VARIABLE = createLine(0, ONE, ZERO);

/** Returns a function that reads `value` from the registers. */
export function createReader(value) {
  if (isConstant(value)) {
    return () => value;
  }
  const { register, slope, intercept } = value;
  if (slope === ONE && intercept === ZERO) {
    return registers => registers[register];
  }
  return registers => fixed.multiply(slope, registers[register]) + intercept;
}

function applyToLine(operator, line, constant) {
  return createLine(
    line.register,
    operator(line.slope, constant),
    operator(line.intercept, constant),
  );
}

const toLine = (value, register) =>
  isConstant(value) ? createLine(register, ZERO, value) : value;

/**
 * Partial evaluation in one variable. A value is a fixed-point constant, or
 * `slope * registers[register] + intercept`. Linear operations fold into the
 * slope and intercept. Any other operation is appended to `instructions`, and
 * instruction n fills register n + 1 when the variable is known.
 */
export function createLinearArithmetic(instructions) {
  function defer(instruction) {
    instructions.push(instruction);
    return createLine(instructions.length, ONE, ZERO);
  }

  const createUnary = operator => value => {
    if (isConstant(value)) {
      return operator(value);
    }
    const read = createReader(value);
    return defer(registers => operator(read(registers)));
  };

  /** `fold` returns the linear result, or null when there is none. */
  const createBinary = (operator, fold) => (left, right) => {
    if (isConstant(left) && isConstant(right)) {
      return operator(left, right);
    }
    const line = fold(operator, left, right);
    if (line) {
      return line;
    }
    const readLeft = createReader(left);
    const readRight = createReader(right);
    return defer(registers =>
      operator(readLeft(registers), readRight(registers)),
    );
  };

  return {
    parse: fixed.parse,
    constant: fixed.constant,
    add: createBinary(fixed.add, foldSum),
    subtract: createBinary(fixed.subtract, foldSum),
    multiply: createBinary(fixed.multiply, foldProduct),
    divide: createBinary(fixed.divide, foldQuotient),
    max: createBinary(fixed.max, () => null),
    floor: createUnary(fixed.floor),
    ceil: createUnary(fixed.ceil),
    roundToCents: createUnary(fixed.roundToCents),
    chooseIfLess(...operands) {
      const readers = operands.map(createReader);
      return defer(registers =>
        fixed.chooseIfLess(...readers.map(read => read(registers))),
      );
    },
  };
}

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
  return isConstant(right) ? applyToLine(operator, left, right) : null;
}

function foldProduct(operator, left, right) {
  return (
    foldQuotient(operator, left, right) ?? foldQuotient(operator, right, left)
  );
}
