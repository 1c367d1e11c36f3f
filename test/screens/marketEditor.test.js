import { screen } from '@testing-library/react-native';
import { NEW_YORK_EXAMPLE, UK_EXAMPLE } from '../helpers/examples';
import { NO_PRICES, readFooterPrices } from '../helpers/footer';
import { openMarketEditor } from '../helpers/markets';
import {
  chooseOption,
  enterText,
  pressControl,
  renderApp,
  restartApp,
} from '../helpers/renderApp';

const GP_LABEL = 'Retailer GP, tier 1';
const SPIRITS = { category: 'spirits', productType: 'gin', abv: '40' };

async function renderEditor(options = UK_EXAMPLE) {
  const services = await renderApp(options);
  await openMarketEditor();
  return services;
}

describe('saving', () => {
  test('the preview follows an unsaved edit', async () => {
    await renderEditor();

    enterText(GP_LABEL, '50');

    expect(readFooterPrices()).toEqual(['£94.45', '£7.87', '£18.89']);
  });

  test('a saved edit prices the build after a restart', async () => {
    const services = await renderEditor();
    enterText('Wholesale margin', '50');

    await pressControl('Save');
    await restartApp(services);

    expect(readFooterPrices()[0]).toBe('£188.90');
  });

  test('an invalid value gives no preview price', async () => {
    await renderEditor();

    enterText(GP_LABEL, '99');

    expect(readFooterPrices()).toEqual(NO_PRICES);
  });

  test('an empty required field blocks Save', async () => {
    await renderEditor();
    enterText('Wine list multiple', '');

    await pressControl('Save');

    expect(screen.getByText('Enter a value')).toBeOnTheScreen();
  });

  test('Back asks before it discards an edit', async () => {
    await renderEditor();
    enterText(GP_LABEL, '50');

    await pressControl('Back');
    await pressControl('Discard changes');

    expect(readFooterPrices()[2]).toBe('£11.81');
  });

  test('Back does not ask once an edit is reverted', async () => {
    await renderEditor();
    enterText(GP_LABEL, '50');
    enterText(GP_LABEL, '20');

    await pressControl('Back');

    expect(screen.getByLabelText('Price')).toBeOnTheScreen();
  });

  test('an edit is preserved across a visit to the Rates screen', async () => {
    await renderEditor();
    enterText(GP_LABEL, '50');

    await pressControl(/Official rates/);
    await pressControl('Save and continue');
    await pressControl('Back');
    await pressControl('Back');

    expect(readFooterPrices()[2]).toBe('£18.89');
  });

  test('Delete asks first when there is an unsaved edit', async () => {
    await renderEditor();
    enterText(GP_LABEL, '50');

    await pressControl('Delete');

    expect(screen.getByText('Delete this market?')).toBeOnTheScreen();
  });

  test('deleting the only market returns to the first-run screen', async () => {
    await renderEditor();

    await pressControl('Delete');

    expect(screen.getByText('Start pricing')).toBeOnTheScreen();
  });
});

describe('the jurisdiction', () => {
  test("a new state replaces the old state's rates", async () => {
    await renderEditor(NEW_YORK_EXAMPLE);

    await chooseOption('State', 'Florida');

    expect(screen.getByText('Florida excise')).toBeOnTheScreen();
    expect(screen.queryByText('New York excise')).toBeNull();
  });

  test('a new country never relabels the price in its currency', async () => {
    await renderEditor();

    await chooseOption('Country', 'Ireland');

    expect(screen.getByText('No GBP → EUR rate yet')).toBeOnTheScreen();
  });

  test("a state's own markup gives a price where no formula exists", async () => {
    await renderEditor({
      markets: [{ country: 'US', state: 'OH' }],
      build: { ...SPIRITS, price: '120' },
    });

    enterText('Ohio state markup · Spirits', '50');

    expect(readFooterPrices()[0]).toBe('$180.00');
  });

  test('a control-state amount that is not a number blocks Save', async () => {
    await renderEditor({ markets: [{ country: 'US', state: 'UT' }] });
    enterText('State freight and handling', '1,2,');

    await pressControl('Save');

    expect(screen.getByText('Enter a number.')).toBeOnTheScreen();
  });

  test("the user's markup replaces Idaho's estimate", async () => {
    await renderEditor({
      isPro: true,
      markets: [{ country: 'US', state: 'ID' }],
      build: { ...SPIRITS, price: '120' },
    });
    expect(screen.getByText('Estimate')).toBeOnTheScreen();
    await pressControl('Edit the state’s formula');

    enterText('Idaho markup · Spirits', '70');

    expect(screen.queryByText('Estimate')).toBeNull();
  });
});

describe('tiers', () => {
  test('a named tier appears on Build with its own price', async () => {
    await renderEditor({ ...UK_EXAMPLE, isPro: true });
    await pressControl('Add tier');
    enterText('Tier 2 name', 'Independent');
    enterText('Retailer GP, tier 2', '50');

    await pressControl('Save');

    expect(
      screen.getByRole('button', { name: /Independent/ }),
    ).toHaveTextContent(/£18.89/);
  });

  test('naming a tier needs Pro', async () => {
    await renderEditor();

    await pressControl(/Optional/);

    expect(screen.getByText('Named retail tiers')).toBeOnTheScreen();
  });

  test('removing the first tier makes the second the shelf price', async () => {
    await renderEditor();
    await pressControl('Add tier');
    enterText('Retailer GP, tier 2', '50');

    await pressControl('Remove tier 1');

    expect(readFooterPrices()[2]).toBe('£18.89');
  });

  test('a price ending shows the GP after rounding', async () => {
    await renderEditor();

    await chooseOption('Price ending', '.99');

    expect(
      screen.getByText('£11.99 on the shelf · 21.2% GP'),
    ).toBeOnTheScreen();
  });
});
