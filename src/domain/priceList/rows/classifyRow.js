import { parseAmount } from '../cells/amounts';
import { isHeaderRow } from '../mapping/findHeader';
import {
  findLabelTags,
  findPriceUnit,
  isPriceLabel,
  normalizeLabel,
} from '../mapping/labels';
import { findPack } from '../pack/parsePack';
import { getCell, listFilledCells } from '../table/sheet';
import { splitAtGaps } from '../table/splitLines';
import { isBlank } from '../text';

const TOTAL_LABEL =
  /^(?:(?:grand|sub|sous)[ -]?)?(?:total[es]{0,2}|summe|gesamt)\b\W*(?:[a-z]{2,5}\W*)?$/i;
const PRICE_OR_VINTAGE =
  /\d[.,]\d\d\b|[$€£] ?\d|\d ?€|^(?:19|20)\d\d \D|\D (?:19|20)\d\d$/;
const DIGIT = /\d/;
// One or two double spaces in a row are typing slips.
const MIN_COLLAPSED_GAPS = 3;

const isTotalLabel = cell => TOTAL_LABEL.test(cell);

/** Restores a row whose cells a PDF converter joined with wide gaps, when they match the labels one to one. */
export function expandCollapsedRow(cells, labelledIndexes) {
  const filledCells = listFilledCells(cells);
  const parts = filledCells.flatMap(cell => splitAtGaps(String(cell)));
  const isCollapsed = parts.length >= filledCells.length + MIN_COLLAPSED_GAPS;
  if (!isCollapsed || parts.length !== labelledIndexes.length) {
    return cells;
  }
  const expandedCells = new Array(Math.max(...labelledIndexes) + 1).fill('');
  labelledIndexes.forEach((columnIndex, index) => {
    expandedCells[columnIndex] = parts[index];
  });
  return expandedCells;
}

function isRepeatedHeader(cells, columns, profiles) {
  const repeatsLabel = index => {
    const label = normalizeLabel(getCell(cells, index));
    return label !== '' && label === normalizeLabel(profiles[index].label);
  };
  const hasFigure = cells.some(
    cell => DIGIT.test(cell) && findLabelTags(cell).size === 0,
  );
  if (
    repeatsLabel(columns.price) ||
    (repeatsLabel(columns.name) && !hasFigure)
  ) {
    return true;
  }
  const hasPriceLabel = cells.some(cell => isPriceLabel(findLabelTags(cell)));
  const hasNoName = getCell(cells, columns.name) === '';
  return isHeaderRow(cells) && (hasPriceLabel || hasNoName) && !hasFigure;
}

function resemblesProduct(text) {
  const { units, sizeMl } = findPack(text);
  return (
    PRICE_OR_VINTAGE.test(text) ||
    (DIGIT.test(text) && Boolean(units || sizeMl))
  );
}

/**
 * Classifies a row below the header. In doubt it is a product, so that it is
 * reported as an error and not left out.
 *
 * @returns {'product' | 'header' | 'heading' | 'total'}
 */
export function classifyRow(cells, columns, profiles) {
  const name = getCell(cells, columns.name);
  if (name === '' ? cells.some(isTotalLabel) : isTotalLabel(name)) {
    return 'total';
  }
  const price = getCell(cells, columns.price);
  if (DIGIT.test(price) && !parseAmount(price, '.').error) {
    return 'product';
  }
  if (isRepeatedHeader(cells, columns, profiles)) {
    return 'header';
  }
  // Formulas leave a 0 in the otherwise empty cells of a heading.
  const texts = [...new Set(cells.map(String))].filter(
    text => !isBlank(text) && text !== '0',
  );
  const isSparse =
    texts.length <= 1 ||
    (texts.length <= profiles.length / 4 &&
      !texts.some(text => DIGIT.test(text)));
  const isHeading = (isSparse || name === '') && !texts.some(resemblesProduct);
  return isHeading ? 'heading' : 'product';
}

/** Above the header, a row is a product only if it has a name, a price and most other cells. */
export function isProductAboveHeader(cells, columns, labelCount) {
  return (
    listFilledCells(cells).length >= Math.max(3, labelCount * 0.6) &&
    getCell(cells, columns.name) !== '' &&
    !parseAmount(getCell(cells, columns.price), '.').error
  );
}

/** Returns the columns and the price unit of the section that a repeated header starts. */
export function readSectionHeader(cells, mapping, profiles) {
  const labels = cells.map(normalizeLabel);
  const findIndex = index => {
    const label = index === null ? '' : normalizeLabel(profiles[index].label);
    const isMoved = label && labels[index] !== label && labels.includes(label);
    return isMoved ? labels.indexOf(label) : index;
  };
  const columns = Object.fromEntries(
    Object.entries(mapping.columns).map(([field, index]) => [
      field,
      findIndex(index),
    ]),
  );
  const priceUnit = findPriceUnit(findLabelTags(getCell(cells, columns.price)));
  const isChanged =
    priceUnit !== findPriceUnit(profiles[mapping.columns.price].tags);
  return { columns, sectionPriceUnit: isChanged ? priceUnit : null };
}
