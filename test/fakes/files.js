/** In-memory files. A picker returns what was queued, or null as on cancel. */
export function createFakeFiles() {
  const bytesByUri = new Map();
  const pickedFiles = [];
  const pickedPhotos = [];
  let fileCount = 0;

  function addFile({ name, bytes = new Uint8Array() }) {
    fileCount += 1;
    const uri = `file:///cache/${fileCount}/${encodeURIComponent(name)}`;
    bytesByUri.set(uri, bytes);
    return { uri, name, size: bytes.length };
  }

  return {
    pickFile: async () => pickedFiles.shift() ?? null,
    pickPhoto: async () => pickedPhotos.shift() ?? null,
    async readBytes(uri) {
      if (!bytesByUri.has(uri)) {
        throw new Error(`No file at ${uri}`);
      }
      return bytesByUri.get(uri);
    },
    writeTemporaryFile: async file => addFile(file).uri,
    async deleteFile(uri) {
      bytesByUri.delete(uri);
    },

    addFile,
    listUris: () => [...bytesByUri.keys()],
    queuePickedFile: file => pickedFiles.push(addFile(file)),
    queuePickedPhoto: () => pickedPhotos.push(addFile({ name: 'photo.jpg' })),
  };
}
