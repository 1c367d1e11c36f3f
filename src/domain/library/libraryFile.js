import { TextDecoder, TextEncoder } from '@exodus/bytes/encoding-lite.js';
import * as v from 'valibot';

import { getSchemaVersion, migrateValue } from './migrations';
import { LIBRARY_SCHEMAS } from './schemas';

export const MAX_LIBRARY_MEGABYTES = 100;
export const MAX_LIBRARY_BYTES = MAX_LIBRARY_MEGABYTES * 1_000_000;

const LIBRARY_FORMAT = 'shelfward-library';
const SIGNATURE_LENGTH = 100;
const SECTION_NAMES = Object.keys(LIBRARY_SCHEMAS);

const HeaderSchema = v.object({
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
  exportedAt: v.pipe(v.string(), v.isoTimestamp()),
});

/** `library` maps each section name to its records. Returns UTF-8 JSON. */
export function encodeLibraryFile({ library, exportedAt }) {
  const file = {
    format: LIBRARY_FORMAT,
    version: getSchemaVersion(),
    exportedAt,
    ...library,
  };
  return new TextEncoder().encode(JSON.stringify(file));
}

/** Returns the record at the current version, or null if it is invalid. */
function parseRecord({ name, value, version }) {
  try {
    return v.parse(
      LIBRARY_SCHEMAS[name],
      migrateValue({ name, value, version }),
    );
  } catch {
    return null;
  }
}

/** Maps each section name to its parsed records, or to null if it is missing. */
async function parseSections(file, mapInBatches) {
  const sections = {};
  for (const name of SECTION_NAMES) {
    sections[name] = Array.isArray(file[name])
      ? await mapInBatches(file[name], values =>
          values.map(value =>
            parseRecord({ name, value, version: file.version }),
          ),
        )
      : null;
  }
  return sections;
}

function hasDuplicateIds(sectionRecords) {
  const ids = new Set(sectionRecords.map(record => record.id));
  return ids.size < sectionRecords.length;
}

function requireValidSections(sections) {
  const sectionName = SECTION_NAMES.find(
    name =>
      !sections[name] ||
      sections[name].includes(null) ||
      hasDuplicateIds(sections[name]),
  );
  return sectionName
    ? { ok: false, reason: 'invalidSection', sectionName }
    : { ok: true, library: sections, isNewerSchema: false, skippedCount: 0 };
}

// A newer market could hold a step that this version would price wrongly.
function keepReadableRecords(sections) {
  const library = {};
  let skippedCount = 0;
  for (const name of SECTION_NAMES) {
    const parsedRecords = sections[name] ?? [];
    const recordsById = new Map(
      parsedRecords.filter(Boolean).map(record => [record.id, record]),
    );
    library[name] = name === 'markets' ? [] : [...recordsById.values()];
    skippedCount += parsedRecords.length - library[name].length;
  }
  return { ok: true, library, isNewerSchema: true, skippedCount };
}

/**
 * Resolves to `{ ok: true, library, exportedAt, isNewerSchema, skippedCount }` or
 * `{ ok: false, reason }`, where `reason` is 'tooLarge', 'foreign', 'truncated'
 * or 'invalidSection' (with `sectionName`). `mapInBatches(items, mapBatch)`
 * schedules the validation of the records.
 */
export async function decodeLibraryFile(bytes, { mapInBatches }) {
  if (bytes.length > MAX_LIBRARY_BYTES) {
    return { ok: false, reason: 'tooLarge' };
  }
  const text = new TextDecoder().decode(bytes);
  let file;
  try {
    file = JSON.parse(text);
  } catch {
    const isLibrary = text.slice(0, SIGNATURE_LENGTH).includes(LIBRARY_FORMAT);
    return { ok: false, reason: isLibrary ? 'truncated' : 'foreign' };
  }
  if (file?.format !== LIBRARY_FORMAT) {
    return { ok: false, reason: 'foreign' };
  }
  if (!v.is(HeaderSchema, file)) {
    return { ok: false, reason: 'truncated' };
  }
  const sections = await parseSections(file, mapInBatches);
  const result =
    file.version > getSchemaVersion()
      ? keepReadableRecords(sections)
      : requireValidSections(sections);
  return result.ok ? { ...result, exportedAt: file.exportedAt } : result;
}
