import { bytesToHex } from '@noble/hashes/utils.js';
import { strFromU8, unzipSync } from 'fflate';
import * as documents from '../../../src/domain/exports';
import { createListTerms, readPriceList } from '../../../src/domain/priceList';
import { priceBuild } from '../../../src/domain/pricing';
import { describeOutletPrices } from '../../../src/features/build/describeOutletPrices';
import { createInput, encodeUtf8, PRICE_LIST_TEXT, text } from './inputs';

const UK = { country: 'UK' };

const ignoreProgress = () => {};

const readCsv = ({ name, bytes }) => [name, bytesToHex(bytes)];

// The archive's own bytes hold the time of writing.
function readSheets({ name, bytes }) {
  const files = unzipSync(bytes, {
    filter: file => file.name.startsWith('xl/'),
  });
  return [name, Object.values(files).map(file => strFromU8(file))];
}

export async function exportBuild() {
  const input = createInput(UK);
  const result = priceBuild(input);
  const outletPrices = describeOutletPrices(result, input.build, text);
  const pageSize = documents.getPageSize('GB');
  return [
    documents.createBuildPdf({ input, result, outletPrices, pageSize }, text),
    readSheets(await documents.createBuildWorkbook(input, text)),
  ];
}

export async function exportComparison() {
  const inputs = [UK, { country: 'AU' }].map(jurisdiction =>
    createInput(jurisdiction),
  );
  const { rateSet, date } = inputs[0];
  const rows = inputs.map(input => ({ ...input, result: priceBuild(input) }));
  const comparison = { rows, rateSet, date };
  return [
    documents.createComparisonText(comparison, text),
    readCsv(documents.createComparisonCsv(comparison, text)),
    readSheets(await documents.createComparisonWorkbook(comparison, text)),
  ];
}

export async function exportPricedList() {
  const input = createInput(UK);
  const { rows } = await readPriceList(encodeUtf8(PRICE_LIST_TEXT));
  const terms = { ...createListTerms(input.market), originCountry: 'FR' };
  const pricedList = {
    ...input,
    list: { name: 'Otoño', terms, rows },
    exchangeRates: {},
  };
  return [
    readCsv(
      await documents.createPriceListCsv(pricedList, text, ignoreProgress),
    ),
    readSheets(
      await documents.createPriceListWorkbook(pricedList, text, ignoreProgress),
    ),
  ];
}

export async function exportCustomerSheet() {
  const input = createInput(UK);
  const priceProduct = documents.createProductPricer({
    ...input,
    exchangeRates: {},
  });
  const sheet = documents.createCustomerSheet(
    {
      ...input,
      pricedProducts: [priceProduct({ build: input.build })],
      tierIds: input.market.gpTiers.map(tier => tier.id),
      includesDeals: true,
      includesListPrice: true,
      businessName: 'Viñas & Co',
      customer: '=1+1',
      note: '<b>',
      validUntil: input.date,
    },
    text,
  );
  return [
    documents.createCustomerText(sheet, text),
    readCsv(documents.createCustomerCsv(sheet, text)),
    await documents.createCustomerPdf(sheet, text, ignoreProgress),
    readSheets(
      await documents.createCustomerWorkbook(sheet, text, ignoreProgress),
    ),
  ];
}
