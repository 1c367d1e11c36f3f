import { isDecimalText } from '../../domain/numbers';
import { checkOptionalNumber, LIMITS } from '../../domain/pricing';

// A draft is a supplier whose number fields may be empty or hold invalid text.

export function getBuildTerms(build) {
  return {
    basis: build.basis,
    currency: build.buyCurrency,
    freightToPort: build.freightToPort,
    discounts: build.discounts,
    tariffOrigin: build.originCountry,
  };
}

/** Returns the draft's errors, under the limits of the build that it will fill. */
export function validateDraft({ name, basis, freightToPort, discounts }) {
  return [
    name.trim() === '' && { field: 'name', code: 'required', params: {} },
    basis === 'EXW' &&
      checkOptionalNumber('freightToPort', freightToPort, LIMITS.amount),
    ...discounts.map((discount, index) =>
      checkOptionalNumber(`discounts.${index}`, discount, LIMITS.discount),
    ),
  ].filter(Boolean);
}

/** Converts a valid draft to a supplier, without its empty or unused values. */
export function finishDraft(draft) {
  return {
    ...draft,
    name: draft.name.trim(),
    freightToPort: draft.basis === 'EXW' ? draft.freightToPort : null,
    discounts: draft.discounts.filter(isDecimalText),
  };
}
