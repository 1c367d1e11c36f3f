import { getRowName } from './listBuilds';
import { foldText } from './text';

const searchTexts = new WeakMap();

function getSearchText(row) {
  if (!searchTexts.has(row)) {
    searchTexts.set(row, foldText(getRowName(row)));
  }
  return searchTexts.get(row);
}

const getResultPrice = ({ result }) =>
  result?.ok ? Number(result.outletPrice) : null;

const SORT_KEYS = {
  name: ({ row }) => getSearchText(row),
  priceAscending: getResultPrice,
  priceDescending: entry => getResultPrice(entry) && -getResultPrice(entry),
};

export const SORT_ORDERS = ['file', ...Object.keys(SORT_KEYS)];

function compareKeys({ key: first }, { key: second }) {
  if (first === null || second === null) {
    return Number(first === null) - Number(second === null);
  }
  return Number(first > second) - Number(first < second);
}

/** Sorts `{row, result}` entries by one of SORT_ORDERS. Entries without a price come last. */
export function sortEntries(entries, sortOrder) {
  const getKey = SORT_KEYS[sortOrder];
  return getKey
    ? entries
        .map(entry => ({ entry, key: getKey(entry) }))
        .sort(compareKeys)
        .map(({ entry }) => entry)
    : entries;
}

/** Keeps the entries whose product has every word of `query`, ignoring case and accents. */
export function searchEntries(entries, query) {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  return words.length === 0
    ? entries
    : entries.filter(({ row }) =>
        words.every(word => getSearchText(row).includes(word)),
      );
}
