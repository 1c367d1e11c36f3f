import { createSpreadsheetModel, getMarketName } from '../../pricing';
import { describeBuildTitle } from '../build/describeBuild';
import {
  convertTableCell,
  createHeaderRow,
  createParagraphRows,
  createTextCell,
  createValueCell,
  qualifyAddress,
} from '../workbook/cells';
import { createCalculationSheet } from '../workbook/createCalculationSheet';
import { writeWorkbook } from '../workbook/writeWorkbook';
import {
  createComparisonTable,
  describeComparisonFile,
  describeComparisonTitle,
  PRICE_FIELDS,
} from './describeComparison';

const COLUMN_WIDTHS = [34, 14, 16, 16, 16, 16, 20, 24, 72];
const FIRST_PRICE_COLUMN = 2;
const MAX_SHEET_NAME_LENGTH = 31;

// The inputs that describe the purchase, and so are equal in every market.
const SHARED_INPUT_ID =
  /^(price|units|sizeMl|abv|freightToPort|discount\.\d+)$/;

const isPriceColumn = index =>
  Boolean(PRICE_FIELDS[index - FIRST_PRICE_COLUMN]);

/** The number makes the name unique. Excel forbids the replaced characters. */
function createSheetName(market, index, text) {
  const name = getMarketName(market, text).replace(/[^\p{L}\p{N}]+/gu, ' ');
  return `${index + 1} ${name}`.slice(0, MAX_SHEET_NAME_LENGTH).trim();
}

/** Appends the shared inputs to the summary, and returns their addresses by id. */
function addSharedInputs(summary, model, { t, format }) {
  const headers = [
    t('documents.workbook.inputs'),
    t('documents.workbook.value'),
  ];
  summary.rows.push(
    [],
    createHeaderRow(headers, index => index === 1),
  );
  const addresses = new Map();
  for (const cell of model.cells.filter(({ id }) => SHARED_INPUT_ID.test(id))) {
    const rowNumber = summary.rows.push([
      createTextCell(cell.label),
      createValueCell(cell, { style: 'input' }, format),
    ]);
    addresses.set(cell.id, qualifyAddress(summary.name, `B${rowNumber}`));
  }
  return addresses;
}

/** Resolves to a workbook with a summary, and a calculation sheet for each priced market. */
export async function createComparisonWorkbook(comparison, text) {
  const { t, format } = text;
  const { rateSet, date } = comparison;
  const { title, subtitle } = describeComparisonTitle(comparison, text);
  const table = createComparisonTable(comparison, text);
  const tableRows = table.rows.map(row =>
    row.map(cell => convertTableCell(cell, format)),
  );
  const summary = {
    name: t('tabs.Markets'),
    columnWidths: COLUMN_WIDTHS,
    rows: [
      [createTextCell(title, 'title')],
      ...createParagraphRows([
        subtitle,
        t('documents.comparison.instructions'),
      ]),
      [],
      createHeaderRow(table.headers, isPriceColumn),
      ...tableRows,
    ],
  };

  const sheets = [summary];
  let sharedAddresses;
  comparison.rows.forEach(({ market, build, result }, index) => {
    if (!result.ok) {
      return;
    }
    const input = { build, market, rateSet, date };
    const model = createSpreadsheetModel(input, text);
    const name = createSheetName(market, index, text);
    sharedAddresses ??= addSharedInputs(summary, model, text);
    const { sheet, getAddress } = createCalculationSheet(
      { name, ...describeBuildTitle(input, text), model, sharedAddresses },
      text,
    );
    sheets.push(sheet);
    PRICE_FIELDS.forEach((field, offset) => {
      const column = FIRST_PRICE_COLUMN + offset;
      const formula = qualifyAddress(name, getAddress(model.outputs[field]));
      tableRows[index][column] = createValueCell(
        table.rows[index][column],
        { style: 'price', formula },
        format,
      );
    });
  });
  return {
    ...describeComparisonFile(comparison, 'xlsx', text),
    bytes: await writeWorkbook(sheets),
  };
}
