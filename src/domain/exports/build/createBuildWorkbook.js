import { createSpreadsheetModel } from '../../pricing';
import { createCalculationSheet } from '../workbook/createCalculationSheet';
import { writeWorkbook } from '../workbook/writeWorkbook';
import { describeBuildFile, describeBuildTitle } from './describeBuild';

/** Resolves to the `{ name, mimeType, bytes }` of a priced build's workbook. */
export async function createBuildWorkbook(input, text) {
  const { sheet } = createCalculationSheet(
    {
      name: text.t('tabs.Build'),
      ...describeBuildTitle(input, text),
      model: createSpreadsheetModel(input, text),
    },
    text,
  );
  return {
    ...describeBuildFile(input, 'xlsx', text),
    bytes: await writeWorkbook([sheet]),
  };
}
