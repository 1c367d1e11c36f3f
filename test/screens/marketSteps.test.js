import { screen } from '@testing-library/react-native';
import { NEW_YORK_EXAMPLE, UK_EXAMPLE } from '../helpers/examples';
import { readFooterPrices } from '../helpers/footer';
import { openMarketEditor, selectMenuAction } from '../helpers/markets';
import {
  chooseOption,
  enterText,
  pressControl,
  renderApp,
  selectOption,
} from '../helpers/renderApp';

const readCasePrice = () => readFooterPrices()[0];

async function renderEditor(options = UK_EXAMPLE) {
  await renderApp(options);
  await openMarketEditor();
}

async function addStep(kind, amount) {
  await pressControl('Add a step');
  await pressControl(new RegExp(`^${kind}`));
  enterText('Amount', amount);
}

// The UK example's case price is £94.4475: £60 plus £34.4475 of duty.
test.each([
  ['Markup', '25', '£118.06'],
  ['Margin', '25', '£125.93'],
  ['Freight', '5', '£99.45'],
])('a %s step of %s gives a case price of %s', async (kind, amount, price) => {
  await renderEditor();

  await addStep(kind, amount);

  expect(readCasePrice()).toBe(price);
});

test('a margin step states the markup that it equals', async () => {
  await renderEditor();

  await addStep('Margin', '20');

  expect(screen.getByText(/20% equals a markup of 25%/)).toBeOnTheScreen();
});

test('a markup can be switched to a margin', async () => {
  await renderEditor();
  await addStep('Markup', '25');

  await selectOption('Margin');

  expect(readCasePrice()).toBe('£125.93');
});

test('a step can be charged per bottle', async () => {
  await renderEditor();
  await addStep('Tax or fee', '0,50');

  await chooseOption('Charged', 'per bottle');

  expect(readCasePrice()).toBe('£100.45');
});

test('a markup moved to the start excludes the duty', async () => {
  await renderEditor();
  await addStep('Markup', '25');

  await chooseOption('Position', 'First');

  expect(readCasePrice()).toBe('£109.45');
});

test('a step moves with its handle', async () => {
  await renderEditor();
  enterText('Wholesale margin', '50');
  await addStep('Tax or fee', '10');
  await pressControl('Done');

  await pressControl('Reorder Tax or fee');
  await pressControl(/Move down/);

  expect(readCasePrice()).toBe('£198.90');
});

test('a step that is closed without an amount is not kept', async () => {
  await renderEditor();
  await addStep('Markup', '');

  await pressControl('Done');

  expect(screen.queryByText('Markup')).toBeNull();
});

test('a removed step is no longer charged', async () => {
  await renderEditor();

  await selectMenuAction('Alcohol duty', 'Remove step');

  expect(readCasePrice()).toBe('£60.00');
});

test("the build's freight step cannot be removed", async () => {
  await renderEditor();

  await pressControl(/^Freight/);

  expect(screen.queryByText('Remove step')).toBeNull();
});

test('a rate step shows when its source was checked', async () => {
  await renderEditor();

  await pressControl(/^Alcohol duty/);

  expect(screen.getByText('Last checked')).toBeOnTheScreen();
});

test('a missing rate can be entered from the preview', async () => {
  await renderEditor({
    ...NEW_YORK_EXAMPLE,
    build: { ...NEW_YORK_EXAMPLE.build, originCountry: 'LB' },
  });

  await pressControl('Enter rate');
  enterText('Your rate', '0');
  await pressControl('Save rate');

  expect(readCasePrice()).toBe('$184.89');
});

test('a rate step opens while another step is not a number', async () => {
  await renderEditor();
  enterText('Wholesale margin', '1,2,');

  await pressControl(/^Alcohol duty/);

  expect(screen.getByText('Last checked')).toBeOnTheScreen();
});

test('a rate step stays closed while a state amount is not a number', async () => {
  await renderEditor({
    isPro: true,
    markets: [{ country: 'US', state: 'UT' }],
    build: { price: '100' },
  });
  enterText('State freight and handling', '1,2,');

  await pressControl(/^Federal excise/);

  expect(screen.getByText(/need a valid value first/)).toBeOnTheScreen();
});
