import { useAppStore, useStores } from '../../stores/AppContext';
import { fetchExchangeRates } from './fetchExchangeRates';

export function useExchangeRateFetch() {
  const stores = useStores();
  const isFetching = useAppStore('exchangeRates', state => state.isFetching);
  return {
    isFetching,
    fetchExchangeRates: pairs => fetchExchangeRates(stores, pairs),
  };
}
