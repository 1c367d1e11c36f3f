import { concatBytes } from '@noble/hashes/utils.js';
import { strToU8, Zip, ZipDeflate } from 'fflate';

/** Builds a ZIP archive of text entries, and holds only their compressed bytes. */
export function createZipWriter() {
  const chunks = [];
  const archive = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    chunks.push(chunk);
  });

  return {
    /** Returns `{ writeText, endEntry }`. End an entry before opening the next. */
    openEntry(path) {
      const entry = new ZipDeflate(path, { level: 1 });
      archive.add(entry);
      return {
        writeText: text => entry.push(strToU8(text)),
        endEntry: text => entry.push(strToU8(text), true),
      };
    },

    finishArchive() {
      archive.end();
      return concatBytes(...chunks);
    },
  };
}
