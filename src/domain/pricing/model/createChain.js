import { OPERATIONS } from './operations';

/**
 * A running subtotal. Each step adds a formula cell and, if `steps` is given,
 * an entry for Details. `prefix` keeps the cell ids of parallel chains apart.
 *
 * A step's description is `{ id, label, group, stepId, rates }`, where `group`
 * is its part of the breakdown.
 */
export function createChain(
  cellList,
  { subtotal = null, scope = 'case', prefix = '', steps = null },
) {
  const chain = { cellList, subtotal, scope, prefix, steps };

  function recordStep(description, output, explanation) {
    steps?.push({
      description,
      scope: chain.scope,
      input: chain.subtotal,
      output,
      explanation,
    });
    chain.subtotal = output;
    return output;
  }

  /** Adds a formula cell that is not itself a step. */
  chain.addFormula = ({ id, label, operation, terms, valueType, currency }) =>
    cellList.addCell({
      id: prefix + id,
      label,
      operation,
      terms,
      valueType,
      currency,
    });

  const addOutput = ({ id, label, currency }, operation, terms) =>
    cellList.addCell({
      id: prefix + id,
      label,
      operation,
      terms,
      currency,
      isSubtotal: true,
    });

  chain.addStep = (description, operation, terms = {}) => {
    const output = addOutput(
      description,
      operation,
      chain.subtotal ? { subtotal: chain.subtotal, ...terms } : terms,
    );
    return recordStep(description, output, output);
  };

  /** Adds the `amount` cell to the subtotal, or subtracts it. That cell explains the step. */
  chain.addAmount = (description, amount, isCredit = false) => {
    const operation = isCredit ? OPERATIONS.subtract : OPERATIONS.add;
    return recordStep(
      description,
      addOutput(description, operation, { subtotal: chain.subtotal, amount }),
      amount,
    );
  };

  chain.skipStep = description => recordStep(description, chain.subtotal, null);

  /** Starts a parallel chain at the current subtotal. */
  chain.createBranch = (branchPrefix, { isListed }) =>
    createChain(cellList, {
      subtotal: chain.subtotal,
      scope: chain.scope,
      prefix: prefix + branchPrefix,
      steps: isListed ? steps : null,
    });

  return chain;
}

/** Returns the Decimal that a step adds to its input. */
export function getStepChange({ input, output, explanation }, getValue) {
  return explanation && output.operation === OPERATIONS.add
    ? getValue(explanation)
    : getValue(output).minus(getValue(input));
}
