import { setUpBrowser } from './support/setUpBrowser';

const openApp = setUpBrowser();

function readFooterPrices(app) {
  const readFigure = async name => {
    const figure = app.getControl(new RegExp(`^Copy ${name} price, `));
    return (await figure.getAttribute('aria-label')).split(', ')[1];
  };
  return Promise.all(['case', 'bottle', 'shelf'].map(readFigure));
}

async function enterUkExample(app) {
  await app.chooseOption('Country', 'United Kingdom');
  await app.enterText('Retailer GP', '20');
  await app.pressControl('Start pricing');
  await app.enterText('Price', '60');
}

async function enterNewYorkExample(app) {
  await app.chooseOption('State', 'New York');
  await app.selectOption('At origin');
  await app.enterText('Wholesale margin', '30');
  await app.enterText('Retailer GP', '33');
  await app.pressControl('Start pricing');

  await app.selectOption('Ex-cellars');
  await app.chooseOption('Currency', 'EUR');
  await app.enterText('Price', '8.40');
  await app.pressControl(/^Price is per case/);
  await app.enterText('To port', '3');
  await app.enterText('EUR → USD', '1.17');
  await app.pressControl('Add a discount');
  await app.enterText('Discount 1', '5');
  await app.pressControl('Add a discount');
  await app.enterText('Discount 2', '2');
  await app.enterText('ABV', '13');
  await app.chooseOption('Origin', 'France');
  await app.enterText('Freight', '12');
}

test.each([
  ['UK', enterUkExample, ['£94.45', '£7.87', '£11.81']],
  ['New York', enterNewYorkExample, ['$200.23', '$16.69', '$24.90']],
])(
  'the %s example, typed on a fresh install, persists across a restart',
  async (_, enterExample, expectedPrices) => {
    const app = await openApp();

    await enterExample(app);
    expect(await readFooterPrices(app)).toEqual(expectedPrices);

    await app.page.reload();
    expect(await readFooterPrices(app)).toEqual(expectedPrices);
  },
);
