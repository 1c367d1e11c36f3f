import { screen, within } from '@testing-library/react-native';
import { UK_MARKET } from '../helpers/examples';
import { addPriceList } from '../helpers/priceLists';
import {
  chooseOption,
  enterText,
  openTab,
  pressControl,
  renderApp,
  restartApp,
  selectOption,
} from '../helpers/renderApp';

const MARKETS = [UK_MARKET, { country: 'IE', gpPercent: '20' }];
const PRODUCT_NAME =
  /^(Rioja Crianza|Speyside Single Malt|Crémant Brut|Barolo Riserva)$/;

async function openListsTab(options) {
  const services = await renderApp({
    isPro: true,
    markets: MARKETS,
    seed: addPriceList,
    ...options,
  });
  await openTab('Lists');
  return services;
}

async function openList() {
  const services = await openListsTab();
  await pressControl(/Spring offer/);
  return services;
}

const listProductNames = () =>
  screen.getAllByText(PRODUCT_NAME).map(text => text.props.children);

describe('without Pro', () => {
  const FREE_OPTIONS = { isPro: false, markets: [UK_MARKET] };

  test('the tab says what Pro gives', async () => {
    await openListsTab(FREE_OPTIONS);
    expect(
      screen.getByText(/Price every line of a supplier’s list/),
    ).toBeOnTheScreen();
  });

  test('saved lists are kept but not shown', async () => {
    await openListsTab(FREE_OPTIONS);
    expect(screen.getByText(/saved price list is kept/)).toBeOnTheScreen();
    expect(screen.queryByText('Spring offer')).toBeNull();
  });
});

test('prices each line with its own pack, strength and type', async () => {
  await openList();
  const linePrices = ['£11.81', '£49.85', '£16.31'];
  linePrices.forEach(price =>
    expect(screen.getByText(price)).toBeOnTheScreen(),
  );
});

test('searches without accents', async () => {
  await openList();
  enterText('Search products', 'cremant');
  expect(listProductNames()).toEqual(['Crémant Brut']);
});

test('sorts by price', async () => {
  await openList();
  enterText('Search products', 'an');
  await pressControl('Sort');
  await selectOption('Highest price first');
  expect(listProductNames()).toEqual(['Crémant Brut', 'Rioja Crianza']);
});

test('filters the rows to fix', async () => {
  await openList();
  await pressControl('1 to fix', 'checkbox');
  expect(listProductNames()).toEqual(['Barolo Riserva']);
});

test('opens a row as a build with the same price', async () => {
  await openList();
  await pressControl(/Rioja Crianza/);
  await pressControl('Open as a build');
  expect(
    screen.getByRole('button', { name: 'Copy shelf price, £11.81' }),
  ).toBeOnTheScreen();
});

test('gives an error row a context menu without build actions', async () => {
  await openList();
  const menu = screen
    .getAllByTestId('contextMenu')
    .find(view => within(view).queryByText('Barolo Riserva'));
  expect(menu.props.actions.map(action => action.title)).toEqual([
    'Edit row',
    'Remove row',
  ]);
});

test('asks for an exchange rate and an origin after a move to another country, then reprices', async () => {
  await openList();
  await pressControl(/^Change market/);
  await selectOption('Ireland');
  expect(screen.getByText('3 products have no price')).toBeOnTheScreen();

  await pressControl('Change the terms');
  enterText('GBP → EUR', '1.20');
  await chooseOption('Origin, where a row has none', 'Spain');
  await pressControl('Save');
  // (60 x 1.20 + 9 L x 4.2484 excise) / 12 / 0.8 x 1.23
  expect(screen.getByText('€14.12')).toBeOnTheScreen();
});

test('keeps a corrected row after a restart', async () => {
  const services = await openList();
  await pressControl(/Barolo Riserva/);
  enterText('Cost', '150');
  await pressControl('Save row');
  await restartApp(services);
  await openTab('Lists');
  expect(screen.getByText(/^4 products/)).toBeOnTheScreen();
});

test('undoes the removal of a row', async () => {
  await openList();
  await pressControl(/Rioja Crianza/);
  await pressControl('Remove row');
  expect(screen.getByText('2 products')).toBeOnTheScreen();
  await pressControl('Undo');
  expect(screen.getByText('3 products')).toBeOnTheScreen();
});

test('undoes the deletion of a list', async () => {
  await openList();
  await pressControl('More actions');
  await pressControl('Delete list');
  expect(screen.getByText('Price a whole list at once')).toBeOnTheScreen();
  await pressControl('Undo');
  expect(screen.getByText('Spring offer')).toBeOnTheScreen();
});

test('asks before discarding edited terms', async () => {
  await openList();
  await pressControl('Terms');
  enterText('Freight', '4');
  await pressControl('Close');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Freight')).toHaveDisplayValue('4');
});
