import {
  createListTerms,
  restoreMapping,
  setColumn,
  suggestDefaults,
  suggestMapping,
} from '../../../domain/priceList';
import {
  PURCHASE_CURRENCIES,
  applySupplierTerms,
  setBuyCurrency,
} from '../../../domain/pricing';

// A draft holds the user's choices in the mapping step:
// { name, layout, mapping, isMappingRestored, defaults, terms, supplier, corrections }.
// `context` is `{ market, exchangeRates }`.

const DOLLAR_CURRENCIES = ['USD', 'AUD', 'NZD'];

/** Returns the purchase currency that the list states, or null. A plain '$' is the market's dollar. */
export function getStatedCurrency({ currency }, market) {
  if (currency === '$') {
    return DOLLAR_CURRENCIES.includes(market.currency)
      ? market.currency
      : 'USD';
  }
  return PURCHASE_CURRENCIES.includes(currency) ? currency : null;
}

/** Sets the mapping, and follows a newly stated currency unless a supplier gave one. */
function applyMapping(draft, mapping, context) {
  const currency = getStatedCurrency(mapping, context.market);
  const isNewCurrency =
    currency && !draft.supplier && mapping.currency !== draft.mapping?.currency;
  return {
    ...draft,
    mapping,
    terms: isNewCurrency
      ? setBuyCurrency(draft.terms, currency, context).build
      : draft.terms,
  };
}

function applyRememberedMapping(draft) {
  const remembered = draft.supplier?.columnMapping;
  const mapping = remembered && restoreMapping(draft.layout, remembered);
  return {
    ...draft,
    mapping: mapping ?? draft.mapping,
    isMappingRestored: Boolean(mapping),
  };
}

export function selectLayout(draft, layout, context) {
  const mapping = suggestMapping(layout);
  const defaults = suggestDefaults(layout, mapping);
  return applyRememberedMapping(
    applyMapping(
      { ...draft, layout, defaults, corrections: {} },
      mapping,
      context,
    ),
  );
}

export function createDraft({ name, layouts, suggestedIndex }, context) {
  const draft = {
    name,
    supplier: null,
    terms: createListTerms(context.market),
  };
  return selectLayout(draft, layouts[suggestedIndex], context);
}

export const selectColumn = (draft, field, columnIndex, context) =>
  applyMapping(
    draft,
    setColumn(draft.layout, draft.mapping, field, columnIndex),
    context,
  );

export function selectSupplier(draft, supplier, context) {
  const terms = supplier
    ? applySupplierTerms(draft.terms, supplier, context).build
    : { ...draft.terms, supplierId: null };
  return applyRememberedMapping({ ...draft, supplier, terms });
}
