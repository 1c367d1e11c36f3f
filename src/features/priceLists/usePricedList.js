import { useMemo } from 'react';
import { getListTerms, isValidRow } from '../../domain/priceList';
import { createListPricer } from '../../domain/pricing';
import { useAppStore } from '../../stores/AppContext';

/**
 * Prices a saved list into its market, or into the first market if that one is gone.
 *
 * @returns {{list: ?object, market: ?object, terms: ?object, entries: {row: object, result?: object}[]}}
 * An error row has no `result`. There are no entries without a list, a market and Pro.
 */
export function usePricedList(listId) {
  const list = useAppStore('priceLists', state => state.getList(listId));
  const markets = useAppStore('markets', state => state.markets);
  const exchangeRates = useAppStore(
    'exchangeRates',
    state => state.exchangeRates,
  );
  const rateSet = useAppStore('rates', state => state.rateSet);
  const date = useAppStore('calendar', state => state.today);
  const isPro = useAppStore('pro', state => state.isPro);
  const market = markets.find(({ id }) => id === list?.marketId) ?? markets[0];

  return useMemo(() => {
    if (!list || !market || !isPro) {
      return { list, market, terms: null, entries: [] };
    }
    const terms = getListTerms({ list, market, exchangeRates });
    const priceRow = createListPricer({ build: terms, market, rateSet, date });
    const entries = list.rows.map(row => ({
      row,
      result: isValidRow(row) ? priceRow(row) : undefined,
    }));
    return { list, market, terms, entries };
  }, [date, exchangeRates, isPro, list, market, rateSet]);
}
