const MEGABYTE = 1024 * 1024;

export const MAX_FILE_MEGABYTES = 10;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * MEGABYTE;
export const MAX_EXPANDED_BYTES = 60 * MEGABYTE;
export const MAX_PRODUCT_ROWS = 20000;
/** The header is searched in this many non-empty rows. */
export const MAX_TITLE_ROWS = 100;
/** A table with more non-empty rows is refused before its rows are read. */
export const MAX_TABLE_ROWS = MAX_PRODUCT_ROWS + 2000;
export const MAX_COLUMNS = 100;

/** A refusal of the whole input. `code` selects the message that users see. */
export class PriceListError extends Error {
  /**
   * @param {'tooLarge'|'tooLargeExpanded'|'tooManyRows'|'empty'|'noText'|'corrupt'|'passwordProtected'|'pdf'|'unsupported'} code
   */
  constructor(code, options) {
    super(`Price list refused with code ${code}`, options);
    this.code = code;
  }
}

export function assertFileSize(byteCount) {
  if (byteCount > MAX_FILE_BYTES) {
    throw new PriceListError('tooLarge');
  }
}
