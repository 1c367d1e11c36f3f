import {
  describeExchangeRateSource,
  describeMode,
  getConversion,
  getMarketName,
  getProductName,
} from '../../pricing';
import { joinDetails } from '../../text';
import { createFileMetadata } from '../files';
import { describePackAndAbv } from '../labels';

export function describeBuildTitle({ build, market, date }, text) {
  return {
    title: getProductName(build, text),
    subtitle: joinDetails([
      getMarketName(market, text),
      describePackAndAbv(build, text),
      text.format.formatDate(date),
    ]),
  };
}

export function describeBuildFile({ build, market, date }, extension, text) {
  const name = `${getProductName(build, text)} - ${getMarketName(market, text)}`;
  return createFileMetadata([name, date], extension);
}

function describeExchangeRate(build, market, text) {
  return joinDetails([
    text.format.formatNumber(build.fxRate, { minDecimals: 4, maxDecimals: 8 }),
    `${build.buyCurrency} → ${market.currency}`,
    describeExchangeRateSource(getConversion(build), text),
  ]);
}

/** Returns the `{ label, value }` of each input that a priced build uses. */
export function listBuildInputs({ build, market }, text) {
  const { t, format } = text;
  const formatAmount = (amount, currency) =>
    amount && format.formatMoney(amount, currency, { maxDecimals: 6 });
  const isConverted = build.buyCurrency !== market.currency;
  const discounts = build.discounts.filter(discount => discount !== null);
  const inputs = [
    [
      `pricing.spreadsheet.price.${build.basis}.${build.priceUnit}`,
      formatAmount(build.price, build.buyCurrency),
    ],
    [
      'pricing.labels.freightToPort',
      build.basis === 'EXW' &&
        formatAmount(build.freightToPort, build.buyCurrency),
    ],
    [
      'product.discounts',
      discounts.map(discount => format.formatPercent(discount)).join(' + '),
    ],
    [
      'pricing.labels.fxRate',
      isConverted && describeExchangeRate(build, market, text),
    ],
    [
      'build.fxBuffer',
      isConverted &&
        build.fxBufferPercent &&
        format.formatPercent(build.fxBufferPercent),
    ],
    ['product.pack', format.formatPack(build)],
    ['build.abv', format.formatPercent(build.abv)],
    [
      'build.productType',
      joinDetails([
        t(`product.category.${build.category}`),
        t(`product.type.${build.productType}`),
      ]),
    ],
    [
      'product.origin',
      build.originCountry && t(`countries.${build.originCountry}`),
    ],
    ['build.routeToMarket', describeMode(build.mode, market, text)],
    [
      'pricing.labels.freightPerCase',
      formatAmount(build.freightPerCase, market.currency),
    ],
    [
      'pricing.labels.depletionPerCase',
      formatAmount(build.depletionPerCase, market.currency),
    ],
  ];
  return inputs
    .filter(([, value]) => value)
    .map(([labelKey, value]) => ({ label: t(labelKey), value }));
}
