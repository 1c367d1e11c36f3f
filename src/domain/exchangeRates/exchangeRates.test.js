import {
  deriveCrossRate,
  listUnpublishedCurrencies,
  parseReferenceRates,
} from '.';

const wrapDays = days =>
  `<?xml version="1.0" encoding="UTF-8"?>
<gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01">
\t<gesmes:subject>Reference rates</gesmes:subject>
\t<Cube>${days}</Cube>
</gesmes:Envelope>`;

const DAILY_XML = wrapDays(`
\t\t<Cube time='2027-01-08'>
\t\t\t<Cube currency='USD' rate='1.1700'/>
\t\t\t<Cube currency='GBP' rate='0.87000'/>
\t\t\t<Cube currency='JPY' rate='180.00'/>
\t\t</Cube>`);

describe('parseReferenceRates', () => {
  test('reads the date and keeps each quote as text', () => {
    expect(parseReferenceRates(DAILY_XML)).toEqual({
      date: '2027-01-08',
      unitsPerEuro: { EUR: '1', USD: '1.1700', GBP: '0.87000', JPY: '180.00' },
    });
  });

  test('reads the newest day of a double-quoted history file', () => {
    const historyXml = wrapDays(
      '<Cube time="2027-01-08"><Cube currency="USD" rate="1.17"/></Cube>' +
        '<Cube time="2027-01-07"><Cube currency="USD" rate="1.16"/></Cube>',
    );

    expect(parseReferenceRates(historyXml).unitsPerEuro.USD).toBe('1.17');
  });

  test.each([
    ['an empty body', ''],
    ['an HTML page', '<!DOCTYPE html><html><body>Blocked</body></html>'],
    [
      'a truncated file',
      DAILY_XML.slice(0, DAILY_XML.indexOf('<Cube cu') + 45),
    ],
    ['a file without days', wrapDays('')],
    ['a day without quotes', wrapDays("<Cube time='2027-01-08'/>")],
    ['a zero quote', DAILY_XML.replace('1.1700', '0.0000')],
    ['a quote that is not a number', DAILY_XML.replace('1.1700', 'N/A')],
    ['a malformed date', DAILY_XML.replace('2027-01-08', '08/01/2027')],
  ])('rejects %s', (description, xmlText) => {
    expect(() => parseReferenceRates(xmlText)).toThrow();
  });
});

describe('deriveCrossRate', () => {
  const referenceRates = parseReferenceRates(DAILY_XML);

  test.each([
    ['EUR', 'USD', '1.1700'],
    ['USD', 'EUR', '0.854701'],
    ['GBP', 'USD', '1.34483'],
    ['JPY', 'GBP', '0.00483333'],
    ['CLP', 'USD', null],
  ])('converts %s to %s at %s', (from, to, expectedRate) => {
    expect(deriveCrossRate(referenceRates, from, to)).toBe(expectedRate);
  });
});

test('listUnpublishedCurrencies names each missing currency once', () => {
  const referenceRates = parseReferenceRates(DAILY_XML);

  expect(
    listUnpublishedCurrencies(referenceRates, ['CLP', 'USD', 'CLP', 'EUR']),
  ).toEqual(['CLP']);
});
