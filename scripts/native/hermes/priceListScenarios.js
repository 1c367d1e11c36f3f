import { parsePack, readPriceList } from '../../../src/domain/priceList';
import { encodeUtf8, ensure, PRICE_LIST_TEXT } from './inputs';

async function readRows(bytes) {
  const { rows } = await readPriceList(bytes);
  return ensure(
    rows[0]?.name.startsWith('Château') && rows[0].units === 12,
    rows,
  );
}

function writeWorkbook(bookType) {
  const { utils, write } = require('xlsx');
  const cells = PRICE_LIST_TEXT.split('\r\n').map(line => line.split(';'));
  const workbook = utils.book_new(utils.aoa_to_sheet(cells), 'Precios');
  return new Uint8Array(
    write(workbook, { bookType, compression: true, type: 'array' }),
  );
}

export function parsePacks() {
  return [
    '6x1.75L',
    '75cl × 6',
    '24x0,20L',
    'OWC6',
    'Jeroboam',
    '12/25.4 oz',
  ].map(value => parsePack(value));
}

export async function readCsvFiles() {
  const codeUnits = [...PRICE_LIST_TEXT].map(character =>
    character.charCodeAt(0),
  );
  const windows1252Bytes = Uint8Array.from(codeUnits);
  const utf16Bytes = new Uint8Array(
    Uint16Array.from([0xfeff, ...codeUnits]).buffer,
  );
  return [
    await readRows(encodeUtf8(PRICE_LIST_TEXT)),
    await readRows(windows1252Bytes),
    await readRows(utf16Bytes),
  ];
}

export async function readWorkbooks() {
  return [
    await readRows(writeWorkbook('xlsx')),
    await readRows(writeWorkbook('biff8')),
  ];
}
