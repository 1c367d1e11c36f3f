import { detectDecimalSeparator, findCurrency } from '../cells/amounts';
import { isBareFigure, parsePackCell } from '../cells/packs';
import { findFigureAfterSize } from '../cells/strength';
import { findPack } from '../pack/parsePack';
import { convertBareSize, isStandardSize, parseFigure } from '../pack/sizes';
import { findMedian, findMode, getCell } from '../table/sheet';
import { findPriceUnit, normalizeLabel } from './labels';
import { measureShare } from './profileColumns';
import { SCORERS } from './scoreColumns';

// A typical price below this is not the price of a case of several bottles.
const MIN_CASE_PRICE = 30;
const SIZE_UNIT_BY_FACTOR = { 1: 'ml', 10: 'cl', 1000: 'l' };
const SIZE_UNIT_LABELS = [
  ['ml', /\b(?:ml|cc)\b/],
  ['cl', /\bcl\b/],
  ['oz', /\b(?:oz|ounces?)\b/],
  ['l', /\b(?:l|ltr?|lit(?:re|er|ro|ri)s?)\b/],
];

/** Returns the count that a case price and a bottle price imply, or null when it is no integer. */
export function findImpliedUnits(casePrice, bottlePrice) {
  const ratio = casePrice / bottlePrice;
  const units = Math.round(ratio);
  return units >= 1 && Math.abs(ratio / units - 1) <= 0.01 ? units : null;
}

function isPricePair(caseColumn, bottleColumn) {
  const counts = caseColumn.rowAmounts.map((amount, index) =>
    findImpliedUnits(amount, bottleColumn.rowAmounts[index]),
  );
  return (
    measureShare(counts, Boolean) >= 0.7 &&
    measureShare(counts, count => [3, 6, 12, 24].includes(count)) >= 0.5
  );
}

/** Finds the column that gives the same price for the other unit, case or bottle. */
export function findPairedPrice(priceColumn, profiles) {
  for (const column of profiles) {
    if (SCORERS.price(column) >= 1.5 && !column.tags.has('total')) {
      if (isPricePair(priceColumn, column)) {
        return { index: column.index, priceUnit: 'bottle' };
      }
      if (isPricePair(column, priceColumn)) {
        return { index: column.index, priceUnit: 'case' };
      }
    }
  }
  return null;
}

/** Lists that state a count in trade notation (12/750ml) or a count column quote per case. */
function guessPriceUnit({ name, pack, price, units }) {
  const countedPacks = [pack, name].map(column =>
    (column?.texts ?? [])
      .filter(text => /\d ?[x×*/] ?\d|\d ?c?l ?x|pack|pk/.test(text))
      .map(text => findPack(text).units)
      .filter(Number.isInteger),
  );
  const counts = [
    price.tags.has('european') ? [] : (units?.amounts ?? []),
    ...countedPacks,
  ].find(values => values.length >= price.values.length / 2);
  const isCase =
    counts &&
    (findMedian(counts) === 1 || price.medianAmount >= MIN_CASE_PRICE);
  return isCase ? 'case' : 'bottle';
}

function inferPriceSettings(sheet, headerIndex, columns, profiles) {
  const { price } = columns;
  const pairedPrice = findPairedPrice(price, profiles);
  const unitFromPair = { bottle: 'case', case: 'bottle' }[
    pairedPrice?.priceUnit
  ];
  const statedUnit = unitFromPair ?? findPriceUnit(price.tags);
  const titleText = sheet.rows
    .slice(0, headerIndex ?? 0)
    .flatMap(row => row.cells)
    .join(' ');
  const currencyColumn = profiles.find(
    column => column.currency && column.medianLength <= 3,
  );
  const currencies = [
    price.currency,
    findCurrency(price.label),
    currencyColumn?.currency,
    findCurrency(titleText),
  ].filter(Boolean);
  const bodyRows = sheet.rows.slice(headerIndex ?? 0);
  return {
    ...detectDecimalSeparator(
      bodyRows.map(row => getCell(row.cells, price.index)),
    ),
    priceUnit: statedUnit ?? guessPriceUnit(columns),
    isPriceUnitStated: Boolean(statedUnit),
    pairedPrice,
    cellCurrency: price.currency,
    currency:
      currencies.find(currency => currency !== '$') ?? currencies[0] ?? null,
  };
}

function inferSizeUnit({ label, values }) {
  const factors = values
    .map(cell => String(cell).replace(/^\d+ ?[x×*] ?/i, ''))
    .filter(text => isBareFigure(text) && isStandardSize(convertBareSize(text)))
    .map(text => Math.round(convertBareSize(text) / parseFigure(text)));
  const labelUnit = SIZE_UNIT_LABELS.find(([, pattern]) =>
    pattern.test(normalizeLabel(label)),
  )?.[0];
  return labelUnit ?? SIZE_UNIT_BY_FACTOR[findMode(factors).value] ?? null;
}

function inferStrengthScale({ tags, medianAmount }) {
  if (medianAmount > 0 && medianAmount < 0.8) {
    return 'fraction';
  }
  return tags.has('proof') || medianAmount > 70 ? 'proof' : 'abv';
}

/** In '0.75L 12', 12 can be a count. It is a strength when the column also has figures such as 13.5. */
function detectAbvAfterSize({ texts }) {
  const figures = texts.map(findFigureAfterSize).filter(Boolean);
  const isCount = figure =>
    [1, 3, 6, 12, 24].includes(parsePackCell(figure, { field: 'units' }).units);
  return (
    figures.length >= texts.length / 2 && measureShare(figures, isCount) < 0.5
  );
}

/** Infers how the values of the mapped columns are written. `columns` holds profiles by field. */
export function inferSettings(sheet, headerIndex, columns, profiles) {
  const { abv, name, price } = columns;
  const size = columns.size ?? columns.pack;
  return {
    priceUnit: 'case',
    decimalSeparator: '.',
    currency: null,
    ...(price && inferPriceSettings(sheet, headerIndex, columns, profiles)),
    sizeUnit: size ? inferSizeUnit(size) : null,
    strengthScale: abv ? inferStrengthScale(abv) : 'abv',
    hasAbvAfterSize: Boolean(name) && detectAbvAfterSize(name),
  };
}
