import { setUpBrowser } from './support/setUpBrowser';

const openApp = setUpBrowser();

test('dragging a handle reorders the markets', async () => {
  const app = await openApp({
    isPro: true,
    markets: ['London', 'Leeds', 'York'].map(name => ({ country: 'UK', name })),
  });
  await app.openTab('Markets');
  const source = await app.getControl('Reorder London').boundingBox();
  const target = await app.getControl('Reorder York').boundingBox();

  await app.page.mouse.move(source.x + 20, source.y + 20);
  await app.page.mouse.down();
  await app.page.mouse.move(target.x + 20, target.y + 30, { steps: 12 });
  await app.page.mouse.up();

  const labels = await app
    .getControl(/^Reorder /)
    .evaluateAll(handles => handles.map(handle => handle.ariaLabel));
  expect(labels).toEqual(['Reorder Leeds', 'Reorder York', 'Reorder London']);
});

test('editing another market from the side column keeps an unsaved edit', async () => {
  const app = await openApp({
    viewport: 'desktop',
    isPro: true,
    markets: ['London', 'Leeds'].map(name => ({ country: 'UK', name })),
  });
  async function openEditor(name) {
    await app
      .getControl(new RegExp(`^${name}`), 'radio')
      .click({ button: 'right' });
    await app.pressControl('Edit');
  }
  await openEditor('London');
  await app.enterText('Name', 'York');

  await openEditor('Leeds');
  await app.pressControl('Back');

  expect(await app.getControl('Name', 'textbox').inputValue()).toBe('York');
});
