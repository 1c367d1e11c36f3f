import fc from 'fast-check';
import {
  createInput,
  createTextContext,
  editBuild,
  UK,
} from '../../../test/helpers/pricing';
import {
  createAmountArbitrary,
  pricingInputs,
  PROPERTY_OPTIONS,
} from '../../../test/helpers/pricingArbitraries';
import { createSpreadsheetModel, priceBuild, resolveFormula } from '.';

const text = createTextContext();
const createModel = input => createSpreadsheetModel(input, text);
const findCell = (model, id) => model.cells.find(cell => cell.id === id);

test('a formula refers to its labelled cells', () => {
  const model = createModel(createInput(UK));
  const formula = resolveFormula(
    findCell(model, 'step.wholesaleMargin').formula,
    id => `[${findCell(model, id).label}]`,
  );
  expect(formula).toBe(
    '[Subtotal: Depletion allowance]/(1-[Wholesale margin (%)]/100)',
  );
});

test('the bands that are fixed at export are listed', () => {
  expect(createModel(createInput(UK)).fixedBands).toContain(
    'Alcohol duty: Wine and spirits, from 8.5% and up to 22% ABV',
  );
});

test('a build with no price has no model', () => {
  expect(createModel(createInput(UK, { price: null }))).toMatchObject({
    ok: false,
    errors: [{ field: 'price' }],
  });
});

test('the cached prices are those of priceBuild', () => {
  const checkInput = input => {
    const model = createModel(input);
    const result = priceBuild(input);
    const fields = ['casePrice', 'bottlePrice', 'shelfPrice', 'listPrice'];
    expect(
      fields.map(field => Number(findCell(model, model.outputs[field]).value)),
    ).toEqual(fields.map(field => Number(result[field])));
  };
  fc.assert(fc.property(pricingInputs, checkInput), PROPERTY_OPTIONS);
});

test('getValues gives the cached values of the build at another price', () => {
  const checkInput = (input, price) => {
    const expectedValues = createModel(editBuild(input, { price })).cells.map(
      cell => expect.closeTo(Number(cell.value), 8),
    );
    expect(createModel(input).getValues(price).map(Number)).toEqual(
      expectedValues,
    );
  };
  fc.assert(
    fc.property(pricingInputs, createAmountArbitrary(10, 900), checkInput),
    PROPERTY_OPTIONS,
  );
});
