import { strFromU8 } from 'fflate';
import { createFormatter } from '../numbers';
import { createCsv } from './csv';
import { createNumberCell } from './table';

const POINT_FORMAT = createFormatter();
const COMMA_FORMAT = createFormatter({
  decimalSeparator: ',',
  groupingSeparator: '.',
});

function writeRow(row, format = POINT_FORMAT) {
  const bytes = createCsv({ headers: ['Name'], rows: [row] }, format);
  return strFromU8(bytes).split('\r\n')[1];
}

test('starts with the byte order mark that Excel needs for accents', () => {
  const bytes = createCsv({ headers: ['Château'], rows: [] }, POINT_FORMAT);
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test.each(['=1+1', '+1', '-1+1', '@SUM(A1)', ' =1', '\t=1', '=1\n+1'])(
  'marks %j as text',
  name => {
    expect(writeRow([name])).toBe(`"'${name}"`);
  },
);

test('quotes commas and quotation marks', () => {
  expect(writeRow(['"a,b"'])).toBe('"""a,b"""');
});

test('keeps a name with the other delimiter in one cell', () => {
  expect(writeRow(['a;=1+1'])).toBe('"a;=1+1"');
});

test('keeps a negative number a number', () => {
  expect(writeRow(['a', createNumberCell('-7.16')])).toBe('a,-7.16');
});

test('uses semicolons where the decimal separator is a comma', () => {
  expect(writeRow(['a', createNumberCell('-7.16')], COMMA_FORMAT)).toBe(
    'a;-7,16',
  );
});
