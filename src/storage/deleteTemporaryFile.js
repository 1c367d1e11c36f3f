/** A failed deletion is only logged: the system also clears its cache directory. */
export function deleteTemporaryFile(files, uri) {
  return files
    .deleteFile(uri)
    .catch(error => console.warn(`deleteFile failed for ${uri}`, error));
}
