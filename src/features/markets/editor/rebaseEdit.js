import isEqual from 'fast-deep-equal';

// The fields of one group depend on each other, so they merge as a unit.
const FIELD_GROUPS = [
  ['name'],
  ['mode', 'costIncludesExcise'],
  ['gpTiers'],
  ['onPremMultiple'],
  ['priceEnding'],
  [
    'country',
    'state',
    'currency',
    'stateType',
    'steps',
    'rateOptionIds',
    'rateOverrides',
  ],
];

function pickFields(market, fields) {
  return Object.fromEntries(fields.map(field => [field, market[field]]));
}

function hasDifference(first, second, fields) {
  return !isEqual(pickFields(first, fields), pickFields(second, fields));
}

/**
 * A three-way merge of the unsaved edit from `base` to `draft` onto
 * `savedMarket`, which sync may have changed since. Edited field groups keep
 * the draft's values; `hasConflict` is true if `savedMarket` changed one too.
 */
export function rebaseEdit({ base, draft }, savedMarket) {
  const editedGroups = FIELD_GROUPS.filter(
    fields =>
      hasDifference(draft, base, fields) &&
      hasDifference(draft, savedMarket, fields),
  );
  const editedFields = editedGroups.flat();
  return {
    base: { ...savedMarket, ...pickFields(base, editedFields) },
    draft: { ...savedMarket, ...pickFields(draft, editedFields) },
    hasChanges: editedFields.length > 0,
    hasConflict: hasDifference(base, savedMarket, editedFields),
  };
}
