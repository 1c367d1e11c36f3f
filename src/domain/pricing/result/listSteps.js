import { getInputText, mapTerms } from '../model/cells';
import { getStepChange } from '../model/createChain';
import { OPERATIONS } from '../model/operations';
import { isNonZero, listRateBadges, toAppliedRate } from './badges';

/** Returns `{ formulaKey, terms }`, from which the text of a cell's formula is made. */
function explainCell(cell, getText) {
  const describeTerm = term => ({
    value: getText(term),
    valueType: term.valueType,
    currency: term.currency,
    measure: term.measure,
  });
  return cell.operation
    ? {
        formulaKey: `pricing.formulas.${cell.operation.key}`,
        terms: mapTerms(cell.terms, describeTerm),
      }
    : {
        formulaKey: `pricing.formulas.${cell.unit === 'perBottle' ? 'perBottle' : 'perCase'}`,
        terms: {},
      };
}

/** Returns a function that formats a cell's value, once. */
export function createTextGetter(getValue, build) {
  const texts = [];
  return cell =>
    (texts[cell.index] ??= cell.operation
      ? getValue(cell).toString()
      : getInputText(cell, build));
}

/** A step that changes the currency or the unit adds no amount. */
function hasChange({ input, output }) {
  return (
    input !== null &&
    input.currency === output.currency &&
    output.operation !== OPERATIONS.perUnit
  );
}

export function listSteps(model, getValue, { build, date }) {
  const getText = createTextGetter(getValue, build);
  return model.steps.map(step => {
    const { description, input, output, explanation } = step;
    const rates = description.rates ?? [];
    const skippedBecause = description.skippedBecause ?? null;
    const { formulaKey, terms } = skippedBecause
      ? { formulaKey: `pricing.skipReasons.${skippedBecause}`, terms: {} }
      : explainCell(explanation, getText);
    return {
      id: description.id,
      stepId: description.stepId ?? null,
      rateId: description.rateId ?? null,
      scope: step.scope,
      group: description.group ?? null,
      labelKey: description.label.key,
      labelParams: description.label,
      originCountry:
        description.label.schedule?.kind === 'tariff' && !skippedBecause
          ? build.originCountry
          : null,
      formulaKey,
      terms,
      currency: output.currency,
      inputCurrency: input?.currency ?? null,
      input: input && getText(input),
      output: getText(output),
      change: hasChange(step) ? getStepChange(step, getValue).toString() : null,
      skippedBecause,
      rates: rates.map(rate => toAppliedRate(rate, date)),
      badge: listRateBadges(rates.filter(isNonZero), date)[0] ?? null,
    };
  });
}
