/** Stands for a count or size that has more than one plausible reading. */
export const AMBIGUOUS = 'ambiguous';

const STANDARD_SIZES_ML = [
  50, 100, 187, 200, 250, 275, 300, 330, 350, 355, 375, 500, 620, 700, 720, 750,
  1000, 1500, 1750, 1800, 2000, 2250, 3000, 4500, 5000, 6000, 9000, 12000,
  15000, 18000,
];
// Centilitre figures that are not also a usual size in millilitres or litres.
const BARE_CENTILITRES = [33, 35, 37.5, 62, 70, 72, 75, 150, 175];
// Figures that are a usual size in both millilitres and centilitres.
const TWO_UNIT_FIGURES = [50, 100, 200, 300];
// Usual millilitre figures that suppliers label as centilitres by mistake.
const MISLABELLED_CENTILITRES = [330, 375, 500, 700, 750];
const ML_PER_US_OUNCE = 29.5735;
const ML_PER_UNIT = { ml: 1, cl: 10, dl: 100, l: 1000, oz: ML_PER_US_OUNCE };
const MIN_PLAUSIBLE_ML = 20;
const MAX_PLAUSIBLE_ML = 60000;
const GROUPED_THOUSANDS = /^[1-9]\d?[.,]\d{3}$/;

/** The source of a pattern that matches every spelling of a volume unit. */
export const UNIT_SOURCE =
  'mls?|cc|ctl|cls?|dl|lit(?:re|er|ro|ri)s?|ltrs?|lts?|l|(?:fl\\.? ?)?oz';

export const parseFigure = text => Number(text.replace(',', '.'));

export const isStandardSize = sizeMl => STANDARD_SIZES_ML.includes(sizeMl);

/** Returns the key of ML_PER_UNIT for a spelling that UNIT_SOURCE matches. */
export function normalizeUnit(spelling) {
  if (spelling.endsWith('oz')) {
    return 'oz';
  }
  if (spelling === 'cc' || spelling[0] === 'm') {
    return 'ml';
  }
  return { c: 'cl', d: 'dl', l: 'l' }[spelling[0]];
}

/**
 * Converts a figure with a unit to millilitres.
 *
 * @returns {number | 'ambiguous' | null} null when no container has that size.
 */
export function convertMeasure(figureText, unit) {
  const isGrouped = unit === 'ml' && GROUPED_THOUSANDS.test(figureText);
  const figure = parseFigure(
    isGrouped ? figureText.replace(/[.,]/, '') : figureText,
  );
  if (unit === 'cl' && MISLABELLED_CENTILITRES.includes(figure)) {
    return AMBIGUOUS;
  }
  // '0.75 cl' and '1.75 ml' are litres with the wrong unit.
  const isLitreFigure = (unit === 'ml' || unit === 'cl') && figure < 2;
  const sizeMl = figure * ML_PER_UNIT[isLitreFigure ? 'l' : unit];
  if (sizeMl < MIN_PLAUSIBLE_ML || sizeMl > MAX_PLAUSIBLE_ML) {
    return null;
  }
  // Ounces and '18.75 cl' are rounded labels of a metric size.
  const tolerance = unit === 'oz' ? 2 : 0.5;
  return (
    STANDARD_SIZES_ML.find(size => Math.abs(size - sizeMl) <= tolerance) ??
    Math.round(sizeMl)
  );
}

/**
 * Converts a figure that is known to be a size but has no unit.
 *
 * @returns {number | 'ambiguous' | null}
 */
export function convertBareSize(figureText) {
  const figure = parseFigure(figureText);
  if (BARE_CENTILITRES.includes(figure)) {
    return figure * 10;
  }
  if (figure <= 1 || (figure < 10 && !Number.isInteger(figure))) {
    return convertMeasure(figureText, 'l');
  }
  if (figure < 180 || TWO_UNIT_FIGURES.includes(figure)) {
    return AMBIGUOUS;
  }
  return convertMeasure(figureText, 'ml');
}
