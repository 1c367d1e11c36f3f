import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import {
  createCustomerSheet,
  createProductPricer,
} from '../../src/domain/exports';
import { createFormatter } from '../../src/domain/numbers';
import {
  createBuildInMarket,
  createMarket,
  createTier,
} from '../../src/domain/pricing';
import { bundledRateSet } from '../../src/domain/rates';
import { createI18n } from '../../src/i18n/createI18n';
import { TEST_DATE } from '../fakes/clock';
import { NEW_YORK_MARKET } from './examples';

const WINE_NAMES = [
  'Rioja Crianza',
  'Château de la Rive Bordeaux Supérieur',
  'Grüner Veltliner Federspiel',
  'Chianti Classico',
  'Domaine de la Côte Sauvage Meursault Premier Cru Vieilles Vignes',
  'Albariño Rías Baixas',
  'MARLBOROUGH SAUVIGNON BLANC WINEMAKER RESERVE',
];

export const TIERED_MARKET = {
  ...NEW_YORK_MARKET,
  gpTiers: [
    createTier({ name: 'Independent', gpPercent: '33' }),
    createTier({ name: 'Chain', gpPercent: '25' }),
  ],
};

/** Returns `rowCount` arguments of createRow, with varied names, packs and prices. */
export function createWineRows(rowCount) {
  return Array.from({ length: rowCount }, (_, index) => ({
    name: `${WINE_NAMES[index % WINE_NAMES.length]} ${2005 + (index % 20)}`,
    units: index % 3 === 0 ? 6 : 12,
    sizeMl: index % 11 === 10 ? 1500 : 750,
    abv: String(12 + (index % 6) / 2),
    price: (48 + ((index * 37.13) % 400)).toFixed(2),
  }));
}

/** Returns the `{ t, format }` of `language`, with that language's usual separators. */
export function createTextContext(language = 'en') {
  const [decimalSeparator, groupingSeparator] = language === 'es' ? ',.' : '.,';
  return {
    t: createI18n(language).t,
    format: createFormatter({ language, decimalSeparator, groupingSeparator }),
  };
}

/** Returns the engine's input for an example, which has the shape of NEW_YORK_EXAMPLE. */
export function createPricingInput({ markets: [marketFields], build }) {
  const market = createMarket({ ...marketFields, rateSet: bundledRateSet });
  return {
    build: createBuildInMarket(market, build),
    market,
    rateSet: bundledRateSet,
    date: TEST_DATE,
  };
}

/** Returns the customer sheet of `builds` in the market of `input`, with every tier. */
export function createExampleSheet(
  { input, builds = [input.build], ...options },
  text,
) {
  const priceProduct = createProductPricer({ ...input, exchangeRates: {} });
  const defaults = {
    businessName: 'Harbor Wine Imports',
    customer: 'Corner Bottle Shop',
    validUntil: '2027-03-31',
    note: 'Free delivery from five mixed cases.',
    tierIds: input.market.gpTiers.map(tier => tier.id),
    includesListPrice: false,
    includesDeals: true,
    pricedProducts: builds.map(build => priceProduct({ build })),
  };
  return createCustomerSheet({ ...input, ...defaults, ...options }, text);
}

/** Returns the rows of a CSV file, without its byte order mark. */
export function readCsv(bytes, delimiter = ',') {
  return Papa.parse(strFromU8(bytes), { delimiter }).data;
}

/** Returns all the text of an exported file: its name, and every part if it is a workbook. */
export function readAllText({ name, bytes }) {
  const parts = name.endsWith('.xlsx')
    ? Object.values(unzipSync(bytes))
    : [bytes];
  return [name, ...parts.map(part => strFromU8(part))].join('\n');
}
