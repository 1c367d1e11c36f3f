import { checkNumber, checkOptionalNumber, createError } from '../checkNumber';
import { LIMITS } from '../constants';

// Percentages of these kinds are divisors or discounts, and must stay below 100.
const SHARE_KINDS = [
  'margin',
  'distributorFee',
  'retailerFee',
  'licenseeDiscount',
];

function getAmountLimits({ kind, unit }) {
  if (unit !== 'percent') {
    return LIMITS.amount;
  }
  return SHARE_KINDS.includes(kind)
    ? LIMITS.marginPercent
    : LIMITS.markupPercent;
}

/** Validates the amount of a step or of a rate override. Returns an error or null. */
export function validateRateAmount(amount, { unit, kind }) {
  return checkNumber('amount', amount, getAmountLimits({ kind, unit }));
}

function checkStep(step, index) {
  if (step.source !== 'user') {
    return null;
  }
  const check = step.isWholesaleMargin ? checkOptionalNumber : checkNumber;
  return check(`steps.${index}.value`, step.value, getAmountLimits(step));
}

export function validateMarket(market) {
  return [
    market.country === 'US' &&
      !market.state &&
      createError('state', 'required'),
    ...market.steps.map(checkStep),
    ...market.gpTiers.map((tier, index) =>
      checkNumber(
        `gpTiers.${index}.gpPercent`,
        tier.gpPercent,
        LIMITS.gpPercent,
      ),
    ),
    checkNumber('onPremMultiple', market.onPremMultiple, LIMITS.onPremMultiple),
  ].filter(Boolean);
}
