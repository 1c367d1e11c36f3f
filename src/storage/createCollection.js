import * as v from 'valibot';

import { isLaterStamp } from '../domain/library/stamps';

/**
 * Returns the operations on the records of collection `name`.
 *
 * An entry is the state of one id: `{ id, stamp, value }` for a record and
 * `{ id, stamp }` for a deletion marker. Markers have keys of their own, so
 * that listing the ids reads no record.
 */
export function createCollection({
  guardedStorage,
  versionedStorage,
  createNextStamp,
  events,
  name,
  schema,
}) {
  const keyPrefix = `collection/${name}/`;
  const recordPrefix = `${keyPrefix}record/`;
  const markerPrefix = `${keyPrefix}deleted/`;

  function listStoredIds() {
    const keys = guardedStorage.listKeys(keyPrefix);
    const selectIds = prefix =>
      keys
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length));
    return {
      recordIds: selectIds(recordPrefix),
      markerIds: new Set(selectIds(markerPrefix)),
    };
  }

  // Both keys exist only after an interrupted write; the later stamp decides.
  function readEntry(id) {
    const record = versionedStorage.readEnvelope(recordPrefix + id, {
      name,
      schema,
    });
    const marker = versionedStorage.readEnvelope(markerPrefix + id);
    const isDeleted =
      marker?.stamp && isLaterStamp(marker.stamp, record?.stamp);
    const envelope = isDeleted ? marker : record;
    return envelope && { id, ...envelope };
  }

  function writeEntry({ id, stamp, value }) {
    const [key, supersededKey] =
      value === undefined
        ? [markerPrefix + id, recordPrefix + id]
        : [recordPrefix + id, markerPrefix + id];
    const isWritten = versionedStorage.writeEnvelope(key, { stamp, value });
    if (isWritten && guardedStorage.readText(supersededKey) !== undefined) {
      guardedStorage.writeText(supersededKey, undefined);
    }
    return isWritten;
  }

  /** Returns an entry that supersedes the stored state of `id`. */
  function createEntry(id, value) {
    return { id, stamp: createNextStamp(readEntry(id)?.stamp), value };
  }

  function writeLocalEdit(id, value) {
    const isWritten = writeEntry(createEntry(id, value));
    events.emitEvent({ name, ids: [id], isLocalEdit: true });
    return isWritten;
  }

  function readRecord(id) {
    return readEntry(id)?.value;
  }

  function listIds() {
    const { recordIds, markerIds } = listStoredIds();
    return recordIds.filter(id => !markerIds.has(id) || readRecord(id));
  }

  return {
    listIds,
    readRecord,
    listRecords: () => listIds().map(readRecord).filter(Boolean),
    saveRecord: record => writeLocalEdit(record.id, v.parse(schema, record)),
    deleteRecord: id => writeLocalEdit(id, undefined),
    subscribeToChanges: listener =>
      events.subscribeToEvents(event => {
        if (event.name === name && !event.isLocalEdit) {
          listener(event.ids);
        }
      }),

    // The remaining operations serve sync and import.
    readEntry,
    createEntry,
    listEntryIds() {
      const { recordIds, markerIds } = listStoredIds();
      return [...new Set([...recordIds, ...markerIds])];
    },
    /** Stores each of `entries` that is later than the stored state of its id. */
    mergeEntries(entries) {
      const ids = [];
      entries.forEach(entry => {
        if (isLaterStamp(entry.stamp, readEntry(entry.id)?.stamp)) {
          writeEntry(entry);
          ids.push(entry.id);
        }
      });
      if (ids.length > 0) {
        events.emitEvent({ name, ids, isLocalEdit: false });
      }
    },
  };
}
