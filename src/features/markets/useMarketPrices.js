import { useIsFocused } from '@react-navigation/native';
import {
  useCallback,
  useDeferredValue,
  useMemo,
  useSyncExternalStore,
} from 'react';
import { moveBuildToMarket } from '../../domain/pricing';
import { useAppStore, useStores } from '../../stores/AppContext';
import { priceWithProGate } from '../../stores/priceWithProGate';

/** Returns the engine's input, subscribed only while the screen is focused. */
function useFocusedPricingInput() {
  const { pricing } = useStores();
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    listener => (isFocused ? pricing.subscribe(listener) : () => {}),
    [isFocused, pricing],
  );
  return useSyncExternalStore(subscribe, () => pricing.getState().input);
}

/**
 * Prices the current build in every visible market, at low priority. Returns
 * `{ market, build, result, isCurrent }` rows in the user's order.
 */
export function useMarketPrices() {
  const input = useDeferredValue(useFocusedPricingInput());
  const markets = useAppStore('markets', state => state.markets);
  const isPro = useAppStore('pro', state => state.isPro);
  const exchangeRates = useAppStore(
    'exchangeRates',
    state => state.exchangeRates,
  );

  return useMemo(() => {
    if (!input) {
      return [];
    }
    return markets.map(market => {
      const build = moveBuildToMarket(input.build, { market, exchangeRates });
      return {
        market,
        build,
        result: priceWithProGate({ ...input, build, market }, isPro),
        isCurrent: market.id === input.market.id,
      };
    });
  }, [input, markets, exchangeRates, isPro]);
}
