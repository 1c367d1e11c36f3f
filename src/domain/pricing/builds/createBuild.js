import { nanoid } from 'nanoid/non-secure';
import { DEFAULT_ABV, DEFAULT_PRODUCT_TYPE } from '../constants';

const DEFAULT_SERVING_ML = {
  US: { wine: '150', spirits: '45' },
  UK: { wine: '175', spirits: '25' },
  IE: { wine: '175', spirits: '35.5' },
  AU: { wine: '150', spirits: '30' },
  NZ: { wine: '150', spirits: '30' },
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

/** Changes the category, and resets the fields whose defaults depend on it. */
export function setCategory(build, category) {
  if (category === build.category) {
    return build;
  }
  return {
    ...build,
    category,
    productType: DEFAULT_PRODUCT_TYPE[category],
    abv: DEFAULT_ABV[category],
    servingMl: null,
  };
}
