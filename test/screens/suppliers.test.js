import { screen } from '@testing-library/react-native';
import { createStores } from '../../src/stores/createStores';
import { createSupplier } from '../../src/stores/createSuppliersStore';
import { NEW_YORK_EXAMPLE, NEW_YORK_MARKET } from '../helpers/examples';
import { readFooterPrices } from '../helpers/footer';
import {
  enterText,
  pressControl,
  renderApp,
  selectOption,
} from '../helpers/renderApp';

// The terms of NEW_YORK_EXAMPLE.
const SUPPLIER = createSupplier({
  name: 'Caves de Loire',
  basis: 'EXW',
  currency: 'EUR',
  freightToPort: '3',
  discounts: ['5', '2'],
  tariffOrigin: 'FR',
  columnMapping: { price: 2 },
});
const EXAMPLE_PRICES = ['$200.23', '$16.69', '$24.90'];

const readStoredSuppliers = services =>
  createStores(services).suppliers.getState().suppliers;
const openSupplierSheet = () => pressControl(/^Supplier: /);

function renderWithSupplier() {
  return renderApp({
    isPro: true,
    markets: [NEW_YORK_MARKET],
    build: {
      price: '8.40',
      priceUnit: 'bottle',
      abv: '13',
      freightPerCase: '12',
    },
    seed({ suppliers, exchangeRates }) {
      suppliers.getState().saveSupplier(SUPPLIER);
      exchangeRates.getState().saveExchangeRate({
        from: 'EUR',
        to: 'USD',
        rate: '1.17',
        source: 'manual',
      });
    },
  });
}

async function openSupplierList() {
  const services = await renderWithSupplier();
  await openSupplierSheet();
  await pressControl('Manage suppliers');
  return services;
}

async function openSupplierEditor() {
  const services = await openSupplierList();
  await pressControl('Caves de Loire');
  return services;
}

test('choosing a supplier on Build fills in its terms', async () => {
  await renderWithSupplier();
  await openSupplierSheet();
  await selectOption('Caves de Loire');
  expect(readFooterPrices()).toEqual(EXAMPLE_PRICES);
});

test('Apply in the list fills in the terms and shows the build', async () => {
  await openSupplierList();
  await pressControl('Apply Caves de Loire');
  expect(readFooterPrices()).toEqual(EXAMPLE_PRICES);
});

test('Undo restores the terms that a supplier replaced', async () => {
  await renderWithSupplier();
  const expectedPrices = readFooterPrices();
  await openSupplierSheet();
  await selectOption('Caves de Loire');
  await pressControl('Undo');
  expect(readFooterPrices()).toEqual(expectedPrices);
});

test('a supplier created from Build stores the build’s terms', async () => {
  const services = await renderApp({ ...NEW_YORK_EXAMPLE, isPro: true });
  await openSupplierSheet();
  await pressControl('New supplier');
  enterText('Name', ' Caves de Loire ');
  await pressControl('Save and apply');
  expect(readStoredSuppliers(services)).toEqual([
    { ...SUPPLIER, id: expect.any(String), columnMapping: undefined },
  ]);
});

test('an edit keeps the remembered column mapping', async () => {
  const services = await openSupplierEditor();
  enterText('To port', '4.50');
  await pressControl('Save');
  expect(readStoredSuppliers(services)).toEqual([
    { ...SUPPLIER, freightToPort: '4.50' },
  ]);
});

test('a supplier with no name is not saved', async () => {
  const services = await openSupplierEditor();
  enterText('Name', ' ');
  await pressControl('Save');
  expect(screen.getByText('Enter the supplier’s name.')).toBeOnTheScreen();
  expect(readStoredSuppliers(services)).toEqual([SUPPLIER]);
});

test('a discount out of range is not saved', async () => {
  const services = await openSupplierEditor();
  enterText('Discount 1', '120');
  await pressControl('Save');
  expect(screen.getByText(/^Enter 0 to /)).toBeOnTheScreen();
  expect(readStoredSuppliers(services)).toEqual([SUPPLIER]);
});

test('leaving the editor with changes asks first', async () => {
  await openSupplierEditor();
  enterText('Name', 'Loire Exports');
  await pressControl('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('deleting the last supplier shows the empty state', async () => {
  await openSupplierEditor();
  await pressControl('Delete supplier');
  expect(screen.getByText('No suppliers yet')).toBeOnTheScreen();
});

test('Undo restores a deleted supplier', async () => {
  const services = await openSupplierEditor();
  await pressControl('Delete supplier');
  await pressControl('Undo');
  expect(readStoredSuppliers(services)).toEqual([SUPPLIER]);
});

test('the supplier input opens the upgrade sheet without Pro', async () => {
  await renderApp(NEW_YORK_EXAMPLE);
  await openSupplierSheet();
  expect(screen.getByText(/^Store each supplier’s basis/)).toBeOnTheScreen();
});
