import { useEffect, useMemo, useState } from 'react';
import { createProductPricer, mapInChunks } from '../../../domain/exports';
import { createProgressReporter } from '../../../domain/scheduling/createProgressReporter';
import { useAppStore } from '../../../stores/AppContext';

/** Returns `priceItem({ source, itemId })`, which prices each item once. */
function createItemPricer(context) {
  const priceProduct = createProductPricer(context);
  const cachesBySource = new WeakMap();

  return function priceItem({ source, itemId }) {
    if (!cachesBySource.has(source)) {
      cachesBySource.set(source, new Map());
    }
    const cache = cachesBySource.get(source);
    if (!cache.has(itemId)) {
      const product = source.readProduct(itemId);
      cache.set(
        itemId,
        product && { source, itemId, ...priceProduct(product) },
      );
    }
    return cache.get(itemId);
  };
}

/**
 * Prices `items` in `market` without blocking the screen. While `isPricing` is
 * true, `pricedProducts` are those of the previous items and market.
 */
export function usePricedProducts(items, market) {
  const rateSet = useAppStore('rates', state => state.rateSet);
  const date = useAppStore('calendar', state => state.today);
  const exchangeRates = useAppStore(
    'exchangeRates',
    state => state.exchangeRates,
  );
  const priceItem = useMemo(
    () => createItemPricer({ market, exchangeRates, rateSet, date }),
    [market, exchangeRates, rateSet, date],
  );
  const [state, setState] = useState({ pricedProducts: [] });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const reportProgress = createProgressReporter({ signal });
    mapInChunks(items, priceItem, reportProgress).then(
      // An unreadable history entry gives no product; storage reports it.
      products =>
        signal.aborted ||
        setState({
          items,
          priceItem,
          market,
          pricedProducts: products.filter(Boolean),
        }),
      error => signal.aborted || setState({ error }),
    );
    return () => controller.abort();
  }, [items, market, priceItem]);

  if (state.error) {
    throw state.error;
  }
  return {
    pricedProducts: state.pricedProducts,
    pricedMarket: state.market ?? market,
    isPricing: state.items !== items || state.priceItem !== priceItem,
  };
}
