import { MARKET_CURRENCIES } from '../rates';

export const MARKET_COUNTRIES = Object.keys(MARKET_CURRENCIES);

const REGIONS = {
  US: 'AL AK AZ AR CA CO CT DE DC FL GA HI ID IL IN IA KS KY LA ME MD MA MI MN MS MO MT NE NV NH NJ NM NY NC ND OH OK OR PA RI SC SD TN TX UT VT VA WA WV WI WY'.split(
    ' ',
  ),
  UK: ['SCT', 'WLS'],
};

/** States whose every result carries the estimate badge. */
export const ESTIMATE_STATES = ['AL', 'IA', 'MT', 'WV'];
export const CONTROL_FORMULA_STATES = [
  'ID',
  'MI',
  'NC',
  'OR',
  'UT',
  ...ESTIMATE_STATES,
];
const CONTROL_STATES = [
  ...CONTROL_FORMULA_STATES,
  'ME',
  'MS',
  'NH',
  'OH',
  'PA',
  'VA',
  'VT',
  'WY',
];

export const getMarketCurrency = country => MARKET_CURRENCIES[country];

export const listRegions = country => REGIONS[country] ?? [];

export function getStateType(country, state) {
  if (country !== 'US' || !state) {
    return null;
  }
  return CONTROL_STATES.includes(state) ? 'control' : 'license';
}
