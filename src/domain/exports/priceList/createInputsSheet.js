import {
  createHeaderRow,
  createParagraphRows,
  createTextCell,
  createValueCell,
  qualifyAddress,
} from '../workbook/cells';
import {
  COLUMN_WIDTHS,
  createFixedBandRows,
  describeCellSource,
} from '../workbook/createCalculationSheet';

// One tax has a cell for each of its bands that the list uses.
const getCellKey = cell =>
  `${cell.id}|${cell.value}|${describeCellSource(cell)}`;

/**
 * Returns the `sheet` of the inputs and rates that the rows of a list share,
 * and `getAddress(cell)` for formulas on another sheet.
 */
export function createInputsSheet({ title, subtitle, models }, text) {
  const { t, format } = text;
  const name = t('documents.workbook.inputs');
  const addresses = new Map();
  const rows = [
    [createTextCell(title, 'title')],
    ...createParagraphRows([subtitle, t('documents.workbook.instructions')]),
  ];

  function addSection(heading, noteHeading, isIncluded) {
    const headers = [heading, t('documents.workbook.value'), noteHeading];
    rows.push(
      [],
      createHeaderRow(headers, index => index === 1),
    );
    const cellsByKey = new Map(
      models.flatMap(({ cells }) =>
        cells.filter(isIncluded).map(cell => [getCellKey(cell), cell]),
      ),
    );
    // The bands of one tax stay together, in the order of first use.
    const ids = [...cellsByKey.values()].map(cell => cell.id);
    const entries = [...cellsByKey].sort(
      ([, first], [, second]) => ids.indexOf(first.id) - ids.indexOf(second.id),
    );
    for (const [key, cell] of entries) {
      const rowNumber = rows.push([
        createTextCell(cell.label),
        createValueCell(cell, { style: 'input' }, format),
        createTextCell(describeCellSource(cell), 'note'),
      ]);
      addresses.set(key, qualifyAddress(name, `$B$${rowNumber}`));
    }
  }

  addSection(name, '', cell => cell.role === 'input' && !cell.isPerProduct);
  addSection(
    t('documents.workbook.rates'),
    t('documents.source'),
    cell => cell.role === 'rate',
  );
  const fixedBands = new Set(models.flatMap(model => model.fixedBands));
  rows.push(...createFixedBandRows([...fixedBands].sort(), text));
  return {
    sheet: { name, rows, columnWidths: COLUMN_WIDTHS },
    getAddress: cell => addresses.get(getCellKey(cell)),
  };
}
