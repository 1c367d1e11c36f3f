/** Returns the saved shelf or list price, whichever the build was priced for. */
export function getOutletPrice({ buildSnapshot, results }) {
  return buildSnapshot.outlet === 'list' ? results.list : results.shelf;
}

/** Formats a saved amount, which an imported entry may lack. */
export function formatSavedPrice(amount, { results }, format) {
  return amount ? format.formatMoney(amount, results.currency) : '–';
}

/** Formats the saved case, bottle and shelf (or list) prices. */
export function formatSavedPrices(entry, format) {
  return [entry.results.case, entry.results.bottle, getOutletPrice(entry)].map(
    amount => formatSavedPrice(amount, entry, format),
  );
}
