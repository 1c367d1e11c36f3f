import { screen } from '@testing-library/react-native';
import { createTier } from '../../src/domain/pricing';
import { NEW_YORK_EXAMPLE, UK_EXAMPLE, UK_MARKET } from '../helpers/examples';
import { readFooterPrices } from '../helpers/footer';
import {
  chooseOption,
  enterText,
  pressControl,
  renderApp,
  selectOption,
} from '../helpers/renderApp';

const NORTH_CAROLINA = {
  markets: [{ country: 'US', state: 'NC' }],
  build: {
    category: 'spirits',
    productType: 'gin',
    abv: '40',
    price: '150.27',
  },
};

const readShelfPrice = () => readFooterPrices()[2];

async function enterTarget(options, price, label = 'Target shelf price') {
  await renderApp(options);
  await pressControl('Target');
  enterText(label, price);
}

// £15.50 ÷ 1.2 VAT × 0.8 × 12 bottles − £34.4475 duty = £89.55.
test('shows the payable FOB beside today’s', async () => {
  await enterTarget(UK_EXAMPLE, '15.50');
  expect(screen.getByText('£89.55')).toBeOnTheScreen();
  expect(screen.getByText('£60.00')).toBeOnTheScreen();
});

test('solves for the FOB of a build that has no cost yet', async () => {
  await enterTarget({ markets: [UK_MARKET] }, '14.99');
  await pressControl('Apply this cost');
  expect(readShelfPrice()).toBe('£14.99');
});

test('applying a margin reaches the target', async () => {
  await enterTarget(NEW_YORK_EXAMPLE, '22.99');
  await selectOption('Margin');
  await pressControl('Apply this margin');
  expect(readShelfPrice()).toBe('$22.99');
});

test('applying a depletion allowance reaches the target', async () => {
  await enterTarget(NEW_YORK_EXAMPLE, '22.99');
  await selectOption('Depletion');
  await pressControl('Apply this allowance');
  expect(readShelfPrice()).toBe('$22.99');
});

test('Undo restores the margin of the market', async () => {
  await enterTarget(NEW_YORK_EXAMPLE, '22.99');
  await selectOption('Margin');
  await pressControl('Apply this margin');
  await pressControl('Undo');
  expect(readShelfPrice()).toBe('$24.90');
});

test('solves to the list price in wine-list mode', async () => {
  const options = { markets: [UK_MARKET], build: { outlet: 'list' } };
  await enterTarget(options, '36', 'Target list price');
  await pressControl('Apply this cost');
  expect(readShelfPrice()).toBe('£36.00');
});

test('solves to the price of the chosen tier', async () => {
  const gpTiers = ['20', '40'].map(gpPercent => createTier({ gpPercent }));
  await enterTarget({ markets: [{ country: 'UK', gpTiers }] }, '16');
  await chooseOption('Tier', '40% GP');
  await pressControl('Apply this cost');
  expect(readShelfPrice()).toBe('£12.00');
});

test('a target under the fixed costs gives the lowest reachable price', async () => {
  await enterTarget(UK_EXAMPLE, '3.99');
  expect(
    screen.getByText(/lowest reachable price is £4\.31/),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Apply this cost' }),
  ).toBeDisabled();
});

test('a target that the price ending rules out names the nearest price below', async () => {
  await enterTarget(
    { markets: [{ ...UK_MARKET, priceEnding: '99' }] },
    '14.50',
  );
  expect(screen.getByText(/£13\.99 is the nearest below it/)).toBeOnTheScreen();
});

test('a price point becomes the target when tapped', async () => {
  await renderApp(UK_EXAMPLE);
  await pressControl('Target');
  await pressControl('£9.99');
  await pressControl('Apply this cost');
  expect(readShelfPrice()).toBe('£9.99');
});

test('a build with no exchange rate says what is missing', async () => {
  const build = { ...NEW_YORK_EXAMPLE.build, fxRate: null };
  await renderApp({ ...NEW_YORK_EXAMPLE, build });
  await pressControl('Target');
  expect(screen.getByText('No price yet')).toBeOnTheScreen();
});

test('solves in a control state with Pro', async () => {
  await enterTarget({ ...NORTH_CAROLINA, isPro: true }, '29.95');
  await pressControl('Apply this cost');
  expect(readShelfPrice()).toBe('$29.95');
});

test('is locked in a control state without Pro', async () => {
  await renderApp(NORTH_CAROLINA);
  await pressControl('Target');
  expect(screen.getByText('Control-state pricing')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Target shelf price')).toBeNull();
});
