import { AMBIGUOUS } from './sizes';

const STANDARD_BOTTLE_ML = 750;

/** The source of a pattern that matches "bottle" in the supported languages. */
export const BOTTLE_SOURCE =
  'bottles?|bouteilles?|botellas?|bottigli[ae]|flaschen?|btl?e?s?|bll?es?|bott?s?';

// `words` name a format anywhere in a text. `codes` are also ordinary words or
// initials, so they name a format only when nothing else is left in the text.
// Longer names come first: 'double magnum' contains 'magnum'.
const FORMATS = [
  {
    sizeMl: 3000,
    words: '(?:double|doppio|doppel|doble|dbl|d)[ .-]{0,2}(?:magnums?|mags?)',
    codes: 'dmg?',
  },
  { sizeMl: 1500, words: 'magnums?|mags?|mgm?', codes: 'm|ma' },
  {
    sizeMl: 375,
    words: `(?:half|demie?s?|media|mezza|halbe|1/2)[ .-]{0,2}(?:${BOTTLE_SOURCE})|halves|(?:demie?|half|mezza)(?=\\W*$)`,
    codes: 'hb|hf|de',
  },
  // A jeroboam is 3 L in Champagne and Burgundy, and 4.5 L or 5 L in Bordeaux.
  { sizeMl: AMBIGUOUS, words: 'jeroboams?|jero', codes: 'j|je|jer' },
  { sizeMl: 4500, words: 'rehoboams?' },
  {
    sizeMl: 6000,
    words: 'methuselahs?|mathusalems?',
    codes: 'imperiale?s?|imp?|meth|math',
  },
  { sizeMl: 9000, words: 'salmanazars?' },
  { sizeMl: 12000, codes: 'balthazars?' },
  { sizeMl: 15000, words: 'nebuchadnezzars?|nabuchodonosors?' },
  { sizeMl: 18000, codes: 'melchiors?' },
  { sizeMl: 1000, codes: 'lit(?:re|er|ro)s?|ltr' },
];

const WORD_FORMATS = FORMATS.filter(format => format.words);
const WORD_PATTERN = new RegExp(
  `\\b(?:${WORD_FORMATS.map(({ words }) => `(${words})`).join('|')})\\b`,
  'g',
);
const CODE_FORMATS = FORMATS.filter(format => format.codes).map(format => ({
  sizeMl: format.sizeMl,
  pattern: new RegExp(`^\\W*(?:${format.codes})\\W*$`),
}));
const BOTTLE_PATTERN = new RegExp(`\\b(?:${BOTTLE_SOURCE})\\b|^\\W*bo?\\W*$`);
const MAX_CODE_LENGTH = 12;

/** Returns the size of each bottle format that the folded `text` names. */
export function findFormatSizes(text, { includesCodes }) {
  const sizes = [];
  text.replace(WORD_PATTERN, (match, ...groups) => {
    sizes.push(WORD_FORMATS[groups.indexOf(match)].sizeMl);
  });
  const code = text.trim();
  const codeFormat =
    includesCodes &&
    code.length <= MAX_CODE_LENGTH &&
    CODE_FORMATS.find(({ pattern }) => pattern.test(code));
  return codeFormat ? [...sizes, codeFormat.sizeMl] : sizes;
}

/** Returns the standard size when the folded `text` says only "bottle", else null. */
export function findNominalSize(text) {
  return BOTTLE_PATTERN.test(text) ? STANDARD_BOTTLE_ML : null;
}
