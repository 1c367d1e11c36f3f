import { PRODUCT_TYPES } from '../../pricing';
import { createWordIndex, splitWords } from '../text';

// In order of precedence: 'whisky liqueur' is a liqueur, 'Fine Champagne cognac' a brandy.
const WORDS_BY_TYPE = {
  liqueur:
    'liqueur liqueurs licor licores liquore liquori likor schnapps cordial cordials amaretto limoncello sambuca',
  whisky: 'whisky whiskey whiskies whiskeys whiskys scotch bourbon',
  brandy: 'brandy brandies cognac armagnac calvados pisco grappa weinbrand',
  rum: 'rum rums rhum rhums cachaca',
  gin: 'gin gins ginebra',
  vodka: 'vodka vodkas wodka',
  other: 'tequila mezcal aquavit absinthe',
  fortified:
    'fortified port porto oporto sherry jerez madeira marsala vermouth vermut oloroso amontillado manzanilla generoso liquoroso',
  sparkling:
    'sparkling champagne champagner cava prosecco cremant franciacorta sekt spumante spumanti espumoso espumosos espumante effervescent mousseux schaumwein bollicine brut',
  still:
    'cabernet merlot chardonnay sauvignon pinot riesling shiraz syrah malbec sangiovese tempranillo zinfandel grenache',
};
// Words that give a type in a type column or a heading, but not in a product name.
const CLASS_WORDS_BY_TYPE = {
  rum: 'ron',
  other: 'spirit spirits spiritueux spirituosen destilados distillati',
  still:
    'still wine wines vino vinos vini vin vins wein rotwein weisswein red white rose rouge blanc tinto blanco rosado rosso bianco rosato',
};
// 'Bourbon barrel' and 'port finish' describe the cask, and Port Ellen is a distillery.
const CASK_WORDS = new Set(
  'cask casks barrel barrels finish finished wood oak ellen charlotte askaig dundas phillip'.split(
    ' ',
  ),
);
const CASK_TYPES = new Set(
  'bourbon rum cognac port sherry oloroso madeira marsala'.split(' '),
);

const TYPE_ORDER = Object.keys(WORDS_BY_TYPE);
const TYPE_BY_WORD = createWordIndex(WORDS_BY_TYPE);
const TYPE_BY_CLASS_WORD = createWordIndex(CLASS_WORDS_BY_TYPE);

export const getCategory = productType =>
  PRODUCT_TYPES.wine.includes(productType) ? 'wine' : 'spirits';

/** Returns the product type that the folded `name` states, or null. */
export function findTypeInName(name) {
  const words = splitWords(name);
  let bestType = null;
  words.forEach((word, index) => {
    const type = TYPE_BY_WORD.get(word);
    if (
      type &&
      !(CASK_TYPES.has(word) && CASK_WORDS.has(words[index + 1])) &&
      (!bestType || TYPE_ORDER.indexOf(type) < TYPE_ORDER.indexOf(bestType))
    ) {
      bestType = type;
    }
  });
  return bestType;
}

/** Returns the product type that a folded type cell or section heading states, or null. */
export function findTypeInClass(text) {
  const classTypes = splitWords(text).map(word => TYPE_BY_CLASS_WORD.get(word));
  const isMixed = classTypes.includes('still') && classTypes.includes('other');
  return isMixed
    ? null
    : (findTypeInName(text) ?? classTypes.find(Boolean) ?? null);
}
