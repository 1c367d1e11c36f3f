import { Decimal, roundToCents } from '../../numbers';
import { decimalArithmetic as math } from '../arithmetic/decimalArithmetic';
import { takePercent, toLitres } from '../model/operationHelpers';
import { listRateBadges, toAppliedRate } from './badges';

function calculateTax(rate, price, build) {
  return rate.unit === 'percent'
    ? takePercent(math, price, new Decimal(rate.amount))
    : toLitres(math, new Decimal(build.sizeMl)).times(rate.amount);
}

/** Returns the liquor taxes added at checkout to one bottle at `price`, or null. */
export function priceCheckout(
  { retailTax, retailVolumeTax },
  price,
  { build, date },
) {
  const taxes = [retailTax, retailVolumeTax]
    .filter(Boolean)
    .map(({ schedule, rate }) => ({
      rateId: schedule.id,
      kind: schedule.kind,
      country: schedule.country,
      state: schedule.state,
      amount: roundToCents(calculateTax(rate, price, build)),
      badge: listRateBadges([rate], date)[0] ?? null,
      rates: [toAppliedRate(rate, date)],
    }));
  if (taxes.length === 0) {
    return null;
  }
  return {
    taxes,
    total: taxes
      .reduce((total, tax) => total.plus(tax.amount), price)
      .toFixed(2),
  };
}
