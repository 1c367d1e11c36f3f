import { createStore } from 'zustand';
import { MarketSchema } from '../domain/pricing';

const FREE_MARKET_LIMIT = 1;

function compareBySortOrder(first, second) {
  return first.sortOrder - second.sortOrder || (first.id < second.id ? -1 : 1);
}

/**
 * The saved markets, in the user's order. Without Pro, `markets` holds only the
 * first; the others stay in storage and are counted in `hiddenCount`.
 */
export function createMarketsStore({ services, records, stores: { pro } }) {
  const collection = records.openCollection({
    name: 'markets',
    schema: MarketSchema,
  });
  const readMarkets = () => collection.listRecords().sort(compareBySortOrder);
  let allMarkets = readMarkets();

  function getVisibleState() {
    const markets = pro.getState().isPro
      ? allMarkets
      : allMarkets.slice(0, FREE_MARKET_LIMIT);
    return { markets, hiddenCount: allMarkets.length - markets.length };
  }

  function setMarkets(markets) {
    allMarkets = markets;
    store.setState(getVisibleState());
  }

  function writeMarket(market) {
    const now = services.clock.getNow().toISOString();
    const record = {
      ...market,
      createdAt: market.createdAt ?? now,
      updatedAt: now,
    };
    collection.saveRecord(record);
    return record;
  }

  function saveMarket(market) {
    const otherMarkets = allMarkets.filter(({ id }) => id !== market.id);
    setMarkets([...otherMarkets, writeMarket(market)].sort(compareBySortOrder));
  }

  function requireMarketSlot() {
    return (
      allMarkets.length < FREE_MARKET_LIMIT ||
      pro.getState().requirePro('markets')
    );
  }

  const store = createStore(() => ({
    ...getVisibleState(),

    /** Returns false, with the upgrade sheet opened, at the free tier's limit. */
    requireMarketSlot,

    /** Appends a new market. Returns false if the free tier has no room. */
    addMarket(market) {
      if (!requireMarketSlot()) {
        return false;
      }
      const lastSortOrder = allMarkets[allMarkets.length - 1]?.sortOrder ?? -1;
      saveMarket({ ...market, sortOrder: lastSortOrder + 1 });
      return true;
    },

    /** Saves an edited market, or restores a deleted one. */
    saveMarket,

    deleteMarket(marketId) {
      collection.deleteRecord(marketId);
      setMarkets(allMarkets.filter(({ id }) => id !== marketId));
    },

    moveMarket(fromIndex, toIndex) {
      const reordered = [...allMarkets];
      reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
      setMarkets(
        reordered.map((market, sortOrder) =>
          market.sortOrder === sortOrder
            ? market
            : writeMarket({ ...market, sortOrder }),
        ),
      );
    },
  }));

  collection.subscribeToChanges(() => setMarkets(readMarkets()));
  pro.subscribe((state, previousState) => {
    if (state.isPro !== previousState.isPro) {
      setMarkets(allMarkets);
    }
  });
  return store;
}
