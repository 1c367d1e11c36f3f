import { nanoid } from 'nanoid/non-secure';
import { DEFAULT_ABV, DEFAULT_PRODUCT_TYPE } from '../constants';

const DEFAULT_SERVING_ML = {
  US: { wine: '150', spirits: '45' },
  UK: { wine: '175', spirits: '25' },
  IE: { wine: '175', spirits: '35.5' },
  AU: { wine: '150', spirits: '30' },
  NZ: { wine: '150', spirits: '30' },
};

const USUAL_ABV = {
  wine: { min: 0.5, max: 24 },
  spirits: { min: 15, max: 80 },
};

export function createBuild(fields = {}) {
  const category = fields.category ?? 'wine';
  const definedFields = Object.entries(fields).filter(
    ([, value]) => value !== undefined,
  );
  return {
    id: nanoid(),
    productName: '',
    category,
    productType: DEFAULT_PRODUCT_TYPE[category],
    basis: 'FOB',
    price: null,
    priceUnit: 'case',
    buyCurrency: 'USD',
    fxRate: null,
    fxSource: null,
    fxDate: null,
    fxBufferPercent: null,
    units: 12,
    sizeMl: 750,
    abv: DEFAULT_ABV[category],
    originCountry: null,
    discounts: [],
    freightToPort: null,
    freightPerCase: null,
    depletionPerCase: null,
    carriedFreight: null,
    carriedDepletion: null,
    servingMl: null,
    deals: [],
    marketId: null,
    marketCurrency: null,
    mode: 'stateside',
    isModeManual: false,
    statesideCurrency: null,
    outlet: 'retail',
    supplierId: null,
    updatedAt: null,
    ...Object.fromEntries(definedFields),
  };
}

/** Creates a build in the market's mode and currency. */
export function createBuildInMarket(market, fields = {}) {
  return createBuild({
    marketId: market.id,
    marketCurrency: market.currency,
    buyCurrency: market.currency,
    mode: market.mode,
    ...fields,
  });
}

export function getDefaultServingMl(build, market) {
  return DEFAULT_SERVING_ML[market.country][build.category];
}

function getDefaultAbv({ category, productType }) {
  return productType === 'fortified'
    ? DEFAULT_ABV.fortified
    : DEFAULT_ABV[category];
}

/** Changes the category or type. A typed ABV stays if the new goods can have it. */
function changeGoods(build, fields) {
  const changed = { ...build, ...fields };
  const { min, max } = USUAL_ABV[changed.category];
  const isTyped = build.abv !== getDefaultAbv(build);
  const isUsual = Number(build.abv) >= min && Number(build.abv) <= max;
  const keepsAbv = isTyped && (isUsual || changed.category === build.category);
  return keepsAbv ? changed : { ...changed, abv: getDefaultAbv(changed) };
}

export function setProductType(build, productType) {
  return changeGoods(build, { productType });
}

export function setCategory(build, category) {
  if (category === build.category) {
    return build;
  }
  return changeGoods(build, {
    category,
    productType: DEFAULT_PRODUCT_TYPE[category],
    servingMl: null,
  });
}
