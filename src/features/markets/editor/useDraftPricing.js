import { useMemo } from 'react';
import { followMarketMode, moveBuildToMarket } from '../../../domain/pricing';
import { useAppStore } from '../../../stores/AppContext';
import { priceWithProGate } from '../../../stores/priceWithProGate';

/** Returns the `build` and `result` that Build would show once `market` is saved. */
export function useDraftPricing({ market, savedMarket, errors }) {
  const currentBuild = useAppStore('build', state => state.build);
  const rateSet = useAppStore('rates', state => state.rateSet);
  const date = useAppStore('calendar', state => state.today);
  const isPro = useAppStore('pro', state => state.isPro);
  const exchangeRates = useAppStore(
    'exchangeRates',
    state => state.exchangeRates,
  );
  const hasModeChanged =
    market.id === currentBuild.marketId && market.mode !== savedMarket?.mode;

  return useMemo(() => {
    const moved = moveBuildToMarket(currentBuild, { market, exchangeRates });
    const build = hasModeChanged ? followMarketMode(moved, market) : moved;
    const result =
      errors.length > 0
        ? { ok: false, hasDraftErrors: true, errors }
        : priceWithProGate({ build, market, rateSet, date }, isPro);
    return { build, result };
  }, [
    currentBuild,
    market,
    errors,
    hasModeChanged,
    exchangeRates,
    rateSet,
    date,
    isPro,
  ]);
}
