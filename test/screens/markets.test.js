import { act, screen } from '@testing-library/react-native';
import { NEW_YORK_EXAMPLE, UK_EXAMPLE, UK_MARKET } from '../helpers/examples';
import { readFooterPrices } from '../helpers/footer';
import {
  listMarketNames,
  openMarketSelector,
  selectMenuAction,
} from '../helpers/markets';
import {
  chooseOption,
  enterText,
  openTab,
  pressControl,
  renderApp,
  restartApp,
  selectOption,
} from '../helpers/renderApp';

const THREE_MARKETS = {
  isPro: true,
  markets: [
    { ...UK_MARKET, name: 'London' },
    { country: 'UK', name: 'Leeds', gpPercent: '50' },
    { country: 'IE', name: 'Dublin' },
  ],
  build: UK_EXAMPLE.build,
};

async function renderMarketsTab(options = THREE_MARKETS) {
  const services = await renderApp(options);
  await openTab('Markets');
  return services;
}

describe('the market selector', () => {
  test("shows the build's price in each market", async () => {
    await renderApp(THREE_MARKETS);

    await openMarketSelector();

    expect(screen.getByText('£11.81')).toBeOnTheScreen();
    expect(screen.getByText('£18.89')).toBeOnTheScreen();
  });

  test('says which exchange rate a market lacks', async () => {
    await renderApp(THREE_MARKETS);

    await openMarketSelector();

    expect(screen.getByText('No GBP → EUR rate yet')).toBeOnTheScreen();
  });

  test('reprices the build with one tap', async () => {
    await renderApp(THREE_MARKETS);
    await openMarketSelector();

    await selectOption(/Leeds/);

    expect(readFooterPrices()).toEqual(['£94.45', '£7.87', '£18.89']);
  });

  test('moves the build into a market created from it', async () => {
    await renderApp(THREE_MARKETS);
    await openMarketSelector();
    await pressControl(/New market/);
    await chooseOption('Country', 'United Kingdom');
    enterText('Name', 'Bristol');

    await pressControl('Create market');

    expect(screen.getByText('Bristol · In-country')).toBeOnTheScreen();
  });

  test('asks for Pro before Compare', async () => {
    await renderApp(UK_EXAMPLE);
    await openMarketSelector();

    await pressControl(/Compare/);

    expect(
      screen.getByRole('button', { name: /Unlock Pro/ }),
    ).toBeOnTheScreen();
  });
});

describe('the Markets tab', () => {
  test('offers a new market when there is none', async () => {
    await renderMarketsTab({});

    expect(screen.getByText('No markets yet')).toBeOnTheScreen();
  });

  test("marks the build's market", async () => {
    await renderMarketsTab();

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
      'Price in London',
    );
  });

  test('shows a price edited while another tab was focused', async () => {
    await renderMarketsTab();
    await openTab('Build');
    enterText('Price', '120');

    await openTab('Markets');

    expect(screen.getByText('£30.89')).toBeOnTheScreen();
  });

  test('badges an estimate', async () => {
    await renderMarketsTab({
      isPro: true,
      markets: [{ country: 'US', state: 'IA' }],
      build: {
        category: 'spirits',
        productType: 'gin',
        abv: '40',
        price: '99',
      },
    });

    expect(screen.getByText('Estimate')).toBeOnTheScreen();
  });

  test('leaves the build in its market when another is created', async () => {
    await renderMarketsTab();
    await pressControl('New market');
    await chooseOption('State', 'Florida');

    await pressControl('Create market');

    expect(listMarketNames()).toEqual(['London', 'Leeds', 'Dublin', 'Florida']);
    expect(screen.getByLabelText('Price in London')).toBeChecked();
  });

  test('asks before a half-entered market is discarded', async () => {
    await renderMarketsTab();
    await pressControl('New market');
    enterText('Name', 'Bristol');

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('keeps a new order after a restart', async () => {
    const services = await renderMarketsTab();
    await pressControl('Reorder Dublin');
    await pressControl(/Move up/);

    await restartApp(services);
    await openTab('Markets');

    expect(listMarketNames()).toEqual(['London', 'Dublin', 'Leeds']);
  });

  test('Price here shows the build in that market', async () => {
    await renderMarketsTab();

    await selectMenuAction('Leeds', 'Price here');

    expect(readFooterPrices()[2]).toBe('£18.89');
  });

  test('a duplicate gives the same price as its original', async () => {
    await renderMarketsTab();

    await selectMenuAction('Leeds', 'Duplicate');

    expect(listMarketNames()).toContain('Leeds copy');
    expect(screen.getAllByText('£18.89')).toHaveLength(2);
  });

  test('Delete removes the market', async () => {
    await renderMarketsTab();

    await selectMenuAction('Leeds', 'Delete');

    expect(listMarketNames()).toEqual(['London', 'Dublin']);
  });

  test('Undo restores a deleted market at its index', async () => {
    await renderMarketsTab();
    await selectMenuAction('Leeds', 'Delete');

    await pressControl('Undo');

    expect(listMarketNames()).toEqual(['London', 'Leeds', 'Dublin']);
  });

  test("Undo returns the build to its market's currency and rate", async () => {
    await renderMarketsTab({
      ...NEW_YORK_EXAMPLE,
      isPro: true,
      markets: [...NEW_YORK_EXAMPLE.markets, UK_MARKET],
    });
    await selectMenuAction('New York', 'Delete');

    await pressControl('Undo');
    await openTab('Build');

    expect(readFooterPrices()).toEqual(['$200.23', '$16.69', '$24.90']);
  });
});

describe('losing Pro', () => {
  const setProState = (services, state) =>
    act(async () => services.billing.pushState(state));

  test('hides every market but the first, and says so', async () => {
    const services = await renderMarketsTab();

    await setProState(services, 'notOwned');

    expect(listMarketNames()).toEqual(['London']);
    expect(screen.getByText(/2 more markets are saved/)).toBeOnTheScreen();
  });

  test('deletes nothing: every market returns with Pro', async () => {
    const services = await renderMarketsTab();
    await setProState(services, 'notOwned');
    await restartApp(services);
    await openTab('Markets');

    await setProState(services, 'owned');

    expect(listMarketNames()).toEqual(['London', 'Leeds', 'Dublin']);
    expect(screen.getByText('£18.89')).toBeOnTheScreen();
  });
});
