import * as v from 'valibot';
import {
  assembleRateSet,
  bundledRateSet,
  findOverlaps,
  RateSetSchema,
} from '.';

const [firstRate, ...otherRates] = bundledRateSet.rates;

function createRateSet(rows, source = 'law') {
  const schedules = [
    { id: 'uk-excise', kind: 'excise', unit: 'perLAA', source, rows },
  ];
  const sources = { law: { name: 'Finance Act', kind: 'primary' } };
  return assembleRateSet({
    version: '1',
    publishedOn: '2027-01-10',
    jurisdictions: [
      { country: 'UK', checkedOn: '2027-01-10', sources, schedules },
    ],
  });
}

test.each([
  ['a negative amount', { amount: '-1' }],
  ['a numeric amount', { amount: 1.07 }],
  ['an unknown unit', { unit: 'perBarrel' }],
  ['an unknown condition', { vintageFrom: 2020 }],
  ['an unknown schedule', { scheduleId: 'unknown' }],
  ['an unknown option', { optionId: 'unknown' }],
  ['a duplicate id', { id: otherRates[0].id }],
  ['a verified secondary source', { verified: true, sourceKind: 'secondary' }],
])('the schema rejects a rate with %s', (description, fields) => {
  const rates = [{ ...firstRate, ...fields }, ...otherRates];
  expect(v.is(RateSetSchema, { ...bundledRateSet, rates })).toBe(false);
});

test('assembleRateSet names a source that is not declared', () => {
  expect(() => createRateSet([{ amount: '1' }], 'gazette')).toThrow(
    '"gazette"',
  );
});

test('a rate keeps its id when its amount changes', () => {
  const getId = amount => createRateSet([{ abvUpTo: 22, amount }]).rates[0].id;
  expect(getId('2')).toBe(getId('1'));
});

test.each([
  ['bands that share a bound', [{ abvUpTo: 14 }, { abvFrom: 14 }], 1],
  ['adjacent bands', [{ abvUpTo: 14 }, { abvAbove: 14 }], 0],
  [
    'a successor to a row with no end date',
    [{}, { effectiveFrom: '2027-02-01' }],
    1,
  ],
  [
    'consecutive periods',
    [{ effectiveTo: '2027-01-31' }, { effectiveFrom: '2027-02-01' }],
    0,
  ],
  ['an origin row and the general row', [{}, { origins: ['FR'] }], 0],
])('findOverlaps counts %s', (description, rows, expectedCount) => {
  expect(findOverlaps(createRateSet(rows))).toHaveLength(expectedCount);
});
