import {
  listControlInputs,
  resetRateOverride,
  setRateOverride,
  validateMarket,
  validateRateAmount,
} from '../../domain/pricing';

/** Identifies an item of listControlInputs, in React keys and error fields. */
export function getControlField({ schedule, build }) {
  return `control.${schedule.id}.${build.category}`;
}

/** Sets the user's `amount` for `controlInput`; null restores the default. */
export function setControlAmount(market, controlInput, amount, context) {
  const { schedule, unit, build } = controlInput;
  const rateId = schedule.id;
  return amount === null
    ? resetRateOverride(market, { rateId, build })
    : setRateOverride(market, { rateId, amount, unit, build, ...context });
}

function validateControlInput(controlInput) {
  const { amount, unit, schedule } = controlInput;
  const error =
    amount !== null &&
    validateRateAmount(amount, { unit, kind: schedule.kind });
  return error ? [{ ...error, field: getControlField(controlInput) }] : [];
}

/** Returns the errors of validateMarket and those of the control-state inputs. */
export function validateMarketForm(market, rateSet) {
  return [
    ...validateMarket(market),
    ...listControlInputs(market, rateSet).flatMap(validateControlInput),
  ];
}
