import { createRecordStorage } from '../storage';
import { createBuildStore } from './createBuildStore';
import { createCalendarStore } from './createCalendarStore';
import { createMarketsStore } from './createMarketsStore';
import { createPricingStore } from './createPricingStore';
import { createProStore } from './createProStore';
import { createLibraryStores, createSyncStores } from './library';
import { createListsStores } from './lists';
import { createRatesStores } from './rates';
import { createTradingStores } from './trading';

/** Creates every store. A store may use only the stores created before it. */
export function createStores(services) {
  const stores = {};
  const context = { services, records: createRecordStorage(services), stores };

  Object.assign(stores, createLibraryStores(context));
  Object.assign(stores, createRatesStores(context));
  stores.calendar = createCalendarStore(context);
  stores.pro = createProStore(context);
  stores.markets = createMarketsStore(context);
  stores.build = createBuildStore(context);
  stores.pricing = createPricingStore(context);
  Object.assign(stores, createTradingStores(context));
  Object.assign(stores, createListsStores(context));
  Object.assign(stores, createSyncStores(context));
  return stores;
}
