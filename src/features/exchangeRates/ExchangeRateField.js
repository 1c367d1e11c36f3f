import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { DecimalInput, InputAction } from '../../components';
import { setExchangeRate } from '../../domain/pricing';
import { useTextContext } from '../../i18n';
import { useAppStore, useStores } from '../../stores/AppContext';
import { useExchangeRateFetch } from './useExchangeRateFetch';

const selectConversion = ({ build }) => ({
  from: build.buyCurrency,
  to: build.marketCurrency,
  rate: build.fxRate,
  source: build.fxSource,
  date: build.fxDate,
});

function describeSource({ rate, source, date }, { t, format }) {
  if (typeof rate !== 'string' || !source) {
    return undefined;
  }
  const sourceName = t(`exchangeRates.sources.${source}`);
  return date ? `${sourceName} · ${format.formatDate(date)}` : sourceName;
}

function describeFailure({ ok, unpublishedCurrencies }, t) {
  if (!ok) {
    return t('exchangeRates.offline');
  }
  const [currency] = unpublishedCurrencies;
  return currency && t('exchangeRates.unpublished', { currency });
}

/** The current build's exchange rate, typed or fetched from the ECB. */
export function ExchangeRateField({ error, ...props }) {
  const { t, format } = useTextContext();
  const stores = useStores();
  const conversion = useAppStore('build', useShallow(selectConversion));
  const { fetchExchangeRates, isFetching } = useExchangeRateFetch();
  const [failure, setFailure] = useState(null);
  const inputRef = useRef(null);
  const { from, to } = conversion;

  function enterRate(rate) {
    const { today } = stores.calendar.getState();
    const exchangeRate = { rate, source: 'manual', date: today };
    stores.build
      .getState()
      .editBuild(build => setExchangeRate(build, exchangeRate));
    stores.exchangeRates
      .getState()
      .rememberExchangeRate({ from, to, ...exchangeRate });
  }

  async function fetchDailyRate() {
    setFailure(null);
    const outcome = await fetchExchangeRates([{ from, to }]);
    const message = !outcome.isStale && describeFailure(outcome, t);
    if (message) {
      setFailure({ conversion, message });
      AccessibilityInfo.announceForAccessibility(message);
      inputRef.current?.focus();
    }
  }

  // A failure is shown until the currencies or the rate change.
  const errorText =
    failure?.conversion === conversion ? failure.message : error;
  return (
    <DecimalInput
      ref={inputRef}
      label={t('exchangeRates.label', { from, to })}
      value={conversion.rate}
      onChange={enterRate}
      error={isFetching ? undefined : errorText}
      hint={
        isFetching
          ? t('exchangeRates.fetching')
          : describeSource(conversion, { t, format })
      }
      accessory={
        <InputAction
          icon={isFetching ? 'timer-sand' : 'refresh'}
          text={t('exchangeRates.daily')}
          label={t('exchangeRates.dailyLabel')}
          aria-busy={isFetching}
          onPress={fetchDailyRate}
        />
      }
      {...props}
    />
  );
}
