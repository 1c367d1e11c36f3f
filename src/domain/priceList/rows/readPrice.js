import { parseAmount } from '../cells/amounts';
import { findImpliedUnits } from '../mapping/inferSettings';
import { findLabelTags, findPriceUnit } from '../mapping/labels';
import { getCell } from '../table/sheet';
import { memoize } from '../text';

// Split-case charges and case discounts stay well inside this factor.
const MAX_PAIR_MISMATCH = 1.6;

/** Returns a function that reads a row's price and its unit, and the count that a paired price implies. */
export function createPriceReader(mapping) {
  const { cellCurrency, decimalSeparator, pairedPrice } = mapping;
  const readAmount = memoize(cell => parseAmount(cell, decimalSeparator));
  const readPriceUnit = memoize(cell => findPriceUnit(findLabelTags(cell)));

  function readImpliedUnits({ cells, errors }, price, units) {
    const otherPrice = Number(
      readAmount(getCell(cells, pairedPrice.index)).value,
    );
    if (!(price > 0 && otherPrice > 0)) {
      return null;
    }
    const [casePrice, bottlePrice] =
      pairedPrice.priceUnit === 'case'
        ? [otherPrice, price]
        : [price, otherPrice];
    const mismatch = casePrice / bottlePrice / (units ?? NaN);
    if (mismatch > MAX_PAIR_MISMATCH || mismatch < 1 / MAX_PAIR_MISMATCH) {
      errors.push({
        field: 'price',
        code: 'pairConflict',
        text: String(casePrice),
        otherText: String(bottlePrice),
      });
    }
    return findImpliedUnits(casePrice, bottlePrice);
  }

  return function readPrice(source, units) {
    const { cells, columns, errors, sectionPriceUnit } = source;
    const cell = getCell(cells, columns.price);
    const { value = null, currency, priceUnit, error } = readAmount(cell);
    const text = String(cell);
    const isOtherCurrency =
      currency && cellCurrency && currency !== cellCurrency;
    if (error && cell !== '') {
      errors.push({ field: 'price', code: error, text });
    } else if (isOtherCurrency) {
      errors.push({ field: 'price', code: 'otherCurrency', text });
    }
    const isSingleBottle = units === 1 && !mapping.isPriceUnitStated;
    return {
      price: isOtherCurrency ? null : value,
      priceUnit:
        priceUnit ??
        readPriceUnit(getCell(cells, columns.priceUnit)) ??
        sectionPriceUnit ??
        (isSingleBottle ? 'bottle' : mapping.priceUnit),
      impliedUnits: pairedPrice
        ? readImpliedUnits(source, Number(value), units)
        : null,
    };
  };
}
