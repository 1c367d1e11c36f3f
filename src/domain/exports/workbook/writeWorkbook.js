import { strFromU8, unzipSync } from 'fflate';
// Metro's inline requires evaluate this large module on first use.
import { utils, write } from 'xlsx';
import { getColumnName } from './cells';
import { createZipWriter } from './createZipWriter';
import { layOutRows } from './layOutRows';
import { readStyleKeys, renderStyleSheet } from './styles';
import { writeBodyRows } from './writeBodyRows';

const STYLES_PATH = 'xl/styles.xml';
const ROWS_END_TAG = '</sheetData>';

function createWorksheet({ rows, body, columnWidths }) {
  // Empty rows in place of the body make the sheet's declared range cover it.
  const data = rows.concat(body?.items.map(() => []) ?? []);
  return {
    '!data': data,
    '!ref': `A1:${getColumnName(columnWidths.length - 1)}${data.length}`,
    '!cols': columnWidths.map(width => ({ width })),
    ...layOutRows(rows, columnWidths),
  };
}

/** Returns the XML parts that SheetJS writes for `sheets`, by path. */
function createParts(sheets) {
  const workbook = utils.book_new();
  for (const sheet of sheets) {
    utils.book_append_sheet(workbook, createWorksheet(sheet), sheet.name);
  }
  const archive = write(workbook, { type: 'array', bookSST: true });
  return unzipSync(new Uint8Array(archive));
}

/** Hides the grid lines and, if `isFrozen`, pins the first row and column. */
function applySheetView(sheetXml, { isFrozen }) {
  const pane = isFrozen
    ? '<pane xSplit="1" ySplit="1" topLeftCell="B2" activePane="bottomRight" state="frozen"/>'
    : '';
  return sheetXml.replace(
    '<sheetView workbookViewId="0"/>',
    `<sheetView showGridLines="0" workbookViewId="0">${pane}</sheetView>`,
  );
}

async function writeSheet(sheetXml, sheet, { entry, ...bodyOptions }) {
  const [start, end] = applySheetView(sheetXml, sheet).split(ROWS_END_TAG);
  entry.writeText(start);
  if (sheet.body) {
    await writeBodyRows(sheet, { writeText: entry.writeText, ...bodyOptions });
  }
  entry.endEntry(ROWS_END_TAG + end);
}

/**
 * Resolves to the bytes of an XLSX file. A sheet is `{ name, rows, columnWidths,
 * isFrozen, body }`, with cells from cells.js. The optional `body` is a long
 * table under `rows`: `{ items, createRow(item, rowNumber) }`.
 */
export async function writeWorkbook(sheets, reportProgress) {
  const { [STYLES_PATH]: styleBytes, ...parts } = createParts(sheets);
  const styleKeys = readStyleKeys(strFromU8(styleBytes));
  const getStyleIndex = key => {
    const index = styleKeys.indexOf(key);
    return index === -1 ? styleKeys.push(key) - 1 : index;
  };
  const sheetsByPath = new Map(
    sheets.map((sheet, index) => [
      `xl/worksheets/sheet${index + 1}.xml`,
      sheet,
    ]),
  );

  const zip = createZipWriter();
  for (const [path, bytes] of Object.entries(parts)) {
    const entry = zip.openEntry(path);
    const sheet = sheetsByPath.get(path);
    if (sheet) {
      await writeSheet(strFromU8(bytes), sheet, {
        entry,
        getStyleIndex,
        reportProgress,
      });
    } else {
      entry.endEntry(strFromU8(bytes));
    }
  }
  zip.openEntry(STYLES_PATH).endEntry(renderStyleSheet(styleKeys));
  return zip.finishArchive();
}
