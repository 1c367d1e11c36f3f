import { DEFAULT_ABV } from '../../pricing';
import { findTypeInName, getCategory } from '../cells/productTypes';
import { PriceListError } from '../limits';
import { collapseWhitespace } from '../text';
import { findHeaderIndex } from './findHeader';
import { findPairedPrice, inferSettings } from './inferSettings';
import { findPriceUnit, hasAnyTag, normalizeLabel } from './labels';
import { profileColumns } from './profileColumns';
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

const SAMPLE_VALUE_COUNT = 3;
const MIN_SPIRITS_COUNT = 3;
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

const ROW_DEFAULTS = {
  units: 12,
  sizeMl: 750,
  productType: 'still',
  wineAbv: DEFAULT_ABV.wine,
  fortifiedAbv: DEFAULT_ABV.fortified,
  spiritsAbv: DEFAULT_ABV.spirits,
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

function createMapping({ sheet, headerIndex, profiles }, columns) {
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

/** Suggests the values for rows that do not state their own. */
export function suggestDefaults({ profiles }, { columns }) {
  const names = profiles[columns.name]?.texts ?? [];
  const categories = names.map(findTypeInName).filter(Boolean).map(getCategory);
  const spiritsCount = categories.filter(
    category => category === 'spirits',
  ).length;
  // Spirits name their type more often than wines do, so a few do not make a spirits list.
  const isSpiritsList =
    spiritsCount > names.length / 3 &&
    spiritsCount >= 0.9 * categories.length &&
    spiritsCount >= MIN_SPIRITS_COUNT;
  return { ...ROW_DEFAULTS, productType: isSpiritsList ? 'other' : 'still' };
}

export const isMappingComplete = ({ columns, decimalSeparator }) =>
  columns.name !== null && columns.price !== null && decimalSeparator !== null;

/**
 * Finds the layout of each sheet that has rows.
 *
 * @returns {{layouts: Layout[], suggestedIndex: number}} The suggestion is the sheet with most prices.
 */
export function findLayouts(sheets) {
  const layouts = sheets
    .filter(sheet => sheet.rows.length > 0)
    .map(sheet => {
      const headerIndex = findHeaderIndex(sheet.rows);
      return {
        sheet,
        headerIndex,
        profiles: profileColumns(sheet, headerIndex),
      };
    });
  if (layouts.length === 0) {
    throw new PriceListError('empty');
  }
  const scoreLayout = ({ sheet, profiles }) =>
    Math.sqrt(sheet.rows.length) *
    Math.min(5, Math.max(0, ...profiles.map(SCORERS.price))) *
    Math.max(0, ...profiles.map(SCORERS.name));
  const scores = layouts.length > 1 ? layouts.map(scoreLayout) : [0];
  return { layouts, suggestedIndex: scores.indexOf(Math.max(...scores)) };
}

/** Returns `{index, label, samples}` for each column that has a label or values. */
export function listColumns({ profiles }) {
  return profiles
    .filter(({ label, values }) => label || values.length > 0)
    .map(({ index, label, values }) => ({
      index,
      label,
      samples: [...new Set(values)]
        .slice(0, SAMPLE_VALUE_COUNT)
        .map(collapseWhitespace),
    }));
}

/** Returns the choices to keep for a supplier's next list. */
export function serializeMapping({ profiles }, mapping) {
  const { columns, priceUnit, decimalSeparator, strengthScale } = mapping;
  const labels = profiles.map(({ label }) => normalizeLabel(label));
  return { labels, columns, priceUnit, decimalSeparator, strengthScale };
}

/**
 * Applies a result of `serializeMapping`. Columns are found by label, so they may have moved.
 *
 * @returns {?Mapping} null when the sheet no longer has a remembered column.
 */
export function restoreMapping(layout, remembered) {
  const labels = layout.profiles.map(({ label }) => normalizeLabel(label));
  const isSameHeader = labels.join('|') === remembered.labels.join('|');
  const findIndex = index =>
    isSameHeader
      ? index
      : labels.indexOf(remembered.labels[index] || undefined);
  const entries = Object.keys(SCORERS).map(field => {
    const index = remembered.columns[field] ?? null;
    return [field, index === null ? null : findIndex(index)];
  });
  if (entries.some(([, index]) => index === -1)) {
    return null;
  }
  const mapping = createMapping(layout, Object.fromEntries(entries));
  return {
    ...mapping,
    priceUnit: remembered.priceUnit,
    strengthScale: remembered.strengthScale,
    decimalSeparator: mapping.decimalSeparator ?? remembered.decimalSeparator,
  };
}
