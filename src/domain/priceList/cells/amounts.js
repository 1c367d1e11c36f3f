import { parseTypedNumber } from '../../numbers';

const CURRENCY_BY_MARK = {
  '€': 'EUR',
  '£': 'GBP',
  '¥': 'JPY',
  A$: 'AUD',
  AU$: 'AUD',
  C$: 'CAD',
  CA$: 'CAD',
  EURO: 'EUR',
  EUROS: 'EUR',
  HK$: 'HKD',
  NZ$: 'NZD',
  S$: 'SGD',
  US$: 'USD',
};
const CURRENCY_SOURCE =
  '(?:\\b(?:US|AU?|NZ|CA?|HK|S))?\\$|[€£¥]|(?<![a-z])(?:EUROS?|EUR|USD|GBP|AUD|NZD|CAD|CHF|HKD|SGD|JPY|ZAR|ARS|CLP|MXN|BRL|SEK|DKK|NOK|HUF|CNY)(?![a-z])';
const CURRENCY_PATTERN = new RegExp(CURRENCY_SOURCE, 'i');
const AMOUNT_PATTERN = new RegExp(
  `^(${CURRENCY_SOURCE})? ?([-−]?[\\d.,][\\d.,'’ ]*?)(?:[.,][-–]{1,2})? ?(${CURRENCY_SOURCE})?(?: ?(?:ht|ib|net|ex\\.? vat))?(?: ?(?:/|per )? ?(?:(case|cs|caja|caisse)|(bottle|btl?|bot|each|ea|botella|bouteille|fl))\\.?)?\\*?$`,
  'i',
);
const PLAIN_AMOUNT = /^(?:0|[1-9]\d{0,8})(?:\.\d{1,2})?$/;
const SINGLE_GROUP = /^[1-9]\d{0,2}([.,])\d{3}$/;
const MAX_AMOUNT_LENGTH = 40;
const MAX_DECIMALS = 6;

/** Returns the ISO code of the first currency in `text`, '$' for an unspecified dollar, or null. */
export function findCurrency(text) {
  const mark = CURRENCY_PATTERN.exec(text)?.[0].toUpperCase();
  return mark ? (CURRENCY_BY_MARK[mark] ?? mark) : null;
}

function splitAmount(text) {
  const match =
    text.length <= MAX_AMOUNT_LENGTH &&
    AMOUNT_PATTERN.exec(text.replace(/\s+/g, ' '));
  if (!match) {
    return null;
  }
  const [, prefix, digits, suffix, caseWord, bottleWord] = match;
  return {
    digits: digits.trim(),
    currency: findCurrency(prefix ?? suffix ?? ''),
    priceUnit: (caseWord && 'case') ?? (bottleWord && 'bottle'),
  };
}

/**
 * Parses a price cell into a decimal string.
 *
 * @param {'.' | ',' | null} decimalSeparator The column's. It decides only a form such as '1,250'.
 * @returns {{value: string, currency?: ?string, priceUnit?: string} | {error: 'invalid' | 'ambiguous'}}
 */
export function parseAmount(cell, decimalSeparator) {
  if (typeof cell === 'number') {
    return Math.abs(cell) < 1e15
      ? { value: String(Number(cell.toFixed(MAX_DECIMALS))) }
      : { error: 'invalid' };
  }
  if (PLAIN_AMOUNT.test(cell)) {
    return { value: cell };
  }
  const parts = splitAmount(cell);
  if (!parts) {
    return { error: 'invalid' };
  }
  const { digits, currency, priceUnit } = parts;
  const separator = SINGLE_GROUP.exec(digits)?.[1];
  if (separator && !decimalSeparator) {
    return { error: 'ambiguous' };
  }
  const isGrouped = separator && separator !== decimalSeparator;
  const { value, error } = parseTypedNumber(
    isGrouped ? digits.replace(separator, '') : digits,
    { decimalSeparator: separator },
  );
  return error ? { error: 'invalid' } : { value, currency, priceUnit };
}

/** Returns the decimal separator that one cell proves, 'ambiguous', or null. */
function findSeparatorEvidence(cell) {
  const parts = typeof cell === 'string' && splitAmount(cell);
  if (!parts) {
    return null;
  }
  const separator = SINGLE_GROUP.exec(parts.digits)?.[1];
  if (separator) {
    // Prices in pounds and dollars are not written with three decimals after a comma.
    return separator === ',' && /[$£]/.test(cell) ? '.' : 'ambiguous';
  }
  const [last, previous] = (parts.digits.match(/[.,]/g) ?? []).reverse();
  if (last && last === previous) {
    return last === '.' ? ',' : '.';
  }
  return last ?? null;
}

/**
 * Decides the decimal separator of a whole column.
 *
 * @returns {{decimalSeparator: '.' | ',' | null, ambiguousText: ?string}} The separator
 * is null when `ambiguousText` needs one and the other cells prove neither, or both.
 */
export function detectDecimalSeparator(cells) {
  const textByEvidence = new Map();
  for (const cell of new Set(cells)) {
    textByEvidence.set(findSeparatorEvidence(cell), cell);
  }
  const ambiguousText = textByEvidence.get('ambiguous') ?? null;
  const separators = ['.', ','].filter(mark => textByEvidence.has(mark));
  const isDecided = separators.length === 1 || !ambiguousText;
  return {
    decimalSeparator: isDecided ? (separators[0] ?? '.') : null,
    ambiguousText,
  };
}
