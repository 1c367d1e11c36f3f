import { XMLParser } from 'fast-xml-parser';
import { strFromU8, unzipSync } from 'fflate';
import { readWorkbook } from '../../../../test/helpers/workbooks';
import { createFormatter } from '../../numbers';
import { createMoneyCell } from '../table';
import { convertTableCell, createHeaderRow, getColumnName } from './cells';
import { writeWorkbook } from './writeWorkbook';

const writeCell = cell =>
  writeWorkbook([{ name: 'Sheet', rows: [[cell]], columnWidths: [20] }]);

async function roundTripCell(tableCell) {
  const bytes = await writeCell(convertTableCell(tableCell, createFormatter()));
  return readWorkbook(bytes).Sheets.Sheet.A1;
}

test.each(['=1+1', '<b>', '"a,b"', 'Château', '007', '12/1'])(
  'keeps %j as text',
  async name => {
    const cell = await roundTripCell(name);
    expect([cell.t, cell.v, cell.f]).toEqual(['s', name, undefined]);
  },
);

test('keeps a negative amount a number', async () => {
  const cell = await roundTripCell(createMoneyCell('-7.16', 'GBP'));
  expect(cell).toMatchObject({ t: 'n', v: -7.16, w: '-£7.16' });
});

test('writes a header in bold', async () => {
  const bytes = await writeCell(createHeaderRow(['Product'])[0]);
  const { styleSheet } = new XMLParser({ ignoreAttributes: false }).parse(
    strFromU8(unzipSync(bytes)['xl/styles.xml']),
  );
  const fontId = styleSheet.cellXfs.xf[1]['@_fontId'];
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
