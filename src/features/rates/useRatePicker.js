import { useMemo, useState } from 'react';
import { showToast } from '../../components';
import {
  applyDefaultRates,
  applySchedule,
  removeSchedule,
  setJurisdiction,
  setRateOption,
} from '../../domain/pricing';
import { useTextContext } from '../../i18n';
import { useAppStore } from '../../stores/AppContext';
import { describeJurisdiction, describeRowTitle } from './describeRateRow';

function setRowApplied(market, { row, isApplied, rateSet }) {
  if (row.option) {
    const optionId = row.option.id;
    return setRateOption(market, { optionId, isEnabled: isApplied, rateSet });
  }
  const rateId = row.schedule.id;
  if (!isApplied) {
    return removeSchedule(market, rateId);
  }
  return row.isApplied ? market : applySchedule(market, { rateId, rateSet });
}

/**
 * The picker's state for `savedMarket`. Choosing another jurisdiction only
 * previews it as `market`; the first edit then moves the market there, with
 * that jurisdiction's default rates, so that no tax is left out by accident.
 */
export function useRatePicker(savedMarket) {
  const text = useTextContext();
  const rateSet = useAppStore('rates', state => state.rateSet);
  const exchangeRates = useAppStore(
    'exchangeRates',
    state => state.exchangeRates,
  );
  const saveMarket = useAppStore('markets', state => state.saveMarket);
  const [jurisdiction, chooseJurisdiction] = useState(null);

  const isPreview =
    jurisdiction !== null &&
    (jurisdiction.country !== savedMarket.country ||
      jurisdiction.state !== savedMarket.state);
  const market = useMemo(
    () =>
      isPreview
        ? setJurisdiction(savedMarket, {
            ...jurisdiction,
            rateSet,
            exchangeRates,
          })
        : savedMarket,
    [isPreview, savedMarket, jurisdiction, rateSet, exchangeRates],
  );
  const defaultsMessage = text.t('rates.toasts.defaultsApplied', {
    name: describeJurisdiction(market, text),
  });

  function commitMarket(nextMarket, message) {
    saveMarket(nextMarket);
    chooseJurisdiction(null);
    showToast({
      message: isPreview ? defaultsMessage : message,
      onUndo: () => saveMarket(savedMarket),
    });
  }

  return {
    market,
    isPreview,
    chooseJurisdiction,

    applyDefaults: () =>
      commitMarket(applyDefaultRates(market, rateSet), defaultsMessage),

    toggleRow: (row, isApplied) =>
      commitMarket(
        setRowApplied(market, { row, isApplied, rateSet }),
        text.t(isApplied ? 'rates.toasts.applied' : 'rates.toasts.removed', {
          name: describeRowTitle(row, text),
        }),
      ),
  };
}
