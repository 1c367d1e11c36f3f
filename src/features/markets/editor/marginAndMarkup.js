import { Decimal, isDecimalText } from '../../../domain/numbers';

export const PROFIT_KINDS = ['margin', 'markup'];

/**
 * Returns the markup that equals the margin `value`, or the margin that equals
 * the markup `value`. Returns null if `value` has no equivalent.
 */
export function getEquivalentPercent({ kind, value }) {
  if (!isDecimalText(value)) {
    return null;
  }
  const percent = new Decimal(value);
  const hundred = new Decimal(100);
  const divisor =
    kind === 'margin' ? hundred.minus(percent) : hundred.plus(percent);
  return divisor.gt(0) ? percent.times(100).div(divisor).toFixed(4) : null;
}

/** Says what a margin or markup step is a share of, and what it equals. */
export function describeProfitStep(step, { t, format }) {
  const equivalentPercent = getEquivalentPercent(step);
  const definition = t(`marketEditor.kindCaptions.${step.kind}`);
  if (equivalentPercent === null || Number(step.value) === 0) {
    return definition;
  }
  return `${definition} ${t(`marketEditor.equivalents.${step.kind}`, {
    percent: format.formatPercent(step.value),
    equivalent: format.formatPercent(equivalentPercent, { maxDecimals: 1 }),
  })}`;
}
