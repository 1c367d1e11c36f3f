import * as v from 'valibot';
import { createStore } from 'zustand';

const StatusSchema = v.object({
  state: v.picklist(['owned', 'notOwned', 'pending']),
  price: v.nullable(v.string()),
});

/**
 * The Pro unlock. The store's last answer is cached, so Pro holds offline and
 * ends only when the store itself reports that it is not owned.
 */
export function createProStore({ services: { billing }, records }) {
  const statusDocument = records.openDocument({
    name: 'proStatus',
    schema: StatusSchema,
  });
  const cachedStatus = statusDocument.readValue();

  return createStore((set, get) => {
    function applyStatus({ state, price: storePrice }) {
      const price = storePrice ?? get().price;
      statusDocument.writeValue({ state, price });
      set({ isPro: state === 'owned', isPending: state === 'pending', price });
    }

    async function runRequest(activeRequest, failure, sendRequest) {
      set({ activeRequest, failure: null });
      try {
        await sendRequest();
      } catch (error) {
        console.warn(error);
        set({ failure });
      }
      set({ activeRequest: null });
    }

    return {
      isPro: cachedStatus?.state === 'owned',
      isPending: cachedStatus?.state === 'pending',
      price: cachedStatus?.price ?? null,
      /** 'purchase' or 'restore' while the store is working. */
      activeRequest: null,
      /** 'purchaseFailed', 'restoreFailed' or 'nothingToRestore'. */
      failure: null,
      /** The feature that the upgrade sheet names; null while it is closed. */
      requestedFeature: null,

      applyStatus,

      async refreshStatus() {
        const status = await billing.getStatus().catch(() => null);
        if (status) {
          applyStatus(status);
        }
      },

      purchasePro: () =>
        runRequest('purchase', 'purchaseFailed', async () => {
          const { outcome } = await billing.purchasePro();
          if (outcome !== 'cancelled') {
            applyStatus({ state: outcome === 'pending' ? 'pending' : 'owned' });
          }
        }),

      restorePurchase: () =>
        runRequest('restore', 'restoreFailed', async () => {
          const status = await billing.restorePurchase();
          applyStatus(status);
          if (status.state === 'notOwned') {
            set({ failure: 'nothingToRestore' });
          }
        }),

      /** The gate of every Pro action: true, or false with the sheet opened. */
      requirePro(feature) {
        if (!get().isPro) {
          set({ requestedFeature: feature, failure: null });
        }
        return get().isPro;
      },

      closeUpgradeSheet: () => set({ requestedFeature: null }),
    };
  });
}
