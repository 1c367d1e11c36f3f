import { listPlanRates } from './badges';

function getPriceNotice(sale, { state, currency }) {
  if (sale.isStatePrice) {
    return {
      code: sale.isMinimumPrice ? 'stateMinimumPrice' : 'statePrice',
      params: { state },
    };
  }
  return (
    sale.isMinimumPrice && {
      code: 'minimumPrice',
      params: { price: sale.price, currency },
    }
  );
}

/** `sale` is the first tier or the list price, whichever the build's outlet shows. */
export function listNotices(plan, sale, { build, market, date }) {
  const prohibition = listPlanRates(plan).find(
    rate => rate.importProhibitedFrom <= date,
  );
  return [
    prohibition && {
      code: 'importProhibited',
      params: {
        originCountry: build.originCountry,
        date: prohibition.importProhibitedFrom,
      },
    },
    build.mode === 'direct' &&
      market.costIncludesExcise && {
        code: 'exciseSkippedAtOrigin',
        params: {},
      },
    getPriceNotice(sale, market),
  ].filter(Boolean);
}
