import { PriceListError, assertFileSize } from '../limits';
import { readTextSheet } from './readText';

const ZIP_SIGNATURE = 'PK\x03\x04';
const COMPOUND_FILE_SIGNATURE = '\xd0\xcf\x11\xe0';
const PDF_SIGNATURE = '%PDF';
const MARKUP_START = /^\s*<(?:\?xml|!doctype|html|table|meta)/i;

// xlsx and chardet take about 0.1 s to load, so they are not loaded at startup.
const loadWorkbookReader = () => require('./readWorkbook');
const loadDecoder = () => require('./decodeText');

/**
 * Reads a CSV, text, XLS or XLSX file. The content decides the format, since
 * systems export delimited text and HTML with an .xls extension.
 *
 * @returns {import('./sheet').Sheet[]}
 * @throws {PriceListError}
 */
export function readFileSheets(bytes) {
  assertFileSize(bytes.length);
  const signature = String.fromCharCode(...bytes.subarray(0, 4));
  if (signature === PDF_SIGNATURE) {
    throw new PriceListError('pdf');
  }
  const isArchive = signature === ZIP_SIGNATURE;
  if (isArchive || signature === COMPOUND_FILE_SIGNATURE) {
    return loadWorkbookReader().readWorkbookSheets(bytes, { isArchive });
  }

  const text = loadDecoder().decodeText(bytes);
  if (text.includes('\0')) {
    throw new PriceListError('unsupported');
  }
  return MARKUP_START.test(text)
    ? loadWorkbookReader().readWorkbookSheets(text)
    : [readTextSheet(text)];
}
