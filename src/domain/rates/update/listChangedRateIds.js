// An expired row stays in use until a successor starts, so `effectiveTo` alone
// changes no price.
const FIELDS_WITHOUT_PRICE_EFFECT = new Set([
  'checkedOn',
  'effectiveTo',
  'estimate',
  'id',
  'isUnofficialCopy',
  'source',
  'sourceAsOf',
  'sourceKind',
  'sourceUrl',
  'verified',
]);

function serializePricingFields(rate) {
  const fields = Object.keys(rate).filter(
    field => !FIELDS_WITHOUT_PRICE_EFFECT.has(field),
  );
  return JSON.stringify(rate, fields.sort());
}

/** Returns the schedule ids of those `rates` that `otherRates` does not contain. */
function listUnmatchedScheduleIds(rates, otherRates) {
  const otherRows = new Set(otherRates.map(serializePricingFields));
  return rates
    .filter(rate => !otherRows.has(serializePricingFields(rate)))
    .map(rate => rate.scheduleId);
}

/** Returns the ids of the schedules with an added, removed or repriced row. */
export function listChangedRateIds(previousRateSet, nextRateSet) {
  return [
    ...new Set([
      ...listUnmatchedScheduleIds(nextRateSet.rates, previousRateSet.rates),
      ...listUnmatchedScheduleIds(previousRateSet.rates, nextRateSet.rates),
    ]),
  ];
}
