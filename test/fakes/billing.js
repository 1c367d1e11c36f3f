/** A store whose replies a test sets. `pushState` is an approval or a refund. */
export function createFakeBilling({ isPro = false } = {}) {
  const listeners = new Set();
  let status = { state: isPro ? 'owned' : 'notOwned', price: '$49.99' };
  let purchaseOutcome = 'purchased';
  let isReachable = true;

  async function sendReply(reply) {
    if (!isReachable) {
      throw new Error('The fake store is unreachable.');
    }
    return reply;
  }

  return {
    getStatus: () => sendReply(status),
    restorePurchase: () => sendReply(status),
    purchasePro: () => sendReply({ outcome: purchaseOutcome }),
    subscribeToStatus(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    setPurchaseOutcome(outcome) {
      purchaseOutcome = outcome;
    },
    setReachable(value) {
      isReachable = value;
    },
    setState(state) {
      status = { ...status, state };
    },
    pushState(state) {
      this.setState(state);
      listeners.forEach(listener => listener(status));
    },
  };
}
