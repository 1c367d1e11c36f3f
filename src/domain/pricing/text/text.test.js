import fc from 'fast-check';
import {
  NEW_YORK_EXAMPLE,
  NEW_YORK_MARKET,
} from '../../../../test/helpers/examples';
import {
  createInput,
  createTextContext,
  importFrom,
  createStateFields,
  priceFields,
  UK,
} from '../../../../test/helpers/pricing';
import {
  pricingInputs,
  PROPERTY_OPTIONS,
} from '../../../../test/helpers/pricingArbitraries';
import { bundledRateSet } from '../../rates';
import {
  createSpreadsheetModel,
  describeError,
  describeErrorWithField,
  describeMarketStep,
  describeNotice,
  describeRateAmount,
  describeRateScope,
  describeRateSource,
  describeSchedule,
  describeStep,
  describeTargetFailure,
  describeUpcomingChange,
  getMarketName,
  getUpcomingChanges,
  priceBuild,
  solveTarget,
} from '..';

const UNTRANSLATED_TEXT =
  /\{\{|undefined|NaN|(pricing|schedules|product|countries|regions)\.\w/;
const text = createTextContext();

const findRate = predicate => bundledRateSet.rates.find(predicate);
const federalExcise = findRate(rate => rate.scheduleId === 'us-federal-excise');

test('the steps of the New York example', () => {
  const steps = priceFields(NEW_YORK_MARKET, NEW_YORK_EXAMPLE.build).steps.map(
    step => Object.values(describeStep(step, text)),
  );
  expect(steps).toEqual([
    ['FOB', '12 × €8.40 + €3.00 to port'],
    ['Discounts', '€103.80 less 5%, then 2%'],
    ['In USD', '€96.64 × 1.17'],
    ['Freight', 'Per case'],
    ['Customs duty', '9 L × $0.063'],
    ['Tariff, France', '10% of $113.07, less $0.57 duty'],
    ['Processing fee', '0.3464% of $113.07'],
    ['Harbor fee', '0.125% of $113.07'],
    ['Federal excise', '2.3775 gal × $1.07'],
    ['New York excise', '2.3775 gal × $0.30'],
    ['Depletion allowance', 'Per case'],
    ['Wholesale margin', '$140.16 ÷ (1 − 30%)'],
    ['Per bottle', '$200.23 ÷ 12'],
    ['Retail GP', '$16.69 ÷ (1 − 33%)'],
  ]);
});

test('a skipped step gives its reason', () => {
  const step = priceFields(UK).steps.find(
    ({ skippedBecause }) => skippedBecause,
  );
  expect(describeStep(step, text)).toEqual({
    label: 'Customs duty',
    formula: 'Already in the price',
  });
});

test('a range error names its limits', () => {
  expect(describeError(priceFields(UK, { units: 60 }).errors[0], text)).toBe(
    'Enter 1 to 48',
  );
});

test('an error away from its field names the field', () => {
  expect(
    describeErrorWithField(
      priceFields(UK, { discounts: ['-1'] }).errors[0],
      text,
    ),
  ).toBe('Discount: Enter 0 to 99.99');
});

test('a missing tariff names the origin', () => {
  expect(
    describeError(
      priceFields(createStateFields('NY'), importFrom('LB')).errors[0],
      text,
    ),
  ).toContain('goods from Lebanon');
});

test('a rate amount has its legal unit', () => {
  expect(describeRateAmount(federalExcise, text)).toBe('$1.07 per gallon');
});

test('a rate scope has its type and band', () => {
  expect(describeRateScope(federalExcise, text)).toBe(
    'Wine, still, up to 16% ABV',
  );
});

test('a recalled rate says that it has no source', () => {
  expect(
    describeRateSource(
      findRate(rate => rate.sourceKind === 'recalled'),
      text,
    ),
  ).toMatchObject({
    source: 'No source found for this rate',
    url: null,
  });
});

test('an unnamed market takes the name of its state', () => {
  expect(getMarketName(createInput(createStateFields('NY')).market, text)).toBe(
    'New York',
  );
});

test('an upcoming change gives its date and price', () => {
  const [change] = getUpcomingChanges(createInput(UK));
  expect(
    describeUpcomingChange(change, { currency: 'GBP', outlet: 'retail' }, text),
  ).toBe('Alcohol duty changes on 1 Feb 2027. The shelf price will be £12.00.');
});

test('an unreachable target gives the lowest price', () => {
  const solution = solveTarget({
    ...createInput(UK),
    solveFor: 'fob',
    targetPrice: '1',
  });
  expect(describeTargetFailure(solution, { currency: 'GBP' }, text)).toContain(
    '£4.31',
  );
});

describe.each(['en', 'es'])('in %s', language => {
  const languageText = createTextContext(language);

  test('every schedule and rate is translated', () => {
    const descriptions = bundledRateSet.rates.map(rate => [
      describeSchedule(rate, languageText),
      describeRateScope(rate, languageText),
      describeRateSource(rate, languageText).source,
    ]);
    expect(
      descriptions
        .flat()
        .filter(description => UNTRANSLATED_TEXT.test(description)),
    ).toEqual([]);
  });

  test('every step, notice and cell is translated', () => {
    const checkInput = input => {
      const { steps, notices } = priceBuild(input);
      const descriptions = [
        steps.map(step => describeStep(step, languageText)),
        notices.map(notice => describeNotice(notice, languageText)),
        input.market.steps.map(step =>
          describeMarketStep(step, input, languageText),
        ),
        createSpreadsheetModel(input, languageText).cells.map(
          cell => cell.label,
        ),
      ];
      expect(JSON.stringify(descriptions)).not.toMatch(UNTRANSLATED_TEXT);
    };
    fc.assert(fc.property(pricingInputs, checkInput), PROPERTY_OPTIONS);
  });
});
