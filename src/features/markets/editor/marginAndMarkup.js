import { getEquivalentPercent } from '../../../domain/pricing';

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
