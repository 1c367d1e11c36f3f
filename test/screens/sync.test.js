import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { SyncStoreError } from '../../src/domain/library/SyncStoreError';
import { createFakeSyncStore } from '../fakes/syncStore';
import { UK_EXAMPLE } from '../helpers/examples';
import {
  enterText,
  openTab,
  pressControl,
  renderApp,
  restartApp,
} from '../helpers/renderApp';

const PRO_EXAMPLE = { ...UK_EXAMPLE, isPro: true };

async function turnSyncOn() {
  await openTab('Settings');
  const syncSwitch = screen.getByLabelText('Sync with iCloud');
  await act(async () => {
    fireEvent(syncSwitch, 'valueChange', true);
  });
}

test('with sync off, the app never calls SyncStore', async () => {
  const services = await renderApp(PRO_EXAMPLE);
  await openTab('Settings');
  enterText('Business name', 'Harbour Wines');
  await restartApp(services);
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener('background'),
    ),
  );
  expect(services.syncStore.calls).toEqual([]);
});

test('without Pro, the switch opens the upgrade sheet', async () => {
  const { syncStore } = await renderApp(UK_EXAMPLE);
  await turnSyncOn();
  expect(screen.getByText('Private sync')).toBeOnTheScreen();
  expect(syncStore.calls).toEqual([]);
});

test('Settings shows a run in progress', async () => {
  const { syncStore } = await renderApp(PRO_EXAMPLE);
  syncStore.onCall = () => new Promise(() => {});
  await turnSyncOn();
  expect(screen.getByText('Syncing…')).toBeOnTheScreen();
});

test('Settings shows the time of the last sync', async () => {
  await renderApp(PRO_EXAMPLE);
  await turnSyncOn();
  expect(screen.getByText(/^Last synced: 15 Jan 2027/)).toBeOnTheScreen();
});

test.each([
  ['Signed out', new SyncStoreError('signedOut'), 'Check again'],
  ['Cloud storage is full', new SyncStoreError('storageFull'), 'Sync now'],
  ['Sync did not finish', new Error('Network request failed'), 'Sync now'],
])(
  'Settings shows "%s" until a retry succeeds',
  async (title, error, retry) => {
    const { syncStore } = await renderApp(PRO_EXAMPLE);
    syncStore.onCall = () => Promise.reject(error);
    await turnSyncOn();
    expect(screen.getByText(title)).toBeOnTheScreen();

    syncStore.onCall = () => {};
    await pressControl(retry);
    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  },
);

test('a new device gets its markets from the cloud', async () => {
  const { syncStore } = await renderApp({
    isPro: true,
    markets: [{ country: 'IE', gpPercent: '30', name: 'Dublin independents' }],
  });
  await turnSyncOn();
  screen.unmount();

  await renderApp({
    isPro: true,
    services: { syncStore: createFakeSyncStore({ files: syncStore.files }) },
  });
  await turnSyncOn();
  await openTab('Markets');
  expect(screen.getByText('Dublin independents')).toBeOnTheScreen();
});
