const PRICE = '$49.99';
const STATE_KEY = 'standIn.billing';
const REPLY_DELAY_MS = 400;

/** A store whose purchase outcome, and whose refunds, are set in the panel. */
export function createBillingStandIn({ controls, storage }) {
  const listeners = new Set();
  const outcomeControl = controls.addControl({
    id: 'billing',
    label: 'Store purchase',
    options: ['purchased', 'cancelled', 'pending', 'failure'],
  });
  const readStatus = () => ({
    state: storage.getString(STATE_KEY) ?? 'notOwned',
    price: PRICE,
  });

  function pushState(state) {
    storage.setString(STATE_KEY, state);
    listeners.forEach(listener => listener(readStatus()));
  }

  async function waitForStore() {
    await new Promise(resolve => setTimeout(resolve, REPLY_DELAY_MS));
    if (outcomeControl.getValue() === 'failure') {
      throw new Error('The billing control is set to failure.');
    }
  }

  controls.addAction({
    id: 'grantPro',
    label: 'Approve the Pro purchase',
    run: () => pushState('owned'),
  });
  controls.addAction({
    id: 'refundPro',
    label: 'Refund the Pro purchase',
    run: () => pushState('notOwned'),
  });

  const getStatus = () => waitForStore().then(readStatus);
  return {
    getStatus,
    restorePurchase: getStatus,
    async purchasePro() {
      await waitForStore();
      const outcome = outcomeControl.getValue();
      if (outcome !== 'cancelled') {
        storage.setString(
          STATE_KEY,
          outcome === 'pending' ? 'pending' : 'owned',
        );
      }
      return { outcome };
    },
    subscribeToStatus(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
