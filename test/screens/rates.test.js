import { screen } from '@testing-library/react-native';
import {
  NEW_YORK_EXAMPLE,
  NEW_YORK_MARKET,
  UK_EXAMPLE,
} from '../helpers/examples';
import {
  chooseOption,
  enterText,
  pressControl,
  renderApp,
} from '../helpers/renderApp';

const SPIRITS = { category: 'spirits', productType: 'gin', abv: '40' };

/** $100 a case with no wholesale margin, so the case price is $100 plus taxes. */
const createStatesideExample = (state, build) => ({
  markets: [{ country: 'US', state, gpPercent: '30' }],
  build: { price: '100', ...build },
});

async function openRates(options) {
  await renderApp(options);
  await pressControl('Rates');
}

async function expectCasePrice(price) {
  await pressControl('Back');
  expect(screen.getByLabelText(`Copy case price, ${price}`)).toBeOnTheScreen();
}

const toggleRate = name => pressControl(name, 'checkbox');
const getRow = name => screen.getByRole('button', { name });

async function enterOwnRate(rowName, amount) {
  await pressControl(rowName);
  await pressControl('Use my own rate');
  enterText('Your rate', amount);
  await pressControl('Save rate');
}

describe('a row', () => {
  test.each([
    ['its amount', /\$0\.30 per gallon/],
    ['its cost on this case', /\$0\.71/],
    ['its source', /N\.Y\. Tax Law 424/],
    ["its source's date", /5 Jun 2020/],
    ['its check date', /10 Jan 2027/],
  ])('shows %s', async (description, expectedText) => {
    await openRates(NEW_YORK_EXAMPLE);

    expect(getRow(/^New York excise/)).toHaveTextContent(expectedText);
  });

  test('from a secondary source is badged unverified', async () => {
    await openRates(NEW_YORK_EXAMPLE);

    expect(getRow(/^Processing fee/)).toHaveTextContent(/Unverified/);
  });

  test('that expired with no successor is badged out of date', async () => {
    await openRates({
      markets: [{ country: 'AU', gpPercent: '30' }],
      build: { price: '100', ...SPIRITS },
      date: '2027-03-01',
    });

    expect(getRow(/excise/i)).toHaveTextContent(/Out of date/);
  });

  test('for a tariff asks for the origin while the build has none', async () => {
    await openRates(createStatesideExample('NY', { mode: 'direct' }));

    expect(getRow('Tariff')).toHaveTextContent(/Depends on the origin/);
  });

  test('that the mode skips says why', async () => {
    await openRates(createStatesideExample('NY'));

    expect(getRow('Federal excise')).toHaveTextContent(/already in your cost/);
  });
});

describe('applying rates', () => {
  test('removing a rate takes it out of the price', async () => {
    await openRates(createStatesideExample('NY'));

    await toggleRate('New York excise');

    await expectCasePrice('$100.00');
  });

  test('tapping a row twice applies it once', async () => {
    await openRates(createStatesideExample('NY'));
    await toggleRate('New York excise');

    await pressControl(/^New York excise/);
    await pressControl(/^New York excise/);
    await pressControl('Close');

    await expectCasePrice('$100.71');
  });

  test('one tap restores the default rates', async () => {
    await openRates(createStatesideExample('NY'));
    await toggleRate('New York excise');

    await pressControl('Apply New York rates');

    await expectCasePrice('$100.71');
  });

  test('an optional city tax can be switched on', async () => {
    await openRates(createStatesideExample('NY', SPIRITS));

    await toggleRate('New York City');

    // 9 L × ($1.70 + $0.264).
    await expectCasePrice('$117.68');
  });
});

describe('another jurisdiction', () => {
  test('changes nothing while it is previewed', async () => {
    await openRates(createStatesideExample('NY'));

    await chooseOption('State', 'Florida');

    await expectCasePrice('$100.71');
  });

  test("replaces the old state's rates when applied", async () => {
    await openRates(createStatesideExample('NY'));
    await chooseOption('State', 'Florida');

    await pressControl('Apply Florida rates');

    // 2.37753 gal × $2.25.
    await expectCasePrice('$105.35');
  });

  test('can be undone', async () => {
    await openRates(createStatesideExample('NY'));
    await chooseOption('State', 'Florida');
    await pressControl('Apply Florida rates');

    await pressControl('Undo');

    await expectCasePrice('$100.71');
  });

  test('in the US needs a state before it can be applied', async () => {
    await openRates(UK_EXAMPLE);

    await chooseOption('Country', 'United States');

    expect(screen.getByText('Choose a state')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Apply/ })).toBeNull();
  });

  test("shows no cost of a control state's formula without Pro", async () => {
    await openRates(createStatesideExample('NY', SPIRITS));

    await chooseOption('State', 'North Carolina');

    expect(screen.getByText(/comes with Pro/)).toBeOnTheScreen();
    expect(getRow(/39\.6%/)).not.toHaveTextContent(/\$/);
  });
});

describe("the user's own rate", () => {
  test('replaces the official one', async () => {
    await openRates(createStatesideExample('NY'));

    await enterOwnRate(/^New York excise/, '1');

    await expectCasePrice('$102.38');
  });

  test('can be reset', async () => {
    await openRates(createStatesideExample('NY'));
    await enterOwnRate(/^New York excise/, '1');

    await pressControl(/^New York excise/);
    await pressControl('Reset to the official rate');
    await pressControl('Close');

    await expectCasePrice('$100.71');
  });

  test('is not saved when it is out of range', async () => {
    await openRates(createStatesideExample('NY'));

    await enterOwnRate(/^New York excise/, '-1');

    expect(screen.getByRole('alert')).toBeOnTheScreen();
    await pressControl('Close');
    await expectCasePrice('$100.71');
  });

  test('supplies a missing tariff from the Build screen', async () => {
    await renderApp({
      markets: [NEW_YORK_MARKET],
      build: { price: '100', mode: 'direct', originCountry: 'LB' },
    });

    await pressControl('Enter rate');
    enterText('Your rate', '10');
    await pressControl('Save rate');

    expect(screen.getByLabelText(/^Copy shelf price/)).toBeOnTheScreen();
  });
});

test("a rate's details link to the authority's page", async () => {
  const services = await renderApp(NEW_YORK_EXAMPLE);
  await pressControl('Rates');
  await pressControl(/^New York excise/);

  await pressControl('Open the source', 'link');

  expect(services.links.openUrl).toHaveBeenCalledWith(
    'https://www.nysenate.gov/legislation/laws/TAX/424',
  );
});
