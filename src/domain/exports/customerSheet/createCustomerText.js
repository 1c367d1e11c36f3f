import { joinDetails } from '../../text';
import {
  describeAbv,
  describeCustomerFile,
  describePack,
  describeStatus,
  listDetails,
} from './describeCustomerSheet';

/** Returns `{ name, mimeType, message }`. The message needs no fixed-width font. */
export function createCustomerText(sheet, text) {
  const { t, format } = text;
  const describePrices = prices =>
    joinDetails(
      prices.map(
        (price, index) =>
          `${sheet.priceLabels[index]}: ${format.formatMoney(price, sheet.currency)}`,
      ),
    );
  const describeProduct = product => [
    product.name,
    joinDetails([
      describePack(product, text),
      describeAbv(product, text),
      describeStatus(product, text),
    ]),
    product.prices && describePrices(product.prices),
    ...product.deals.map(
      ({ minCases, prices }) =>
        `${t('documents.dealQuantity', { count: minCases })} → ${describePrices(prices)}`,
    ),
  ];
  const paragraphs = [
    [
      joinDetails([t('documents.customer.title'), sheet.businessName]),
      ...listDetails(sheet, text).map(
        ({ label, value }) => `${label}: ${value}`,
      ),
    ],
    [sheet.note],
    ...sheet.products.map(describeProduct),
    sheet.footnotes,
  ];
  const message = paragraphs
    .map(lines => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
  return { ...describeCustomerFile(sheet, 'txt', text), message };
}
