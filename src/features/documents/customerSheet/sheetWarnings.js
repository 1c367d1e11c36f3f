import { PROFIT_KINDS } from '../../../domain/pricing';

/** Returns true when a case price is the user's own landed cost. */
export function isPricedAtCost(market, pricedProducts) {
  const hasMargin = market.steps.some(
    step => PROFIT_KINDS.includes(step.kind) && Number(step.value) > 0,
  );
  return (
    !hasMargin &&
    pricedProducts.some(({ result }) => result.ok && !result.controlState)
  );
}

export function describeUnpricedCount(count, { t, format }) {
  return t('documents.sheet.unpriced', {
    count,
    total: format.formatNumber(count),
  });
}

/** Repeats the screen's warnings, which may be scrolled out of view, or returns ''. */
export function summarizeWarnings({ market, pricedProducts }, text) {
  const unpricedCount = pricedProducts.filter(
    ({ result }) => !result.ok,
  ).length;
  return [
    unpricedCount > 0 && describeUnpricedCount(unpricedCount, text),
    isPricedAtCost(market, pricedProducts) && text.t('documents.sheet.atCost'),
  ]
    .filter(Boolean)
    .join('\n');
}
