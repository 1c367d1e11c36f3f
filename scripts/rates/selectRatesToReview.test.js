import { assembleRateSet } from '../../src/domain/rates';
import { selectRatesToReview } from './selectRatesToReview';

const DATE = '2027-01-17';

function selectRates(...rows) {
  const jurisdiction = {
    country: 'UK',
    sources: { hmrc: { name: 'HMRC', kind: 'primary' } },
    checkedOn: rows[0].checkedOn ?? '2027-01-10',
    schedules: [{ id: 'uk-excise', source: 'hmrc', rows }],
  };
  const rateSet = assembleRateSet({ jurisdictions: [jurisdiction] });
  return selectRatesToReview(rateSet, DATE);
}

test.each([
  ['2027-01-31', 1],
  ['2027-02-01', 0],
  ['2026-06-30', 1],
  [undefined, 0],
])('a rate that ends on %s gives %d expiring rates', (effectiveTo, count) => {
  expect(selectRates({ effectiveTo }).expiringRates).toHaveLength(count);
});

test('an expired rate with a successor is not listed', () => {
  const { expiringRates } = selectRates(
    { effectiveTo: '2026-12-31' },
    { effectiveFrom: '2027-01-01' },
  );

  expect(expiringRates).toEqual([]);
});

test('a row for another ABV band is not a successor', () => {
  const { expiringRates } = selectRates(
    { effectiveTo: '2027-01-31', abvUpTo: 22 },
    { effectiveFrom: '2027-02-01', abvAbove: 22 },
  );

  expect(expiringRates[0].hasSuccessor).toBe(false);
});

test.each([
  ['2026-01-17', 0],
  ['2026-01-16', 1],
])('a rate checked on %s gives %d stale rates', (checkedOn, count) => {
  expect(selectRates({ checkedOn }).staleRates).toHaveLength(count);
});
