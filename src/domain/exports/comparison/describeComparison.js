import { joinDetails } from '../../text';

// A comparison is `{ rows: [{ market, build, result }], rateSet, date }`.
import {
  describeErrorWithField,
  describeNotice,
  describeTier,
  getMarketName,
  getProductName,
} from '../../pricing';
import { createFileMetadata } from '../files';
import {
  describeBadges,
  describePackAndAbv,
  describeSalesTax,
} from '../labels';
import { createMoneyCell } from '../table';

export const PRICE_FIELDS = [
  'casePrice',
  'bottlePrice',
  'shelfPrice',
  'listPrice',
];

export function describeComparisonTitle({ rows, date }, text) {
  const { build } = rows[0];
  const isValidProduct = rows.some(({ result }) => result.ok);
  return {
    title: getProductName(build, text),
    subtitle: joinDetails([
      text.t('documents.comparison.title'),
      isValidProduct && describePackAndAbv(build, text),
      text.format.formatDate(date),
    ]),
  };
}

export function describeComparisonFile({ rows, date }, extension, text) {
  const productName = getProductName(rows[0].build, text);
  return createFileMetadata(
    [productName, text.t('documents.comparison.title'), date],
    extension,
  );
}

/** Returns the taxes and notices of a price, or the reason why there is none. */
export function describeRowNote(result, text) {
  if (!result.ok) {
    return text.t('documents.notPriced', {
      reason: describeErrorWithField(result.errors[0], text),
    });
  }
  return [
    describeSalesTax(result.salesTax, text),
    ...result.notices.map(notice => describeNotice(notice, text)),
  ].join(' ');
}

export function createComparisonTable({ rows }, text) {
  const { t } = text;
  const createRow = ({ market, result }) => [
    getMarketName(market, text),
    market.currency,
    ...PRICE_FIELDS.map(field =>
      createMoneyCell(result[field], market.currency),
    ),
    result.ok ? describeTier(result.tiers[0], text) : null,
    result.ok ? describeBadges(result.badges, text) : null,
    describeRowNote(result, text),
  ];
  return {
    headers: [
      t('documents.market'),
      t('product.currency'),
      ...PRICE_FIELDS.map(field => t(`pricing.labels.${field}`)),
      t('documents.comparison.tier'),
      t('documents.badges'),
      t('documents.note'),
    ],
    rows: rows.map(createRow),
  };
}
