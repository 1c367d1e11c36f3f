import { Decimal } from '../../numbers';

/** Returns what consecutive `resultSteps` add to the subtotal together. */
export function getStepsChange(resultSteps) {
  const { output } = resultSteps[resultSteps.length - 1];
  return new Decimal(output).minus(resultSteps[0].input).toFixed();
}

/** Returns a solved `value` less `currentValue`, or null without the latter. */
export function getSolutionChange({ value, currentValue }) {
  return typeof currentValue === 'string'
    ? new Decimal(value).minus(currentValue).toFixed()
    : null;
}
