import { createFileMetadata } from '../files';
import { createMoneyCell, createNumberCell } from '../table';

export function describeCustomerFile({ customer, date }, extension, { t }) {
  return createFileMetadata(
    [t('documents.customer.title'), customer, date],
    extension,
  );
}

/** Returns the `{ label, value }` of each detail above the prices. */
export function listDetails(sheet, { t, format }) {
  return [
    { label: t('documents.customer.preparedFor'), value: sheet.customer },
    { label: t('documents.market'), value: sheet.region },
    {
      label: t('documents.customer.date'),
      value: format.formatDate(sheet.date),
    },
    {
      label: t('documents.customer.validUntil'),
      value: sheet.validUntil && format.formatDate(sheet.validUntil),
    },
  ].filter(({ value }) => value);
}

export function describePack(product, { format }) {
  return product.units && product.sizeMl ? format.formatPack(product) : '';
}

export function describeAbv({ abv }, { format }) {
  return abv === null ? '' : format.formatPercent(abv);
}

/** Returns "Price on request", "Estimate", or ''. */
export function describeStatus({ prices, isEstimate }, { t }) {
  if (prices === null) {
    return t('documents.customer.onRequest');
  }
  return isEstimate ? t('pricing.badges.estimate') : '';
}

/** Returns the table of the CSV and the workbook. Each deal has a row of its own. */
export function createCustomerTable(sheet, text) {
  const { t } = text;
  const hasDeals = sheet.products.some(({ deals }) => deals.length > 0);
  const hasStatus = sheet.products.some(
    ({ prices, isEstimate }) => prices === null || isEstimate,
  );

  const createRow = (product, { minCases, prices }) => [
    product.name,
    createNumberCell(product.units),
    createNumberCell(product.sizeMl),
    createNumberCell(product.abv, 'percent'),
    ...(hasDeals ? [createNumberCell(minCases)] : []),
    ...sheet.priceLabels.map((label, index) =>
      createMoneyCell(prices?.[index], sheet.currency),
    ),
    sheet.currency,
    ...(hasStatus ? [describeStatus(product, text)] : []),
  ];
  return {
    headers: [
      t('build.product'),
      t('pricing.labels.units'),
      t('pricing.labels.sizeMl'),
      t('build.abv'),
      ...(hasDeals ? [t('documents.customer.minCases')] : []),
      ...sheet.priceLabels,
      t('product.currency'),
      ...(hasStatus ? [t('documents.note')] : []),
    ],
    rows: sheet.products.flatMap(product =>
      [{ minCases: 1, prices: product.prices }, ...product.deals].map(offer =>
        createRow(product, offer),
      ),
    ),
  };
}
