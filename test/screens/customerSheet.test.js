import { act, screen } from '@testing-library/react-native';
import { readCsv, TIERED_MARKET } from '../helpers/documents';
import { NEW_YORK_EXAMPLE, UK_EXAMPLE, UK_MARKET } from '../helpers/examples';
import { addPriceList } from '../helpers/priceLists';
import {
  chooseOption,
  enterText,
  pressControl,
  renderApp,
  restartApp,
  selectOption,
} from '../helpers/renderApp';

const WITH_LIST = { seed: stores => addPriceList(stores) };

async function showCustomerSheet() {
  await pressControl('Share or print');
  await pressControl(/^Customer sheet/);
}

async function openSheet(options) {
  const services = await renderApp({
    ...NEW_YORK_EXAMPLE,
    isPro: true,
    ...options,
  });
  await showCustomerSheet();
  return services;
}

async function exportRows({ share }) {
  await pressControl('Send');
  await pressControl(/^CSV/);
  return readCsv(share.sharedFiles.at(-1).bytes);
}

async function exportProductNames(services) {
  const rows = await exportRows(services);
  return rows
    .slice(
      1,
      rows.findIndex(([name]) => name === ''),
    )
    .map(([name]) => name);
}

const toggleCheckbox = name => pressControl(name, 'checkbox');

test('needs Pro', async () => {
  await openSheet({ isPro: false });
  expect(screen.getByRole('button', { name: /^Unlock Pro/ })).toBeOnTheScreen();
});

test('says where products come from when there are none', async () => {
  await openSheet({ build: {} });
  expect(screen.getByText('No products yet')).toBeOnTheScreen();
});

test('cannot be sent without a product', async () => {
  await openSheet();
  await toggleCheckbox(/^Sancerre 2025/);
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('adds one product of a price list', async () => {
  const services = await openSheet(WITH_LIST);
  await pressControl(/Spring offer/);
  await toggleCheckbox(/^Crémant Brut/);
  await pressControl('Done');
  expect(await exportProductNames(services)).toEqual([
    'Sancerre 2025',
    'Crémant Brut',
  ]);
});

test('does not state an ABV that the import assumed', async () => {
  const services = await openSheet(WITH_LIST);
  await pressControl(/Spring offer/);
  await toggleCheckbox(/^Crémant Brut/);
  await pressControl('Done');
  const rows = await exportRows(services);
  expect(rows[2].slice(0, 4)).toEqual(['Crémant Brut', '6', '750', '']);
});

test('selects all the matches of a search', async () => {
  const services = await openSheet(WITH_LIST);
  await pressControl(/Spring offer/);
  await act(async () => enterText('Search', 'speyside'));
  await toggleCheckbox('All matches (1)');
  await pressControl('Done');
  expect(await exportProductNames(services)).toEqual([
    'Sancerre 2025',
    'Speyside Single Malt',
  ]);
});

test('counts the rows of a list that cannot be offered', async () => {
  await openSheet(WITH_LIST);
  expect(screen.getByText(/1 more row has an error/)).toBeOnTheScreen();
});

test('reprices the products in another market', async () => {
  const services = await openSheet({
    markets: [
      { ...UK_MARKET, name: 'Trade', wholesaleMarginPercent: '30' },
      UK_MARKET,
    ],
    build: UK_EXAMPLE.build,
  });
  await chooseOption('Market', 'Trade');
  const [, tradeRow] = await exportRows(services);
  await chooseOption('Market', 'United Kingdom');
  const [, costRow] = await exportRows(services);
  expect([tradeRow[4], costRow[4]]).toEqual(['134.93', '94.45']);
});

test('has a column for each chosen price', async () => {
  const services = await openSheet({ markets: [TIERED_MARKET] });
  await toggleCheckbox('Shelf (Independent)');
  await toggleCheckbox('Wine list');
  const [headers] = await exportRows(services);
  expect(headers.slice(4, -1)).toEqual([
    'Case',
    'Bottle',
    'Shelf (Chain)',
    'Wine list',
  ]);
});

test('exports the customer, the end date and the note', async () => {
  const services = await openSheet();
  enterText('Customer', 'Corner Bottle Shop');
  enterText('Note', 'Free delivery');
  await pressControl(/^Valid until/);
  await pressControl('Next month');
  await selectOption('28 Feb 2027');
  expect(await exportRows(services)).toEqual(
    expect.arrayContaining([
      ['Prepared for', 'Corner Bottle Shop'],
      ['Valid until', '28 Feb 2027'],
      ['Free delivery'],
    ]),
  );
});

test('remembers the business name', async () => {
  const services = await openSheet();
  enterText('Your business', 'Harbor Wine Imports');
  await restartApp(services);
  await showCustomerSheet();
  expect(screen.getByLabelText('Your business')).toHaveDisplayValue(
    'Harbor Wine Imports',
  );
});

test('asks before discarding a typed note', async () => {
  await openSheet();
  enterText('Note', 'Free delivery');
  await pressControl('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('warns when the case price is the cost', async () => {
  await openSheet(UK_EXAMPLE);
  expect(screen.getByText('This market adds no margin')).toBeOnTheScreen();
});

describe('a product without a price in the market', () => {
  const options = {
    ...WITH_LIST,
    build: { ...NEW_YORK_EXAMPLE.build, fxRate: null },
  };

  test('is explained on the screen', async () => {
    await openSheet(options);
    await pressControl('See why');
    expect(screen.getByText('No EUR → USD rate yet')).toBeOnTheScreen();
  });

  test('stays on the sheet as "Price on request"', async () => {
    const [, row] = await exportRows(await openSheet(options));
    expect([row[0], row.at(-1)]).toEqual(['Sancerre 2025', 'Price on request']);
  });

  test('can be taken off the sheet', async () => {
    await openSheet(options);
    await pressControl('See why');
    await pressControl('Take off the sheet');
    expect(screen.getByText('0 products')).toBeOnTheScreen();
  });
});

test('takes a missing exchange rate by hand when offline', async () => {
  const services = await openSheet({
    markets: [UK_MARKET, ...NEW_YORK_EXAMPLE.markets],
    build: { price: '60', buyCurrency: 'USD', originCountry: 'FR' },
  });
  await chooseOption('Market', 'United Kingdom');
  await pressControl('See why');
  await pressControl('Get the daily rate');
  enterText('USD → GBP', '1');
  await pressControl('Use this rate');
  const [, row] = await exportRows(services);
  expect(row[4]).toBe('94.45');
});

test('a history product takes a newer exchange rate, which the form names', async () => {
  await openSheet({
    seed(stores) {
      stores.history.getState().saveCurrentBuild();
      stores.exchangeRates.getState().saveExchangeRate({
        from: 'EUR',
        to: 'USD',
        rate: '1.25',
        source: 'ecb',
        date: '2027-01-14',
      });
    },
  });
  await pressControl('History');
  await pressControl(/^All products/, 'checkbox');
  await pressControl('Done');
  expect(
    screen.getByText(/EUR → USD · 1\.25 · ECB · 14 Jan 2027/),
  ).toBeOnTheScreen();
});
