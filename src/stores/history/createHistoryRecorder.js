import { createQuoteTracker } from './createQuoteTracker';
import { createEntryId, createSnapshot, isSameSnapshot } from './historyEntry';

export const AUTO_SAVE_DELAY_MS = 2000;
export const EDIT_RUN_TIMEOUT_MS = 60_000;

/**
 * Decides when the current build becomes an entry. A run of edits shares one
 * entry, which each auto-save updates. Once the run ends, that entry is final.
 */
export function createHistoryRecorder({
  services,
  stores,
  saveEntry,
  readNewestEntry,
}) {
  const getTime = () => services.clock.getNow().getTime();
  const quoteTracker = createQuoteTracker();
  let pendingSnapshot = null;
  let saveTimer;
  let lastEntry = null;
  let lastIdTime = 0;
  let lastEditTime = 0;
  let isRunOpen = false;
  // The name that a snapshot must extend to update the last entry.
  let namePrefix = '';

  function createNextId() {
    lastIdTime = Math.max(getTime(), lastIdTime + 1);
    return createEntryId(lastIdTime);
  }

  function canUpdateLastEntry({ buildSnapshot }) {
    return isRunOpen && buildSnapshot.productName.startsWith(namePrefix);
  }

  function writeEntry(snapshot, { id = createNextId(), isAutoSaved }) {
    const savedAt = services.clock.getNow().toISOString();
    lastEntry = { id, ...snapshot, savedAt, isAutoSaved };
    isRunOpen = isAutoSaved;
    namePrefix = quoteTracker.hasProvisionalName()
      ? ''
      : snapshot.buildSnapshot.productName;
    saveEntry(lastEntry);
  }

  function cancelPendingSave() {
    clearTimeout(saveTimer);
    pendingSnapshot = null;
  }

  function flushPendingSave() {
    const snapshot = pendingSnapshot;
    cancelPendingSave();
    if (snapshot && !(lastEntry && isSameSnapshot(lastEntry, snapshot))) {
      const id = canUpdateLastEntry(snapshot) ? lastEntry.id : undefined;
      writeEntry(snapshot, { id, isAutoSaved: true });
    }
  }

  function endEditRun() {
    flushPendingSave();
    isRunOpen = false;
  }

  function recordEdit(pricing, previousPricing) {
    const build = pricing.input?.build;
    const previous = previousPricing.input?.build;
    if (build === previous) {
      return;
    }
    if (
      !build ||
      !previous ||
      quoteTracker.startsNewQuote(previous, build) ||
      getTime() - lastEditTime > EDIT_RUN_TIMEOUT_MS
    ) {
      endEditRun();
    }
    lastEditTime = getTime();

    cancelPendingSave();
    if (pricing.result?.ok && stores.pro.getState().isPro) {
      pendingSnapshot = createSnapshot(pricing);
      saveTimer = setTimeout(flushPendingSave, AUTO_SAVE_DELAY_MS);
    }
  }

  return {
    /** Records edits of the current build until the returned function is called. */
    startAutoSave() {
      const unsubscribe = stores.pricing.subscribe(recordEdit);
      return () => {
        unsubscribe();
        endEditRun();
      };
    },

    /** Writes any pending auto-save. The next edit starts a new entry. */
    endEditRun,

    /** Saves the build as a final entry. Returns false if it has no price. */
    saveCurrentBuild() {
      const pricing = stores.pricing.getState();
      if (!pricing.result?.ok) {
        return false;
      }
      cancelPendingSave();
      const snapshot = createSnapshot(pricing);
      lastEntry ??= readNewestEntry();
      const isUnchanged = lastEntry && isSameSnapshot(lastEntry, snapshot);
      if (!isUnchanged || lastEntry.isAutoSaved) {
        const isUpdate = isUnchanged || canUpdateLastEntry(snapshot);
        const id = isUpdate ? lastEntry.id : undefined;
        writeEntry(snapshot, { id, isAutoSaved: false });
      }
      return true;
    },

    /** Makes the build of `entry` current. That alone adds no entry. */
    openEntry(entry) {
      endEditRun();
      stores.build.getState().openBuild(entry.buildSnapshot);
      cancelPendingSave();
      quoteTracker.reset();
    },

    /** Stops updating or comparing with entries that something else changed. */
    invalidateEntries(entryIds) {
      if (entryIds.includes(lastEntry?.id)) {
        lastEntry = null;
        isRunOpen = false;
      }
    },
  };
}
