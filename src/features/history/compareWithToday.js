import { priceBuild } from '../../domain/pricing';
import { getEntryResults } from '../../stores/history/historyEntry';

const PRICE_KEYS = ['case', 'bottle', 'shelf', 'list', 'currency'];

function getResultsOrNull(result) {
  return result.ok ? getEntryResults(result) : null;
}

function havePricesChanged(before, after) {
  return PRICE_KEYS.some(key => before?.[key] !== after?.[key]);
}

/**
 * Compares `entry` with `pricing`, the state of the pricing store after its
 * build was restored. Pricing the entry's own market snapshot at today's rates
 * separates the effect of the rates from that of later edits to the market.
 */
export function compareWithToday(entry, { input, result }) {
  const atTodaysRates = getResultsOrNull(
    priceBuild({
      ...input,
      build: entry.buildSnapshot,
      market: entry.marketSnapshot,
    }),
  );
  const isMarketDeleted = input.market.id !== entry.marketSnapshot.id;
  return {
    haveRatesChanged: havePricesChanged(entry.results, atTodaysRates),
    isMarketDeleted,
    isMarketEdited:
      !isMarketDeleted &&
      havePricesChanged(atTodaysRates, getResultsOrNull(result)),
  };
}
