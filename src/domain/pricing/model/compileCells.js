import {
  createLinearArithmetic,
  VARIABLE,
} from '../arithmetic/linearArithmetic';
import { createIsNegativeReader } from '../arithmetic/lines';
import { createEvaluator } from './cells';

function compile({ outputs, variableCell, build }, { assumesLargeVariable }) {
  const program = {
    instructions: [],
    assumesLargeVariable,
    validFrom: BigInt(0),
  };
  const presetValues = [];
  presetValues[variableCell.index] = VARIABLE;
  const getValue = createEvaluator(
    createLinearArithmetic(program),
    build,
    presetValues,
  );
  program.readers = outputs.map(output =>
    output.createReader(getValue(output.cell)),
  );
  return program;
}

// Runs once for each row of a list, so it uses loops in place of callbacks.
function runProgram({ instructions, readers }, variable) {
  const registers = [variable];
  for (let index = 0; index < instructions.length; index += 1) {
    registers.push(instructions[index](registers));
  }
  const results = [];
  for (let index = 0; index < readers.length; index += 1) {
    results[index] = readers[index](registers);
  }
  return results;
}

/**
 * Reduces a model to a function of `variableCell`'s non-negative fixed-point
 * value, which returns one result for each `{ cell, createReader }` in
 * `outputs`. A linear chain costs one multiplication and one addition.
 */
export function compileCells(source) {
  const usualProgram = compile(source, { assumesLargeVariable: true });
  let generalProgram = null;
  return variable => {
    if (variable >= usualProgram.validFrom) {
      return runProgram(usualProgram, variable);
    }
    generalProgram ??= compile(source, { assumesLargeVariable: false });
    return runProgram(generalProgram, variable);
  };
}

/** Returns an output for each of the model's guards, which is true when that subtotal is negative. */
export function listGuardOutputs(model) {
  return model.guards.map(({ cell }) => ({
    cell,
    createReader: createIsNegativeReader,
  }));
}
