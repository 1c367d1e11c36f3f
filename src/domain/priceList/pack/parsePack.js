import { collapseWhitespace, foldText } from '../text';
import { findFormatSizes, findNominalSize } from './formats';
import { NOTATIONS } from './notations';
import { AMBIGUOUS, convertBareSize } from './sizes';

const MAX_TEXT_LENGTH = 400;
const MULTIPLICATION_SIGNS = /[×✕*]/g;
// A year that is neither part of a longer number nor followed by 'ml'.
const VINTAGE = /\b(?<!\d[.,])(?:19|20)\d\d\b(?! ?(?:ml|cc)\b|[.,]\d)/g;
const BARE_FIGURE = /^(?:\d{1,5}(?:[.,]\d{1,4})?|[.,]\d{1,3})$/;
const DIGIT = /\d/;

/** Returns the one value in `values`, null for none, or AMBIGUOUS for several. */
function selectSingleValue(values) {
  if (values.length === 0) {
    return null;
  }
  return values.every(value => value === values[0]) ? values[0] : AMBIGUOUS;
}

/** Applies each notation in turn, and removes what it matched from the text. */
function extractNotations(text) {
  const counts = [];
  const sizes = [];
  let remainder = text;
  for (const { hint, pattern, read } of DIGIT.test(text) ? NOTATIONS : []) {
    if (hint.test(remainder)) {
      remainder = remainder.replace(pattern, (match, ...groups) => {
        const pack = read(...groups);
        if (!pack) {
          return match;
        }
        if (pack.units !== undefined) {
          counts.push(pack.units || AMBIGUOUS);
        }
        if (pack.sizeMl !== undefined) {
          sizes.push(pack.sizeMl);
        }
        return ' ';
      });
    }
  }
  return { counts, sizes, remainder };
}

/**
 * Finds the pack in `text`. `units` and `sizeMl` are each a number, null or
 * AMBIGUOUS. `nominalSizeMl` is set when the text says only "bottle", which any
 * stated size overrides.
 */
export function findPack(text, { isSizeColumn = false } = {}) {
  const foldedText = collapseWhitespace(
    foldText(text.slice(0, MAX_TEXT_LENGTH)),
  ).trim();
  if (isSizeColumn && BARE_FIGURE.test(foldedText)) {
    const sizeMl = convertBareSize(foldedText);
    return { units: null, sizeMl, nominalSizeMl: null };
  }

  const { counts, sizes, remainder } = extractNotations(
    foldedText.replace(MULTIPLICATION_SIGNS, 'x').replace(VINTAGE, ';'),
  );
  // A measure overrides a code, and settles an ambiguous name: 'Jeroboam 3L'.
  const hasMeasure = sizes.length > 0;
  const formatSizes = findFormatSizes(remainder, {
    includesCodes: !hasMeasure,
  }).filter(size => size !== AMBIGUOUS || !hasMeasure);
  const sizeMl = selectSingleValue([...sizes, ...formatSizes]);
  return {
    units: selectSingleValue(counts),
    sizeMl,
    nominalSizeMl: sizeMl === null ? findNominalSize(remainder) : null,
  };
}

/**
 * Parses pack notation, alone or inside a product name.
 *
 * @param {string} text
 * @param {{isSizeColumn?: boolean}} options With `isSizeColumn`, a bare number is a size.
 * @returns {{units: ?number, sizeMl: ?number} | {isAmbiguous: true}} null where the text states no value.
 */
export function parsePack(text, options) {
  const { units, sizeMl, nominalSizeMl } = findPack(text, options);
  return units === AMBIGUOUS || sizeMl === AMBIGUOUS
    ? { isAmbiguous: true }
    : { units, sizeMl: sizeMl ?? nominalSizeMl };
}
