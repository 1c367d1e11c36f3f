import { addDays } from '../dates';
import { Decimal } from '../numbers';
import { findSchedule, listScheduleRates } from '../rates';
import { validateBuild } from './builds/validateBuild';
import { createListPricer } from './createListPricer';
import { listMarketScheduleIds } from './markets/marketSchedules';
import { createPlan } from './plan/createPlan';
import { listPlanRates } from './result/badges';

const FX_MOVEMENT = { percent: '5', lowerFactor: '0.95', higherFactor: '1.05' };
const NOTICE_PERIOD_DAYS = 60;

const getPrices = input =>
  createListPricer(input)({ price: input.build.price });

/** Returns the outlet price at an FX rate 5% lower and 5% higher, or null. */
export function getFxSensitivity(input) {
  const { build, market } = input;
  if (
    build.buyCurrency === market.currency ||
    validateBuild(build, market).length > 0
  ) {
    return null;
  }
  const [lower, higher] = [
    FX_MOVEMENT.lowerFactor,
    FX_MOVEMENT.higherFactor,
  ].map(factor => {
    const fxRate = new Decimal(build.fxRate).times(factor).toFixed();
    return {
      fxRate,
      price: getPrices({ ...input, build: { ...build, fxRate } }).outletPrice,
    };
  });
  return lower.price && higher.price
    ? { percent: FX_MOVEMENT.percent, lower, higher }
    : null;
}

function listChangeDates({ market, rateSet, date }) {
  const lastDate = addDays(date, NOTICE_PERIOD_DAYS);
  const dates = listMarketScheduleIds(market, rateSet)
    .flatMap(scheduleId => listScheduleRates(rateSet, scheduleId))
    .map(rate => rate.effectiveFrom)
    .filter(startDate => startDate > date && startDate <= lastDate);
  return Array.from(new Set(dates)).sort();
}

/** Returns the schedules that charge the build a new amount from `date`. */
function listChangedSchedules(input, date) {
  const getKey = rate =>
    [rate.scheduleId, rate.component, Number(rate.amount), rate.unit].join();
  const previousKeys = listPlanRates(
    createPlan({ ...input, date: addDays(date, -1) }),
  ).map(getKey);
  const scheduleIds = listPlanRates(createPlan({ ...input, date }))
    .filter(rate => !previousKeys.includes(getKey(rate)))
    .map(rate => rate.scheduleId);
  return Array.from(new Set(scheduleIds), scheduleId =>
    findSchedule(input.rateSet, scheduleId),
  );
}

/** Returns the rate changes that reach the build within 60 days, each with the price after it. */
export function getUpcomingChanges(input) {
  const dates = listChangeDates(input);
  const current = dates.length > 0 && getPrices(input);
  if (!current.ok) {
    return [];
  }
  return dates.flatMap(date => {
    const schedules = listChangedSchedules(input, date);
    const changed = getPrices({ ...input, date });
    return schedules.length > 0 && changed.ok
      ? [
          {
            date,
            schedules,
            currentPrice: current.outletPrice,
            price: changed.outletPrice,
            casePrice: changed.casePrice,
          },
        ]
      : [];
  });
}
