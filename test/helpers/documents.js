import { createTier } from '../../src/domain/pricing';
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
