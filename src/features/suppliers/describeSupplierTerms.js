import { joinDetails } from '../../domain/text';

/** Returns "Ex-cellars · EUR · €3.00 to port · 5% + 2% off · France". */
export function describeSupplierTerms(supplier, { t, format }) {
  const { basis, currency, freightToPort, discounts, tariffOrigin } = supplier;
  return joinDetails([
    t(`product.basis.${basis}`),
    currency,
    basis === 'EXW' &&
      freightToPort &&
      t('suppliers.toPort', {
        amount: format.formatMoney(freightToPort, currency),
      }),
    discounts.length > 0 &&
      t('suppliers.discounts', {
        percents: discounts
          .map(value => format.formatPercent(value))
          .join('\u00a0+\u00a0'),
      }),
    tariffOrigin && t(`countries.${tariffOrigin}`),
  ]);
}
