import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { NEW_YORK_MARKET, UK_EXAMPLE, UK_MARKET } from '../helpers/examples';
import { readFooterPrices } from '../helpers/footer';
import {
  enterText,
  openTab,
  pressControl,
  renderApp,
  restartApp,
} from '../helpers/renderApp';

const PRO_EXAMPLE = { ...UK_EXAMPLE, isPro: true };
const SAVED_PRICES = ['£94.45', '£7.87', '£11.81'];

const listProductNames = () =>
  screen
    .queryAllByRole('button', { name: /^Actions for / })
    .map(button => button.props.accessibilityLabel.replace('Actions for ', ''));
const getEntryRow = () =>
  screen.getByRole('button', { name: 'Côtes du Rhône' });
const openEntry = () => pressControl('Côtes du Rhône');

function saveBuild({ build, history }, fields) {
  build.getState().updateBuild(fields);
  history.getState().saveCurrentBuild();
}

/** `afterSaving(stores)` runs once the two entries exist. */
async function openHistory({ afterSaving, ...options } = {}) {
  const services = await renderApp({
    ...PRO_EXAMPLE,
    ...options,
    seed(stores) {
      saveBuild(stores, { productName: 'Côtes du Rhône' });
      saveBuild(stores, { productName: 'Rioja', price: '72' });
      afterSaving?.(stores);
    },
  });
  await openTab('History');
  return services;
}

function deleteFirstMarket({ markets }) {
  markets.getState().deleteMarket(markets.getState().markets[0].id);
}

describe('saving', () => {
  test('Save adds the build to history', async () => {
    await renderApp(PRO_EXAMPLE);
    await pressControl('Save');
    await openTab('History');
    expect(listProductNames()).toEqual(['Untitled product']);
  });

  test('Save says why a build with no price is not saved', async () => {
    await renderApp({ markets: [UK_MARKET], isPro: true });
    await pressControl('Save');
    expect(screen.getByText(/^Not saved\. Enter your cost/)).toBeOnTheScreen();
  });

  test('Save opens the upgrade sheet without Pro', async () => {
    await renderApp(UK_EXAMPLE);
    await pressControl('Save');
    expect(screen.getByText(/^Every build saves itself/)).toBeOnTheScreen();
  });

  test('going to the background saves the last edit at once', async () => {
    AppState.addEventListener.mockClear();
    await renderApp(PRO_EXAMPLE);
    await openTab('History');
    await openTab('Build');
    enterText('Product name', 'Rioja');
    act(() =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) =>
        listener('background'),
      ),
    );
    await openTab('History');
    expect(listProductNames()).toEqual(['Rioja']);
  });
});

describe('the list', () => {
  test('shows the newest entry first', async () => {
    await openHistory();
    expect(listProductNames()).toEqual(['Rioja', 'Côtes du Rhône']);
  });

  test('is searched without regard to accents', async () => {
    await openHistory();
    enterText('Search product or market', 'rhone');
    expect(listProductNames()).toEqual(['Côtes du Rhône']);
  });

  test('is searched by market', async () => {
    await openHistory();
    enterText('Search product or market', 'rioja kingdom');
    expect(listProductNames()).toEqual(['Rioja']);
  });

  test('is searched to its oldest entry', async () => {
    await openHistory({
      afterSaving(stores) {
        for (let index = 0; index < 300; index += 1) {
          saveBuild(stores, { productName: `Lot ${index}` });
        }
      },
    });
    enterText('Search product or market', 'rhone');
    expect(
      await screen.findByText('Côtes du Rhône', {}, { timeout: 20_000 }),
    ).toBeOnTheScreen();
  });

  test('is hidden when Pro is lost', async () => {
    const { billing } = await openHistory();
    act(() => billing.pushState('notOwned'));
    expect(listProductNames()).toEqual([]);
  });
});

describe('opening an entry', () => {
  test('restores its build', async () => {
    await openHistory();
    await openEntry();
    expect(readFooterPrices()).toEqual(SAVED_PRICES);
  });

  test('says when today’s rates give the same price', async () => {
    await openHistory();
    await openEntry();
    expect(
      screen.getByText('Restored. Still £11.81 at today’s rates.'),
    ).toBeOnTheScreen();
  });

  test('shows the new price after a duty change', async () => {
    const services = await openHistory();
    services.clock.setNow(new Date('2027-02-01T12:00:00'));
    await restartApp(services);
    await openTab('History');
    await openEntry();
    expect(
      screen.getByText(/^Duty or tax rates have changed/),
    ).toBeOnTheScreen();
    expect(screen.getByText('£12.00')).toBeOnTheScreen();
  });

  test('attributes a new price to an edit of the market', async () => {
    await openHistory({
      afterSaving({ markets }) {
        const [market] = markets.getState().markets;
        markets.getState().saveMarket({ ...market, priceEnding: '99' });
      },
    });
    await openEntry();
    expect(
      screen.getByText(/has been edited.*rates make no difference/),
    ).toBeOnTheScreen();
  });

  test('can restore its deleted market', async () => {
    await openHistory({
      markets: [UK_MARKET, NEW_YORK_MARKET],
      afterSaving: deleteFirstMarket,
    });
    await openEntry();
    await pressControl('Restore the market');
    expect(readFooterPrices()).toEqual(SAVED_PRICES);
  });

  test('restores its market when no market is left', async () => {
    await openHistory({ afterSaving: deleteFirstMarket });
    await openEntry();
    expect(readFooterPrices()).toEqual(SAVED_PRICES);
  });
});

describe('deleting an entry', () => {
  async function deleteFromActionSheet() {
    await pressControl('Actions for Côtes du Rhône');
    await pressControl('Delete');
  }

  test('works from the row’s action button', async () => {
    await openHistory();
    await deleteFromActionSheet();
    expect(listProductNames()).toEqual(['Rioja']);
  });

  test('works from a screen reader’s action', async () => {
    await openHistory();
    fireEvent(getEntryRow(), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    expect(listProductNames()).toEqual(['Rioja']);
  });

  test('is undone to the same position', async () => {
    await openHistory();
    await deleteFromActionSheet();
    await pressControl('Undo');
    expect(listProductNames()).toEqual(['Rioja', 'Côtes du Rhône']);
  });
});
