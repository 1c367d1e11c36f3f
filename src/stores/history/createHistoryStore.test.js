import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { UK_EXAMPLE, UK_MARKET } from '../../../test/helpers/examples';
import { seedStorage } from '../../../test/helpers/seedStorage';
import { createStores } from '../createStores';
import {
  AUTO_SAVE_DELAY_MS,
  EDIT_RUN_TIMEOUT_MS,
} from './createHistoryRecorder';

let services;
let stores;

const getHistory = () => stores.history.getState();
const getBuildState = () => stores.build.getState();
const listEntries = () =>
  getHistory().listEntryIds().map(getHistory().readEntry);
const listSavedBuilds = () =>
  listEntries().map(({ buildSnapshot: { productName, price } }) =>
    `${productName} ${price}`.trim(),
  );
const listHistoryKeys = spy =>
  spy.mock.calls.map(([key]) => key).filter(key => key.includes('history'));

function editAndPause(fields) {
  getBuildState().updateBuild(fields);
  jest.advanceTimersByTime(AUTO_SAVE_DELAY_MS);
}

function saveBuild(fields) {
  getBuildState().updateBuild(fields);
  return getHistory().saveCurrentBuild();
}

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices({ isPro: true });
  seedStorage(services, {
    ...UK_EXAMPLE,
    isPro: true,
    markets: [UK_MARKET, { ...UK_MARKET, state: 'SCT' }],
  });
  stores = createStores(services);
  getHistory().startAutoSave();
});

afterEach(() => jest.useRealTimers());

describe('auto-save', () => {
  test('writes nothing until the edits pause', () => {
    getBuildState().updateBuild({ price: '7' });
    jest.advanceTimersByTime(AUTO_SAVE_DELAY_MS - 1);
    getBuildState().updateBuild({ price: '72' });
    jest.advanceTimersByTime(AUTO_SAVE_DELAY_MS - 1);
    expect(listEntries()).toEqual([]);
  });

  test('keeps one entry for a run of edits', () => {
    editAndPause({ price: '70' });
    editAndPause({ price: '72' });
    expect(listSavedBuilds()).toEqual(['72']);
  });

  test('keeps one entry while a name is typed with pauses', () => {
    editAndPause({ price: '72' });
    editAndPause({ productName: 'Sancerre' });
    editAndPause({ productName: 'Sancerre 2025' });
    expect(listSavedBuilds()).toEqual(['Sancerre 2025 72']);
  });

  test('keeps each quote when the next price is typed before its name', () => {
    editAndPause({ price: '70' });
    editAndPause({ productName: 'Rioja' });
    editAndPause({ price: '95' });
    editAndPause({ productName: 'Chablis' });
    expect(listSavedBuilds()).toEqual(['Chablis 95', 'Rioja 70']);
  });

  test('keeps each quote when the next name is typed before its price', () => {
    editAndPause({ productName: 'Rioja' });
    editAndPause({ price: '70' });
    editAndPause({ productName: 'Chablis' });
    editAndPause({ price: '95' });
    expect(listSavedBuilds()).toEqual(['Chablis 95', 'Rioja 70']);
  });

  test('starts a new entry after the run times out', () => {
    editAndPause({ price: '70' });
    const { clock } = services;
    clock.setNow(new Date(clock.getNow().getTime() + EDIT_RUN_TIMEOUT_MS + 1));
    editAndPause({ price: '72' });
    expect(listSavedBuilds()).toEqual(['72', '70']);
  });

  test('does not overwrite a product whose name is replaced', () => {
    editAndPause({ productName: 'Sancerre' });
    editAndPause({ productName: 'Chablis' });
    expect(listSavedBuilds()).toEqual(['Chablis 60', 'Sancerre 60']);
  });

  test('does not overwrite a product whose name is extended later', () => {
    editAndPause({ productName: 'Sancerre' });
    editAndPause({ price: '72' });
    editAndPause({ productName: 'Sancerre Rosé' });
    expect(listSavedBuilds()).toEqual(['Sancerre Rosé 72', 'Sancerre 72']);
  });

  test('keeps one entry for each market', () => {
    editAndPause({ price: '72' });
    getBuildState().selectMarket(stores.markets.getState().markets[1].id);
    jest.advanceTimersByTime(AUTO_SAVE_DELAY_MS);
    const states = listEntries().map(entry => entry.marketSnapshot.state);
    expect(states).toEqual(['SCT', null]);
  });

  test('writes the pending edit when the build is replaced', () => {
    getBuildState().updateBuild({ price: '72' });
    getBuildState().startNewBuild();
    expect(listSavedBuilds()).toEqual(['72']);
  });

  test('adds no duplicate when a replaced build is brought back', () => {
    editAndPause({ price: '72' });
    const { build } = getBuildState();
    getBuildState().startNewBuild();
    getBuildState().openBuild(build);
    jest.advanceTimersByTime(AUTO_SAVE_DELAY_MS);
    expect(listSavedBuilds()).toEqual(['72']);
  });

  test('does not save the digits left while a cost is erased', () => {
    editAndPause({ price: '72' });
    getBuildState().updateBuild({ price: '7' });
    editAndPause({ price: null });
    expect(listSavedBuilds()).toEqual(['72']);
  });

  test('does not bring back a deleted entry', () => {
    editAndPause({ price: '70' });
    const [deletedId] = getHistory().listEntryIds();
    getHistory().deleteEntry(deletedId);
    editAndPause({ price: '72' });
    expect(getHistory().readEntry(deletedId)).toBeUndefined();
  });

  test('saves nothing without Pro', () => {
    stores.pro.getState().applyStatus({ state: 'notOwned' });
    editAndPause({ price: '72' });
    expect(listEntries()).toEqual([]);
  });
});

describe('saveCurrentBuild', () => {
  test('records the prices of the build', () => {
    getHistory().saveCurrentBuild();
    expect(listEntries()[0].results).toMatchObject({
      case: '94.45',
      bottle: '7.87',
      shelf: '11.81',
      currency: 'GBP',
    });
  });

  test('finishes the entry of the current run', () => {
    editAndPause({ price: '70' });
    saveBuild({ price: '72' });
    expect(listSavedBuilds()).toEqual(['72']);
  });

  test('makes an entry that later edits do not overwrite', () => {
    saveBuild({ price: '70' });
    editAndPause({ price: '72' });
    expect(listSavedBuilds()).toEqual(['72', '70']);
  });

  test('adds no duplicate when called twice', () => {
    getHistory().saveCurrentBuild();
    getHistory().saveCurrentBuild();
    expect(listSavedBuilds()).toEqual(['60']);
  });

  test('refuses a build with no price', () => {
    expect(saveBuild({ price: null })).toBe(false);
  });

  test('writes one history key, however many entries exist', () => {
    ['61', '62', '63'].forEach(price => saveBuild({ price }));
    const setString = jest.spyOn(services.storage, 'setString');
    saveBuild({ price: '64' });
    expect(listHistoryKeys(setString)).toHaveLength(1);
  });
});

describe('openEntry', () => {
  beforeEach(() => {
    saveBuild({ price: '70' });
    saveBuild({ price: '72' });
    getHistory().openEntry(listEntries()[1]);
  });

  test('adds no entry', () => {
    jest.advanceTimersByTime(AUTO_SAVE_DELAY_MS);
    expect(listSavedBuilds()).toEqual(['72', '70']);
  });

  test('leaves the entry unchanged when its build is edited', () => {
    editAndPause({ price: '75' });
    expect(listSavedBuilds()).toEqual(['75', '72', '70']);
  });
});

test('an entry keeps its market and results after the market is deleted', () => {
  getHistory().saveCurrentBuild();
  const [entry] = listEntries();
  stores.markets.getState().deleteMarket(entry.marketSnapshot.id);
  stores = createStores(services);
  expect(listEntries()).toEqual([entry]);
});

test('a restart lists the entries without reading one', () => {
  getHistory().saveCurrentBuild();
  const getString = jest.spyOn(services.storage, 'getString');
  createStores(services).history.getState().listEntryIds();
  expect(listHistoryKeys(getString)).toEqual([]);
});

test('saving an unchanged build after a restart adds no entry', () => {
  saveBuild({ price: '70' });
  stores = createStores(services);
  getHistory().saveCurrentBuild();
  expect(listSavedBuilds()).toEqual(['70']);
});
