import * as formulaFunctions from '@formulajs/formulajs';
import { read, utils } from 'xlsx';
import calculateWorkbook from 'xlsx-calc';

calculateWorkbook.import_functions(formulaFunctions, { override: true });

export const readWorkbook = bytes =>
  read(bytes, { cellNF: true, cellStyles: true });

export const readSheetRows = sheet => utils.sheet_to_json(sheet, { header: 1 });

export function listFormulaCells(workbook) {
  return Object.values(workbook.Sheets)
    .flatMap(sheet => Object.values(sheet))
    .filter(cell => cell.f);
}

/** Discards every cached value, and evaluates the formulas again. */
export function recalculateWorkbook(workbook) {
  listFormulaCells(workbook).forEach(cell => delete cell.v);
  calculateWorkbook(workbook);
}

/** Returns the cell beside the first label in column A that matches `label`. */
export function findLabelledCell(sheet, label) {
  const isMatch = text =>
    label instanceof RegExp ? label.test(text) : text === label;
  const address = Object.keys(sheet).find(
    key =>
      /^A\d+$/.test(key) &&
      isMatch(sheet[key].v) &&
      sheet[key.replace('A', 'B')],
  );
  return address && sheet[address.replace('A', 'B')];
}

/** Types the price, FX rate, wholesale margin and first GP of `input` into a calculation sheet. */
export function enterInputs(sheet, { build, market }) {
  findLabelledCell(sheet, /^(FOB|Ex-cellars) price/).v = Number(build.price);
  findLabelledCell(sheet, 'Exchange rate').v = Number(build.fxRate);
  // A state's formula can replace the margin and the GP.
  const marginCell = findLabelledCell(sheet, /^Wholesale margin/);
  const gpCell = findLabelledCell(sheet, /^Retail GP/);
  if (marginCell) {
    marginCell.v = Number(
      market.steps.find(step => step.isWholesaleMargin).value,
    );
  }
  if (gpCell) {
    gpCell.v = Number(market.gpTiers[0].gpPercent);
  }
}

/** Returns the values under the "Prices" header of a calculation sheet. */
export function readPrices(sheet) {
  const rows = readSheetRows(sheet);
  const start = rows.findIndex(([label]) => label === 'Prices') + 1;
  const end = rows.findIndex((row, index) => index > start && row.length === 0);
  return rows.slice(start, end).map(([, value]) => value);
}

/** Returns a result's prices in the order of readPrices. */
export function listResultPrices({ casePrice, bottlePrice, tiers, listPrice }) {
  return [
    casePrice,
    bottlePrice,
    ...tiers.map(tier => tier.price),
    listPrice,
  ].map(Number);
}
