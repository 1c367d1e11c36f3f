import fc from 'fast-check';
import {
  CONTROL_FORMULA_STATES,
  createTier,
  ESTIMATE_STATES,
  listRegions,
  PRICE_ENDINGS,
  priceBuild,
  setRateOverride,
} from '../../src/domain/pricing';
import { createPricingInput } from './documents';

export const CONTROL_STATES = [
  ...new Set([...CONTROL_FORMULA_STATES, ...ESTIMATE_STATES]),
];

const OTHER_JURISDICTIONS = [
  { country: 'UK' },
  { country: 'UK', state: 'SCT' },
  { country: 'UK', state: 'WLS' },
  { country: 'IE' },
  { country: 'AU' },
  { country: 'NZ' },
];

const createAmounts = (min, max, decimals = 2) =>
  fc
    .integer({
      min: Math.round(min * 10 ** decimals),
      max: Math.round(max * 10 ** decimals),
    })
    .map(value => (value / 10 ** decimals).toFixed(decimals));

const WINES = fc.record({
  category: fc.constant('wine'),
  productType: fc.constantFrom('still', 'sparkling', 'fortified'),
  abv: createAmounts(8, 20, 1),
});
const SPIRITS = fc.record({
  category: fc.constant('spirits'),
  productType: fc.constantFrom('whisky', 'gin', 'rum', 'liqueur'),
  abv: createAmounts(25, 57, 1),
});
const PURCHASES = fc.record({
  basis: fc.constantFrom('FOB', 'EXW'),
  price: createAmounts(20, 400),
  priceUnit: fc.constantFrom('case', 'case', 'bottle'),
  buyCurrency: fc.constantFrom('CAD', 'CHF'),
  fxRate: createAmounts(0.5, 2, 4),
  fxBufferPercent: fc.constantFrom(null, '2.5'),
  units: fc.constantFrom(3, 6, 12, 24),
  sizeMl: fc.constantFrom(375, 700, 750, 1000, 1750),
  originCountry: fc.constantFrom('FR', 'IT', 'GB', 'CL'),
  discounts: fc.array(createAmounts(1, 15, 1), { maxLength: 2 }),
  freightToPort: createAmounts(0, 6),
  freightPerCase: createAmounts(0, 20),
  depletionPerCase: createAmounts(0, 4),
  mode: fc.constantFrom('direct', 'stateside'),
  outlet: fc.constantFrom('retail', 'list'),
});
const MARKET_TERMS = fc.record({
  wholesaleMarginPercent: createAmounts(5, 40, 1),
  gpTiers: fc.array(
    createAmounts(15, 45, 1).map(gpPercent => createTier({ gpPercent })),
    { minLength: 1, maxLength: 3 },
  ),
  onPremMultiple: createAmounts(2, 4, 1),
  priceEnding: fc.constantFrom(null, ...PRICE_ENDINGS),
});

/** Enters an amount for each rate that the app would ask the user for. */
function enterMissingRates(input) {
  const error = priceBuild(input).errors?.find(({ field }) => field === 'rate');
  if (!error) {
    return input;
  }
  const { rateId, unit } = error.params;
  const market = setRateOverride(input.market, {
    ...input,
    rateId,
    unit,
    amount: '7.5',
  });
  return enterMissingRates({ ...input, market });
}

function sampleInputs(jurisdictions, products, repeatCount, seed) {
  const samples = fc.sample(fc.tuple(MARKET_TERMS, PURCHASES, products), {
    numRuns: jurisdictions.length * repeatCount,
    seed,
    unbiased: true,
  });
  return samples.map(([terms, purchase, product], index) =>
    enterMissingRates(
      createPricingInput({
        markets: [{ ...jurisdictions[index % jurisdictions.length], ...terms }],
        build: { ...purchase, ...product },
      }),
    ),
  );
}

/** Returns 240 seeded pricing inputs: every jurisdiction, and ten for each control state. */
export function createVariedInputs() {
  const toJurisdiction = state => ({ country: 'US', state });
  const anyProducts = fc.oneof(WINES, SPIRITS);
  return [
    ...sampleInputs(CONTROL_STATES.map(toJurisdiction), SPIRITS, 10, 1),
    ...sampleInputs(listRegions('US').map(toJurisdiction), anyProducts, 2, 2),
    ...sampleInputs(OTHER_JURISDICTIONS, anyProducts, 8, 3),
  ];
}

/** Returns `input` with another price, FX rate, wholesale margin and first GP. */
export function changeInputs({ build, market, ...input }) {
  const [firstTier, ...otherTiers] = market.gpTiers;
  const changeStep = step =>
    step.isWholesaleMargin ? { ...step, value: '27.5' } : step;
  return {
    ...input,
    build: {
      ...build,
      price: (Number(build.price) + 13.37).toFixed(2),
      fxRate: '1.2345',
    },
    market: {
      ...market,
      steps: market.steps.map(changeStep),
      gpTiers: [{ ...firstTier, gpPercent: '38' }, ...otherTiers],
    },
  };
}
