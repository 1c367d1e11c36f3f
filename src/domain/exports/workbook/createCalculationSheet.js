import { describeBadge, resolveFormula } from '../../pricing';
import { joinDetails } from '../../text';
import {
  createHeaderRow,
  createParagraphRows,
  createTextCell,
  createValueCell,
} from './cells';

export const COLUMN_WIDTHS = [48, 16, 84];

export const describeCellSource = cell => joinDetails([cell.scope, cell.note]);

/** Returns the rows that say what a changed input does not update. */
export function createFixedBandRows(fixedBands, { t }) {
  return [
    [],
    createHeaderRow([t('documents.workbook.fixedBands'), '', '']),
    ...createParagraphRows([
      t('documents.workbook.fixedBandsExplanation'),
      ...fixedBands.map(band => `• ${band}`),
    ]),
  ];
}

/** Returns the model's final prices, in the order that the app shows them. */
function listOutputCells({ cells, outputs }) {
  return [
    outputs.casePrice,
    outputs.bottlePrice,
    ...outputs.tierPrices,
    outputs.listPrice,
  ].map(id => cells.find(cell => cell.id === id));
}

/**
 * Lays out a spreadsheet model as labelled rows: prices, inputs, rates, steps.
 * An input in `sharedAddresses` (by cell id) refers to that address on another
 * sheet. Returns the sheet, and `getAddress(cellId)`.
 */
export function createCalculationSheet(
  { name, title, subtitle, model, sharedAddresses = new Map() },
  text,
) {
  const { t, format } = text;
  const addresses = new Map();
  const getAddress = cellId => addresses.get(cellId);
  const badge = model.badge && describeBadge(model.badge, text);
  const rows = [
    [createTextCell(title, 'title')],
    ...createParagraphRows([
      joinDetails([subtitle, badge]),
      t('documents.workbook.instructions'),
    ]),
  ];

  function addSection(sectionKey, cells) {
    const headers = [
      t(`documents.workbook.${sectionKey}`),
      t('documents.workbook.value'),
      sectionKey === 'rates' ? t('documents.source') : '',
    ];
    rows.push(
      [],
      createHeaderRow(headers, index => index === 1),
    );
    return cells.map(cell => {
      const row = [
        createTextCell(cell.label),
        null,
        createTextCell(describeCellSource(cell), 'note'),
      ];
      return { cell, row, address: `B${rows.push(row)}` };
    });
  }

  const selectCells = role => model.cells.filter(cell => cell.role === role);
  const rateCells = selectCells('rate');
  const priceEntries = addSection('prices', listOutputCells(model));
  const modelEntries = [
    ...addSection('inputs', selectCells('input')),
    ...(rateCells.length > 0 ? addSection('rates', rateCells) : []),
    ...addSection('steps', selectCells('formula')),
  ];
  modelEntries.forEach(({ cell, address }) => addresses.set(cell.id, address));

  for (const { cell, row } of modelEntries) {
    const formula = cell.formula
      ? resolveFormula(cell.formula, getAddress)
      : sharedAddresses.get(cell.id);
    const style = formula ? 'number' : 'input';
    row[1] = createValueCell(cell, { style, formula }, format);
  }
  for (const { cell, row } of priceEntries) {
    const formula = getAddress(cell.id);
    row[1] = createValueCell(cell, { style: 'price', formula }, format);
  }
  rows.push(...createFixedBandRows(model.fixedBands, text));
  return { sheet: { name, rows, columnWidths: COLUMN_WIDTHS }, getAddress };
}
