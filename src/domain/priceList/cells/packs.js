import { findPack } from '../pack/parsePack';
import {
  AMBIGUOUS,
  convertBareSize,
  convertMeasure,
  isStandardSize,
  parseFigure,
} from '../pack/sizes';
import { isBlank } from '../text';

const BARE_FIGURE = /^(?:\d+(?:[.,]\d+)?|[.,]\d+)$/;
const COUNTED_FIGURE = /^(\d{1,3}) ?[x×*] ?(\d+(?:[.,]\d+)?)?$/i;
// Pack columns also hold remarks, such as 'gift box' or 'wax chipped on 1'.
const ATTEMPTED_NOTATION = /^\d+ ?[x×*/+] ?\d/i;
const NO_PACK = { units: null, sizeMl: null, nominalSizeMl: null };
const INVALID_PACK = { ...NO_PACK, isInvalid: true };

export const isBareFigure = cell => BARE_FIGURE.test(cell);

/** The column's unit applies, unless only another unit gives a standard size. */
function convertColumnSize(figureText, sizeUnit) {
  const bareSize = convertBareSize(figureText);
  const columnSize = sizeUnit && convertMeasure(figureText, sizeUnit);
  if (!columnSize || columnSize === AMBIGUOUS) {
    return bareSize;
  }
  return !isStandardSize(columnSize) && isStandardSize(bareSize)
    ? bareSize
    : columnSize;
}

/**
 * Parses a cell of the 'pack', 'units' or 'size' column, as `findPack` does.
 * `isInvalid` is set when the cell should state a value and does not.
 */
export function parsePackCell(cell, { field, sizeUnit = null }) {
  const text = String(cell);
  if (isBlank(text)) {
    return NO_PACK;
  }
  if (isBareFigure(text)) {
    if (field === 'size') {
      const sizeMl = convertColumnSize(text, sizeUnit);
      return sizeMl ? { ...NO_PACK, sizeMl } : INVALID_PACK;
    }
    const units = parseFigure(text);
    return Number.isInteger(units) ? { ...NO_PACK, units } : INVALID_PACK;
  }
  const [, count, figure] = COUNTED_FIGURE.exec(text) ?? [];
  if (count && (sizeUnit || !figure)) {
    const sizeMl = figure
      ? (convertColumnSize(figure, sizeUnit) ?? AMBIGUOUS)
      : null;
    return { ...NO_PACK, units: Number(count), sizeMl };
  }
  const pack = findPack(text);
  const isOptional = field === 'pack' && !ATTEMPTED_NOTATION.test(text);
  return pack.units || pack.sizeMl || pack.nominalSizeMl || isOptional
    ? pack
    : INVALID_PACK;
}
