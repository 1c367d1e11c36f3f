import { getMarketName } from '../../domain/pricing';
import { joinDetails } from '../../domain/text';

/** Returns "Sancerre 2025 · New York". */
export function describeBuildInMarket({ build, market }, text) {
  return joinDetails([build.productName.trim(), getMarketName(market, text)]);
}

/** Returns the column labels of the case, bottle and shelf (or list) prices. */
export function listPriceLabels(outlet, t) {
  const outletKey = outlet === 'list' ? 'common.list' : 'common.shelf';
  return [t('common.case'), t('common.bottle'), t(outletKey)];
}

/** Formats `prices`, a pricing result or a deal, to match listPriceLabels. */
export function formatPrices(prices, currency, format) {
  return [prices.casePrice, prices.bottlePrice, prices.outletPrice].map(price =>
    format.formatMoney(price, currency),
  );
}
