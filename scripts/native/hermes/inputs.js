import { TextEncoder } from '@exodus/bytes/encoding-lite.js';
import { createFormatter } from '../../../src/domain/numbers';
import { createBuildInMarket, createMarket } from '../../../src/domain/pricing';
import { bundledRateSet } from '../../../src/domain/rates';
import { createI18n } from '../../../src/i18n/createI18n';

// IDs come from Math.random, and both runs must create the same ones.
let randomState = 1;
Math.random = () => {
  randomState = (randomState * 48271) % 2147483647;
  return randomState / 2147483647;
};

export const text = {
  t: createI18n('es').t,
  format: createFormatter({
    language: 'es',
    decimalSeparator: ',',
    groupingSeparator: '.',
  }),
};

export const PRICE_LIST_TEXT = [
  'Producto;Formato;Precio;Grado',
  'Château Pétale 2022;12 x 75cl;84,50;13,5%',
  'Añejo Rum;6x1.75L;1.120,00;40%',
  'Viña Señorío;OWC6 magnum;96,00;14%',
].join('\r\n');

export function encodeUtf8(value) {
  return new TextEncoder().encode(value);
}

/** Returns `value`, or throws unless `isExpected`, so that equal failures cannot pass as equal results. */
export function ensure(isExpected, value) {
  if (!isExpected) {
    throw new Error(`Unexpected result: ${JSON.stringify(value)}`);
  }
  return value;
}

/** Returns the argument of priceBuild for an imported product in one market. */
export function createInput(jurisdiction, buildFields = {}) {
  const rateSet = bundledRateSet;
  const market = createMarket({
    ...jurisdiction,
    costStart: 'origin',
    wholesaleMarginPercent: '25',
    gpPercent: '33',
    onPremMultiple: '3',
    rateSet,
  });
  const build = createBuildInMarket(market, {
    productName: 'Château Pétale',
    price: '100.80',
    originCountry: 'FR',
    discounts: ['5', '2'],
    freightPerCase: '12',
    deals: [{ minCases: 5, discountPerCase: '4' }],
    ...buildFields,
  });
  return { build, market, rateSet, date: rateSet.publishedOn };
}
