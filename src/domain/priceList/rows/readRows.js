import { getCategory } from '../cells/productTypes';
import { MAX_PRODUCT_ROWS, PriceListError } from '../limits';
import { getCell, listFilledCells } from '../table/sheet';
import { collapseWhitespace, foldText, isBlank, memoize } from '../text';
import {
  classifyRow,
  expandCollapsedRow,
  isProductAboveHeader,
  readSectionHeader,
} from './classifyRow';
import { createPackReader } from './readPack';
import { createPriceReader } from './readPrice';
import { createProductReader } from './readProduct';
import { appendRangeErrors } from './validateRow';

const PROGRESS_INTERVAL_ROWS = 500;
const MAX_TEXT_LENGTH = 200;

const readText = cell => collapseWhitespace(cell).slice(0, MAX_TEXT_LENGTH);
const joinCells = cells => readText(listFilledCells(cells).join(' · '));

function getDefaultAbv(productType, defaults) {
  if (productType === 'fortified') {
    return defaults.fortifiedAbv;
  }
  return getCategory(productType) === 'wine'
    ? defaults.wineAbv
    : defaults.spiritsAbv;
}

function createRowReader(mapping, defaults) {
  const readPack = createPackReader(mapping);
  const readPrice = createPriceReader(mapping);
  const readProduct = createProductReader(mapping);
  const readOptionalText = memoize(cell =>
    isBlank(cell) ? '' : readText(cell),
  );

  return function readRow(rowNumber, cells, section, errors) {
    const { columns, heading, sectionPriceUnit } = section;
    const producer = readOptionalText(getCell(cells, columns.producer));
    const name = readText(getCell(cells, columns.name)) || producer;
    const foldedName = foldText(name);
    const source = {
      cells,
      columns,
      errors,
      foldedName,
      heading,
      name,
      sectionPriceUnit,
    };
    const pack = readPack(source);
    const { price, priceUnit, impliedUnits } = readPrice(source, pack.units);
    const product = readProduct(source);

    const defaultedFields = [];
    // A field that failed to parse stays empty, for the user to fill.
    function applyDefault(field, value, defaultValue) {
      if (value !== null || errors.some(error => error.field === field)) {
        return value;
      }
      defaultedFields.push(field);
      return defaultValue;
    }
    const productType = applyDefault(
      'productType',
      product.productType,
      defaults.productType,
    );
    const row = {
      rowNumber,
      name,
      producer,
      vintage: readOptionalText(getCell(cells, columns.vintage)),
      units: applyDefault('units', pack.units ?? impliedUnits, defaults.units),
      sizeMl: applyDefault('sizeMl', pack.sizeMl, defaults.sizeMl),
      price,
      priceUnit,
      abv: applyDefault(
        'abv',
        product.abv,
        getDefaultAbv(productType, defaults),
      ),
      category: getCategory(productType),
      productType,
      originCountry: product.originCountry,
      defaultedFields,
      errors,
      status: 'ok',
    };
    appendRangeErrors(row, errors);
    if (errors.length > 0) {
      row.status = 'error';
      row.sourceText = joinCells(cells);
    }
    return row;
  };
}

/** In a comma-separated file, more cells than the header has mean an unquoted comma that shifted the columns. */
function findShiftErrors(cells, { sheet, headerIndex }) {
  const headerLength = sheet.rows[headerIndex]?.cells.length ?? Infinity;
  const isShifted =
    sheet.delimiter === ',' &&
    cells.length > headerLength &&
    listFilledCells(cells.slice(headerLength)).length > 0;
  return isShifted ? [{ field: 'price', code: 'extraCells' }] : [];
}

/**
 * Reads every row of a sheet under a mapping that has a name and a price column.
 *
 * @param {(fraction: number) => Promise<void>} [options.onProgress] Awaited between
 * batches, so that the caller can render, or cancel by throwing.
 * @returns {Promise<{rows: object[], skippedRows: {rowNumber: number, text: string}[]}>}
 * Each non-empty row other than the header is in one of the two.
 */
export async function readRows(layout, { mapping, defaults, onProgress }) {
  const { sheet, headerIndex, profiles } = layout;
  const readRow = createRowReader(mapping, defaults);
  const labelledIndexes = profiles
    .filter(({ label }) => label)
    .map(({ index }) => index);
  const rows = [];
  const skippedRows = [];
  const section = {
    columns: mapping.columns,
    heading: '',
    sectionPriceUnit: null,
  };

  function readTableRow({ rowNumber, cells: rawCells }, index) {
    const { columns } = section;
    const cells =
      getCell(rawCells, columns.price) === ''
        ? expandCollapsedRow(rawCells, labelledIndexes)
        : rawCells;
    const isTitle =
      index < headerIndex &&
      !isProductAboveHeader(cells, columns, labelledIndexes.length);
    const kind = isTitle ? 'title' : classifyRow(cells, columns, profiles);
    if (kind === 'product') {
      rows.push(
        readRow(rowNumber, cells, section, findShiftErrors(cells, layout)),
      );
      return;
    }
    skippedRows.push({ rowNumber, text: joinCells(cells) });
    if (kind === 'heading') {
      section.heading = joinCells(cells);
    } else if (kind === 'header') {
      Object.assign(section, readSectionHeader(cells, mapping, profiles));
    }
  }

  function readBatch(startIndex) {
    const endIndex = Math.min(
      startIndex + PROGRESS_INTERVAL_ROWS,
      sheet.rows.length,
    );
    for (let index = startIndex; index < endIndex; index += 1) {
      if (index !== headerIndex) {
        readTableRow(sheet.rows[index], index);
      }
    }
  }

  for (
    let index = 0;
    index < sheet.rows.length;
    index += PROGRESS_INTERVAL_ROWS
  ) {
    await onProgress?.(index / sheet.rows.length);
    readBatch(index);
  }
  if (rows.length > MAX_PRODUCT_ROWS) {
    throw new PriceListError('tooManyRows');
  }
  return { rows, skippedRows };
}
