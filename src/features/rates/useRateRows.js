import { useMemo } from 'react';
import {
  getOverrideScope,
  listRateRows,
  moveBuildToMarket,
  needsControlFormula,
} from '../../domain/pricing';
import { useAppStore } from '../../stores/AppContext';

/** A customs rate is unknown, and not missing, until the build has an origin. */
function markOriginNeeded(row, build) {
  const needsOrigin =
    row.status !== 'notApplicable' &&
    row.rates.length === 0 &&
    getOverrideScope(row.schedule, build).originCountry === 'none';
  return needsOrigin ? { ...row, status: 'needsOrigin' } : row;
}

const hideStateCost = row =>
  row.schedule.state ? { ...row, costPerCase: null } : row;

/**
 * Returns the rate `rows` of `market` and the engine `input` behind them, for
 * `build` or else the current build. While `isLocked`, a control-state formula
 * needs Pro and the state's rows have no cost.
 */
export function useRateRows(market, build) {
  const currentBuild = useAppStore('build', state => state.build);
  const rateSet = useAppStore('rates', state => state.rateSet);
  const exchangeRates = useAppStore(
    'exchangeRates',
    state => state.exchangeRates,
  );
  const date = useAppStore('calendar', state => state.today);
  const isPro = useAppStore('pro', state => state.isPro);
  const sourceBuild = build ?? currentBuild;

  return useMemo(() => {
    const input = {
      build: moveBuildToMarket(sourceBuild, { market, exchangeRates }),
      market,
      rateSet,
      date,
    };
    const isLocked = !isPro && needsControlFormula(input);
    const rows = listRateRows(input).map(row =>
      markOriginNeeded(row, input.build),
    );
    return { input, isLocked, rows: isLocked ? rows.map(hideStateCost) : rows };
  }, [sourceBuild, market, exchangeRates, rateSet, date, isPro]);
}
