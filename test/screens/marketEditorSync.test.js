import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { UK_EXAMPLE } from '../helpers/examples';
import { readFooterPrices } from '../helpers/footer';
import { openMarketEditor } from '../helpers/markets';
import { enterText, pressControl, renderApp } from '../helpers/renderApp';
import { createDevice } from '../library/createDevice';

const CONFLICT_MESSAGE = /also changed on another device/;

/** Returns the app to the foreground, which starts a sync. */
function synchronizeApp() {
  return act(async () =>
    AppState.addEventListener.mock.calls
      .filter(([eventName]) => eventName === 'change')
      .forEach(([, listener]) => listener('active')),
  );
}

/** Returns a function that applies `edit(collection, market)` on another device. */
async function renderSyncedEditor() {
  AppState.addEventListener.mockClear();
  const services = await renderApp({
    ...UK_EXAMPLE,
    isPro: true,
    seed: stores => stores.settings.getState().updateSettings({ syncOn: true }),
  });
  await synchronizeApp();
  await openMarketEditor();

  return async function editOnOtherDevice(edit) {
    const device = createDevice({ cloudFiles: services.syncStore.files });
    await device.synchronize();
    edit(device.markets, device.markets.listRecords()[0]);
    await device.synchronize();
    await synchronizeApp();
  };
}

const renameToLeeds = (markets, market) =>
  markets.saveRecord({ ...market, name: 'Leeds' });

test('Save keeps both the local edit and a synced edit of another field', async () => {
  const editOnOtherDevice = await renderSyncedEditor();
  enterText('Retailer GP, tier 1', '50');

  await editOnOtherDevice(renameToLeeds);
  await pressControl('Save');

  expect(screen.getByText('Leeds · In-country')).toBeOnTheScreen();
  expect(readFooterPrices()[2]).toBe('£18.89');
});

test('a synced edit of the same field is reported and replaces nothing', async () => {
  const editOnOtherDevice = await renderSyncedEditor();
  enterText('Name', 'York');

  await editOnOtherDevice(renameToLeeds);

  expect(screen.getByText(CONFLICT_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('York');
});

test('the user can take the synced version in a conflict', async () => {
  const editOnOtherDevice = await renderSyncedEditor();
  enterText('Name', 'York');
  await editOnOtherDevice(renameToLeeds);

  await pressControl('Discard my changes');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Leeds');
});

test('Save restores a market that another device deleted', async () => {
  const editOnOtherDevice = await renderSyncedEditor();
  enterText('Retailer GP, tier 1', '50');

  await editOnOtherDevice((markets, market) => markets.deleteRecord(market.id));
  await pressControl('Save');

  expect(readFooterPrices()[2]).toBe('£18.89');
});
