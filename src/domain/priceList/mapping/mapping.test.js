import {
  findLayouts,
  isMappingComplete,
  readTextSheet,
  serializeMapping,
  restoreMapping,
  setColumn,
  suggestDefaults,
  suggestMapping,
} from '..';

const createLayout = (...lines) =>
  findLayouts([readTextSheet(lines.join('\n'))]).layouts[0];
const suggest = (...lines) => suggestMapping(createLayout(...lines));

describe('suggestMapping', () => {
  test.each([
    ['English', 'SKU;Description;Bottles per case;Size;Alc.;RRP;Cost'],
    [
      'Spanish',
      'Código;Descripción;Uds/caja;Capacidad;Graduación;PVP;Precio compra',
    ],
    ['French', 'Réf.;Désignation;Colisage;Contenance;Degré;Prix TTC;Prix HT'],
    [
      'Italian',
      'Codice;Prodotto;Bottiglie per cartone;Formato;Gradazione;Vendita;Acquisto',
    ],
    ['German', 'Art.-Nr.;Bezeichnung;VPE;Inhalt;Alkohol;UVP;EK netto'],
  ])(
    'maps %s headers, and prefers the cost to the retail price',
    (language, header) => {
      const { columns } = suggest(
        header,
        '1041;Riesling trocken;6;0,75;12,5;14,90;7,20',
      );
      expect(columns).toMatchObject({
        name: 1,
        units: 2,
        size: 3,
        abv: 4,
        price: 6,
      });
    },
  );

  test('maps a list without a header from its values', () => {
    const { columns } = suggest(
      'Pomerol Le Clos;2016;MAG;185;4;CB3',
      'Margaux La Tour;2019;BT;64;18;CB6',
    );
    expect(columns).toMatchObject({
      name: 0,
      vintage: 1,
      size: 2,
      price: 3,
      pack: 5,
      units: null,
    });
  });

  test('joins a header of two rows', () => {
    const mapping = suggest(
      'Wine;Pack;Price;',
      ';;Case;Bottle',
      'Chablis;12x75cl;96.00;8.00',
    );
    expect(mapping).toMatchObject({ columns: { price: 2 }, priceUnit: 'case' });
  });

  test('takes the bottle price when the list states no count', () => {
    const mapping = suggest(
      'Wine,Case price,Bottle price',
      'Chablis,96.00,8.00',
    );
    expect(mapping).toMatchObject({
      columns: { price: 2 },
      priceUnit: 'bottle',
    });
  });

  test.each([
    ['case', 'Chablis,12/750ml,96.00'],
    ['bottle', 'Chablis,12/750ml,8.00'],
    ['bottle', 'Chablis,OWC6,96.00'],
  ])(
    'guesses a price per %s for "%s", and marks the guess',
    (priceUnit, line) => {
      expect(suggest('Wine,Pack,Price', line)).toMatchObject({
        priceUnit,
        isPriceUnitStated: false,
      });
    },
  );

  test.each([
    ['GBP', ['Wine,Price', 'Chablis,£8.00']],
    ['EUR', ['Wine,Price (EUR)', 'Chablis,8.00']],
    ['NZD', ['All prices in NZD', 'Wine,Price', 'Chablis,$8.00']],
  ])('finds the currency %s', (currency, lines) => {
    expect(suggest(...lines).currency).toBe(currency);
  });

  test('leaves the mapping incomplete when the decimal separator is ambiguous', () => {
    const mapping = suggest('Wine;Price', 'Chablis;1,250', 'Rioja;950');
    expect(mapping).toMatchObject({
      decimalSeparator: null,
      ambiguousText: '1,250',
    });
    expect(isMappingComplete(mapping)).toBe(false);
  });
});

test.each([
  ['other', ['London Dry Gin', 'Dark Rum', 'Potato Vodka', 'Old No. 3']],
  ['still', ['Chablis', 'Barolo', 'Speyside Whisky']],
])('suggestDefaults proposes the type %s for %j', (productType, names) => {
  const layout = createLayout(
    'Product,Price',
    ...names.map(name => `${name},14`),
  );
  expect(suggestDefaults(layout, suggestMapping(layout)).productType).toBe(
    productType,
  );
});

describe('setColumn', () => {
  const layout = createLayout(
    'Wine;Pack;Case cost;RRP per bottle (£)',
    'Chablis;12x75cl;96,00;19.99',
  );

  test('infers the price settings from the new price column', () => {
    expect(setColumn(layout, suggestMapping(layout), 'price', 3)).toMatchObject(
      {
        currency: 'GBP',
        decimalSeparator: '.',
        priceUnit: 'bottle',
      },
    );
  });

  test('unmaps the field that had the column', () => {
    const { columns } = setColumn(layout, suggestMapping(layout), 'size', 1);
    expect(columns).toMatchObject({ size: 1, pack: null });
  });

  test('keeps the choice of price unit when another column changes', () => {
    const mapping = { ...suggestMapping(layout), priceUnit: 'bottle' };
    expect(setColumn(layout, mapping, 'pack', null).priceUnit).toBe('bottle');
  });
});

describe('restoreMapping', () => {
  const layout = createLayout('Wine,Cost,Band B', 'Chablis,96,90');
  const remembered = serializeMapping(layout, {
    ...setColumn(layout, suggestMapping(layout), 'price', 2),
    priceUnit: 'case',
  });

  test('finds remembered columns that have moved', () => {
    const nextLayout = createLayout('Band B,Cost,Wine', '91,97,Chablis');
    expect(restoreMapping(nextLayout, remembered)).toMatchObject({
      columns: { name: 2, price: 0 },
      priceUnit: 'case',
    });
  });

  test('returns null when a remembered column is gone', () => {
    expect(
      restoreMapping(createLayout('Wine,Cost', 'Chablis,97'), remembered),
    ).toBeNull();
  });
});
