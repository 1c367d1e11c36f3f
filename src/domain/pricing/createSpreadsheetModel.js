import { joinDetails } from '../text';
import { fixedPointArithmetic } from './arithmetic/fixedPointArithmetic';
import { formulaArithmetic } from './arithmetic/formulaArithmetic';
import { createDecimalTextReader } from './arithmetic/lines';
import { mapTerms } from './model/cells';
import { compileCells } from './model/compileCells';
import { evaluateBuild } from './priceBuild';
import { createTextGetter } from './result/listSteps';
import {
  describeRateScope,
  describeRateSource,
  describeRateUnit,
} from './text/describeRates';
import { describeLabel } from './text/describeSteps';

const toPlaceholder = cell => formulaArithmetic.parse(`{${cell.id}}`);

/** Replaces each `{cellId}` in a formula with `getReference(cellId)`. */
export function resolveFormula(formula, getReference) {
  return formula.replace(/\{([^}]+)\}/g, (placeholder, cellId) =>
    getReference(cellId),
  );
}

function describeCell(cell, build, text) {
  const { t } = text;
  let label =
    cell.id === 'price'
      ? t(`pricing.spreadsheet.price.${build.basis}.${build.priceUnit}`)
      : describeLabel(cell.label, text);
  if (cell.unit) {
    label = `${label} (${describeRateUnit(cell.unit, text)})`;
  }
  if (cell.isSubtotal) {
    label = t('pricing.spreadsheet.subtotal', { label });
  }
  return cell.id.startsWith('otherOutlet.')
    ? t(`pricing.spreadsheet.otherOutlet.${build.outlet}`, { label })
    : label;
}

function describeSource(rate, text) {
  const { source, sourceDate, checked } = describeRateSource(rate, text);
  return joinDetails([source, sourceDate, checked]);
}

function getRole(cell) {
  if (cell.operation) {
    return 'formula';
  }
  return cell.rate ? 'rate' : 'input';
}

const hasOfficialRate = cell =>
  Boolean(cell.rate) && cell.rate.sourceKind !== 'user';

/** Returns `getValues(price)`: the value of each cell for the same build at another valid price. */
function createValueGetter({ cellList }, build) {
  let evaluate = null;
  return price => {
    evaluate ??= compileCells({
      outputs: cellList.cells.map(cell => ({
        cell,
        createReader: createDecimalTextReader,
      })),
      variableCell: cellList.findCell('price'),
      build,
    });
    return evaluate(fixedPointArithmetic.parse(price));
  };
}

/** Returns the labelled cells of a build, whose formulas come from the operations that price it. */
export function createSpreadsheetModel(input, text) {
  const { model, badges, getValue, errors } = evaluateBuild(input);
  if (errors) {
    return { ok: false, errors };
  }
  const getText = createTextGetter(getValue, input.build);
  const { cells } = model.cellList;
  const tierPrices = model.tiers.map(tier => tier.price.id);
  const officialRateCells = cells.filter(hasOfficialRate);
  return {
    ok: true,
    currency: input.market.currency,
    badge: badges[0] ?? null,
    fixedBands: Array.from(
      new Set(
        officialRateCells.map(
          cell =>
            `${describeLabel(cell.label, text)}: ${describeRateScope(cell.rate, text)}`,
        ),
      ),
    ),
    cells: cells.map(cell => ({
      id: cell.id,
      role: getRole(cell),
      label: describeCell(cell, input.build, text),
      note: cell.rate ? describeSource(cell.rate, text) : '',
      scope: hasOfficialRate(cell) ? describeRateScope(cell.rate, text) : '',
      value: getText(cell),
      valueType: cell.valueType,
      currency: cell.currency,
      isPerProduct: cell.isPerProduct ?? Boolean(cell.operation),
      formula: cell.operation
        ? cell.operation.calculate(
            formulaArithmetic,
            mapTerms(cell.terms, toPlaceholder),
          ).text
        : null,
    })),
    getValues: createValueGetter(model, input.build),
    outputs: {
      casePrice: model.casePrice.id,
      bottlePrice: model.bottlePrice.id,
      shelfPrice: tierPrices[0],
      listPrice: model.list.price.id,
      tierPrices,
    },
  };
}
