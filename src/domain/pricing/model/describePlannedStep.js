import { createScheduleLabel } from './inputCells';

const GROUPS_BY_STEP_KIND = {
  freight: 'freight',
  duty: 'tax',
  excise: 'tax',
  tax: 'tax',
  markup: 'distributor',
  margin: 'distributor',
  depletion: 'product',
};

export function createStepLabel(step) {
  const key =
    step.isWholesaleMargin && step.kind === 'margin'
      ? 'pricing.labels.wholesaleMargin'
      : `pricing.stepKinds.${step.kind}`;
  return { key, name: step.name };
}

/** Returns the description, for a chain, of one rate of a planned step. */
export function describePlannedStep({ step, schedule, skippedBecause }, rate) {
  return {
    id: rate?.component
      ? `step.${step.id}.${rate.component}`
      : `step.${step.id}`,
    stepId: step.id,
    label: schedule ? createScheduleLabel(schedule) : createStepLabel(step),
    group: GROUPS_BY_STEP_KIND[step.kind],
    rateId: step.rateId,
    rates: rate ? [rate] : [],
    skippedBecause,
  };
}
