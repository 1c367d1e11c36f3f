import Papa from 'papaparse';
import { MAX_TABLE_ROWS, PriceListError, assertFileSize } from '../limits';
import { appendRow, createSheet, findMode } from './sheet';
import { splitLines } from './splitLines';

// In order of preference: a comma also occurs inside names and numbers.
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 30000;
const MIN_DELIMITED_SHARE = 0.5;
// A comma inside a number that follows a space or a sign, unless that number is a vintage.
const DECIMAL_COMMA = /([ $€£x.])(?!(?:19|20)\d\d,)([\d.]+),(?=\d)/g;
const NO_QUOTE_CHARACTER = '\0';

/** Returns the number of sample rows that `delimiter` splits, and the share that have equal length. */
function measureDelimiter(sample, delimiter) {
  const text =
    delimiter === ',' ? sample.replace(DECIMAL_COMMA, '$1$2') : sample;
  const { data } = Papa.parse(text, { delimiter, skipEmptyLines: 'greedy' });
  const cellCounts = data.map(cells => cells.length).filter(count => count > 1);
  return {
    delimiter,
    splitShare: cellCounts.length / data.length,
    uniformCount: findMode(cellCounts).count,
  };
}

/** Papa Parse guesses from ten rows, which titles and decimal commas mislead. */
function selectDelimiter(text) {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const candidates = DELIMITERS.filter(delimiter => sample.includes(delimiter))
    .map(delimiter => measureDelimiter(sample, delimiter))
    .filter(({ delimiter, splitShare }) =>
      delimiter === ',' ? splitShare >= MIN_DELIMITED_SHARE : splitShare > 0.2,
    );
  const bestCount = Math.max(...candidates.map(entry => entry.uniformCount));
  return candidates.find(entry => entry.uniformCount >= bestCount / 2)
    ?.delimiter;
}

/** Returns the rows, or null when a stray quotation mark would merge several lines into one cell. */
function parseRecords(text, delimiter) {
  const rows = [];
  let rowNumber = 0;
  let hasStrayQuote = false;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      hasStrayQuote ||= errors.length > 0;
      rowNumber += 1;
      appendRow(rows, rowNumber, data);
    },
  });
  return hasStrayQuote ? null : rows;
}

function parseLine(line, delimiter) {
  const { data, errors } = Papa.parse(line, { delimiter });
  const [cells = []] =
    errors.length === 0
      ? data
      : Papa.parse(line, { delimiter, quoteChar: NO_QUOTE_CHARACTER }).data;
  return cells;
}

function splitIntoLines(text) {
  const lines = text.trimEnd().split('\n');
  if (lines.filter(Boolean).length > MAX_TABLE_ROWS) {
    throw new PriceListError('tooManyRows');
  }
  return lines;
}

/** Reads delimited text, aligned text or one product a line into one sheet. */
export function readTextSheet(rawText) {
  assertFileSize(rawText.length);
  const text = rawText.replace(/\r\n?/g, '\n');
  if (!/[^\s,;]/.test(text)) {
    throw new PriceListError('empty');
  }
  const delimiter = selectDelimiter(text);
  if (!delimiter) {
    return createSheet(splitLines(splitIntoLines(text)));
  }
  const rows =
    parseRecords(text, delimiter) ??
    createSheet(splitIntoLines(text).map(line => parseLine(line, delimiter)))
      .rows;
  return { name: null, rows, delimiter };
}
