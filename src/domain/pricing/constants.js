export const CATEGORIES = ['wine', 'spirits'];

export const PRODUCT_TYPES = {
  wine: ['still', 'sparkling', 'fortified'],
  spirits: ['whisky', 'brandy', 'rum', 'gin', 'vodka', 'liqueur', 'other'],
};
export const DEFAULT_PRODUCT_TYPE = { wine: 'still', spirits: 'other' };
export const DEFAULT_ABV = { wine: '12.5', fortified: '20', spirits: '40' };

export const PURCHASE_CURRENCIES =
  'EUR USD GBP AUD NZD CAD CHF ZAR CLP ARS JPY MXN BRL CNY CZK DKK HKD HUF ILS KRW NOK PLN RON SEK SGD'.split(
    ' ',
  );

export const ORIGIN_COUNTRIES =
  'FR IT ES PT DE AT GR HU IE GB US CA MX AR CL AU NZ ZA JP GE IL CH BR UY JM BB DO GT'.split(
    ' ',
  );

/** A price is raised to the next multiple of `interval`, less `offset`. */
export const PRICE_ENDING_RULES = {
  99: { interval: '1', offset: '0.01' },
  95: { interval: '1', offset: '0.05' },
  '49-99': { interval: '0.5', offset: '0.01' },
  whole: { interval: '1', offset: '0' },
};
export const PRICE_ENDINGS = ['99', '95', '49-99', 'whole'];

export const COST_STARTS = ['origin', 'beforeExcise', 'dutyPaid'];
export const STEP_KINDS = [
  'freight',
  'duty',
  'excise',
  'tax',
  'markup',
  'margin',
];
export const STEP_UNITS = [
  'perCase',
  'perBottle',
  'perLitre',
  'perLAA',
  'percent',
];

export const MAX_DEALS = 2;
export const MAX_DISCOUNTS = 6;
export const MAX_TIERS = 6;

export const LIMITS = {
  units: { min: 1, max: 48, isInteger: true },
  sizeMl: { min: 50, max: 20000, isInteger: true },
  abv: { min: 0.5, max: 80 },
  price: { min: 0, max: 100_000_000, isPositive: true },
  amount: { min: 0, max: 1_000_000 },
  fxRate: { min: 0, max: 1000, isPositive: true },
  discount: { min: 0, max: 99.99 },
  fxBufferPercent: { min: 0, max: 50 },
  servingMl: { min: 5, max: 1000 },
  minCases: { min: 1, max: 100_000, isInteger: true },
  gpPercent: { min: 0, max: 95 },
  marginPercent: { min: 0, max: 95 },
  markupPercent: { min: 0, max: 1000 },
  onPremMultiple: { min: 1, max: 20 },
};

export const BASES = ['FOB', 'EXW'];
export const MODES = ['stateside', 'direct'];
export const OUTLETS = ['retail', 'list'];
export const PROFIT_KINDS = ['margin', 'markup'];
