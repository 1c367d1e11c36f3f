import fc from 'fast-check';
import { createDevice } from '../../../test/library/createDevice';
import {
  createHistoryRecord,
  createMarketRecord,
  createSupplierRecord,
} from '../../../test/library/records';

const SEED = 20270110;
const DEVICE_COUNT = 3;
const YEAR_MS = 365 * 86_400_000;
const RECORD_FACTORIES = {
  markets: createMarketRecord,
  suppliers: createSupplierRecord,
  history: createHistoryRecord,
};

const deviceIndex = fc.nat(DEVICE_COUNT - 1);
const recordFields = {
  deviceIndex,
  collectionName: fc.constantFrom(...Object.keys(RECORD_FACTORIES)),
  id: fc.constantFrom('a', 'b', 'c'),
};
const createOperation = (type, fields, weight) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...fields }),
});
const operations = fc.array(
  fc.oneof(
    createOperation('save', recordFields, 5),
    createOperation('delete', recordFields, 2),
    createOperation(
      'sync',
      {
        deviceIndexes: fc.uniqueArray(deviceIndex, { minLength: 1 }),
        failingCallIndex: fc.nat(8),
      },
      4,
    ),
    createOperation(
      'setClock',
      { deviceIndex, skewMs: fc.integer({ min: -YEAR_MS, max: YEAR_MS }) },
      1,
    ),
    createOperation('restart', { deviceIndex }, 1),
  ),
  { minLength: 10, maxLength: 60, size: 'max' },
);

/** Resolves to the devices and each edit, with the state that it replaced. */
async function runOperations(operationList) {
  const cloudFiles = new Map();
  const skews = Array(DEVICE_COUNT).fill(0);
  let trueTime = Date.parse('2027-01-10');
  const devices = skews.map((_, index) =>
    createDevice({ cloudFiles, getTime: () => trueTime + skews[index] }),
  );
  const edits = [];

  function editRecord({ type, deviceIndex: index, collectionName, id }) {
    const collection = devices[index][collectionName];
    const replacedEntry = collection.readEntry(id);
    if (type === 'save') {
      const name = `edit ${edits.length}`;
      collection.saveRecord(RECORD_FACTORIES[collectionName](id, name));
    } else {
      collection.deleteRecord(id);
    }
    const entry = collection.readEntry(id);
    edits.push({ collectionName, id, entry, replacedEntry });
  }

  async function synchronizeWithFailure(device, failingCallIndex) {
    let callIndex = -1;
    device.syncStore.onCall = () => {
      callIndex += 1;
      if (callIndex === failingCallIndex) {
        throw new Error('Injected sync failure.');
      }
    };
    await device.synchronize();
    device.syncStore.onCall = () => {};
  }

  const handlers = {
    save: editRecord,
    delete: editRecord,
    sync: ({ deviceIndexes, failingCallIndex }) =>
      Promise.all(
        deviceIndexes.map(index =>
          synchronizeWithFailure(devices[index], failingCallIndex),
        ),
      ),
    setClock: operation => {
      skews[operation.deviceIndex] = operation.skewMs;
    },
    restart: operation => {
      devices[operation.deviceIndex] = devices[operation.deviceIndex].restart();
    },
  };

  for (const operation of operationList) {
    trueTime += 1000;
    await handlers[operation.type](operation);
  }
  for (const device of [...devices, ...devices]) {
    await device.synchronize();
  }
  return { devices, edits };
}

function assertAfterOperations(assertOutcome) {
  return fc.assert(
    fc.asyncProperty(operations, async operationList =>
      assertOutcome(await runOperations(operationList)),
    ),
    { seed: SEED, numRuns: 100 },
  );
}

// The store logs each injected failure.
beforeAll(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

test('three devices converge', () =>
  assertAfterOperations(({ devices: [firstDevice, ...otherDevices] }) => {
    otherDevices.forEach(device =>
      expect(device.readLibrary()).toEqual(firstDevice.readLibrary()),
    );
  }));

test('each record ends as its latest edit', () =>
  assertAfterOperations(({ devices: [device], edits }) => {
    edits.forEach(({ collectionName, id }) => {
      const entries = edits
        .filter(
          edit => edit.collectionName === collectionName && edit.id === id,
        )
        .map(edit => edit.entry);
      const latestTime = Math.max(...entries.map(entry => entry.stamp.time));
      expect(
        entries.filter(entry => entry.stamp.time === latestTime),
      ).toContainEqual(device[collectionName].readEntry(id));
    });
  }));

test('a state that any device replaced never returns', () =>
  assertAfterOperations(({ devices: [device], edits }) => {
    edits
      .filter(edit => edit.replacedEntry)
      .forEach(({ collectionName, id, replacedEntry }) =>
        expect(device[collectionName].readEntry(id)).not.toEqual(replacedEntry),
      );
  }));
