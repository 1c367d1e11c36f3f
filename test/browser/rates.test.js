import { NEW_YORK_EXAMPLE } from '../helpers/examples';
import { setUpBrowser } from './support/setUpBrowser';

const openApp = setUpBrowser();

async function checkRates(app, outcome, expectedText) {
  await app.setStandIn('rateHost', outcome);
  await app.pressControl('Check now');
  await app.page.getByText(expectedText).waitFor();
}

test('the app contacts only the rate host and the ECB, with the country picker open too', async () => {
  const app = await openApp(NEW_YORK_EXAMPLE);
  const { page } = app;
  const previewOrigin = new URL(page.url()).origin;
  const requestedUrls = new Set();
  await page.route('**/*', route => {
    const { origin, pathname } = new URL(route.request().url());
    if (origin === previewOrigin) {
      return route.continue();
    }
    requestedUrls.add(origin + pathname);
    return origin === process.env.HOST_URL ? route.continue() : route.abort();
  });
  await page.reload();

  await app.pressControl('Daily rate from the ECB');
  await page.getByText('ECB · 8 Jan 2027').waitFor();
  await app.pressControl('Rates');
  await app.pressControl(/^Country: /);
  await page.getByText('🇳🇿').waitFor();
  await app.pressControl('Close');
  await app.pressControl('Back');
  await app.openTab('Settings');
  await checkRates(app, 'newer', 'New rates were downloaded');

  expect([...requestedUrls].sort()).toEqual([
    `${process.env.HOST_URL}/ecb/eurofxref-daily.xml`,
    `${process.env.HOST_URL}/rates/rate-set.json`,
  ]);
});

test('offline, the exchange-rate input takes the focus', async () => {
  const app = await openApp(NEW_YORK_EXAMPLE);
  await app.setStandIn('ecbHost', 'offline');

  await app.pressControl('Daily rate from the ECB');
  await app.page.getByText('Offline, enter a rate').waitFor();

  expect(await app.page.locator(':focus').getAttribute('aria-label')).toBe(
    'EUR → USD',
  );
});

// Jest has no XMLHttpRequest, which is the transport that axios uses on a device.
test('the size limit and the timeout hold over XMLHttpRequest', async () => {
  const app = await openApp(NEW_YORK_EXAMPLE);
  await app.openTab('Settings');

  await checkRates(app, 'oversized', 'too large');
  await checkRates(app, 'timeout', 'took too long');

  expect(await app.page.getByText('Bundled').isVisible()).toBe(true);
});
