import * as v from 'valibot';
import { isDecimalText } from '../numbers';
import { MARKET_CURRENCIES } from './countries';
import { RATE_UNITS, SCHEDULE_KINDS } from './scheduleKinds';

const IdSchema = v.pipe(v.string(), v.nonEmpty());
const DateSchema = v.pipe(v.string(), v.isoDate());
const BoundSchema = v.optional(v.pipe(v.number(), v.minValue(0)));
const AmountSchema = v.pipe(
  v.string(),
  v.check(
    amount => isDecimalText(amount) && !amount.startsWith('-'),
    'amount must be a non-negative decimal string',
  ),
);

const locationEntries = {
  country: v.picklist(Object.keys(MARKET_CURRENCIES)),
  state: v.nullable(IdSchema),
};

const ScheduleSchema = v.strictObject({
  id: IdSchema,
  ...locationEntries,
  kind: v.picklist(SCHEDULE_KINDS),
  unit: v.picklist(RATE_UNITS),
  locality: v.optional(IdSchema),
  truncatesAbv: v.optional(v.boolean()),
  roundsUp: v.optional(v.boolean()),
});

const RateOptionSchema = v.strictObject({
  id: IdSchema,
  ...locationEntries,
  name: IdSchema,
  group: v.optional(IdSchema),
});

// Strict, because ignoring an unknown condition would apply a row to the wrong goods.
const RateSchema = v.pipe(
  v.strictObject({
    id: IdSchema,
    scheduleId: IdSchema,
    ...locationEntries,
    kind: v.picklist(SCHEDULE_KINDS),
    amount: v.nullable(AmountSchema),
    unit: v.picklist(RATE_UNITS),
    currency: v.picklist(Object.values(MARKET_CURRENCIES)),
    category: v.optional(v.picklist(['wine', 'spirits'])),
    productTypes: v.optional(v.array(IdSchema)),
    origins: v.optional(v.array(v.pipe(v.string(), v.regex(/^[A-Z]{2}$/)))),
    outlet: v.optional(v.picklist(['retail', 'list'])),
    optionId: v.optional(IdSchema),
    exceptOptionId: v.optional(IdSchema),
    component: v.optional(IdSchema),
    abvAbove: BoundSchema,
    abvFrom: BoundSchema,
    abvBelow: BoundSchema,
    abvUpTo: BoundSchema,
    sizeAboveMl: BoundSchema,
    sizeUpToMl: BoundSchema,
    effectiveFrom: v.optional(DateSchema),
    effectiveTo: v.optional(DateSchema),
    isInclusiveOfDuty: v.optional(v.boolean()),
    importProhibitedFrom: v.optional(DateSchema),
    source: v.nullable(IdSchema),
    sourceUrl: v.nullable(v.pipe(v.string(), v.startsWith('https://'))),
    sourceKind: v.picklist(['primary', 'secondary', 'recalled']),
    sourceAsOf: v.nullable(v.pipe(v.string(), v.regex(/^\d{4}(-\d\d){0,2}$/))),
    isUnofficialCopy: v.boolean(),
    checkedOn: DateSchema,
    verified: v.boolean(),
    estimate: v.boolean(),
  }),
  v.check(
    rate => !rate.verified || rate.sourceKind === 'primary',
    'verified requires sourceKind "primary"',
  ),
  v.check(
    rate => (rate.source === null) === (rate.sourceKind === 'recalled'),
    'source must be null exactly when sourceKind is "recalled"',
  ),
);

const collectIds = records => new Set(records.map(record => record.id));

function hasUniqueIds({ schedules, options, rates }) {
  return [schedules, options, rates].every(
    records => collectIds(records).size === records.length,
  );
}

function hasValidReferences({ schedules, options, rates }) {
  const scheduleIds = collectIds(schedules);
  const optionIds = collectIds(options);
  return rates.every(
    rate =>
      scheduleIds.has(rate.scheduleId) &&
      [rate.optionId, rate.exceptOptionId].every(
        optionId => !optionId || optionIds.has(optionId),
      ),
  );
}

export const RateSetSchema = v.pipe(
  v.object({
    schemaVersion: v.literal(1),
    version: v.pipe(v.string(), v.regex(/^\d+(\.\d+)*$/)),
    publishedOn: DateSchema,
    schedules: v.pipe(v.array(ScheduleSchema), v.nonEmpty()),
    options: v.array(RateOptionSchema),
    rates: v.pipe(v.array(RateSchema), v.nonEmpty()),
  }),
  v.check(hasUniqueIds, 'ids of schedules, options and rates must be unique'),
  v.check(
    hasValidReferences,
    'each scheduleId and optionId of a rate must exist in the rate set',
  ),
);
