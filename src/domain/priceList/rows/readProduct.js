import { findCountry } from '../cells/countries';
import {
  findTypeInClass,
  findTypeInName,
  getCategory,
} from '../cells/productTypes';
import { findStrengthInName, parseStrength } from '../cells/strength';
import { getCell } from '../table/sheet';
import { foldText, isBlank, memoize } from '../text';

// No wine is stronger than this.
const MAX_WINE_ABV = 24;
const GENERIC_TYPES = ['still', 'other'];

const foldCell = cell => foldText(String(cell));
const isWine = type => type !== null && getCategory(type) === 'wine';

/** A type column decides the category, and the name refines it: 'White' and 'Cava Brut' is sparkling. */
function selectType({ columnType, nameType, sectionType }) {
  if (columnType === null) {
    // A grape says nothing against a heading such as 'Sparkling'.
    return nameType === 'still' && isWine(sectionType)
      ? sectionType
      : (nameType ?? sectionType);
  }
  const isRefined =
    nameType !== null &&
    GENERIC_TYPES.includes(columnType) &&
    isWine(nameType) === isWine(columnType);
  return isRefined ? nameType : columnType;
}

/** Returns a function that reads a row's strength, type and origin; each is null when not stated. */
export function createProductReader(mapping) {
  const readType = memoize(cell => findTypeInClass(foldCell(cell)));
  const readCountry = memoize(cell => findCountry(foldCell(cell)));
  const readStrength = memoize(cell => ({
    abv: parseStrength(foldCell(cell), mapping.strengthScale),
    isStated: !isBlank(cell),
  }));

  return function readProduct({ cells, columns, errors, foldedName, heading }) {
    const columnType = readType(getCell(cells, columns.type));
    const nameType = findTypeInName(foldedName);
    let productType = selectType({
      columnType,
      nameType,
      sectionType: readType(heading),
    });

    const strengthCell = getCell(cells, columns.abv);
    let { abv, isStated } = readStrength(strengthCell);
    if (isStated && abv === null) {
      errors.push({
        field: 'abv',
        code: 'invalid',
        text: String(strengthCell),
      });
    } else if (!isStated) {
      abv = findStrengthInName(foldedName, mapping);
      // 'Merlot 60%' is a share of the blend.
      if (
        Number(abv) > MAX_WINE_ABV &&
        (nameType === 'still' || isWine(columnType))
      ) {
        abv = null;
      }
    }

    if (
      Number(abv) > MAX_WINE_ABV &&
      (productType === null || isWine(productType))
    ) {
      if (isWine(columnType)) {
        errors.push({ field: 'abv', code: 'tooStrongForWine', text: abv });
      }
      productType = 'other';
    }
    const originCountry =
      readCountry(getCell(cells, columns.origin)) ?? readCountry(heading);
    return { abv, productType, originCountry };
  };
}
