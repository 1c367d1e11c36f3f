/**
 * The release's network addresses. While `rateSetUrl` or `rateSetPublicKey` is
 * null, the app makes no rate-set request and prices with its bundled rates.
 * docs/rates.md describes how to set both.
 */
export const endpoints = {
  rateSetUrl: null,
  rateSetPublicKey: null,
  ecbUrl: 'https://www.ecb.europa.eu/stats/eurofxref/eurofxref-daily.xml',
  timeoutMs: 15_000,
};
