import { Zip, ZipDeflate } from 'fflate';

const CHUNK_BYTES = 128 * 1024;

function concatenateBytes(chunks) {
  const length = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
  const bytes = new Uint8Array(length);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Zips `entries` (bytes by path), and awaits `reportProgress` between chunks. */
export async function compressEntries(entries, reportProgress) {
  const outputChunks = [];
  const archive = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    outputChunks.push(chunk);
  });
  const totalBytes = Object.values(entries).reduce(
    (sum, bytes) => sum + bytes.length,
    0,
  );
  let processedBytes = 0;

  for (const [path, bytes] of Object.entries(entries)) {
    const entry = new ZipDeflate(path, { level: 1 });
    archive.add(entry);
    let offset = 0;
    for (; offset + CHUNK_BYTES < bytes.length; offset += CHUNK_BYTES) {
      entry.push(bytes.subarray(offset, offset + CHUNK_BYTES));
      await reportProgress?.((processedBytes + offset) / totalBytes);
    }
    entry.push(bytes.subarray(offset), true);
    processedBytes += bytes.length;
  }
  archive.end();
  return concatenateBytes(outputChunks);
}
