const CURRENCY_MARK = '(?:US|AU?|NZ|CA?)?\\$|[€£¥]|[A-Z]{3}';
const UNIT_PREFIX = new RegExp(`^(${CURRENCY_MARK})\\s*`, 'i');
const UNIT_SUFFIX = new RegExp(`\\s*(?:(${CURRENCY_MARK})|[%×])$`, 'i');
const CURRENCIES_BY_SYMBOL = {
  $: ['USD', 'AUD', 'NZD', 'CAD', 'ARS', 'CLP', 'HKD', 'MXN', 'SGD'],
  US$: ['USD'],
  A$: ['AUD'],
  AU$: ['AUD'],
  NZ$: ['NZD'],
  C$: ['CAD'],
  CA$: ['CAD'],
  '€': ['EUR'],
  '£': ['GBP'],
  '¥': ['JPY', 'CNY'],
};
const SPACED_GROUPS = /^\d{1,3}(?:[\s'’]\d{3})+(?:[.,]\d*)?$/;
const UNGROUPED = /^(\d*)(?:[.,](\d*))?$/;
const SINGLE_GROUP = /^[1-9]\d{0,2}([.,])\d{3}$/;
const GROUPED_PATTERNS = [
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
];
const MAX_LENGTH = 32;

function namesOtherCurrency(text, currency) {
  return [UNIT_PREFIX, UNIT_SUFFIX]
    .map(pattern => pattern.exec(text)?.[1]?.toUpperCase())
    .some(
      mark =>
        mark && !(CURRENCIES_BY_SYMBOL[mark] ?? [mark]).includes(currency),
    );
}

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
 * With `currency`, a symbol or code of any other currency is an error.
 *
 * @returns {{value: string} | {error: 'invalid' | 'ambiguous' | 'otherCurrency'}}
 */
export function parseTypedNumber(
  text,
  { decimalSeparator = '.', allowsGrouping = true, currency } = {},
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
  if (
    currency &&
    namesOtherCurrency(trimmedText.slice(sign.length), currency)
  ) {
    return { error: 'otherCurrency' };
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
