import {
  listControlInputs,
  resetRateOverride,
  setRateOverride,
  validateMarket,
  validateRateAmount,
} from '../../domain/pricing';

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
  return error ? [{ ...error, field: controlInput.id }] : [];
}

/** Returns the errors of validateMarket and, by `id`, of the control inputs. */
export function validateMarketForm(market, { rateSet, date }) {
  return [
    ...validateMarket(market),
    ...listControlInputs(market, rateSet, date).flatMap(validateControlInput),
  ];
}
