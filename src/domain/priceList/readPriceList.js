import { findLayouts } from './mapping/layouts';
import { suggestMapping } from './mapping/mapping';
import { suggestDefaults } from './mapping/suggestDefaults';
import { readRows } from './rows/readRows';
import { readFileSheets } from './table/readFile';

/**
 * Reads a CSV, XLS or XLSX file under the suggested sheet, mapping and defaults.
 * There are no rows when no name or price column is found.
 *
 * @param {Uint8Array} bytes
 * @returns {Promise<{rows: object[], skippedRows: object[], mapping: object}>}
 * @throws {import('./limits').PriceListError}
 */
export async function readPriceList(bytes) {
  const { layouts, suggestedIndex } = findLayouts(readFileSheets(bytes));
  const layout = layouts[suggestedIndex];
  const mapping = suggestMapping(layout);
  if (mapping.columns.name === null || mapping.columns.price === null) {
    return { rows: [], skippedRows: [], mapping };
  }
  const defaults = suggestDefaults(layout, mapping);
  const result = await readRows(layout, { mapping, defaults });
  return { ...result, mapping };
}
