import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { priceWithProGate } from './priceWithProGate';

/**
 * The engine's `input` and `result` for the current build, calculated once for
 * each change. Both are null when no market exists.
 */
export function createPricingStore({ stores }) {
  function getSources() {
    const { build, market } = stores.build.getState();
    return {
      build,
      market,
      rateSet: stores.rates.getState().rateSet,
      date: stores.calendar.getState().today,
      isPro: stores.pro.getState().isPro,
    };
  }

  function calculateState({ isPro, ...input }) {
    return input.market
      ? { input, result: priceWithProGate(input, isPro) }
      : { input: null, result: null };
  }

  let sources = getSources();
  const store = createStore(() => calculateState(sources));

  function refreshState() {
    const nextSources = getSources();
    if (!shallow(sources, nextSources)) {
      sources = nextSources;
      store.setState(calculateState(sources));
    }
  }

  for (const source of [
    stores.build,
    stores.rates,
    stores.calendar,
    stores.pro,
  ]) {
    source.subscribe(refreshState);
  }
  return store;
}
