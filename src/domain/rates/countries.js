export const MARKET_CURRENCIES = {
  US: 'USD',
  UK: 'GBP',
  IE: 'EUR',
  AU: 'AUD',
  NZ: 'NZD',
};

export const EU_MEMBERS =
  'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK'.split(
    ' ',
  );

/** Returns the ISO code of an origin. The market `UK` is the origin `GB`. */
export function normalizeOrigin(country) {
  return country === 'UK' ? 'GB' : country;
}

export function isEuOrigin(origin) {
  return origin === 'EU' || EU_MEMBERS.includes(origin);
}

/** Returns true when goods from `origin` cross no customs border into `country`. */
export function isDomesticOrigin(origin, country) {
  return country === 'IE'
    ? isEuOrigin(origin)
    : normalizeOrigin(origin) === normalizeOrigin(country);
}
