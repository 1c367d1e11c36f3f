/** Has no addresses, so a test reaches a host only by passing its own endpoints. */
export function createRatesFakes() {
  return {
    endpoints: {
      rateSetUrl: null,
      rateSetPublicKey: null,
      ecbUrl: null,
      timeoutMs: 5000,
    },
  };
}
