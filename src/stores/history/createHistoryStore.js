import * as v from 'valibot';
import { createStore } from 'zustand';
import { HistoryEntrySchema } from '../../domain/library';
import { createHistoryRecorder } from './createHistoryRecorder';

// A search reads every entry, so it validates only the fields that it matches.
const SummarySchema = v.object({
  buildSnapshot: v.object({ productName: v.string() }),
  marketSnapshot: v.object({
    name: v.string(),
    country: v.string(),
    state: v.nullable(v.string()),
  }),
});

const sortNewestFirst = entryIds => entryIds.sort().reverse();

/**
 * The saved builds, one record each. Nothing is read until it is asked for, and
 * an id starts with its entry's creation time, so sorting reads no record.
 */
export function createHistoryStore({ services, records, stores }) {
  const openHistory = schema =>
    records.openCollection({ name: 'history', schema });
  const entries = openHistory(HistoryEntrySchema);
  const summaries = openHistory(SummarySchema);
  const summaryCache = new Map();
  let entryIds = null;

  function readSummary(entryId) {
    if (!summaryCache.has(entryId)) {
      summaryCache.set(entryId, summaries.readRecord(entryId));
    }
    return summaryCache.get(entryId);
  }

  // Each change replaces these functions, which invalidates memoized reads.
  function createReaders() {
    return {
      listEntryIds: () => (entryIds ??= sortNewestFirst(entries.listIds())),
      readEntry: entryId => entries.readRecord(entryId),
      readSummary: entryId => readSummary(entryId),
    };
  }

  function publishChanges(changedIds) {
    changedIds.forEach(entryId => summaryCache.delete(entryId));
    store.setState(createReaders());
  }

  function saveEntry(entry) {
    entries.saveRecord(entry);
    if (entryIds && !entryIds.includes(entry.id)) {
      entryIds = sortNewestFirst([entry.id, ...entryIds]);
    }
    publishChanges([entry.id]);
  }

  function readNewestEntry() {
    const [entryId] = store.getState().listEntryIds();
    return entryId && entries.readRecord(entryId);
  }

  const recorder = createHistoryRecorder({
    services,
    stores,
    saveEntry,
    readNewestEntry,
  });

  const store = createStore(() => ({
    ...createReaders(),
    startAutoSave: recorder.startAutoSave,
    endEditRun: recorder.endEditRun,
    saveCurrentBuild: recorder.saveCurrentBuild,
    openEntry: recorder.openEntry,

    /** Stores `entry` under its own id, which also undoes a deletion. */
    saveEntry,

    deleteEntry(entryId) {
      entries.deleteRecord(entryId);
      recorder.invalidateEntries([entryId]);
      entryIds = entryIds?.filter(id => id !== entryId) ?? null;
      publishChanges([entryId]);
    },
  }));

  entries.subscribeToChanges(changedIds => {
    recorder.invalidateEntries(changedIds);
    entryIds = null;
    publishChanges(changedIds);
  });
  return store;
}
