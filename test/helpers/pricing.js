import { createFormatter } from '../../src/domain/numbers';
import {
  createBuildInMarket,
  createMarket,
  priceBuild,
  setRateOverride,
} from '../../src/domain/pricing';
import { bundledRateSet } from '../../src/domain/rates';
import { createI18n } from '../../src/i18n/createI18n';

export const PRICING_DATE = '2027-01-15';

export const UK = { country: 'UK' };
export const createStateFields = (state, fields) => ({
  country: 'US',
  state,
  ...fields,
});
export const importFrom = (originCountry, fields) => ({
  mode: 'direct',
  originCountry,
  ...fields,
});

/** Returns the engine's input. The defaults are 12 × 750 ml of wine at 60 a case, no margin and 20% GP. */
export function createInput(
  marketFields,
  buildFields = {},
  { date = PRICING_DATE, rateSet = bundledRateSet } = {},
) {
  const market = createMarket({ gpPercent: '20', rateSet, ...marketFields });
  return {
    build: createBuildInMarket(market, { price: '60', ...buildFields }),
    market,
    rateSet,
    date,
  };
}

export const priceFields = (...args) => priceBuild(createInput(...args));

/** Returns `input` with its market replaced by `edit(market)`. */
export const editMarket = (input, edit) => ({
  ...input,
  market: edit(input.market),
});

export const editBuild = (input, fields) => ({
  ...input,
  build: { ...input.build, ...fields },
});

export const overrideRate = (input, rateId, amount, unit) =>
  editMarket(input, market =>
    setRateOverride(market, { ...input, rateId, amount, unit }),
  );

export const findStep = (result, rateId) =>
  result.steps.find(step => step.rateId === rateId);

/** Returns what a schedule's step adds, as a number. */
export const getCharge = (result, rateId) =>
  Number(findStep(result, rateId).change);

export function createTextContext(language = 'en') {
  return { t: createI18n(language).t, format: createFormatter({ language }) };
}
