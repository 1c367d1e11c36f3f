import { createDevice } from '../../../test/library/createDevice';
import {
  failEveryWrite,
  failWritesWhere,
} from '../../../test/library/createFaultyStorage';
import {
  createHistoryRecord,
  createMarketRecord,
  createSupplierRecord,
} from '../../../test/library/records';

const YEAR_MS = 365 * 86_400_000;
const FOREIGN_NAME = 'library.0.otherDevice.json';

function createDevicePair(tabletOptions) {
  const cloudFiles = new Map();
  return {
    cloudFiles,
    phone: createDevice({ cloudFiles }),
    tablet: createDevice({ cloudFiles, ...tabletOptions }),
  };
}

async function synchronizeInOrder(...devices) {
  for (const device of devices) {
    await device.synchronize();
  }
}

const saveSupplier = (device, id, name) =>
  device.suppliers.saveRecord(createSupplierRecord(id, name));

const listSupplierNames = device =>
  device.readLibrary().suppliers.map(({ name }) => name);

describe('merging', () => {
  test('markets, suppliers, history and settings reach another device', async () => {
    const { phone, tablet } = createDevicePair();
    phone.markets.saveRecord(createMarketRecord('london'));
    phone.history.saveRecord(createHistoryRecord('rioja'));
    saveSupplier(phone, 'a');
    phone.stores.settings.getState().updateSettings({ theme: 'claret' });

    await synchronizeInOrder(phone, tablet);

    expect(tablet.readLibrary()).toEqual(phone.readLibrary());
    expect(tablet.stores.settings.getState().settings.theme).toBe('claret');
  });

  test('the first sync keeps the records of both devices', async () => {
    const { phone, tablet } = createDevicePair();
    saveSupplier(phone, 'a');
    saveSupplier(tablet, 'b');
    await synchronizeInOrder(phone, tablet, phone);
    expect([phone, tablet].map(listSupplierNames)).toEqual([
      ['a', 'b'],
      ['a', 'b'],
    ]);
  });

  test('simultaneous pushes are both preserved', async () => {
    const { phone, tablet } = createDevicePair();
    saveSupplier(phone, 'a');
    saveSupplier(tablet, 'b');
    await Promise.all([phone.synchronize(), tablet.synchronize()]);
    await phone.synchronize();
    expect(listSupplierNames(phone)).toEqual(['a', 'b']);
  });

  test('different settings changed on two devices are both preserved', async () => {
    const { phone, tablet } = createDevicePair();
    phone.stores.settings.getState().updateSettings({ theme: 'ember' });
    tablet.stores.settings.getState().updateSettings({ locale: 'es' });
    await synchronizeInOrder(phone, tablet, phone);
    expect(phone.stores.settings.getState().settings).toMatchObject({
      theme: 'ember',
      locale: 'es',
    });
  });

  test('a stale copy does not restore a deleted record', async () => {
    const { phone, tablet } = createDevicePair();
    saveSupplier(phone, 'a');
    await synchronizeInOrder(phone, tablet);
    phone.suppliers.deleteRecord('a');
    saveSupplier(tablet, 'b');
    await synchronizeInOrder(tablet, phone, tablet);
    expect([phone, tablet].map(listSupplierNames)).toEqual([['b'], ['b']]);
  });

  test('an edit supersedes one stamped by a clock a year ahead', async () => {
    const { phone, tablet } = createDevicePair({
      getTime: () => Date.parse('2027-01-10') + YEAR_MS,
    });
    saveSupplier(tablet, 'a', 'first');
    await synchronizeInOrder(tablet, phone);
    saveSupplier(phone, 'a', 'second');
    await synchronizeInOrder(phone, tablet);
    expect(listSupplierNames(tablet)).toEqual(['second']);
  });

  test('two devices restored from one backup lose nothing', async () => {
    const phone = createDevice();
    saveSupplier(phone, 'a');
    await phone.synchronize();
    const restoredPhone = phone.restart();
    saveSupplier(phone, 'b');
    saveSupplier(restoredPhone, 'c');
    await synchronizeInOrder(phone, restoredPhone, phone);
    expect(listSupplierNames(phone)).toEqual(['a', 'b', 'c']);
  });

  test('the sync switch and Pro are not uploaded', async () => {
    const { cloudFiles, phone } = createDevicePair();
    phone.stores.settings.getState().updateSettings({ theme: 'ember' });
    await phone.synchronize();
    const [text] = cloudFiles.values();
    expect(JSON.parse(text).entries.map(({ id }) => id)).toEqual(['theme']);
  });
});

describe('traffic', () => {
  async function createSyncedDevice() {
    const device = createDevice();
    for (let index = 0; index < 160; index += 1) {
      device.history.saveRecord(createHistoryRecord(`entry${index}`));
    }
    await device.synchronize();
    device.syncStore.calls.length = 0;
    return device;
  }

  test('a restart without edits uploads nothing', async () => {
    const device = (await createSyncedDevice()).restart();
    await device.synchronize();
    expect(device.syncStore.calls).toEqual(['pullSnapshots']);
  });

  test('one saved history entry replaces one partition', async () => {
    const device = await createSyncedDevice();
    device.history.saveRecord(createHistoryRecord('another'));
    await device.synchronize();
    expect(device.syncStore.calls).toEqual([
      'pullSnapshots',
      'pushSnapshot',
      'deleteSnapshot',
    ]);
  });
});

describe('faults', () => {
  const invalidEntries = [
    { id: 'b', value: createSupplierRecord('b') },
    { id: 'a', value: { id: 'a' } },
  ].map(entry => ({
    ...entry,
    collectionName: 'suppliers',
    stamp: { time: 2 ** 50, writerId: 'other' },
  }));
  const createText = (version, entries) =>
    JSON.stringify({ format: 'shelfward-snapshot', version, entries });

  test.each([
    ['an empty file', '', 'corrupt'],
    ['a truncated file', createText(1, []).slice(0, -2), 'corrupt'],
    ['an invalid record', createText(1, invalidEntries), 'corrupt'],
    ['a newer schema', createText(999, invalidEntries), 'newerSchema'],
    ['a file not yet downloaded', null, 'downloading'],
  ])('%s changes nothing and is reported', async (_, text, errorCode) => {
    const { cloudFiles, phone } = createDevicePair();
    saveSupplier(phone, 'a');
    cloudFiles.set(FOREIGN_NAME, text);

    expect(await phone.synchronize()).toMatchObject({
      status: 'failed',
      errorCode,
    });
    expect(listSupplierNames(phone)).toEqual(['a']);
    expect(cloudFiles.get(FOREIGN_NAME)).toBe(text);
  });

  test('turning sync off and on repairs a damaged snapshot of the device', async () => {
    const { cloudFiles, phone, tablet } = createDevicePair();
    [phone, tablet].forEach(device => saveSupplier(device, 'a'));
    await phone.synchronize();
    const [phoneSnapshotName] = cloudFiles.keys();
    await synchronizeInOrder(tablet, phone);
    cloudFiles.set(phoneSnapshotName, '');

    await phone.stores.sync.getState().setSyncOn(false);
    await phone.stores.sync.getState().setSyncOn(true);

    const newDevice = createDevice({ cloudFiles });
    expect((await newDevice.synchronize()).status).toBe('synced');
    expect(listSupplierNames(newDevice)).toEqual(['a']);
  });

  test('an emptied cloud is filled again', async () => {
    const { cloudFiles, phone, tablet } = createDevicePair();
    saveSupplier(phone, 'a');
    await phone.synchronize();
    cloudFiles.clear();
    await synchronizeInOrder(phone, tablet);
    expect([phone, tablet].map(listSupplierNames)).toEqual([['a'], ['a']]);
  });

  test('a record damaged on the device is restored from the cloud', async () => {
    const phone = createDevice();
    saveSupplier(phone, 'a');
    await phone.synchronize();
    phone.storage.texts.set('collection/suppliers/record/a', '{"ver');
    const restartedPhone = phone.restart();
    await restartedPhone.synchronize();
    expect(listSupplierNames(restartedPhone)).toEqual(['a']);
  });

  test('an edit that storage refused still reaches the cloud', async () => {
    const { phone, tablet } = createDevicePair();
    phone.storage.shouldFail = failEveryWrite;
    saveSupplier(phone, 'a');
    await synchronizeInOrder(phone, tablet);
    expect(listSupplierNames(tablet)).toEqual(['a']);
  });

  describe.each([
    ['only write', failingIndex => index => index === failingIndex],
    ['every write from', failingIndex => index => index >= failingIndex],
  ])('when %s', (_, createPredicate) => {
    test.each([0, 1, 2, 3, 4, 5])(
      '%i of a sync fails, a restart and another sync lose nothing',
      async failingIndex => {
        const { phone, tablet } = createDevicePair();
        ['a', 'b', 'c'].forEach(id => saveSupplier(phone, id));
        saveSupplier(tablet, 'd');
        await phone.synchronize();
        tablet.storage.shouldFail = failWritesWhere(
          createPredicate(failingIndex),
        );
        await tablet.synchronize();

        const restartedTablet = tablet.restart();
        await restartedTablet.synchronize();
        expect(listSupplierNames(restartedTablet)).toEqual([...'abcd']);
      },
    );
  });
});
