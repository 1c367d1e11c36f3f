import { act, screen } from '@testing-library/react-native';
import { UK_EXAMPLE } from '../helpers/examples';
import {
  listMarketNames,
  openMarketSelector,
  selectMenuAction,
} from '../helpers/markets';
import {
  openTab,
  pressControl,
  renderApp,
  restartApp,
} from '../helpers/renderApp';

async function addFromMarketsTab() {
  await openTab('Markets');
  await pressControl('New market');
}

async function addFromSelector() {
  await openMarketSelector();
  await pressControl(/New market/);
}

async function addByDuplicating() {
  await openTab('Markets');
  await selectMenuAction('United Kingdom', 'Duplicate');
}

describe.each([
  ['from the Markets tab', addFromMarketsTab],
  ['from the market selector', addFromSelector],
  ['by duplicating', addByDuplicating],
])('adding a second market on the free tier %s', (_, addMarket) => {
  test('opens the upgrade sheet', async () => {
    await renderApp(UK_EXAMPLE);

    await addMarket();

    expect(screen.getByText('Unlimited markets')).toBeOnTheScreen();
  });

  test('saves nothing', async () => {
    const services = await renderApp(UK_EXAMPLE);

    await addMarket();

    // Pro would reveal a market that was saved but hidden.
    await act(async () => services.billing.pushState('owned'));
    await restartApp(services);
    await openTab('Markets');
    expect(listMarketNames()).toEqual(['United Kingdom']);
  });
});
