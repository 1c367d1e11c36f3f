import { AppState } from 'react-native';
import NativeBilling from '../../specs/NativeBilling';

// The same identifier in App Store Connect and the Play Console.
const PRO_PRODUCT_ID = 'com.shelfward.app.pro';

const OUTCOME_BY_STATE = { owned: 'purchased', pending: 'pending' };

// Google Play refunds a purchase that is not acknowledged within three days.
// A failure is only logged, because every later query retries it.
function acknowledgePurchases(purchases) {
  purchases
    .filter(
      ({ state, isAcknowledged }) => state === 'purchased' && !isAcknowledged,
    )
    .forEach(({ token }) =>
      NativeBilling.acknowledgePurchase(token).catch(console.warn),
    );
}

async function queryState() {
  const purchases = await NativeBilling.queryPurchases(PRO_PRODUCT_ID);
  acknowledgePurchases(purchases);
  const states = purchases.map(purchase => purchase.state);
  if (states.includes('purchased')) {
    return 'owned';
  }
  if (states.includes('unverified')) {
    throw new Error(
      `The store could not verify the purchase of ${PRO_PRODUCT_ID}.`,
    );
  }
  return states.includes('pending') ? 'pending' : 'notOwned';
}

async function getStatus() {
  // Both stores cache ownership for offline use, but the price needs a connection.
  const price = await NativeBilling.queryPrice(PRO_PRODUCT_ID).catch(
    () => null,
  );
  // Queried last, because a purchase can complete during a slow price query.
  return { state: await queryState(), price };
}

async function resolveExistingPurchase() {
  const outcome = OUTCOME_BY_STATE[await queryState()];
  if (!outcome) {
    throw new Error(
      `The store reports ${PRO_PRODUCT_ID} as owned but lists no purchase.`,
    );
  }
  return outcome;
}

async function purchasePro() {
  const outcome = await NativeBilling.requestPurchase(PRO_PRODUCT_ID);
  if (outcome === 'alreadyOwned') {
    return { outcome: await resolveExistingPurchase() };
  }
  if (outcome === 'purchased') {
    // The query acknowledges the purchase. The user has paid even if it fails.
    await queryState().catch(() => {});
  }
  return { outcome };
}

async function restorePurchase() {
  await NativeBilling.syncPurchases();
  return getStatus();
}

function subscribeToStatus(listener) {
  let latestRefreshId = 0;

  async function refreshStatus() {
    const refreshId = ++latestRefreshId;
    // When the store cannot answer, the subscriber keeps its last status.
    const status = await getStatus().catch(() => null);
    if (status && refreshId === latestRefreshId) {
      listener(status);
    }
  }

  const subscriptions = [
    NativeBilling.onPurchasesChanged(refreshStatus),
    // Google Play sends no event for a refund, or for a payment completed outside the app.
    AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        refreshStatus();
      }
    }),
  ];
  return () => {
    latestRefreshId += 1;
    subscriptions.forEach(subscription => subscription.remove());
  };
}

export function createBilling() {
  return { getStatus, purchasePro, restorePurchase, subscribeToStatus };
}
