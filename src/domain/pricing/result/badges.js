import { isOutOfDate } from '../../rates';
import { ESTIMATE_STATES } from '../jurisdictions';

const BADGES_BY_SEVERITY = ['estimate', 'outOfDate', 'unverified'];

const BADGE_TESTS = {
  estimate: rate => rate.estimate,
  outOfDate: isOutOfDate,
  unverified: rate => !rate.verified && rate.sourceKind !== 'user',
};

/** Returns the badges of `rates`, the most severe first. */
export function listRateBadges(rates, date) {
  return BADGES_BY_SEVERITY.filter(badge =>
    rates.some(rate => BADGE_TESTS[badge](rate, date)),
  );
}

export const isNonZero = rate => Number(rate.amount) !== 0;

export function toAppliedRate(rate, date) {
  return {
    ...rate,
    isOutOfDate: isOutOfDate(rate, date),
    isOverride: rate.sourceKind === 'user',
  };
}

/** Returns the rates that the plan's prices depend on. Taxes at checkout are outside those prices. */
export function listPlanRates({ steps, control, retail }) {
  const { retailerFee, vat, gst, minimumPrice } = retail;
  const singleRates = [retailerFee, vat, gst, minimumPrice].concat(
    control ? Object.values(control.constants) : [],
  );
  return steps
    .flatMap(step => step.rates)
    .concat(singleRates.filter(Boolean).map(planned => planned.rate));
}

/** A result is as reliable as its least reliable non-zero rate. */
export function listResultBadges(plan, { market, date }) {
  const badges = listRateBadges(listPlanRates(plan).filter(isNonZero), date);
  return ESTIMATE_STATES.includes(market.state) && !badges.includes('estimate')
    ? ['estimate', ...badges]
    : badges;
}
