import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  deriveCrossRate,
  listUnpublishedCurrencies,
} from '../../domain/exchangeRates';
import { useAppStore } from '../../stores/AppContext';

const IDLE_STATUS = { isFetching: false, failureMessage: null };

function describeFailure(referenceRates, currencies, t) {
  if (!referenceRates) {
    return t('exchangeRates.offline');
  }
  const [currency] = listUnpublishedCurrencies(referenceRates, currencies);
  return currency ? t('exchangeRates.unpublished', { currency }) : null;
}

/**
 * Requests the ECB rate of one conversion. Any change of its currencies or rate,
 * or an unmount, abandons the request and clears its failure.
 */
export function useDailyRate({ from, to, rate }, { onRate, onFailure }) {
  const { t } = useTranslation();
  const fetchReferenceRates = useAppStore(
    'exchangeRates',
    state => state.fetchReferenceRates,
  );
  const [status, setStatus] = useState(IDLE_STATUS);
  const latestRequestId = useRef(0);

  useEffect(
    () => () => {
      latestRequestId.current += 1;
      setStatus(IDLE_STATUS);
    },
    [from, to, rate],
  );

  async function fetchDailyRate() {
    latestRequestId.current += 1;
    const requestId = latestRequestId.current;
    setStatus({ isFetching: true, failureMessage: null });
    const { referenceRates } = await fetchReferenceRates();
    if (requestId !== latestRequestId.current) {
      return;
    }
    const failureMessage = describeFailure(referenceRates, [from, to], t);
    setStatus({ isFetching: false, failureMessage });
    if (failureMessage) {
      onFailure(failureMessage);
    } else {
      onRate({
        rate: deriveCrossRate(referenceRates, from, to),
        source: 'ecb',
        date: referenceRates.date,
      });
    }
  }

  return { ...status, fetchDailyRate };
}
