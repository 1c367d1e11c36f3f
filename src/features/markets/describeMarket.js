import { describeTier, getMarketName } from '../../domain/pricing';
import { describeNoPrice } from '../build/describeNoPrice';

/** Returns "USD · 33% GP", or "USD · 3×" when `outlet` is 'list'. */
export function describeMarketTerms(market, outlet, text) {
  const terms =
    outlet === 'list'
      ? `${text.format.formatNumber(market.onPremMultiple)}×`
      : describeTier({ ...market.gpTiers[0], name: '' }, text);
  return `${market.currency} · ${terms}`;
}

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

function describeCaption(row, text) {
  const { market, build, result } = row;
  if (result.ok && build.outlet === 'retail') {
    const tier = describeTier({ ...result.tiers[0], name: '' }, text);
    return `${market.currency} · ${tier}`;
  }
  return result.ok || build.price === null
    ? describeMarketTerms(market, build.outlet, text)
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
