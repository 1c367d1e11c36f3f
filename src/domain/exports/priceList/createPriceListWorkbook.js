import {
  createRowBuild,
  createSpreadsheetModel,
  PROFILE_FIELDS,
} from '../../pricing';
import { mapInChunks, scaleProgress } from '../chunks';
import { createHeaderRow, createTextCell } from '../workbook/cells';
import { writeWorkbook } from '../workbook/writeWorkbook';
import { createInputsSheet } from './createInputsSheet';
import {
  createRowDescriber,
  describeListFile,
  describeListTitle,
  listPriceHeaders,
  listPrices,
} from './describePricedList';
import { compileRowWriter, indexColumns, listColumns } from './listLayout';

const NAME_WIDTH = 48;
const NOTE_WIDTH = 32;
const NUMBER_WIDTH = 17;

const getProfileKey = row => PROFILE_FIELDS.map(field => row[field]).join();

/** Resolves to each row's `{ name, note, price, model }`. Rows that differ only in price share a model. */
function createProducts(pricedList, text, reportProgress) {
  const { list, market, rateSet, date } = pricedList;
  const { terms, describeRow } = createRowDescriber(pricedList, text);
  const modelsByProfile = new Map();

  function getModel(row) {
    const key = getProfileKey(row);
    if (!modelsByProfile.has(key)) {
      const input = {
        build: createRowBuild(terms, row),
        market,
        rateSet,
        date,
      };
      modelsByProfile.set(key, createSpreadsheetModel(input, text));
    }
    return modelsByProfile.get(key);
  }

  function createProduct(row) {
    const { name, result, note } = describeRow(row);
    return { name, note, price: row.price, model: result.ok && getModel(row) };
  }
  return mapInChunks(list.rows, createProduct, reportProgress);
}

/** The columns are: the name, the product's inputs, its prices, a note, and the steps. */
function layOutColumns(models, market, text) {
  const inputColumns = listColumns(models, 'input');
  const stepColumns = listColumns(models, 'formula');
  const priceHeaders = listPriceHeaders(market, text);
  const getLabel = cell => cell.label;
  return {
    headers: [
      text.t('build.product'),
      ...inputColumns.map(getLabel),
      ...priceHeaders,
      text.t('documents.note'),
      ...stepColumns.map(getLabel),
    ],
    columnIndexes: indexColumns([
      null,
      ...inputColumns,
      ...priceHeaders.map(() => null),
      null,
      ...stepColumns,
    ]),
    firstPriceIndex: 1 + inputColumns.length,
    noteIndex: 1 + inputColumns.length + priceHeaders.length,
  };
}

/** Resolves to a workbook with a row of formulas for each product, and a sheet of shared inputs. */
export async function createPriceListWorkbook(
  pricedList,
  text,
  reportProgress,
) {
  const { market } = pricedList;
  const products = await createProducts(
    pricedList,
    text,
    scaleProgress(reportProgress, 0, 0.1),
  );
  const models = [...new Set(products.flatMap(({ model }) => model || []))];
  const inputs = createInputsSheet(
    { ...describeListTitle(pricedList, text), models },
    text,
  );
  const { headers, columnIndexes, firstPriceIndex, noteIndex } = layOutColumns(
    models,
    market,
    text,
  );

  const rowWriters = new Map();
  function getRowWriter(model) {
    if (!rowWriters.has(model)) {
      const priceColumns = listPrices(model.outputs, market).map(
        (cellId, offset) => ({ cellId, index: firstPriceIndex + offset }),
      );
      const layout = {
        columnIndexes,
        priceColumns,
        getSharedAddress: inputs.getAddress,
      };
      rowWriters.set(model, compileRowWriter(model, layout, text.format));
    }
    return rowWriters.get(model);
  }

  function createRow({ name, note, price, model }, rowNumber) {
    const row = [createTextCell(name)];
    row[noteIndex] = createTextCell(note, 'note');
    if (model) {
      getRowWriter(model)(row, rowNumber, price);
    }
    return row;
  }

  const textWidths = { 0: NAME_WIDTH, [noteIndex]: NOTE_WIDTH };
  const pricesSheet = {
    name: text.t('documents.workbook.prices'),
    rows: [createHeaderRow(headers, index => !textWidths[index])],
    body: { items: products, createRow },
    columnWidths: headers.map((_, index) => textWidths[index] ?? NUMBER_WIDTH),
    isFrozen: true,
  };
  return {
    ...describeListFile(pricedList, 'xlsx', text),
    bytes: await writeWorkbook(
      [pricesSheet, inputs.sheet],
      scaleProgress(reportProgress, 0.1, 1),
    ),
  };
}
