import { XMLParser } from 'fast-xml-parser';
import * as v from 'valibot';

const parser = new XMLParser({
  attributeNamePrefix: '',
  ignoreAttributes: false,
  processEntities: false,
  removeNSPrefix: true,
  isArray: (tagName, path) =>
    path === 'Envelope.Cube.Cube' || path === 'Envelope.Cube.Cube.Cube',
});

const QuoteSchema = v.object({
  currency: v.pipe(v.string(), v.regex(/^[A-Z]{3}$/)),
  rate: v.pipe(v.string(), v.regex(/^\d+(\.\d+)?$/), v.regex(/[1-9]/)),
});

const DaySchema = v.object({
  time: v.pipe(v.string(), v.isoDate()),
  Cube: v.array(QuoteSchema),
});

const DocumentSchema = v.object({
  Envelope: v.object({ Cube: v.object({ Cube: v.array(DaySchema) }) }),
});

/**
 * Parses the ECB's euro reference XML into `{ date, unitsPerEuro }`, for the
 * file's first and newest day. Throws when `xmlText` is any other document.
 */
export function parseReferenceRates(xmlText) {
  // The second argument checks well-formedness, which rejects a truncated file.
  const { Envelope } = v.parse(DocumentSchema, parser.parse(xmlText, true));
  const [{ time, Cube: quotes }] = Envelope.Cube.Cube;
  return {
    date: time,
    unitsPerEuro: Object.fromEntries([
      ['EUR', '1'],
      ...quotes.map(({ currency, rate }) => [currency, rate]),
    ]),
  };
}
