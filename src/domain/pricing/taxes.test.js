import {
  createInput,
  editBuild,
  editMarket,
  findStep,
  getCharge,
  importFrom,
  createStateFields,
  overrideRate,
  priceFields,
  UK,
} from '../../../test/helpers/pricing';
import {
  listRateRows,
  moveStep,
  priceBuild,
  resetRateOverride,
  setRateOption,
} from '.';

const NEW_YORK = createStateFields('NY');
const SPIRITS = { category: 'spirits' };

const enableOption = (input, optionId) =>
  editMarket(input, market =>
    setRateOption(market, {
      optionId,
      isEnabled: true,
      rateSet: input.rateSet,
    }),
  );
const sumCharges = (result, rateId) =>
  result.steps
    .filter(step => step.rateId === rateId)
    .reduce((total, step) => total + Number(step.change), 0);

describe('US import charges on a customs value of 60', () => {
  test.each([
    ['FR', 6],
    ['NZ', 8.067],
    ['AU', 7.5],
    ['BR', 23.067],
    ['GE', 0.567],
  ])('wine from %s pays %d in duty and tariffs', (origin, expected) => {
    const result = priceFields(NEW_YORK, importFrom(origin));
    expect(
      getCharge(result, 'us-customs-duty') + sumCharges(result, 'us-tariff'),
    ).toBeCloseTo(expected, 8);
  });

  test('an inclusive tariff adds nothing when the duty is higher', () => {
    expect(
      getCharge(
        priceFields(NEW_YORK, importFrom('FR', { price: '5' })),
        'us-tariff',
      ),
    ).toBe(0);
  });

  test('an inclusive tariff deducts a duty step that follows it', () => {
    const input = editMarket(createInput(NEW_YORK, importFrom('FR')), market =>
      moveStep(market, 'us-tariff', 1),
    );
    expect(getCharge(priceBuild(input), 'us-tariff')).toBe(5.433);
  });

  test.each([
    ['whisky', 0],
    ['gin', 6],
  ])('%s from the UK pays a tariff of %d', (productType, expected) => {
    expect(
      getCharge(
        priceFields(NEW_YORK, importFrom('GB', { ...SPIRITS, productType })),
        'us-tariff',
      ),
    ).toBe(expected);
  });

  test('a prohibited origin carries a notice', () => {
    expect(priceFields(NEW_YORK, importFrom('CA')).notices).toMatchObject([
      { code: 'importProhibited' },
    ]);
  });

  test('goods entered without a USMCA claim pay the general duty', () => {
    const result = priceBuild(
      enableOption(createInput(NEW_YORK, importFrom('MX')), 'us-no-usmca'),
    );
    expect(getCharge(result, 'us-customs-duty')).toBe(0.567);
  });
});

describe('skipped steps', () => {
  test.each([
    ['stateside', NEW_YORK, {}, 'us-federal-excise', 'alreadyInPrice'],
    ['stateside', NEW_YORK, {}, 'us-ny-excise', null],
    ['domestic', NEW_YORK, importFrom('US'), 'us-harbor-fee', 'domesticOrigin'],
    ['domestic', NEW_YORK, importFrom('US'), 'us-federal-excise', null],
    ['domestic', UK, importFrom('GB'), 'uk-customs-duty', 'domesticOrigin'],
    [
      'EU',
      { country: 'IE' },
      importFrom('IT'),
      'ie-customs-duty',
      'domesticOrigin',
    ],
    [
      'duty-paid',
      { country: 'AU', costStart: 'dutyPaid' },
      {},
      'au-wet',
      'dutyPaid',
    ],
    [
      'duty-paid',
      createStateFields('KY', { costStart: 'dutyPaid' }),
      {},
      'us-ky-wholesale-tax',
      'dutyPaid',
    ],
  ])(
    '%s goods in %j with %j: %s is skipped because %s',
    (description, market, build, rateId, expectedReason) => {
      expect(findStep(priceFields(market, build), rateId).skippedBecause).toBe(
        expectedReason,
      );
    },
  );
});

describe('special bases', () => {
  test('the UK truncates ABV before it selects the band', () => {
    expect(
      getCharge(priceFields(UK, { abv: '22.09' }), 'uk-excise'),
    ).toBeCloseTo(9 * 0.22 * 30.62, 8);
  });

  test('one market prices each side of a band bound', () => {
    const input = createInput(UK, { abv: '22.09' });
    priceBuild(input);
    expect(
      findStep(priceBuild(editBuild(input, { abv: '22.1' })), 'uk-excise')
        .rates[0].amount,
    ).toBe('33.99');
  });

  test('South Carolina’s surtax is on its excise and case fee', () => {
    expect(
      getCharge(priceFields(createStateFields('SC'), SPIRITS), 'us-sc-surtax'),
    ).toBeCloseTo(0.09 * (9 * 0.71825 + 5.36), 8);
  });

  test('South Dakota’s 2% is on the net FOB', () => {
    expect(
      getCharge(
        priceFields(createStateFields('SD'), { freightPerCase: '12' }),
        'us-sd-purchase-tax',
      ),
    ).toBe(1.2);
  });

  test('Washington’s fees are shares of revenue', () => {
    expect(
      priceFields(createStateFields('WA'), { ...SPIRITS, price: '95' }),
    ).toMatchObject({ casePrice: '100.00', shelfPrice: '12.55' });
  });

  test('taxes on the retail sale are added at checkout', () => {
    expect(
      priceFields(createStateFields('WA'), { ...SPIRITS, price: '95' })
        .checkout,
    ).toMatchObject({
      taxes: [{ amount: '2.57' }, { amount: '2.83' }],
      total: '17.95',
    });
  });

  test('the list price of a retail build includes the taxes on restaurants', () => {
    expect(priceFields(createStateFields('KS')).listPrice).toBe(
      priceFields(createStateFields('KS'), { outlet: 'list' }).listPrice,
    );
  });

  test('Australian wine above 22% pays excise instead of WET', () => {
    const result = priceFields(
      { country: 'AU' },
      { productType: 'fortified', abv: '25' },
    );
    expect([
      getCharge(result, 'au-excise'),
      getCharge(result, 'au-wet'),
    ]).toEqual([247.8375, 0]);
  });
});

describe('optional rates', () => {
  test('the CBMA credit is subtracted', () => {
    const result = priceBuild(
      enableOption(createInput(NEW_YORK, importFrom('FR')), 'us-cbma-wine-3'),
    );
    expect(getCharge(result, 'us-federal-excise-credit')).toBeCloseTo(
      -0.535 * 2.37753,
      8,
    );
  });

  test('the two UK rum rows add together', () => {
    const input = enableOption(
      createInput(UK, importFrom('JM', { ...SPIRITS, productType: 'rum' })),
      'uk-dutiable-rum',
    );
    expect(sumCharges(priceBuild(input), 'uk-customs-duty')).toBeCloseTo(
      3.6 * 0.5 + 0.09 * 2.6,
      8,
    );
  });
});

describe('the user’s own amounts', () => {
  const unlistedOrigin = createInput(NEW_YORK, importFrom('LB'));
  const withTariff = overrideRate(unlistedOrigin, 'us-tariff', '15');

  test('an unlisted origin has no price', () => {
    expect(priceBuild(unlistedOrigin).errors).toMatchObject([
      { code: 'missingRate', params: { rateId: 'us-tariff', unit: 'percent' } },
    ]);
  });

  test('an entered rate gives the price', () => {
    expect(getCharge(priceBuild(withTariff), 'us-tariff')).toBe(9);
  });

  test.each([
    ['origin', { originCountry: 'MD' }],
    ['category', SPIRITS],
  ])('an entered tariff does not reach another %s', (description, fields) => {
    expect(priceBuild(editBuild(withTariff, fields)).ok).toBe(false);
  });

  test('an amount that fills a gap leaves covered goods unchanged', () => {
    const input = overrideRate(
      createInput(NEW_YORK, { abv: '25' }),
      'us-ny-excise',
      '1.70',
      'perLitre',
    );
    expect(priceBuild(editBuild(input, { abv: '12.5' })).casePrice).toBe(
      priceFields(NEW_YORK).casePrice,
    );
  });

  test('an overridden tariff still includes the duty', () => {
    expect(
      getCharge(
        priceBuild(
          overrideRate(
            createInput(NEW_YORK, importFrom('FR')),
            'us-tariff',
            '15',
          ),
        ),
        'us-tariff',
      ),
    ).toBe(8.433);
  });

  test('a reset restores the official rate', () => {
    const input = overrideRate(createInput(UK), 'uk-excise', '1');
    const reset = editMarket(input, market =>
      resetRateOverride(market, { rateId: 'uk-excise', build: input.build }),
    );
    expect(priceBuild(reset).casePrice).toBe('94.45');
  });
});

describe('badges', () => {
  test.each([
    ['primary sources', UK, {}, '2027-01-15', null],
    ['a secondary source', UK, {}, '2027-02-01', 'unverified'],
    ['an unverified zero rate', UK, importFrom('FR'), '2027-01-15', null],
    ['an expired rate', { country: 'AU' }, SPIRITS, '2027-02-01', 'outOfDate'],
    [
      'an estimate state',
      createStateFields('IA'),
      {},
      '2027-01-15',
      'estimate',
    ],
  ])('%s', (description, market, build, date, expectedBadge) => {
    expect(priceFields(market, build, { date }).badge).toBe(expectedBadge);
  });
});

describe('listRateRows', () => {
  const findRow = (input, id) => listRateRows(input).find(row => row.id === id);

  test('a row has its cost on this case', () => {
    expect(findRow(createInput(UK), 'uk-excise')).toMatchObject({
      status: 'charged',
      costPerCase: '34.45',
      isApplied: true,
    });
  });

  test('a volume tax has a cost before a price is typed', () => {
    expect(
      findRow(createInput(UK, { price: null }), 'uk-excise').costPerCase,
    ).toBe('34.45');
  });

  test('a percentage has no cost before a price is typed', () => {
    expect(
      findRow(createInput(UK, { price: null }), 'uk-vat').costPerCase,
    ).toBeNull();
  });

  test('a skipped row has the cost that it would add', () => {
    expect(findRow(createInput(NEW_YORK), 'us-federal-excise')).toMatchObject({
      status: 'skipped',
      costPerCase: '2.54',
    });
  });

  test('an option that is off has the cost that it would add', () => {
    expect(
      findRow(
        createInput(NEW_YORK, SPIRITS),
        'us-ny-new-york-city-excise.us-ny-new-york-city',
      ),
    ).toMatchObject({
      isApplied: false,
      costPerCase: '2.38',
    });
  });

  test('a fixed charge that is marked up costs its own amount', () => {
    expect(
      findRow(
        createInput(createStateFields('OR'), { ...SPIRITS, price: '120' }),
        'us-or-upper-tier-charge',
      ).costPerCase,
    ).toBe('14.45');
  });

  test('a rate that shares a step has its own cost', () => {
    expect(
      findRow(
        createInput(createStateFields('NC'), { ...SPIRITS, price: '150.27' }),
        'us-nc-additional-markup',
      ).costPerCase,
    ).toBe('7.48');
  });
});
