import { STEP_SCHEDULE_RULES } from '../stepScheduleRules';
import { describePlannedStep } from './describePlannedStep';
import { addRateInput, createLabel } from './inputCells';
import { OPERATIONS } from './operations';

/** Returns the cell of the amount that `rateCell` charges on one case. */
export function addCharge(
  { chain, quantities },
  description,
  rateCell,
  { getBase, schedule, duty },
) {
  if (rateCell.unit === 'perCase') {
    return rateCell;
  }
  const addFormula = (operation, terms) =>
    chain.addFormula({
      id: `${description.id}.charge`,
      label: description.label,
      operation,
      terms,
    });
  if (rateCell.unit !== 'percent') {
    return addFormula(OPERATIONS.quantityCharge, {
      quantity: quantities.getCaseQuantity(rateCell.unit, schedule),
      rate: rateCell,
    });
  }
  return duty
    ? addFormula(OPERATIONS.percentLessDuty, {
        base: getBase(),
        rate: rateCell,
        duty,
      })
    : addFormula(OPERATIONS.percentCharge, { base: getBase(), rate: rateCell });
}

/** Returns the cell of all that the schedules of `kinds` charge, wherever their steps are. */
function addChargeTotal(context, id, kinds) {
  const amounts = context.plan.steps
    .filter(planned => kinds.includes(planned.schedule?.kind))
    .flatMap(planned =>
      planned.rates.map(rate => addRateCharge(context, planned, rate)),
    );
  if (amounts.length === 0) {
    return context.chain.cellList.addCell({
      id: context.chain.prefix + id,
      label: createLabel(id),
      text: '0',
    });
  }
  return amounts.length === 1
    ? amounts[0]
    : context.chain.addFormula({
        id,
        label: createLabel(id),
        operation: OPERATIONS.sum,
        terms: { amounts },
      });
}

/** The customs value is the subtotal before the first freight or customs step. */
export function captureCustomsValue(context) {
  context.customsValue ??= context.chain.subtotal;
  return context.customsValue;
}

export function getPercentBase(context, percentBase) {
  switch (percentBase) {
    case 'customsValue':
      return captureCustomsValue(context);
    case 'netFob':
      return context.netFob;
    case 'stateExciseAndCaseFee':
      return addChargeTotal(context, 'surtaxBase', ['stateExcise', 'caseFee']);
    default:
      return context.chain.subtotal;
  }
}

export function addRateCharge(context, planned, rate) {
  const { schedule } = planned;
  return addCharge(
    context,
    describePlannedStep(planned, rate),
    addRateInput(context.chain, schedule, rate),
    {
      schedule,
      getBase: () =>
        getPercentBase(context, STEP_SCHEDULE_RULES[schedule.kind].percentBase),
      duty:
        rate.isInclusiveOfDuty &&
        addChargeTotal(context, 'dutyTotal', ['customsDuty']),
    },
  );
}
