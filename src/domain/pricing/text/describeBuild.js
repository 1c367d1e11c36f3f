import { joinDetails } from '../../text';

export function getProductName(build, { t }) {
  return build.productName.trim() || t('common.untitledProduct');
}

/** Only the US says "stateside"; other markets say "in-country". */
export function describeMode(mode, market, { t }) {
  const isInCountry = mode === 'stateside' && market.country !== 'US';
  return t(`product.mode.${isInCountry ? 'inCountry' : mode}`);
}

/** Returns "EUR → USD · 1.17 · ECB · 8 Jan 2027" for a conversion that has a rate. */
export function describeConversion(conversion, text) {
  return joinDetails([
    text.t('exchangeRates.label', conversion),
    text.format.formatPlainNumber(conversion.rate),
    describeExchangeRateSource(conversion, text),
  ]);
}

/** Returns the source and date of a conversion, such as "ECB · 8 Jan 2027". */
export function describeExchangeRateSource({ source, date }, { t, format }) {
  return joinDetails([
    source && t(`exchangeRates.sources.${source}`),
    date && format.formatDate(date),
  ]);
}
