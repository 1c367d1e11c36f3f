import fc from 'fast-check';
import { isDecimalText } from '../../numbers';
import { detectDecimalSeparator, parseAmount } from './amounts';

const SEED = { seed: 5, numRuns: 500 };

describe('parseAmount', () => {
  test.each([
    ['€ 10,10', ',', '10.10'],
    ['9.917,36', ',', '9917.36'],
    ['1 250,00 € HT', ',', '1250.00'],
    ["CHF 1'250.–", '.', '1250'],
    ['HK$3,880', '.', '3880'],
    ['1,250', '.', '1250'],
    ['1,250', ',', '1.250'],
    ['12,50', '.', '12.50'],
    [17.590000001, '.', '17.59'],
  ])('reads %p with the separator %p as %s', (cell, separator, value) => {
    expect(parseAmount(cell, separator).value).toBe(value);
  });

  test('reads the unit of a price such as £120/cs', () => {
    expect(parseAmount('£120/cs', '.').priceUnit).toBe('case');
  });

  test.each(['POA', '12-14', '2 for 20', '15%', '1.2.3', '12 50', '96 pts'])(
    'rejects %p',
    cell => {
      expect(parseAmount(cell, '.')).toEqual({ error: 'invalid' });
    },
  );
});

describe('detectDecimalSeparator', () => {
  test.each([
    [['1,250', '84,50'], ','],
    [['1,250', '84.50'], '.'],
    [['1.250', '1.250.000'], ','],
    [['$1,250', '$950'], '.'],
    [['1,250', '950'], null],
    [['1,250', '84,50', '12.50'], null],
  ])('decides %j as %p', (cells, decimalSeparator) => {
    expect(detectDecimalSeparator(cells).decimalSeparator).toBe(
      decimalSeparator,
    );
  });
});

describe('parseAmount properties', () => {
  const separators = fc.constantFrom('.', ',', null);
  const numberLikeText = fc.string({
    unit: fc.constantFrom(...'0123456789.,- €$'),
  });

  test('returns a decimal string or an error for any cell', () => {
    fc.assert(
      fc.property(
        fc.oneof(fc.string({ unit: 'binary' }), numberLikeText, fc.double()),
        separators,
        (cell, separator) => {
          const { value, error } = parseAmount(cell, separator);
          return error !== undefined || isDecimalText(value);
        },
      ),
      SEED,
    );
  });

  test('returns exactly the digits of the text', () => {
    const getDigits = text => text.replace(/\D/g, '').replace(/^0+/, '');
    fc.assert(
      fc.property(numberLikeText, separators, (text, separator) => {
        const { value } = parseAmount(text, separator);
        return value === undefined || getDigits(value) === getDigits(text);
      }),
      SEED,
    );
  });

  test('reads back a column that is formatted for any supported locale', () => {
    fc.assert(
      fc.property(
        fc.array(fc.integer({ min: 1, max: 1e8 }), { minLength: 1 }),
        fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'es-ES', 'de-CH'),
        (centAmounts, locale) => {
          const cells = centAmounts.map(cents =>
            (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 }),
          );
          const { decimalSeparator } = detectDecimalSeparator(cells);
          expect(
            cells.map(cell => parseAmount(cell, decimalSeparator).value),
          ).toEqual(centAmounts.map(cents => (cents / 100).toFixed(2)));
        },
      ),
      { ...SEED, numRuns: 100 },
    );
  });
});
