import { PriceListError } from '../limits';
import { collapseWhitespace } from '../text';
import { findHeaderIndex } from './findHeader';
import { profileColumns } from './profileColumns';
import { SCORERS } from './scoreColumns';

const SAMPLE_VALUE_COUNT = 3;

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
