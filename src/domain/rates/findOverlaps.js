import { listScheduleRates } from './scheduleIndex';

// Smaller than the difference between any two published bounds.
const EXCLUSIVE_OFFSET = 1e-9;

const getAbvRange = rate => [
  rate.abvFrom ?? (rate.abvAbove ?? -1) + EXCLUSIVE_OFFSET,
  rate.abvUpTo ?? (rate.abvBelow ?? Infinity) - EXCLUSIVE_OFFSET,
];
const getSizeRange = rate => [
  (rate.sizeAboveMl ?? 0) + EXCLUSIVE_OFFSET,
  rate.sizeUpToMl ?? Infinity,
];
const getDateRange = rate => [
  rate.effectiveFrom ?? '0000-01-01',
  rate.effectiveTo ?? '9999-12-31',
];

function doRangesIntersect([firstStart, firstEnd], [secondStart, secondEnd]) {
  return firstStart <= secondEnd && secondStart <= firstEnd;
}

/** A row with a list hasHigherPriority a row without one, so only like rows conflict. */
function doListsConflict(first, second) {
  return first && second
    ? first.some(item => second.includes(item))
    : first === second;
}

const doValuesIntersect = (first, second) =>
  !first || !second || first === second;

function doRatesOverlap(first, second) {
  return (
    first.component === second.component &&
    first.optionId === second.optionId &&
    doValuesIntersect(first.category, second.category) &&
    doValuesIntersect(first.outlet, second.outlet) &&
    doListsConflict(first.origins, second.origins) &&
    doListsConflict(first.productTypes, second.productTypes) &&
    [getAbvRange, getSizeRange, getDateRange].every(getRange =>
      doRangesIntersect(getRange(first), getRange(second)),
    )
  );
}

/** Returns the id pairs of equally specific rows that cover the same goods on the same date. */
export function findOverlaps(rateSet) {
  return rateSet.schedules.flatMap(schedule => {
    const rates = listScheduleRates(rateSet, schedule.id);
    return rates.flatMap((rate, index) =>
      rates
        .slice(index + 1)
        .filter(other => doRatesOverlap(rate, other))
        .map(other => [rate.id, other.id]),
    );
  });
}
