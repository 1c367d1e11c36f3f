import { createFormatter } from '.';

const english = createFormatter();
const spanish = createFormatter({
  language: 'es',
  decimalSeparator: ',',
  groupingSeparator: '.',
});

test.each([
  ['1234567.5', 'USD', '$1,234,567.50'],
  ['1.005', 'GBP', '£1.01'],
  ['-7.16', 'EUR', '−€7.16'],
  ['-0.001', 'EUR', '€0.00'],
  ['12', 'CLP', 'CLP\u00a012.00'],
])('formats %s %s as %s', (amount, currency, expected) => {
  expect(english.formatMoney(amount, currency)).toBe(expected);
});

test('writes the symbol last in Spanish with a decimal comma', () => {
  expect(spanish.formatMoney('1234.5', 'EUR')).toBe('1.234,50\u00a0€');
});

test('keeps the decimals of a rate up to maxDecimals', () => {
  expect(english.formatMoney('0.063', 'USD', { maxDecimals: 4 })).toBe(
    '$0.063',
  );
});

test('writes a plus sign on a signed amount', () => {
  expect(english.formatMoney('12', 'USD', { isSigned: true })).toBe('+$12.00');
});

test.each([
  [750, '6 × 750 ml'],
  [1750, '6 × 1.75 L'],
  [1125, '6 × 1125 ml'],
])('formats a pack of %i ml', (sizeMl, expected) => {
  expect(english.formatPack({ units: 6, sizeMl })).toBe(expected);
});

test('formats a date with the month name of the language', () => {
  expect(spanish.formatDate('2027-01-15')).toBe('15 ene 2027');
});
