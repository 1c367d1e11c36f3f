import {
  createInput,
  editBuild,
  createStateFields,
  overrideRate,
  priceFields,
} from '../../../../test/helpers/pricing';
import { bundledRateSet } from '../../rates';
import {
  CONTROL_FORMULA_STATES,
  ESTIMATE_STATES,
  listControlInputs,
  needsControlFormula,
  priceBuild,
} from '..';

const createSpiritsInput = (state, build, market) =>
  createInput(createStateFields(state, market), {
    category: 'spirits',
    price: '120',
    ...build,
  });
const priceSpirits = (...args) => priceBuild(createSpiritsInput(...args));

test.each([
  // (120 + 2.75) × 1.86366 + 1.15 = 229.914; ÷ 12 + 0.10 = 19.2595
  ['NC', '19.25', '23.00'],
  // Base 16.50; three taxes of 0.66; licensee discount 2.81
  ['MI', '18.48', '15.67'],
  // (120 + 14.45) × 1.798 + 1.40 = 243.14; ÷ 12 = 20.26, up to 20.30; + 0.50
  ['OR', '20.80', '19.76'],
  // 10 × 1.85 = 18.50, up to 18.99
  ['ID', '18.99', '18.04'],
  // 10 × 1.35 × 1.56; a licensee pays 10 × 1.1699 × 1.56
  ['AL', '21.06', '18.25'],
  // 10 × 1.7703, up to 17.75; less 8%
  ['MT', '17.75', '16.33'],
  // 10 × 1.5, then 20% GP
  ['IA', '18.75', '15.00'],
  // 10 × 1.32, then 20% GP
  ['WV', '16.50', '13.20'],
])(
  '%s prices a case of 120 at %s on the shelf and %s a bottle',
  (state, shelfPrice, bottlePrice) => {
    expect(priceSpirits(state)).toMatchObject({
      shelfPrice,
      bottlePrice,
      controlState: state,
    });
  },
);

test('the case price is the licensee’s bottle price times the units', () => {
  expect(priceSpirits('MI').casePrice).toBe('188.04');
});

test('a formula replaces the wholesale margin', () => {
  expect(
    priceSpirits('MI', {}, { wholesaleMarginPercent: '30' }).shelfPrice,
  ).toBe('18.48');
});

test('a price ending does not change a state’s price', () => {
  expect(priceSpirits('MI', {}, { priceEnding: '99' }).shelfPrice).toBe(
    '18.48',
  );
});

test('a duty-paid cost skips the formula', () => {
  expect(priceSpirits('NC', {}, { costStart: 'dutyPaid' })).toMatchObject({
    shelfPrice: '12.50',
    controlState: null,
  });
});

test.each([
  ['120.00', '19.25'],
  ['120.01', '19.30'],
])(
  'North Carolina rounds up from a remainder of 0.011: %s gives %s',
  (price, expected) => {
    expect(priceSpirits('NC', { price }).shelfPrice).toBe(expected);
  },
);

test.each([
  [375, 1.88],
  [1125, 5.62],
])(
  'North Carolina rounds the charge on %i ml half to even, to %d',
  (sizeMl, expectedCharge) => {
    const { bottlePrice, shelfPrice } = priceSpirits('NC', { sizeMl });
    expect(bottlePrice - shelfPrice).toBeCloseTo(expectedCharge, 8);
  },
);

test('Oregon’s lower tier multiplies by 2.131', () => {
  expect(priceSpirits('OR', { price: '60' }).shelfPrice).toBe('11.30');
});

test('Oregon’s floor price applies to 750 ml at 40%', () => {
  expect(priceSpirits('OR', { price: '20' }).shelfPrice).toBe('8.95');
});

test('a West Virginia store charges at least 110% of its cost', () => {
  expect(priceSpirits('WV', {}, { gpPercent: '5' }).tiers[0]).toMatchObject({
    price: '14.52',
    isMinimumPrice: true,
  });
});

test('Utah has no price until its handling is entered', () => {
  expect(priceSpirits('UT').errors).toMatchObject([
    { code: 'missingControlInput', params: { rateId: 'us-ut-handling' } },
  ]);
});

test('Utah’s handling, entered once, prices wine too', () => {
  const input = overrideRate(createSpiritsInput('UT'), 'us-ut-handling', '0');
  expect(
    priceBuild(
      editBuild(input, { category: 'wine', productType: 'still', abv: '13' }),
    ).shelfPrice,
  ).toBe('18.85');
});

test('Utah rounds up to the cent', () => {
  expect(
    priceBuild(overrideRate(createSpiritsInput('UT'), 'us-ut-handling', '0.01'))
      .shelfPrice,
  ).toBe('18.86');
});

test.each([
  ['NC', null],
  ['MI', null],
  ['OR', 'unverified'],
  ['ID', 'estimate'],
  ...ESTIMATE_STATES.map(state => [state, 'estimate']),
])('%s carries the badge %s', (state, expectedBadge) => {
  expect(priceSpirits(state).badge).toBe(expectedBadge);
});

test('Idaho is no estimate once its markup is entered', () => {
  expect(
    priceBuild(
      overrideRate(createSpiritsInput('ID'), 'us-id-control-markup', '80'),
    ).badge,
  ).toBeNull();
});

test.each(CONTROL_FORMULA_STATES)(
  'spirits in %s need a formula before a price is typed',
  state => {
    expect(
      needsControlFormula(
        createSpiritsInput(state, { price: null, abv: null }),
      ),
    ).toBe(true);
  },
);

test.each([
  ['UT', '12', true],
  ['MT', '16', false],
  ['MT', '16.1', true],
  ['NC', '20', false],
  ['PA', '12', false],
])('wine in %s at %s%% needs a formula: %s', (state, abv, expected) => {
  expect(
    needsControlFormula(createInput(createStateFields(state), { abv })),
  ).toBe(expected);
});

describe('a state with no formula', () => {
  test.each(['ME', 'MS', 'NH', 'OH', 'PA', 'VA', 'VT', 'WY'])(
    '%s gives spirits no price',
    state => {
      expect(priceSpirits(state).errors).toMatchObject([
        { code: 'missingStateMarkup' },
      ]);
    },
  );

  test.each([
    ['MS', '12'],
    ['NH', '12'],
    ['PA', '12'],
    ['WY', '12'],
    ['ID', '16.1'],
    ['VT', '16.1'],
  ])('%s gives wine at %s%% no price', (state, abv) => {
    expect(priceFields(createStateFields(state), { abv }).errors).toMatchObject(
      [{ code: 'missingStateMarkup' }],
    );
  });

  test('the entered markup replaces the wholesale margin', () => {
    const input = overrideRate(
      createSpiritsInput('PA', {}, { wholesaleMarginPercent: '30' }),
      'us-pa-state-markup',
      '50',
    );
    expect(priceBuild(input).casePrice).toBe('180.00');
  });

  test('the market asks for a markup for each category', () => {
    expect(
      listControlInputs(
        createInput(createStateFields('PA')).market,
        bundledRateSet,
      ),
    ).toMatchObject([
      { category: 'wine', isRequired: true },
      { category: 'spirits', isRequired: true },
    ]);
  });
});
