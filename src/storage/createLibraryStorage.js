import { LIBRARY_SCHEMAS } from '../domain/library/schemas';
import {
  parseEntry,
  parseSnapshot,
  serializeSnapshot,
} from '../domain/library/snapshots';
import { mapInBatches } from './mapInBatches';

/** Returns the operations that span the collections of the user's library. */
export function createLibraryStorage({ records }) {
  const collections = Object.fromEntries(
    Object.entries(LIBRARY_SCHEMAS).map(([name, schema]) => [
      name,
      records.openCollection({ name, schema }),
    ]),
  );
  const { journal } = records;

  function mergeEntries(entries) {
    Object.entries(collections).forEach(([name, collection]) =>
      collection.mergeEntries(
        entries.filter(entry => entry.collectionName === name),
      ),
    );
  }

  function mergeEntriesInBatches(entries) {
    return mapInBatches(entries, batch => {
      mergeEntries(batch);
      return [];
    });
  }

  function clearJournalIfSaved() {
    if (records.getFaults().unsavedCount === 0) {
      journal.clearText();
    }
  }

  return {
    collections,
    mergeEntriesInBatches,

    /** Resolves to an object from each collection name to its records. */
    async readLibrary() {
      const library = {};
      for (const [name, collection] of Object.entries(collections)) {
        library[name] = await mapInBatches(collection.listIds().sort(), ids =>
          ids.map(collection.readRecord).filter(Boolean),
        );
      }
      return library;
    },

    /**
     * Saves every `{ collectionName, record }` of `changes` and resolves to
     * true, or saves none and resolves to false. The single write of the
     * journal is the commit: replayJournal can repeat what follows it.
     */
    async saveAtomically(changes) {
      const entries = await mapInBatches(changes, batch =>
        batch.map(({ collectionName, record }) => ({
          collectionName,
          ...collections[collectionName].createEntry(record.id, record),
        })),
      );
      const isCommitted =
        records.retryWrites() && journal.writeText(serializeSnapshot(entries));
      if (isCommitted) {
        await mergeEntriesInBatches(entries);
        clearJournalIfSaved();
      }
      return isCommitted;
    },

    /** Completes a saveAtomically that a restart or a failure interrupted. */
    replayJournal() {
      const text = journal.readText();
      if (text === undefined) {
        return;
      }
      const snapshot = parseSnapshot(text);
      const entries = snapshot.entries?.map(entry =>
        parseEntry(entry, snapshot.version),
      );
      if (snapshot.ok && !entries.includes(null)) {
        mergeEntries(entries);
        clearJournalIfSaved();
      } else {
        journal.quarantineText();
      }
    },
  };
}
