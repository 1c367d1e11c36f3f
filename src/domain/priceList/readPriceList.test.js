import { strFromU8, unzipSync, zipSync } from 'fflate';
import fs from 'fs';
import Papa from 'papaparse';
import path from 'path';
import * as XLSX from 'xlsx';
import { MAX_FILE_BYTES, MAX_PRODUCT_ROWS, readPriceList } from '.';

const SAMPLE_PATH = path.join(
  __dirname,
  '../../../test/fixtures/priceLists/sample.csv',
);
const SAMPLE_TEXT = fs.readFileSync(SAMPLE_PATH, 'utf8');
const SAMPLE_GRID = Papa.parse(SAMPLE_TEXT.trim()).data;
const SAMPLE_PRODUCTS = [
  ['sancerre côte des aubépines 2023', 12, 750, 112.8, 12.5, 'still', 'FR'],
  ['rioja reserva, viña del páramo 2019', 6, 750, 54.5, 14, 'still', 'ES'],
  ['crémant brut magnum', 3, 1500, 61.2, 12, 'sparkling', 'FR'],
  ['speyside single malt 12 years', 6, 700, 138, 43, 'whisky', 'GB'],
  ['añejo rum', 6, 1750, 96.75, 40, 'rum', 'JM'],
  ['grand cru réserve 2015', 6, 750, 1250, 13.5, 'still', 'FR'],
];

const encode = (text, encoding) => new Uint8Array(Buffer.from(text, encoding));
const writeCsv = (grid, options) =>
  encode(Papa.unparse(grid, { newline: '\n', ...options }));
const mapCells = convert => SAMPLE_GRID.map(cells => cells.map(convert));

function writeWorkbook(gridsByName, bookType = 'xlsx') {
  const workbook = XLSX.utils.book_new();
  for (const [name, grid] of Object.entries(gridsByName)) {
    XLSX.utils.book_append_sheet(workbook, XLSX.utils.aoa_to_sheet(grid), name);
  }
  return new Uint8Array(XLSX.write(workbook, { bookType, type: 'array' }));
}

async function readProducts(bytes) {
  const { rows } = await readPriceList(bytes);
  return rows.map(row => [
    row.name.toLowerCase(),
    row.units,
    row.sizeMl,
    Number(row.price),
    Number(row.abv),
    row.productType,
    row.originCountry,
  ]);
}

const GRID_VARIANTS = [
  ['no change', SAMPLE_GRID],
  ['decimal commas', mapCells(cell => cell.replace(/(\d)\.(\d)/, '$1,$2'))],
  ['upper case', mapCells(cell => cell.toUpperCase())],
  ['lower case', mapCells(cell => cell.toLowerCase())],
  ['empty rows', SAMPLE_GRID.flatMap(cells => [[''], cells])],
  ['a title row', [['Spring offer, valid until 31 May'], [''], ...SAMPLE_GRID]],
  [
    'numeric cells',
    mapCells(cell => (/^[\d.]+$/.test(cell) ? Number(cell) : cell)),
  ],
];

describe('the sample list gives the same products', () => {
  test.each(GRID_VARIANTS)('as CSV with %s', async (name, grid) => {
    expect(await readProducts(writeCsv(grid))).toEqual(SAMPLE_PRODUCTS);
  });

  test.each(GRID_VARIANTS)('with semicolons and %s', async (name, grid) => {
    expect(await readProducts(writeCsv(grid, { delimiter: ';' }))).toEqual(
      SAMPLE_PRODUCTS,
    );
  });

  test.each(GRID_VARIANTS)('as XLSX with %s', async (name, grid) => {
    expect(await readProducts(writeWorkbook({ List: grid }))).toEqual(
      SAMPLE_PRODUCTS,
    );
  });

  test.each([
    ['tabs', writeCsv(SAMPLE_GRID, { delimiter: '\t' })],
    ['CRLF', writeCsv(SAMPLE_GRID, { newline: '\r\n' })],
    ['a byte order mark', encode(`\ufeff${SAMPLE_TEXT}`)],
    ['UTF-16 LE', encode(`\ufeff${SAMPLE_TEXT}`, 'utf16le')],
    [
      'UTF-16 BE',
      new Uint8Array(Buffer.from(`\ufeff${SAMPLE_TEXT}`, 'utf16le').swap16()),
    ],
    ['Windows-1252', encode(SAMPLE_TEXT, 'latin1')],
    ['the XLS format', writeWorkbook({ List: SAMPLE_GRID }, 'biff8')],
    [
      'an HTML table',
      encode(XLSX.utils.sheet_to_html(XLSX.utils.aoa_to_sheet(SAMPLE_GRID))),
    ],
    [
      'a cover sheet',
      writeWorkbook({ Terms: [['Payment', '30 days']], List: SAMPLE_GRID }),
    ],
  ])('saved with %s', async (name, bytes) => {
    expect(await readProducts(bytes)).toEqual(SAMPLE_PRODUCTS);
  });
});

describe('workbook cells', () => {
  function writeWorksheet(worksheet, options) {
    const workbook = XLSX.utils.book_new(worksheet, 'List');
    return new Uint8Array(XLSX.write(workbook, { type: 'array', ...options }));
  }

  test('reads a strength that is formatted as a percentage', async () => {
    const worksheet = XLSX.utils.aoa_to_sheet([
      ['Wine', 'ABV', 'Price'],
      ['Chablis', { t: 'n', v: 0.125, z: '0.0%' }, 96],
    ]);
    const { rows } = await readPriceList(writeWorksheet(worksheet));
    expect(rows[0].abv).toBe('12.5');
  });

  test('reads rich text that follows an empty text element', async () => {
    const worksheet = XLSX.utils.aoa_to_sheet([
      ['Wine', 'Price'],
      ['Côte Brune', 96],
    ]);
    const entries = unzipSync(writeWorksheet(worksheet, { bookSST: true }));
    const strings = strFromU8(entries['xl/sharedStrings.xml']);
    entries['xl/sharedStrings.xml'] = encode(
      strings.replace('<t>Côte Brune</t>', '<t></t><r><t>Côte Blonde</t></r>'),
    );
    const { rows } = await readPriceList(zipSync(entries));
    expect(rows[0].name).toBe('Côte Blonde');
  });

  test('repeats a name that is merged over two formats', async () => {
    const worksheet = XLSX.utils.aoa_to_sheet([
      ['Wine', 'Pack', 'Price'],
      ['Chablis', '12x75cl', 96],
      [null, '6x150cl', 104],
    ]);
    worksheet['!merges'] = [XLSX.utils.decode_range('A2:A3')];
    const { rows } = await readPriceList(writeWorksheet(worksheet));
    expect(rows.map(row => row.name)).toEqual(['Chablis', 'Chablis']);
  });
});

describe('refusals', () => {
  function writeEncryptedWorkbook() {
    const container = XLSX.CFB.utils.cfb_new();
    XLSX.CFB.utils.cfb_add(container, '/EncryptedPackage', new Uint8Array(64));
    XLSX.CFB.utils.cfb_add(container, '/EncryptionInfo', new Uint8Array(64));
    return new Uint8Array(XLSX.CFB.write(container, { type: 'array' }));
  }
  const writeRows = rowCount =>
    encode(`Wine,Price\n${'Rioja,9\n'.repeat(rowCount)}`);

  test.each([
    ['tooLarge', () => new Uint8Array(MAX_FILE_BYTES + 1)],
    ['tooManyRows', () => writeRows(MAX_PRODUCT_ROWS + 1)],
    [
      'tooLargeExpanded',
      () =>
        zipSync(
          { 'xl/workbook.xml': new Uint8Array(7 * MAX_FILE_BYTES) },
          { level: 1 },
        ),
    ],
    ['empty', () => encode('\n,,\n')],
    ['corrupt', () => writeWorkbook({ List: SAMPLE_GRID }).subarray(0, 900)],
    ['passwordProtected', writeEncryptedWorkbook],
    ['pdf', () => encode('%PDF-1.7')],
    ['unsupported', () => zipSync({ 'word/document.xml': encode('<w/>') })],
    ['unsupported', () => encode('\x89PNG\r\n\x1a\n\0\0\0', 'latin1')],
  ])('rejects with the code %s', async (code, createBytes) => {
    await expect(readPriceList(createBytes())).rejects.toMatchObject({ code });
  });

  test('reads a list of exactly the row limit', async () => {
    const { rows } = await readPriceList(writeRows(MAX_PRODUCT_ROWS));
    expect(rows).toHaveLength(MAX_PRODUCT_ROWS);
  });
});
