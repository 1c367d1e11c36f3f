import { createListBuild, getListTerms } from '../../priceList';
import {
  createListPricer,
  findExchangeRate,
  listOfferedDeals,
  moveBuildToMarket,
  priceBuild,
  setExchangeRate,
} from '../../pricing';

const addTierPrices = prices => ({
  ...prices,
  tierPrices: prices.tiers.map(tier => tier.price),
});

/** A saved build is quoted at today's taxes, so it also takes the newest exchange rate. */
function applyNewerRate(build, exchangeRates) {
  const remembered = findExchangeRate(
    exchangeRates,
    build.buyCurrency,
    build.marketCurrency,
  );
  return remembered?.date >= (build.fxDate ?? '')
    ? setExchangeRate(build, remembered)
    : build;
}

/**
 * Returns `priceProduct(product)` → `{ build, result }` in `market`. A product
 * is `{ build, isFromHistory }` or `{ list, row }`. A priced result has `tierPrices` and `deals`.
 */
export function createProductPricer({ market, exchangeRates, rateSet, date }) {
  const listPricers = new Map();

  function priceListRow({ list, row }) {
    if (!listPricers.has(list)) {
      const terms = getListTerms({ list, market, exchangeRates });
      const priceRow = createListPricer({
        build: terms,
        market,
        rateSet,
        date,
      });
      listPricers.set(list, { terms, priceRow });
    }
    const { terms, priceRow } = listPricers.get(list);
    return {
      build: createListBuild(terms, row),
      result: { ...priceRow(row), deals: [] },
      isAbvAssumed: row.defaultedFields.includes('abv'),
    };
  }

  function priceSingleBuild(product) {
    const movedBuild = moveBuildToMarket(product.build, {
      market,
      exchangeRates,
    });
    const build = product.isFromHistory
      ? applyNewerRate(movedBuild, exchangeRates)
      : movedBuild;
    const result = priceBuild({ build, market, rateSet, date });
    if (!result.ok) {
      return { build, result };
    }
    const deals = listOfferedDeals(result.deals).map(addTierPrices);
    return { build, result: { ...addTierPrices(result), deals } };
  }

  return product =>
    product.list ? priceListRow(product) : priceSingleBuild(product);
}
