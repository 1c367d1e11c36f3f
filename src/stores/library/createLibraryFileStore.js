import { createStore } from 'zustand/vanilla';
import { getLocalDate } from '../../domain/dates';
import {
  decodeLibraryFile,
  encodeLibraryFile,
  MAX_LIBRARY_BYTES,
} from '../../domain/library/libraryFile';
import { planImport } from '../../domain/library/planImport';
import { mapInBatches } from '../../storage';
import { deleteTemporaryFile } from '../../storage/deleteTemporaryFile';

export function createLibraryFileStore({ services, libraryStorage }) {
  async function decodeFile({ uri, size }) {
    if (size > MAX_LIBRARY_BYTES) {
      return { ok: false, reason: 'tooLarge' };
    }
    let bytes;
    try {
      bytes = await services.files.readBytes(uri);
    } catch {
      return { ok: false, reason: 'unreadable' };
    }
    return decodeLibraryFile(bytes, { mapInBatches });
  }

  return createStore(() => ({
    /** Resolves to `{ name, mimeType, bytes }`, hidden markets included. */
    async createLibraryFile() {
      const now = services.clock.getNow();
      return {
        name: `shelfward-library-${getLocalDate(now)}.json`,
        mimeType: 'application/json',
        bytes: encodeLibraryFile({
          library: await libraryStorage.readLibrary(),
          exportedAt: now.toISOString(),
        }),
      };
    },

    /**
     * Resolves to the result of decodeLibraryFile, with that of planImport if
     * the file is valid. It changes no record, and deletes the temporary `file`.
     */
    async previewImport(file) {
      const result = await decodeFile(file);
      deleteTemporaryFile(services.files, file.uri);
      if (!result.ok) {
        return result;
      }
      const { library, ...details } = result;
      const plan = planImport({
        currentLibrary: await libraryStorage.readLibrary(),
        importedLibrary: library,
      });
      return { ...details, ...plan };
    },

    /** Resolves to true when all of `preview` is saved, and false when none is. */
    applyImport: preview => libraryStorage.saveAtomically(preview.changes),
  }));
}
