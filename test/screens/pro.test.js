import { act, screen } from '@testing-library/react-native';
import { NO_PRICES, readFooterPrices } from '../helpers/footer';
import { pressControl, renderApp, restartApp } from '../helpers/renderApp';

// The North Carolina ABC Commission's own example, which needs Pro.
const CONTROL_STATE_BUILD = {
  markets: [{ country: 'US', state: 'NC' }],
  build: {
    category: 'spirits',
    productType: 'gin',
    abv: '40',
    price: '150.27',
  },
};
const STATE_PRICE = '$23.95';

const readShelfPrice = () => readFooterPrices()[2];
const pressPurchase = () => pressControl('Unlock Pro for $49.99');

async function openUpgradeSheet() {
  const services = await renderApp(CONTROL_STATE_BUILD);
  await pressControl('Unlock Pro');
  return services;
}

test('a control-state build has no price without Pro', async () => {
  await renderApp(CONTROL_STATE_BUILD);
  expect(readFooterPrices()).toEqual(NO_PRICES);
});

test('the upgrade sheet describes the feature that was tapped', async () => {
  await renderApp(CONTROL_STATE_BUILD);
  await pressControl('Deals');
  expect(screen.getByText(/^Add two case deals/)).toBeOnTheScreen();
});

test('a purchase unlocks Pro and closes the sheet', async () => {
  await openUpgradeSheet();
  await pressPurchase();
  expect(readShelfPrice()).toBe(STATE_PRICE);
});

test('a cancelled purchase leaves Pro off without an error', async () => {
  const { billing } = await openUpgradeSheet();
  billing.setPurchaseOutcome('cancelled');
  await pressPurchase();
  expect(screen.queryByText(/could not/)).toBeNull();
  await pressControl('Close');
  expect(readShelfPrice()).toBeNull();
});

test('a failed purchase is reported and leaves Pro off', async () => {
  const { billing } = await openUpgradeSheet();
  billing.setReachable(false);
  await pressPurchase();
  expect(screen.getByText(/could not complete the purchase/)).toBeOnTheScreen();
  await pressControl('Close');
  expect(readShelfPrice()).toBeNull();
});

test('a pending purchase unlocks Pro only once it is approved', async () => {
  const { billing } = await openUpgradeSheet();
  billing.setPurchaseOutcome('pending');
  await pressPurchase();
  expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen();
  act(() => billing.pushState('owned'));
  expect(readShelfPrice()).toBe(STATE_PRICE);
});

test('restoring an earlier purchase unlocks Pro', async () => {
  const { billing } = await openUpgradeSheet();
  billing.setState('owned');
  await pressControl('Restore purchase');
  expect(readShelfPrice()).toBe(STATE_PRICE);
});

test('restoring says so when the account has no purchase', async () => {
  await openUpgradeSheet();
  await pressControl('Restore purchase');
  expect(screen.getByText(/has not bought Pro/)).toBeOnTheScreen();
});

test('Pro holds through a restart while the store is unreachable', async () => {
  const services = await openUpgradeSheet();
  await pressPurchase();
  services.billing.setReachable(false);
  await restartApp(services);
  expect(readShelfPrice()).toBe(STATE_PRICE);
});

test('a refund ends Pro', async () => {
  const { billing } = await renderApp({ ...CONTROL_STATE_BUILD, isPro: true });
  act(() => billing.pushState('notOwned'));
  expect(readShelfPrice()).toBeNull();
});
