import fc from 'fast-check';
import * as v from 'valibot';
import { editBuild } from '../../../test/helpers/pricing';
import {
  createAmountArbitrary,
  pricingInputs,
  PROPERTY_OPTIONS,
} from '../../../test/helpers/pricingArbitraries';
import { Decimal, roundToCents } from '../numbers';
import {
  applySolution,
  BuildSchema,
  createListPricer,
  createRowBuild,
  MarketSchema,
  priceBuild,
  solveTarget,
} from '.';

const assertProperty = (...args) =>
  fc.assert(fc.property(...args), PROPERTY_OPTIONS);
const sumAmounts = amounts =>
  amounts.reduce((total, amount) => total.plus(amount), new Decimal(0));

const PRICE_FIELDS = [
  'ok',
  'errors',
  'casePrice',
  'bottlePrice',
  'shelfPrice',
  'listPrice',
  'outletPrice',
  'badge',
  'controlState',
];
const pickPrices = result => PRICE_FIELDS.map(field => result[field]);

test('the shelf price never falls as the cost rises', () => {
  assertProperty(
    pricingInputs,
    createAmountArbitrary(0, 5),
    (input, increase) => {
      const higherCostInput = editBuild(input, {
        price: new Decimal(input.build.price).plus(increase).toFixed(),
      });
      expect(
        Number(priceBuild(higherCostInput).shelfPrice),
      ).toBeGreaterThanOrEqual(Number(priceBuild(input).shelfPrice));
    },
  );
});

test('the steps add up to the case price', () => {
  assertProperty(pricingInputs, input => {
    const { steps, casePrice, controlState } = priceBuild(input);
    fc.pre(controlState === null);
    const caseSteps = steps.filter(
      step => step.scope === 'case' && step.currency === input.market.currency,
    );
    expect(
      roundToCents(
        sumAmounts(caseSteps.map(step => step.change ?? step.output)),
      ),
    ).toBe(casePrice);
  });
});

test('each step starts at the output of the step before it', () => {
  assertProperty(pricingInputs, input => {
    const { steps } = priceBuild(input);
    expect(steps.slice(1).map(step => step.input)).toEqual(
      steps.slice(0, -1).map(step => step.output),
    );
  });
});

test('the breakdown adds up to the outlet price', () => {
  assertProperty(pricingInputs, input => {
    const { breakdown, outletPrice } = priceBuild(input);
    expect(
      sumAmounts(breakdown.parts.map(part => part.amount)).toFixed(2),
    ).toBe(outletPrice);
  });
});

test('builds and markets pass their schemas unchanged', () => {
  assertProperty(pricingInputs, ({ build, market }) => {
    expect([
      v.parse(BuildSchema, build),
      v.parse(MarketSchema, market),
    ]).toEqual([build, market]);
  });
});

test('the list pricer agrees with priceBuild to the cent', () => {
  const rows = fc.record({
    price: fc.oneof(
      createAmountArbitrary(0, 12),
      createAmountArbitrary(1, 50_000),
    ),
    units: fc.constantFrom(undefined, 6, 12),
    abv: fc.constantFrom(undefined, '14', '14.05', '16', '22.05', '22.5'),
    category: fc.constantFrom(undefined, 'wine', 'spirits'),
  });
  assertProperty(
    pricingInputs,
    fc.array(rows, { minLength: 4, maxLength: 4 }),
    (input, listRows) => {
      // A copy of the market shares no cached rate selection with the list.
      const priceAlone = row =>
        priceBuild({
          ...input,
          market: { ...input.market },
          build: createRowBuild(input.build, row),
        });
      expect(listRows.map(createListPricer(input)).map(pickPrices)).toEqual(
        listRows.map(priceAlone).map(pickPrices),
      );
    },
  );
});

describe.each([
  ['fob', createAmountArbitrary(10, 900)],
  ['margin', createAmountArbitrary(0, 90)],
  ['depletion', createAmountArbitrary(0, 3)],
])('solving for %s', (solveFor, values) => {
  const priceWith = (input, solution) =>
    priceBuild({ ...input, ...applySolution(input, solution) });

  test('reproduces any price that some value gives', () => {
    assertProperty(pricingInputs, values, (input, value) => {
      const targetPrice = priceWith(input, {
        solveFor,
        value,
        stepId: 'wholesaleMargin',
      }).outletPrice;
      const solution = solveTarget({ ...input, solveFor, targetPrice });
      fc.pre(solution.reason !== 'noMarginStep');
      expect(solution.ok && priceWith(input, solution).outletPrice).toBe(
        targetPrice,
      );
    });
  });

  test('never exceeds the target', () => {
    assertProperty(
      pricingInputs,
      createAmountArbitrary(0.75, 1.25),
      (input, factor) => {
        const targetPrice = roundToCents(
          new Decimal(priceBuild(input).outletPrice).times(factor),
        );
        const solution = solveTarget({ ...input, solveFor, targetPrice });
        fc.pre(solution.ok);
        expect(
          Number(priceWith(input, solution).outletPrice),
        ).toBeLessThanOrEqual(Number(targetPrice));
      },
    );
  });
});
