import { randomUUID } from 'crypto';
import { createFakeBilling } from '../../fakes/billing';
import { createFakeClock, TEST_DATE } from '../../fakes/clock';
import { createFakeEndpoints } from '../../fakes/endpoints';
import { createFakeStorage } from '../../fakes/storage';
import { seedStorage } from '../../helpers/seedStorage';

export const VIEWPORTS = {
  smallPhone: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
  desktop: { width: 1280, height: 820 },
};

const LOCALES = { en: 'en-US', es: 'es-ES' };
const ACTION_TIMEOUT_MS = 20_000;

function createLocalStorage(profile, date, options) {
  const storage = createFakeStorage(
    options.isPro ? { 'standIn.billing': 'owned' } : {},
  );
  const services = {
    storage,
    billing: createFakeBilling(),
    clock: createFakeClock(date),
    endpoints: createFakeEndpoints(),
  };
  seedStorage(services, options);
  return Object.entries(storage.getEntries()).map(([key, value]) => ({
    name: `${profile}/${key}`,
    value,
  }));
}

/** Runs in the page. A reload keeps whatever the app has stored since. */
function writeSeedOnce(entries) {
  if (
    window === window.top &&
    location.protocol === 'http:' &&
    !localStorage.getItem('isSeeded')
  ) {
    entries.forEach(({ name, value }) => localStorage.setItem(name, value));
    localStorage.setItem('isSeeded', 'true');
  }
}

/**
 * Opens the preview as a new device and returns the Playwright page. Also takes
 * the options of seedStorage.
 */
export async function openPreview(
  browser,
  {
    viewport = 'phone',
    colorScheme = 'light',
    language = 'en',
    date = TEST_DATE,
    profile = 'default',
    syncAccount = randomUUID(),
    deviceScaleFactor = 1,
    ...options
  } = {},
) {
  const { PREVIEW_URL: previewUrl, HOST_URL: hostUrl } = process.env;
  const context = await browser.newContext({
    viewport: VIEWPORTS[viewport] ?? viewport,
    colorScheme,
    deviceScaleFactor,
    locale: LOCALES[language],
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  // Seeding in the app's own page avoids a race between renderer processes.
  await context.addInitScript(
    writeSeedOnce,
    createLocalStorage(profile, date, options),
  );
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const page = await context.newPage();
  page.on('pageerror', error => console.error(error));
  const query = new URLSearchParams({
    date,
    hostUrl,
    profile,
    syncAccount,
    panel: 'hidden',
  });
  await page.goto(`${previewUrl}?${query}`);
  await page.getByRole('tablist').waitFor();
  return page;
}
