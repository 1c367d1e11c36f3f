import {
  correctRow,
  findLayouts,
  readRows,
  readTextSheet,
  suggestDefaults,
  suggestMapping,
} from '..';

function readLines(lines, options) {
  const [layout] = findLayouts([readTextSheet(lines.join('\n'))]).layouts;
  const mapping = suggestMapping(layout);
  return readRows(layout, {
    mapping,
    defaults: suggestDefaults(layout, mapping),
    ...options,
  });
}

async function readLastRow(...lines) {
  const { rows } = await readLines(lines);
  return rows[rows.length - 1];
}

describe('table structure', () => {
  const SECTIONED_LINES = [
    'Autumn list',
    'Wine;Pack;Case price',
    'Champagne',
    'Réserve;6x75cl;120',
    '',
    'Italy',
    'Wine;Pack;Case price',
    'Barolo;6x75cl;150',
    'Total;;270',
  ];

  test('numbers product rows as the file does', async () => {
    const { rows } = await readLines(SECTIONED_LINES);
    expect(rows.map(row => row.rowNumber)).toEqual([4, 8]);
  });

  test('lists titles, headings, repeated headers and totals as skipped', async () => {
    const { skippedRows } = await readLines(SECTIONED_LINES);
    expect(skippedRows.map(row => row.rowNumber)).toEqual([1, 3, 6, 7, 9]);
  });

  test('takes the type and the origin from the section heading', async () => {
    const { rows } = await readLines(SECTIONED_LINES);
    expect(rows).toMatchObject([
      { productType: 'sparkling', originCountry: 'FR' },
      { productType: 'still', originCountry: 'IT' },
    ]);
  });

  test('follows a repeated header that changes the price unit', async () => {
    const row = await readLastRow(
      'Wine;Case price',
      'Rioja;60',
      'Wine;Bottle price',
      'Barolo;25',
    );
    expect(row.priceUnit).toBe('bottle');
  });

  test('restores a row that was collapsed into one cell', async () => {
    const row = await readLastRow(
      'Wine;Score;Pack;Price',
      'Rioja;90;6x75cl;60',
      'Barolo    94    3x150cl    €150',
    );
    expect(row).toMatchObject({ name: 'Barolo', units: 3, price: '150' });
  });

  test('keeps the rows after an unclosed quotation mark', async () => {
    const { rows } = await readLines([
      'Wine,Price',
      '"Le Clos Brut,20',
      'Rioja,9',
      'Barolo,25',
    ]);
    expect(rows.map(row => row.price)).toEqual(['20', '9', '25']);
  });

  test('reads pasted lines that have no delimiter', async () => {
    const { rows } = await readLines([
      'Chablis 2023 12x75cl 96,50 €',
      'Rioja 2019 6x1,5L 1.020,00 €',
    ]);
    expect(rows).toMatchObject([
      { units: 12, sizeMl: 750, price: '96.50' },
      { units: 6, sizeMl: 1500, price: '1020.00' },
    ]);
  });
});

describe('values', () => {
  test('marks each value that comes from a default', async () => {
    expect(await readLastRow('Product,Price', 'Cuvée Marie,9')).toMatchObject({
      status: 'ok',
      defaultedFields: ['productType', 'units', 'sizeMl', 'abv'],
    });
  });

  test.each([
    ['Old Tom Gin', 'gin', '40'],
    ['Tawny Port', 'fortified', '20'],
    ['Bourbon Barrel Zinfandel', 'still', '12.5'],
    ['Fine Champagne Cognac', 'brandy', '40'],
    ['Port Ellen 1982 70cl 56.2%', 'other', '56.2'],
    ['Small Batch Bourbon 101 proof', 'whisky', '50.5'],
    ['Tequila 100% agave', 'other', '40'],
    ['Rosso Sangiovese 80%', 'still', '12.5'],
  ])('reads "%s" as %s at %s%%', async (name, productType, abv) => {
    expect(await readLastRow('Product;Price', `${name};20`)).toMatchObject({
      productType,
      abv,
    });
  });

  test('halves a proof column', async () => {
    expect((await readLastRow('Product,Proof,Price', 'Rye,93,20')).abv).toBe(
      '46.5',
    );
  });

  test('reads an ambiguous size in the unit of its column', async () => {
    expect(
      (await readLastRow('Wine,Size,Price', 'Rioja,0.75,9', 'Rioja,3,45'))
        .sizeMl,
    ).toBe(3000);
  });

  test('derives the count from a case price and a bottle price', async () => {
    const row = await readLastRow(
      'Wine,Case price,Bottle price',
      'Rioja,54.00,9.00',
    );
    expect(row.units).toBe(6);
  });

  test('takes the price unit from a unit column', async () => {
    const { rows } = await readLines([
      'Wine,Per,Price',
      'Rioja,Case,54',
      'Barolo,Bottle,25',
    ]);
    expect(rows.map(row => row.priceUnit)).toEqual(['case', 'bottle']);
  });
});

describe('error rows', () => {
  const HEADER = 'Wine,Pack,ABV,Type,Price';
  const VALID_LINE = 'Rioja,6x75cl,14,Red,€54';

  test.each([
    ['Barolo,6x75cl,14,Red,', 'price', 'missing'],
    ['Barolo,6x75cl,14,Red,on request', 'price', 'invalid'],
    ['Barolo,6x75cl,14,Red,0', 'price', 'outOfRange'],
    ['Barolo,6x75cl,14,Red,£54', 'price', 'otherCurrency'],
    ['Barolo,6x75cl,14,Red,54,50', 'price', 'extraCells'],
    [',6x75cl,14,Red,54', 'name', 'missing'],
    ['Barolo,60x75cl,14,Red,54', 'units', 'outOfRange'],
    ['Barolo Magnum,6x75cl,14,Red,54', 'sizeMl', 'conflict'],
    ['Barolo Jeroboam,OWC1,14,Red,54', 'sizeMl', 'ambiguous'],
    ['Barolo,6x75cl,high,Red,54', 'abv', 'invalid'],
    ['Barolo,6x75cl,41,Red,54', 'abv', 'tooStrongForWine'],
    ['Barolo 2019 6x75cl', 'price', 'missing'],
  ])('reports "%s" as %s %s', async (line, field, code) => {
    const row = await readLastRow(HEADER, VALID_LINE, VALID_LINE, line);
    expect(row).toMatchObject({
      rowNumber: 4,
      status: 'error',
      errors: [{ field, code }],
    });
  });

  test('reports a case price that contradicts the bottle price', async () => {
    const validLines = Array(4).fill('Rioja,6,54,9');
    const row = await readLastRow(
      'Wine,Pack,Case price,Bottle price',
      ...validLines,
      'Barolo,12,150,25',
    );
    expect(row.errors).toMatchObject([{ code: 'pairConflict' }]);
  });

  test('correctRow makes an error row valid', async () => {
    const row = await readLastRow(
      HEADER,
      VALID_LINE,
      'Barolo,6x75cl,14,Red,on request',
    );
    expect(correctRow(row, { price: '150' })).toMatchObject({
      status: 'ok',
      errors: [],
    });
  });

  test('correctRow keeps the default mark only on unchanged values', async () => {
    const row = await readLastRow('Product,Price', 'Merlot,9');
    expect(correctRow(row, { units: 6, sizeMl: 750 }).defaultedFields).toEqual([
      'sizeMl',
      'abv',
    ]);
  });
});

describe('progress', () => {
  const LINES = ['Wine,Price', ...Array(999).fill('Rioja,9')];

  test('reports the fraction read before each batch', async () => {
    const onProgress = jest.fn();
    await readLines(LINES, { onProgress });
    expect(onProgress.mock.calls).toEqual([[0], [0.5]]);
  });

  test('stops when onProgress rejects', async () => {
    const onProgress = () => Promise.reject(new Error('cancelled'));
    await expect(readLines(LINES, { onProgress })).rejects.toThrow('cancelled');
  });
});
