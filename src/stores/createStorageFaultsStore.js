import { TextEncoder } from '@exodus/bytes/encoding-lite.js';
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
    countQuarantinedRecords: () => records.listQuarantinedRecords().length,

    createQuarantineFile: () => ({
      name: 'shelfward-unreadable-data.json',
      mimeType: 'application/json',
      bytes: new TextEncoder().encode(
        JSON.stringify(records.listQuarantinedRecords(), null, 2),
      ),
    }),

    dismissUnreadable() {
      dismissedCount = records.getFaults().unreadableCount;
      set(getCounts());
    },
  }));

  records.subscribeToFaults(() => store.setState(getCounts()));
  return store;
}
