/** A failed deletion is only logged: the system also clears its cache directory. */
export async function deleteTemporaryFile(files, uri) {
  try {
    await files.deleteFile(uri);
  } catch (error) {
    console.warn(`deleteFile failed for ${uri}`, error);
  }
}
