import { NEW_YORK_EXAMPLE, NEW_YORK_MARKET } from '../helpers/examples';
import { VIEWPORTS } from './support/openPreview';
import { setUpBrowser } from './support/setUpBrowser';

const openApp = setUpBrowser();

const FLORIDA_MARKET = { ...NEW_YORK_MARKET, state: 'FL' };
const PRO_EXAMPLE = {
  ...NEW_YORK_EXAMPLE,
  isPro: true,
  markets: [NEW_YORK_MARKET, FLORIDA_MARKET],
};

const readHeading = (app, name) => app.getControl(name, 'heading').innerText();
const readShelfFigure = app =>
  app.getControl(/^Copy shelf price, /).innerText();
const readClipboard = app =>
  app.page.evaluate(() => navigator.clipboard.readText());

async function dropFile(app, name, content) {
  const dataTransfer = await app.page.evaluateHandle(
    ([fileName, text]) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([text], fileName));
      return transfer;
    },
    [name, content],
  );
  await app.page.dispatchEvent('body', 'drop', { dataTransfer });
}

describe.each(['tablet', 'desktop'])('at %s size', viewport => {
  const openProApp = () => openApp({ ...PRO_EXAMPLE, viewport });

  test('Details follows the inputs beside them', async () => {
    const app = await openProApp();
    await app.enterText('Price', '10');
    expect(
      await app.page.getByText('€123.00', { exact: true }).innerText(),
    ).toBe('€123.00');
  });

  test('New clears the build', async () => {
    const app = await openProApp();
    await app.page.keyboard.press('Control+n');
    expect(await readHeading(app, 'New build')).toBe('New build');
  });

  test('Save adds the build to History', async () => {
    const app = await openProApp();
    await app.page.keyboard.press('Control+s');
    await app.openTab('History');
    expect(await app.getControl(/^Sancerre 2025/).innerText()).toContain(
      '$24.90',
    );
  });

  test('Print sends the build to the printer', async () => {
    const app = await openProApp();
    await app.page.keyboard.press('Control+p');
    const printedPage = app.page.frameLocator('iframe').locator('body');
    expect(await printedPage.textContent()).toContain('$24.90');
  });

  test('Copy Shelf Price fills the clipboard', async () => {
    const app = await openProApp();
    await app.page.keyboard.press('Control+Shift+c');
    await app.page.getByText('Copied $24.90').waitFor();
    expect(await readClipboard(app)).toBe('24.90');
  });

  test.each([
    ['Control+Shift+m', 'Compare markets'],
    ['Control+o', 'Import a price list'],
    ['Control+,', 'Settings'],
  ])('%s opens %s', async (shortcut, title) => {
    const app = await openProApp();
    await app.page.keyboard.press(shortcut);
    expect(await readHeading(app, title)).toBe(title);
  });

  test('the context menu of a figure copies it', async () => {
    const app = await openProApp();
    await app.getControl(/^Copy case price, /).click({ button: 'right' });
    await app.pressControl('Copy case price');
    await app.page.getByText('Copied $200.23').waitFor();
    expect(await readClipboard(app)).toBe('200.23');
  });

  test('a dropped CSV opens the import', async () => {
    const app = await openProApp();
    await dropFile(app, 'offer.csv', 'Wine,Pack,Price\nChinon,12x75cl,84.50\n');
    expect(
      await app.page
        .getByText(/Chinon/)
        .first()
        .innerText(),
    ).toContain('Chinon');
  });
});

describe('on desktop', () => {
  const openProApp = () => openApp({ ...PRO_EXAMPLE, viewport: 'desktop' });

  test('the side column reprices the build in another market', async () => {
    const app = await openProApp();
    await app.selectOption(/^Florida/);
    expect(await readShelfFigure(app)).not.toContain('$24.90');
  });

  test('the side column shows the build beside another screen', async () => {
    const app = await openProApp();
    await app.openTab('Settings');
    await app.selectOption('Build');
    expect(await app.getControl(/^Case/).innerText()).toContain('$200.23');
  });

  test('the side column lists History', async () => {
    const app = await openProApp();
    await app.pressControl('Save');
    await app.selectOption('History');
    expect(await app.getControl(/^Sancerre 2025/).innerText()).toContain(
      '$24.90',
    );
  });

  test('a Pro command opens the upgrade sheet on the free tier', async () => {
    const app = await openApp({ ...NEW_YORK_EXAMPLE, viewport: 'desktop' });
    await app.page.keyboard.press('Control+Shift+m');
    expect(await app.page.getByRole('dialog').innerText()).toContain(
      'See one product in all your markets',
    );
  });

  test('Escape closes a dialog', async () => {
    const app = await openProApp();
    await app.pressControl(/^Currency: /);
    await app.page.getByRole('dialog').waitFor();
    await app.page.keyboard.press('Escape');
    expect(await readShelfFigure(app)).toContain('$24.90');
  });

  test('Tab and Enter reach and press the control after an input', async () => {
    const app = await openProApp();
    await app.getControl('Price', 'textbox').press('Tab');
    await app.page.keyboard.press('Enter');
    expect(await app.getControl(/^Price is per case/).innerText()).toContain(
      'per case',
    );
  });

  test('an unsupported drop says what can be imported', async () => {
    const app = await openProApp();
    await dropFile(app, 'offer.pdf', '%PDF');
    expect(await app.page.getByText(/cannot import/).innerText()).toContain(
      'offer.pdf',
    );
  });

  test('shrinking the window to a phone keeps half-typed text', async () => {
    const app = await openProApp();
    await app.enterText('Pack', '6 x');
    await app.page.setViewportSize(VIEWPORTS.phone);
    await app
      .getControl('Side column', 'radiogroup')
      .waitFor({ state: 'hidden' });
    expect(await app.getControl('Pack', 'textbox').inputValue()).toBe('6 x');
  });
});
