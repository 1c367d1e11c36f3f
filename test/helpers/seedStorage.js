import { createMarket } from '../../src/domain/pricing';
import { createStores } from '../../src/stores/createStores';

/**
 * Fills `services.storage` as earlier use of the app would have. `markets` are
 * arguments of createMarket, `build` holds fields of the current build, and
 * `seed(stores)` adds anything else.
 */
export function seedStorage(services, { isPro, markets = [], build, seed }) {
  const stores = createStores(services);
  if (isPro) {
    stores.pro.getState().applyStatus({ state: 'owned' });
  }
  const { rateSet } = stores.rates.getState();
  for (const fields of markets) {
    stores.markets.getState().addMarket(createMarket({ ...fields, rateSet }));
  }
  if (build) {
    stores.build.getState().updateBuild(build);
  }
  seed?.(stores);
}
