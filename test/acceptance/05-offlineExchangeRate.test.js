import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { NETWORK_WAIT, setUpHosts } from '../helpers/setUpHosts';
import { NEW_YORK_EXAMPLE } from '../helpers/examples';
import { pressControl, renderApp } from '../helpers/renderApp';

const hosts = setUpHosts();

test('offline, the daily rate button shows a message and focuses the manual field', async () => {
  const endpoints = hosts.createEcbEndpoints('offline');
  await renderApp({ ...NEW_YORK_EXAMPLE, services: { endpoints } });

  await pressControl('Daily rate from the ECB');

  expect(
    await screen.findByText('Offline, enter a rate', {}, NETWORK_WAIT),
  ).toBeOnTheScreen();
  const focusedInput = TextInput.prototype.focus.mock.contexts.at(-1);
  expect(focusedInput.props['aria-label']).toBe('EUR → USD');
});
