import { listDefaultSchedules } from '../markets/marketSchedules';
import { getSkipReason } from '../plan/createPlan';
import { resolveRates } from '../plan/resolveRates';
import { STEP_SCHEDULE_RULES } from '../stepScheduleRules';
import { listPlanRates } from './badges';

function getPriceNotice(sale, { state, currency }) {
  if (sale.isStatePrice) {
    return {
      code: sale.isMinimumPrice ? 'stateMinimumPrice' : 'statePrice',
      params: { state },
    };
  }
  return (
    sale.isMinimumPrice && {
      code: 'minimumPrice',
      params: { price: sale.price, currency },
    }
  );
}

/** Returns a default schedule that would charge the build but is not a step of its market. */
function findOmittedSchedule(plan, input) {
  const { market, rateSet } = input;
  return listDefaultSchedules(market, rateSet).find(
    schedule =>
      STEP_SCHEDULE_RULES[schedule.kind] &&
      !market.steps.some(step => step.rateId === schedule.id) &&
      !getSkipReason(schedule, input, plan.control) &&
      resolveRates(schedule, input)?.some(rate => Number(rate.amount) > 0),
  );
}

/** `sale` is the first tier or the list price, whichever the build's outlet shows. */
export function listNotices(plan, sale, input) {
  const { build, market, date } = input;
  const omittedSchedule = findOmittedSchedule(plan, input);
  const prohibition = listPlanRates(plan).find(
    rate => rate.importProhibitedFrom <= date,
  );
  return [
    prohibition && {
      code: 'importProhibited',
      params: {
        originCountry: build.originCountry,
        date: prohibition.importProhibitedFrom,
      },
    },
    build.mode === 'direct' &&
      market.costIncludesExcise && {
        code: 'exciseSkippedAtOrigin',
        params: {},
      },
    omittedSchedule && {
      code: 'scheduleOmitted',
      params: { schedule: omittedSchedule },
    },
    getPriceNotice(sale, market),
  ].filter(Boolean);
}
