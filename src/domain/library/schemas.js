import * as v from 'valibot';
import { PriceListSchema } from '../priceList/priceListSchema';
import {
  BASES,
  BuildSchema,
  CurrencySchema,
  DecimalSchema,
  MarketSchema,
} from '../pricing';
import { SettingSchema } from './settings';

const IdSchema = v.pipe(v.string(), v.nonEmpty());

export const SupplierSchema = v.looseObject({
  id: IdSchema,
  name: v.string(),
  basis: v.picklist(BASES),
  currency: CurrencySchema,
  freightToPort: v.nullable(DecimalSchema),
  discounts: v.array(DecimalSchema),
  tariffOrigin: v.nullable(v.string()),
  columnMapping: v.nullish(v.looseObject({})),
});

export const HistoryEntrySchema = v.looseObject({
  id: IdSchema,
  buildSnapshot: BuildSchema,
  marketSnapshot: MarketSchema,
  results: v.looseObject({
    case: v.nullable(DecimalSchema),
    bottle: v.nullable(DecimalSchema),
    shelf: v.nullable(DecimalSchema),
    list: v.nullish(DecimalSchema),
    currency: CurrencySchema,
    badge: v.nullable(v.string()),
  }),
  savedAt: v.pipe(v.string(), v.isoTimestamp()),
});

/** The collections of a library file, in the order of its sections. */
export const LIBRARY_SCHEMAS = {
  markets: MarketSchema,
  suppliers: SupplierSchema,
  priceLists: PriceListSchema,
  history: HistoryEntrySchema,
  settings: SettingSchema,
};

export const SYNCED_COLLECTION_NAMES = [
  'markets',
  'suppliers',
  'history',
  'settings',
];
