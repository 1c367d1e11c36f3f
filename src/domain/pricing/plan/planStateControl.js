import { CONTROL_SCHEDULE_KINDS, listSchedules } from '../../rates';
import {
  createMissingRateError,
  createUserRate,
  resolveRates,
  selectOfficialRates,
} from './resolveRates';

/** Returns the markup schedule under which the state prices the build, if it does. */
function findMarkupSchedule(input) {
  if (input.market.stateType !== 'control' || input.market.costIncludesExcise) {
    return undefined;
  }
  return listSchedules(input.rateSet, input.market).find(
    schedule =>
      (schedule.kind === 'controlMarkup' || schedule.kind === 'stateMarkup') &&
      selectOfficialRates(schedule, input)?.length > 0,
  );
}

export function needsControlFormula(input) {
  return findMarkupSchedule(input)?.kind === 'controlMarkup';
}

export const isControlSchedule = schedule =>
  CONTROL_SCHEDULE_KINDS.includes(schedule.kind);

/**
 * Returns `{ hasFormula, constants, errors }` when the state prices the build,
 * and otherwise null. `constants` maps a schedule kind to `{ schedule, rate }`.
 */
export function planStateControl(input) {
  const markupSchedule = findMarkupSchedule(input);
  if (!markupSchedule) {
    return null;
  }
  const { build, market, rateSet } = input;
  const hasFormula = markupSchedule.kind === 'controlMarkup';
  const schedules = hasFormula
    ? listSchedules(rateSet, market).filter(
        schedule =>
          isControlSchedule(schedule) && schedule.kind !== 'stateMarkup',
      )
    : [markupSchedule];
  const constants = {};
  const errors = [];
  schedules.forEach(schedule => {
    const rate = resolveRates(schedule, input)?.[0];
    if (!rate) {
      errors.push(
        createMissingRateError(
          hasFormula ? 'missingControlInput' : 'missingStateMarkup',
          schedule,
          build,
        ),
      );
    }
    // The error blocks the price. The zero lets the rate picker cost the other rows.
    constants[schedule.kind] = {
      schedule,
      rate:
        rate ??
        createUserRate(schedule, { amount: '0', unit: schedule.unit }, market),
    };
  });
  return { hasFormula, constants, errors };
}
