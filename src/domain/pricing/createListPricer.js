import { fixedPointArithmetic } from './arithmetic/fixedPointArithmetic';
import { createPriceReader } from './arithmetic/lines';
import { setCategory } from './builds/createBuild';
import { checkPrice, validateBuild } from './builds/validateBuild';
import { createError } from './checkNumber';
import { compileCells, listGuardOutputs } from './model/compileCells';
import { prepareModel } from './model/prepareModel';

/** Returns the build for one row of a list. Fields that the row lacks come from `template`. */
export function createRowBuild(template, row) {
  const build = setCategory(template, row.category ?? template.category);
  return {
    ...build,
    productName: row.name ?? build.productName,
    price: row.price,
    priceUnit: row.priceUnit ?? build.priceUnit,
    units: row.units ?? build.units,
    sizeMl: row.sizeMl ?? build.sizeMl,
    abv: row.abv ?? build.abv,
    productType: row.productType ?? build.productType,
    originCountry: row.originCountry ?? build.originCountry,
  };
}

/** The row fields that select rates. Rows that agree on them differ only in price. */
export const PROFILE_FIELDS = [
  'priceUnit',
  'category',
  'productType',
  'originCountry',
  'units',
  'sizeMl',
  'abv',
];

const createProfileNode = () => ({ children: new Map(), priceProfile: null });

/** Walks a trie with one level for each profile field, which is faster than joining a string key. */
function getProfileNode(root, row) {
  let node = root;
  for (let index = 0; index < PROFILE_FIELDS.length; index += 1) {
    const key = row[PROFILE_FIELDS[index]];
    const { children } = node;
    node = children.get(key) ?? children.set(key, createProfileNode()).get(key);
  }
  return node;
}

/** Returns a function from a valid price to the result, for goods like `input.build`. */
function compileProfile(input) {
  const { model, badges, errors } = prepareModel(input);
  if (errors) {
    return () => ({ ok: false, errors });
  }
  const { guards } = model;
  const priceCells = [
    model.casePrice,
    model.bottlePrice,
    model.list.price,
  ].concat(model.tiers.map(tier => tier.price));
  // A price cell only rounds its subtotal, which the reader does in one step.
  const priceOutputs = priceCells.map(cell => ({
    cell: cell.terms.subtotal,
    createReader: createPriceReader,
  }));
  const evaluate = compileCells({
    outputs: priceOutputs.concat(listGuardOutputs(model)),
    variableCell: model.cellList.findCell('price'),
    build: input.build,
  });
  const badge = badges[0] ?? null;
  const controlState = model.plan.control?.hasFormula
    ? input.market.state
    : null;
  const isRetail = input.build.outlet === 'retail';

  return price => {
    const results = evaluate(fixedPointArithmetic.parse(price));
    const failedIndex = results.indexOf(true);
    if (failedIndex !== -1) {
      const { field } = guards[failedIndex - priceCells.length];
      return { ok: false, errors: [createError(field, 'negativeSubtotal')] };
    }
    const listPrice = results[2];
    const tierPrices = results.slice(3, priceCells.length);
    return {
      ok: true,
      casePrice: results[0],
      bottlePrice: results[1],
      shelfPrice: tierPrices[0],
      listPrice,
      outletPrice: isRetail ? tierPrices[0] : listPrice,
      tierPrices,
      badge,
      controlState,
    };
  };
}

/**
 * Returns `priceRow(row)`, which gives the prices that `priceBuild` would for
 * `createRowBuild(input.build, row)`. Rows that differ only in price share one
 * rate selection and one compiled chain.
 */
export function createListPricer(input) {
  const profiles = createProfileNode();
  return row => {
    if (checkPrice(row.price)) {
      return {
        ok: false,
        errors: validateBuild(createRowBuild(input.build, row), input.market),
      };
    }
    const node = getProfileNode(profiles, row);
    node.priceProfile ??= compileProfile({
      ...input,
      build: createRowBuild(input.build, row),
    });
    return node.priceProfile(row.price);
  };
}
