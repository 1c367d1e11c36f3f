import { createStore } from 'zustand/vanilla';

export function createStorageFaultsStore({ records }) {
  let dismissedCount = 0;

  function getCounts() {
    const { unsavedCount, unreadableCount } = records.getFaults();
    return { unsavedCount, unreadableCount: unreadableCount - dismissedCount };
  }

  const store = createStore(set => ({
    ...getCounts(),
    retryWrites: records.retryWrites,
    listQuarantinedRecords: records.listQuarantinedRecords,

    dismissUnreadable() {
      dismissedCount = records.getFaults().unreadableCount;
      set(getCounts());
    },
  }));

  records.subscribeToFaults(() => store.setState(getCounts()));
  return store;
}
