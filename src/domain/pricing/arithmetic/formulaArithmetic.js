const PRECEDENCE = { sum: 1, product: 2, atom: 3 };

const createAtom = text => ({ text, precedence: PRECEDENCE.atom });

function formatOperand(operand, minPrecedence) {
  return operand.precedence < minPrecedence
    ? `(${operand.text})`
    : operand.text;
}

function createOperator(symbol, precedence, { isAssociative }) {
  const rightPrecedence = isAssociative ? precedence : precedence + 1;
  return (left, right) => ({
    text:
      formatOperand(left, precedence) +
      symbol +
      formatOperand(right, rightPrecedence),
    precedence,
  });
}

// A spreadsheet's binary floats hold fewer exact places than the engine's decimals.
const removeFloatError = value => `ROUND(${value.text},8)`;

/** Values are `{ text, precedence }`, where `text` is a spreadsheet formula. */
export const formulaArithmetic = {
  parse: createAtom,
  constant: createAtom,
  add: createOperator('+', PRECEDENCE.sum, { isAssociative: true }),
  subtract: createOperator('-', PRECEDENCE.sum, { isAssociative: false }),
  multiply: createOperator('*', PRECEDENCE.product, { isAssociative: true }),
  divide: createOperator('/', PRECEDENCE.product, { isAssociative: false }),
  max: (left, right) => createAtom(`MAX(${left.text},${right.text})`),
  floor: value => createAtom(`INT(${removeFloatError(value)})`),
  ceil: value => createAtom(`(-INT(-${removeFloatError(value)}))`),
  roundToCents: value => createAtom(`ROUND(${removeFloatError(value)},2)`),
  chooseIfLess: (left, right, whenLess, otherwise) =>
    createAtom(
      `IF(${removeFloatError(left)}<${right.text},${whenLess.text},${otherwise.text})`,
    ),
};
