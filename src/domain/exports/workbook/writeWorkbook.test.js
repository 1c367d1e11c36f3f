import { XMLParser } from 'fast-xml-parser';
import { strFromU8, unzipSync } from 'fflate';
import { readAllText } from '../../../../test/helpers/documents';
import { readWorkbook } from '../../../../test/helpers/workbooks';
import { createFormatter } from '../../numbers';
import { createMoneyCell } from '../table';
import {
  convertTableCell,
  createHeaderRow,
  createTextCell,
  getColumnName,
} from './cells';
import { writeWorkbook } from './writeWorkbook';

const SHEET = {
  name: 'Sheet',
  rows: [createHeaderRow(['Name'])],
  columnWidths: [20],
};

describe.each([
  ['a row', cell => ({ ...SHEET, rows: [...SHEET.rows, [cell]] })],
  [
    'a streamed body',
    cell => ({ ...SHEET, body: { items: [cell], createRow: item => [item] } }),
  ],
])('in %s', (_, createSheet) => {
  async function roundTripCell(tableCell) {
    const sheet = createSheet(convertTableCell(tableCell, createFormatter()));
    return readWorkbook(await writeWorkbook([sheet])).Sheets.Sheet.A2;
  }

  test.each([
    '=1+1',
    '<b>',
    '"a,b"',
    'Château & Co 🍷',
    '007',
    '12/1',
    '</sheetData>',
  ])('keeps %j as text', async name => {
    const cell = await roundTripCell(name);
    expect([cell.t, cell.v, cell.f]).toEqual(['s', name, undefined]);
  });

  test('keeps a negative amount a number', async () => {
    const cell = await roundTripCell(createMoneyCell('-7.16', 'GBP'));
    expect(cell).toMatchObject({ t: 'n', v: -7.16, w: '-£7.16' });
  });

  test('writes no control character, which XML forbids', async () => {
    const sheet = createSheet(createTextCell('Rioja\u0002'));
    const file = { name: 'a.xlsx', bytes: await writeWorkbook([sheet]) };
    expect(readAllText(file)).not.toContain('\u0002');
  });
});

test('writes a header in bold', async () => {
  const parts = unzipSync(await writeWorkbook([SHEET]));
  const parsePart = path =>
    new XMLParser({ ignoreAttributes: false }).parse(strFromU8(parts[path]));
  const { styleSheet } = parsePart('xl/styles.xml');
  const styleIndex = parsePart('xl/worksheets/sheet1.xml').worksheet.sheetData
    .row.c['@_s'];
  const fontId = styleSheet.cellXfs.xf[styleIndex]['@_fontId'];
  expect(styleSheet.fonts.font[fontId]).toHaveProperty('b');
});

test.each([
  [0, 'A'],
  [25, 'Z'],
  [26, 'AA'],
  [701, 'ZZ'],
  [702, 'AAA'],
])('names column %i %s', (index, name) => {
  expect(getColumnName(index)).toBe(name);
});
