import { randomUUID } from 'crypto';
import { NEW_YORK_MARKET, UK_MARKET } from '../helpers/examples';
import { setUpBrowser } from './support/setUpBrowser';

const openApp = setUpBrowser();

async function openSyncedApp(syncAccount, market) {
  const app = await openApp({ isPro: true, syncAccount, markets: [market] });
  await app.openTab('Settings');
  await app.pressControl('Sync with iCloud', 'switch');
  await app.page.getByText('Up to date', { exact: true }).waitFor();
  return app;
}

async function readMarketsTab(app) {
  await app.openTab('Markets');
  await app.getControl('Markets', 'heading').waitFor();
  return app.page.locator('body').innerText();
}

test('two previews side by side sync through the stand-in cloud', async () => {
  const syncAccount = randomUUID();
  const phone = await openSyncedApp(syncAccount, {
    ...UK_MARKET,
    name: 'London independents',
  });
  const tablet = await openSyncedApp(syncAccount, {
    ...NEW_YORK_MARKET,
    name: 'Brooklyn shops',
  });

  // Nothing is pressed on the phone: its schedule pulls the tablet's edit.
  await tablet.enterText('Business name', 'Harbour Wines');
  await phone.page
    .locator('input[value="Harbour Wines"]')
    .waitFor({ timeout: 90_000 });

  expect(await readMarketsTab(phone)).toContain('Brooklyn shops');
  expect(await readMarketsTab(tablet)).toContain('London independents');
});
