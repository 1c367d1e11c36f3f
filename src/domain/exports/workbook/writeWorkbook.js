import { strFromU8, strToU8, unzipSync } from 'fflate';
// Metro's inline requires evaluate this large module on first use.
import { utils, write } from 'xlsx';
import { applySheetView } from './applySheetView';
import { applyStyles } from './applyStyles';
import { getColumnName } from './cells';
import { compressEntries } from './compressEntries';

const STYLES_PATH = 'xl/styles.xml';
const LINE_HEIGHT_POINTS = 15;

/** Merges each paragraph across the sheet. A merged row needs an explicit height. */
function layOutParagraphs(rows, columnWidths) {
  const sheetWidth = columnWidths.reduce((sum, width) => sum + width, 0);
  const merges = [];
  const rowProperties = [];
  rows.forEach(([cell], r) => {
    if (cell?.z.startsWith('paragraph')) {
      const lineCount = cell.v
        .split('\n')
        .reduce(
          (sum, line) => sum + Math.ceil(line.length / sheetWidth || 1),
          0,
        );
      merges.push({ s: { r, c: 0 }, e: { r, c: columnWidths.length - 1 } });
      rowProperties[r] = { hpt: lineCount * LINE_HEIGHT_POINTS };
    }
  });
  return { '!merges': merges, '!rows': rowProperties };
}

function createWorksheet({ rows, columnWidths }) {
  return {
    '!data': rows.map(row => row.map(cell => cell ?? undefined)),
    '!ref': `A1:${getColumnName(columnWidths.length - 1)}${rows.length}`,
    '!cols': columnWidths.map(width => ({ width })),
    ...layOutParagraphs(rows, columnWidths),
  };
}

/**
 * Resolves to the bytes of an XLSX file. Each of `sheets` is `{ name, rows,
 * columnWidths, frozen: { rowCount, columnCount } }`, with cells from cells.js.
 */
export async function writeWorkbook(sheets, reportProgress) {
  const workbook = utils.book_new();
  for (const sheet of sheets) {
    utils.book_append_sheet(workbook, createWorksheet(sheet), sheet.name);
  }
  await reportProgress?.(0);
  const archive = write(workbook, { type: 'array', bookSST: true });

  const entries = unzipSync(new Uint8Array(archive));
  entries[STYLES_PATH] = strToU8(applyStyles(strFromU8(entries[STYLES_PATH])));
  sheets.forEach(({ frozen }, index) => {
    const path = `xl/worksheets/sheet${index + 1}.xml`;
    entries[path] = applySheetView(entries[path], frozen);
  });
  return compressEntries(entries, reportProgress);
}
