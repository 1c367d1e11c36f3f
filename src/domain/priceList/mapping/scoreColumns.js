import { findCountry } from '../cells/countries';
import { isBareFigure, parsePackCell } from '../cells/packs';
import { findTypeInClass } from '../cells/productTypes';
import { parseStrength } from '../cells/strength';
import { isStandardSize } from '../pack/sizes';
import {
  findLabelTags,
  findPriceUnit,
  hasAnyTag,
  isPriceLabel,
} from './labels';
import { measureShare } from './profileColumns';

// Each function scores one column for one field. A score of 0 or less rules the column out.

const USUAL_COUNTS = [1, 2, 3, 4, 6, 8, 9, 10, 12, 15, 18, 20, 24, 30, 36, 48];
const FULL_CASE_COUNTS = [6, 12, 24];
const VINTAGE = /^(?:(?:19|20)\d\d|n\.?v\.?|mv|s\.?a\.?)$/;
const MAX_PACK_TEXT_LENGTH = 20;
const NON_PRICE_TAGS = [
  'code',
  'stock',
  'vintage',
  'size',
  'abv',
  'pack',
  'detail',
  'tax',
  'total',
  'adjustment',
];
const NON_NAME_TAGS = [
  'producer',
  'type',
  'country',
  'detail',
  'code',
  'pack',
  'size',
];

const sumWeights = (tags, weights) =>
  Object.entries(weights).reduce(
    (sum, [tag, weight]) => sum + (tags.has(tag) ? weight : 0),
    0,
  );
const isUnknown = column => column.tags.size === 0;
const isVintageColumn = ({ texts }) =>
  measureShare(texts, text => VINTAGE.test(text)) >= 0.8;
const measureCounts = ({ amounts }, counts) =>
  measureShare(amounts, amount => counts.includes(amount));
const measurePacks = ({ values }, field, predicate) =>
  measureShare(values, cell => predicate(parsePackCell(cell, { field }), cell));
const measureStandardSizes = column =>
  measurePacks(column, 'size', pack =>
    isStandardSize(pack.sizeMl ?? pack.nominalSizeMl),
  );

function scorePriceLabel(tags) {
  const isRetail = tags.has('retail') && !tags.has('cost');
  return (
    sumWeights(tags, {
      cost: 3,
      net: 1,
      gross: -1,
      tax: tags.has('net') ? 0 : -1,
    }) +
    sumWeights(tags, {
      adjustment: -1.5,
      previous: -2,
      perLitre: -4,
      total: -4,
      code: -4,
    }) +
    (isRetail ? 2.5 : 5)
  );
}

function scorePriceValues(column) {
  const { amounts, currency, texts, medianAmount } = column;
  if (currency) {
    return 3;
  }
  const isCode =
    medianAmount >= 1000 &&
    texts.every(
      text => /^\d+$/.test(text) && text.length === texts[0].length,
    ) &&
    measureShare(amounts, amount => amount % 10 === 0) < 0.5;
  const isRowCounter =
    amounts.length > 2 &&
    amounts.every((amount, index) => amount === amounts[0] + index);
  if (isCode || isRowCounter || isVintageColumn(column)) {
    return 0;
  }
  const centsShare = measureShare(texts, text => /[.,]\d\d$/.test(text));
  const otherFieldShare = Math.max(
    measureCounts(column, USUAL_COUNTS),
    measureStandardSizes(column),
  );
  return (
    1 +
    centsShare +
    column.distinctShare / 2 -
    otherFieldShare * (0.95 + centsShare)
  );
}

function scorePrice(column) {
  const { amountShare, amounts, filledShare, tags } = column;
  const isLabelled = isPriceLabel(tags);
  if (amountShare < (isLabelled ? 0.2 : 0.6)) {
    return 0;
  }
  const coverage = filledShare * measureShare(amounts, amount => amount > 0);
  const coverageFactor = coverage >= 0.7 ? 1 : coverage;
  if (isLabelled) {
    return scorePriceLabel(tags) * coverageFactor;
  }
  if (hasAnyTag(tags, NON_PRICE_TAGS)) {
    return 0;
  }
  const labelScore = findPriceUnit(tags) ? 0.5 : 0;
  const valueScore = scorePriceValues(column);
  return valueScore && (valueScore + labelScore) * coverageFactor;
}

function scoreName(column) {
  const { tags, texts, medianLength } = column;
  if (measureShare(texts, text => /[a-z]{3}|[^ -~]{2}/.test(text)) < 0.6) {
    return 0;
  }
  const labelScore = hasAnyTag(tags, NON_NAME_TAGS)
    ? sumWeights(tags, { producer: 0.5 })
    : 1.5 + sumWeights(tags, { name: 1.5, product: 1.5 });
  const isProse = medianLength > 100;
  const isPackText =
    medianLength <= MAX_PACK_TEXT_LENGTH &&
    measurePacks(column, 'pack', pack => pack.units || pack.sizeMl) > 0.8;
  const isCode = measureShare(texts, text => /^\S*\d\S*$/.test(text)) > 0.6;
  const valueScore = 2 * column.distinctShare + Math.min(medianLength, 30) / 20;
  const isTranslation =
    measureShare(texts, text => /[a-z]{3}/.test(text)) < 0.5;
  const factor =
    isProse || isCode || isTranslation || (isPackText && labelScore < 3)
      ? 0.3
      : 1;
  return (labelScore + valueScore) * column.filledShare * factor;
}

function scorePack(column) {
  const hasLabel = hasAnyTag(column.tags, ['pack', 'size']);
  const countShare = measurePacks(
    column,
    'pack',
    (pack, cell) => pack.units && !isBareFigure(cell),
  );
  const isShort = column.medianLength <= MAX_PACK_TEXT_LENGTH;
  const isPack = hasLabel ? countShare >= 0.1 : isShort && countShare >= 0.6;
  return isPack && !column.tags.has('stock') && !column.tags.has('code')
    ? countShare * column.filledShare + (hasLabel ? 1 : 0) + (isShort ? 1 : 0)
    : 0;
}

function scoreUnits(column) {
  const { amountShare, tags } = column;
  if (amountShare < 0.6 || tags.has('inner') || isPriceLabel(tags)) {
    return 0;
  }
  const fullCaseShare = measureCounts(column, FULL_CASE_COUNTS);
  if (tags.has('pack')) {
    return measureCounts(column, USUAL_COUNTS) >= 0.6 ? 1 + fullCaseShare : 0;
  }
  const isCandidate =
    isUnknown(column) || (tags.size === 1 && findPriceUnit(tags));
  return isCandidate && fullCaseShare >= 0.8 ? fullCaseShare / 2 : 0;
}

function scoreSize(column) {
  const { tags } = column;
  if (isPriceLabel(tags) || hasAnyTag(tags, ['stock', 'total', 'code'])) {
    return 0;
  }
  const sizeShare = measureStandardSizes(column);
  if (tags.has('size')) {
    // 'Vol.' heads both volumes and strengths, and 'Case size' a count.
    const isShared = hasAnyTag(tags, ['abv', 'pack']);
    return isShared && sizeShare < 0.5
      ? 0
      : (1 + sizeShare) * column.filledShare;
  }
  const isCandidate =
    (isUnknown(column) || hasAnyTag(tags, ['pack', 'perBottle'])) &&
    column.medianLength <= MAX_PACK_TEXT_LENGTH &&
    column.medianAmount !== 1;
  return isCandidate && sizeShare >= 0.8 ? sizeShare * column.filledShare : 0;
}

function scoreAbv({ label, tags, texts }) {
  const strengths = texts.map(text =>
    Number(parseStrength(text, 'abv') ?? NaN),
  );
  if (
    tags.has('abv') &&
    !isPriceLabel(tags) &&
    !hasAnyTag(tags, ['stock', 'total'])
  ) {
    // Unreadable figures stay mapped, so that they are reported and not replaced by a default.
    const hasFigures = measureShare(texts, text => /\d/.test(text)) >= 0.5;
    return hasFigures
      ? 1 +
          measureShare(strengths, Number.isFinite) -
          (tags.has('proof') ? 0.1 : 0)
      : 0;
  }
  // Without a label, only percentages in the half steps of a wine or spirit label count.
  const isCandidate =
    /^[%°]$/.test(label) ||
    (label === '' && measureShare(texts, text => /[%°]/.test(text)) >= 0.8);
  const share = measureShare(
    strengths,
    abv => abv >= 5 && abv <= 70 && Number.isInteger(abv * 2),
  );
  return isCandidate && share >= 0.7 ? share : 0;
}

function scoreType(column) {
  const types = column.texts.map(findTypeInClass);
  const share = measureShare(types, Boolean) * column.filledShare;
  const isCandidate = column.tags.has('type')
    ? share >= 0.2
    : isUnknown(column) && share >= 0.8 && column.distinctShare <= 0.5;
  // Among several class columns, the one that tells most types apart is the most useful.
  return isCandidate ? share + new Set(types).size / 10 : 0;
}

function scoreOrigin(column) {
  const share = measureShare(column.texts, findCountry);
  if (column.tags.has('country')) {
    return 1 + share;
  }
  const isCandidate = isUnknown(column) || column.tags.has('detail');
  return isCandidate && share >= 0.8 && column.medianLength <= 24 ? share : 0;
}

const scoreProducer = ({ tags, amountShare, filledShare }) =>
  tags.has('producer') && !tags.has('code') && amountShare < 0.5
    ? filledShare
    : 0;

const scoreVintage = column =>
  (column.tags.has('vintage') || isUnknown(column)) &&
  !/\blist/i.test(column.label) &&
  isVintageColumn(column)
    ? column.filledShare
    : 0;

/** A column that says for each row whether its price is for a case or a bottle. */
function scorePriceUnit({ label, texts }) {
  const isLabelled =
    /^(?:(?:price[ds]? )?(?:per|unit|basis)|uom|sold (?:by|as))$/i.test(label);
  const share = measureShare(texts, text => findPriceUnit(findLabelTags(text)));
  const isSuffix =
    measureShare(texts, text => /^(?:\/|per )/.test(text)) >= 0.8;
  return (isLabelled || isSuffix) && share >= 0.8 ? share : 0;
}

/** The mappable fields, in the order in which they claim a column. */
export const SCORERS = {
  price: scorePrice,
  name: scoreName,
  priceUnit: scorePriceUnit,
  pack: scorePack,
  size: scoreSize,
  units: scoreUnits,
  abv: scoreAbv,
  type: scoreType,
  origin: scoreOrigin,
  producer: scoreProducer,
  vintage: scoreVintage,
};
