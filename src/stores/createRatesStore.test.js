import { createHostEndpoints } from '../../dev/hosts/endpoints';
import { newerRateSet } from '../../dev/hosts/rateSetHost';
import { startHosts } from '../../dev/hosts/startHosts';
import { bundledRateSet, RateSetSchema } from '../domain/rates';
import { createRecordStorage } from '../storage';
import { createRatesStore } from './createRatesStore';

const START_TIME = '2027-01-15T12:00:00.000Z';
const NEXT_DAY_TIME = '2027-01-16T12:00:00.000Z';

let hosts;

beforeEach(async () => {
  hosts = await startHosts({ port: 0 });
});

afterEach(() => hosts.stop());

/** Returns a device whose storage persists across each `launchStore` call. */
function createDevice() {
  const values = new Map();
  const storage = {
    getString: key => values.get(key),
    setString: (key, value) => values.set(key, value),
    removeKey: key => values.delete(key),
    listKeys: () => [...values.keys()],
  };
  const services = {
    clock: { getNow: () => new Date(START_TIME) },
    endpoints: createHostEndpoints(hosts.url),
  };
  return {
    services,
    storage,
    setTime: time => (services.clock.getNow = () => new Date(time)),
    setOutcome(rateSetOutcome) {
      services.endpoints = createHostEndpoints(hosts.url, {
        rateSetOutcome,
        timeoutMs: rateSetOutcome === 'timeout' ? 100 : 30_000,
      });
    },
    launchStore: () =>
      createRatesStore({ services, records: createRecordStorage({ storage }) }),
  };
}

async function checkRates(device, outcome, store = device.launchStore()) {
  device.setOutcome(outcome);
  await store.getState().checkRates();
  return store.getState();
}

describe('a failed check keeps the set in use', () => {
  test.each([
    ['serverError', 'serverError'],
    ['timeout', 'timeout'],
    ['offline', 'unreachable'],
    ['badSignature', 'badSignature'],
    ['alteredByte', 'badSignature'],
    ['truncated', 'badSignature'],
    ['html', 'notRateFile'],
    ['badSchema', 'badSchema'],
    ['older', 'olderVersion'],
    ['oversized', 'tooLarge'],
  ])('the outcome %s records %s', async (outcome, expectedResult) => {
    const state = await checkRates(createDevice(), outcome);

    expect(state.rateSet).toBe(bundledRateSet);
    expect(state.lastCheck).toEqual({
      checkedAt: START_TIME,
      result: expectedResult,
    });
    expect(state.lastSuccessAt).toBeNull();
  });

  test('a refused connection records unreachable', async () => {
    await hosts.stop();

    const state = await checkRates(createDevice(), 'newer');

    expect(state.rateSet).toBe(bundledRateSet);
    expect(state.lastCheck.result).toBe('unreachable');
  });

  test('an earlier download and its success time remain', async () => {
    const device = createDevice();
    await checkRates(device, 'newer');
    device.setTime(NEXT_DAY_TIME);

    const state = await checkRates(device, 'serverError');

    expect(state.rateSet.version).toBe(newerRateSet.version);
    expect(state.lastSuccessAt).toBe(START_TIME);
  });
});

describe('a successful check', () => {
  test('replaces the set with a newer one', async () => {
    const state = await checkRates(createDevice(), 'newer');

    expect(state.rateSet.rates).toEqual(newerRateSet.rates);
    expect(state.rateSetOrigin).toBe('downloaded');
    expect(state.lastCheck.result).toBe('updated');
  });

  test('keeps the bundled set when the versions are equal', async () => {
    const state = await checkRates(createDevice(), 'current');

    expect(state.rateSetOrigin).toBe('bundled');
    expect(state.lastCheck.result).toBe('upToDate');
    expect(state.lastSuccessAt).toBe(START_TIME);
  });

  test('lists the changed schedules, also after a restart', async () => {
    const device = createDevice();
    await checkRates(device, 'newer');

    const { changedRateIds } = device.launchStore().getState();

    expect(changedRateIds).toContain('us-ny-excise');
    expect(changedRateIds).not.toContain('uk-vat');
  });
});

describe('at launch', () => {
  test('a newer bundled set replaces an older download', () => {
    const device = createDevice();
    createRecordStorage(device)
      .openDocument({ name: 'downloadedRateSet', schema: RateSetSchema })
      .writeValue({
        rateSet: { ...bundledRateSet, version: '2020.01.01.1' },
        fetchedAt: START_TIME,
      });

    expect(device.launchStore().getState().rateSet).toBe(bundledRateSet);
  });

  test('a corrupt download falls back to the bundled set', async () => {
    const device = createDevice();
    await checkRates(device, 'newer');
    const { storage } = device;
    const key = storage.listKeys().find(name => name.includes('downloaded'));
    storage.setString(key, storage.getString(key).slice(0, 500));

    expect(device.launchStore().getState().rateSet).toBe(bundledRateSet);
  });

  test.each([
    [0, 'bundled'],
    [1, 'bundled'],
    [2, 'downloaded'],
  ])(
    'an update interrupted after %d writes leaves the whole %s set',
    async (writeCount, expectedOrigin) => {
      const device = createDevice();
      const { setString } = device.storage;
      let remainingWriteCount = writeCount;
      device.storage.setString = (key, value) => {
        if (remainingWriteCount-- <= 0) {
          throw new Error('The process has ended.');
        }
        setString(key, value);
      };
      await checkRates(device, 'newer');

      const { rateSet } = device.launchStore().getState();

      expect(rateSet).toEqual(
        expectedOrigin === 'bundled' ? bundledRateSet : newerRateSet,
      );
    },
  );
});

describe('the daily check', () => {
  test('makes one request a day across launches, even after a failure', async () => {
    const device = createDevice();
    device.setOutcome('serverError');

    await device.launchStore().getState().checkRatesIfDue();
    await device.launchStore().getState().checkRatesIfDue();

    expect(hosts.requestPaths).toHaveLength(1);
  });

  test.each([
    ['the next day', NEXT_DAY_TIME],
    ['after the clock is set back', '2027-01-01T12:00:00.000Z'],
  ])('runs again %s', async (description, time) => {
    const device = createDevice();
    await checkRates(device, 'serverError');
    device.setTime(time);

    await device.launchStore().getState().checkRatesIfDue();

    expect(hosts.requestPaths).toHaveLength(2);
  });

  test('does not start while another check runs', async () => {
    const { checkRatesIfDue } = createDevice().launchStore().getState();

    await Promise.all([checkRatesIfDue(), checkRatesIfDue()]);

    expect(hosts.requestPaths).toHaveLength(1);
  });

  test('makes no request without a public key', async () => {
    const device = createDevice();
    device.services.endpoints.rateSetPublicKey = null;

    await device.launchStore().getState().checkRatesIfDue();

    expect(hosts.requestPaths).toEqual([]);
  });
});
