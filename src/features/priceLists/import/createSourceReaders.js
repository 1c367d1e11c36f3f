import {
  PriceListError,
  assertFileSize,
  findLayouts,
  readFileSheets,
  readPhotoSheet,
  readTextSheet,
} from '../../../domain/priceList';
import { deleteTemporaryFile } from '../../../storage/deleteTemporaryFile';

const FILE_EXTENSION = /\.\w+$/;

/**
 * Returns a reader for each source. A reader takes `reportProgress` and resolves
 * to `{ name, layouts, suggestedIndex }`, or to null when a picker was cancelled.
 * Temporary copies are deleted whether or not they could be read.
 */
export function createSourceReaders({ files, textReader }) {
  async function readFile({ uri, name, size }, reportProgress) {
    try {
      assertFileSize(size);
      await reportProgress();
      const bytes = await files.readBytes(uri);
      await reportProgress();
      return {
        name: name.replace(FILE_EXTENSION, ''),
        ...findLayouts(readFileSheets(bytes)),
      };
    } finally {
      await deleteTemporaryFile(files, uri);
    }
  }

  async function readImage({ uri }, reportProgress) {
    try {
      await reportProgress();
      const lines = await textReader.readLines({ uri });
      if (lines.length === 0) {
        throw new PriceListError('noText');
      }
      return { name: '', ...findLayouts([readPhotoSheet(lines)]) };
    } finally {
      await deleteTemporaryFile(files, uri);
    }
  }

  return {
    readFile,
    readImage,

    async readText(text, reportProgress) {
      await reportProgress();
      return { name: '', ...findLayouts([readTextSheet(text)]) };
    },

    async readPickedFile(reportProgress) {
      const file = await files.pickFile({ kind: 'priceList' });
      return file && readFile(file, reportProgress);
    },

    async readPickedPhoto(source, reportProgress) {
      const image = await files.pickPhoto({ source });
      return image && readImage(image, reportProgress);
    },
  };
}
