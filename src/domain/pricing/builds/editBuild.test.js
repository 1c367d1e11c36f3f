import * as v from 'valibot';
import {
  createInput,
  createStateFields,
  UK,
} from '../../../../test/helpers/pricing';
import {
  applySupplierTerms,
  BuildSchema,
  createBuild,
  createBuildInMarket,
  moveBuildToMarket,
  setBasis,
  setBuildFields,
  setBuyCurrency,
  setCategory,
  setExchangeRate,
  setMode,
  setOrigin,
  setProductType,
  validateBuild,
} from '..';

const newYork = createInput(createStateFields('NY')).market;
const london = createInput(UK).market;
const context = { market: newYork, exchangeRates: {} };
const createRate = rate => ({ rate, source: 'ecb', date: '2027-01-14' });

const domesticBuild = createBuildInMarket(newYork, { price: '60' });
const euroBuild = {
  ...domesticBuild,
  buyCurrency: 'EUR',
  fxRate: '1.2',
  freightPerCase: '12',
  depletionPerCase: '6',
  deals: [{ minCases: 5, discountPerCase: '3' }],
};
const moveToLondon = (build, exchangeRates = {}) =>
  moveBuildToMarket(build, { market: london, exchangeRates });
const typeRates = (build, rates) =>
  rates.reduce((typed, rate) => setExchangeRate(typed, { rate }), build);

test('a new build is 12 × 750 ml of still wine at 12.5%', () => {
  expect(createBuild()).toMatchObject({
    units: 12,
    sizeMl: 750,
    productType: 'still',
    abv: '12.5',
    basis: 'FOB',
  });
});

test('a change of category resets the type and ABV', () => {
  expect(setCategory(domesticBuild, 'spirits')).toMatchObject({
    productType: 'other',
    abv: '40',
  });
});

test('a half-typed build can be stored', () => {
  expect(
    v.is(
      BuildSchema,
      createBuild({ price: { invalidText: '1,2,' }, units: null }),
    ),
  ).toBe(true);
});

describe('the purchase currency', () => {
  test('takes its remembered rate', () => {
    const { build } = setBuyCurrency(euroBuild, 'GBP', {
      ...context,
      exchangeRates: { 'GBP/USD': createRate('1.3') },
    });
    expect(build).toMatchObject({
      fxRate: '1.3',
      fxSource: 'ecb',
      fxDate: '2027-01-14',
    });
  });

  test('takes the inverse of the opposite pair', () => {
    expect(
      setBuyCurrency(euroBuild, 'GBP', {
        ...context,
        exchangeRates: { 'USD/GBP': createRate('0.8') },
      }).build.fxRate,
    ).toBe('1.25');
  });

  test('never keeps another currency’s rate', () => {
    expect(setBuyCurrency(euroBuild, 'GBP', context).build.fxRate).toBeNull();
  });
});

describe('the switch to direct import', () => {
  const supplier = {
    id: 'supplier',
    basis: 'EXW',
    currency: 'USD',
    freightToPort: '3',
    discounts: ['5'],
    tariffOrigin: 'CL',
  };

  test.each([
    [
      'a foreign currency',
      () => setBuyCurrency(domesticBuild, 'EUR', context),
      true,
    ],
    [
      'a supplier with a tariff origin',
      () => applySupplierTerms(domesticBuild, supplier, context),
      true,
    ],
    [
      'ex-cellars with a foreign origin',
      () => setBasis({ ...domesticBuild, originCountry: 'FR' }, 'EXW', context),
      true,
    ],
    [
      'a foreign origin with ex-cellars',
      () => setOrigin({ ...domesticBuild, basis: 'EXW' }, 'FR', context),
      true,
    ],
    [
      'a foreign origin at FOB',
      () => setOrigin(domesticBuild, 'FR', context),
      false,
    ],
    [
      'a domestic origin with ex-cellars',
      () => setOrigin({ ...domesticBuild, basis: 'EXW' }, 'US', context),
      false,
    ],
    [
      'a foreign currency in a mode chosen by hand',
      () => setBuyCurrency(setMode(domesticBuild, 'stateside'), 'EUR', context),
      false,
    ],
  ])('%s', (description, edit, expected) => {
    expect(edit()).toMatchObject({
      hasSwitchedToDirect: expected,
      build: { mode: expected ? 'direct' : 'stateside' },
    });
  });

  test('supplier terms fill the build', () => {
    expect(
      applySupplierTerms(domesticBuild, supplier, context).build,
    ).toMatchObject({
      supplierId: 'supplier',
      basis: 'EXW',
      freightToPort: '3',
      discounts: ['5'],
      originCountry: 'CL',
    });
  });
});

describe('a move to a market in another currency', () => {
  test('replaces the FX rate and converts the amounts', () => {
    expect(
      moveToLondon(euroBuild, { 'EUR/GBP': createRate('0.9') }),
    ).toMatchObject({
      fxRate: '0.9',
      freightPerCase: '9.00',
      depletionPerCase: '4.50',
      deals: [{ discountPerCase: '2.25' }],
    });
  });

  test('keeps the purchase currency of a typed price', () => {
    expect(moveToLondon(domesticBuild)).toMatchObject({
      buyCurrency: 'USD',
      fxRate: null,
    });
  });

  test('gives a blank build the market’s currency', () => {
    expect(moveToLondon(createBuildInMarket(newYork)).buyCurrency).toBe('GBP');
  });

  test('converts at the old FX rate into the purchase currency', () => {
    expect(
      moveToLondon({ ...euroBuild, buyCurrency: 'GBP' }).freightPerCase,
    ).toBe('10.00');
  });

  test('reports an amount that has no rate yet', () => {
    expect(validateBuild(moveToLondon(euroBuild), london)).toContainEqual({
      field: 'freightPerCase',
      code: 'unconvertedAmount',
      params: { amount: '12', currency: 'USD' },
    });
  });

  test('converts from the original amount at each digit of a late rate', () => {
    expect(
      typeRates(moveToLondon(euroBuild), [
        '0',
        { invalidText: '0,,' },
        '0.8',
        '0.84',
      ]).freightPerCase,
    ).toBe('8.40');
  });

  test('keeps an amount that the user typed before the rate arrived', () => {
    expect(
      typeRates({ ...moveToLondon(euroBuild), freightPerCase: '7' }, ['0.84'])
        .freightPerCase,
    ).toBe('7');
  });

  test('restores the exact amounts on the way back', () => {
    const moved = moveToLondon(euroBuild, { 'EUR/GBP': createRate('0.8371') });
    expect(moveBuildToMarket(moved, context).freightPerCase).toBe('12');
  });

  test('is preserved in storage while it waits for a rate', () => {
    const stored = v.parse(
      BuildSchema,
      JSON.parse(JSON.stringify(moveToLondon(euroBuild))),
    );
    expect(typeRates(stored, ['0.84']).deals[0].discountPerCase).toBe('2.10');
  });
});

test('a move within one currency keeps the FX rate and amounts', () => {
  const market = createInput(createStateFields('FL')).market;
  expect(moveBuildToMarket(euroBuild, { market, exchangeRates: {} })).toEqual({
    ...euroBuild,
    marketId: market.id,
  });
});

describe('a stateside build in another country', () => {
  const exchangeRates = { 'USD/GBP': createRate('0.9') };
  const abroad = { market: london, exchangeRates };
  const movedBuild = moveBuildToMarket(
    { ...domesticBuild, freightPerCase: '20' },
    abroad,
  );

  test('is a direct import', () => {
    expect(movedBuild.mode).toBe('direct');
  });

  test('is stateside again in its own country', () => {
    expect(moveBuildToMarket(movedBuild, context).mode).toBe('stateside');
  });

  test('reconverts its freight when the FX rate is corrected', () => {
    expect(setExchangeRate(movedBuild, createRate('0.75')).freightPerCase).toBe(
      '15.00',
    );
  });

  test('keeps converted freight when the purchase currency changes', () => {
    const { build } = setBuyCurrency(movedBuild, 'EUR', abroad);
    expect(setExchangeRate(build, createRate('0.87')).freightPerCase).toBe(
      '18.00',
    );
  });

  test('does not revive freight that was cleared before a rate was known', () => {
    const pending = moveBuildToMarket(
      { ...domesticBuild, freightPerCase: '20' },
      { market: london, exchangeRates: {} },
    );
    const cleared = setBuildFields(
      setBuildFields(pending, { freightPerCase: '5' }),
      { freightPerCase: null },
    );
    expect(
      setExchangeRate(cleared, createRate('0.75')).freightPerCase,
    ).toBeNull();
  });

  test('takes the inverse pair when it is newer', () => {
    const { fxRate } = moveBuildToMarket(domesticBuild, {
      market: london,
      exchangeRates: {
        ...exchangeRates,
        'GBP/USD': { ...createRate('1.25'), date: '2027-01-15' },
      },
    });
    expect(fxRate).toBe('0.8');
  });

  test('ignores a remembered rate above the limit', () => {
    const { fxRate } = moveBuildToMarket(domesticBuild, {
      market: london,
      exchangeRates: { 'USD/GBP': createRate('7500') },
    });
    expect(fxRate).toBeNull();
  });
});

test('a typed spirits strength is kept when the category becomes spirits', () => {
  expect(setCategory(createBuild({ abv: '46' }), 'spirits').abv).toBe('46');
});

test('fortified wine replaces the default strength', () => {
  expect(setProductType(createBuild(), 'fortified').abv).toBe('20');
});

test('fortified wine keeps a typed strength', () => {
  expect(setProductType(createBuild({ abv: '15' }), 'fortified').abv).toBe(
    '15',
  );
});
