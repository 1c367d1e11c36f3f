import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { startSyncSchedule } from './startSyncSchedule';

/**
 * `status` is 'off', 'syncing', 'synced', 'signedOut', 'storageFull' or
 * 'failed'. A failure's `errorCode` is that of the engine, or 'unreachable'.
 */
export function createSyncStateStore({
  services,
  records,
  stores,
  syncEngine,
}) {
  const lastSyncDocument = records.openDocument({
    name: 'lastSyncedAt',
    schema: v.string(),
  });
  let activeRun = null;

  function isEnabled() {
    return (
      stores.settings.getState().settings.syncOn && stores.pro.getState().isPro
    );
  }

  function getInitialState() {
    return {
      status: isEnabled() ? 'syncing' : 'off',
      errorCode: null,
      failureCount: 0,
    };
  }

  function createFailure(status, errorCode = null) {
    return {
      status,
      errorCode,
      failureCount: store.getState().failureCount + 1,
    };
  }

  async function getRunOutcome() {
    try {
      const { errorCode } = await syncEngine.synchronize({ isEnabled });
      if (errorCode) {
        return createFailure('failed', errorCode);
      }
    } catch (error) {
      if (error.name === 'SyncStoreError') {
        return createFailure(error.reason);
      }
      console.warn(error);
      return createFailure('failed', 'unreachable');
    }
    const lastSyncedAt = services.clock.getNow().toISOString();
    lastSyncDocument.writeValue(lastSyncedAt);
    return { status: 'synced', errorCode: null, failureCount: 0, lastSyncedAt };
  }

  async function runSync() {
    const outcome = await getRunOutcome();
    activeRun = null;
    if (isEnabled()) {
      store.setState(outcome);
    }
  }

  /** Joins the run in progress, if any. `isSilent` keeps the status shown. */
  async function synchronize({ isSilent = false } = {}) {
    if (!isEnabled()) {
      return;
    }
    if (!isSilent) {
      store.setState({ status: 'syncing' });
    }
    activeRun ??= runSync();
    await activeRun;
  }

  async function signIn() {
    store.setState({ status: 'syncing' });
    // After a refusal, the run that follows reports the resulting state.
    await services.syncStore.requestAuthorization().catch(() => false);
    await activeRun;
    await synchronize();
  }

  const store = createStore(() => ({
    ...getInitialState(),
    lastSyncedAt: lastSyncDocument.readValue() ?? null,
    synchronize,
    signIn,
    startSchedule: () => startSyncSchedule({ syncState: store, records }),

    async setSyncOn(syncOn) {
      stores.settings.getState().updateSettings({ syncOn });
      if (isEnabled()) {
        // The account may differ from the one that was last synced.
        syncEngine.resetMergedSnapshots();
        await signIn();
      }
    },
  }));

  function followSwitchAndPro() {
    if (isEnabled() === (store.getState().status === 'off')) {
      store.setState(getInitialState());
    }
  }
  stores.settings.subscribe(followSwitchAndPro);
  stores.pro.subscribe(followSwitchAndPro);

  return store;
}
