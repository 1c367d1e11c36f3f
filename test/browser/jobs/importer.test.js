import { setUpBrowser } from '../support/setUpBrowser';

const openApp = setUpBrowser();

async function fillMarketForm(app, { label, jurisdiction }) {
  await app.chooseOption(label, jurisdiction);
  await app.selectOption('At origin');
  await app.enterText('Wholesale margin', '30');
  await app.enterText('Retailer GP', '33');
}

async function createMarkets(app) {
  await fillMarketForm(app, { label: 'State', jurisdiction: 'New York' });
  await app.pressControl('Start pricing');
  await app.openTab('Markets');
  await app.pressControl('New market');
  await app.pressControl('Unlock Pro for $49.99');
  await app.page.getByText('Pro is unlocked').waitFor();
  for (const market of [
    { label: 'State', jurisdiction: 'Michigan' },
    { label: 'Country', jurisdiction: 'United Kingdom' },
  ]) {
    await app.pressControl('New market');
    await fillMarketForm(app, market);
    await app.pressControl('Create market');
  }
  await app.openTab('Build');
}

async function enterProduct(app, { name, price, currency, pack, origin }) {
  await app.enterText('Price', price);
  await app.chooseOption('Currency', currency);
  await app.pressControl(/^Daily/);
  await app.enterText('Pack', pack);
  await app.chooseOption('Origin', origin);
  await app.enterText('Product name', name);
  await app.getControl(/^Copy shelf price/).waitFor();
}

async function readComparison(app) {
  await app.pressControl(/^Change market/);
  await app.pressControl(/Compare$/);
  await app.getControl(/^Get all daily rates/).click();
  await app.page.getByText(/^Exchange rates? updated/).waitFor();
  const text = await app.readScreenText();
  await app.pressControl('Back');
  return text;
}

test('an importer prices two products into three markets and sends a customer sheet', async () => {
  const app = await openApp();
  await createMarkets(app);

  await enterProduct(app, {
    name: 'Sancerre',
    price: '100',
    currency: 'EUR',
    pack: '12x75cl',
    origin: 'France',
  });
  expect(await readComparison(app)).toMatch(
    /New York.*\$23\.54.*Michigan.*\$23\.63.*United Kingdom.*£25\.89/s,
  );

  await app.pressControl('Start a new build');
  await app.selectOption('Spirits');
  await app.chooseOption('Type', 'Whisky');
  await enterProduct(app, {
    name: 'Speyside 12',
    price: '120',
    currency: 'GBP',
    pack: '6x750ml',
    origin: 'United Kingdom',
  });
  expect(await readComparison(app)).toMatch(
    /New York.*\$64\.90.*Michigan.*\$53\.88.*United Kingdom.*£77\.26/s,
  );

  await app.pressControl('Share or print');
  await app.pressControl(/^Customer sheet/);
  await app.pressControl(/^History/);
  await app.pressControl(/^Sancerre/, 'checkbox');
  await app.pressControl('Done');
  await app.pressControl('Send');
  const csv = await app.downloadFile(() => app.pressControl(/^CSV/));
  expect(csv.toString().split('\r\n').slice(1, 3)).toEqual([
    'Speyside 12,6,750,40,260.90,43.48,64.90,USD',
    'Sancerre,12,750,12.5,189.30,15.77,23.54,USD',
  ]);
});
