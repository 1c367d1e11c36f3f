import fc from 'fast-check';
import { isDecimalText, parseTypedNumber } from '.';

test.each([
  ['60', '60'],
  ['8.40', '8.40'],
  ['8,40', '8.40'],
  ['.5', '0.5'],
  ['12.', '12'],
  ['007', '7'],
  ['£60', '60'],
  ['60 €', '60'],
  ['USD 60.50', '60.50'],
  ['12.5%', '12.5'],
  ['1.234,50', '1234.50'],
  ['1,234.50', '1234.50'],
  ['1 234,50', '1234.50'],
  ["1'234.50", '1234.50'],
  ['1,234,567', '1234567'],
  ['0,125', '0.125'],
  ['-3', '-3'],
])('parses %s as %s', (text, value) => {
  expect(parseTypedNumber(text)).toEqual({ value });
});

test.each(['', '.', '-', 'abc', '1,2,3', '1.2.3', '1e5', '12 5', '1,23.4'])(
  'rejects %j',
  text => {
    expect(parseTypedNumber(text)).toEqual({ error: 'invalid' });
  },
);

test('reports 1,250 as ambiguous where the decimal separator is a point', () => {
  expect(parseTypedNumber('1,250')).toEqual({ error: 'ambiguous' });
});

test('parses 1,250 as a decimal where the decimal separator is a comma', () => {
  expect(parseTypedNumber('1,250', { decimalSeparator: ',' })).toEqual({
    value: '1.250',
  });
});

test('parses 1,170 as a decimal in a field without grouping', () => {
  expect(parseTypedNumber('1,170', { allowsGrouping: false })).toEqual({
    value: '1.170',
  });
});

test('returns a decimal string or an error for any text', () => {
  const typedText = fc.string({ unit: fc.constantFrom(..."0159.,' -£a") });
  fc.assert(
    fc.property(typedText, text => {
      const { value, error } = parseTypedNumber(text);
      expect(isDecimalText(value)).toBe(error === undefined);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each(['€60', '60 USD', 'A$60'])('rejects %s in a GBP field', text => {
  expect(parseTypedNumber(text, { currency: 'GBP' })).toEqual({
    error: 'otherCurrency',
  });
});

test.each(['$60', 'nz$60', '60 NZD'])('accepts %s in an NZD field', text => {
  expect(parseTypedNumber(text, { currency: 'NZD' })).toEqual({ value: '60' });
});
