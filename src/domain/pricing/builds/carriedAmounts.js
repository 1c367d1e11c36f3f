import { Decimal, isDecimalText, roundToCents } from '../../numbers';
import { findExchangeRate, getPurchaseRate } from './exchangeRates';

/*
 * Freight, depletion and deal discounts are in the market's currency. When that
 * currency changes, a carried amount records what the user typed, so that it
 * can be converted again without loss, or later, once an FX rate is known.
 * It is obsolete as soon as the field differs from its `convertedAmount`.
 */

const isCurrent = (value, carried) =>
  Boolean(carried) && value === carried.convertedAmount;

export const isAwaitingConversion = (value, carried) =>
  value === null && isCurrent(value, carried);

/** Applies `update({ value, carried })` to each amount in the market's currency. */
function mapAmounts(build, update) {
  const freight = update({
    value: build.freightPerCase,
    carried: build.carriedFreight,
  });
  const depletion = update({
    value: build.depletionPerCase,
    carried: build.carriedDepletion,
  });
  return {
    ...build,
    freightPerCase: freight.value,
    carriedFreight: freight.carried,
    depletionPerCase: depletion.value,
    carriedDepletion: depletion.carried,
    deals: build.deals.map(deal => {
      const discount = update({
        value: deal.discountPerCase,
        carried: deal.carriedDiscount,
      });
      return {
        ...deal,
        discountPerCase: discount.value,
        carriedDiscount: discount.carried,
      };
    }),
  };
}

/** Converts through the purchase currency, whose rate is known on both sides. */
function convertAtPurchaseRates(carried, build) {
  const purchaseRate = getPurchaseRate(build);
  if (purchaseRate === null) {
    return null;
  }
  const converted = new Decimal(carried.amount).times(purchaseRate);
  if (carried.currency === build.buyCurrency) {
    return roundToCents(converted);
  }
  return carried.fxRate !== null && carried.buyCurrency === build.buyCurrency
    ? roundToCents(converted.dividedBy(carried.fxRate))
    : null;
}

function convertAtRememberedRate(carried, build, exchangeRates) {
  const remembered = findExchangeRate(
    exchangeRates,
    carried.currency,
    build.marketCurrency,
  );
  return (
    remembered &&
    roundToCents(new Decimal(carried.amount).times(remembered.rate))
  );
}

function convertAmount(carried, build, exchangeRates) {
  if (carried.currency === build.marketCurrency) {
    return { value: carried.amount, carried: null };
  }
  const valueAtFxRate = convertAtPurchaseRates(carried, build);
  const value =
    valueAtFxRate ?? convertAtRememberedRate(carried, build, exchangeRates);
  return {
    value,
    carried: {
      ...carried,
      convertedAmount: value,
      followsFxRate: value === valueAtFxRate,
    },
  };
}

/** Converts the amounts of `movedBuild` from the market currency of `previousBuild`. */
export function convertAmounts(movedBuild, previousBuild, exchangeRates) {
  return mapAmounts(movedBuild, ({ value, carried }) => {
    if (isCurrent(value, carried)) {
      return convertAmount(carried, movedBuild, exchangeRates);
    }
    if (!isDecimalText(value) || Number(value) === 0) {
      return { value, carried: null };
    }
    const original = {
      amount: value,
      currency: previousBuild.marketCurrency,
      buyCurrency: previousBuild.buyCurrency,
      fxRate: getPurchaseRate(previousBuild),
    };
    return convertAmount(original, movedBuild, exchangeRates);
  });
}

/**
 * Follows a change of purchase currency. A converted amount becomes final, and
 * one that had no rate is converted if the build or `exchangeRates` now has one.
 */
export function convertPendingAmounts(build, exchangeRates) {
  return mapAmounts(build, ({ value, carried }) =>
    isAwaitingConversion(value, carried)
      ? convertAmount(carried, build, exchangeRates)
      : { value, carried: null },
  );
}

/** Reconverts the amounts that depend on the FX rate, so that correcting the rate corrects them. */
export function reconvertAmounts(build) {
  return mapAmounts(build, ({ value, carried }) => {
    if (!isCurrent(value, carried) || !carried.followsFxRate) {
      return { value, carried };
    }
    const convertedAmount = convertAtPurchaseRates(carried, build);
    return { value: convertedAmount, carried: { ...carried, convertedAmount } };
  });
}

/** Drops the record of each edited amount, so that clearing the field cannot revive it. */
export function dropObsoleteAmounts(build) {
  return mapAmounts(build, ({ value, carried }) => ({
    value,
    carried: isCurrent(value, carried) ? carried : null,
  }));
}
