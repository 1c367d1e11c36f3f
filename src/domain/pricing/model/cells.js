/*
 * A pricing model is a graph of cells, like a spreadsheet. An input cell holds
 * decimal `text`, or `readText(build)` if it belongs to the build. A formula
 * cell holds an `operation` and its `terms`, each of which is a cell or an
 * array of cells. `label` is `{ key, ...params }`.
 */

/** Creates the list that collects a model's cells in dependency order. */
export function createCellList(currency) {
  const cells = [];
  const cellsById = new Map();

  /** Adds `cell`, or returns the existing cell with the same id. */
  function addCell(cell) {
    const existingCell = cellsById.get(cell.id);
    if (existingCell) {
      return existingCell;
    }
    cell.index = cells.length;
    cell.valueType ??= 'money';
    cell.currency ??= currency;
    cells.push(cell);
    cellsById.set(cell.id, cell);
    return cell;
  }

  return { cells, addCell, findCell: id => cellsById.get(id) };
}

/** Applies `getValue` to each cell in `terms`. */
export function mapTerms(terms, getValue) {
  const values = {};
  for (const name in terms) {
    const term = terms[name];
    values[name] = Array.isArray(term) ? term.map(getValue) : getValue(term);
  }
  return values;
}

export const getInputText = (cell, build) => cell.text ?? cell.readText(build);

/** Returns a function that evaluates a cell in `math`, once. `values` presets cells by index. */
export function createEvaluator(math, build, values = []) {
  return function getValue(cell) {
    return (values[cell.index] ??= cell.operation
      ? cell.operation.calculate(math, mapTerms(cell.terms, getValue))
      : math.parse(getInputText(cell, build)));
  };
}
