import {
  describeRateAmount,
  describeRateOption,
  describeSchedule,
} from '../../domain/pricing';
import { joinDetails } from '../../domain/text';

export function describeRowTitle({ schedule, option }, text) {
  return option
    ? describeRateOption(option, text)
    : describeSchedule(schedule, text);
}

/** Returns the amounts that stack in the row, or the reason that it has none. */
export function describeRowAmount(row, text) {
  if (row.rates.length === 0) {
    return text.t(`rates.noAmount.${row.status}`);
  }
  return row.rates.map(rate => describeRateAmount(rate, text)).join(' + ');
}

export function describeRowCost({ costPerCase }, currency, { format }) {
  return costPerCase === null
    ? null
    : format.formatMoney(costPerCase, currency);
}

/** Returns the case that costs are quoted for: 'Wine · 12 × 750 ml · 12.5%'. */
export function describeCase({ category, units, sizeMl, abv }, { t, format }) {
  const hasPack = Number.isInteger(units) && Number.isInteger(sizeMl);
  return joinDetails([
    t(`product.category.${category}`),
    hasPack && format.formatPack({ units, sizeMl }),
    typeof abv === 'string' && format.formatPercent(abv),
  ]);
}

export function describeJurisdiction({ country, state }, { t }) {
  return t(state ? `regions.${state}` : `countries.${country}`);
}
