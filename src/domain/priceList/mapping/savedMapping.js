import { normalizeLabel } from './labels';
import { createMapping } from './mapping';
import { SCORERS } from './scoreColumns';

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
