import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components';
import { setExchangeRate } from '../../domain/pricing';
import { useStores } from '../../stores/AppContext';
import { useExchangeRateFetch } from './useExchangeRateFetch';

/**
 * Fetches and takes the exchange rates of a comparison. `request` is
 * `{ pair, message }` while the user is asked for a rate, and otherwise null.
 */
export function useExchangeRateRequests() {
  const { t } = useTranslation();
  const stores = useStores();
  const { fetchExchangeRates, isFetching } = useExchangeRateFetch();
  const [request, setRequest] = useState(null);

  async function fetchRates(pairs) {
    const { ok, unpublishedCurrencies } = await fetchExchangeRates(
      pairs.map(({ from, to }) => ({ from, to })),
    );
    if (ok && unpublishedCurrencies.length === 0) {
      showToast({
        message: t('compare.ratesUpdated', { count: pairs.length }),
      });
      return;
    }
    const message = ok
      ? t('exchangeRates.unpublished', { currency: unpublishedCurrencies[0] })
      : t('exchangeRates.offline');
    const pair = pairs.find(({ rate }) => rate === null);
    if (pair) {
      setRequest({ pair, message });
    } else {
      showToast({ message, isError: true });
    }
  }

  function saveRate({ from, to }, rate) {
    const { today } = stores.calendar.getState();
    const exchangeRate = { rate, source: 'manual', date: today };
    stores.exchangeRates
      .getState()
      .saveExchangeRate({ from, to, ...exchangeRate });
    // Markets in the current market's currency use the build's own rate.
    const { build, editBuild } = stores.build.getState();
    if (build.buyCurrency === from && build.marketCurrency === to) {
      editBuild(current => setExchangeRate(current, exchangeRate));
    }
    setRequest(null);
  }

  return {
    request,
    isFetching,
    fetchRates,
    saveRate,
    requestRate: pair => setRequest({ pair }),
    cancelRequest: () => setRequest(null),
  };
}
