import { isEuOrigin, normalizeOrigin } from './countries';

// Each weight exceeds the sum of the weights below it.
const WEIGHTS = {
  origin: 32,
  originGroup: 16,
  option: 8,
  productType: 4,
  stillWineFallback: 2,
  inForce: 1,
};
const NO_MATCH = -Infinity;

/** Returns true when `rate` concerns the query's category, outlet and options. */
function isApplicable(rate, { category, outlet, optionIds }) {
  return (
    (!rate.category || rate.category === category) &&
    (!rate.outlet || rate.outlet === outlet) &&
    (!rate.optionId || optionIds.includes(rate.optionId)) &&
    !(rate.exceptOptionId && optionIds.includes(rate.exceptOptionId))
  );
}

// A comparison with an absent bound is false, so an absent bound excludes nothing.
function isOutsideBands(rate, { abv, sizeMl }) {
  return (
    abv <= rate.abvAbove ||
    abv < rate.abvFrom ||
    abv >= rate.abvBelow ||
    abv > rate.abvUpTo ||
    sizeMl <= rate.sizeAboveMl ||
    sizeMl > rate.sizeUpToMl
  );
}

function scoreOrigin({ origins }, origin) {
  if (!origins) {
    return 0;
  }
  if (origins.includes(normalizeOrigin(origin))) {
    return WEIGHTS.origin;
  }
  return origins.includes('EU') && isEuOrigin(origin)
    ? WEIGHTS.originGroup
    : NO_MATCH;
}

function scoreProductType({ productTypes }, productType) {
  if (!productTypes) {
    return 0;
  }
  if (productTypes.includes(productType)) {
    return WEIGHTS.productType;
  }
  return productType === 'fortified' && productTypes.includes('still')
    ? WEIGHTS.stillWineFallback
    : NO_MATCH;
}

export function isOutOfDate(rate, date) {
  return rate.effectiveTo !== undefined && rate.effectiveTo < date;
}

function scoreRate(rate, query) {
  if (isOutsideBands(rate, query) || rate.effectiveFrom > query.date) {
    return NO_MATCH;
  }
  return (
    scoreOrigin(rate, query.originCountry) +
    scoreProductType(rate, query.productType) +
    (rate.optionId ? WEIGHTS.option : 0) +
    (isOutOfDate(rate, query.date) ? 0 : WEIGHTS.inForce)
  );
}

function hasHigherPriority(candidate, best) {
  return candidate.score === best.score
    ? (candidate.rate.effectiveFrom ?? '') > (best.rate.effectiveFrom ?? '')
    : candidate.score > best.score;
}

/**
 * Selects the rows of one schedule for a query of `{ category, productType,
 * abv, sizeMl, originCountry, outlet, optionIds, date }`; `abv` is a number.
 * The most specific row of each component is selected, and components add.
 *
 * Returns null when the schedule does not concern the goods, and an empty
 * array when it does but no row covers them.
 */
export function selectRates(scheduleRates, query) {
  const applicableRates = scheduleRates.filter(rate =>
    isApplicable(rate, query),
  );
  if (applicableRates.length === 0) {
    return null;
  }
  const bestByComponent = {};
  applicableRates.forEach(rate => {
    const score = scoreRate(rate, query);
    if (score === NO_MATCH) {
      return;
    }
    const component = rate.component ?? 'main';
    const best = bestByComponent[component];
    if (!best || hasHigherPriority({ rate, score }, best)) {
      bestByComponent[component] = { rate, score };
    }
  });
  return Object.values(bestByComponent).map(best => best.rate);
}
