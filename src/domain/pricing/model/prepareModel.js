import { getBandKey } from '../../rates';
import { validateBuild } from '../builds/validateBuild';
import { validateMarket } from '../markets/validateMarket';
import { createPlan } from '../plan/createPlan';
import { listResultBadges } from '../result/badges';
import { hasFxBuffer, listDiscounts } from './addCostSteps';
import { createModel } from './createModel';

// Markets and rate sets are immutable, so identity is a safe cache key.
const cachesByMarket = new WeakMap();

function getMarketCache({ market, rateSet }) {
  if (cachesByMarket.get(market)?.rateSet !== rateSet) {
    const errors = validateMarket(market).map(error => ({
      ...error,
      field: `market.${error.field}`,
    }));
    cachesByMarket.set(market, { rateSet, errors, preparedByShape: new Map() });
  }
  return cachesByMarket.get(market);
}

/** Holds everything that decides a model's cells and rates. The amounts are read at evaluation. */
function getShapeKey({ build, market, rateSet, date }) {
  return [
    date,
    getBandKey(rateSet, market, build),
    build.category,
    build.productType,
    build.originCountry,
    build.outlet,
    build.mode,
    build.basis,
    build.priceUnit,
    build.buyCurrency,
    listDiscounts(build).length,
    hasFxBuffer(build),
  ].join();
}

function createPreparedModel(input) {
  const model = createModel(input, createPlan(input));
  // Both the shelf and the list price are given, so both outlets need their rates.
  const failedPlan = [model.plan, model.store.plan, model.restaurant.plan].find(
    plan => plan.errors.length > 0,
  );
  return failedPlan
    ? { errors: failedPlan.errors }
    : { model, badges: listResultBadges(model.plan, input) };
}

/** Validates the input and selects its rates. Returns `{ model, badges }` or `{ errors }`. */
export function prepareModel(input) {
  const { errors, preparedByShape } = getMarketCache(input);
  const fieldErrors = validateBuild(input.build, input.market).concat(errors);
  if (fieldErrors.length > 0) {
    return { errors: fieldErrors };
  }
  const key = getShapeKey(input);
  if (!preparedByShape.has(key)) {
    preparedByShape.set(key, createPreparedModel(input));
  }
  return preparedByShape.get(key);
}
