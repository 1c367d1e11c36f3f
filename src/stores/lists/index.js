import { createPriceListsStore } from './createPriceListsStore';

export const createListsStores = context => ({
  priceLists: createPriceListsStore(context),
});
