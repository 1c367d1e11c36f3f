import { createDriver } from './createDriver';
import { launchBrowser } from './launchBrowser';
import { openPreview } from './openPreview';

/**
 * Runs Chromium for the tests of one file. Returns `openApp(options)`, which
 * takes the options of openPreview and resolves to a driver.
 */
export function setUpBrowser() {
  let browser;
  beforeAll(async () => {
    browser = await launchBrowser();
  });
  afterEach(() =>
    Promise.all(browser.contexts().map(context => context.close())),
  );
  afterAll(() => browser.close());

  return async function openApp(options = {}) {
    return createDriver(await openPreview(browser, options), options.language);
  };
}
