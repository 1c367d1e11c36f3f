import * as v from 'valibot';
import { isDecimalText } from '../numbers';
import { MARKET_CURRENCIES, RATE_UNITS } from '../rates';
import {
  BASES,
  CATEGORIES,
  MAX_DEALS,
  MODES,
  OUTLETS,
  PRICE_ENDINGS,
  PRODUCT_TYPES,
  STEP_KINDS,
  STEP_UNITS,
} from './constants';
import { MARKET_COUNTRIES } from './jurisdictions';

const OptionalTextSchema = v.nullable(v.string());
export const CurrencySchema = v.pipe(v.string(), v.regex(/^[A-Z]{3}$/));
export const DecimalSchema = v.pipe(v.string(), v.check(isDecimalText));
const InvalidTextSchema = v.object({ invalidText: v.string() });
const ModeSchema = v.picklist(MODES);

// Ranges are checked at pricing time, so that a half-typed record can be stored.
const NumberFieldSchema = v.nullable(
  v.union([DecimalSchema, InvalidTextSchema]),
);
const IntegerFieldSchema = v.nullable(v.union([v.number(), InvalidTextSchema]));

const CarriedAmountSchema = v.nullish(
  v.object({
    amount: DecimalSchema,
    currency: CurrencySchema,
    buyCurrency: CurrencySchema,
    fxRate: v.nullable(DecimalSchema),
    convertedAmount: v.nullable(DecimalSchema),
    followsFxRate: v.boolean(),
  }),
);

const DealSchema = v.object({
  minCases: IntegerFieldSchema,
  discountPerCase: NumberFieldSchema,
  carriedDiscount: CarriedAmountSchema,
});

export const BuildSchema = v.object({
  id: v.string(),
  productName: v.string(),
  category: v.picklist(CATEGORIES),
  productType: v.picklist(Object.values(PRODUCT_TYPES).flat()),
  basis: v.picklist(BASES),
  price: NumberFieldSchema,
  priceUnit: v.picklist(['case', 'bottle']),
  buyCurrency: CurrencySchema,
  fxRate: NumberFieldSchema,
  fxSource: v.nullable(v.picklist(['ecb', 'manual'])),
  fxDate: OptionalTextSchema,
  fxBufferPercent: NumberFieldSchema,
  units: IntegerFieldSchema,
  sizeMl: IntegerFieldSchema,
  abv: NumberFieldSchema,
  originCountry: OptionalTextSchema,
  discounts: v.array(NumberFieldSchema),
  freightToPort: NumberFieldSchema,
  freightPerCase: NumberFieldSchema,
  depletionPerCase: NumberFieldSchema,
  carriedFreight: CarriedAmountSchema,
  carriedDepletion: CarriedAmountSchema,
  servingMl: NumberFieldSchema,
  deals: v.pipe(v.array(DealSchema), v.maxLength(MAX_DEALS)),
  marketId: OptionalTextSchema,
  marketCurrency: v.nullable(CurrencySchema),
  mode: ModeSchema,
  isModeManual: v.boolean(),
  statesideCurrency: v.nullable(CurrencySchema),
  outlet: v.picklist(OUTLETS),
  supplierId: OptionalTextSchema,
  updatedAt: OptionalTextSchema,
});

const StepSchema = v.object({
  id: v.string(),
  source: v.picklist(['user', 'build', 'rate']),
  kind: v.picklist([...STEP_KINDS, 'depletion']),
  name: v.string(),
  rateId: OptionalTextSchema,
  value: NumberFieldSchema,
  unit: v.nullable(v.picklist(STEP_UNITS)),
  isWholesaleMargin: v.boolean(),
});

const TierSchema = v.object({
  id: v.string(),
  name: v.string(),
  gpPercent: NumberFieldSchema,
});

const RateOverrideSchema = v.object({
  rateId: v.string(),
  category: v.nullable(v.picklist(CATEGORIES)),
  originCountry: OptionalTextSchema,
  amount: DecimalSchema,
  unit: v.picklist(RATE_UNITS),
  fillsGap: v.boolean(),
});

export const MarketSchema = v.pipe(
  v.object({
    id: v.string(),
    name: v.string(),
    country: v.picklist(MARKET_COUNTRIES),
    state: OptionalTextSchema,
    currency: CurrencySchema,
    stateType: v.nullable(v.picklist(['license', 'control'])),
    mode: ModeSchema,
    costIncludesExcise: v.boolean(),
    steps: v.array(StepSchema),
    gpTiers: v.pipe(v.array(TierSchema), v.nonEmpty()),
    onPremMultiple: NumberFieldSchema,
    priceEnding: v.nullable(v.picklist(PRICE_ENDINGS)),
    rateOptionIds: v.array(v.string()),
    rateOverrides: v.array(RateOverrideSchema),
    sortOrder: v.number(),
    createdAt: OptionalTextSchema,
    updatedAt: OptionalTextSchema,
  }),
  v.check(
    market => market.currency === MARKET_CURRENCIES[market.country],
    'currency must be the currency of country',
  ),
);
