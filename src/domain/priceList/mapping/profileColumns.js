import { findCurrency, parseAmount } from '../cells/amounts';
import { findMedian, findMode, getCell, listFilledCells } from '../table/sheet';
import { collapseWhitespace, foldText, isBlank } from '../text';
import { readLabels } from './findHeader';
import { findLabelTags } from './labels';

const SAMPLE_ROW_COUNT = 150;

/** Returns the share of `values` that pass `predicate`; 0 for no values. */
export const measureShare = (values, predicate) =>
  values.filter(predicate).length / (values.length || 1);

/** Returns rows from the whole length of the table that have several cells and a figure. */
function sampleDataRows(rows, headerIndex) {
  const bodyRows = rows.slice(headerIndex === null ? 0 : headerIndex + 1);
  const step = Math.max(1, bodyRows.length / SAMPLE_ROW_COUNT);
  const length = Math.min(bodyRows.length, SAMPLE_ROW_COUNT);
  return Array.from(
    { length },
    (unused, index) => bodyRows[Math.floor(index * step)].cells,
  ).filter(
    cells =>
      listFilledCells(cells).length > 1 && cells.some(cell => /\d/.test(cell)),
  );
}

function profileColumn(sampleRows, index, rawLabel) {
  const label = collapseWhitespace(rawLabel);
  const cells = sampleRows.map(row => getCell(row, index));
  const values = cells.filter(cell => !isBlank(cell));
  const rowAmounts = cells.map(cell => Number(parseAmount(cell, '.').value));
  const amounts = rowAmounts.filter(Number.isFinite);
  const texts = values.map(cell => foldText(collapseWhitespace(cell)));
  return {
    index,
    label,
    tags: findLabelTags(label),
    values,
    texts,
    rowAmounts,
    amounts,
    medianAmount: findMedian(amounts),
    amountShare: amounts.length / (values.length || 1),
    filledShare: values.length / (sampleRows.length || 1),
    distinctShare: new Set(texts).size / (texts.length || 1),
    medianLength: findMedian(texts.map(text => text.length)) ?? 0,
    currency: findMode(
      texts.map(text => (text.length < 24 ? findCurrency(text) : null)),
    ).value,
  };
}

/** Describes each column by its label and a sample of its values. */
export function profileColumns(sheet, headerIndex) {
  const labels = readLabels(sheet.rows, headerIndex);
  const sampleRows = sampleDataRows(sheet.rows, headerIndex);
  const length = Math.max(labels.length, ...sampleRows.map(row => row.length));
  return Array.from({ length }, (unused, index) =>
    profileColumn(sampleRows, index, labels[index] ?? ''),
  );
}
