import { useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { DecimalInput, InputAction } from '../../components';
import { getPairKey } from '../../domain/exchangeRates';
import { describeExchangeRateSource, isUsableRate } from '../../domain/pricing';
import { useTextContext } from '../../i18n';
import { useStores } from '../../stores/AppContext';
import { useDailyRate } from './useDailyRate';

/**
 * An exchange rate, typed or fetched from the ECB, which is also remembered for
 * its pair. `conversion` is `{ from, to, rate, source, date }`, and `onChange`
 * receives the last three.
 */
export function ExchangeRateInput({ conversion, error, onChange, ...props }) {
  const text = useTextContext();
  const { t } = text;
  const stores = useStores();
  const inputRef = useRef(null);
  const ratesBeforeTyping = useRef(null);
  const { from, to } = conversion;

  const saveRate = exchangeRate =>
    stores.exchangeRates
      .getState()
      .saveExchangeRate({ from, to, ...exchangeRate });

  function changeRate(exchangeRate) {
    ratesBeforeTyping.current = null;
    onChange(exchangeRate);
    saveRate(exchangeRate);
  }

  // Clearing the field restores the remembered rate that its keystrokes replaced.
  function enterRate(rate) {
    const { today } = stores.calendar.getState();
    const exchangeRate = { rate, source: 'manual', date: today };
    ratesBeforeTyping.current ??= stores.exchangeRates.getState().exchangeRates;
    onChange(exchangeRate);
    saveRate(
      isUsableRate(rate)
        ? exchangeRate
        : ratesBeforeTyping.current[getPairKey(from, to)],
    );
  }

  const { fetchDailyRate, isFetching, failureMessage } = useDailyRate(
    conversion,
    {
      onRate: changeRate,
      onFailure(message) {
        AccessibilityInfo.announceForAccessibility(message);
        inputRef.current?.focus();
      },
    },
  );

  return (
    <DecimalInput
      ref={inputRef}
      label={t('exchangeRates.label', { from, to })}
      value={conversion.rate}
      onChange={enterRate}
      onBlur={() => {
        ratesBeforeTyping.current = null;
      }}
      error={isFetching ? undefined : (failureMessage ?? error)}
      hint={
        isFetching
          ? t('exchangeRates.fetching')
          : typeof conversion.rate === 'string' &&
            describeExchangeRateSource(conversion, text)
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
