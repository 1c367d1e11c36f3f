import { Decimal } from '../../numbers';

const FIGURE = '(\\d{1,3}(?:[.,]\\d{1,4})?|[.,]\\d{1,4})';
const STRENGTH_CELL = new RegExp(
  `^(?:alc\\.?|abv)? ?${FIGURE} ?([%°º])? ?(?:(proof|pf)|abv|alc\\.?|vol\\.?)?$`,
);
const LABELLED_STRENGTH = new RegExp(
  `(?<![\\d.,])${FIGURE} ?(?:(proof|pf)\\b|[°º](?! ?(?:cru|anniv))|%? ?(?:abv|alc|vol)\\b)`,
);
// A percentage that no word follows: '60% Merlot' and '20% off' are not strengths.
const BARE_PERCENTAGE = new RegExp(
  `^[^%]*?(?<![\\d.,]|[ (]-(?=\\d+%))${FIGURE} ?%(?! ?[a-z])[^%]*$`,
);
const FIGURE_AFTER_SIZE = /\d ?(?:ml|cl|l) (\d{1,2}(?:[.,]\d{1,2})?)$/;
const STRENGTH_HINT = /[%°º]|proof|pf|abv|alc|vol/;
const MIN_NAME_ABV = 3;
const MAX_NAME_ABV = 80;
const ABV_PER_SCALE_UNIT = { abv: '1', fraction: '100', proof: '0.5' };

function convertToAbv(figureText, scale) {
  const figure = new Decimal(`0${figureText.replace(',', '.')}`);
  return figure.times(ABV_PER_SCALE_UNIT[scale]).toString();
}

/**
 * Parses the folded text of a strength cell into an ABV, or null.
 *
 * @param {'abv' | 'proof' | 'fraction'} scale For a figure without a sign. Proof is US proof.
 */
export function parseStrength(text, scale) {
  const [, figure, percentSign, proofWord] = STRENGTH_CELL.exec(text) ?? [];
  if (!figure) {
    return null;
  }
  if (proofWord) {
    return convertToAbv(figure, 'proof');
  }
  const isPercentage =
    percentSign === '%' || (scale === 'fraction' && !/^0?[.,]/.test(figure));
  return convertToAbv(figure, isPercentage ? 'abv' : scale);
}

/** Returns the figure that follows the size at the end of a folded name ('0.75l 13.5'), or null. */
export const findFigureAfterSize = name =>
  FIGURE_AFTER_SIZE.exec(name)?.[1] ?? null;

/** Returns the ABV that a folded product name states, or null. */
export function findStrengthInName(name, { hasAbvAfterSize }) {
  const match =
    STRENGTH_HINT.test(name) &&
    (LABELLED_STRENGTH.exec(name) ?? BARE_PERCENTAGE.exec(name));
  const figure = match
    ? match[1]
    : hasAbvAfterSize && findFigureAfterSize(name);
  if (!figure) {
    return null;
  }
  const abv = convertToAbv(figure, match?.[2] ? 'proof' : 'abv');
  return Number(abv) >= MIN_NAME_ABV && Number(abv) <= MAX_NAME_ABV
    ? abv
    : null;
}
