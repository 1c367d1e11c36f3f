import { nanoid } from 'nanoid/non-secure';
import { Decimal, isDecimalText } from '../../numbers';
import { STEP_UNITS } from '../constants';

export function createStep(fields) {
  return {
    id: fields.id ?? nanoid(),
    source: fields.source ?? 'user',
    kind: fields.kind,
    name: fields.name ?? '',
    rateId: fields.rateId ?? null,
    value: fields.value ?? null,
    unit: fields.unit ?? null,
    isWholesaleMargin: fields.isWholesaleMargin ?? false,
  };
}

export function listStepUnits(kind) {
  if (kind === 'margin') {
    return ['percent'];
  }
  return kind === 'markup' ? ['percent', 'perCase', 'perBottle'] : STEP_UNITS;
}

/** Gives a user's step a unit that its kind allows. */
function normalizeUnit(step) {
  const units = listStepUnits(step.kind);
  return step.source !== 'user' || units.includes(step.unit)
    ? step
    : { ...step, unit: units[0] };
}

export function insertStep(market, step, index) {
  return {
    ...market,
    steps: [
      ...market.steps.slice(0, index),
      step,
      ...market.steps.slice(index),
    ],
  };
}

export const getWholesaleMargin = market =>
  market.steps.find(step => step.isWholesaleMargin);

/** Adds a step of the user's, by default just before the wholesale margin. */
export function addStep(market, fields, index) {
  const marginIndex = market.steps.findIndex(step => step.isWholesaleMargin);
  const defaultIndex = marginIndex === -1 ? market.steps.length : marginIndex;
  return insertStep(
    market,
    normalizeUnit(createStep(fields)),
    index ?? defaultIndex,
  );
}

export function updateStep(market, stepId, fields) {
  return {
    ...market,
    steps: market.steps.map(step =>
      step.id === stepId ? normalizeUnit({ ...step, ...fields }) : step,
    ),
  };
}

export function moveStep(market, stepId, toIndex) {
  const movedStep = market.steps.find(step => step.id === stepId);
  if (!movedStep) {
    return market;
  }
  const otherSteps = market.steps.filter(step => step !== movedStep);
  return insertStep(
    { ...market, steps: otherSteps },
    movedStep,
    Math.max(0, toIndex),
  );
}

export const canRemoveStep = step => step.source !== 'build';

export function removeStep(market, stepId) {
  return {
    ...market,
    steps: market.steps.filter(
      step => step.id !== stepId || !canRemoveStep(step),
    ),
  };
}

/**
 * Returns the markup that equals the margin `value`, or the margin that equals
 * the markup `value`. Returns null if `value` has no equivalent.
 */
export function getEquivalentPercent({ kind, value }) {
  if (!isDecimalText(value)) {
    return null;
  }
  const percent = new Decimal(value);
  const hundred = new Decimal(100);
  const divisor =
    kind === 'margin' ? hundred.minus(percent) : hundred.plus(percent);
  return divisor.gt(0) ? percent.times(100).div(divisor).toFixed(4) : null;
}
