import { describeTier, getMarketName } from '../../domain/pricing';
import { joinDetails } from '../../domain/text';
import { describeNoPrice } from '../build/describeNoPrice';

/** Returns the one-line reason why `build` has no price in `market`. */
export function describeMissingPrice({ market, build, result }, text) {
  const lacksExchangeRate = result.errors[0]?.field === 'fxRate';
  return lacksExchangeRate && build.fxRate === null
    ? text.t('markets.noExchangeRate', {
        from: build.buyCurrency,
        to: market.currency,
      })
    : describeNoPrice(result, text);
}

/** Returns "33% GP", or "3×" for a priced wine list. */
function describeTerms({ market, build, result }, text) {
  if (result.ok && build.outlet === 'list') {
    return `${text.format.formatNumber(result.list.multiple)}×`;
  }
  const [tier] = result.ok ? result.tiers : market.gpTiers;
  return describeTier({ ...tier, name: '' }, text);
}

function describeCaption(row, text) {
  const { market, build, result } = row;
  return result.ok || build.price === null
    ? joinDetails([
        market.currency,
        describeTerms(row, text),
        market.costIncludesExcise &&
          text.t('markets.costStarts.dutyPaid.label'),
      ])
    : describeMissingPrice(row, text);
}

/** Returns the display strings of a row of useMarketPrices. */
export function describeMarketPrice(row, text) {
  const { market, result } = row;
  return {
    name: getMarketName(market, text),
    caption: describeCaption(row, text),
    price: result.ok
      ? text.format.formatMoney(result.outletPrice, result.currency)
      : null,
  };
}

/** Says which build and price the rows of useMarketPrices show. */
export function describePricedBuild(build, { t }) {
  if (build.price === null) {
    return t('markets.enterCost');
  }
  return t(`markets.pricedBuild.${build.outlet}`, {
    product: build.productName.trim() || t('markets.currentBuild'),
  });
}
