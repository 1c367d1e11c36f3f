import { describeRateStep } from '../model/addRetailSteps';
import { addRateInput, createLabel } from '../model/inputCells';
import { OPERATIONS } from '../model/operations';
import { STATE_FORMULAS } from './stateFormulas';

function divideByUnits(chain, { units }) {
  chain.scope = 'bottle';
  return chain.addStep(
    { id: 'perBottle', label: createLabel('perBottle') },
    OPERATIONS.perUnit,
    { units },
  );
}

/** Returns the functions with which a state's formula adds its steps to `chain`. */
function createFormulaBuilder(chain, constants, quantities) {
  const addConstant = kind =>
    addRateInput(chain, constants[kind].schedule, constants[kind].rate);

  /** A term that is a string names the schedule kind of a constant. */
  function resolveTerms(name, terms) {
    const kinds = Object.values(terms).filter(term => typeof term === 'string');
    const cells = Object.entries(terms).map(([key, term]) => [
      key,
      kinds.includes(term) ? addConstant(term) : term,
    ]);
    return {
      description: {
        id: name,
        label: createLabel(name),
        rates: kinds.map(kind => constants[kind].rate),
      },
      terms: Object.fromEntries(cells),
    };
  }

  return {
    quantities,
    addAmount: kind =>
      chain.addAmount(describeRateStep(constants[kind]), addConstant(kind)),
    addMarkup: kind =>
      chain.addStep(describeRateStep(constants[kind]), OPERATIONS.markup, {
        rate: addConstant(kind),
      }),
    divideByUnits: () => divideByUnits(chain, quantities),
    addStep(name, operation, namedTerms = {}) {
      const { description, terms } = resolveTerms(name, namedTerms);
      return chain.addStep(description, operation, terms);
    },
    createFloor(name, operation, namedTerms) {
      const { description, terms } = resolveTerms(name, namedTerms);
      return {
        description,
        cell: chain.addFormula({
          id: name,
          label: description.label,
          operation,
          terms,
        }),
      };
    },
  };
}

function addStateShelfPrice(chain, subtotal, { isMinimumPrice }) {
  const price = chain.addFormula({
    id: 'shelfPrice',
    label: createLabel('shelfPrice'),
    operation: OPERATIONS.round,
    terms: { subtotal },
  });
  return { tier: null, price, isMinimumPrice };
}

function addFormulaSteps(chain, control, { market, quantities }) {
  const formula = createFormulaBuilder(chain, control.constants, quantities);
  const { storePrice, minimumShelfPrice, retailFloor } =
    STATE_FORMULAS[market.state](formula);
  const shelfCell = storePrice ?? minimumShelfPrice;
  return {
    caseCost: chain.addFormula({
      id: 'licenseeCase',
      label: createLabel('licenseeCase'),
      operation: OPERATIONS.multiply,
      terms: { subtotal: chain.subtotal, factor: quantities.units },
    }),
    stateShelf:
      shelfCell &&
      addStateShelfPrice(chain, shelfCell, { isMinimumPrice: !storePrice }),
    stateMinimum: retailFloor,
  };
}

/** Takes the chain from its last market step to one bottle, through the state's pricing if `control` is set. */
export function addControlSteps(chain, control, context) {
  if (control?.hasFormula) {
    return addFormulaSteps(chain, control, context);
  }
  if (control) {
    createFormulaBuilder(
      chain,
      control.constants,
      context.quantities,
    ).addMarkup('stateMarkup');
  }
  const caseCost = chain.subtotal;
  divideByUnits(chain, context.quantities);
  return { caseCost };
}
