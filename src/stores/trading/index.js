import { createHistoryStore } from './createHistoryStore';
import { createSuppliersStore } from './createSuppliersStore';

export function createTradingStores(context) {
  return {
    suppliers: createSuppliersStore(context),
    history: createHistoryStore(context),
  };
}
