import { BOTTLE_SOURCE } from './formats';
import {
  AMBIGUOUS,
  UNIT_SOURCE,
  convertBareSize,
  convertMeasure,
  isStandardSize,
  normalizeUnit,
  parseFigure,
} from './sizes';

// A number does not start inside another number, or after the apostrophe of a vintage.
const START = "(?<![\\d']|\\d[.,])";
const COUNT = `${START}(\\d{1,3})`;
const FIGURE = '(\\d{1,5}(?:[.,]\\d{1,3})?|[.,]\\d{1,3})';
const UNIT = `[ -]?(${UNIT_SOURCE})(?![a-wyz']|x[a-z])\\.?`;
// A count does not continue as a longer number, a strength or an age.
const END = '(?!\\d|[.,]\\d| ?(?:[%°]|y(?:o|rs?|ears?)?\\b|ann?[oi]?s?\\b))';
const BOTTLES = `(?: ?(?:${BOTTLE_SOURCE})\\.?)`;
const CASE_WORDS =
  'owc|occ|ocb|ogb|cbo|cb|ctn?|neutre|cases?|cs|pack|caja|caisse|cartone?|karton|kiste|cassa|cart|conf|c\\.o\\.';
const MAX_MULTIPACK_ML = 500;

const convert = (figure, unit) => convertMeasure(figure, normalizeUnit(unit));

function readCountedMeasure(count, figure, unit) {
  const sizeMl = convert(figure, unit);
  return sizeMl && { units: Number(count), sizeMl };
}

function readCountedBareSize(count, figure) {
  const sizeMl = convertBareSize(figure);
  return isStandardSize(sizeMl) ? { units: Number(count), sizeMl } : null;
}

function readMeasure(figure, unit) {
  const sizeMl = convert(figure, unit);
  return sizeMl && { sizeMl };
}

const readCount = count => ({ units: Number(count) });

const createNotation = (hint, source, read) => ({
  hint,
  pattern: new RegExp(source, 'g'),
  read,
});

/**
 * The numeric pack notations, most specific first. `read` takes the captured
 * groups and returns `{units?, sizeMl?}`, or null when the match is no pack.
 * `hint` is a cheap test that every match passes; it skips the full pattern.
 */
export const NOTATIONS = [
  // 2/12/355ml. Only small containers come in multipacks: in 11/12/750ml, 11 can be a vintage.
  createNotation(
    /[x/] ?\d+ ?[x/]/,
    `${COUNT} ?[x/] ?(\\d{1,2}) ?[x/] ?${FIGURE}${UNIT}`,
    (outerCount, innerCount, figure, unit) => {
      const pack = readCountedMeasure(outerCount * innerCount, figure, unit);
      const isMultipack =
        outerCount === '1' || pack?.sizeMl <= MAX_MULTIPACK_ML;
      return !pack || isMultipack ? pack : { units: AMBIGUOUS };
    },
  ),
  // 12/750ml, 6 x 1.5L, 9btsx75cl
  createNotation(
    /[x/] ?[\d.,]/,
    `${COUNT}${BOTTLES}? ?[x/] ?${FIGURE}${UNIT}`,
    readCountedMeasure,
  ),
  // 12-750ml, only at the start: after a name, 12 can be an age.
  createNotation(/^\d+-/, `^(\\d{1,2})-${FIGURE}${UNIT}`, readCountedMeasure),
  // 75cl x 6
  createNotation(
    /x ?\d/,
    `${START}${FIGURE}${UNIT} ?x ?(\\d{1,3})${END}`,
    (figure, unit, count) => readCountedMeasure(count, figure, unit),
  ),
  // 12/100/40: count, centilitres and strength, as duty-free lists write them.
  createNotation(
    /\/\d+\/\d/,
    `${COUNT}/(35|50|70|75|100|150|175|300)/\\d\\d(?:[.,]\\d)?(?!\\d)`,
    (count, figure) => readCountedMeasure(count, figure, 'cl'),
  ),
  // 500cl alone can be a mislabelled 500 ml, but a jeroboam cannot.
  createNotation(/jero/, 'jeroboam\\W{1,3}500 ?cl\\b', () => ({
    sizeMl: 5000,
  })),
  // 750ml
  createNotation(/\d/, `${START}${FIGURE}${UNIT}`, readMeasure),
  // 12/750, 4x0.2
  createNotation(
    /[x/] ?[\d.,]/,
    `${COUNT} ?(?:x|/(?! ?1\\b)) ?${FIGURE}${END}`,
    readCountedBareSize,
  ),
  // lt.3, cl 75
  createNotation(
    /[cm]l|lt/,
    `\\b(ml|cl|lt)[.,]? ?${FIGURE}${END}`,
    (unit, figure) => {
      const sizeMl = convert(figure, unit);
      return sizeMl === AMBIGUOUS || isStandardSize(sizeMl) ? { sizeMl } : null;
    },
  ),
  // 0,70 anywhere, or 1,5 at the end: litres without a unit.
  createNotation(
    /[01][.,]\d/,
    `${START}(?<![$€£] ?)(0[.,]\\d{1,3}${END}(?! ?[$€£])|1[.,](?:50?|75)$)`,
    figure => {
      const sizeMl = Math.round(parseFigure(figure) * 1000);
      return isStandardSize(sizeMl) ? { sizeMl } : null;
    },
  ),
  // 6 coffrets de 1
  createNotation(
    / (?:de|of) \d/,
    `${COUNT} (?:coffrets?|etuis?|estuches?|gift ?box(?:es)?) (?:de|of) (\\d{1,2})${END}`,
    (outerCount, innerCount) => readCount(outerCount * innerCount),
  ),
  // OWC6, case of 6, caja de 12; short codes take no space: OC/12, CC6, C/6.
  createNotation(
    /\d/,
    `(?<![a-z'])(?:(?:${CASE_WORDS})[ :/(-]{0,2}(?:(?:of|de|da|di|x) ?)?|box of |(?:oc|cc|co)[x/-]?|c/)(\\d{1,3})${END}`,
    readCount,
  ),
  // 6-pack, 12pk, 6er, 12/cs, 6 bottles
  createNotation(
    /\d/,
    `${COUNT}(?:er\\b(?! cru)(?<!\\b1er)|[ -]?(?:packs?|pk|uds)\\b| ?(?:/|per )(?:case|cs)\\b|(?<!\\d{3})(?= ?(?:bottles|bouteilles|botellas|bottiglie|flaschen|fl(?!\\.? ?oz)|btl?e?s|blles|magnums)\\b))`,
    readCount,
  ),
  // de 1 Mag, 3 x magnum. Elsewhere, a number before a format can be a vintage.
  createNotation(
    /\d/,
    `(?:^ *|\\( ?|\\b(?:de|of|da) )(\\d{1,2}) ?(?:x ?)?(?=(?:${BOTTLE_SOURCE}|mag|magnum|jeroboam)\\b)|${COUNT} ?x ?(?=(?:${BOTTLE_SOURCE}|mags?|magnums?|half|halves|double)\\b)`,
    (leadingCount, count) => readCount(leadingCount ?? count),
  ),
];
