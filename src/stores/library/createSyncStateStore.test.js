import { createDevice } from '../../../test/library/createDevice';
import { createSupplierRecord } from '../../../test/library/records';
import { SyncStoreError } from '../../domain/library/SyncStoreError';
import { EDIT_DELAY_MS, POLL_INTERVAL_MS } from './startSyncSchedule';

const HOUR_MS = 3_600_000;

const rejectWith = error => () => Promise.reject(error);

function startDevice(options) {
  const device = createDevice(options);
  device.stores.sync.getState().startSchedule();
  return device;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['the switch is off', { syncOn: false }],
  ['Pro is locked', { isPro: false }],
])('SyncStore is never called while %s', async (_, options) => {
  const device = startDevice(options);
  device.suppliers.saveRecord(createSupplierRecord('a'));
  await device.synchronize();
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(device.syncStore.calls).toEqual([]);
});

test('turning the switch off during a run stops its requests', async () => {
  const device = startDevice();
  device.suppliers.saveRecord(createSupplierRecord('a'));
  device.syncStore.onCall = () =>
    device.stores.sync.getState().setSyncOn(false);
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(device.syncStore.calls).toEqual(['pullSnapshots']);
  expect(device.stores.sync.getState().status).toBe('off');
});

test('turning the switch on authorizes and then syncs', async () => {
  const device = createDevice({ syncOn: false });
  await device.stores.sync.getState().setSyncOn(true);
  expect(device.syncStore.calls).toEqual([
    'requestAuthorization',
    'pullSnapshots',
  ]);
});

test('sync resumes when Pro returns', async () => {
  const device = startDevice({ isPro: false });
  device.stores.pro.setState({ isPro: true });
  await jest.advanceTimersByTimeAsync(EDIT_DELAY_MS);
  expect(device.stores.sync.getState().status).toBe('synced');
});

test('the time of the last sync persists across a restart', async () => {
  const device = createDevice();
  await device.synchronize();
  expect(device.restart().stores.sync.getState().lastSyncedAt).toBe(
    '2027-01-10T09:00:00.000Z',
  );
});

test.each([
  ['signedOut', new SyncStoreError('signedOut')],
  ['storageFull', new SyncStoreError('storageFull')],
  ['failed', new Error('Network request failed')],
])('a rejection gives the status %s', async (status, error) => {
  const device = createDevice();
  device.syncStore.onCall = rejectWith(error);
  expect(await device.synchronize()).toMatchObject({
    status,
    lastSyncedAt: null,
  });
});

test('a run of edits is pushed once', async () => {
  const device = startDevice();
  for (const id of ['a', 'b', 'c']) {
    device.suppliers.saveRecord(createSupplierRecord(id));
    await jest.advanceTimersByTimeAsync(EDIT_DELAY_MS / 2);
  }
  await jest.advanceTimersByTimeAsync(EDIT_DELAY_MS);
  expect(device.syncStore.calls).toEqual(['pullSnapshots', 'pushSnapshot']);
});

test('an idle device receives the edits of another', async () => {
  const cloudFiles = new Map();
  const [phone, tablet] = [0, 1].map(() => startDevice({ cloudFiles }));
  await jest.advanceTimersByTimeAsync(EDIT_DELAY_MS);
  phone.suppliers.saveRecord(createSupplierRecord('a'));
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
  expect(tablet.suppliers.listIds()).toEqual(['a']);
});

test('the retry delay doubles up to 15 minutes', async () => {
  const device = startDevice();
  const callTimes = [];
  device.syncStore.onCall = () => {
    callTimes.push(Date.now());
    throw new Error('Network request failed');
  };
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  const delaySeconds = callTimes
    .slice(1)
    .map((time, index) => (time - callTimes[index]) / 1000);
  expect(delaySeconds).toEqual([5, 10, 20, 40, 80, 160, 320, 640, 900, 900]);
});
