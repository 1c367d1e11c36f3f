import {
  createInput,
  createStateFields,
  UK,
} from '../../../../test/helpers/pricing';
import { bundledRateSet as rateSet } from '../../rates';
import {
  addStep,
  applyDefaultRates,
  applySchedule,
  COST_STARTS,
  getCostStart,
  moveStep,
  removeSchedule,
  removeStep,
  setCostStart,
  setJurisdiction,
  setRateOption,
  updateStep,
  validateMarket,
} from '..';

const createTestMarket = fields => createInput(fields).market;
const listStepIds = market => market.steps.map(step => step.id);
const enableOptions = (market, ...optionIds) =>
  optionIds.reduce(
    (updated, optionId) =>
      setRateOption(updated, { optionId, isEnabled: true, rateSet }),
    market,
  );

const newYork = createTestMarket(createStateFields('NY'));
const london = createTestMarket(UK);
const US_IMPORT_STEPS = [
  'freight',
  'us-customs-duty',
  'us-tariff',
  'us-processing-fee',
  'us-harbor-fee',
  'us-federal-excise',
];

test.each([
  [
    createStateFields('KY'),
    [
      ...US_IMPORT_STEPS,
      'us-ky-excise',
      'us-ky-case-fee',
      'depletion',
      'wholesaleMargin',
      'us-ky-wholesale-tax',
    ],
  ],
  [
    { country: 'NZ' },
    [
      'freight',
      'nz-customs-duty',
      'nz-excise',
      'nz-levy',
      'depletion',
      'wholesaleMargin',
    ],
  ],
  [
    { country: 'AU' },
    [
      'freight',
      'au-customs-duty',
      'au-excise',
      'depletion',
      'wholesaleMargin',
      'au-wet',
    ],
  ],
])('%j has its default steps in order', (location, expectedIds) => {
  expect(listStepIds(createTestMarket(location))).toEqual(expectedIds);
});

test.each(COST_STARTS)('the cost can start at %s', costStart => {
  expect(getCostStart(setCostStart(london, costStart))).toBe(costStart);
});

test('a US market needs a state', () => {
  expect(validateMarket(createTestMarket({ country: 'US' }))).toMatchObject([
    { field: 'state', code: 'required' },
  ]);
});

describe('steps', () => {
  test('a new step precedes the wholesale margin', () => {
    expect(
      listStepIds(addStep(london, { id: 'new', kind: 'freight' })).slice(-2),
    ).toEqual(['new', 'wholesaleMargin']);
  });

  test('a step that becomes a margin becomes a percentage', () => {
    const market = updateStep(
      addStep(london, { id: 'new', kind: 'freight', unit: 'perCase' }, 0),
      'new',
      { kind: 'margin' },
    );
    expect(market.steps[0].unit).toBe('percent');
  });

  test('a step moves to an index', () => {
    expect(listStepIds(moveStep(london, 'freight', 2)).indexOf('freight')).toBe(
      2,
    );
  });

  test('the build’s freight cannot be removed', () => {
    expect(removeStep(london, 'freight')).toEqual(london);
  });

  test('a margin of 100% is out of range', () => {
    expect(
      validateMarket(updateStep(london, 'wholesaleMargin', { value: '100' })),
    ).toMatchObject([{ code: 'outOfRange' }]);
  });
});

describe('rates', () => {
  test('a rate is never applied twice', () => {
    expect(applyDefaultRates(newYork, rateSet)).toEqual(newYork);
  });

  test('a removed rate returns to its default index', () => {
    expect(
      applySchedule(removeSchedule(newYork, 'us-tariff'), {
        rateId: 'us-tariff',
        rateSet,
      }),
    ).toEqual(newYork);
  });

  test('the options of a group exclude each other', () => {
    expect(
      enableOptions(
        newYork,
        'us-cbma-wine-1',
        'us-cbma-spirits-1',
        'us-cbma-wine-2',
      ).rateOptionIds,
    ).toEqual(['us-cbma-spirits-1', 'us-cbma-wine-2']);
  });

  test('switching an option off removes its step', () => {
    const optionId = 'us-ny-new-york-city';
    expect(
      setRateOption(enableOptions(newYork, optionId), {
        optionId,
        isEnabled: false,
        rateSet,
      }),
    ).toEqual(newYork);
  });
});

describe('setJurisdiction', () => {
  const moveToFlorida = market =>
    setJurisdiction(market, { ...createStateFields('FL'), rateSet });
  const withStorage = addStep(
    newYork,
    { kind: 'freight', unit: 'perCase', value: '2' },
    0,
  );

  test('replaces the old state’s steps and options', () => {
    expect(
      moveToFlorida(enableOptions(newYork, 'us-ny-new-york-city')),
    ).toMatchObject({
      steps: createTestMarket(createStateFields('FL')).steps,
      rateOptionIds: [],
    });
  });

  test('keeps an importer’s margin before the new state’s excise', () => {
    const market = addStep(
      newYork,
      { id: 'importer', kind: 'margin', value: '20' },
      US_IMPORT_STEPS.length,
    );
    expect(
      listStepIds(moveToFlorida(market)).slice(US_IMPORT_STEPS.length, -2),
    ).toEqual(['importer', 'us-fl-excise']);
  });

  test('converts a fixed amount into the new currency', () => {
    const exchangeRates = { 'USD/GBP': { rate: '0.75' } };
    expect(
      setJurisdiction(withStorage, { ...UK, rateSet, exchangeRates }).steps[0]
        .value,
    ).toBe('1.5');
  });

  test('clears a fixed amount that it cannot convert', () => {
    expect(
      setJurisdiction(withStorage, { ...UK, rateSet }).steps[0].value,
    ).toBeNull();
  });
});
