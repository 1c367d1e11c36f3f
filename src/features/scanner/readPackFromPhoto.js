import { findScannedPack } from '../../domain/priceList';
import { deleteTemporaryFile } from '../../storage/deleteTemporaryFile';

/** Resolves to the pack in a temporary photo, or null, and deletes the photo. */
export async function readPackFromPhoto({ uri }, { files, textReader }) {
  try {
    return findScannedPack(await textReader.readLines({ uri }));
  } finally {
    await deleteTemporaryFile(files, uri);
  }
}
