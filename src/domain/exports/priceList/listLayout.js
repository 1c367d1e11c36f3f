import { resolveFormula } from '../../pricing';
import { createValueCell, getColumnName } from '../workbook/cells';

// Stands for the row number in a formula that many rows share.
const ROW_PLACEHOLDER = '#';

const isRowCell = cell => cell.isPerProduct && cell.role !== 'rate';

// An id can have two labels, such as a price per case and a price per bottle.
const getColumnKey = cell => `${cell.id}|${cell.label}`;

/** Returns each distinct cell, keeping the order that the cells have in each list. */
function mergeColumns(cellLists) {
  const columns = [];
  const keys = [];
  for (const cells of cellLists) {
    let position = 0;
    for (const cell of cells) {
      const index = keys.indexOf(getColumnKey(cell));
      if (index === -1) {
        keys.splice(position, 0, getColumnKey(cell));
        columns.splice(position, 0, cell);
      }
      position = Math.max(position, index === -1 ? position + 1 : index + 1);
    }
  }
  return columns;
}

/** Returns the cells that need a column, because their values differ by row. */
export function listColumns(models, role) {
  return mergeColumns(
    models.map(({ cells }) =>
      cells.filter(cell => isRowCell(cell) && cell.role === role),
    ),
  );
}

/** Returns a Map from getColumnKey to the index of each of `columns`, which may have gaps. */
export function indexColumns(columns) {
  return new Map(
    columns.flatMap((cell, index) =>
      cell ? [[getColumnKey(cell), index]] : [],
    ),
  );
}

/**
 * Resolves the formulas of `model` once. Returns `fillRow(row, rowNumber, price)`,
 * which writes the cells of one product. `priceColumns` are `{ cellId, index }`,
 * and `getSharedAddress(cell)` locates a cell that is in no column.
 */
export function compileRowWriter(
  model,
  { columnIndexes, priceColumns, getSharedAddress },
  format,
) {
  const getColumnIndex = cell => columnIndexes.get(getColumnKey(cell));
  const addresses = new Map(
    model.cells.map(cell => [
      cell.id,
      isRowCell(cell)
        ? getColumnName(getColumnIndex(cell)) + ROW_PLACEHOLDER
        : getSharedAddress(cell),
    ]),
  );
  const createTemplate = (cell, columnIndex, style, formula) => ({
    columnIndex,
    valueIndex: model.cells.indexOf(cell),
    styleKey: createValueCell(cell, { style }, format).z,
    formulaParts: formula
      ? resolveFormula(formula, id => addresses.get(id)).split(ROW_PLACEHOLDER)
      : null,
  });
  const templates = [
    ...model.cells.filter(isRowCell).map(cell => {
      const style = cell.formula ? 'number' : 'input';
      return createTemplate(cell, getColumnIndex(cell), style, cell.formula);
    }),
    ...priceColumns.map(({ cellId, index }) => {
      const cell = model.cells.find(({ id }) => id === cellId);
      return createTemplate(cell, index, 'price', `{${cellId}}`);
    }),
  ];

  return function fillRow(row, rowNumber, price) {
    const values = model.getValues(price);
    for (const {
      columnIndex,
      valueIndex,
      styleKey,
      formulaParts,
    } of templates) {
      row[columnIndex] = {
        t: 'n',
        v: Number(values[valueIndex]),
        f: formulaParts?.join(rowNumber),
        z: styleKey,
      };
    }
  };
}
