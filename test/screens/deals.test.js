import { act, screen } from '@testing-library/react-native';
import { NEW_YORK_EXAMPLE } from '../helpers/examples';
import { enterText, pressControl, renderApp } from '../helpers/renderApp';

const DEAL = { minCases: 5, discountPerCase: '12' };

async function openDeals(deals) {
  const services = await renderApp({
    ...NEW_YORK_EXAMPLE,
    isPro: true,
    build: { ...NEW_YORK_EXAMPLE.build, deals },
  });
  await pressControl('Deals');
  return services;
}

test('a new deal shows its case, bottle and shelf prices', async () => {
  await openDeals([]);
  await pressControl('Add a deal');
  enterText('Deal 1: Minimum order', '5');
  enterText('Deal 1: Discount', '12');
  for (const price of ['$188.23', '$15.69', '$23.41']) {
    expect(screen.getByText(price)).toBeOnTheScreen();
  }
});

// 30% of $200.23 is $60.07, less the $12 discount.
test('a deal shows the margin left', async () => {
  await openDeals([DEAL]);
  expect(screen.getByText('$48.07 / case')).toBeOnTheScreen();
  expect(screen.getByText('25.5%')).toBeOnTheScreen();
});

test('a deal deeper than the margin is marked as below cost', async () => {
  await openDeals([{ ...DEAL, discountPerCase: '70' }]);
  expect(screen.getByText('Below cost')).toBeOnTheScreen();
});

test('a fractional case count shows an error and no deal price', async () => {
  await openDeals([DEAL]);
  enterText('Deal 1: Minimum order', '2.5');
  expect(screen.getByText('Enter a whole number')).toBeOnTheScreen();
  expect(screen.queryByText('$188.23')).toBeNull();
});

test('a third deal cannot be added', async () => {
  await openDeals([DEAL, { minCases: 10, discountPerCase: '20' }]);
  expect(screen.queryByRole('button', { name: 'Add a deal' })).toBeNull();
});

test('Undo brings back a removed deal', async () => {
  await openDeals([DEAL]);
  await pressControl('Remove deal 1');
  await pressControl('Undo');
  expect(screen.getByText('$188.23')).toBeOnTheScreen();
});

test('losing Pro locks the open screen', async () => {
  const { billing } = await openDeals([DEAL]);
  act(() => billing.pushState('notOwned'));
  expect(screen.queryByText('$188.23')).toBeNull();
  expect(screen.getByRole('button', { name: 'Unlock Pro' })).toBeOnTheScreen();
});
