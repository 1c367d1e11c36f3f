import {
  findSchedule,
  listScheduleRates,
  listSchedules,
  STEP_SCHEDULE_KINDS,
} from '../../rates';
import { STEP_SCHEDULE_RULES } from '../stepScheduleRules';
import { createStep, insertStep } from './marketSteps';

const followsMargin = kind => STEP_SCHEDULE_RULES[kind].followsMargin;

const DEFAULT_STEP_ORDER = [
  'freight',
  ...STEP_SCHEDULE_KINDS.filter(kind => !followsMargin(kind)),
  'depletion',
  'margin',
  ...STEP_SCHEDULE_KINDS.filter(followsMargin),
];

/** Returns the step's index in the default order, or -1 for a step that the user added. */
function getDefaultRank(step, rateSet) {
  if (step.source === 'user' && !step.isWholesaleMargin) {
    return -1;
  }
  return DEFAULT_STEP_ORDER.indexOf(
    step.rateId ? findSchedule(rateSet, step.rateId)?.kind : step.kind,
  );
}

/** Inserts as late as the default order allows, which keeps an importer's margin before state taxes. */
function findInsertionIndex(steps, schedule, rateSet) {
  const rank = DEFAULT_STEP_ORDER.indexOf(schedule.kind);
  const ranks = steps.map(step => getDefaultRank(step, rateSet));
  const lastEarlierIndex = ranks
    .map(other => other !== -1 && other <= rank)
    .lastIndexOf(true);
  const laterIndex = ranks.findIndex(
    (other, index) => index > lastEarlierIndex && other > rank,
  );
  return laterIndex === -1 ? steps.length : laterIndex;
}

export const isStepSchedule = schedule => schedule.kind in STEP_SCHEDULE_RULES;

export const hasScheduleStep = (market, rateId) =>
  market.steps.some(step => step.rateId === rateId);

/** Returns true when the schedule has a row that needs no option but those in `optionIds`. */
export function hasActiveRates(schedule, rateSet, optionIds = []) {
  return listScheduleRates(rateSet, schedule.id).some(
    rate => !rate.optionId || optionIds.includes(rate.optionId),
  );
}

export function applySchedule(market, { rateId, rateSet }) {
  const schedule = findSchedule(rateSet, rateId);
  if (
    !schedule ||
    !isStepSchedule(schedule) ||
    hasScheduleStep(market, rateId)
  ) {
    return market;
  }
  const step = createStep({
    id: rateId,
    source: 'rate',
    kind: STEP_SCHEDULE_RULES[schedule.kind].stepKind,
    rateId,
  });
  return insertStep(
    market,
    step,
    findInsertionIndex(market.steps, schedule, rateSet),
  );
}

export function removeSchedule(market, rateId) {
  return {
    ...market,
    steps: market.steps.filter(step => step.rateId !== rateId),
  };
}

export function applySchedules(market, schedules, rateSet) {
  return schedules.reduce(
    (updated, schedule) =>
      applySchedule(updated, { rateId: schedule.id, rateSet }),
    market,
  );
}

export function listDefaultSchedules(market, rateSet) {
  return listSchedules(rateSet, market).filter(schedule =>
    hasActiveRates(schedule, rateSet),
  );
}

export function applyDefaultRates(market, rateSet) {
  return applySchedules(market, listDefaultSchedules(market, rateSet), rateSet);
}

export function listOptionSchedules(market, optionId, rateSet) {
  return listSchedules(rateSet, market).filter(schedule =>
    listScheduleRates(rateSet, schedule.id).some(
      rate => rate.optionId === optionId,
    ),
  );
}

function enableRateOption(market, optionId, rateSet) {
  const findGroup = id =>
    rateSet.options.find(option => option.id === id)?.group ?? id;
  const otherIds = market.rateOptionIds.filter(
    id => findGroup(id) !== findGroup(optionId),
  );
  return applySchedules(
    { ...market, rateOptionIds: [...otherIds, optionId] },
    listOptionSchedules(market, optionId, rateSet),
    rateSet,
  );
}

function disableRateOption(market, optionId, rateSet) {
  const rateOptionIds = market.rateOptionIds.filter(id => id !== optionId);
  return listOptionSchedules(market, optionId, rateSet)
    .filter(schedule => !hasActiveRates(schedule, rateSet, rateOptionIds))
    .reduce((updated, schedule) => removeSchedule(updated, schedule.id), {
      ...market,
      rateOptionIds,
    });
}

/** Switches an optional rate. The options of one group exclude each other. */
export function setRateOption(market, { optionId, isEnabled, rateSet }) {
  return isEnabled
    ? enableRateOption(market, optionId, rateSet)
    : disableRateOption(market, optionId, rateSet);
}

export function listMarketScheduleIds(market, rateSet) {
  return listSchedules(rateSet, market)
    .filter(
      schedule =>
        !isStepSchedule(schedule) || hasScheduleStep(market, schedule.id),
    )
    .map(schedule => schedule.id);
}
