import {
  createInput,
  editMarket,
  findStep,
  getCharge,
  importFrom,
  createStateFields,
  priceFields,
  UK,
} from '../../../test/helpers/pricing';
import { bundledRateSet } from '../rates';
import { addStep, priceBuild } from '.';

const NO_GP = { gpPercent: '0' };
const SMALLEST_PRICE = '0.0000001';

/** Returns the bundled set with an earlier amount in every row of one schedule. */
function createRateSet(scheduleId, amount) {
  const rates = bundledRateSet.rates.map(rate =>
    rate.scheduleId === scheduleId ? { ...rate, amount } : rate,
  );
  return { ...bundledRateSet, rates };
}

const priceFreeBottle = (market, build, options) =>
  priceFields(
    { ...NO_GP, ...market },
    { price: SMALLEST_PRICE, units: 1, ...build },
    options,
  );

test.each([
  ['8.5', '2.26'],
  ['11', '2.92'],
  ['12', '3.19'],
  ['12.5', '3.32'],
  ['13', '3.46'],
  ['13.5', '3.59'],
  ['14', '3.72'],
  ['15', '3.99'],
  ['20', '5.32'],
])(
  'The Wine Society, February 2025: duty with VAT at %s%% is £%s',
  (abv, expected) => {
    expect(
      priceFreeBottle(
        UK,
        { abv },
        { rateSet: createRateSet('uk-excise', '29.54') },
      ).shelfPrice,
    ).toBe(expected);
  },
);

test('HMRC: 7.59% ABV pays duty as 7.5%', () => {
  expect(priceFields(UK, { abv: '7.59' }).casePrice).toBe(
    priceFields(UK, { abv: '7.5' }).casePrice,
  );
});

test('WSTA: the 2026 rise adds £0.38 with VAT to a bottle of gin', () => {
  const gin = { category: 'spirits', abv: '37.5', sizeMl: 700 };
  const getTaxes = options =>
    Number(findStep(priceFreeBottle(UK, gin, options), 'uk-vat').output);
  expect(
    getTaxes() - getTaxes({ rateSet: createRateSet('uk-excise', '32.79') }),
  ).toBeCloseTo(0.38, 2);
});

test('Abingdon Fine Wine: £200 in bond and £32.04 duty is £278.45 with VAT', () => {
  const input = createInput(
    { ...UK, ...NO_GP, costStart: 'dutyPaid' },
    { price: '200', units: 1 },
  );
  const withDuty = editMarket(input, market =>
    addStep(market, { kind: 'excise', unit: 'perCase', value: '32.04' }),
  );
  expect(priceBuild(withDuty).shelfPrice).toBe('278.45');
});

test.each([
  ['still', '3.19'],
  ['sparkling', '6.37'],
])(
  'Drinks Ireland: excise on a bottle of %s wine is €%s',
  (productType, expected) => {
    expect(
      priceFreeBottle({ country: 'IE' }, { productType }).bottlePrice,
    ).toBe(expected);
  },
);

test.each([
  ['wine', 750, '12', '7.10'],
  ['wine', 750, '12.5', '7.40'],
  ['spirits', 700, '40', '22.09'],
  ['spirits', 700, '37.5', '20.71'],
])(
  'TheJournal.ie: the minimum price of %s, %i ml at %s%%, is €%s',
  (category, sizeMl, abv, expected) => {
    expect(
      priceFreeBottle({ country: 'IE' }, { category, sizeMl, abv }).shelfPrice,
    ).toBe(expected);
  },
);

test('Scottish Government: the minimum price of 700 ml at 37.5% rounds up to £17.07', () => {
  expect(
    priceFreeBottle(
      { ...UK, state: 'SCT' },
      { category: 'spirits', sizeMl: 700, abv: '37.5' },
    ).shelfPrice,
  ).toBe('17.07');
});

test.each([
  [750, '12.5', '4.69'],
  [3000, '7.5', '11.25'],
])(
  'Welsh Act of 2018: at 50p a unit, %i ml at %s%% costs at least £%s',
  (sizeMl, abv, expected) => {
    const rateSet = createRateSet('uk-wls-minimum-price', '50');
    expect(
      priceFreeBottle({ ...UK, state: 'WLS' }, { sizeMl, abv }, { rateSet })
        .shelfPrice,
    ).toBe(expected);
  },
);

test('ATO: a wholesale price of $120 is $154.80 with WET and $170.28 with GST', () => {
  expect(
    priceFields({ country: 'AU', ...NO_GP }, { price: '120', units: 1 }),
  ).toMatchObject({ casePrice: '154.80', shelfPrice: '170.28' });
});

test('eCustomsBroker: wine at $100 with $50 freight is $199.95 with duty and WET', () => {
  expect(
    priceFields(
      { country: 'AU' },
      importFrom('FR', { price: '100', freightPerCase: '50' }),
    ).casePrice,
  ).toBe('199.95');
});

test('eCustomsBroker: whisky at $100 with $50 freight is $176.89 with duty and excise of $84.51 a litre', () => {
  const whisky = importFrom('IE', {
    category: 'spirits',
    abv: '37',
    units: 1,
    sizeMl: 700,
    price: '100',
    freightPerCase: '50',
  });
  expect(
    priceFields({ country: 'AU' }, whisky, {
      rateSet: createRateSet('au-excise', '84.51'),
    }).casePrice,
  ).toBe('176.89');
});

test('TheWineRep: a unit cost of $15.10 at 45% GP is $30.20 with GST', () => {
  expect(
    priceFields(
      { country: 'AU', gpPercent: '45', costStart: 'dutyPaid' },
      { price: '15.10', priceUnit: 'bottle' },
    ).shelfPrice,
  ).toBe('30.20');
});

test.each([
  [12, 750, 2.377548],
  [6, 1750, 2.773806],
  [12, 1000, 3.170064],
])('TTB: %i × %i ml of spirits is %d gallons', (units, sizeMl, gallons) => {
  const result = priceFields(
    createStateFields('NY'),
    importFrom('US', { category: 'spirits', abv: '50', units, sizeMl }),
  );
  expect(getCharge(result, 'us-federal-excise') / 13.5).toBeCloseTo(gallons, 8);
});

test.each([
  ['still', 0.11],
  ['sparkling', 0.14],
])(
  'Massachusetts DOR: excise on a bottle of %s wine is $%d',
  (productType, expected) => {
    expect(
      getCharge(
        priceFreeBottle(createStateFields('MA'), { productType }),
        'us-ma-excise',
      ),
    ).toBeCloseTo(expected, 2);
  },
);

test('North Carolina ABC: a case at $150.27 is $23.95 on the shelf and $27.70 to a licensee', () => {
  expect(
    priceFields(createStateFields('NC'), {
      category: 'spirits',
      price: '150.27',
    }),
  ).toMatchObject({ shelfPrice: '23.95', bottlePrice: '27.70' });
});
