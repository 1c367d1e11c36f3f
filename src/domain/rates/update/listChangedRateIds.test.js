import { listChangedRateIds } from './listChangedRateIds';

const excise = { scheduleId: 'excise', amount: '0.30', origins: ['FR'] };
const vat = { scheduleId: 'vat', amount: '20', checkedOn: '2027-01-10' };

test.each([
  ['a new amount', [{ ...excise, amount: '0.35' }, vat], ['excise']],
  ['a new origin', [{ ...excise, origins: ['FR', 'IT'] }, vat], ['excise']],
  [
    'an added dated row',
    [excise, vat, { ...vat, amount: '21', effectiveFrom: '2027-04-01' }],
    ['vat'],
  ],
  ['a removed row', [excise], ['vat']],
  ['a new check date', [excise, { ...vat, checkedOn: '2027-06-01' }], []],
  ['a new row order', [vat, excise], []],
])('%s changes the expected schedules', (description, rates, expectedIds) => {
  expect(listChangedRateIds({ rates: [excise, vat] }, { rates })).toEqual(
    expectedIds,
  );
});
