import fc from 'fast-check';
import { parsePack } from './parsePack';

const SEED = { seed: 5, numRuns: 500 };

describe('parsePack', () => {
  test.each([
    ['6x1.75L', 6, 1750],
    ['6 × 1,75 L', 6, 1750],
    ['12/750ml', 12, 750],
    ['12/750', 12, 750],
    ['12-750ML', 12, 750],
    ['6 Fl. à 0,75 l', 6, 750],
    ['75 CL - CT 6', 6, 750],
    ['75cl x 6', 6, 750],
    ['24x0,20L', 24, 200],
    ['6x.75l', 6, 750],
    ['4/6/12oz', 24, 355],
    ['6/70/43/GB', 6, 700],
    ['OWC3 magnum', 3, 1500],
    ['CB/6 M', 6, 1500],
    ['3 x Magnum', 3, 1500],
    ['Caja de 12 botellas', 12, 750],
    ['6er Karton 0,75 l', 6, 750],
    ['Rioja 2019 750ML 12PK', 12, 750],
  ])('reads the count and the size in %s', (text, units, sizeMl) => {
    expect(parsePack(text)).toEqual({ units, sizeMl });
  });

  test.each([
    ['Barolo 2018 magnum', 1500],
    ["Barolo '18 Magnum", 1500],
    ['Pomerol double magnum', 3000],
    ['Sauternes half-bottle', 375],
    ['Jeroboam 3L', 3000],
    ['25.4 fl oz', 750],
    ['1.500 ml', 1500],
    ['2000 ml', 2000],
    ['0,75 cl', 750],
    ['Grappa cl.70', 700],
    ['Speyside 12 YO 70cl', 700],
    ['Barolo 2018/750ml', 750],
    ['Gin 70cl x 40%', 700],
    ['Demi-Sec 75cl', 750],
  ])('reads only a size in %s', (text, sizeMl) => {
    expect(parsePack(text)).toEqual({ units: null, sizeMl });
  });

  test.each([
    'Chardonnay 21/22',
    "2015 L'Ermita",
    "Pays d'Oc 21",
    'Chianti Cl. 2019',
    'Chablis 1er Cru',
    'Brut Impérial',
    'Gift pack 12 years',
    'Offer of 06/12/2026',
    'Cork €0.75',
    '',
  ])('finds no pack in "%s"', text => {
    expect(parsePack(text)).toEqual({ units: null, sizeMl: null });
  });

  test.each(['Jéroboam', 'OWC6 OWC12', 'Magnum 75cl', '750cl', '19/6/750ml'])(
    'reports that %s is ambiguous',
    text => {
      expect(parsePack(text)).toEqual({ isAmbiguous: true });
    },
  );

  test.each([
    ['0,7', 700],
    ['70', 700],
    ['700', 700],
  ])('reads the bare number %s in a size column', (text, sizeMl) => {
    expect(parsePack(text, { isSizeColumn: true }).sizeMl).toBe(sizeMl);
  });

  test('reports a bare size that fits two units as ambiguous', () => {
    expect(parsePack('50', { isSizeColumn: true }).isAmbiguous).toBe(true);
  });
});

describe('parsePack properties', () => {
  const fragments = [...'0123456789x/., -', 'ml', 'cl', 'L', 'oz', 'owc', '75'];
  const packLikeText = fc
    .array(fc.constantFrom(...fragments), { maxLength: 12 })
    .map(parts => parts.join(''));
  const anyText = fc.oneof(fc.string({ unit: 'binary' }), packLikeText);

  test('returns only positive integers or null, and never throws', () => {
    fc.assert(
      fc.property(anyText, fc.boolean(), (text, isSizeColumn) => {
        const { units, sizeMl } = parsePack(text, { isSizeColumn });
        return [units ?? 1, sizeMl ?? 1].every(
          value => Number.isInteger(value) && value > 0,
        );
      }),
      SEED,
    );
  });

  test('returns a count only when the text holds it or its two factors', () => {
    fc.assert(
      fc.property(packLikeText, text => {
        const numbers = (text.match(/\d+/g) ?? []).map(Number);
        const products = numbers.slice(1).map((n, index) => n * numbers[index]);
        const { units } = parsePack(text);
        return !units || [...numbers, ...products].includes(units);
      }),
      SEED,
    );
  });

  test('returns a size only when a figure in the text converts to it', () => {
    fc.assert(
      fc.property(packLikeText, text => {
        const figures = [...text.matchAll(/(?=(\d*[.,]\d+))|(\d+)/g)]
          .map(match => (match[1] ?? match[2]).replace(',', '.'))
          .concat(text.match(/\d+/g) ?? []);
        const { sizeMl } = parsePack(text);
        return (
          !sizeMl ||
          figures.some(figure =>
            [1, 10, 29.5735, 1000].some(
              factor => Math.abs(figure * factor - sizeMl) <= 2,
            ),
          )
        );
      }),
      SEED,
    );
  });

  test('takes neither a vintage nor an age for the pack', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1900, max: 2030 }),
        fc.integer({ min: 3, max: 50 }),
        fc.integer({ min: 1, max: 48 }),
        fc.constantFrom(50, 375, 700, 750, 1750),
        fc.constantFrom('x', ' x ', '/', '×', '*'),
        (vintage, age, units, sizeMl, separator) => {
          const text = `Reserve ${age} years ${vintage} ${units}${separator}${sizeMl}ml`;
          expect(parsePack(text)).toEqual({ units, sizeMl });
        },
      ),
      SEED,
    );
  });
});
