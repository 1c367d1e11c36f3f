import { nanoid } from 'nanoid/non-secure';
import { getMarketCurrency, getStateType } from '../jurisdictions';
import { applyDefaultRates } from './marketSchedules';
import { createStep } from './marketSteps';

export function createTier({ name = '', gpPercent = null } = {}) {
  return { id: nanoid(), name, gpPercent };
}

export function getCostStart(market) {
  if (market.costIncludesExcise) {
    return 'dutyPaid';
  }
  return market.mode === 'direct' ? 'origin' : 'beforeExcise';
}

const getCostStartFields = costStart => ({
  mode: costStart === 'origin' ? 'direct' : 'stateside',
  costIncludesExcise: costStart === 'dutyPaid',
});

export function setCostStart(market, costStart) {
  return { ...market, ...getCostStartFields(costStart) };
}

/** Creates a market with its jurisdiction's default steps. */
export function createMarket({
  country,
  state = null,
  wholesaleMarginPercent,
  gpPercent = '30',
  onPremMultiple = '3',
  costStart = 'beforeExcise',
  rateSet,
  ...fields
}) {
  const market = {
    id: nanoid(),
    name: '',
    country,
    state,
    currency: getMarketCurrency(country),
    stateType: getStateType(country, state),
    ...getCostStartFields(costStart),
    steps: [
      createStep({ id: 'freight', source: 'build', kind: 'freight' }),
      createStep({ id: 'depletion', source: 'build', kind: 'depletion' }),
      createStep({
        id: 'wholesaleMargin',
        kind: 'margin',
        value: wholesaleMarginPercent ?? '0',
        unit: 'percent',
        isWholesaleMargin: true,
      }),
    ],
    gpTiers: [createTier({ gpPercent })],
    onPremMultiple,
    priceEnding: null,
    rateOptionIds: [],
    rateOverrides: [],
    sortOrder: 0,
    createdAt: null,
    updatedAt: null,
    ...fields,
  };
  return applyDefaultRates(market, rateSet);
}
