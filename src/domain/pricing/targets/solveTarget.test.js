import {
  createInput,
  importFrom,
  createStateFields,
  UK,
} from '../../../../test/helpers/pricing';
import { createTier, listPricePoints, solveTarget } from '..';
import { priceBuild } from '../priceBuild';

const DUTY_PAID = createStateFields('NY', { costStart: 'dutyPaid' });

const solve = (solveFor, targetPrice, market, build) =>
  solveTarget({ ...createInput(market, build), solveFor, targetPrice });

test.each([
  ['fob', '10', '96.00'],
  ['margin', '10', '37.50'],
  ['depletion', '5', '12.00'],
])('solving for %s at %s gives %s', (solveFor, targetPrice, value) => {
  expect(solve(solveFor, targetPrice, DUTY_PAID)).toMatchObject({
    ok: true,
    value,
    isExact: true,
  });
});

test('the FOB is in the build’s own basis, currency and price unit', () => {
  const build = {
    basis: 'EXW',
    freightToPort: '8',
    priceUnit: 'bottle',
    buyCurrency: 'EUR',
    fxRate: '1.2',
  };
  expect(solve('fob', '10', DUTY_PAID, build).value).toBe('6.00');
});

test('solving for the FOB needs no price', () => {
  expect(solve('fob', '10', DUTY_PAID, { price: null }).value).toBe('96.00');
});

test('a wine-list build solves to the list price', () => {
  expect(solve('fob', '30', DUTY_PAID, { outlet: 'list' }).value).toBe(
    '120.00',
  );
});

test('tierId selects the tier', () => {
  const gpTiers = ['20', '50'].map(gpPercent => createTier({ gpPercent }));
  const input = createInput({ ...DUTY_PAID, gpTiers });
  expect(
    solveTarget({
      ...input,
      solveFor: 'fob',
      targetPrice: '10',
      tierId: gpTiers[1].id,
    }).value,
  ).toBe('60.00');
});

test('the value has four decimals where cents cannot reach the target', () => {
  expect(
    solve('fob', '30.01', DUTY_PAID, { outlet: 'list', priceUnit: 'bottle' })
      .value,
  ).toBe('10.0033');
});

test('a target below the point where the tariff exceeds the duty is solved', () => {
  expect(
    solve('fob', '0.75', createStateFields('NY'), importFrom('FR')),
  ).toMatchObject({
    ok: true,
    price: '0.75',
  });
});

test('a price ending gives the nearest price below the target', () => {
  expect(
    solve('fob', '15.20', { ...DUTY_PAID, priceEnding: '99' }),
  ).toMatchObject({ price: '14.99', isExact: false });
});

test('a state’s rounding gives the highest FOB for the price below the target', () => {
  expect(
    solve('fob', '19.29', createStateFields('NC'), { category: 'spirits' }),
  ).toMatchObject({ value: '120.00', price: '19.25', isExact: false });
});

test.each([
  ['fob', '4', UK, { reason: 'belowFixedCosts', lowestPrice: '4.31' }],
  [
    'fob',
    '7',
    { country: 'IE' },
    { reason: 'belowMinimumPrice', lowestPrice: '7.40' },
  ],
  ['margin', '11', UK, { reason: 'belowFixedCosts', lowestPrice: '11.81' }],
  ['margin', '999', UK, { reason: 'aboveRange', highestPrice: '236.12' }],
  ['depletion', '4', UK, { reason: 'belowFixedCosts', lowestPrice: '4.31' }],
  ['depletion', '12', UK, { reason: 'aboveRange', highestPrice: '11.81' }],
  ['fob', null, UK, { reason: 'invalidTarget' }],
])(
  'solving for %s at %s in %j fails with %j',
  (solveFor, targetPrice, market, expected) => {
    expect(solve(solveFor, targetPrice, market)).toMatchObject({
      ok: false,
      ...expected,
    });
  },
);

test('a control state has no wholesale margin to solve for', () => {
  expect(
    solve('margin', '20', createStateFields('MI'), { category: 'spirits' })
      .reason,
  ).toBe('noMarginStep');
});

test('a missing FX rate is reported', () => {
  expect(solve('fob', '20', UK, { buyCurrency: 'EUR' })).toMatchObject({
    reason: 'invalidBuild',
    errors: [{ field: 'fxRate' }],
  });
});

describe('listPricePoints', () => {
  const listTargets = (input, targetPrice) =>
    listPricePoints({ ...input, targetPrice, count: 3 }).map(
      point => point.targetPrice,
    );

  test('each point has its payable FOB', () => {
    expect(
      listPricePoints({
        ...createInput(DUTY_PAID),
        targetPrice: '15',
        count: 1,
      }),
    ).toMatchObject([{ targetPrice: '14.99', value: '143.90' }]);
  });

  test('the points surround today’s price when there is no target', () => {
    expect(listTargets(createInput(UK), null)).toEqual([
      '10.99',
      '11.99',
      '12.99',
    ]);
  });

  test('the points follow the market’s price ending', () => {
    expect(
      listTargets(createInput({ ...UK, priceEnding: '49-99' }), '15'),
    ).toEqual(['14.49', '14.99', '15.49']);
  });

  test('the points end in .95 where a state prices in nickels', () => {
    expect(
      listTargets(
        createInput(createStateFields('NC'), { category: 'spirits' }),
        '20',
      ),
    ).toEqual(['18.95', '19.95', '20.95']);
  });

  test('there are no points without a price or a target', () => {
    expect(listTargets(createInput(UK, { price: null }), null)).toEqual([]);
  });
});

test('reaches the current price when the allowance exceeds the net FOB', () => {
  const input = createInput(createStateFields('NY'), {
    price: '5',
    freightPerCase: '20',
    depletionPerCase: '8',
  });
  const targetPrice = priceBuild(input).shelfPrice;
  expect(
    solveTarget({ ...input, targetPrice, solveFor: 'depletion' }).price,
  ).toBe(targetPrice);
});
