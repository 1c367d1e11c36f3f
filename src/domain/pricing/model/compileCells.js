import {
  createLinearArithmetic,
  createReader,
  VARIABLE,
} from '../arithmetic/linearArithmetic';
import { createEvaluator } from './cells';

/**
 * Reduces `outputCells` to a function of one input cell. The function takes a
 * fixed-point value and returns the outputs' fixed-point values. A linear chain
 * costs one multiplication and one addition.
 */
export function compileCells(outputCells, variableCell) {
  const instructions = [];
  const presetValues = [];
  presetValues[variableCell.index] = VARIABLE;
  const getValue = createEvaluator(
    createLinearArithmetic(instructions),
    presetValues,
  );
  const readers = outputCells.map(cell => createReader(getValue(cell)));

  return variable => {
    const registers = [variable];
    for (let index = 0; index < instructions.length; index += 1) {
      registers.push(instructions[index](registers));
    }
    return readers.map(read => read(registers));
  };
}
