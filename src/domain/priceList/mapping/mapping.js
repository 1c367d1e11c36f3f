import { findPairedPrice, inferSettings } from './inferSettings';
import { findPriceUnit, hasAnyTag } from './labels';
import { SCORERS } from './scoreColumns';

/**
 * @typedef {object} Layout What was found in one sheet, before any choice by the user.
 * @property {import('../table/sheet').Sheet} sheet
 * @property {?number} headerIndex An index in `sheet.rows`.
 * @property {object[]} profiles One for each column.
 *
 * @typedef {object} Mapping `columns` (a column index or null for each field) and the
 * result of `inferSettings`. The user can change any of them.
 */

const PRICE_SETTINGS = [
  'ambiguousText',
  'cellCurrency',
  'currency',
  'decimalSeparator',
  'isPriceUnitStated',
  'pairedPrice',
  'priceUnit',
];
const SETTINGS_BY_FIELD = {
  abv: ['strengthScale'],
  name: ['hasAbvAfterSize'],
  pack: ['sizeUnit'],
  price: PRICE_SETTINGS,
  size: ['sizeUnit'],
};

function selectColumn(profiles, score) {
  const scores = profiles.map(score);
  const bestScore = Math.max(0, ...scores);
  return bestScore > 0 ? profiles[scores.indexOf(bestScore)].index : null;
}

/** Rules out a column for a field when the columns chosen so far, or a label, say more. */
function isRedundant(field, column, columns, profiles) {
  const isLabelledCount = other =>
    other.tags.has('pack') && SCORERS.units(other) > 0;
  switch (field) {
    case 'pack':
      return (
        !hasAnyTag(column.tags, ['pack', 'size']) &&
        profiles.some(isLabelledCount)
      );
    case 'units':
      // Beside a pack column, an unlabelled column of counts is the stock.
      return columns.pack !== null && !column.tags.has('pack');
    case 'priceUnit':
      return (
        columns.price === null ||
        findPriceUnit(profiles[columns.price].tags) !== null
      );
    default:
      return false;
  }
}

function suggestColumns(profiles) {
  const columns = {};
  for (const [field, score] of Object.entries(SCORERS)) {
    const usedIndexes = Object.values(columns);
    const candidates = profiles.filter(
      column =>
        !usedIndexes.includes(column.index) &&
        !isRedundant(field, column, columns, profiles),
    );
    columns[field] = selectColumn(candidates, score);
  }
  // Of a case and a bottle price, the one that needs no default count is exact.
  const pairedPrice =
    columns.price !== null &&
    findPairedPrice(profiles[columns.price], profiles);
  const hasCounts = columns.units !== null || columns.pack !== null;
  if (pairedPrice?.priceUnit === (hasCounts ? 'case' : 'bottle')) {
    columns.price = pairedPrice.index;
  }
  return columns;
}

export function createMapping({ sheet, headerIndex, profiles }, columns) {
  const profilesByField = Object.fromEntries(
    Object.entries(columns).map(([field, index]) => [field, profiles[index]]),
  );
  return {
    columns,
    ...inferSettings(sheet, headerIndex, profilesByField, profiles),
  };
}

export const suggestMapping = layout =>
  createMapping(layout, suggestColumns(layout.profiles));

/** Maps `field` to a column, or to none, and infers again the settings that depend on it. */
export function setColumn(layout, mapping, field, columnIndex) {
  const columns = Object.fromEntries(
    Object.entries(mapping.columns).map(([otherField, index]) => [
      otherField,
      index === columnIndex ? null : index,
    ]),
  );
  const inferred = createMapping(layout, { ...columns, [field]: columnIndex });
  const settings = (SETTINGS_BY_FIELD[field] ?? []).map(key => [
    key,
    inferred[key],
  ]);
  return {
    ...mapping,
    ...Object.fromEntries(settings),
    columns: inferred.columns,
  };
}

export const isMappingComplete = ({ columns, decimalSeparator }) =>
  columns.name !== null && columns.price !== null && decimalSeparator !== null;
