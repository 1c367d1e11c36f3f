import { describeBadge } from '../pricing';
import { joinDetails } from '../text';

export function describePackAndAbv(product, { format }) {
  return joinDetails([
    format.formatPack(product),
    format.formatPercent(product.abv),
  ]);
}

export function describeBadges(badges, text) {
  return badges.map(badge => describeBadge(badge, text)).join(', ');
}

/** Says which of the prices include tax. `salesTax` is that of a priced result. */
export function describeSalesTax(salesTax, { t, format }) {
  return salesTax
    ? t(`documents.salesTax.${salesTax.kind}`, {
        percent: format.formatPercent(salesTax.percent),
      })
    : t('documents.salesTax.none');
}
