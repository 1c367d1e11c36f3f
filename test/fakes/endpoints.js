/** Has no addresses, so a test reaches a host only by passing its own endpoints. */
export function createFakeEndpoints() {
  return {
    rateSetUrl: null,
    rateSetPublicKey: null,
    ecbUrl: null,
    timeoutMs: 5000,
  };
}
