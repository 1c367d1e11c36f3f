const UNIT_PREFIX = /^(?:(?:US|AU?|NZ|CA?)?[$€£¥]|[A-Z]{3})\s*/i;
const UNIT_SUFFIX = /\s*(?:[$€£¥%×]|[A-Z]{3})$/i;
const SPACED_GROUPS = /^\d{1,3}(?:[\s'’]\d{3})+(?:[.,]\d*)?$/;
const UNGROUPED = /^(\d*)(?:[.,](\d*))?$/;
const SINGLE_GROUP = /^[1-9]\d{0,2}([.,])\d{3}$/;
const GROUPED_PATTERNS = [
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
];
const MAX_LENGTH = 32;

function createResult(sign, [, integerPart, fractionPart]) {
  const integerDigits = integerPart.replace(/\D/g, '').replace(/^0+/, '');
  const fraction = fractionPart ? `.${fractionPart}` : '';
  return { value: `${sign}${integerDigits || '0'}${fraction}` };
}

/**
 * Parses one typed or pasted number into a decimal string.
 *
 * Accepts a decimal comma or point, digit grouping, and a currency or percent
 * sign. '1,250' is a decimal when the comma is `decimalSeparator`, or when
 * `allowsGrouping` is false (rates and percentages); otherwise it is ambiguous.
 *
 * @returns {{value: string} | {error: 'invalid' | 'ambiguous'}}
 */
export function parseTypedNumber(
  text,
  { decimalSeparator = '.', allowsGrouping = true } = {},
) {
  const trimmedText = text.trim();
  const sign = /^[-−]/.test(trimmedText) ? '-' : '';
  let digits = trimmedText
    .slice(sign.length)
    .replace(UNIT_PREFIX, '')
    .replace(UNIT_SUFFIX, '');
  if (text.length > MAX_LENGTH || !/\d/.test(digits)) {
    return { error: 'invalid' };
  }
  if (SPACED_GROUPS.test(digits)) {
    digits = digits.replace(/[\s'’]/g, '');
  }

  const singleGroupSeparator = SINGLE_GROUP.exec(digits)?.[1];
  if (
    allowsGrouping &&
    singleGroupSeparator &&
    singleGroupSeparator !== decimalSeparator
  ) {
    return { error: 'ambiguous' };
  }

  const patterns = allowsGrouping
    ? [UNGROUPED, ...GROUPED_PATTERNS]
    : [UNGROUPED];
  const match = patterns.map(pattern => pattern.exec(digits)).find(Boolean);
  return match ? createResult(sign, match) : { error: 'invalid' };
}
