import { screen } from '@testing-library/react-native';
import { bundledRateSet } from '../../src/domain/rates';
import { NETWORK_WAIT, setUpHosts } from '../helpers/setUpHosts';
import { UK_EXAMPLE } from '../helpers/examples';
import { openTab, renderApp } from '../helpers/renderApp';

const hosts = setUpHosts();

test('after a server error, Settings shows the previous version and the failed check', async () => {
  const endpoints = hosts.createEndpoints({ rateSetOutcome: 'serverError' });
  await renderApp({ ...UK_EXAMPLE, services: { endpoints } });

  await openTab('Settings');

  expect(
    await screen.findByText('The last check failed', {}, NETWORK_WAIT),
  ).toBeOnTheScreen();
  expect(screen.getByText(/rate server reported an error/)).toBeOnTheScreen();
  expect(screen.getByText(bundledRateSet.version)).toBeOnTheScreen();
});
