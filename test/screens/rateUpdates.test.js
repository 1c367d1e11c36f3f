import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { newerRateSet } from '../../dev/hosts/rateSetHost';
import { NETWORK_WAIT, setUpHosts } from '../helpers/setUpHosts';
import { NEW_YORK_EXAMPLE, UK_EXAMPLE } from '../helpers/examples';
import {
  openTab,
  pressControl,
  renderApp,
  restartApp,
} from '../helpers/renderApp';

const CHANGE_TITLE = 'An update changed rates that you use';

const hosts = setUpHosts();

const findText = text => screen.findByText(text, {}, NETWORK_WAIT);

function renderWithRateHost(rateSetOutcome, example = UK_EXAMPLE) {
  const endpoints = hosts.createEndpoints({ rateSetOutcome });
  return renderApp({ ...example, services: { endpoints } });
}

async function returnToForeground() {
  await act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) {
      listener('active');
    }
  });
}

beforeEach(() => AppState.addEventListener.mockClear());

describe('an update', () => {
  test('reprices the build', async () => {
    await renderWithRateHost('newer');

    await findText(CHANGE_TITLE);

    // (60 + 1.125 L of alcohol × £30.62 × 1.1) ÷ 12 ÷ 0.8 × 1.2.
    expect(screen.getByLabelText('Copy shelf price, £12.24')).toBeOnTheScreen();
  });

  test("names only the changed rates of the user's market", async () => {
    await renderWithRateHost('newer', NEW_YORK_EXAMPLE);

    expect(
      await findText(/^New York: .*New York excise/),
    ).not.toHaveTextContent(/Tariff|Florida|New York City/);
  });

  test('is not announced again once dismissed', async () => {
    const services = await renderWithRateHost('newer');
    await findText(CHANGE_TITLE);

    await pressControl('Dismiss');
    await restartApp(services);

    expect(screen.queryByText(CHANGE_TITLE)).toBeNull();
  });
});

describe('Settings', () => {
  test('Check now downloads a newer set after the daily check has run', async () => {
    const services = await renderWithRateHost('current');
    await openTab('Settings');
    await findText('Your rates are up to date.');
    services.endpoints = hosts.createEndpoints({ rateSetOutcome: 'newer' });

    await pressControl('Check now');

    await findText('New rates were downloaded and are in use.');
    expect(screen.getByText(newerRateSet.version)).toBeOnTheScreen();
    expect(screen.getByText('Downloaded')).toBeOnTheScreen();
  });

  test('says so when no rate host is configured', async () => {
    await renderApp(UK_EXAMPLE);

    await openTab('Settings');

    expect(
      screen.getByText(/does not download rate updates/),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Check now' })).toBeNull();
  });
});

test('a return to the foreground on a later day checks again', async () => {
  const services = await renderWithRateHost('serverError');
  await openTab('Settings');
  await findText('The last check failed');
  services.clock.setNow(new Date('2027-01-16T12:00:00'));

  await returnToForeground();

  await waitFor(
    () => expect(screen.getByText(/^16 Jan 2027/)).toBeOnTheScreen(),
    NETWORK_WAIT,
  );
  expect(hosts.getRequestPaths()).toHaveLength(2);
});

describe('a dated change', () => {
  test('within 60 days is announced with the shelf price after it', async () => {
    await renderApp(UK_EXAMPLE);

    expect(screen.getByText(/1 Feb 2027.*£12\.00/)).toBeOnTheScreen();
  });

  test('more than 60 days away is not announced', async () => {
    await renderApp({ ...UK_EXAMPLE, date: '2026-11-01' });

    expect(screen.queryByText(/1 Feb 2027/)).toBeNull();
  });
});
