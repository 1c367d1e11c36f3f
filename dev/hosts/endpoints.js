import developmentKeyPair from './developmentKeyPair.json';

/** Returns the `endpoints` service that asks the stand-in hosts for outcomes. */
export function createHostEndpoints(
  hostUrl,
  { rateSetOutcome = 'current', ecbOutcome = 'valid', timeoutMs = 5000 } = {},
) {
  return {
    rateSetUrl: `${hostUrl}/rates/rate-set.json?outcome=${rateSetOutcome}`,
    rateSetPublicKey: developmentKeyPair.publicKey,
    ecbUrl: `${hostUrl}/ecb/eurofxref-daily.xml?outcome=${ecbOutcome}`,
    timeoutMs,
  };
}
