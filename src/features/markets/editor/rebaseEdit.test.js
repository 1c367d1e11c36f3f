import { createMarket, setJurisdiction } from '../../../domain/pricing';
import { bundledRateSet as rateSet } from '../../../domain/rates';
import { rebaseEdit } from './rebaseEdit';

const base = createMarket({ country: 'UK', name: 'London', rateSet });

test('an unedited draft follows the saved market', () => {
  const savedMarket = { ...base, name: 'Leeds' };

  expect(rebaseEdit({ base, draft: base }, savedMarket)).toMatchObject({
    draft: savedMarket,
    hasChanges: false,
  });
});

test('edits to different fields are both kept', () => {
  const draft = { ...base, priceEnding: '99' };

  expect(rebaseEdit({ base, draft }, { ...base, name: 'Leeds' })).toMatchObject(
    {
      draft: { name: 'Leeds', priceEnding: '99' },
      hasConflict: false,
    },
  );
});

test("edits to one field conflict, and the draft's value is kept", () => {
  const draft = { ...base, name: 'York' };

  expect(rebaseEdit({ base, draft }, { ...base, name: 'Leeds' })).toMatchObject(
    {
      draft: { name: 'York' },
      hasConflict: true,
    },
  );
});

test('the same edit on both sides leaves nothing to save', () => {
  const draft = { ...base, name: 'York' };

  expect(rebaseEdit({ base, draft }, draft).hasChanges).toBe(false);
});

test("edited steps are never combined with another country's currency", () => {
  const draft = { ...base, steps: base.steps.slice(0, -1) };
  const savedMarket = setJurisdiction(base, {
    country: 'IE',
    rateSet,
    exchangeRates: {},
  });

  expect(rebaseEdit({ base, draft }, savedMarket).draft).toEqual(draft);
});
