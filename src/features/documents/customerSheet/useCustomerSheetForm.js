import { useState } from 'react';
import { createCustomerSheet } from '../../../domain/exports';
import { useTextContext } from '../../../i18n';
import { useAppStore, useStores } from '../../../stores/AppContext';
import { useSetting } from '../../settings/useSetting';
import { usePricedProducts } from './usePricedProducts';
import { useProductSelection } from './useProductSelection';
import { BUILD_SOURCE_ID } from './useProductSources';

function createInitialFields(stores, listId) {
  const { build } = stores.build.getState();
  const list = listId && stores.priceLists.getState().getList(listId);
  const { marketId } = list || build;
  const { outlet } = list?.terms ?? build;
  return {
    marketId,
    excludedTierIds: [],
    includesListPrice: outlet === 'list',
    includesDeals: true,
    customer: '',
    validUntil: null,
    note: '',
  };
}

/** Holds the state of the customer sheet screen. At least one market must exist. */
export function useCustomerSheetForm({ sources, listId }) {
  const text = useTextContext();
  const stores = useStores();
  const markets = useAppStore('markets', state => state.markets);
  const [businessName, setBusinessName] = useSetting('businessName');
  const [fields, setFields] = useState(() =>
    createInitialFields(stores, listId),
  );
  const market = markets.find(({ id }) => id === fields.marketId) ?? markets[0];
  const selection = useProductSelection(sources, listId ?? BUILD_SOURCE_ID);
  const { pricedProducts, pricedMarket, isPricing } = usePricedProducts(
    selection.selectedItems,
    market,
  );

  function createSheet(products = pricedProducts) {
    const tierIds = pricedMarket.gpTiers
      .map(tier => tier.id)
      .filter(id => !fields.excludedTierIds.includes(id));
    const options = {
      ...fields,
      businessName,
      tierIds,
      market: pricedMarket,
      pricedProducts: products,
      rateSet: stores.rates.getState().rateSet,
      date: stores.calendar.getState().today,
    };
    return createCustomerSheet(options, text);
  }

  return {
    fields,
    updateFields: changes => setFields(current => ({ ...current, ...changes })),
    businessName,
    setBusinessName,
    markets,
    market,
    sources,
    selection,
    pricedProducts,
    isPricing,
    createSheet,
  };
}
