import * as v from 'valibot';
import { isDecimalText } from '../numbers';
import { BuildSchema, CATEGORIES } from '../pricing';

const AmountSchema = v.nullable(v.custom(isDecimalText));

const RowErrorSchema = v.object({
  field: v.string(),
  code: v.string(),
  text: v.optional(v.string()),
  otherText: v.optional(v.string()),
});

const RowSchema = v.object({
  rowNumber: v.number(),
  name: v.string(),
  producer: v.string(),
  vintage: v.string(),
  units: v.nullable(v.number()),
  sizeMl: v.nullable(v.number()),
  price: AmountSchema,
  priceUnit: v.picklist(['case', 'bottle']),
  abv: AmountSchema,
  category: v.picklist(CATEGORIES),
  productType: v.string(),
  originCountry: v.nullable(v.string()),
  defaultedFields: v.array(v.string()),
  errors: v.array(RowErrorSchema),
  status: v.picklist(['ok', 'error']),
  sourceText: v.optional(v.string()),
});

/** `terms` is a Build without a product: what all rows share, such as the currency and discounts. */
export const PriceListSchema = v.object({
  id: v.string(),
  name: v.string(),
  marketId: v.nullable(v.string()),
  terms: BuildSchema,
  rows: v.array(RowSchema),
  createdAt: v.string(),
  updatedAt: v.string(),
});
