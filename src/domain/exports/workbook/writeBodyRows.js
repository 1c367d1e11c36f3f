// SheetJS writes a sheet in one synchronous call, which blocks the app for tens
// of seconds on 10,000 rows of formulas. A table's body is streamed from here.
import { escapeMarkup } from '../escapeMarkup';
import { getColumnName } from './cells';
import { getRowHeight } from './layOutRows';

const ROWS_PER_CHUNK = 25;
const NON_XML_CHARACTERS = /[^\t\n\r -\ufffd]/g;

function renderCell({ t: type, v: value, f: formula }, attributes) {
  if (type === 'n') {
    const formulaXml = formula ? `<f>${escapeMarkup(formula)}</f>` : '';
    return `<c ${attributes}>${formulaXml}<v>${value}</v></c>`;
  }
  if (type === 's') {
    const text = escapeMarkup(value.replace(NON_XML_CHARACTERS, ' '));
    return `<c ${attributes} t="inlineStr"><is><t xml:space="preserve">${text}</t></is></c>`;
  }
  return `<c ${attributes}/>`;
}

/** Passes the XML of `sheet.body` to `writeText` in chunks, numbered after `sheet.rows`. */
export async function writeBodyRows(
  sheet,
  { writeText, getStyleIndex, reportProgress },
) {
  const { items, createRow } = sheet.body;
  const columnNames = sheet.columnWidths.map((_, index) =>
    getColumnName(index),
  );

  function renderRow(itemIndex) {
    const rowNumber = sheet.rows.length + itemIndex + 1;
    const row = createRow(items[itemIndex], rowNumber);
    const cells = row.map((cell, index) =>
      renderCell(
        cell,
        `r="${columnNames[index]}${rowNumber}" s="${getStyleIndex(cell.z)}"`,
      ),
    );
    const height = getRowHeight(row, sheet.columnWidths);
    return `<row r="${rowNumber}" ht="${height}" customHeight="1">${cells.join('')}</row>`;
  }

  for (let start = 0; start < items.length; start += ROWS_PER_CHUNK) {
    const chunk = items.slice(start, start + ROWS_PER_CHUNK);
    await reportProgress?.(start / items.length);
    writeText(chunk.map((_, offset) => renderRow(start + offset)).join(''));
  }
}
