import { joinDetails } from '../../text';
import { mapInChunks } from '../chunks';
import {
  createFieldsBlock,
  createFootnotesBlock,
  createHeaderBlock,
  createNoteBlock,
} from '../html/blocks';
import { getContentWidth, getPageSize, renderPages } from '../html/renderPages';
import {
  createTable,
  fitColumnWidth,
  getFirstColumnWidth,
} from '../html/tables';
import {
  describeAbv,
  describeCustomerFile,
  describePack,
  describeStatus,
  listDetails,
} from './describeCustomerSheet';

const MIN_NAME_WIDTH = 180;
const MIN_PRICE_WIDTH = 68;
const MIN_COLUMN_WIDTH = 48;
const DETAIL_COLUMN_COUNT = 4;
const NO_PRICE = '–';

function createRowGroup(product, sheet, text) {
  const createPriceCells = prices =>
    sheet.priceLabels.map((label, index) => ({
      text: prices
        ? text.format.formatMoney(prices[index], sheet.currency)
        : NO_PRICE,
      isStrong: index === 0,
    }));
  const productRow = [
    {
      text: product.name,
      badge: describeStatus(product, text),
      isStrong: true,
    },
    { text: describePack(product, text), isMuted: true },
    { text: describeAbv(product, text), isMuted: true },
    ...createPriceCells(product.prices),
  ];
  const dealRows = product.deals.map(({ minCases, prices }) => [
    { text: text.t('documents.dealQuantity', { count: minCases }) },
    { text: '' },
    { text: '' },
    ...createPriceCells(prices),
  ]);
  return [productRow, ...dealRows];
}

function createColumns({ priceLabels }, rowGroups, { t }) {
  const otherColumns = [
    { label: t('product.pack'), minWidth: MIN_COLUMN_WIDTH },
    {
      label: t('documents.customer.abv'),
      minWidth: MIN_COLUMN_WIDTH,
      isNumeric: true,
    },
    ...priceLabels.map(label => ({
      label,
      minWidth: MIN_PRICE_WIDTH,
      isNumeric: true,
    })),
  ].map((column, index) => {
    const texts = rowGroups.map(([productRow]) => productRow[index + 1].text);
    return { ...column, width: fitColumnWidth({ ...column, texts }) };
  });
  return [{ label: t('build.product') }, ...otherColumns];
}

/** Turns the page to landscape when the names would have too little room. */
function choosePageSize(country, columns) {
  const portrait = getPageSize(country);
  const nameWidth = getFirstColumnWidth(columns, getContentWidth(portrait));
  return nameWidth >= MIN_NAME_WIDTH
    ? portrait
    : { width: portrait.height, height: portrait.width };
}

/** Resolves to `{ name, mimeType, html, pageSize }`, on the paper of the sheet's market. */
export async function createCustomerPdf(sheet, text, reportProgress) {
  const documentName = text.t('documents.customer.title');
  const rowGroups = await mapInChunks(
    sheet.products,
    product => createRowGroup(product, sheet, text),
    reportProgress,
  );
  const columns = createColumns(sheet, rowGroups, text);
  const pageSize = choosePageSize(sheet.country, columns);
  const width = getContentWidth(pageSize);
  const header = sheet.businessName
    ? { label: documentName, title: sheet.businessName }
    : { title: documentName };

  const sections = [
    createHeaderBlock(header, width),
    createFieldsBlock(listDetails(sheet, text), width, DETAIL_COLUMN_COUNT),
    ...(sheet.note ? [createNoteBlock(sheet.note, width)] : []),
    createFootnotesBlock([sheet.footnotes.join(' ')], width),
    createTable({ columns, rowGroups }, width),
  ];
  const title = joinDetails([sheet.businessName, documentName]);
  const footer = joinDetails([title, text.format.formatDate(sheet.date)]);
  return {
    ...describeCustomerFile(sheet, 'pdf', text),
    html: renderPages({ title, footer, sections, pageSize }, text),
    pageSize,
  };
}
