import isEqual from 'fast-deep-equal';

import { DEFAULT_SHARED_SETTINGS } from './settings';

function indexCurrentRecords(name, currentRecords) {
  const defaultRecords =
    name === 'settings'
      ? Object.entries(DEFAULT_SHARED_SETTINGS).map(([id, value]) => ({
          id,
          value,
        }))
      : [];
  return new Map(
    [...defaultRecords, ...currentRecords].map(record => [record.id, record]),
  );
}

function planSection(name, currentRecords, importedRecords) {
  const currentById = indexCurrentRecords(name, currentRecords);
  const section = { name, added: [], changed: [], unchangedCount: 0 };
  importedRecords.forEach(record => {
    const currentRecord = currentById.get(record.id);
    if (!currentRecord) {
      section.added.push(record);
    } else if (isEqual(currentRecord, record)) {
      section.unchangedCount += 1;
    } else {
      section.changed.push(record);
    }
  });
  return section;
}

/**
 * Compares two libraries by record id. Returns `sections`, each
 * `{ name, added, changed, unchangedCount }`, and the `changes` to save. An
 * import never deletes.
 */
export function planImport({ currentLibrary, importedLibrary }) {
  const sections = Object.entries(importedLibrary).map(
    ([name, importedRecords]) =>
      planSection(name, currentLibrary[name], importedRecords),
  );
  const changes = sections.flatMap(({ name, added, changed }) =>
    [...added, ...changed].map(record => ({ collectionName: name, record })),
  );
  return { sections, changes };
}
