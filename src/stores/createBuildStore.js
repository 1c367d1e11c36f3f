import { createStore } from 'zustand';
import {
  BuildSchema,
  createBuild,
  createBuildInMarket,
  followMarketMode,
  moveBuildToMarket,
  setBuildFields,
} from '../domain/pricing';

/**
 * The current build and its market, which is null only when no market exists.
 * The two change together, so no subscriber sees a build in the wrong currency.
 */
export function createBuildStore({ services, records, stores }) {
  const buildDocument = records.openDocument({
    name: 'currentBuild',
    schema: BuildSchema,
  });

  function getEditContext(market) {
    const { exchangeRates } = stores.exchangeRates.getState();
    return { market, exchangeRates };
  }

  /** Pairs `build` with the market `marketId`, or else with the first market. */
  function attachMarket(build, marketId = build.marketId) {
    const { markets } = stores.markets.getState();
    const market = markets.find(({ id }) => id === marketId) ?? markets[0];
    if (!market) {
      return { build, market: null };
    }
    if (!build.marketId) {
      return { build: createBuildInMarket(market), market };
    }
    const isAttached =
      build.marketId === market.id && build.marketCurrency === market.currency;
    return {
      build: isAttached
        ? build
        : moveBuildToMarket(build, getEditContext(market)),
      market,
    };
  }

  function saveState(state) {
    const updatedAt = services.clock.getNow().toISOString();
    const build = { ...state.build, updatedAt };
    buildDocument.writeValue(build);
    store.setState({ ...state, build });
  }

  const store = createStore((set, get) => ({
    ...attachMarket(buildDocument.readValue() ?? createBuild({})),
    /** True after an edit switched the mode, until the user has seen why. */
    hasSwitchedToDirect: false,

    updateBuild: fields =>
      saveState({ build: setBuildFields(get().build, fields) }),

    /**
     * Applies `edit(build, { market, exchangeRates })`, a domain edit that
     * returns a build or `{ build, hasSwitchedToDirect }`.
     */
    editBuild(edit) {
      const edited = edit(get().build, getEditContext(get().market));
      const build = edited.build ?? edited;
      const hasSwitchedToDirect =
        build.mode === 'direct' &&
        (edited.hasSwitchedToDirect || get().hasSwitchedToDirect);
      saveState({ build, hasSwitchedToDirect });
    },

    /** Replaces the current build, moving it if its market no longer exists. */
    openBuild: build =>
      saveState({ ...attachMarket(build), hasSwitchedToDirect: false }),

    startNewBuild() {
      const { build, market, openBuild } = get();
      openBuild(createBuildInMarket(market, { outlet: build.outlet }));
    },

    selectMarket(marketId) {
      const { build, market } = attachMarket(get().build, marketId);
      saveState({
        build,
        market,
        hasSwitchedToDirect: Boolean(build.statesideCurrency),
      });
    },

    dismissModeNotice: () => set({ hasSwitchedToDirect: false }),
  }));

  stores.markets.subscribe(() => {
    const previous = store.getState();
    const { build, market } = attachMarket(previous.build);
    const hasModeChanged =
      market?.id === previous.market?.id &&
      market?.mode !== previous.market?.mode;
    if (hasModeChanged) {
      saveState({ build: followMarketMode(build, market), market });
    } else if (build !== previous.build) {
      saveState({ build, market });
    } else {
      store.setState({ market });
    }
  });
  return store;
}
