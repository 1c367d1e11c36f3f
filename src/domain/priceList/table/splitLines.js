import { findMode } from './sheet';

const COLUMN_GAP = /\s{2,}/;
const MIN_ALIGNED_SHARE = 0.7;
const MAX_LINE_LENGTH = 500;
const MAX_PRICE_COUNT = 3;
const CURRENCY = '(?:[A-Z]{0,2}[$€£]|EUR|USD|GBP|AUD|NZD|CAD|CHF)';
const PRICE_UNIT = '(?: ?(?:/|per )[a-z]+\\.?| (?:each|ea|HT|IB))';
const TRAILING_PRICE = new RegExp(
  `(?:[ .:@–-]* |\\.{2,})((?:${CURRENCY} ?)?\\d[\\d.,']*(?: ?${CURRENCY})?${PRICE_UNIT}?)$`,
);
const VINTAGE = /^(?:19|20)\d\d$/;
const CENTS_OR_CURRENCY = /[.,]\d\d$|[$€£]/;

/** Splits 'Sancerre 2023 12x75cl 96.00 8.00' into its text and its trailing prices. */
function splitTrailingPrices(line) {
  const prices = [];
  let text = line.replace(/\s+/g, ' ').slice(0, MAX_LINE_LENGTH);
  while (prices.length < MAX_PRICE_COUNT) {
    const match = TRAILING_PRICE.exec(text);
    const isPrice =
      match &&
      !VINTAGE.test(match[1]) &&
      (prices.length === 0 || CENTS_OR_CURRENCY.test(match[1]));
    if (!isPrice) {
      break;
    }
    prices.unshift(match[1]);
    text = text.slice(0, match.index);
  }
  return [text, ...prices];
}

export const splitAtGaps = line => line.trim().split(COLUMN_GAP);

/** Splits lines that have no delimiter: at wide gaps if they are aligned, else before the prices. */
export function splitLines(lines) {
  const grid = lines.map(splitAtGaps);
  const cellCounts = grid.filter(cells => cells[0]).map(cells => cells.length);
  const { value: cellCount, count } = findMode(cellCounts);
  const isAligned =
    cellCount > 1 && count >= MIN_ALIGNED_SHARE * cellCounts.length;
  return isAligned ? grid : lines.map(line => splitTrailingPrices(line.trim()));
}
