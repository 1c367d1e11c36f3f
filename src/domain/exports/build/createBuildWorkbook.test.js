import {
  createPricingInput,
  createTextContext,
  readAllText,
} from '../../../../test/helpers/documents';
import {
  NEW_YORK_EXAMPLE,
  UK_EXAMPLE,
} from '../../../../test/helpers/examples';
import {
  changeInputs,
  CONTROL_STATES,
  createVariedInputs,
} from '../../../../test/helpers/variedBuilds';
import {
  enterInputs,
  findLabelledCell,
  listResultPrices,
  readPrices,
  readWorkbook,
  recalculateWorkbook,
} from '../../../../test/helpers/workbooks';
import { priceBuild } from '../../pricing';
import { createBuildWorkbook } from './createBuildWorkbook';

const text = createTextContext();

async function openWorkbook(input) {
  const file = await createBuildWorkbook(input, text);
  const workbook = readWorkbook(file.bytes);
  return { file, workbook, sheet: workbook.Sheets.Build };
}

const openExample = example => openWorkbook(createPricingInput(example));

describe('varied builds', () => {
  const inputs = createVariedInputs();
  const getExpectedPrices = input => listResultPrices(priceBuild(input));
  let workbooks;

  beforeAll(async () => {
    workbooks = await Promise.all(inputs.map(openWorkbook));
  });

  test('include at least 200 builds and all nine control states', () => {
    const states = inputs.map(input => priceBuild(input).controlState);
    expect(inputs.length).toBeGreaterThanOrEqual(200);
    expect(CONTROL_STATES).toHaveLength(9);
    expect(states).toEqual(expect.arrayContaining(CONTROL_STATES));
  });

  test('have the prices of the app as cached values', () => {
    const prices = workbooks.map(({ file }) =>
      readPrices(readWorkbook(file.bytes).Sheets.Build),
    );
    expect(prices).toEqual(inputs.map(getExpectedPrices));
  });

  test('recalculate to the prices of the app', () => {
    const prices = workbooks.map(({ file }) => {
      const workbook = readWorkbook(file.bytes);
      recalculateWorkbook(workbook);
      return readPrices(workbook.Sheets.Build);
    });
    expect(prices).toEqual(inputs.map(getExpectedPrices));
  });

  test('follow the app when the price, FX rate, margin and GP change', () => {
    const changedInputs = inputs.map(changeInputs);
    const prices = workbooks.map(({ workbook, sheet }, index) => {
      enterInputs(sheet, changedInputs[index]);
      recalculateWorkbook(workbook);
      return readPrices(sheet);
    });
    expect(prices).toEqual(changedInputs.map(getExpectedPrices));
  });
});

test('formats each amount in its own currency', async () => {
  const { sheet } = await openExample(NEW_YORK_EXAMPLE);
  expect(findLabelledCell(sheet, /^Ex-cellars price/).w).toBe('€8.40');
  expect(findLabelledCell(sheet, 'Case price').w).toBe('$200.23');
});

test('sets column widths', async () => {
  const { sheet } = await openExample(UK_EXAMPLE);
  expect(sheet['!cols'].map(({ width }) => width)).toEqual([48, 16, 84]);
});

test('names the rate bands that are fixed at export', async () => {
  const { file } = await openExample(UK_EXAMPLE);
  expect(readAllText(file)).toMatch(
    /Rate bands fixed at export.*• Alcohol duty: .*8\.5%/is,
  );
});

test('carries the estimate badge', async () => {
  const { sheet } = await openExample({
    markets: [{ country: 'US', state: 'IA', gpPercent: '25' }],
    build: { category: 'spirits', productType: 'gin', abv: '40', price: '120' },
  });
  expect(sheet.A2.v).toMatch(/Estimate$/);
});
