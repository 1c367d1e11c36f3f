import fc from 'fast-check';
import {
  CATEGORIES,
  CONTROL_FORMULA_STATES,
  listControlInputs,
  listRegions,
  ORIGIN_COUNTRIES,
  PRICE_ENDINGS,
  PRODUCT_TYPES,
  setRateOverride,
} from '../../src/domain/pricing';
import { createInput, createStateFields } from './pricing';

export const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 150 };

export const createAmountArbitrary = (min, max) =>
  fc
    .integer({ min: min * 100, max: max * 100 })
    .map(cents => (cents / 100).toFixed(2));

const locations = fc.oneof(
  fc.constantFrom(...listRegions('US')).map(state => createStateFields(state)),
  fc
    .constantFrom(...CONTROL_FORMULA_STATES, 'WA')
    .map(state => createStateFields(state)),
  fc
    .constantFrom(null, ...listRegions('UK'))
    .map(state => ({ country: 'UK', state })),
  fc.constantFrom('IE', 'AU', 'NZ').map(country => ({ country })),
);

const marketTerms = fc.record({
  wholesaleMarginPercent: createAmountArbitrary(0, 50),
  gpPercent: createAmountArbitrary(0, 60),
  onPremMultiple: createAmountArbitrary(2, 5),
  priceEnding: fc.constantFrom(null, null, null, ...PRICE_ENDINGS),
});

const products = fc.constantFrom(...CATEGORIES).chain(category =>
  fc.record({
    category: fc.constant(category),
    productType: fc.constantFrom(...PRODUCT_TYPES[category]),
    abv:
      category === 'wine'
        ? createAmountArbitrary(8, 21)
        : createAmountArbitrary(15, 65),
    units: fc.constantFrom(1, 3, 6, 12, 24, 48),
    sizeMl: fc.constantFrom(50, 187, 375, 700, 750, 1125, 1750, 3000),
  }),
);

const purchaseTerms = fc.record({
  price: createAmountArbitrary(10, 900),
  priceUnit: fc.constantFrom('case', 'bottle'),
  basis: fc.constantFrom('FOB', 'EXW'),
  freightToPort: createAmountArbitrary(0, 6),
  discounts: fc.array(createAmountArbitrary(0, 15), { maxLength: 2 }),
  buyCurrency: fc.constantFrom('EUR', 'USD', 'GBP'),
  fxRate: createAmountArbitrary(0.5, 2),
  fxBufferPercent: fc.constantFrom(null, '2.5'),
  freightPerCase: createAmountArbitrary(0, 20),
  depletionPerCase: createAmountArbitrary(0, 3),
  mode: fc.constantFrom('stateside', 'direct'),
  originCountry: fc.constantFrom(...ORIGIN_COUNTRIES),
  outlet: fc.constantFrom('retail', 'list'),
});

function enterRequiredAmounts(input) {
  const market = listControlInputs(input.market, input.rateSet)
    .filter(controlInput => controlInput.isRequired)
    .reduce(
      (updated, { schedule, build }) =>
        setRateOverride(updated, {
          ...input,
          build,
          rateId: schedule.id,
          amount: '4.5',
        }),
      input.market,
    );
  return { ...input, market };
}

/** Inputs that have a price, in every jurisdiction. */
export const pricingInputs = fc
  .tuple(locations, marketTerms, products, purchaseTerms)
  .map(([location, terms, product, purchase]) =>
    enterRequiredAmounts(
      createInput({ ...location, ...terms }, { ...product, ...purchase }),
    ),
  );
