import { createRecordStorage } from '../storage';
import { createBuildStore } from './createBuildStore';
import { createCalendarStore } from './createCalendarStore';
import { createExchangeRatesStore } from './createExchangeRatesStore';
import { createMarketsStore } from './createMarketsStore';
import { createPriceListsStore } from './createPriceListsStore';
import { createPricingStore } from './createPricingStore';
import { createProStore } from './createProStore';
import { createRatesStore } from './createRatesStore';
import { createSettingsStore } from './createSettingsStore';
import { createStorageFaultsStore } from './createStorageFaultsStore';
import { createSuppliersStore } from './createSuppliersStore';
import { createHistoryStore } from './history/createHistoryStore';
import { createLibraryStores } from './library/createLibraryStores';

/** Creates every store. A store may use only the stores created before it. */
export function createStores(services) {
  const stores = {};
  const context = { services, records: createRecordStorage(services), stores };

  stores.storageFaults = createStorageFaultsStore(context);
  stores.settings = createSettingsStore(context);
  stores.rates = createRatesStore(context);
  stores.exchangeRates = createExchangeRatesStore(context);
  stores.calendar = createCalendarStore(context);
  stores.pro = createProStore(context);
  stores.markets = createMarketsStore(context);
  stores.build = createBuildStore(context);
  stores.pricing = createPricingStore(context);
  stores.suppliers = createSuppliersStore(context);
  stores.history = createHistoryStore(context);
  stores.priceLists = createPriceListsStore(context);
  Object.assign(stores, createLibraryStores(context));
  return stores;
}
