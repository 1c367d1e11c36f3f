import { mapInChunks } from '../chunks';
import { createCsv } from '../csv';
import { createNumberCell } from '../table';
import {
  createRowDescriber,
  describeListFile,
  listPriceHeaders,
  listPrices,
} from './describePricedList';

/** Resolves to a CSV of every row, with its cost and its prices. */
export async function createPriceListCsv(pricedList, text, reportProgress) {
  const { t, format } = text;
  const { list, market } = pricedList;
  const { terms, describeRow } = createRowDescriber(pricedList, text);
  const priceUnitLabels = {
    case: t('product.priceUnit.case'),
    bottle: t('product.priceUnit.bottle'),
  };
  const convertNumbers = values => values.map(value => createNumberCell(value));

  function createRow(row) {
    const { name, result, note } = describeRow(row);
    return [
      name,
      ...convertNumbers([row.units, row.sizeMl, row.abv, row.price]),
      priceUnitLabels[row.priceUnit] ?? null,
      terms.buyCurrency,
      ...convertNumbers(listPrices(result, market)),
      market.currency,
      note,
    ];
  }

  const headers = [
    t('build.product'),
    t('pricing.labels.units'),
    t('pricing.labels.sizeMl'),
    t('pricing.labels.abv'),
    t(`product.basis.${terms.basis}`),
    t('documents.priceList.priceUnit'),
    t('documents.priceList.buyCurrency'),
    ...listPriceHeaders(market, text),
    t('product.currency'),
    t('documents.note'),
  ];
  const rows = await mapInChunks(list.rows, createRow, reportProgress);
  return {
    ...describeListFile(pricedList, 'csv', text),
    bytes: createCsv({ headers, rows }, format),
  };
}
