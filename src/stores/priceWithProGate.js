import { needsControlFormula, priceBuild } from '../domain/pricing';

const LOCKED_RESULT = { ok: false, needsPro: true, errors: [] };

/** Prices `input`, unless it needs a control-state formula and Pro is off. */
export function priceWithProGate(input, isPro) {
  return !isPro && needsControlFormula(input)
    ? LOCKED_RESULT
    : priceBuild(input);
}
