import { parseAmount } from '../cells/amounts';
import { MAX_TITLE_ROWS } from '../limits';
import { getCell, listFilledCells } from '../table/sheet';
import { findLabelTags, isPriceLabel, normalizeLabel } from './labels';

const MIN_LABEL_COUNT = 2;

const isAmount = cell => parseAmount(cell, '.').error === undefined;

/** Returns the number of recognized labels in a row, or 0 when it holds amounts like a product. */
export function countLabels(cells) {
  const filledCells = listFilledCells(cells);
  const amountCount = filledCells.filter(isAmount).length;
  if (amountCount > filledCells.length / 4) {
    return 0;
  }
  const labelCount = filledCells.filter(
    cell => findLabelTags(cell).size > 0,
  ).length;
  // Quantity breaks and years can head a few columns of a wide header.
  const isHeader = amountCount === 0 || labelCount >= 4 + 2 * amountCount;
  return isHeader ? labelCount : 0;
}

export const isHeaderRow = cells => countLabels(cells) >= MIN_LABEL_COUNT;

/** Returns the index in `rows` of the header, or null. */
export function findHeaderIndex(rows) {
  const labelCounts = rows
    .slice(0, MAX_TITLE_ROWS)
    .map(row => countLabels(row.cells));
  const bestCount = Math.max(0, ...labelCounts);
  if (bestCount >= MIN_LABEL_COUNT) {
    // A later section can repeat the header with one more label.
    const minCount = Math.max(MIN_LABEL_COUNT, bestCount * 0.75);
    return labelCounts.findIndex(count => count >= minCount);
  }
  // With unknown labels, the header is a full row of text above the first row with an amount.
  const dataIndex = rows.findIndex(row => row.cells.some(isAmount));
  const countFilled = row => listFilledCells(row.cells).length;
  const isHeader =
    dataIndex > 0 &&
    countFilled(rows[dataIndex - 1]) >=
      Math.max(2, countFilled(rows[dataIndex])) &&
    !/\d/.test(rows[dataIndex - 1].cells.join(''));
  return isHeader ? dataIndex - 1 : null;
}

/** Prefixes each label with the group label that spans it from the row above. */
function joinLabelRows(groupCells, cells) {
  let groupLabel = '';
  const length = Math.max(groupCells.length, cells.length);
  return Array.from({ length }, (unused, index) => {
    const label = getCell(cells, index);
    const ownGroupLabel = getCell(groupCells, index);
    groupLabel = ownGroupLabel || (label && index > 1 ? groupLabel : '');
    return `${groupLabel} ${label}`.trim();
  });
}

function isGroupRow(cells) {
  const filledCells = listFilledCells(cells);
  return (
    filledCells.length > 1 &&
    !filledCells.some(isAmount) &&
    filledCells.some(cell => isPriceLabel(findLabelTags(cell)))
  );
}

/** Returns the label of each column, joining a header that takes two rows. */
export function readLabels(rows, headerIndex) {
  if (headerIndex === null) {
    return [];
  }
  const [above, header, below] = [-1, 0, 1].map(offset => {
    const row = rows[headerIndex + offset];
    const isAdjacent = row?.rowNumber === rows[headerIndex].rowNumber + offset;
    return isAdjacent ? row.cells : [];
  });
  if (isHeaderRow(below) && getCell(below, 0) === '') {
    return joinLabelRows(header, below);
  }
  const labels = listFilledCells(header).map(normalizeLabel);
  const needsGroups =
    new Set(labels).size < labels.length ||
    !labels.some(label => isPriceLabel(findLabelTags(label)));
  return needsGroups && isGroupRow(above)
    ? joinLabelRows(above, header)
    : header.map(String);
}
