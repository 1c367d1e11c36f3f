import {
  convertTableCell,
  createHeaderRow,
  createParagraphRows,
  createTextCell,
} from '../workbook/cells';
import { writeWorkbook } from '../workbook/writeWorkbook';
import {
  createCustomerTable,
  describeCustomerFile,
  listDetails,
} from './describeCustomerSheet';

const NAME_WIDTH = 48;
const COLUMN_WIDTH = 17;

/** Resolves to a workbook of plain values, with no formula. */
export async function createCustomerWorkbook(sheet, text, reportProgress) {
  const title = text.t('documents.customer.title');
  const { headers, rows } = createCustomerTable(sheet, text);
  const isNumeric = index => typeof rows[0][index] !== 'string';
  const details = listDetails(sheet, text)
    .map(({ label, value }) => `${label}: ${value}`)
    .join('   ·   ');
  const worksheet = {
    name: title,
    columnWidths: headers.map((_, index) =>
      index === 0 ? NAME_WIDTH : COLUMN_WIDTH,
    ),
    rows: [
      [createTextCell(sheet.businessName || title, 'title')],
      ...createParagraphRows([details, sheet.note, sheet.footnotes.join(' ')]),
      [],
      createHeaderRow(headers, isNumeric),
    ],
    body: {
      items: rows,
      createRow: row => row.map(cell => convertTableCell(cell, text.format)),
    },
  };
  return {
    ...describeCustomerFile(sheet, 'xlsx', text),
    bytes: await writeWorkbook([worksheet], reportProgress),
  };
}
