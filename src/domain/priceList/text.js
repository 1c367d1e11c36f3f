import { normalizeText } from '../text';

const NON_ASCII = /[^\t-~]/;
const APOSTROPHES = /[’‘`´]/g;

/** Returns `text` in lower case without diacritics, for matching and search. */
export function foldText(text) {
  return NON_ASCII.test(text)
    ? normalizeText(text).replace(APOSTROPHES, "'")
    : text.toLowerCase();
}

/** Returns a pattern that matches any of the `|`-separated alternatives as whole words. */
export function createWordPattern(alternatives) {
  return new RegExp(`\\b(?:${alternatives})\\b`);
}

/** Caches the results of a one-argument function. Price list columns repeat few distinct values. */
export function memoize(compute) {
  const cache = new Map();
  return key => {
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}

/** Returns the runs of letters in a folded text. */
export const splitWords = text => text.match(/[a-z]+/g) ?? [];

/** Inverts `{key: 'word word'}` into a Map from each word to its key. */
export function createWordIndex(wordsByKey) {
  return new Map(
    Object.entries(wordsByKey).flatMap(([key, words]) =>
      words.split(' ').map(word => [word, key]),
    ),
  );
}

const BLANK_TEXT = /^(?:[-–—_.?/ ]*|n\/?a|n\.[ad]\.?|null|none)$/i;

/** Returns true for an empty cell or a placeholder such as '-' or 'N/A'. */
export const isBlank = cell => cell === '' || BLANK_TEXT.test(cell);

export const collapseWhitespace = cell =>
  String(cell).replace(/\s{2,}|[^\S ]/g, ' ');
