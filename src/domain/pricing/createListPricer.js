import {
  fixedPointArithmetic,
  formatFixedPoint,
} from './arithmetic/fixedPointArithmetic';
import { setCategory } from './builds/createBuild';
import { checkPrice, validateBuild } from './builds/validateBuild';
import { createError } from './checkNumber';
import { compileCells } from './model/compileCells';
import { prepareModel } from './model/createModel';
import { listResultBadges } from './result/badges';

/** Returns the build for one row of a list. Fields that the row lacks come from `template`. */
export function createRowBuild(template, row) {
  const build = setCategory(template, row.category ?? template.category);
  return {
    ...build,
    productName: row.name ?? build.productName,
    price: row.price,
    priceUnit: row.priceUnit ?? build.priceUnit,
    units: row.units ?? build.units,
    sizeMl: row.sizeMl ?? build.sizeMl,
    abv: row.abv ?? build.abv,
    productType: row.productType ?? build.productType,
    originCountry: row.originCountry ?? build.originCountry,
  };
}

const getProfileKey = row =>
  `${row.units}|${row.sizeMl}|${row.abv}|${row.priceUnit}|${row.category}|${row.productType}|${row.originCountry}`;

/** Returns a function from a valid price to the result, for goods like `input.build`. */
function compileProfile(input) {
  const { model, errors } = prepareModel(input);
  if (errors) {
    return () => ({ ok: false, errors });
  }
  const { guards } = model.wholesale;
  const priceCells = [
    model.casePrice,
    model.bottlePrice,
    model.list.price,
  ].concat(model.tiers.map(tier => tier.price));
  const evaluate = compileCells(
    priceCells.concat(guards.map(guard => guard.cell)),
    model.cellList.findCell('price'),
  );
  const badge = listResultBadges(model.plan, input)[0] ?? null;
  const controlState = model.plan.control?.hasFormula
    ? input.market.state
    : null;
  const isRetail = input.build.outlet === 'retail';

  return price => {
    const values = evaluate(fixedPointArithmetic.parse(price));
    const failedGuard = guards.find(
      (guard, index) => values[priceCells.length + index] < 0,
    );
    if (failedGuard) {
      return {
        ok: false,
        errors: [createError(failedGuard.field, 'negativeSubtotal')],
      };
    }
    const prices = priceCells.map((cell, index) =>
      formatFixedPoint(values[index]),
    );
    const listPrice = prices[2];
    const tierPrices = prices.slice(3);
    return {
      ok: true,
      casePrice: prices[0],
      bottlePrice: prices[1],
      shelfPrice: tierPrices[0],
      listPrice,
      outletPrice: isRetail ? tierPrices[0] : listPrice,
      tierPrices,
      badge,
      controlState,
    };
  };
}

/**
 * Returns `priceRow(row)`, which gives the prices that `priceBuild` would for
 * `createRowBuild(input.build, row)`. Rows that differ only in price share one
 * rate selection and one compiled chain.
 */
export function createListPricer(input) {
  const pricersByProfile = new Map();
  return row => {
    if (checkPrice(row.price)) {
      return {
        ok: false,
        errors: validateBuild(createRowBuild(input.build, row), input.market),
      };
    }
    const key = getProfileKey(row);
    let priceProfile = pricersByProfile.get(key);
    if (!priceProfile) {
      priceProfile = compileProfile({
        ...input,
        build: createRowBuild(input.build, row),
      });
      pricersByProfile.set(key, priceProfile);
    }
    return priceProfile(row.price);
  };
}
