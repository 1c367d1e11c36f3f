import * as v from 'valibot';

import { getSchemaVersion, migrateValue } from './migrations';
import { LIBRARY_SCHEMAS } from './schemas';
import { StampSchema } from './stamps';

const SNAPSHOT_FORMAT = 'shelfward-snapshot';

const HeaderSchema = v.object({
  format: v.literal(SNAPSHOT_FORMAT),
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

const EntrySchema = v.object({
  collectionName: v.picklist(Object.keys(LIBRARY_SCHEMAS)),
  id: v.string(),
  stamp: StampSchema,
  value: v.optional(v.unknown()),
});

/**
 * `entries` are `{ collectionName, id, stamp, value }`. An entry without a
 * value is a deletion marker.
 */
export function serializeSnapshot(entries) {
  return JSON.stringify({
    format: SNAPSHOT_FORMAT,
    version: getSchemaVersion(),
    entries,
  });
}

/**
 * Returns `{ ok: true, version, entries }`, whose entries still need
 * parseEntry, or `{ ok: false, reason: 'corrupt' | 'newerSchema' }`.
 */
export function parseSnapshot(text) {
  try {
    const snapshot = JSON.parse(text);
    const { version } = v.parse(HeaderSchema, snapshot);
    if (version > getSchemaVersion()) {
      return { ok: false, reason: 'newerSchema' };
    }
    const entries = v.parse(v.array(v.unknown()), snapshot.entries);
    return { ok: true, version, entries };
  } catch {
    return { ok: false, reason: 'corrupt' };
  }
}

/** Returns the entry at the current schema version, or null if it is invalid. */
export function parseEntry(rawEntry, version) {
  try {
    const entry = v.parse(EntrySchema, rawEntry);
    if (entry.value === undefined) {
      return entry;
    }
    const name = entry.collectionName;
    const value = v.parse(
      LIBRARY_SCHEMAS[name],
      migrateValue({ name, value: entry.value, version }),
    );
    return value.id === entry.id ? { ...entry, value } : null;
  } catch {
    return null;
  }
}
