import { describeSchedule, describeTier } from '../../domain/pricing';
import { joinDetails } from '../../domain/text';

/** Returns "33% GP · $8.21 a bottle", or null where the state keeps the profit. */
function describeProfit({ actualGpPercent, profit }, currency, { t, format }) {
  if (profit === null) {
    return null;
  }
  return t('build.profit', {
    percent: format.formatPercent(actualGpPercent, { maxDecimals: 1 }),
    amount: format.formatMoney(profit, currency),
  });
}

function describeCaption(outletPrice, currency, text) {
  return joinDetails([
    outletPrice.isMinimumPrice && text.t('build.legalMinimum'),
    describeProfit(outletPrice, currency, text),
  ]);
}

function describeTierRow(tier, { currency }, text) {
  return {
    key: tier.id,
    title: describeTier(tier, text),
    caption: describeCaption(tier, currency, text),
    price: tier.price,
  };
}

function describeListRow({ list, currency }, text) {
  return {
    key: 'list',
    title: text.t('build.listAtMultiple', {
      multiple: text.format.formatNumber(list.multiple),
    }),
    caption: describeCaption(list, currency, text),
    price: list.price,
  };
}

function describeGlassRow({ glass, currency }, category, { t, format }) {
  return {
    key: 'glass',
    title: t(`build.serving.${category}`, {
      size: format.formatNumber(glass.servingMl),
    }),
    caption: t('build.pourCost', {
      amount: format.formatMoney(glass.cost, currency),
      percent: format.formatPercent(glass.pourCostPercent, { maxDecimals: 1 }),
    }),
    price: glass.price,
  };
}

function describeCheckoutRow({ checkout, currency }, text) {
  const describeTax = tax =>
    `${describeSchedule(tax, text)} ${text.format.formatMoney(tax.amount, currency, { isSigned: true })}`;
  return {
    key: 'checkout',
    title: text.t('build.atCheckout'),
    caption: checkout.taxes.map(describeTax).join(' · '),
    badge: checkout.taxes.find(tax => tax.badge)?.badge,
    price: checkout.total,
  };
}

/** Returns a `{ key, title, caption, badge, price }` row for each consumer price. */
export function describeOutletPrices(result, { outlet, category }, text) {
  const tierRows = result.tiers.map(tier =>
    describeTierRow(tier, result, text),
  );
  const listRow = describeListRow(result, text);
  const checkoutRow = result.checkout && describeCheckoutRow(result, text);
  const glassRow = result.glass && describeGlassRow(result, category, text);
  const rows =
    outlet === 'list'
      ? [listRow, glassRow, checkoutRow]
      : [...tierRows, checkoutRow, listRow];
  return rows.filter(Boolean);
}
