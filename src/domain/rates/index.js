export { assembleRateSet } from './assembleRateSet';
export { getBandKey, truncateAbv } from './bands';
export { bundledRateSet } from './bundledRateSet';
export {
  isDomesticOrigin,
  MARKET_CURRENCIES,
  normalizeOrigin,
} from './countries';
export { findOverlaps } from './findOverlaps';
export { RateSetSchema } from './rateSetSchema';
export {
  findSchedule,
  isInJurisdiction,
  listScheduleRates,
  listSchedules,
} from './scheduleIndex';
export {
  CONTROL_SCHEDULE_KINDS,
  RATE_UNITS,
  RETAIL_SCHEDULE_KINDS,
  SCHEDULE_KINDS,
  STEP_SCHEDULE_KINDS,
} from './scheduleKinds';
export { isOutOfDate, selectRates } from './selectRates';
