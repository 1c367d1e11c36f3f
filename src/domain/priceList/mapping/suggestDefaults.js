import { DEFAULT_ABV } from '../../pricing';
import { findTypeInName, getCategory } from '../cells/productTypes';

const MIN_SPIRITS_COUNT = 3;
const ROW_DEFAULTS = {
  units: 12,
  sizeMl: 750,
  productType: 'still',
  wineAbv: DEFAULT_ABV.wine,
  fortifiedAbv: DEFAULT_ABV.fortified,
  spiritsAbv: DEFAULT_ABV.spirits,
};

/** Suggests the values for rows that do not state their own. */
export function suggestDefaults({ profiles }, { columns }) {
  const names = profiles[columns.name]?.texts ?? [];
  const categories = names.map(findTypeInName).filter(Boolean).map(getCategory);
  const spiritsCount = categories.filter(
    category => category === 'spirits',
  ).length;
  // Spirits name their type more often than wines do, so a few do not make a spirits list.
  const isSpiritsList =
    spiritsCount > names.length / 3 &&
    spiritsCount >= 0.9 * categories.length &&
    spiritsCount >= MIN_SPIRITS_COUNT;
  return { ...ROW_DEFAULTS, productType: isSpiritsList ? 'other' : 'still' };
}
