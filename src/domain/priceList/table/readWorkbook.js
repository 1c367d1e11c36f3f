import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { SSF, read } from 'xlsx';
import {
  MAX_EXPANDED_BYTES,
  MAX_PRODUCT_ROWS,
  MAX_TABLE_ROWS,
  PriceListError,
} from '../limits';
import { createSheet } from './sheet';

const READ_OPTIONS = {
  cellFormula: false,
  cellHTML: false,
  cellNF: true,
  cellText: false,
  dense: true,
  raw: true,
};
const WORKBOOK_ENTRY = /^(?:xl\/workbook\.(?:xml|bin)|content\.xml)$/;
const MEDIA_ENTRY = /^(?:xl\/media|Pictures)\//;
const STRINGS_ENTRY = 'xl/sharedStrings.xml';
// Removes binary noise such as 17.590000000000003.
const SIGNIFICANT_DIGITS = 12;

const roundNumber = value => Number(value.toPrecision(SIGNIFICANT_DIGITS));

/** SheetJS reads rich text as '' when an empty <t> precedes its runs, as some writers emit. */
function removeEmptyTextElements(xmlBytes) {
  const isLatin1 = true;
  const xml = strFromU8(xmlBytes, isLatin1);
  return strToU8(xml.replace(/<si><t(?:><\/t| ?\/)><r>/g, '<si><r>'), isLatin1);
}

/**
 * Returns the archive without compression. fflate never writes past an entry's
 * declared size, whereas SheetJS grows its buffer for as long as data inflates.
 */
function expandArchive(bytes) {
  let expandedBytes = 0;
  const entries = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (MEDIA_ENTRY.test(name)) {
        return false;
      }
      expandedBytes += originalSize;
      if (expandedBytes > MAX_EXPANDED_BYTES) {
        throw new PriceListError('tooLargeExpanded');
      }
      return true;
    },
  });
  if (!Object.keys(entries).some(name => WORKBOOK_ENTRY.test(name))) {
    throw new PriceListError('unsupported');
  }
  if (entries[STRINGS_ENTRY]) {
    entries[STRINGS_ENTRY] = removeEmptyTextElements(entries[STRINGS_ENTRY]);
  }
  return zipSync(entries, { level: 0 });
}

function convertCell(cell) {
  if (cell?.t === 'e') {
    return '#ERROR';
  }
  if (cell?.t !== 'n') {
    return String(cell?.v ?? '');
  }
  const numberFormat = cell.z ?? 'General';
  if (numberFormat !== 'General' && SSF.is_date(numberFormat)) {
    return SSF.format('yyyy-mm-dd', cell.v);
  }
  const isPercentage = /(?<![\\"])%(?!")/.test(numberFormat);
  return isPercentage ? `${roundNumber(cell.v * 100)}%` : roundNumber(cell.v);
}

/** Repeats a cell that is merged down a column in each row that has content of its own. */
function fillMergedCells(grid, merges) {
  for (const { s: start, e: end } of merges) {
    const value = grid[start.r]?.[start.c] ?? '';
    grid.slice(start.r + 1, end.r + 1).forEach(cells => {
      if (cells.some(cell => typeof cell === 'number')) {
        cells[start.c] = value;
      }
    });
  }
}

function convertWorksheet(worksheet, name) {
  const grid = (worksheet['!data'] ?? []).map(cells =>
    Array.from(cells ?? [], convertCell),
  );
  fillMergedCells(grid, worksheet['!merges'] ?? []);
  return createSheet(grid, name);
}

// SheetJS sets '!fullref' only for a sheet that declares its dimensions.
const mayBeTruncated = worksheet =>
  Boolean(worksheet['!fullref']) ||
  worksheet['!data']?.length > MAX_PRODUCT_ROWS;

function readVisibleSheets(data, options) {
  const workbook = read(data, { ...READ_OPTIONS, ...options });
  const names = workbook.SheetNames.filter(
    (name, index) => !workbook.Workbook?.Sheets?.[index]?.Hidden,
  );
  if (names.some(name => !workbook.Sheets[name])) {
    throw new PriceListError('corrupt');
  }
  return {
    sheets: names.map(name => convertWorksheet(workbook.Sheets[name], name)),
    isTruncated: names.some(name => mayBeTruncated(workbook.Sheets[name])),
  };
}

/**
 * Reads the visible sheets of a workbook.
 *
 * @param {Uint8Array | string} source Text for HTML or XML that was saved as a workbook.
 */
export function readWorkbookSheets(source, { isArchive = false } = {}) {
  try {
    const data = isArchive ? expandArchive(source) : source;
    const type = typeof data === 'string' ? 'string' : 'array';
    // The bounded read refuses an oversized sheet without parsing all of it.
    const { sheets, isTruncated } = readVisibleSheets(data, {
      type,
      sheetRows: MAX_TABLE_ROWS + 1,
    });
    return isTruncated ? readVisibleSheets(data, { type }).sheets : sheets;
  } catch (error) {
    if (error instanceof PriceListError) {
      throw error;
    }
    const isEncrypted = /password|encrypt/i.test(error.message);
    throw new PriceListError(isEncrypted ? 'passwordProtected' : 'corrupt', {
      cause: error,
    });
  }
}
