import { createCsv } from '../csv';
import {
  createCustomerTable,
  describeCustomerFile,
  listDetails,
} from './describeCustomerSheet';

/** The table comes first, so that the file also imports into another system. */
export function createCustomerCsv(sheet, text) {
  const notes = [
    [sheet.businessName],
    ...listDetails(sheet, text).map(({ label, value }) => [label, value]),
    [sheet.note],
    ...sheet.footnotes.map(footnote => [footnote]),
  ].filter(([firstCell]) => firstCell);
  return {
    ...describeCustomerFile(sheet, 'csv', text),
    bytes: createCsv(
      { ...createCustomerTable(sheet, text), notes },
      text.format,
    ),
  };
}
