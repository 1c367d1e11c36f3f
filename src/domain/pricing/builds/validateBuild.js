import { checkNumber, checkOptionalNumber, createError } from '../checkNumber';
import { LIMITS } from '../constants';
import { isAwaitingConversion } from './carriedAmounts';

function checkFxRate(build, market) {
  // The FX rate and the per-case amounts belong to build.marketCurrency.
  if (build.marketCurrency && build.marketCurrency !== market.currency) {
    return createError('fxRate', 'required');
  }
  return build.buyCurrency === market.currency
    ? null
    : checkNumber('fxRate', build.fxRate, LIMITS.fxRate);
}

function checkCarriedAmount(field, value, carried) {
  return isAwaitingConversion(value, carried)
    ? createError(field, 'unconvertedAmount', {
        amount: carried.amount,
        currency: carried.currency,
      })
    : checkOptionalNumber(field, value, LIMITS.amount);
}

/** Validates the fields that select a rate. */
export function validateProduct(build) {
  return [
    checkNumber('units', build.units, LIMITS.units),
    checkNumber('sizeMl', build.sizeMl, LIMITS.sizeMl),
    checkNumber('abv', build.abv, LIMITS.abv),
  ].filter(Boolean);
}

export const checkPrice = price => checkNumber('price', price, LIMITS.price);

export const checkServingMl = build =>
  checkOptionalNumber('servingMl', build.servingMl, LIMITS.servingMl);

/** Validates each field that the build's basis, currency, mode and outlet use. */
export function validateBuild(build, market) {
  return [
    checkPrice(build.price),
    checkFxRate(build, market),
    build.buyCurrency !== market.currency &&
      checkOptionalNumber(
        'fxBufferPercent',
        build.fxBufferPercent,
        LIMITS.fxBufferPercent,
      ),
    build.basis === 'EXW' &&
      checkOptionalNumber('freightToPort', build.freightToPort, LIMITS.amount),
    ...build.discounts.map((discount, index) =>
      checkOptionalNumber(`discounts.${index}`, discount, LIMITS.discount),
    ),
    ...validateProduct(build),
    build.mode === 'direct' &&
      !build.originCountry &&
      createError('originCountry', 'required'),
    checkCarriedAmount(
      'freightPerCase',
      build.freightPerCase,
      build.carriedFreight,
    ),
    checkCarriedAmount(
      'depletionPerCase',
      build.depletionPerCase,
      build.carriedDepletion,
    ),
    build.outlet === 'list' && checkServingMl(build),
  ].filter(Boolean);
}

export function validateDeal(deal, index) {
  const discountField = `deals.${index}.discountPerCase`;
  return [
    checkNumber(`deals.${index}.minCases`, deal.minCases, LIMITS.minCases),
    checkCarriedAmount(
      discountField,
      deal.discountPerCase,
      deal.carriedDiscount,
    ) ?? checkNumber(discountField, deal.discountPerCase, LIMITS.amount),
  ].filter(Boolean);
}
