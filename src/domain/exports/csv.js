import { strToU8 } from 'fflate';
import Papa from 'papaparse';
import { isNumberCell } from './table';

const BYTE_ORDER_MARK = '\uFEFF';

// What a spreadsheet would evaluate as a formula, except a negative number.
const FORMULA_START = /^(?!-\d+([.,]\d+)?$)(\s*[=+\-@]|[\t\r])/;

/**
 * Returns UTF-8 CSV bytes as Excel expects them: with a byte order mark, and
 * with semicolons where the decimal separator is a comma. `notes` are rows that
 * follow the table after a blank line.
 */
export function createCsv({ headers, rows, notes = [] }, format) {
  const formatCell = cell =>
    isNumberCell(cell) ? format.formatPlainNumber(cell.value) : cell;
  const noteRows = notes.length > 0 ? [[], ...notes] : [];
  const csv = Papa.unparse(
    [headers, ...rows, ...noteRows].map(row => row.map(formatCell)),
    {
      delimiter: format.decimalSeparator === ',' ? ';' : ',',
      escapeFormulae: FORMULA_START,
      // Quoted text stays in one cell when opened with the other delimiter.
      quotes: value => /[,;\t]/.test(value) && !/^-?\d+,\d+$/.test(value),
    },
  );
  return strToU8(`${BYTE_ORDER_MARK}${csv}\r\n`);
}
