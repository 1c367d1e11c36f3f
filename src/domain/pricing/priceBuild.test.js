import {
  NEW_YORK_EXAMPLE,
  NEW_YORK_MARKET,
} from '../../../test/helpers/examples';
import {
  createInput,
  createStateFields,
  editMarket,
  findStep,
  importFrom,
  priceFields,
  UK,
} from '../../../test/helpers/pricing';
import {
  addStep,
  createTier,
  getFxSensitivity,
  getUpcomingChanges,
  priceBuild,
} from '.';
import { removeSchedule } from './markets/marketSchedules';
import { listOfferedDeals } from './result/priceDeals';

const NEW_YORK_INPUT = createInput(NEW_YORK_MARKET, NEW_YORK_EXAMPLE.build);
const DUTY_PAID = createStateFields('NY', { costStart: 'dutyPaid' });

describe('worked examples', () => {
  test('FOB £60 in the UK', () => {
    expect(priceFields(UK)).toMatchObject({
      casePrice: '94.45',
      bottlePrice: '7.87',
      shelfPrice: '11.81',
    });
  });

  test('FOB £60 in the UK after the duty rise', () => {
    expect(priceFields(UK, {}, { date: '2027-02-01' })).toMatchObject({
      casePrice: '96.01',
      bottlePrice: '8.00',
      shelfPrice: '12.00',
    });
  });

  test('ex-cellars €8.40 into New York', () => {
    expect(priceBuild(NEW_YORK_INPUT)).toMatchObject({
      casePrice: '200.23',
      bottlePrice: '16.69',
      shelfPrice: '24.90',
    });
  });

  test('the breakdown of the New York shelf price', () => {
    const amounts = priceBuild(NEW_YORK_INPUT).breakdown.parts.map(part => [
      part.key,
      part.amount,
    ]);
    expect(Object.fromEntries(amounts)).toEqual({
      product: '9.42',
      freight: '1.00',
      tax: '1.26',
      distributor: '5.01',
      retailer: '8.21',
    });
  });
});

describe('cost', () => {
  test('discounts apply in sequence', () => {
    expect(
      priceFields(UK, { price: '100', discounts: ['10', '10'] }).netFob,
    ).toBe('81.00');
  });

  test('freight to port is ignored on an FOB price', () => {
    expect(priceFields(UK, { freightToPort: '3' }).netFob).toBe('60.00');
  });

  test('an FX rate is ignored in the market’s own currency', () => {
    expect(priceFields(UK, { fxRate: '1.17' }).netFob).toBe('60.00');
  });

  test('the FX buffer is a step of its own', () => {
    const { steps } = priceFields(UK, {
      buyCurrency: 'EUR',
      fxRate: '0.9',
      fxBufferPercent: '2',
    });
    expect(steps.find(step => step.id === 'fxBuffer')).toMatchObject({
      input: '54',
      output: '55.08',
    });
  });

  test('an exact half cent rounds up after a repeating division', () => {
    expect(
      priceFields(
        { ...DUTY_PAID, onPremMultiple: '3' },
        { price: '10.005', units: 3 },
      ).listPrice,
    ).toBe('10.01');
  });
});

describe('the user’s steps', () => {
  const priceWithStep = (step, index) =>
    priceBuild(
      editMarket(createInput(DUTY_PAID, { freightPerCase: '20' }), market =>
        addStep(market, step, index),
      ),
    ).casePrice;

  test.each([
    [{ kind: 'markup', unit: 'percent', value: '25' }, '100.00'],
    [{ kind: 'margin', value: '25' }, '106.67'],
    [{ kind: 'tax', unit: 'percent', value: '10' }, '88.00'],
    [{ kind: 'duty', unit: 'percent', value: '10' }, '86.00'],
    [{ kind: 'freight', unit: 'perCase', value: '2' }, '82.00'],
    [{ kind: 'tax', unit: 'perBottle', value: '0.1' }, '81.20'],
    [{ kind: 'excise', unit: 'perLitre', value: '1' }, '89.00'],
    [{ kind: 'excise', unit: 'perLAA', value: '8' }, '89.00'],
  ])('%j takes 60 + 20 freight to %s', (step, expectedCasePrice) => {
    expect(priceWithStep(step)).toBe(expectedCasePrice);
  });

  test('a margin before freight raises the customs value', () => {
    const input = editMarket(
      createInput(createStateFields('NY'), importFrom('GB')),
      market => addStep(market, { kind: 'margin', value: '25' }, 0),
    );
    expect(findStep(priceBuild(input), 'us-tariff').change).toBe('8');
  });
});

describe('retail', () => {
  test('each tier has its price and profit', () => {
    const gpTiers = ['20', '50'].map(gpPercent => createTier({ gpPercent }));
    expect(priceFields({ ...DUTY_PAID, gpTiers }).tiers).toMatchObject([
      { price: '6.25', profit: '1.25' },
      { price: '10.00', profit: '5.00' },
    ]);
  });

  test.each([
    ['99', '6.99', '28.47'],
    ['95', '6.95', '28.06'],
    ['49-99', '6.49', '22.96'],
    ['whole', '7.00', '28.57'],
  ])(
    'the ending %s takes 6.25 to %s at %s%% GP',
    (priceEnding, price, actualGpPercent) => {
      expect(priceFields({ ...DUTY_PAID, priceEnding }).tiers[0]).toMatchObject(
        { price, actualGpPercent },
      );
    },
  );

  test('a price that has its ending is unchanged', () => {
    expect(
      priceFields(
        { ...DUTY_PAID, gpPercent: '0', priceEnding: '99' },
        { price: '14.99', priceUnit: 'bottle' },
      ).shelfPrice,
    ).toBe('14.99');
  });

  test('the legal minimum applies after the price ending', () => {
    expect(
      priceFields({ country: 'IE', priceEnding: '99' }, { price: '1' })
        .tiers[0],
    ).toMatchObject({ price: '7.40', isMinimumPrice: true });
  });

  test('GP is measured without VAT', () => {
    expect(
      priceFields({ ...UK, costStart: 'dutyPaid' }).tiers[0],
    ).toMatchObject({ price: '7.50', actualGpPercent: '20.00' });
  });

  test('a glass is its share of the list price', () => {
    expect(priceFields(DUTY_PAID, { outlet: 'list' }).glass).toEqual({
      servingMl: '150',
      servingCount: '5',
      price: '3.00',
      cost: '1.00',
      pourCostPercent: '33.33',
    });
  });

  test('a bottle smaller than a serving has no glass price', () => {
    expect(
      priceFields(DUTY_PAID, { outlet: 'list', sizeMl: 100 }).glass,
    ).toBeNull();
  });
});

describe('deals', () => {
  const deals = [
    { minCases: 5, discountPerCase: '10' },
    { minCases: 10, discountPerCase: '30' },
  ];
  const priceDeals = (marketFields, buildDeals = deals) =>
    priceFields(
      { wholesaleMarginPercent: '25', ...marketFields },
      { deals: buildDeals },
    ).deals;

  test('a deal comes out of the last margin', () => {
    expect(priceDeals(DUTY_PAID)[0]).toMatchObject({
      casePrice: '70.00',
      shelfPrice: '7.29',
      marginPerCase: '10.00',
      marginPercent: '14.29',
    });
  });

  test('a tax on the wholesale price follows the deal', () => {
    expect(priceDeals({ country: 'AU' })[0].casePrice).toBe('90.30');
  });

  test('a deal deeper than the margin is below cost', () => {
    expect(priceDeals(DUTY_PAID)[1]).toMatchObject({
      marginPerCase: '-10.00',
      isBelowCost: true,
    });
  });

  test('a shallower deal at a higher quantity is not offered', () => {
    const pricedDeals = priceDeals(DUTY_PAID, [
      { minCases: 5, discountPerCase: '10' },
      { minCases: 10, discountPerCase: '5' },
    ]);
    expect(listOfferedDeals(pricedDeals)).toMatchObject([{ minCases: 5 }]);
  });

  test('a deal above the case price is an error on that deal', () => {
    expect(
      priceDeals(DUTY_PAID, [{ minCases: 5, discountPerCase: '81' }]),
    ).toMatchObject([
      {
        ok: false,
        errors: [
          { field: 'deals.0.discountPerCase', code: 'negativeSubtotal' },
        ],
      },
    ]);
  });
});

describe('invalid input', () => {
  test.each([
    [{ price: null }, 'price', 'required'],
    [{ price: '0' }, 'price', 'notPositive'],
    [{ price: { invalidText: '1,2,' } }, 'price', 'notANumber'],
    [{ buyCurrency: 'EUR' }, 'fxRate', 'required'],
    [{ marketCurrency: 'USD' }, 'fxRate', 'required'],
    [{ units: 49 }, 'units', 'outOfRange'],
    [{ units: 1.5 }, 'units', 'notAnInteger'],
    [{ sizeMl: 49 }, 'sizeMl', 'outOfRange'],
    [{ abv: '80.1' }, 'abv', 'outOfRange'],
    [{ discounts: ['5', '100'] }, 'discounts.1', 'outOfRange'],
    [{ freightPerCase: '-1' }, 'freightPerCase', 'outOfRange'],
    [{ mode: 'direct' }, 'originCountry', 'required'],
    [{ depletionPerCase: '95' }, 'depletionPerCase', 'negativeSubtotal'],
  ])('%j gives no price and an error at %s', (fields, field, code) => {
    expect(priceFields(UK, fields)).toMatchObject({
      ok: false,
      errors: [{ field, code }],
    });
  });

  test('a GP over 95% is an error of the market', () => {
    expect(priceFields({ ...UK, gpPercent: '96' }).errors).toMatchObject([
      { field: 'market.gpTiers.0.gpPercent' },
    ]);
  });
});

describe('outlook', () => {
  test('FX sensitivity prices the rate 5% lower and higher', () => {
    expect(
      getFxSensitivity(
        createInput(DUTY_PAID, {
          price: '96',
          buyCurrency: 'EUR',
          fxRate: '1.2',
        }),
      ),
    ).toEqual({
      percent: '5',
      lower: { fxRate: '1.14', price: '11.40' },
      higher: { fxRate: '1.26', price: '12.60' },
    });
  });

  test('there is no FX sensitivity in the market’s own currency', () => {
    expect(getFxSensitivity(createInput(UK))).toBeNull();
  });

  test('a change due in 60 days is reported with the price after it', () => {
    expect(
      getUpcomingChanges(createInput(UK, {}, { date: '2026-12-03' })),
    ).toMatchObject([
      {
        date: '2027-02-01',
        schedules: [{ id: 'uk-excise' }],
        currentPrice: '11.81',
        price: '12.00',
      },
    ]);
  });

  test('a change due in 61 days is not reported', () => {
    expect(
      getUpcomingChanges(createInput(UK, {}, { date: '2026-12-02' })),
    ).toEqual([]);
  });

  test('a change to a skipped tax is not reported', () => {
    expect(
      getUpcomingChanges(createInput({ ...UK, costStart: 'dutyPaid' })),
    ).toEqual([]);
  });
});

test("gives no price when the other outlet's subtotal is below zero", () => {
  const result = priceFields(
    createStateFields('WA', { wholesaleMarginPercent: '30' }),
    {
      category: 'spirits',
      price: '1',
      depletionPerCase: '10',
      outlet: 'list',
    },
  );
  expect(result.errors).toMatchObject([{ code: 'negativeSubtotal' }]);
});

test('a notice names a tax that the market has switched off', () => {
  const input = editMarket(createInput(UK), market =>
    removeSchedule(market, 'uk-excise'),
  );
  expect(priceBuild(input).notices).toMatchObject([
    { code: 'scheduleOmitted', params: { schedule: { id: 'uk-excise' } } },
  ]);
});
